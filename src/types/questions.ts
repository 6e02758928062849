import type {Board} from './board';
import type {SlipId, TechniqueId} from './curriculum';
import type {Sum} from './sums';
import type {Ink, Phrase, Span} from './text';

export interface Solution {
  answer: number;
  /** Present on every division, even when it is 0. */
  remainder?: number;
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
  /** What to do. It never gives away the value of `calculation`. */
  text: Phrase;
  calculation?: Calculation;
  /** The prompt's digits that this step uses, counting digits only. */
  highlight: number[];
  /** The answer so far, with `_` for each place still unknown. */
  partialResult: string;
  board: Board;
}

export interface Slip {
  id: SlipId;
  /** The wrong answer that it leads to, as the keypad would enter it. */
  entry: string;
}

export interface Question extends Solution {
  techniqueId: TechniqueId;
  seed: number;
  sum: Sum;
  prompt: string;
  /** The colour of each digit of the prompt, when it is highlighted. */
  digitInks: Ink[];
  /** For prompts that do not say by themselves what is wanted. */
  instruction?: Phrase;
  /** The board before the first step. */
  opening: Board;
  steps: Step[];
  slips: Slip[];
}
