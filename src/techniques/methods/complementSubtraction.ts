import type {Difference} from '../../types/sums';
import type {Random} from '../../utils/random';
import {digitCount, digitsOf, valueOfColumns} from '../digits';
import {unequalPair} from '../drawing';
import {difference} from '../sums';
import type {Technique} from '../technique';
import {maths, say} from '../working/maths';
import {Sheet} from '../working/sheet';

const ANSWER = {row: 2, col: 0, span: 3};

/** b has the smaller first digit but the larger rest, which forces a borrow. */
function needingBorrow(random: Random, unit: number): Difference {
  const firsts = unequalPair(() => random.int(1, 9));
  const rests = unequalPair(() => random.int(0, unit - 1));
  return difference(
    Math.max(...firsts) * unit + Math.min(...rests),
    Math.min(...firsts) * unit + Math.max(...rests),
  );
}

/** The roundest number from b upwards that can still be taken from a. */
function roundUp({a, b}: Difference) {
  let unit = Math.max(10, 10 ** (digitCount(b) - 1));
  while (Math.ceil(b / unit) * unit > a) {
    unit /= 10;
  }
  const round = Math.ceil(b / unit) * unit;
  return {unit, round, extra: round - b};
}

/** The digits that stand above each other when x is written over y. */
function columnPairs(x: number, y: number): [number, number][] {
  const length = digitCount(Math.max(x, y));
  const lower = digitsOf(y, length);
  return digitsOf(x, length).map((digit, i) => [digit, lower[i]!]);
}

/** The rightmost pair of digits that carries when the extra is added back. */
function firstCarry(sum: Difference) {
  const {round, extra} = roundUp(sum);
  return columnPairs(sum.a - round, extra)
    .reverse()
    .find(([x, y]) => x + y > 9);
}

export const complementSubtraction: Technique<Difference> = {
  badge: 'a−b',
  example: difference(634, 278),
  draw: {
    'warm-up': random => needingBorrow(random, 10),
    standard: random => needingBorrow(random, 100),
    stretch: random => needingBorrow(random, 1000),
  },

  fit: sum =>
    sum.kind === 'difference' && sum.b > 0 && sum.b <= sum.a ? sum : null,

  work(sum) {
    const {round} = roundUp(sum);
    const values = {b: sum.b, round};
    const sheet = new Sheet();
    const a = sheet.given(sum.a, {row: 0, col: 0, ink: 'first'});
    sheet.mark('−', {row: 0, col: 1});
    const b = sheet.given(sum.b, {row: 0, col: 2, ink: 'second'});
    if (round === sum.b) {
      const cell = {...ANSWER, row: 1};
      sheet.slot(cell);
      sheet.begin();
      const gives = sheet.answer({answer: sum.a - round}, cell);
      sheet.step({
        text: say('noRounding', values),
        sum: maths`${a} − ${b}`,
        gives,
      });
      return sheet.finish();
    }
    sheet.slot({row: 2, col: 0});
    sheet.mark('+', {row: 2, col: 1});
    sheet.slot({row: 2, col: 2});
    sheet.begin();

    const rounded = sheet.put(round, {row: 1, col: 2, ink: 'second'});
    sheet.step({
      text: say('roundUp', values),
      uses: [b],
      gives: rounded,
      links: [[b, rounded]],
    });
    const less = sheet.put(sum.a - round, {row: 2, col: 0});
    sheet.step({
      text: say('takeRound', values),
      sum: maths`${a} − ${rounded}`,
      gives: less,
    });
    const extra = sheet.put(round - sum.b, {row: 2, col: 2, ink: 'carry'});
    sheet.step({
      text: say('findExtra', values),
      sum: maths`${rounded} − ${b}`,
      gives: extra,
    });
    const carry = firstCarry(sum);
    sheet.eraseRow(ANSWER.row);
    sheet.step({
      text: [
        say('addBack'),
        carry !== undefined && say('mindCarry', {x: carry[0], y: carry[1]}),
      ],
      sum: maths`${less} + ${extra}`,
      gives: sheet.answer({answer: less.value + extra.value}, ANSWER),
    });
    return sheet.finish();
  },

  isAwkward: sum =>
    firstCarry(sum) !== undefined ||
    `${sum.a}${sum.b}`.includes('0') ||
    sum.a - sum.b < roundUp(sum).unit,

  slips(sum, answer) {
    const {unit, extra} = roundUp(sum);
    const gaps = columnPairs(sum.a, sum.b).map(([x, y]) => Math.abs(x - y));
    return {
      extraSubtracted: answer - 2 * extra,
      notRoundedUp: extra > 0 && answer + unit,
      smallFromLarge: valueOfColumns(gaps),
    };
  },

  picture(sum) {
    const {a, b} = sum;
    const {round, extra} = roundUp(sum);
    return {
      kind: 'line',
      caption: `${a} − ${round} + ${extra} = ${a - b}`,
      stops: [
        {at: 0, value: a - round},
        {at: 0.28, value: a - b},
        {at: 1, value: a},
      ],
      jumps: [
        {from: 2, to: 0, ink: 'second'},
        {from: 0, to: 1, ink: 'carry'},
      ],
    };
  },
};
