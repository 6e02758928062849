import type {Level, SlipId, TechniqueId} from './curriculum';
import type {Language} from './text';

/** A local date, as YYYY-MM-DD. */
export type DateKey = string;
export type Stars = 0 | 1 | 2 | 3;

export interface Attempt {
  id: string;
  techniqueId: TechniqueId;
  mode: 'practice' | 'test' | 'daily';
  correct: boolean;
  /** Empty when time ran out first. */
  answerGiven: string;
  timeMs: number;
  hintsUsed: number;
  at: string;
  /** Set in Practise and Review. */
  level?: Level;
  /** Set in Practise and Review: whether this was the question's first Check. */
  firstTry?: boolean;
  slip?: SlipId;
}

/** What remains of a technique's attempts once they are too old to keep. */
export interface Totals {
  practised: number;
  timed: number;
  timedCorrect: number;
  timedCorrectMs: number;
  lastSeenAt: string | null;
}

export interface Attempts {
  recent: Attempt[];
  folded: Partial<Record<TechniqueId, Totals>>;
}

export interface TestRun {
  id: string;
  /** Null for a Daily Challenge. */
  techniqueId: TechniqueId | null;
  kind: 'test' | 'daily';
  date: DateKey;
  score: number;
  totalTimeMs: number;
  stars: Stars;
  passed: boolean;
  status: 'in_progress' | 'completed' | 'abandoned';
}

export interface TechniqueProgress {
  techniqueId: TechniqueId;
  learnViewed: boolean;
  bestStars: Stars;
  passed: boolean;
  testUnlocked: boolean;
}

export type Progress = Record<TechniqueId, TechniqueProgress>;

export interface Streak {
  current: number;
  longest: number;
  lastDate: DateKey | null;
}

/** Fixed at the day's first opening, so that a new pass changes no question. */
export interface DailyPlan {
  date: DateKey;
  techniqueIds: TechniqueId[];
}

export type SprintTopic = TechniqueId | 'mix';

export const MILESTONE_IDS = [
  'firstLesson',
  'firstPass',
  'threeStars',
  'firstDaily',
  'weekStreak',
  'monthStreak',
  'hundredAnswers',
  'thousandAnswers',
  'sprintTen',
  'halfway',
  'allPassed',
  'allStars',
] as const;
export type MilestoneId = (typeof MILESTONE_IDS)[number];

export interface Awards {
  sprintBests: Partial<Record<SprintTopic, number>>;
  celebrated: MilestoneId[];
}

export const THEME_NAMES = ['light', 'dark', 'ocean', 'sepia'] as const;
export type ThemeName = (typeof THEME_NAMES)[number];

export interface Settings {
  theme: ThemeName;
  soundOn: boolean;
  reminderOn: boolean;
  /** Local time, as HH:mm. */
  reminderTime: string;
  lastAdAt: string | null;
  extraTime: boolean;
  hideCountdown: boolean;
  sevenOnTop: boolean;
  /** Null follows the phone. */
  language: Language | null;
}

/** Everything that is stored. Each field is one collection. */
export interface Learner {
  attempts: Attempts;
  runs: TestRun[];
  progress: Progress;
  streak: Streak;
  dailyPlan: DailyPlan | null;
  awards: Awards;
  settings: Settings;
}
