import type {ParseKeys} from 'i18next';

export const LANGUAGES = ['en', 'de', 'es'] as const;
export type Language = (typeof LANGUAGES)[number];

export type TextKey = ParseKeys;

/** Words for the learner, kept as data until the language is known. */
export interface Phrase {
  key: TextKey;
  values?: Record<string, string | number>;
}

/** A number's colour role, which the prompt, the board and the sum share. */
export type Ink = 'ink' | 'first' | 'second' | 'carry' | 'good';

/** A run of maths in one colour. */
export interface Span {
  text: string;
  ink?: Ink;
}
