import type {Difference} from '../../types/sums';
import type {Random} from '../../utils/random';
import {digitCount, digitsOf, trailingZeros, withoutZeros} from '../digits';
import {difference} from '../sums';
import type {Technique} from '../technique';
import {layDigits, laySlots, readOff} from '../working/columns';
import {maths, say} from '../working/maths';
import {Sheet} from '../working/sheet';

const below = (random: Random, power: number, min: number) =>
  difference(power, random.int(min, power - 1));

export const subtractFromPowerOfTen: Technique<Difference> = {
  badge: '10−',
  example: difference(10_000, 3658),
  draw: {
    'warm-up': random => below(random, 100, 11),
    standard: random =>
      random.int(0, 1) ? below(random, 1000, 11) : below(random, 10_000, 101),
    stretch: random => below(random, random.pick([100_000, 1_000_000]), 101),
  },

  fit: sum =>
    sum.kind === 'difference' &&
    withoutZeros(sum.a) === 1 &&
    sum.b > 0 &&
    sum.b < sum.a
      ? sum
      : null,

  work({a, b}) {
    const places = trailingZeros(a);
    const sheet = new Sheet();
    const [one, ...zeros] = digitsOf(a).map((digit, col) =>
      sheet.given(digit, {row: 0, col, ink: 'first'}),
    );
    sheet.mark('−', {row: 1, col: 0});
    const padDigits = layDigits(sheet, b, places, i => ({
      row: 1,
      col: i + 1,
      ink: 'second',
    }));
    laySlots(sheet, places, {row: 2, col: 1});
    sheet.begin();

    const lastToChange = places - 1 - trailingZeros(b);
    const results = padDigits().map((digit, i) => {
      const cell = {row: 2, col: digit.col};
      if (i > lastToChange) {
        const zero = sheet.put(0, cell);
        sheet.step({text: say('zeroStays'), uses: [digit], gives: zero});
        return zero;
      }
      const isLast = i === lastToChange;
      const fromTen = b % 10 === 0 ? 'lastNonZeroFromTen' : 'lastFromTen';
      sheet.erase(one!);
      const from = sheet.put(isLast ? 10 : 9, zeros[i]!);
      const result = sheet.put(from.value - digit.value, cell);
      sheet.step({
        text: say(
          isLast ? fromTen : i === 0 ? 'firstFromNine' : 'nextFromNine',
        ),
        sum: maths`${from} − ${digit}`,
        gives: result,
        links: [[from, digit]],
      });
      return result;
    });
    return readOff(sheet, results);
  },

  isAwkward: ({a, b}) => b % 10 === 0 || b < a / 10 || a - b < a / 10,

  slips({a, b}, answer) {
    const unit = 10 ** trailingZeros(b);
    const changed = digitsOf(b / unit, trailingZeros(a / unit));
    const fromTen = changed.map(digit => (digit === 0 ? 9 : 10 - digit));
    return {
      lastFromNine: answer - unit,
      allFromTen: Number(fromTen.join('')) * unit,
      notPadded: 10 ** digitCount(b) - b,
    };
  },

  picture: ({a, b}) => ({
    kind: 'line',
    caption: `${a - 1 - b} + 1 = ${a - b}`,
    stops: [
      {at: 0, value: b},
      {at: 0.74, value: a - 1},
      {at: 1, value: a},
    ],
    jumps: [
      {from: 0, to: 1, ink: 'first'},
      {from: 1, to: 2, ink: 'carry'},
    ],
  }),
};
