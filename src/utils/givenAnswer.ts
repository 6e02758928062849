import type {Question} from '../types/questions';
import type {Attempt} from '../types/records';
import type {GivenAnswer} from '../types/routes';

/** What a summary needs of one question. A skipped one has no attempt. */
export function givenAnswer(
  {techniqueId, sum}: Question,
  attempt?: Attempt,
): GivenAnswer {
  const {answerGiven: entry = '', correct: isRight = false} = attempt ?? {};
  return {techniqueId, sum, entry, isRight};
}
