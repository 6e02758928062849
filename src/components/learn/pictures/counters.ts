import type {CountersPicture} from '../../../types/pictures';
import {CANVAS_WIDTH, disc, type Drawing} from './drawing';

const TALLEST = 210;

export function drawCounters({rows}: CountersPicture): Drawing {
  const across = Math.max(...rows.map(row => row.length));
  const pitch = Math.min(CANVAS_WIDTH / across, TALLEST / rows.length);
  const left = (CANVAS_WIDTH - across * pitch) / 2;
  return {
    height: rows.length * pitch,
    strokes: rows.flatMap((inks, row) =>
      inks.flatMap((ink, col) => {
        const at = {x: left + (col + 0.5) * pitch, y: (row + 0.5) * pitch};
        // The spare counters are the solid ones, so colour is not the only sign.
        return ink
          ? disc(at, pitch * 0.36, ink, ink === 'carry' ? 1 : 0.16)
          : [];
      }),
    ),
  };
}
