import {
  applyKey,
  canSubmit,
  isCorrect,
  showEntry,
  tidyEntry,
} from '../../src/utils/answerEntry';
import {gradeRun, openRun} from '../../src/utils/grading';
import {times} from '../../src/utils/lists';
import {advanceRun, startRun} from '../../src/utils/timedRun';

const KEYS = {' ': 'remainder', '-': 'minus', '<': 'delete'};
const typed = keys =>
  [...keys].reduce((entry, key) => applyKey(entry, KEYS[key] ?? key), '');

test.each([
  ['007', '7'],
  ['000', '0'],
  ['100', '100'],
  ['5 007', '5 7'],
  [' 5  1 ', '5 1'],
  ['12--', '12'],
  ['-0', '0'],
  ['0-', '0'],
  ['-07', '-7'],
  ['-123456789', '-1234567'],
  ['12345678-', '12345678'],
  ['123456 789', '123456 7'],
  ['5 <<<3', '3'],
])('the keys %j give %j', (keys, entry) => {
  expect(tidyEntry(typed(keys))).toBe(entry);
});

test('minus zero is never shown', () => {
  expect(showEntry(typed('-0'))).toBe('0');
});

test.each(['', '-'])('%j cannot be submitted', keys => {
  expect(canSubmit(typed(keys))).toBe(false);
});

test.each([
  ['47 0', 0, true],
  ['47', 0, true],
  ['47 ', 0, true],
  ['46 9', 0, false],
  ['47', 5, false],
  ['47 1', 10, false],
])('%j for 47 remainder %i is %s', (entry, remainder, verdict) => {
  expect(isCorrect({answer: 47, remainder}, entry)).toBe(verdict);
});

test.each([120, 144, 174, 180])(
  'exactly 60%% of %i s earns the third star',
  limit => {
    const starsAt = ms =>
      gradeRun(
        openRun('1', null, '2027-01-07'),
        times(10, () => ({correct: true})),
        ms,
        limit,
      ).stars;
    expect([starsAt(limit * 600), starsAt(limit * 600 + 1)]).toEqual([3, 2]);
  },
);

test('a submit for a question that is gone is ignored, and a run finishes once', () => {
  const submit = (run, index) =>
    advanceRun(run, {now: 1000, answer: {index, entry: `${index}`}});
  const finished = [0, 0, 1].reduce(submit, startRun(0, 120_000, 2));
  expect(finished.answers.map(({entry}) => entry)).toEqual(['0', '1']);
  expect(
    advanceRun(finished, {now: 999_999, answer: {index: 2, entry: '2'}}),
  ).toBe(finished);
});
