import {createContext, useContext} from 'react';
import type {Palette} from '../config/palettes';
import type {Sizes} from '../utils/sizes';

export interface Look extends Sizes {
  palette: Palette;
  /** The reader's text size, whoever applies it. */
  readerScale: number;
  /** The part of it that the app has to apply itself. */
  textScale: number;
  /** Large text on a narrow phone: words need the whole width. */
  isCramped: boolean;
  /** The reader has asked for less motion. */
  isStill: boolean;
}

export const LookContext = createContext<Look | null>(null);

export function useLook(): Look {
  return useContext(LookContext)!;
}
