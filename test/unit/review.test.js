import {reviewQuestions} from '../../src/techniques/reviewQuestions';
import {TECHNIQUE_IDS} from '../../src/types/curriculum';
import {addDays} from '../../src/utils/dates';
import {markLearnViewed, recordAttempts} from '../../src/utils/learner';
import {isAtTestStandard} from '../../src/utils/levels';
import {times} from '../../src/utils/lists';
import {seededRandom} from '../../src/utils/random';
import {dueTechniques, planReview} from '../../src/utils/review';
import {after, attempt, learnerAfter} from '../support/learners';

const dateOf = day => addDays('2027-01-07', day);
const on = (day, fields) =>
  attempt({at: `${dateOf(day)}T17:00:00.000Z`, ...fields});
const allMet = () => learnerAfter(TECHNIQUE_IDS.map(markLearnViewed));

describe.each([1, 2, 3, 4, 5])(
  '60 days of Review, weak in two, seed %i',
  seed => {
    const random = seededRandom(seed);
    const weak = random.shuffle(TECHNIQUE_IDS).slice(0, 2);
    let learner = allMet();
    const plans = times(60, day => {
      const plan = planReview(learner, dateOf(day), random.seed());
      const answer = techniqueId =>
        on(day, {
          techniqueId,
          correct: random.int(1, 100) <= (weak.includes(techniqueId) ? 50 : 90),
        });
      learner = after(learner, recordAttempts(plan.map(answer)));
      return plan;
    });

    test('each weak technique gets at least twice its even share', () => {
      for (const id of weak) {
        expect(
          plans.flat().filter(each => each === id).length,
        ).toBeGreaterThanOrEqual((2 * 600) / 16);
      }
    });

    test('no technique goes unseen for more than 21 days', () => {
      const seen = times(
        40,
        from => new Set(plans.slice(from, from + 21).flat()).size,
      );
      expect(Math.min(...seen)).toBe(16);
    });

    test('no two neighbouring questions share a technique', () => {
      expect(
        plans.filter(plan => plan.some((id, i) => id === plan[i - 1])),
      ).toEqual([]);
    });
  },
);

test.each([
  ['one good day', [0], [], 1],
  ['many good answers on one day', [0, 0, 0, 0], [], 1],
  ['three good days', [0, 1, 3], [], 4],
  ['five good days', [0, 1, 3, 7, 14], [], 14],
  ['five good days and a miss', [0, 1, 3, 7, 14], [28], 4],
])('after %s, the gap is right', (_, good, missed, gap) => {
  const attempts = [
    ...good.map(day => on(day)),
    ...missed.map(day => on(day, {correct: false})),
  ];
  const learner = learnerAfter(recordAttempts(attempts));
  const dueAfter = days =>
    dueTechniques(learner, dateOf(Math.max(...good, ...missed) + days)).length;
  expect([dueAfter(gap - 1), dueAfter(gap)]).toEqual([0, 1]);
});

test('a slow technique comes up more than a quick one', () => {
  const answers = TECHNIQUE_IDS.flatMap((techniqueId, i) =>
    times(10, () => on(0, {techniqueId, timeMs: i === 5 ? 30_000 : 4000})),
  );
  const plan = planReview(learnerAfter(recordAttempts(answers)), dateOf(1), 1);
  expect(new Set(plan.filter((id, i) => plan.indexOf(id) < i))).toEqual(
    new Set([TECHNIQUE_IDS[5]]),
  );
});

test('questions invite the learner’s own recurring slip', () => {
  const slips = times(2, () =>
    on(0, {techniqueId: 'divide-by-9', correct: false, slip: 'nineLeft'}),
  );
  const items = reviewQuestions(
    learnerAfter(recordAttempts(slips)),
    dateOf(1),
    1,
  );
  const inviting = items.filter(deal =>
    deal().question.slips.some(({id}) => id === 'nineLeft'),
  );
  expect(inviting).toHaveLength(10);
});

test('a level of only nine questions still fills a Review, with no repeat in a row', () => {
  const items = reviewQuestions(
    learnerAfter(markLearnViewed('square-ending-in-5')),
    dateOf(0),
    1,
  );
  const prompts = items.map(deal => deal().question.prompt);
  expect(prompts.filter((prompt, i) => prompt !== prompts[i - 1])).toHaveLength(
    10,
  );
});

test.each([
  [{}, true],
  [{timeMs: 12_001}, false],
  [{hintsUsed: 1}, false],
  [{level: 'warm-up'}, false],
])(
  'right practice answers with %j are of test standard: %s',
  (fields, verdict) => {
    const answers = times(10, () =>
      attempt({level: 'standard', firstTry: true, ...fields}),
    );
    expect(
      isAtTestStandard(learnerAfter(recordAttempts(answers)), TECHNIQUE_IDS[0]),
    ).toBe(verdict);
  },
);
