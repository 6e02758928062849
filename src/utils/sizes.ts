import {SPACE, TARGET} from '../config/scales';

export interface Sizes {
  /** The window's height, less the system's bars. */
  height: number;
  /** Two panes, side by side. */
  isWide: boolean;
  isShort: boolean;
  /** How much larger than on a phone everything is drawn. */
  zoom: number;
  margin: number;
  gap: number;
  paneWidth: number;
  /** Across both panes, where there are two. */
  fullWidth: number;
  /** The side of a round button. */
  target: number;
  keyHeight: number;
}

const clamp = (n: number, min: number, max: number) =>
  Math.round(Math.min(max, Math.max(min, n)));

export function sizesFor(width: number, height: number): Sizes {
  const isTablet = Math.min(width, height) >= 600;
  const isWide = width > height && width >= 560;
  const isShort = height < 680;
  const margin = isTablet ? 32 : width < 360 ? SPACE.m : SPACE.l;
  const room = isWide ? (width - 3 * margin) / 2 : width - 2 * margin;
  const paneWidth = Math.min(room, 720);
  const zoom = clamp(Math.min(width, height) / 66, 10, 15) / 10;
  const target = width < 360 || height < 400 ? 44 : Math.round(TARGET * zoom);
  const keyHeight = isWide ? height / 9 : height / 14.5;
  return {
    height,
    isWide,
    isShort,
    zoom,
    margin,
    gap: isTablet ? SPACE.l : isShort ? 6 : 10,
    paneWidth,
    fullWidth: isWide ? 2 * paneWidth + margin : paneWidth,
    target,
    keyHeight: clamp(keyHeight, target, 104),
  };
}

/** The largest font size, up to `largest`, at which maths fits on one line. */
export function fontToFit(maths: string, width: number, largest: number) {
  const spaces = maths.split(' ').length - 1;
  const ems = (maths.length - spaces) * 0.6 + spaces * 0.26;
  return Math.floor(Math.min(largest, width / Math.max(ems, 1)));
}
