import {QUESTIONS_PER_RUN} from '../config/rules';
import {TECHNIQUE_IDS, type TechniqueId} from '../types/curriculum';
import type {Attempt} from '../types/records';
import {recordOf} from './lists';
import {testLimitSec} from './timeLimits';

export function byTechnique(
  attempts: Attempt[],
): Record<TechniqueId, Attempt[]> {
  const groups = recordOf(TECHNIQUE_IDS, (): Attempt[] => []);
  for (const attempt of attempts) {
    groups[attempt.techniqueId].push(attempt);
  }
  return groups;
}

/** Right at the first try, with no help. */
export function isClean({correct, hintsUsed, firstTry}: Attempt): boolean {
  return correct && hintsUsed === 0 && firstTry !== false;
}

/** The time a question may take on average, if a test is to be finished. */
export function paceMs(id: TechniqueId): number {
  return (testLimitSec(id) * 1000) / QUESTIONS_PER_RUN;
}
