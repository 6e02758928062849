import {TECHNIQUES} from '../../src/techniques/catalogue';
import {dailyQuestions, testQuestions} from '../../src/techniques/questionSets';
import {TECHNIQUE_IDS} from '../../src/types/curriculum';
import {addDays} from '../../src/utils/dates';
import {times} from '../../src/utils/lists';
import {seededRandom} from '../../src/utils/random';
import {runLimitSec} from '../../src/utils/timeLimits';

function draws(order, level, count = 3000) {
  const random = seededRandom(order);
  const technique = TECHNIQUES[TECHNIQUE_IDS[order - 1]];
  return times(count, () => technique.draw[level](random));
}
const within = (min, max, ...all) => all.every(n => n >= min && n <= max);
const madeOf = (shape, ...all) => all.every(n => shape.test(`${n}`));
const gap = n => Math.min(Math.abs(n - 100), Math.abs(n - 1000));
const x = ({a, b, c}) => (c - b) / a;
const borrows = unit => s =>
  within(unit, unit * 10 - 1, s.a, s.b) && s.a > s.b && s.a % unit < s.b % unit;

// Warm-up, standard and stretch.
describe.each([
  [
    1,
    s => s.a === 100 && within(11, 99, s.b),
    s =>
      s.a === 1000
        ? within(11, 999, s.b)
        : s.a === 1e4 && within(101, 9999, s.b),
    s => [1e5, 1e6].includes(s.a) && s.b >= 101,
  ],
  [
    2,
    s => within(12, 90, s.a) && Math.floor(s.a / 10) + (s.a % 10) < 10,
    s => within(12, 9999, s.a),
    s => within(1e4, 999_999, s.a),
  ],
  [
    3,
    s => within(12, 98, s.a) && s.a % 2 === 0,
    s => within(101, 9999, s.a),
    s => within(1e4, 999_999, s.a),
  ],
  [
    4,
    s => within(15, 95, s.a),
    s => within(15, 195, s.a),
    s => within(205, 995, s.a),
  ],
  [
    5,
    s => within(91, 109, s.a) && s.a !== 100,
    s => within(1, 15, gap(s.a)),
    s => within(16, s.a < 500 ? 25 : 40, gap(s.a)),
  ],
  [
    6,
    s => within(91, 99, s.a, s.b),
    s => within(88, 112, s.a, s.b),
    s => within(75, 125, s.a, s.b) && s.a !== s.b,
  ],
  [
    7,
    s => within(991, 999, s.a, s.b),
    s => within(988, 1012, s.a, s.b),
    s => within(960, 1040, s.a, s.b) && s.a !== s.b,
  ],
  [
    8,
    s => madeOf(/^[1-3]{2}$/, s.a, s.b),
    s => madeOf(/^(?!11)[1-9]{2}$/, s.a, s.b),
    s => madeOf(/^[6-9]{2}$/, s.a, s.b),
  ],
  [
    9,
    s => madeOf(/^[0-2]{2}[12]$/, s.a, s.b),
    s => madeOf(/^[0-3]{2}[1-3]$/, s.a, s.b),
    s => madeOf(/^\d\d[1-9]$/, s.a, s.b),
  ],
  [
    10,
    s => within(10, 89, s.a),
    s => within(100, 9009, s.a),
    s => within(1e4, 999_999, s.a),
  ],
  [
    11,
    s => within(11, 99, s.a),
    s => within(101, 4999, s.a),
    s => within(5000, 999_999, s.a),
  ],
  [
    12,
    s => within(101, 999, s.a) && within(97, 99, s.b),
    s =>
      within(200, 1999, s.a) &&
      within(91, 99, s.b) &&
      Math.floor(s.a / s.b) - Math.floor(s.a / 100) <= 1,
    s => (s.a < 1e4 ? within(88, 99, s.b) : within(988, 999, s.b)),
  ],
  [
    13,
    s => madeOf(/^\d{2,4}[1-9]$/, s.factors),
    s => madeOf(/^[1-4]\d[1-9],\d[1-9]$/, s.factors),
    s => madeOf(/[1-8]/, `${s.claim}`[s.marked], `${s.a * s.b}`[s.marked]),
  ],
  [
    14,
    s => within(4, 28, s.a) && s.b === 15,
    s => within(12, 96, s.a),
    s => within(104, 496, s.a) && s.a % 8 === 0,
  ],
  [
    15,
    s => within(2, 5, s.a) && within(1, 10, s.b, x(s)),
    s => within(2, 9, s.a) && within(-20, 20, s.b, x(s)) && s.b !== 0,
    s => within(21, 99, Math.abs(s.b)) && within(11, 20, Math.abs(x(s))),
  ],
  [16, borrows(10), borrows(100), borrows(1000)],
])('technique %i', (order, ...rules) => {
  test('keeps each level within its range', () => {
    const strays = ['warm-up', 'standard', 'stretch'].flatMap((level, i) =>
      draws(order, level).filter(sum => !rules[i](sum)),
    );
    expect(strays).toEqual([]);
  });

  test('sets tests of ten different questions, three or more awkward', () => {
    for (let seed = 0; seed < 100; seed++) {
      const questions = testQuestions(TECHNIQUE_IDS[order - 1], seed);
      const sums = questions.map(q => q.prompt.split(' × ').sort().join());
      expect(new Set(sums).size).toBe(10);
      expect(questions.filter(q => q.awkward).length).toBeGreaterThanOrEqual(3);
    }
  });
});

test.each([
  [4, 19],
  [5, 60],
  [6, 276],
  [7, 276],
  [9, 465],
  [14, 112],
])('technique %i has %i standard questions', (order, count) => {
  const sums = draws(order, 'standard', 12_000).map(s =>
    [s.a, s.b].sort().join(),
  );
  expect(new Set(sums).size).toBe(count);
});

test('digit sums come up evenly, and three claims in ten are right', () => {
  const nines = draws(13, 'standard').filter(
    s => (s.factors[0] * s.factors[1]) % 9 === 0,
  );
  const right = draws(13, 'stretch').filter(s => s.claim === s.a * s.b);
  expect(nines.length / 3000).toBeCloseTo(1 / 9, 1);
  expect(right.length / 3000).toBeCloseTo(0.3, 1);
});

describe('the Daily Challenge', () => {
  const on = (date, techniqueIds = TECHNIQUE_IDS) =>
    dailyQuestions({date, techniqueIds});
  const prompts = date => on(date).map(question => question.prompt);
  const orders = questions =>
    questions.map(q => TECHNIQUE_IDS.indexOf(q.techniqueId) + 1);

  test('is the same all day and different the next', () => {
    expect(prompts('2027-01-07')).toEqual(prompts('2027-01-07'));
    expect(prompts('2027-01-08')).not.toEqual(prompts('2027-01-07'));
  });

  test('goes round the passed techniques from the day number', () => {
    const three = TECHNIQUE_IDS.slice(0, 3);
    expect(orders(on('1970-01-02', three))).toEqual([
      2, 3, 1, 2, 3, 1, 2, 3, 1, 2,
    ]);
  });

  test('reaches all 16 techniques within a week', () => {
    const week = times(7, day => on(addDays('2027-01-07', day))).flat();
    expect(new Set(orders(week)).size).toBe(16);
  });

  test('allows each question a tenth of its own technique’s limit', () => {
    const limit = (...ids) => runLimitSec(on('2027-01-07', ids));
    expect(limit('multiply-by-11')).toBe(120);
    expect(limit('multiply-by-11', 'linear-equations')).toBe(150);
    expect(limit('crosswise-two-digit', 'crosswise-three-digit')).toBe(180);
  });
});
