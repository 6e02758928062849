import {AWKWARD_PER_TEST, QUESTIONS_PER_RUN} from '../config/rules';
import type {Level, SlipId, TechniqueId} from '../types/curriculum';
import type {Question} from '../types/questions';
import type {DailyPlan} from '../types/records';
import {dayNumber} from '../utils/dates';
import {times} from '../utils/lists';
import {seededRandom, type Random} from '../utils/random';
import {drawUntil} from './drawing';
import {drawQuestion} from './questions';
import {nameSlip} from './slips';
import {isProduct} from './sums';

// A level may have no question that grants a wish, and the smallest has only
// nine questions in all, so both searches must end.
const TRIES_FOR_A_WISH = 100;
const TRIES_FOR_A_NEW_ONE = 200;

export interface QuestionRequest {
  techniqueId: TechniqueId;
  level: Level;
  /** Prefers a question on which this slip can be made. */
  slip?: SlipId;
  /** Prefers a question with a catch. */
  awkward?: boolean;
}

/** a × b and b × a count as one question. */
function identityOf({sum, prompt}: Question): string {
  return isProduct(sum) ? [sum.a, sum.b].sort().join() : prompt;
}

function grants(question: Question, {slip, awkward}: QuestionRequest) {
  const invites = ({entry}: {entry: string}) =>
    nameSlip(question, entry) === slip;
  return (
    (!awkward || question.awkward) &&
    (!slip || slip === 'swappedDigits' || question.slips.some(invites))
  );
}

function drawUnlike(
  others: Question[],
  request: QuestionRequest,
  random: Random,
): Question {
  const taken = others.map(identityOf);
  let tries = 0;
  return drawUntil(
    () => drawQuestion(request.techniqueId, request.level, random.seed()),
    question => {
      const avoided = ++tries > TRIES_FOR_A_NEW_ONE ? taken.slice(-1) : taken;
      return (
        !avoided.includes(identityOf(question)) &&
        (tries > TRIES_FOR_A_WISH || grants(question, request))
      );
    },
  );
}

export type Dealer = (request: QuestionRequest) => Question;

/** An endless supply of questions that repeats none of the last ten. */
export function createDealer(seed: number): Dealer {
  const random = seededRandom(seed);
  let dealt: Question[] = [];
  return request => {
    const question = drawUnlike(dealt, request, random);
    dealt = [...dealt, question].slice(-QUESTIONS_PER_RUN);
    return question;
  };
}

export function testQuestions(
  techniqueId: TechniqueId,
  seed: number,
): Question[] {
  const random = seededRandom(seed);
  const deal = createDealer(random.seed());
  let plainAllowed = QUESTIONS_PER_RUN - AWKWARD_PER_TEST;
  const questions = times(QUESTIONS_PER_RUN, () => {
    const awkward = plainAllowed === 0;
    const question = deal({techniqueId, level: 'standard', awkward});
    plainAllowed -= question.awkward ? 0 : 1;
    return question;
  });
  return random.shuffle(questions);
}

/** The round starts one technique later each day, so all of them come up. */
export function dailyQuestions({date, techniqueIds}: DailyPlan): Question[] {
  const day = dayNumber(date);
  const deal = createDealer(day);
  return times(QUESTIONS_PER_RUN, i =>
    deal({
      techniqueId: techniqueIds.at((day + i) % techniqueIds.length)!,
      level: 'standard',
    }),
  );
}

/** Goes round the techniques in a shuffled order, for as long as it is asked. */
export function sprintQuestions(
  techniqueIds: TechniqueId[],
  seed: number,
): (index: number) => Question {
  const random = seededRandom(seed);
  const order = random.shuffle(techniqueIds);
  const deal = createDealer(random.seed());
  const dealt: Question[] = [];
  return index =>
    (dealt[index] ??= deal({
      techniqueId: order[index % order.length]!,
      level: 'standard',
    }));
}
