export type Digit = `${0 | 1 | 2 | 3 | 4 | 5 | 6 | 7 | 8 | 9}`;

/** The key beside 0, which only some questions have. */
export type ExtraKey = 'minus' | 'remainder';

export type EntryKey = Digit | ExtraKey | 'delete';

/** `enter` is Check or Submit. */
export type ActionKey = 'enter' | 'hint' | 'skip';

export type PadKey = EntryKey | ActionKey;
