import type {Product} from '../../types/sums';
import type {Random} from '../../utils/random';
import {drawUntil, fromDigits, notRound} from '../drawing';
import {fitProduct, product} from '../sums';
import type {Technique} from '../technique';
import {carrySlips, readOff, settleCarries} from '../working/columns';
import {
  beginCrosswise,
  crossColumns,
  crosswisePicture,
} from '../working/crosswise';
import {say} from '../working/maths';
import {Sheet} from '../working/sheet';

const COLUMN_TEXTS = [
  say('crossHundreds'),
  say('crossLeft'),
  say('crossStar'),
  say('crossRight'),
  say('crossUnits'),
];

function carryCount(sum: Product): number {
  let carry = 0;
  let count = 0;
  for (const column of crossColumns(sum, 3).slice(1).reverse()) {
    carry = Math.floor((column + carry) / 10);
    count += Math.sign(carry);
  }
  return count;
}

// Nine products of any digits cannot be done in the time that a test allows.
function smallDigits(random: Random, largest: number, mostCarries: number) {
  const draw = () => fromDigits(random, 3, [0, largest]);
  return drawUntil(
    () => product(draw(), draw()),
    sum => carryCount(sum) <= mostCarries,
  );
}

const tensOf = (n: number) => (n % 100) - (n % 10);

export const crosswiseThreeDigit: Technique<Product> = {
  badge: '3×3',
  example: product(312, 213),
  draw: {
    'warm-up': random => smallDigits(random, 2, 0),
    standard: random => smallDigits(random, 3, 1),
    stretch: random =>
      product(notRound(random, 101, 999), notRound(random, 101, 999)),
  },

  fit: sum => fitProduct(sum, (a, b) => a < 1000 && b < 1000),

  work(sum) {
    const sheet = new Sheet();
    const workColumn = beginCrosswise(sheet, sum, 3);
    const columns = COLUMN_TEXTS.map((text, i) => workColumn(i, text));
    return readOff(sheet, settleCarries(sheet, columns));
  },

  isAwkward: sum => carryCount(sum) > 0 || crossColumns(sum, 3).includes(0),

  slips: (sum, answer) => ({
    ...carrySlips(crossColumns(sum, 3)),
    middleMissed: answer - tensOf(sum.a) * tensOf(sum.b),
  }),

  picture: crosswisePicture,
};
