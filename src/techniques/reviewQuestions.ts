import {TECHNIQUE_IDS, type Level, type TechniqueId} from '../types/curriculum';
import type {Question} from '../types/questions';
import type {DateKey, Learner} from '../types/records';
import {slipHabits} from '../utils/advice';
import {suggestedLevel} from '../utils/levels';
import {sortBy} from '../utils/lists';
import {seededRandom} from '../utils/random';
import {metTechniques, planReview} from '../utils/review';
import {waysToWork} from './questions';
import {createDealer} from './questionSets';

const CHOICE_COUNT = 3;

export interface ReviewItem {
  question: Question;
  level: Level;
}

/** Ten questions, each dealt when it is asked for. None before anything is met. */
export function reviewQuestions(
  learner: Learner,
  today: DateKey,
  seed: number,
) {
  const deal = createDealer(seed);
  const habits = slipHabits(learner.attempts.recent).filter(
    ({count}) => count > 1,
  );
  return planReview(learner, today, seed).map(techniqueId => (): ReviewItem => {
    const level = suggestedLevel(learner, techniqueId);
    const slip = habits.find(habit => habit.techniqueId === techniqueId)?.slip;
    return {level, question: deal({techniqueId, level, slip})};
  });
}

export interface TrickOption {
  techniqueId: TechniqueId;
  /** The question as that technique works it, if it fits. */
  worked?: Question;
}

/** The question's own technique among others, from those met where possible. */
export function trickOptions(
  question: Question,
  learner: Learner,
): TrickOption[] {
  const random = seededRandom(question.seed);
  const met = metTechniques(learner);
  const ways = [question, ...waysToWork(question.sum).ways];
  const others = sortBy(
    random.shuffle(TECHNIQUE_IDS.filter(id => id !== question.techniqueId)),
    id => (met.includes(id) ? 0 : 1),
  );
  return random
    .shuffle([question.techniqueId, ...others].slice(0, CHOICE_COUNT))
    .map(techniqueId => ({
      techniqueId,
      worked: ways.find(way => way.techniqueId === techniqueId),
    }));
}
