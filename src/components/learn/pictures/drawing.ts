import type {Tone} from '../../../config/palettes';
import type {Patch} from '../../../types/pictures';
import {fontToFit} from '../../../utils/sizes';

/** Every picture is drawn this wide, and then scaled to its card. */
export const CANVAS_WIDTH = 320;

interface Point {
  x: number;
  y: number;
}

interface Area extends Point {
  width: number;
  height: number;
}

export type Stroke = {tone: Tone} & (
  | {path: string}
  | (Point & {text: string; fontSize: number})
  | (Area & {rx: number; fillOpacity: number})
);

export interface Drawing {
  height: number;
  strokes: Stroke[];
}

export function label(
  text: string | number,
  at: Point,
  tone: Tone,
  fontSize = 15,
): Stroke {
  return {text: `${text}`, ...at, tone, fontSize};
}

export function disc(
  {x, y}: Point,
  radius: number,
  tone: Tone,
  fillOpacity = 1,
): Stroke {
  const side = 2 * radius;
  return {
    x: x - radius,
    y: y - radius,
    width: side,
    height: side,
    rx: radius,
    tone,
    fillOpacity,
  };
}

/** A tinted tile, with its label in the middle. */
export function tile({ink, label: text = ''}: Patch, area: Area): Stroke[] {
  const middle = {x: area.x + area.width / 2, y: area.y + area.height / 2};
  return [
    {...area, rx: 5, tone: ink, fillOpacity: 0.16},
    label(text, middle, 'ink', fontToFit(text, area.width - 2, 20)),
  ];
}
