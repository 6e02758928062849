import {uniformInt} from 'pure-rand/distribution/uniformInt';
import {xoroshiro128plus} from 'pure-rand/generator/xoroshiro128plus';

export const MAX_SEED = 2 ** 31 - 1;

export interface Random {
  /** Both ends are included. */
  int(min: number, max: number): number;
  pick<T>(items: readonly T[]): T;
  shuffle<T>(items: readonly T[]): T[];
  seed(): number;
}

export function seededRandom(seed: number): Random {
  const generator = xoroshiro128plus(seed);
  // Without the jump, neighbouring seeds begin with neighbouring draws.
  generator.jump();
  const int = (min: number, max: number) => uniformInt(generator, min, max);

  return {
    int,
    pick: items => items[int(0, items.length - 1)]!,
    shuffle(items) {
      const left = [...items];
      return items.flatMap(() => left.splice(int(0, left.length - 1), 1));
    },
    seed: () => int(0, MAX_SEED),
  };
}
