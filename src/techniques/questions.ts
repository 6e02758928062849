import {TECHNIQUE_IDS, type Level, type TechniqueId} from '../types/curriculum';
import type {Question} from '../types/questions';
import type {Sum} from '../types/sums';
import {sortBy, total} from '../utils/lists';
import {seededRandom} from '../utils/random';
import {TECHNIQUES} from './catalogue';
import {listSlips} from './slips';
import {wordingOf} from './wording';

/** The sum must be one that the technique drew or fitted. */
export function questionOf(
  techniqueId: TechniqueId,
  sum: Sum,
  seed = 0,
): Question {
  const technique = TECHNIQUES[techniqueId];
  const worked = {...wordingOf(sum), ...technique.work(sum)};
  return {
    techniqueId,
    seed,
    sum,
    ...worked,
    awkward: technique.isAwkward(sum),
    slips: listSlips(technique.slips(sum, worked.answer), worked),
  };
}

export function drawQuestion(
  id: TechniqueId,
  level: Level,
  seed: number,
): Question {
  return questionOf(id, TECHNIQUES[id].draw[level](seededRandom(seed)), seed);
}

export function exampleQuestion(id: TechniqueId): Question {
  return questionOf(id, TECHNIQUES[id].example);
}

/** A given sum as one technique works it, or null if it does not fit. */
export function workWith(id: TechniqueId, sum: Sum): Question | null {
  const fitted = TECHNIQUES[id].fit(sum);
  return fitted && questionOf(id, fitted);
}

/** Counts the digits that pass through the head. Zeros cost nothing. */
function effortOf({steps}: Question): number {
  return total(
    steps.map(({calculation}) => {
      const left = calculation?.left.map(span => span.text) ?? [];
      const written = [...left, calculation?.value].join('');
      return written.replace(/[^1-9]/g, '').length + left.length / 2 + 1;
    }),
  );
}

/** The ways to solve a sum, least work first, and any way to check it. */
export function waysToWork(sum: Sum): {ways: Question[]; check?: Question} {
  const all = TECHNIQUE_IDS.flatMap(id => workWith(id, sum) ?? []);
  const check = all.find(question => question.sum.kind === 'digitSum');
  const ways = all.filter(question => question !== check);
  return {ways: sortBy(ways, effortOf), check};
}
