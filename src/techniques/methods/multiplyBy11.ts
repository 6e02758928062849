import type {Product} from '../../types/sums';
import type {Ink} from '../../types/text';
import {digitCount, digitsOf} from '../digits';
import {drawUntil, FIVE_OR_SIX_DIGITS, fromBands} from '../drawing';
import {fitProduct, product} from '../sums';
import type {Technique} from '../technique';
import {
  carrySlips,
  hasCarry,
  laySlots,
  readOff,
  settleCarries,
  stripe,
} from '../working/columns';
import {maths, say, type Figure} from '../working/maths';
import {Sheet} from '../working/sheet';

function columnsOf(n: number): number[] {
  return digitsOf(n * 10).map((digit, i, all) => digit + (all[i - 1] ?? 0));
}

export const multiplyBy11: Technique<Product> = {
  badge: '×11',
  example: product(352, 11),
  draw: {
    'warm-up': random =>
      drawUntil(
        () => product(random.int(12, 90), 11),
        ({a}) => !hasCarry(columnsOf(a)),
      ),
    standard: random =>
      product(fromBands(random, [12, 99], [100, 999], [1000, 9999]), 11),
    stretch: random => product(fromBands(random, ...FIVE_OR_SIX_DIGITS), 11),
  },

  fit: sum => fitProduct(sum, (_, b) => b === 11),

  work({a}) {
    const sheet = new Sheet();
    const digits = digitsOf(a).map((digit, col) =>
      sheet.given(digit, {row: 0, col, span: 2, ink: stripe(col)}),
    );
    laySlots(sheet, digits.length + 1, {row: 1, col: 0});
    sheet.begin();

    function keep(digit: Figure, col: number) {
      const gives = sheet.put(digit.value, {row: 1, col, ink: digit.ink});
      const text = say(col === 0 ? 'keepFirst' : 'keepLast');
      sheet.step({text, uses: [digit], gives});
      return gives;
    }
    function addToNext(left: Figure, i: number) {
      const right = digits[i + 1]!;
      const gives = sheet.put(left.value + right.value, {row: 1, col: i + 1});
      sheet.step({
        text: say(i === 0 ? 'addNeighbours' : 'addNextNeighbours'),
        sum: maths`${left} + ${right}`,
        gives,
        links: [[left, right]],
      });
      return gives;
    }
    const columns = [
      keep(digits[0]!, 0),
      ...digits.slice(0, -1).map(addToNext),
      keep(digits.at(-1)!, digits.length),
    ];
    return readOff(sheet, settleCarries(sheet, columns));
  },

  isAwkward: ({a}) => hasCarry(columnsOf(a)),

  slips: ({a}) => carrySlips(columnsOf(a)),

  picture({a}) {
    const row = (n: number, ink: Ink) =>
      [...`${n}`.padStart(digitCount(a) + 1)].map(label =>
        label === ' ' ? null : {ink, label},
      );
    return {
      kind: 'area',
      caption: `${a * 10} + ${a} = ${a * 11}`,
      grids: [
        {
          columns: columnsOf(a).map(() => ({size: 1})),
          rows: ['×10', '×1', '×11'].map(label => ({size: 1, label})),
          patches: [
            row(a * 10, 'first'),
            row(a, 'second'),
            row(a * 11, 'good'),
          ],
        },
      ],
    };
  },
};
