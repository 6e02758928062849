import type {Product} from '../../types/sums';
import {digitCount, digitsOf} from '../digits';
import {fromDigits, notRound} from '../drawing';
import {fitProduct, product} from '../sums';
import type {Technique} from '../technique';
import {carrySlips, hasCarry} from '../working/columns';
import {
  beginCrosswise,
  crossColumns,
  crosswisePicture,
} from '../working/crosswise';
import {maths, say, type Figure} from '../working/maths';
import {Sheet} from '../working/sheet';

const twice = (draw: () => number) => product(draw(), draw());

export const crosswiseTwoDigit: Technique<Product> = {
  badge: '2×2',
  example: product(47, 63),
  draw: {
    'warm-up': random => twice(() => fromDigits(random, 2, [1, 3])),
    standard: random => twice(() => notRound(random, 12, 99)),
    stretch: random => twice(() => fromDigits(random, 2, [6, 9])),
  },

  fit: sum =>
    fitProduct(sum, (a, b) => digitCount(a) === 2 && digitCount(b) === 2),

  work(sum) {
    const sheet = new Sheet();
    const workColumn = beginCrosswise(sheet, sum, 2);

    function addToTotal(sofar: Figure, column: Figure, isLast: boolean) {
      const shifted = {...sofar, value: sofar.value * 10};
      const value = shifted.value + column.value;
      const cell = {row: 2, col: 1, span: column.col};
      sheet.erase(sofar, column);
      const gives = isLast
        ? sheet.answer({answer: value}, cell)
        : sheet.put(value, {...cell, ink: 'carry'});
      sheet.step({
        text: [
          say('runningTotal', {sofar: sofar.value, column: column.value}),
          column.value > 9 &&
            say('totalCarries', {carry: Math.floor(column.value / 10)}),
        ],
        sum: maths`${shifted} + ${column}`,
        gives,
      });
      return gives;
    }
    const tens = workColumn(0, say('crossTens'));
    const sofar = addToTotal(tens, workColumn(1, say('crossBoth')), false);
    addToTotal(sofar, workColumn(2, say('crossUnits')), true);
    return sheet.finish();
  },

  isAwkward: sum => hasCarry(crossColumns(sum, 2)),

  slips(sum) {
    const [a = 0, b = 0] = digitsOf(sum.a);
    const [c = 0, d = 0] = digitsOf(sum.b);
    const ends = a * c * 100 + b * d;
    return {
      ...carrySlips(crossColumns(sum, 2)),
      noCross: ends,
      oneCross: [ends + a * d * 10, ends + b * c * 10],
    };
  },

  picture: crosswisePicture,
};
