import type {Division} from '../../types/sums';
import type {Ink} from '../../types/text';
import {times} from '../../utils/lists';
import {digitCount, writePadded} from '../digits';
import {drawUntil} from '../drawing';
import {division, fitDivision} from '../sums';
import type {Technique} from '../technique';
import {readOff} from '../working/columns';
import {moveDivisors} from '../working/division';
import {maths, say, type Figure} from '../working/maths';
import {multiplyInParts} from '../working/multiplyInParts';
import {isNear} from '../working/nearBase';
import {Sheet} from '../working/sheet';

const BASES = [100, 1000, 10_000];
const GAP = {row: 1, col: 4, ink: 'second'} as const;
const SPARE = {row: 1, col: 2, ink: 'carry'} as const;
const QUOTIENT = {row: 2, col: 0};
const REMAINDER = {row: 2, col: 2};

const baseAbove = (divisor: number) => 10 ** digitCount(divisor);

/** The division after one split, before the remainder is corrected. */
function firstSplit({a, b}: Division) {
  const base = baseAbove(b);
  const [lots, rest] = [Math.floor(a / base), a % base];
  return {base, lots, rest, remainder: rest + lots * (base - b)};
}

function work(sum: Division) {
  const {a, b: divisor} = sum;
  const {base, ...split} = firstSplit(sum);
  const places = digitCount(divisor);
  const sheet = new Sheet();
  const dividend = sheet.given(a, {row: 0, col: 0, span: 3, ink: 'first'});
  sheet.mark('÷', {row: 0, col: 3});
  const by = sheet.given(divisor, {row: 0, col: 4, ink: 'second'});
  sheet.slot(QUOTIENT);
  sheet.mark('r', {row: 2, col: 1});
  sheet.slot(REMAINDER);
  sheet.begin();

  const gap = sheet.put(base - divisor, GAP);
  sheet.step({
    text: say('gapBelow', {n: divisor, base}),
    sum: maths`${base} − ${by}`,
    gives: gap,
    links: [[by, gap]],
  });

  function gatherSpares(lots: Figure, rest: Figure) {
    const spare = multiplyInParts(
      sheet,
      [lots, gap],
      {...SPARE, write: n => `+${n}`},
      say('countSpares', {base, gap: gap.value}),
    );
    const gives = sheet.put(rest.value + spare.value, REMAINDER);
    sheet.step({
      text: say('addSpares', {rest: rest.value}),
      sum: maths`${rest} + ${spare}`,
      gives,
    });
    return gives;
  }

  const {digits = []} = dividend;
  const part = {row: 0, ink: 'first'} as const;
  const lots = sheet.put(split.lots, {
    ...part,
    col: 0,
    digits: digits.slice(0, -places),
  });
  const rest = sheet.put(split.rest, {
    ...part,
    col: 2,
    digits: digits.slice(-places),
    write: n => writePadded(n, places),
  });
  let quotient = sheet.put(lots.value, QUOTIENT);
  sheet.step({
    text: [
      say('splitAtBase', {n: a, lots: lots.value, base, rest: rest.value}),
      say('startQuotient', {base, divisor, lots: lots.value}),
    ],
    uses: [lots],
    gives: quotient,
  });
  let remainder = gatherSpares(lots, rest);

  while (remainder.value >= 2 * base) {
    const {value: n} = remainder;
    const more = sheet.badge(Math.floor(n / base), QUOTIENT);
    const left = sheet.put(n % base, REMAINDER);
    const raising = maths`${quotient} + ${more}`;
    quotient = sheet.put(quotient.value + more.value, QUOTIENT);
    sheet.step({
      text: [
        say('splitAtBase', {n, lots: more.value, base, rest: left.value}),
        say('growQuotient', {base, divisor, lots: more.value}),
      ],
      sum: raising,
      gives: quotient,
      sends: [left, more],
    });
    remainder = gatherSpares(more, left);
    sheet.erase(more);
  }
  while (remainder.value >= divisor) {
    [quotient, remainder] = moveDivisors(
      sheet,
      [quotient, remainder],
      divisor,
      1,
    );
  }
  return readOff(sheet, [quotient], remainder);
}

export const divideNearBase: Technique<Division> = {
  badge: '÷97',
  example: division(1325, 97),
  draw: {
    'warm-up': random => division(random.int(101, 999), random.int(97, 99)),
    standard: random =>
      drawUntil(
        () => division(random.int(200, 1999), random.int(91, 99)),
        sum => firstSplit(sum).remainder < 2 * sum.b,
      ),
    stretch: random =>
      random.int(0, 1)
        ? division(random.int(2000, 9999), random.int(88, 99))
        : division(random.int(10_000, 99_999), random.int(988, 999)),
  },

  fit: sum =>
    fitDivision(sum, b => BASES.some(base => b < base && isNear(base, b))),

  work,

  isAwkward: sum => firstSplit(sum).remainder >= sum.b,

  slips(sum) {
    const {base, lots, rest, remainder} = firstSplit(sum);
    return {
      gapOnce: lots > 1 && `${lots} ${rest + base - sum.b}`,
      remainderTooBig: `${lots} ${remainder}`,
      baseRemoved:
        remainder >= base &&
        `${lots + Math.floor(remainder / base)} ${remainder % base}`,
    };
  },

  picture(sum) {
    const {base, lots, rest} = firstSplit(sum);
    const gap = base - sum.b;
    return {
      kind: 'counters',
      caption: `${sum.a} = ${lots} × ${sum.b} + ${lots} × ${gap} + ${rest}`,
      rows: times(10, row =>
        times<Ink>(10, col => (row * 10 + col < sum.b ? 'second' : 'carry')),
      ),
    };
  },
};
