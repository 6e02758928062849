import * as v from 'valibot';
import {QUESTIONS_PER_RUN} from '../config/rules';
import {LEVELS, SLIP_IDS, TECHNIQUE_IDS} from '../types/curriculum';
import {MILESTONE_IDS, THEME_NAMES, type Learner} from '../types/records';
import {LANGUAGES} from '../types/text';
import {NEW_LEARNER} from '../utils/learner';
import {progressFrom} from '../utils/progress';

type Schema<T> = v.GenericSchema<unknown, T>;

const count = v.pipe(v.number(), v.safeInteger(), v.minValue(0));
const duration = v.pipe(v.number(), v.finite(), v.minValue(0));
const date = v.pipe(v.string(), v.isoDate());
const instant = v.pipe(v.string(), v.isoTimestamp());
const stars = v.picklist([0, 1, 2, 3]);
const techniqueId = v.picklist(TECHNIQUE_IDS);

const attempt = v.object({
  id: v.string(),
  techniqueId,
  mode: v.picklist(['practice', 'test', 'daily']),
  correct: v.boolean(),
  answerGiven: v.string(),
  timeMs: duration,
  hintsUsed: count,
  at: instant,
  level: v.optional(v.picklist(LEVELS)),
  firstTry: v.optional(v.boolean()),
  slip: v.optional(v.picklist(SLIP_IDS)),
});

const totals = v.object({
  practised: count,
  timed: count,
  timedCorrect: count,
  timedCorrectMs: duration,
  lastSeenAt: v.nullable(instant),
});

const run = v.object({
  id: v.string(),
  techniqueId: v.nullable(techniqueId),
  kind: v.picklist(['test', 'daily']),
  date,
  score: v.pipe(count, v.maxValue(QUESTIONS_PER_RUN)),
  totalTimeMs: duration,
  stars,
  passed: v.boolean(),
  status: v.picklist(['in_progress', 'completed', 'abandoned']),
});

const progress = v.object({
  techniqueId,
  learnViewed: v.boolean(),
  bestStars: stars,
  passed: v.boolean(),
});

export type CollectionSchemas = {
  [Name in keyof Learner]: Schema<Learner[Name]>;
};

/**
 * A row or setting that is wrong is left out or set back by itself, and
 * reported to `onDamage`, so that it costs nothing else in its document.
 */
export function salvagingSchemas(onDamage: () => void): CollectionSchemas {
  const orElse = <T>(schema: Schema<T>, value: NoInfer<T>): Schema<T> =>
    v.fallback(schema, () => {
      onDamage();
      return value as never;
    });
  const orNothing = <T>(schema: Schema<T>) =>
    orElse<T | undefined>(schema, undefined);

  const rows = <T>(row: Schema<T>) =>
    v.pipe(
      orElse(v.array(orNothing(row)), []),
      v.transform(all => all.filter(each => each !== undefined)),
    );
  const table = <T>(keys: readonly string[], row: Schema<T>) =>
    v.pipe(
      orElse(v.record(v.string(), v.unknown()), {}),
      v.transform((all): unknown => Object.entries(all)),
      rows(v.tuple([v.picklist(keys), row])),
      v.transform(entries => Object.fromEntries(entries)),
    );

  const usual = NEW_LEARNER.settings;
  return {
    attempts: v.object({
      folded: table(TECHNIQUE_IDS, totals),
      recent: rows(attempt),
    }),
    runs: rows(run),
    progress: v.pipe(
      rows(progress),
      v.transform(all => progressFrom(all)),
    ),
    streak: v.object({
      current: count,
      longest: count,
      lastDate: v.nullable(date),
    }),
    dailyPlan: v.nullable(
      v.object({
        date,
        techniqueIds: v.pipe(v.array(techniqueId), v.nonEmpty()),
      }),
    ),
    awards: v.object({
      sprintBests: table([...TECHNIQUE_IDS, 'mix'], count),
      celebrated: rows(v.picklist(MILESTONE_IDS)),
    }),
    settings: v.object({
      theme: orElse(v.picklist(THEME_NAMES), usual.theme),
      soundOn: orElse(v.boolean(), usual.soundOn),
      reminderOn: orElse(v.boolean(), usual.reminderOn),
      reminderTime: orElse(v.pipe(v.string(), v.isoTime()), usual.reminderTime),
      lastAdAt: orElse(v.nullable(instant), usual.lastAdAt),
      extraTime: orElse(v.boolean(), usual.extraTime),
      hideCountdown: orElse(v.boolean(), usual.hideCountdown),
      sevenOnTop: orElse(v.boolean(), usual.sevenOnTop),
      language: orElse(v.nullable(v.picklist(LANGUAGES)), usual.language),
    }),
  };
}
