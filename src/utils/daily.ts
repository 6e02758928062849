import type {DailyPlan, DateKey, Learner, TestRun} from '../types/records';
import {addDays} from './dates';
import {times} from './lists';
import {passedTechniques} from './progress';

const isCompletedDaily = (run: TestRun) =>
  run.kind === 'daily' && run.status === 'completed';

/** Each date's first completion: the one that counts, however often retried. */
export function firstDailies(
  runs: TestRun[],
  since: DateKey = '',
): Map<DateKey, TestRun> {
  const firsts = new Map<DateKey, TestRun>();
  for (const run of runs) {
    if (run.date >= since && isCompletedDaily(run) && !firsts.has(run.date)) {
      firsts.set(run.date, run);
    }
  }
  return firsts;
}

export function isDailyDone(runs: TestRun[], date: DateKey): boolean {
  return runs.some(run => run.date === date && isCompletedDaily(run));
}

export interface DayScore {
  date: DateKey;
  /** Absent for a missed day. 0 is a real score. */
  score?: number;
}

/** The last so many days, ending today. */
export function dailyScores(
  runs: TestRun[],
  today: DateKey,
  days: number,
): DayScore[] {
  const dates = times(days, i => addDays(today, i + 1 - days));
  const firsts = firstDailies(runs, dates[0]);
  return dates.map(date => ({date, score: firsts.get(date)?.score}));
}

/** Null until a test has been passed. */
export function dailyPlanFor(
  {dailyPlan, progress}: Learner,
  date: DateKey,
): DailyPlan | null {
  if (dailyPlan?.date === date) {
    return dailyPlan;
  }
  const techniqueIds = passedTechniques(progress);
  return techniqueIds.length > 0 ? {date, techniqueIds} : null;
}
