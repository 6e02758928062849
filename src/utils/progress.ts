import {MAX_STARS} from '../config/rules';
import {TECHNIQUE_IDS, type TechniqueId} from '../types/curriculum';
import type {
  Progress,
  Stars,
  TechniqueProgress,
  TestRun,
} from '../types/records';
import {recordOf, total} from './lists';

export const ALL_STARS = TECHNIQUE_IDS.length * MAX_STARS;

export type Gain = Pick<TechniqueProgress, 'techniqueId'> &
  Partial<TechniqueProgress>;

/** Takes the best of all that is known, so nothing that was earned can fall. */
export function progressFrom(gains: Gain[]): Progress {
  const gainsOf = (id?: TechniqueId) => gains.filter(g => g.techniqueId === id);
  const isPassed = (id?: TechniqueId) => gainsOf(id).some(gain => gain.passed);
  return recordOf(TECHNIQUE_IDS, (id, index) => ({
    techniqueId: id,
    learnViewed: gainsOf(id).some(gain => gain.learnViewed),
    bestStars: Math.max(0, ...gainsOf(id).map(g => g.bestStars ?? 0)) as Stars,
    passed: isPassed(id),
    testUnlocked:
      index === 0 || isPassed(id) || isPassed(TECHNIQUE_IDS[index - 1]),
  }));
}

export function withGains(progress: Progress, gains: Gain[]): Progress {
  return gains.length === 0
    ? progress
    : progressFrom([...Object.values(progress), ...gains]);
}

export function gainsFromRuns(runs: TestRun[]): Gain[] {
  return runs.flatMap(({techniqueId, passed, stars}) =>
    techniqueId && passed ? [{techniqueId, passed, bestStars: stars}] : [],
  );
}

export function passedTechniques(progress: Progress): TechniqueId[] {
  return TECHNIQUE_IDS.filter(id => progress[id].passed);
}

export function starCount(progress: Progress): number {
  return total(TECHNIQUE_IDS.map(id => progress[id].bestStars));
}
