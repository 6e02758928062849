import type {Product} from '../../types/sums';
import {eitherSign, unequalPair} from '../drawing';
import {fitProduct, product} from '../sums';
import type {Technique} from '../technique';
import {
  isNear,
  nearBasePicture,
  nearBaseSlips,
  needsFitting,
  workNearBase,
} from '../working/nearBase';

function multiplyNear(
  base: number,
  example: Product,
  widestGap: number,
): Technique<Product> {
  const withGaps = (drawGap: () => number) =>
    product(...unequalPair(() => base + drawGap()));
  return {
    badge: `${base}`,
    example,
    draw: {
      'warm-up': random => withGaps(() => -random.int(1, 9)),
      standard: random => withGaps(() => eitherSign(random, 1, 12)),
      stretch: random => withGaps(() => eitherSign(random, 1, widestGap)),
    },
    fit: sum => fitProduct(sum, (a, b) => isNear(base, a) && isNear(base, b)),
    work: sum => workNearBase(sum, base),
    isAwkward: sum => needsFitting(sum, base),
    slips: sum => nearBaseSlips(sum, base),
    picture: sum => nearBasePicture(sum, base),
  };
}

export const multiplyNear100 = multiplyNear(100, product(93, 96), 25);
export const multiplyNear1000 = multiplyNear(1000, product(988, 991), 40);
