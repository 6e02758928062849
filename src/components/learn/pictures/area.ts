import type {AreaPicture, Grid, Strip} from '../../../types/pictures';
import {total} from '../../../utils/lists';
import {CANVAS_WIDTH, label, tile, type Drawing, type Stroke} from './drawing';

const SIDE_LABELS = 34;
const TOP_LABELS = 22;
const ARROW = 26;
const TALLEST = 170;
const SEAM = 2;

const lengthOf = (strips: Strip[]) => total(strips.map(strip => strip.size));

function drawGrid(
  {rows, columns, patches}: Grid,
  left: number,
  top: number,
  unit: number,
) {
  const xAt = (col: number) =>
    left + SIDE_LABELS + lengthOf(columns.slice(0, col)) * unit;
  const yAt = (row: number) => top + lengthOf(rows.slice(0, row)) * unit;
  return [
    ...columns.map((strip, i) =>
      label(
        strip.label ?? '',
        {x: (xAt(i) + xAt(i + 1)) / 2, y: top / 2},
        'inkSoft',
      ),
    ),
    ...rows.map((strip, i) =>
      label(
        strip.label ?? '',
        {x: left + SIDE_LABELS / 2, y: (yAt(i) + yAt(i + 1)) / 2},
        'inkSoft',
      ),
    ),
    ...patches.flatMap((line, row) =>
      line.flatMap((patch, col) =>
        patch
          ? tile(patch, {
              x: xAt(col) + SEAM,
              y: yAt(row) + SEAM,
              width: xAt(col + 1) - xAt(col) - 2 * SEAM,
              height: yAt(row + 1) - yAt(row) - 2 * SEAM,
            })
          : [],
      ),
    ),
  ];
}

export function drawArea({grids}: AreaPicture): Drawing {
  const trimmings = grids.length * (SIDE_LABELS + ARROW) - ARROW;
  const across = total(grids.map(grid => lengthOf(grid.columns)));
  const down = Math.max(...grids.map(grid => lengthOf(grid.rows)));
  const unit = Math.min((CANVAS_WIDTH - trimmings) / across, TALLEST / down);
  const top = grids[0]?.columns[0]?.label ? TOP_LABELS : 0;

  const strokes: Stroke[] = [];
  let left = (CANVAS_WIDTH - trimmings - across * unit) / 2;
  for (const grid of grids) {
    if (grid !== grids[0]) {
      const path = `M${left + 5} ${top + (down * unit) / 2}h15m-6 -6l6 6l-6 6`;
      strokes.push({path, tone: 'inkSoft'});
      left += ARROW;
    }
    strokes.push(...drawGrid(grid, left, top, unit));
    left += SIDE_LABELS + lengthOf(grid.columns) * unit;
  }
  return {height: top + down * unit, strokes};
}
