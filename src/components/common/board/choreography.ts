import type {Board, Tile} from '../../../types/board';

/** Moments of a step's timeline, which runs from 0 to 1. */
export type Period = [start: number, end: number];

export interface Actor {
  key: string;
  /** What is drawn, in the place where it ends up. */
  tile: Tile;
  isLit: boolean;
  /** Where it sets off from, and when it moves. */
  journey?: {from: Tile; during: Period};
  appears?: Period;
  leaves?: Period;
}

export const isActing = ({journey, appears, leaves}: Actor) =>
  Boolean(journey ?? appears ?? leaves);

const SETTING_OFF: Period = [0, 0.1];
const LANDING: Period = [0.72, 0.92];

const find = (board: Board, id?: string) => board.tiles.find(t => t.id === id);
const hasMoved = (was: Tile, now: Tile) =>
  was.row !== now.row || was.col !== now.col;

/** Copies of the numbers that a step uses, flying into the one that it makes. */
function flyers(before: Board, after: Board): Actor[] {
  return after.flights.flatMap(([fromId, toId]) => {
    const from = find(before, fromId);
    const to = find(after, toId);
    if (!from || !to || fromId === after.sent?.[1]) {
      return [];
    }
    const {row, col, span} = to;
    return {
      key: `flying ${fromId}`,
      tile: {...from, row, col, span},
      isLit: true,
      journey: {from, during: [0.1, 0.75]},
      leaves: [0.62, 0.82],
    };
  });
}

function arrivals(before: Board, after: Board): Actor[] {
  const [senderId, sentId] = after.sent ?? [];
  const targets = after.flights.map(([, to]) => to);
  return after.tiles.flatMap((tile): Actor[] => {
    const actor = {key: tile.id, tile, isLit: after.lit.includes(tile.id)};
    const was = find(before, tile.id);
    const sender = tile.id === sentId && find(after, senderId);
    if (sender) {
      const journey = {from: sender, during: [0.1, 0.7] as Period};
      return [{...actor, journey, appears: SETTING_OFF}];
    }
    if (was && hasMoved(was, tile)) {
      const journey = {from: was, during: [0.1, 0.8] as Period};
      const old = {
        ...actor,
        key: `old ${tile.id}`,
        tile: {...tile, text: was.text},
      };
      const midway: Period = [0.4, 0.55];
      return [
        {...old, journey, leaves: midway},
        {...actor, journey, appears: midway},
      ];
    }
    if (was?.text === tile.text && was.look === tile.look) {
      return [actor];
    }
    const isMade = targets.includes(tile.id);
    const when = isMade ? LANDING : SETTING_OFF;
    // A new result is as green on the board as it is in the step's sum.
    const ink = isMade && tile.ink === 'ink' ? 'good' : tile.ink;
    const old = was && {
      key: `old ${tile.id}`,
      tile: was,
      isLit: false,
      leaves: when,
    };
    return [
      ...(old ? [old] : []),
      {...actor, tile: {...tile, ink}, appears: when},
    ];
  });
}

/** Everything to draw on the way from one snapshot to the next, bottom first. */
export function castOf(before: Board, after: Board): Actor[] {
  const departures = before.tiles
    .filter(tile => !find(after, tile.id))
    .map(tile => ({
      key: `old ${tile.id}`,
      tile,
      isLit: false,
      leaves: SETTING_OFF,
    }));
  const present = arrivals(before, after);
  const isBadge = ({tile}: Actor) => tile.look === 'badge';
  return [
    ...departures,
    ...present.filter(actor => !isBadge(actor)),
    ...present.filter(isBadge),
    ...flyers(before, after),
  ];
}
