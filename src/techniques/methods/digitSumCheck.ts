import type {DigitSum, Repair} from '../../types/sums';
import {total} from '../../utils/lists';
import type {Random} from '../../utils/random';
import {digitsOf, valueOfColumns} from '../digits';
import {drawUntil, fromBands, notRound} from '../drawing';
import {fitProduct} from '../sums';
import type {Technique} from '../technique';
import {workDigitSum, workRepair} from '../working/digitSums';

const digitRoot = (n: number) => ((n - 1) % 9) + 1;

const digitSum = (...factors: DigitSum['factors']): DigitSum => ({
  kind: 'digitSum',
  factors,
});

/** The total that the last round of adding starts from. */
function lastTotal({factors: [a, b]}: DigitSum): number {
  return b === undefined ? total(digitsOf(a)) : digitRoot(a) * digitRoot(b);
}

function drawFactors(random: Random): [number, number] {
  return [notRound(random, 101, 499), notRound(random, 12, 99)];
}

/** Picks the answer first, or 9 would come up far too often. */
function evenly(random: Random, draw: () => DigitSum): DigitSum {
  const answer = random.int(1, 9);
  return drawUntil(
    draw,
    sum => sum.factors[0] % 10 !== 0 && digitRoot(lastTotal(sum)) === answer,
  );
}

function drawRepair(random: Random): Repair {
  const [a, b] = drawFactors(random);
  const digits = digitsOf(a * b);
  const marked = random.int(0, digits.length - 1);
  const truth = digits[marked]!;
  // The check cannot tell 0 from 9.
  if (truth % 9 === 0) {
    return drawRepair(random);
  }
  if (random.int(1, 10) > 3) {
    digits[marked] = drawUntil(
      () => random.int(1, 8),
      digit => digit !== truth,
    );
  }
  return {kind: 'repair', a, b, claim: valueOfColumns(digits), marked};
}

const EXAMPLE = [214, 38] as const;

export const digitSumCheck: Technique<DigitSum | Repair> = {
  badge: '1+2',
  example: {...digitSum(...EXAMPLE), wrongClaim: 8432},
  draw: {
    'warm-up': random =>
      evenly(random, () =>
        digitSum(fromBands(random, [101, 999], [1001, 9999], [10_001, 99_999])),
      ),
    standard: random => evenly(random, () => digitSum(...drawFactors(random))),
    stretch: drawRepair,
  },

  fit(sum) {
    const fitted = fitProduct(sum, (a, b) => a > 9 && b > 9);
    return fitted && digitSum(fitted.a, fitted.b);
  },

  work: sum => (sum.kind === 'repair' ? workRepair(sum) : workDigitSum(sum)),

  isAwkward: sum =>
    sum.kind === 'repair'
      ? sum.claim !== sum.a * sum.b
      : lastTotal(sum) % 9 === 0 ||
        sum.factors.every(factor => total(digitsOf(factor)) > 9),

  slips(sum, answer) {
    if (sum.kind === 'repair') {
      return {};
    }
    return {
      sumsAdded: digitRoot(total(sum.factors)),
      notAddedDown: [lastTotal(sum), total(digitsOf(lastTotal(sum)))],
      zeroForNine: answer % 9,
    };
  },

  picture() {
    const [a, b] = EXAMPLE;
    const hand = (n: number) => ({hour: digitRoot(n), label: `${n}`});
    return {
      kind: 'clock',
      caption: `${a} × ${b} = ${a * b}`,
      hands: [
        {...hand(a), ink: 'first'},
        {...hand(b), ink: 'second'},
        {...hand(a * b), ink: 'good'},
      ],
    };
  },
};
