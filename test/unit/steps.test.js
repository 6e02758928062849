import fc from 'fast-check';
import {promptText} from '../../src/i18n/questionText';
import {TECHNIQUES} from '../../src/techniques/catalogue';
import {
  drawQuestion,
  exampleQuestion,
  questionOf,
} from '../../src/techniques/questions';
import {nameSlip} from '../../src/techniques/slips';
import {LEVELS, TECHNIQUE_IDS} from '../../src/types/curriculum';
import {canType, entryOf} from '../../src/utils/answerEntry';
import {times} from '../../src/utils/lists';
import {seededRandom} from '../../src/utils/random';
import {solve, twiceTheValueOf} from '../support/arithmetic';
import {t, worked} from '../support/english';

const SEEDS = 2000;
/** Numbers that the rules themselves bring: add 1, halve, take from 9, a base. */
const FROM_THE_RULE = /^(2|9|10*)$/;
const numbersIn = text => text.match(/\d+/g) ?? [];
const sumOf = ({left}) => left.map(span => span.text).join('');

function hasSource(n, step, before, prompt) {
  const told = step.text.flatMap(({values = {}}) => Object.values(values));
  const known = numbersIn(
    [prompt, ...told, ...before.tiles.map(x => x.text)].join(),
  );
  const bare = x => x.replace(/^0+|0+$/g, '');
  return (
    FROM_THE_RULE.test(n) ||
    known.some(x => bare(x) === bare(n) || (n.length === 1 && x.includes(n)))
  );
}

function faultsOfStep(step, before, {prompt}) {
  const {calculation, highlight, board} = step;
  const ids = board.tiles.map(tile => tile.id);
  const cells = board.tiles.map(x => [x.row, x.col, x.look === 'badge'].join());
  const sum = calculation && sumOf(calculation);
  return [
    sum &&
      twiceTheValueOf(sum) !==
        2n * BigInt(calculation.value) + (calculation.suffix ? 1n : 0n) &&
      `${sum} is not ${calculation.value}`,
    sum &&
      !numbersIn(sum).every(n => hasSource(n, step, before, prompt)) &&
      `${sum} uses a number from nowhere`,
    highlight.some(i => i >= prompt.match(/\d/g).length) && 'lights no digit',
    !board.links.flat().every(id => ids.includes(id)) && 'links a missing tile',
    new Set(cells).size < cells.length && 'two tiles share a cell',
    step.text.length === 0 && 'says nothing',
  ];
}

function faultsOf(question) {
  const {steps, opening} = question;
  const prompt = promptText(t, question);
  return [
    entryOf(question) !== solve(prompt) && 'wrong answer',
    Object.is(question.answer, -0) && 'minus zero',
    steps.at(-1).partialResult !== solve(prompt) && 'ends short of the answer',
    nameSlip(question, solve(prompt)) && 'calls the answer a slip',
    question.slips.some(s => s.entry === solve(prompt)) && 'lists the answer',
    ...steps.flatMap((step, i) =>
      faultsOfStep(step, steps[i - 1]?.board ?? opening, question),
    ),
  ]
    .filter(Boolean)
    .map(fault => `${prompt}: ${fault}`);
}

describe.each(TECHNIQUE_IDS)('%s', id => {
  test.each(LEVELS)('works every %s question truly, on the keypad', level => {
    const drawn = times(SEEDS, seed =>
      JSON.stringify(TECHNIQUES[id].draw[level](seededRandom(seed))),
    );
    const questions = [...new Set(drawn)].map(s =>
      questionOf(id, JSON.parse(s)),
    );
    const untypable = questions.flatMap(question =>
      [entryOf(question), ...question.steps.map(s => s.calculation?.value ?? 0)]
        .filter(entry => !canType(`${entry}`, question.extraKey))
        .map(entry => `${question.prompt}: ${entry}`),
    );
    expect(questions.flatMap(faultsOf)).toEqual([]);
    expect(untypable).toEqual([]);
  });

  test('gives the same question for the same seed', () => {
    const draw = () =>
      JSON.stringify(
        LEVELS.map(level => times(100, seed => drawQuestion(id, level, seed))),
      );
    expect(draw()).toBe(draw());
  });

  test('works its example truly', () => {
    expect(faultsOf(exampleQuestion(id))).toEqual([]);
  });

  test('captions its picture with a true sum', () => {
    const {caption} = TECHNIQUES[id].picture(TECHNIQUES[id].example);
    const x = ` × ${exampleQuestion(id).answer}`;
    const [left, right] = caption
      .replace('x', x)
      .split('=')
      .map(twiceTheValueOf);
    expect(`${left}`).toBe(`${right}`);
  });
});

