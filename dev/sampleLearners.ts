import moment from 'moment';
import {drawQuestion} from '../src/techniques/questions';
import {TECHNIQUE_IDS, type TechniqueId} from '../src/types/curriculum';
import type {Attempt, Learner, TestRun} from '../src/types/records';
import {entryOf} from '../src/utils/answerEntry';
import {firstDailies} from '../src/utils/daily';
import {dateKeyAt} from '../src/utils/dates';
import {gradeRun, openRun} from '../src/utils/grading';
import {keptRuns, NEW_LEARNER, recordAttempts} from '../src/utils/learner';
import {recordOf, times, total} from '../src/utils/lists';
import {milestonesToCelebrate} from '../src/utils/milestones';
import {gainsFromRuns, progressFrom} from '../src/utils/progress';
import {seededRandom} from '../src/utils/random';
import {streakFrom} from '../src/utils/streak';
import {runLimitSec} from '../src/utils/timeLimits';

export const SAMPLE_DAYS = {new: 0, week: 7, weeks: 28, decade: 3653};

const DAYS_PER_TECHNIQUE = 5;

/** A made-up learner who gave 50 answers on most days, up to yesterday. */
export function sampleLearner(days: number, now: number): Learner {
  const random = seededRandom(days);
  const questions = recordOf(TECHNIQUE_IDS, id =>
    times(8, seed => drawQuestion(id, 'standard', seed)),
  );
  const attempts: Attempt[] = [];
  const runs: TestRun[] = [];
  // As long as a real id, so that the documents are as large as real ones.
  const newId = () => `${attempts.length}-${runs.length}`.padStart(36, '0');

  function playDay(day: number) {
    const at = moment(now)
      .subtract(days - day, 'days')
      .toISOString();
    const skill = Math.min(1, day / 30);

    function answer(techniqueId: TechniqueId, mode: Attempt['mode']): Attempt {
      const question = random.pick(questions[techniqueId]);
      const correct = random.int(1, 100) <= 80 + 12 * skill;
      const slip = correct ? undefined : question.slips[0];
      attempts.push({
        id: newId(),
        techniqueId,
        mode,
        correct,
        answerGiven: correct ? entryOf(question) : (slip?.entry ?? '0'),
        timeMs: random.int(5000, 11_000) - Math.round(2500 * skill),
        hintsUsed: 0,
        at,
        slip: slip?.id,
        ...(mode === 'practice' && {level: 'standard', firstTry: true}),
      });
      return attempts.at(-1)!;
    }
    function sit(techniqueId: TechniqueId | null, pick: () => TechniqueId) {
      const run = openRun(newId(), techniqueId, dateKeyAt(at));
      const given = times(10, () => answer(pick(), run.kind));
      const timeMs = total(given.map(attempt => attempt.timeMs));
      runs.push(gradeRun(run, given, timeMs, runLimitSec(given)));
    }

    const known = TECHNIQUE_IDS.slice(
      0,
      1 + Math.floor(day / DAYS_PER_TECHNIQUE),
    );
    const studied =
      TECHNIQUE_IDS[Math.floor(day / DAYS_PER_TECHNIQUE)] ?? random.pick(known);
    times(30, () => answer(studied, 'practice'));
    sit(studied, () => studied);
    sit(null, () => random.pick(known));
  }
  // One day off, recently, leaves a gap in the graph and two different streaks.
  times(days, day => days - day !== 9 && playDay(day));

  const gains = gainsFromRuns(runs).map(gain => ({...gain, learnViewed: true}));
  const learner = {
    ...NEW_LEARNER,
    ...recordAttempts(attempts)(NEW_LEARNER),
    runs: keptRuns(runs),
    progress: progressFrom(gains),
    streak: streakFrom([...firstDailies(runs).keys()]),
  };
  return {
    ...learner,
    awards: {sprintBests: {}, celebrated: milestonesToCelebrate(learner)},
  };
}
