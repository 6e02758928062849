import {nameSlip} from '../techniques/slips';
import type {Question} from '../types/questions';
import type {Attempt} from '../types/records';
import {isCorrect} from '../utils/answerEntry';
import type {TimedAnswer} from '../utils/timedRun';
import {useServices} from './useServices';

/** Marks an answer, names its slip and stamps it, in every mode. */
export function useAttemptMaker(mode: Attempt['mode']) {
  const {now, newId} = useServices();
  return (question: Question, {entry, timeMs}: TimedAnswer): Attempt => ({
    id: newId(),
    techniqueId: question.techniqueId,
    mode,
    correct: isCorrect(question, entry),
    answerGiven: entry,
    timeMs,
    hintsUsed: 0,
    at: new Date(now()).toISOString(),
    slip: nameSlip(question, entry),
  });
}
