import {
  DEFAULT_TIME_LIMIT_SEC,
  EXTRA_TIME_FACTOR,
  LONGER_TIME_LIMITS_SEC,
  QUESTIONS_PER_RUN,
  THIRD_STAR_MS_PER_SECOND,
} from '../config/rules';
import type {TechniqueId} from '../types/curriculum';
import type {Settings} from '../types/records';
import {total} from './lists';

export function testLimitSec(id: TechniqueId): number {
  return LONGER_TIME_LIMITS_SEC[id] ?? DEFAULT_TIME_LIMIT_SEC;
}

/** Each question brings its share of its own technique's limit. */
export function runLimitSec(questions: {techniqueId: TechniqueId}[]): number {
  const limits = questions.map(({techniqueId}) => testLimitSec(techniqueId));
  return total(limits) / QUESTIONS_PER_RUN;
}

export function thirdStarLimitMs(limitSec: number): number {
  return limitSec * THIRD_STAR_MS_PER_SECOND;
}

/** A standard allowance of time, as it applies to this learner. */
export function allowed(time: number, {extraTime}: Settings): number {
  return extraTime ? time * EXTRA_TIME_FACTOR : time;
}

/** As a clock shows it: 72 is 1:12. */
export function writeClock(seconds: number): string {
  return `${Math.floor(seconds / 60)}:${`${seconds % 60}`.padStart(2, '0')}`;
}

export function thirdStarClock(limitSec: number): string {
  return writeClock(Math.floor(thirdStarLimitMs(limitSec) / 1000));
}
