import type {Product} from '../../types/sums';
import {digitsOf} from '../digits';
import {FIVE_OR_SIX_DIGITS, fromBands} from '../drawing';
import {fitProduct, product} from '../sums';
import type {Technique} from '../technique';
import {laySlots, readOff, stripe} from '../working/columns';
import {maths, say, type Figure} from '../working/maths';
import {Sheet} from '../working/sheet';

export const multiplyBy5: Technique<Product> = {
  badge: '×5',
  example: product(347, 5),
  draw: {
    'warm-up': random => product(random.int(6, 49) * 2, 5),
    standard: random => product(fromBands(random, [101, 999], [1000, 9999]), 5),
    stretch: random => product(fromBands(random, ...FIVE_OR_SIX_DIGITS), 5),
  },

  fit: sum => fitProduct(sum, (_, b) => b === 5),

  work({a}) {
    const sheet = new Sheet();
    const digits = digitsOf(a).map((digit, col) =>
      sheet.given(digit, {row: 0, col, ink: stripe(col)}),
    );
    sheet.mark('× 5', {row: 0, col: digits.length});
    laySlots(sheet, digits.length + 1, {row: 1, col: 0});
    sheet.begin();

    let passed: Figure | undefined;
    const halves = digits.map((digit, col) => {
      const ten = passed;
      const n = digit.value + (ten?.value ?? 0);
      const isOdd = n % 2 === 1;
      const next = digits[col + 1];
      const half = sheet.put(Math.floor(n / 2), {row: 1, col});
      passed = isOdd && next ? sheet.badge(10, next) : undefined;
      sheet.step({
        text: [
          ten
            ? say('halveWithTen', {digit: digit.value, n})
            : say(col === 0 ? 'halveFirst' : 'halveNext'),
          isOdd && say(next ? 'passTen' : 'halfLeft', {n}),
        ],
        sum: ten ? maths`(${ten} + ${digit}) ÷ 2` : maths`${digit} ÷ 2`,
        gives: half,
        suffix: isOdd ? '½' : undefined,
        sends: passed && [digit, passed],
      });
      return half;
    });

    const endCell = {row: 1, col: digits.length, ink: 'carry'} as const;
    const end = sheet.put(a % 2 === 1 ? 5 : 0, endCell);
    sheet.step({text: say(end.value ? 'endInFive' : 'endInZero'), gives: end});
    return readOff(sheet, [...halves, end]);
  },

  isAwkward: ({a}) => /[13579]{2}/.test(`${a}`) || /0./.test(`${a * 5}`),

  slips({a}, answer) {
    const half = Math.floor(a / 2);
    const written = `${answer}`;
    return {
      halfLost: half * 10,
      endMissing: half,
      innerZeroLost: [...written.matchAll(/0(?=[1-9])/g)].map(({index}) =>
        Number(written.slice(0, index) + written.slice(index + 1)),
      ),
    };
  },

  picture({a}) {
    const five = {size: 2, label: '5'};
    return {
      kind: 'area',
      caption: `${a} × 5 = ${a * 10} ÷ 2`,
      grids: [
        {
          columns: [{size: 8, label: `${a}`}],
          rows: [five, five],
          patches: [[{ink: 'first', label: `${a * 5}`}], [{ink: 'ink'}]],
        },
      ],
    };
  },
};
