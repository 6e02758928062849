import type {Level, SlipId} from '../types/curriculum';
import type {Picture} from '../types/pictures';
import type {Working} from '../types/questions';
import type {Sum} from '../types/sums';
import type {Random} from '../utils/random';

/**
 * The answer that each slip would give, with a division's as "q r". One that
 * is false, fractional or right after all is dropped.
 */
export type SlipAnswers = Partial<
  Record<SlipId, number | string | false | number[]>
>;

/** All that the app needs to teach one trick on sums of the shape `S`. */
export interface Technique<S extends Sum = Sum> {
  /** A few characters for its round icon. */
  badge: string;
  example: S;
  draw: Record<Level, (random: Random) => S>;
  /** The sum as this technique would write it, or null if it is no help. */
  fit(sum: Sum): S | null;
  work(sum: S): Working;
  isAwkward(sum: S): boolean;
  slips(sum: S, answer: number): SlipAnswers;
  /** Why it works, drawn from the example's numbers. */
  picture(example: S): Picture;
}
