import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type {SlipId, TechniqueId} from './curriculum';
import type {SprintTopic, TestRun} from './records';
import type {Sum} from './sums';

export interface GivenAnswer {
  techniqueId: TechniqueId;
  sum: Sum;
  /** Empty when there was no answer. */
  entry: string;
  isRight: boolean;
}

export interface RunReport {
  run: TestRun;
  answers: GivenAnswer[];
  /** The standard limit, and the one that this learner had. */
  limitSec: number;
  allowedSec: number;
  isNewBest: boolean;
  isFirstPass: boolean;
  /** A Daily Challenge that had already been completed that day. */
  isRetry: boolean;
}

type OfTechnique = {techniqueId: TechniqueId};

export type Routes = {
  Home: undefined;
  Technique: OfTechnique;
  Learn: OfTechnique;
  Why: OfTechnique;
  Working: OfTechnique & {sum: Sum};
  MySum: undefined;
  Practise: OfTechnique & {guided?: boolean; slip?: SlipId};
  Review: undefined;
  ReviewSummary: {answers: GivenAnswer[]};
  Test: OfTechnique;
  Daily: undefined;
  Result: RunReport;
  Sprints: undefined;
  Sprint: {topic: SprintTopic};
  SprintResult: {
    topic: SprintTopic;
    bestBefore: number;
    answers: GivenAnswer[];
  };
  Stats: undefined;
  Settings: undefined;
  About: undefined;
};

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<
  Routes,
  Name
>;

export type Navigation = NativeStackNavigationProp<Routes>;