describe('any sum that fits', () => {
  const int = (min, max) => fc.integer({min, max});
  const anyLength = int(1, 8).chain(digits => int(1, 10 ** digits - 1));
  const written = (write, ...parts) => fc.tuple(...parts).map(x => write(...x));
  const product = (a, b) =>
    written(
      (x, y, swap) => (swap ? `${y} × ${x}` : `${x} × ${y}`),
      a,
      b,
      fc.boolean(),
    );
  const square = n => written(x => `${x}²`, n);
  const division = by => written((a, b) => `${a} ÷ ${b}`, anyLength, by);
  const endingIn5 = anyLength.map(n => n - (n % 10) + 5);
  const belowBase = int(1, 3).chain(k => int(7 * 10 ** k, 10 ** (k + 1) - 1));

  test.each([
    [
      1,
      int(1, 7).chain(k =>
        written(b => `${10 ** k} − ${b}`, int(1, 10 ** k - 1)),
      ),
    ],
    [2, product(anyLength, fc.constant(11))],
    [3, product(anyLength, fc.constant(5))],
    [4, square(endingIn5)],
    [5, square(fc.oneof(int(70, 130), int(700, 1300)))],
    [6, product(int(70, 130), int(70, 130))],
    [7, product(int(700, 1300), int(700, 1300))],
    [8, product(int(10, 99), int(10, 99))],
    [9, product(int(1, 999), int(1, 999))],
    [10, division(fc.constant(9))],
    [11, division(fc.constant(5))],
    [12, division(belowBase)],
    [13, product(int(10, 99_999_999), int(10, 99_999_999))],
    [
      14,
      product(
        anyLength.map(n => Math.max(2, n - (n % 2))),
        endingIn5,
      ),
    ],
    [
      15,
      written(
        (a, b, x) => `${a || 1}x + ${b} = ${(a || 1) * x + b}`,
        int(-99, 99),
        int(-9999, 9999),
        int(-9999, 9999),
      ),
    ],
    [
      16,
      written(
        (a, b) => `${Math.max(a, b)} − ${Math.min(a, b)}`,
        anyLength,
        anyLength,
      ),
    ],
  ])('technique %i is worked truly', (order, sums) => {
    fc.assert(
      fc.property(sums, sum => {
        expect(faultsOf(worked(order, sum))).toEqual([]);
      }),
      {seed: order, numRuns: 400},
    );
  });

  test.each([
    [4, '99999995²'],
    [14, '99999998 × 99999995'],
    [12, '99999999 ÷ 70'],
    [6, '100 × 100'],
    [4, '5²'],
    [15, 'x = 5'],
  ])('technique %i is exact at the limit: %s', (order, sum) => {
    expect(faultsOf(worked(order, sum))).toEqual([]);
  });

  test.each([
    [1, '2000 − 268'],
    [1, '1000 − 1000'],
    [2, '78 × 12'],
    [2, '0 × 11'],
    [4, '75 × 85'],
    [5, '131²'],
    [6, '69 × 99'],
    [7, '998 × 97'],
    [8, '9 × 12'],
    [9, '1000 × 2'],
    [12, '1325 ÷ 103'],
    [12, '1325 ÷ 69'],
    [12, '1325 ÷ 9'],
    [14, '17 × 35'],
  ])('technique %i does not fit %s', (order, sum) => {
    expect(worked(order, sum)).toBeNull();
  });
});
