import type {Board, Tile} from '../../../types/board';
import {sortBy, times, total} from '../../../utils/lists';

// Lengths here are in tile heights.
const FONT = 0.56;
const BADGE = 0.5;
const COLUMN_GAP = 0.2;
const ROW_GAP = 0.6;

export interface Box {
  /** The centre. */
  x: number;
  y: number;
  width: number;
  height: number;
  fontSize: number;
}

export interface Geometry {
  width: number;
  height: number;
  boxOf(tile: Tile): Box;
}

function widthOf({text, look}: Tile): number {
  const letters = text.replace(/ /g, '').length;
  const written = (letters * 0.62 + (text.length - letters) * 0.3) * FONT;
  return look === 'mark' ? written + 0.1 : Math.max(0.92, written + 0.4);
}

function columnWidths(tiles: Tile[]): number[] {
  const count = Math.max(...tiles.map(({col, span = 1}) => col + span));
  const widths = times(count, () => 0.5);
  for (const tile of sortBy(tiles, ({span = 1}) => span)) {
    const {col, span = 1} = tile;
    const room = total(widths.slice(col, col + span)) + (span - 1) * COLUMN_GAP;
    const short = Math.max(0, widthOf(tile) - room);
    times(span, i => (widths[col + i]! += short / span));
  }
  return widths;
}

/** One layout for all of a question's snapshots, so that nothing jumps between steps. */
export function layOut(
  boards: Board[],
  room: {width: number; height: number; tile: number},
): Geometry {
  const everyTile = [...new Set(boards.flatMap(board => board.tiles))];
  const tiles = everyTile.filter(tile => tile.look !== 'badge');
  const widths = columnWidths(tiles);
  const edgeOf = (col: number) =>
    total(widths.slice(0, col)) + col * COLUMN_GAP;

  function place(tile: Tile): Box {
    const {row, col, span = 1} = tile;
    const x = (edgeOf(col) + edgeOf(col + span) - COLUMN_GAP) / 2;
    const y = row * (1 + ROW_GAP);
    const width = widthOf(tile);
    return tile.look === 'badge'
      ? {
          x: x - 0.15,
          y: y - 0.78,
          width: width * 0.62,
          height: BADGE,
          fontSize: 0.34,
        }
      : {x, y, width, height: 1, fontSize: FONT};
  }

  const boxes = everyTile.map(place);
  const left = Math.min(...boxes.map(box => box.x - box.width / 2));
  const top = Math.min(...boxes.map(box => box.y - box.height / 2));
  const width = Math.max(...boxes.map(box => box.x + box.width / 2)) - left;
  const height = Math.max(...boxes.map(box => box.y + box.height / 2)) - top;
  const unit = Math.min(room.tile, room.width / width, room.height / height);

  return {
    width: width * unit,
    height: height * unit,
    boxOf(tile) {
      const box = place(tile);
      return {
        x: (box.x - left) * unit,
        y: (box.y - top) * unit,
        width: box.width * unit,
        height: box.height * unit,
        fontSize: box.fontSize * unit,
      };
    },
  };
}
