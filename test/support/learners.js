import {documentsOf} from '../../src/storage/documents';
import {TECHNIQUE_IDS} from '../../src/types/curriculum';
import {gradeRun, openRun} from '../../src/utils/grading';
import {completeRun, NEW_LEARNER} from '../../src/utils/learner';
import {times} from '../../src/utils/lists';
import {memoryStorage} from '../standIns/memoryStorage';

let serial = 0;
const newId = () => `${++serial}`.padStart(36, '0');

export function attempt(fields) {
  return {
    id: newId(),
    techniqueId: TECHNIQUE_IDS[0],
    mode: 'practice',
    correct: true,
    answerGiven: '1',
    timeMs: 4000,
    hintsUsed: 0,
    at: '2027-01-06T10:00:00.000Z',
    ...fields,
  };
}

/** A finished test of this technique, or with null a Daily Challenge. */
export function sitting(techniqueId, {date = '2027-01-06', score = 9} = {}) {
  const run = openRun(newId(), techniqueId, date);
  const attempts = times(10, i =>
    attempt({
      ...(techniqueId && {techniqueId}),
      mode: run.kind,
      correct: i < score,
    }),
  );
  return completeRun(gradeRun(run, attempts, 40_000, 120), attempts);
}

export const passes = count =>
  TECHNIQUE_IDS.slice(0, count).map(id => sitting(id));
export const dailies = (...dates) => dates.map(date => sitting(null, {date}));

export function after(learner, ...changes) {
  return changes
    .flat()
    .reduce((sofar, change) => ({...sofar, ...change(sofar)}), learner);
}
export const learnerAfter = (...changes) => after(NEW_LEARNER, ...changes);
export const storageAfter = (...changes) =>
  memoryStorage(documentsOf(learnerAfter(...changes)));
