import type {Ink} from './text';

/** One row or column of a grid. Sizes are chosen to read well, not to scale. */
export interface Strip {
  size: number;
  label?: string;
}

export interface Patch {
  ink: Ink;
  label?: string;
}

export interface Grid {
  columns: Strip[];
  rows: Strip[];
  patches: (Patch | null)[][];
}

export interface AreaPicture {
  kind: 'area';
  /** One grid, or the same pieces before and after they move. */
  grids: Grid[];
}

export interface LinePicture {
  kind: 'line';
  /** From left to right. `at` runs from 0 to 1. */
  stops: {at: number; value: number}[];
  /** Between stops, by index. */
  jumps: {from: number; to: number; ink: Ink}[];
}

export interface CountersPicture {
  kind: 'counters';
  rows: (Ink | null)[][];
}

export interface BalancePicture {
  kind: 'balance';
  pans: [Patch[], Patch[]];
}

export interface ClockPicture {
  kind: 'clock';
  hands: {hour: number; label: string; ink: Ink}[];
}

/** Why a technique works, with the sum that it shows as its caption. */
export type Picture = {caption: string} & (
  AreaPicture | LinePicture | CountersPicture | BalancePicture | ClockPicture
);
