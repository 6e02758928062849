import type {Ink} from './text';

export interface Cell {
  row: number;
  col: number;
  /** How many columns it is centred across. */
  span?: number;
}

/**
 * A `slot` waits for a number, a `mark` is a bare sign, and a `badge` sits on
 * the corner of another tile, as a carry does.
 */
export type TileLook = 'number' | 'answer' | 'slot' | 'mark' | 'badge';

export interface Tile extends Cell {
  /** The same from one snapshot to the next, so that a tile can be followed. */
  id: string;
  text: string;
  ink: Ink;
  look: TileLook;
}

/** From one tile to another, by id. */
export type Link = [from: string, to: string];

/** The working as it stands after one step. */
export interface Board {
  tiles: Tile[];
  /** The tiles that this step is about. */
  lit: string[];
  /** Drawn as an arc within a row, and as a line between rows. */
  links: Link[];
  /** Numbers that fly from where they stood to the tile that they make. */
  flights: Link[];
  /** A new badge, and the tile that it sets off from. */
  sent?: Link;
}
