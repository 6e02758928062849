import type {Board} from './board';
import type {SlipId, TechniqueId} from './curriculum';
import type {ExtraKey} from './keys';
import type {Sum} from './sums';
import type {Ink, Phrase, Span, TextKey} from './text';

export interface Solution {
  answer: number;
  /** Present on every division, even when it is 0. */
  remainder?: number;
  /** The answer in full: a 16-digit square is too big for a number to hold. */
  exact?: string;
}

/** A step's small sum: `left = value`. */
export interface Calculation {
  left: Span[];
  /** What Guide me asks for, so the question's own keys can always type it. */
  value: number;
  /** What follows the value and is never asked for, such as ½. */
  suffix?: string;
}

export interface Step {
  /** What to do, a sentence each. It leaves the value to `calculation`. */
  text: Phrase[];
  calculation?: Calculation;
  /** The prompt's digits that this step uses, counting digits only. */
  highlight: number[];
  /** The answer so far, with `_` for each part still unknown. */
  partialResult: string;
  board: Board;
}

export interface Working extends Solution {
  /** The colour of each digit of the prompt, when it is highlighted. */
  digitInks: Ink[];
  /** The board before the first step. */
  opening: Board;
  steps: Step[];
}

export interface Slip {
  id: SlipId;
  /** The wrong answer that it leads to, as the keypad would enter it. */
  entry: string;
}

/** How a sum is put to the learner. */
export interface Wording {
  /** Words that come before the prompt, as in "Digit sum of". */
  lead?: TextKey;
  prompt: string;
  /** For prompts that do not say by themselves what is wanted. */
  instruction?: TextKey;
  extraKey?: ExtraKey;
}

export interface Question extends Wording, Working {
  techniqueId: TechniqueId;
  /** 0 for a sum that was given, not drawn. */
  seed: number;
  sum: Sum;
  /** Whether it has a carry, a padded zero or another catch. */
  awkward: boolean;
  slips: Slip[];
}
