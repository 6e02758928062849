import {writeTerm} from '../../../techniques/wording';
import type {LinePicture} from '../../../types/pictures';
import {CANVAS_WIDTH, disc, label, type Drawing, type Stroke} from './drawing';

const MARGIN = 28;
const LINE = 110;

export function drawNumberLine({stops, jumps}: LinePicture): Drawing {
  const xOf = (index: number) =>
    MARGIN + stops[index]!.at * (CANVAS_WIDTH - 2 * MARGIN);

  const arcs = jumps.flatMap(({from, to, ink}, i): Stroke[] => {
    const [start, end] = [xOf(from), xOf(to)];
    const way = Math.sign(end - start);
    // A jump that doubles back goes under the line, clear of the one before.
    const isUnder = i > 0 && from < jumps[i - 1]!.from;
    const side = isUnder ? 1 : -1;
    const foot = LINE + (isUnder ? 32 : -8);
    const rise = side * (20 + Math.abs(end - start) * 0.2);
    const bend = foot + rise * 1.33;
    const size = writeTerm(stops[to]!.value - stops[from]!.value);
    return [
      {
        path:
          `M${start + way * 6} ${foot}C${start + way * 20} ${bend} ${end - way * 4} ${bend} ${end - way * 2} ${foot}` +
          `m-6 ${side * 8}l6 ${-side * 8}l6 ${side * 8}`,
        tone: ink,
      },
      label(size, {x: (start + end) / 2, y: foot + rise + side * 14}, ink, 18),
    ];
  });

  return {
    height: LINE + (jumps.some(({from, to}) => to < from) ? 90 : 34),
    strokes: [
      {path: `M4 ${LINE}H${CANVAS_WIDTH - 4}`, tone: 'inkSoft'},
      ...stops.flatMap(({value}, i) => [
        disc({x: xOf(i), y: LINE}, 4, 'ink'),
        label(value, {x: xOf(i), y: LINE + 19}, 'ink', 17),
      ]),
      ...arcs,
    ],
  };
}
