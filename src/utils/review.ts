import {QUESTIONS_PER_RUN} from '../config/rules';
import {TECHNIQUE_IDS, type TechniqueId} from '../types/curriculum';
import type {Attempt, DateKey, Learner} from '../types/records';
import {dateKeyAt, dayNumber} from './dates';
import {sortBy, times} from './lists';
import {seededRandom} from './random';
import {byTechnique, isClean, paceMs} from './recentForm';

/** Days until a technique is due again. Each good day climbs one rung. */
const GAPS = [1, 2, 4, 7, 14];
const RUNGS_LOST_BY_A_MISS = 2;
/** Answers closer together than this are one sitting, and climb one rung. */
const SITTING_MS = 12 * 60 * 60 * 1000;
/** How many of a technique's latest answers its schedule and form come from. */
const SCHEDULE_WINDOW = 60;
const FORM_WINDOW = 10;
/** Always missing a technique weighs as much as being this many gaps late. */
const WEAKNESS_WEIGHT = 6;

const SMALLEST_MIX = 2;

interface Schedule {
  techniqueId: TechniqueId;
  gapDays: number;
  daysUnseen: number;
  /** From 0 to 1: the share of answers missed, with slow ones counting half. */
  weakness: number;
}

function gapAfter(attempts: Attempt[]): number {
  let rung = -1;
  let movedAt = -Infinity;
  for (const attempt of attempts.slice(-SCHEDULE_WINDOW)) {
    const at = Date.parse(attempt.at);
    if (!isClean(attempt)) {
      [rung, movedAt] = [Math.max(0, rung - RUNGS_LOST_BY_A_MISS), at];
    } else if (Math.abs(at - movedAt) >= SITTING_MS) {
      [rung, movedAt] = [Math.min(GAPS.length - 1, rung + 1), at];
    }
  }
  return GAPS[Math.max(0, rung)]!;
}

function weaknessOf(attempts: Attempt[]): number {
  const latest = attempts.slice(-FORM_WINDOW);
  const clean = latest.filter(isClean);
  const slow = clean.filter(a => a.timeMs > paceMs(a.techniqueId));
  const missed = latest.length - clean.length;
  return (missed + slow.length / 2) / FORM_WINDOW;
}

/** Those whose lesson was finished, or that have ever been answered. */
export function metTechniques({progress, attempts}: Learner): TechniqueId[] {
  return TECHNIQUE_IDS.filter(
    id =>
      progress[id].learnViewed ||
      progress[id].passed ||
      attempts.folded[id]?.lastSeenAt ||
      attempts.recent.some(attempt => attempt.techniqueId === id),
  );
}

/** What a mixed Sprint draws on: a beginner gets the first few as well. */
export function mixTechniques(learner: Learner): TechniqueId[] {
  const met = metTechniques(learner);
  const all = [...new Set([...met, ...TECHNIQUE_IDS])];
  return all.slice(0, Math.max(met.length, SMALLEST_MIX));
}

function schedulesOf(learner: Learner, today: DateKey): Schedule[] {
  const {recent, folded} = learner.attempts;
  const groups = byTechnique(recent);
  return metTechniques(learner).map(techniqueId => {
    const attempts = groups[techniqueId];
    const seenAt = attempts.at(-1)?.at ?? folded[techniqueId]?.lastSeenAt;
    const gapDays = gapAfter(attempts);
    // Never answered, or answered in the future by a wrong clock: due now.
    const days = seenAt ? dayNumber(today) - dayNumber(dateKeyAt(seenAt)) : -1;
    const daysUnseen = days < 0 ? gapDays : days;
    return {techniqueId, gapDays, daysUnseen, weakness: weaknessOf(attempts)};
  });
}

export function dueTechniques(learner: Learner, today: DateKey): TechniqueId[] {
  return schedulesOf(learner, today)
    .filter(({daysUnseen, gapDays}) => daysUnseen >= gapDays)
    .map(({techniqueId}) => techniqueId);
}

function claimOf({daysUnseen, gapDays, weakness}: Schedule, picked: number) {
  // Past the longest gap, a technique gets a turn before any weak one.
  if (picked === 0 && daysUnseen > GAPS.at(-1)!) {
    return 1000 + daysUnseen;
  }
  const lateness = picked === 0 ? Math.min(3, daysUnseen / gapDays) : 0;
  return lateness + (0.5 + WEAKNESS_WEIGHT * weakness) / (picked + 1);
}

/** The technique of each question. No two neighbours share one, if they can differ. */
export function planReview(
  learner: Learner,
  today: DateKey,
  seed: number,
): TechniqueId[] {
  const schedules = seededRandom(seed).shuffle(schedulesOf(learner, today));
  const plan: TechniqueId[] = [];
  times(schedules.length > 0 ? QUESTIONS_PER_RUN : 0, () => {
    const [first, second = first] = sortBy(schedules, schedule => {
      const picked = plan.filter(id => id === schedule.techniqueId).length;
      return -claimOf(schedule, picked);
    }).map(({techniqueId}) => techniqueId);
    plan.push((first === plan.at(-1) ? second : first)!);
  });
  return plan;
}
