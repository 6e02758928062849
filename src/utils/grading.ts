import {PASS_SCORE, QUESTIONS_PER_RUN} from '../config/rules';
import type {Stars} from '../types/records';
import {thirdStarLimitMs} from './timeLimits';

/** `limitSec` is the standard limit: extra time does not move the third star. */
export function starsFor(
  score: number,
  totalTimeMs: number,
  limitSec: number,
): Stars {
  if (score <= PASS_SCORE) {
    return score === PASS_SCORE ? 1 : 0;
  }
  const isQuick = totalTimeMs <= thirdStarLimitMs(limitSec);
  return score === QUESTIONS_PER_RUN && isQuick ? 3 : 2;
}
