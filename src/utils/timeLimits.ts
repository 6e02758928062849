import {
  DEFAULT_TIME_LIMIT_SEC,
  LONGER_TIME_LIMITS_SEC,
  QUESTIONS_PER_RUN,
  THIRD_STAR_MS_PER_SECOND,
} from '../config/rules';
import type {TechniqueId} from '../types/curriculum';

export function testLimitSec(id: TechniqueId): number {
  return LONGER_TIME_LIMITS_SEC[id] ?? DEFAULT_TIME_LIMIT_SEC;
}

/** Each question brings its share of its own technique's limit. */
export function runLimitSec(questions: {techniqueId: TechniqueId}[]): number {
  const total = questions.reduce(
    (sum, {techniqueId}) => sum + testLimitSec(techniqueId),
    0,
  );
  return total / QUESTIONS_PER_RUN;
}

export function thirdStarLimitMs(limitSec: number): number {
  return limitSec * THIRD_STAR_MS_PER_SECOND;
}
