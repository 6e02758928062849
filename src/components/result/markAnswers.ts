import {questionOf} from '../../techniques/questions';
import type {Question} from '../../types/questions';
import type {GivenAnswer} from '../../types/routes';
import {isCorrect} from '../../utils/answerEntry';

export interface MarkedAnswer {
  question: Question;
  entry: string;
  isRight: boolean;
}

export function markAnswers(answers: GivenAnswer[]): MarkedAnswer[] {
  return answers.map(({techniqueId, sum, entry}) => {
    const question = questionOf(techniqueId, sum);
    return {question, entry, isRight: isCorrect(question, entry)};
  });
}
