import type {TechniqueId} from '../types/curriculum';

export const QUESTIONS_PER_RUN = 10;
export const AWKWARD_PER_TEST = 3;
export const PASS_SCORE = 8;
export const MAX_STARS = 3;

/** Counts the sign and the space before a remainder. */
export const MAX_ENTRY_LENGTH = 8;

/** 60% of the limit, as a whole number: multiplying by 0.6 is inexact. */
export const THIRD_STAR_MS_PER_SECOND = 600;

export const DEFAULT_TIME_LIMIT_SEC = 120;
export const LONGER_TIME_LIMITS_SEC: Partial<Record<TechniqueId, number>> = {
  'crosswise-two-digit': 180,
  'crosswise-three-digit': 180,
  'linear-equations': 180,
};
export const EXTRA_TIME_FACTOR = 2;
export const SPRINT_SEC = 60;

export const ADVERT_GAP_MS = 3 * 60 * 1000;
export const ADVERT_WAIT_MS = 2000;

/** What My sum accepts. */
export const MAX_SUM_LENGTH = 60;
export const MAX_SUM_DIGITS = 8;

// Android cannot read back a stored value of more than 1 or 2 MB.
export const KEPT_ATTEMPTS = 2000;
export const KEPT_RUNS = 500;
/** Older runs are kept only if they are a date's first daily: 12 years of them. */
export const KEPT_DAILIES = 4400;
