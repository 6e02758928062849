import {times} from '../utils/lists';
import type {Random} from '../utils/random';
import {valueOfColumns} from './digits';

type Band = [min: number, max: number];

export const FIVE_OR_SIX_DIGITS: Band[] = [
  [10_000, 99_999],
  [100_000, 999_999],
];

/** Picks the band first, or long numbers would crowd out short ones. */
export function fromBands(random: Random, ...bands: Band[]): number {
  return random.int(...random.pick(bands));
}

export function drawUntil<T>(draw: () => T, suits: (drawn: T) => boolean): T {
  for (;;) {
    const drawn = draw();
    if (suits(drawn)) {
      return drawn;
    }
  }
}

/** A number made of these digits only, that neither starts nor ends with 0. */
export function fromDigits(
  random: Random,
  length: number,
  [min, max]: Band,
): number {
  const isEnd = (i: number) => i === 0 || i === length - 1;
  return valueOfColumns(
    times(length, i => random.int(isEnd(i) ? Math.max(min, 1) : min, max)),
  );
}

export function notRound(random: Random, min: number, max: number): number {
  return drawUntil(
    () => random.int(min, max),
    n => n % 10 !== 0,
  );
}

export function eitherSign(random: Random, min: number, max: number): number {
  return random.pick([-1, 1]) * random.int(min, max);
}

export function unequalPair(draw: () => number): [number, number] {
  const first = draw();
  return [first, drawUntil(draw, second => second !== first)];
}
