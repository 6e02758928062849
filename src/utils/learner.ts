import {KEPT_ATTEMPTS, KEPT_DAILIES, KEPT_RUNS} from '../config/rules';
import type {TechniqueId} from '../types/curriculum';
import type {
  Attempt,
  DailyPlan,
  Learner,
  MilestoneId,
  Settings,
  SprintTopic,
  TestRun,
} from '../types/records';
import {firstDailies} from './daily';
import {gainsFromRuns, progressFrom, withGains} from './progress';
import {totalsOf} from './stats';
import {NO_STREAK, streakAfter} from './streak';

/** One change is saved as one write, of the collections that it replaces. */
export type Change = (learner: Learner) => Partial<Learner>;

export const NEW_LEARNER: Learner = {
  attempts: {recent: [], folded: {}},
  runs: [],
  progress: progressFrom([]),
  streak: NO_STREAK,
  dailyPlan: null,
  awards: {sprintBests: {}, celebrated: []},
  settings: {
    theme: 'light',
    soundOn: true,
    reminderOn: false,
    reminderTime: '19:00',
    lastAdAt: null,
    extraTime: false,
    hideCountdown: false,
    sevenOnTop: false,
    language: null,
  },
};

export function recordAttempts(added: Attempt[]): Change {
  return ({attempts}) => {
    const all = attempts.recent.concat(added);
    const old = {...attempts, recent: all.slice(0, -KEPT_ATTEMPTS)};
    const folded = old.recent.length > 0 ? totalsOf(old) : attempts.folded;
    return {attempts: {recent: all.slice(-KEPT_ATTEMPTS), folded}};
  };
}

export function keptRuns(all: TestRun[]): TestRun[] {
  const oldDailies = [...firstDailies(all.slice(0, -KEPT_RUNS)).values()];
  return oldDailies.slice(-KEPT_DAILIES).concat(all.slice(-KEPT_RUNS));
}

function withRun(runs: TestRun[], run: TestRun): TestRun[] {
  return keptRuns(runs.filter(({id}) => id !== run.id).concat(run));
}

export function beginRun(run: TestRun, plan?: DailyPlan): Change {
  return ({runs, dailyPlan}) => ({
    runs: withRun(runs, run),
    dailyPlan: plan ?? dailyPlan,
  });
}

export const abandonOpenRuns: Change = ({runs}) => {
  const isOpen = (run: TestRun) => run.status === 'in_progress';
  return runs.some(isOpen)
    ? {
        runs: runs.map(run =>
          isOpen(run) ? {...run, status: 'abandoned'} : run,
        ),
      }
    : {};
};

export function completeRun(run: TestRun, attempts: Attempt[]): Change {
  return learner => ({
    ...recordAttempts(attempts)(learner),
    runs: withRun(learner.runs, run),
    progress: withGains(learner.progress, gainsFromRuns([run])),
    streak:
      run.kind === 'daily'
        ? streakAfter(learner.streak, run.date, [
            ...firstDailies(learner.runs).keys(),
          ])
        : learner.streak,
  });
}

export function markLearnViewed(techniqueId: TechniqueId): Change {
  return ({progress}) =>
    progress[techniqueId].learnViewed
      ? {}
      : {progress: withGains(progress, [{techniqueId, learnViewed: true}])};
}

export function recordSprint(topic: SprintTopic, attempts: Attempt[]): Change {
  const score = attempts.filter(attempt => attempt.correct).length;
  return learner => {
    const {sprintBests, celebrated} = learner.awards;
    const best = Math.max(score, sprintBests[topic] ?? 0);
    return {
      ...recordAttempts(attempts)(learner),
      awards: {celebrated, sprintBests: {...sprintBests, [topic]: best}},
    };
  };
}

export function markCelebrated(ids: MilestoneId[]): Change {
  return ({awards}) => ({
    awards: {
      ...awards,
      celebrated: [...new Set([...awards.celebrated, ...ids])],
    },
  });
}

export function changeSettings(changed: Partial<Settings>): Change {
  return ({settings}) => ({settings: {...settings, ...changed}});
}

export const clearProgress: Change = ({settings}) => ({
  ...NEW_LEARNER,
  settings,
});
