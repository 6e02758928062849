import type {Division} from '../../types/sums';
import type {Ink} from '../../types/text';
import {times, total} from '../../utils/lists';
import {digitsOf, valueOfColumns} from '../digits';
import {drawUntil, FIVE_OR_SIX_DIGITS, fromBands} from '../drawing';
import {division, fitDivision} from '../sums';
import type {Technique} from '../technique';
import {readOff, settleCarries} from '../working/columns';
import {layShortDivision, moveDivisors} from '../working/division';
import {maths, say} from '../working/maths';
import {Sheet} from '../working/sheet';

export const divideBy9: Technique<Division> = {
  badge: '÷9',
  example: division(2132, 9),
  draw: {
    'warm-up': random => division(random.int(10, 89), 9),
    standard: random =>
      random.int(0, 1)
        ? division(random.int(100, 999), 9)
        : drawUntil(
            () => division(random.int(1000, 9999), 9),
            ({a}) => total(digitsOf(a).slice(0, 3)) <= 9,
          ),
    stretch: random => division(fromBands(random, ...FIVE_OR_SIX_DIGITS), 9),
  },

  fit: sum => fitDivision(sum, divisor => divisor === 9),

  work(sum) {
    const sheet = new Sheet();
    const {padDigits, markCell} = layShortDivision(sheet, sum);
    sheet.mark('r', markCell);
    sheet.begin();

    const [first, ...others] = padDigits();
    const totals = [sheet.put(first!.value, {row: 1, col: 0})];
    sheet.step({text: say('startTotal'), uses: [first!], gives: totals[0]});
    others.forEach((digit, i) => {
      const sofar = totals[i]!;
      const cell = {row: 1, col: digit.col};
      const gives = sheet.put(sofar.value + digit.value, cell);
      sheet.step({
        text: say(digit === others.at(-1) ? 'lastTotal' : 'nextTotal'),
        sum: maths`${sofar} + ${digit}`,
        gives,
        links: [
          [sofar, digit],
          [digit, gives],
        ],
      });
      totals.push(gives);
    });

    let [remainder, units] = [totals.pop()!, totals.pop()!];
    const nines = Math.floor(remainder.value / 9);
    if (nines > 0) {
      [units, remainder] = moveDivisors(sheet, [units, remainder], 9, nines);
    }
    return readOff(sheet, settleCarries(sheet, [...totals, units]), remainder);
  },

  isAwkward: ({a}) => total(digitsOf(a)) >= 9,

  slips({a}) {
    const digits = digitsOf(a);
    const totals = digits.map((_, i) => total(digits.slice(0, i + 1)));
    const pairs = digits.map((digit, i) => digit + (digits[i - 1] ?? 0));
    const quotient = (columns: number[]) =>
      valueOfColumns(columns.slice(0, -1));
    const leftAsItIs = `${quotient(totals)} ${total(digits)}`;
    const byPairs = `${quotient(pairs)} ${pairs.at(-1)}`;
    return {
      // With two digits, adding neighbours is the method itself.
      neighboursAdded: digits.length > 2 && byPairs,
      nineLeft: leftAsItIs,
      quotientNotRaised: `${quotient(totals)} ${total(digits) % 9}`,
    };
  },

  picture({a}) {
    const [tens = 0, units = 0] = digitsOf(a);
    const ten = times<Ink>(10, i => (i < 9 ? 'first' : 'carry'));
    return {
      kind: 'counters',
      caption: `${tens}${units} = ${tens} × 9 + ${tens} + ${units}`,
      rows: [...times(tens, () => ten), times<Ink>(units, () => 'carry')],
    };
  },
};
