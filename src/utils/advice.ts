import {MAX_STARS} from '../config/rules';
import {
  TECHNIQUE_IDS,
  type SlipId,
  type TechniqueId,
} from '../types/curriculum';
import type {Attempt, Learner, Progress} from '../types/records';
import {isAtTestStandard} from './levels';
import {mean, sortBy} from './lists';

const TREND_WINDOW = 10;
const FEWEST_FOR_A_TREND = 5;
/** A change of less than a tenth is noise. */
const TREND_MARGIN = 0.1;
const SLIP_WINDOW = 300;

/** The first test still to pass, and after that the first with a star to win. */
export function upNext(progress: Progress): TechniqueId | undefined {
  return (
    TECHNIQUE_IDS.find(id => !progress[id].passed) ??
    TECHNIQUE_IDS.find(id => progress[id].bestStars < MAX_STARS)
  );
}

export type Activity = 'learn' | 'practise' | 'test';

export function nextActivity(learner: Learner, id: TechniqueId): Activity {
  const {learnViewed, passed, testUnlocked} = learner.progress[id];
  if (testUnlocked && (passed || isAtTestStandard(learner, id))) {
    return 'test';
  }
  return learnViewed ? 'practise' : 'learn';
}

export type Trend = 'faster' | 'steady' | 'slower';

/** Compares one technique's latest right timed answers with those before. */
export function speedTrend(attempts: Attempt[]): Trend | undefined {
  const timings = attempts
    .filter(attempt => attempt.mode !== 'practice' && attempt.correct)
    .map(attempt => attempt.timeMs);
  const size = Math.min(TREND_WINDOW, Math.floor(timings.length / 2));
  if (size < FEWEST_FOR_A_TREND) {
    return undefined;
  }
  const change =
    mean(timings.slice(-size)) / mean(timings.slice(-2 * size, -size)) - 1;
  if (Math.abs(change) >= TREND_MARGIN) {
    return change < 0 ? 'faster' : 'slower';
  }
  return 'steady';
}

export interface SlipHabit {
  techniqueId: TechniqueId;
  slip: SlipId;
  count: number;
}

/** The slips of the latest attempts, most frequent first and then newest. */
export function slipHabits(recent: Attempt[]): SlipHabit[] {
  const habits = new Map<string, SlipHabit>();
  for (const {techniqueId, slip} of recent.slice(-SLIP_WINDOW).reverse()) {
    if (slip) {
      const key = `${techniqueId} ${slip}`;
      habits.set(key, {
        techniqueId,
        slip,
        count: (habits.get(key)?.count ?? 0) + 1,
      });
    }
  }
  return sortBy([...habits.values()], habit => -habit.count);
}
