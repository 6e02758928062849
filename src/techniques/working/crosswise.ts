import type {Picture, Strip} from '../../types/pictures';
import type {Product} from '../../types/sums';
import type {Ink, Phrase} from '../../types/text';
import {times, total} from '../../utils/lists';
import {digitsOf, placeValues} from '../digits';
import {layDigits, laySlots} from './columns';
import {joinMaths, maths, type Figure} from './maths';
import type {Sheet} from './sheet';

/** The pairs of digits whose products belong in one column of the answer. */
function pairsFor<T>(column: number, top: T[], bottom: T[]): [T, T][] {
  return top.flatMap((upper, i): [T, T][] => {
    const lower = bottom[column - i];
    return lower === undefined ? [] : [[upper, lower]];
  });
}

function columnTotals(top: number[], bottom: number[]): number[] {
  return times(2 * top.length - 1, column =>
    total(pairsFor(column, top, bottom).map(([x, y]) => x * y)),
  );
}

export function crossColumns({a, b}: Product, length: number): number[] {
  return columnTotals(digitsOf(a, length), digitsOf(b, length));
}

/** Writes one number above the other. The result works any one column. */
export function beginCrosswise(sheet: Sheet, {a, b}: Product, length: number) {
  // The digits sit centred over the longer row of columns beneath them.
  const layRow = (n: number, row: number, ink: Ink) =>
    layDigits(sheet, n, length, i => ({row, col: i + 1, span: length, ink}));
  const padTop = layRow(a, 0, 'first');
  const padBottom = layRow(b, 1, 'second');
  sheet.mark('×', {row: 1, col: 0, span: length});
  laySlots(sheet, 2 * length - 1, {row: 2, col: 1});
  sheet.begin();
  const [top, bottom] = [padTop(), padBottom()];

  return (column: number, text: Phrase): Figure => {
    const links = pairsFor(column, top, bottom);
    const value = total(links.map(([x, y]) => x.value * y.value));
    const gives = sheet.put(value, {row: 2, col: column + 1});
    const products = links.map(([x, y]) => maths`${x} × ${y}`);
    sheet.step({text, sum: joinMaths(products, ' + '), gives, links});
    return gives;
  };
}

const DIAGONAL_INKS: Ink[] = ['first', 'second', 'good', 'carry', 'ink'];

export function crosswisePicture({a, b}: Product): Picture {
  const [across, down] = [placeValues(a), placeValues(b)];
  const strip = (part: number, i: number): Strip => ({
    size: 4 - i,
    label: `${part}`,
  });
  const diagonals = columnTotals(across, down);
  return {
    kind: 'area',
    caption: `${diagonals.join(' + ')} = ${a * b}`,
    grids: [
      {
        columns: across.map(strip),
        rows: down.map((part, i) => ({...strip(part, i), size: 2.6 - i * 0.6})),
        patches: down.map((y, row) =>
          across.map((x, col) => ({
            ink: DIAGONAL_INKS[row + col]!,
            label: `${x * y}`,
          })),
        ),
      },
    ],
  };
}
