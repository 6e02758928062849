import {TECHNIQUE_IDS, type TechniqueId} from '../types/curriculum';
import type {Attempts, Totals} from '../types/records';
import {recordOf, total} from './lists';

const NO_TOTALS: Totals = {
  practised: 0,
  timed: 0,
  timedCorrect: 0,
  timedCorrectMs: 0,
  lastSeenAt: null,
};

/** Lifetime totals: the recent attempts, added to what was folded before. */
export function totalsOf({
  recent,
  folded,
}: Attempts): Record<TechniqueId, Totals> {
  const all = recordOf(TECHNIQUE_IDS, id => ({...NO_TOTALS, ...folded[id]}));
  for (const {techniqueId, mode, correct, timeMs, at} of recent) {
    const totals = all[techniqueId];
    totals.lastSeenAt = at;
    if (mode === 'practice') {
      totals.practised++;
    } else {
      totals.timed++;
      totals.timedCorrect += correct ? 1 : 0;
      totals.timedCorrectMs += correct ? timeMs : 0;
    }
  }
  return all;
}

export interface Figures {
  practised: number;
  timed: number;
  /** A whole percentage, or null with no timed attempts. */
  accuracy: number | null;
  /** Null with no right timed attempts. */
  averageMs: number | null;
}

export function figuresOf(...totals: Totals[]): Figures {
  const sumOf = (field: Exclude<keyof Totals, 'lastSeenAt'>) =>
    total(totals.map(each => each[field]));
  const [timed, correct] = [sumOf('timed'), sumOf('timedCorrect')];
  return {
    practised: sumOf('practised'),
    timed,
    accuracy: timed > 0 ? Math.round((correct * 100) / timed) : null,
    averageMs: correct > 0 ? sumOf('timedCorrectMs') / correct : null,
  };
}

export function overallFigures(attempts: Attempts): Figures {
  return figuresOf(...Object.values(totalsOf(attempts)));
}
