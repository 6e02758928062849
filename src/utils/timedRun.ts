export interface TimedAnswer {
  /** Empty when the question was skipped. */
  entry: string;
  timeMs: number;
}

/** A Test, a Daily Challenge or a Sprint, as it goes. Times are wall-clock. */
export interface TimedRun {
  limitMs: number;
  /** Infinity when only the clock ends the run. */
  questionCount: number;
  startedAt: number;
  usedMs: number;
  /** `usedMs` at the moment when the open question appeared. */
  askedAtMs: number;
  answers: TimedAnswer[];
  finished: boolean;
}

export interface RunEvent {
  now: number;
  /** It names its question, so that a second tap cannot answer the next. */
  answer?: {index: number; entry: string};
}

export function startRun(
  now: number,
  limitMs: number,
  questionCount: number,
): TimedRun {
  return {
    limitMs,
    questionCount,
    startedAt: now,
    usedMs: 0,
    askedAtMs: 0,
    answers: [],
    finished: false,
  };
}

function atTime(run: TimedRun, now: number): TimedRun {
  // A clock that is set back takes the start back with it, and gains nothing.
  const startedAt = Math.min(run.startedAt, now - run.usedMs);
  const usedMs = Math.min(run.limitMs, now - startedAt);
  return {...run, startedAt, usedMs, finished: usedMs === run.limitMs};
}

export function advanceRun(
  before: TimedRun,
  {now, answer}: RunEvent,
): TimedRun {
  const run = before.finished ? before : atTime(before, now);
  if (run.finished || answer?.index !== run.answers.length) {
    return run;
  }
  const timeMs = run.usedMs - run.askedAtMs;
  const answers = [...run.answers, {entry: answer.entry, timeMs}];
  const finished = answers.length === run.questionCount;
  return {...run, answers, askedAtMs: run.usedMs, finished};
}

export function secondsLeft({limitMs, usedMs}: TimedRun): number {
  return Math.ceil((limitMs - usedMs) / 1000);
}
