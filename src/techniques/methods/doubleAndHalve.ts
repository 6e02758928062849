import type {Patch} from '../../types/pictures';
import type {Product} from '../../types/sums';
import {trailingZeros, withoutZeros} from '../digits';
import {fitProduct, product} from '../sums';
import type {Technique} from '../technique';
import {maths, say} from '../working/maths';
import {multiplyInParts} from '../working/multiplyInParts';
import {Sheet} from '../working/sheet';

const HALF = {row: 1, col: 0, ink: 'first'} as const;
const DOUBLE = {row: 1, col: 2, ink: 'second'} as const;
const RESULT = {row: 2, col: 0, span: 3};

const hasRoundLeft = (even: number, other: number) =>
  even % 2 === 0 && withoutZeros(other) % 10 === 5;

export const doubleAndHalve: Technique<Product> = {
  badge: '×2',
  example: product(18, 35),
  draw: {
    'warm-up': random => product(random.int(2, 14) * 2, 15),
    standard: random =>
      random.pick([
        () => product(random.int(6, 24) * 2, random.pick([15, 35, 45])),
        () => product(random.int(3, 24) * 4, random.pick([25, 75])),
        () => product(random.int(2, 12) * 8, 125),
      ])(),
    stretch: random =>
      product(random.int(13, 62) * 8, random.pick([25, 75, 125])),
  },

  fit: sum => fitProduct(sum, (a, b) => a % 2 === 0 && b % 10 === 5),

  work({a, b}) {
    const sheet = new Sheet();
    let even = sheet.given(a, {...HALF, row: 0});
    let other = sheet.given(b, {...DOUBLE, row: 0});
    sheet.mark('×', {row: 0, col: 1});
    sheet.slot(HALF);
    sheet.mark('×', {row: 1, col: 1});
    sheet.slot(DOUBLE);
    sheet.begin();

    while (hasRoundLeft(even.value, other.value)) {
      const half = sheet.put(even.value / 2, HALF);
      sheet.step({
        text: say(even.value === a ? 'halveEven' : 'halveAgain', {
          n: other.value,
        }),
        sum: maths`${even} ÷ 2`,
        gives: half,
      });
      const double = sheet.put(other.value * 2, DOUBLE);
      sheet.step({
        text: say('doubleOther'),
        sum: maths`${other} × 2`,
        gives: double,
        links: [[half, double]],
      });
      [even, other] = [half, double];
    }

    const zeros = {count: trailingZeros(other.value), n: other.value};
    const bare = {...other, value: withoutZeros(other.value)};
    const isPowerOfTen = bare.value === 1;
    const small = isPowerOfTen
      ? even
      : multiplyInParts(sheet, [even, bare], RESULT, say('coverZeros', zeros));
    const power = {...other, value: 10 ** zeros.count};
    sheet.step({
      text: say(isPowerOfTen ? 'appendZeros' : 'restoreZeros', zeros),
      sum: maths`${small} × ${power}`,
      gives: sheet.answer({answer: small.value * power.value}, RESULT),
    });
    return sheet.finish();
  },

  isAwkward: ({a, b}) => a % 20 >= 10 || hasRoundLeft(a / 2, b * 2),

  slips: (_, answer) => ({
    onlyDoubled: answer * 2,
    onlyHalved: answer / 2,
    zeroLost: answer / 10,
  }),

  picture({a, b}) {
    const half = {size: 2, label: `${a / 2}`};
    const length = {size: 3, label: `${b}`};
    const fixed: Patch = {ink: 'first'};
    const moved: Patch = {ink: 'second', label: '•'};
    return {
      kind: 'area',
      caption: `${a} × ${b} = ${a / 2} × ${b * 2}`,
      grids: [
        {rows: [half, half], columns: [length], patches: [[fixed], [moved]]},
        {rows: [half], columns: [length, length], patches: [[fixed, moved]]},
      ],
    };
  },
};
