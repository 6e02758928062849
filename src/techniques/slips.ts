import type {SlipId} from '../types/curriculum';
import type {Question, Slip, Solution, Wording} from '../types/questions';
import {canType, entryOf, isCorrect, sameEntry} from '../utils/answerEntry';
import type {SlipAnswers} from './technique';

/** Keeps the slips that lead to a wrong answer which the keypad can type. */
export function listSlips(
  answers: SlipAnswers,
  question: Solution & Wording,
): Slip[] {
  return Object.entries(answers)
    .flatMap(([id, given]) =>
      [given].flat().map(entry => ({id: id as SlipId, entry: `${entry}`})),
    )
    .filter(
      ({entry}) =>
        canType(entry, question.extraKey) && !isCorrect(question, entry),
    );
}

function hasTwoDigitsSwapped(right: string, entry: string): boolean {
  const characters = [...right];
  return characters.some((one, i) =>
    characters.slice(0, i).some((other, j) => {
      const swapped = Object.assign([...right], {[i]: other, [j]: one});
      return /\d\d/.test(one + other) && sameEntry(swapped.join(''), entry);
    }),
  );
}

/** The one slip that explains a wrong entry. With none or several, no guess. */
export function nameSlip(
  question: Question,
  entry: string,
): SlipId | undefined {
  if (isCorrect(question, entry)) {
    return undefined;
  }
  const [first, ...others] = question.slips
    .filter(slip => sameEntry(slip.entry, entry))
    .map(slip => slip.id);
  if (first) {
    return others.every(id => id === first) ? first : undefined;
  }
  return hasTwoDigitsSwapped(entryOf(question), entry)
    ? 'swappedDigits'
    : undefined;
}
