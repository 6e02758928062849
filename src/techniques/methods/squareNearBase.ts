import type {Product} from '../../types/sums';
import {eitherSign} from '../drawing';
import {fitSquare, square} from '../sums';
import type {Technique} from '../technique';
import {
  isNear,
  nearBasePicture,
  nearBaseSlips,
  needsFitting,
  workNearBase,
} from '../working/nearBase';

const baseFor = (n: number) => (isNear(100, n) ? 100 : 1000);

export const squareNearBase: Technique<Product> = {
  badge: 'n²',
  example: square(92),
  draw: {
    'warm-up': random => square(100 + eitherSign(random, 1, 9)),
    standard: random =>
      square(random.pick([100, 1000]) + eitherSign(random, 1, 15)),
    stretch: random =>
      random.int(0, 1)
        ? square(100 + eitherSign(random, 16, 25))
        : square(1000 + eitherSign(random, 16, 40)),
  },

  fit: sum => fitSquare(sum, n => isNear(baseFor(n), n)),

  work: sum => workNearBase(sum, baseFor(sum.a)),

  isAwkward: sum => needsFitting(sum, baseFor(sum.a)),

  slips(sum) {
    const base = baseFor(sum.a);
    return {
      ...nearBaseSlips(sum, base),
      leftUnmoved: sum.a * base + (sum.a - base) ** 2,
    };
  },

  picture: sum => nearBasePicture(sum, baseFor(sum.a)),
};
