import {PASS_SCORE, QUESTIONS_PER_RUN} from '../config/rules';
import type {TechniqueId} from '../types/curriculum';
import type {Attempt, DateKey, Stars, TestRun} from '../types/records';
import {thirdStarLimitMs} from './timeLimits';

/** A test of one technique, or with null a Daily Challenge. */
export function openRun(
  id: string,
  techniqueId: TechniqueId | null,
  date: DateKey,
): TestRun {
  return {
    id,
    techniqueId,
    kind: techniqueId ? 'test' : 'daily',
    date,
    score: 0,
    totalTimeMs: 0,
    stars: 0,
    passed: false,
    status: 'in_progress',
  };
}

function starsFor(score: number, isQuick: boolean): Stars {
  if (score <= PASS_SCORE) {
    return score === PASS_SCORE ? 1 : 0;
  }
  return score === QUESTIONS_PER_RUN && isQuick ? 3 : 2;
}

/** `limitSec` is the standard limit: extra time does not move the third star. */
export function gradeRun(
  run: TestRun,
  attempts: Attempt[],
  totalTimeMs: number,
  limitSec: number,
): TestRun {
  const score = attempts.filter(attempt => attempt.correct).length;
  return {
    ...run,
    score,
    totalTimeMs,
    stars: starsFor(score, totalTimeMs <= thirdStarLimitMs(limitSec)),
    passed: score >= PASS_SCORE,
    status: 'completed',
  };
}
