import {PASS_SCORE, QUESTIONS_PER_RUN} from '../config/rules';
import type {Level, TechniqueId} from '../types/curriculum';
import type {Attempt, Learner} from '../types/records';
import {mean} from './lists';
import {isClean, paceMs} from './recentForm';
import {allowed} from './timeLimits';

// Going up takes longer than coming down, to err on the easy side.
const CLEAN_IN_A_ROW_TO_RISE = 4;
const MISSES_TO_FALL = 2;
const MISS_WINDOW = 4;

function firstTries({attempts}: Learner, id: TechniqueId): Attempt[] {
  return attempts.recent.filter(a => a.techniqueId === id && a.firstTry);
}

/** Warm-up or standard: stretch is only ever the learner's own choice. */
export function suggestedLevel(learner: Learner, id: TechniqueId): Level {
  let level: Level = learner.progress[id].passed ? 'standard' : 'warm-up';
  let results: boolean[] = [];
  for (const attempt of firstTries(learner, id)) {
    // A miss above the suggested level says nothing against that level.
    const wasHarder = attempt.level !== level && attempt.level !== 'warm-up';
    if (wasHarder && !isClean(attempt)) {
      continue;
    }
    results.push(isClean(attempt));
    const moved: Level = levelAfter(level, results);
    results = moved === level ? results : [];
    level = moved;
  }
  return level;
}

function levelAfter(level: Level, results: boolean[]): Level {
  if (level === 'warm-up') {
    const clean = results.slice(-CLEAN_IN_A_ROW_TO_RISE).filter(Boolean);
    return clean.length === CLEAN_IN_A_ROW_TO_RISE ? 'standard' : level;
  }
  const misses = results.slice(-MISS_WINDOW).filter(clean => !clean);
  return misses.length >= MISSES_TO_FALL ? 'warm-up' : level;
}

/** Whether the latest standard answers would have passed a test. */
export function isAtTestStandard(learner: Learner, id: TechniqueId): boolean {
  const latest = firstTries(learner, id)
    .filter(attempt => attempt.level === 'standard')
    .slice(-QUESTIONS_PER_RUN);
  return (
    latest.filter(isClean).length >= PASS_SCORE &&
    mean(latest.map(a => a.timeMs)) <= allowed(paceMs(id), learner.settings)
  );
}

export type PracticeOffer = 'test' | 'stretch';

export function practiceOffer(
  learner: Learner,
  id: TechniqueId,
): PracticeOffer | undefined {
  if (!isAtTestStandard(learner, id)) {
    return undefined;
  }
  const {testUnlocked, passed} = learner.progress[id];
  return testUnlocked && !passed ? 'test' : 'stretch';
}
