import {addDays} from '../../src/utils/dates';
import {times} from '../../src/utils/lists';
import {
  answerMany,
  comeBackAt,
  hasControl,
  labelOf,
  launch,
  openTechnique,
  playDaily,
  press,
  prompt,
  screen,
  textOf,
  wait,
} from '../support/app';
import {dailies, passes, sitting, storageAfter} from '../support/learners';

const start = (time, ...changes) =>
  launch({
    time: Date.parse(time),
    storage: storageAfter(passes(1), ...changes),
  });
const fiveDays = () => dailies(...times(5, i => addDays('2027-01-03', i)));

/** Timing out with no answers is a completion too. */
async function sitOutDaily() {
  await press('Daily Challenge');
  await wait(120_000);
  await press('Home');
}

test('a pass at midday changes no question until tomorrow', async () => {
  await start('2027-01-07T10:00');
  const morning = await playDaily({count: 4});
  await press('Quit', 'Quit');
  expect(labelOf('streak')).toBe('Streak: 0 days');
  await openTechnique(2, 'Test');
  await answerMany();
  await press('Back to technique', 'Go back');

  expect(await playDaily({count: 4})).toEqual(morning);
  await press('Quit', 'Quit');
  await comeBackAt('2027-01-08T10:00');
  expect(textOf('daily-card')).toContain('10 questions from 2 techniques');
});

test('the first completion sets the card; a retry is labelled and counts in accuracy', async () => {
  await start('2027-01-07T10:00');
  await sitOutDaily();
  await playDaily();
  expect(screen.getByText(/^This was a retry/)).toBeVisible();
  expect(labelOf('result-stars')).toBe('3 of 3 stars');
  expect([hasControl('Next test'), hasControl('Back to technique')]).toEqual([
    false,
    false,
  ]);

  await press('Home');
  expect(textOf('daily-card')).toContain('Done today: 0/10');
  expect(labelOf('streak')).toBe('Streak: 1 day');
  expect(labelOf('technique-row-1')).toContain('2 of 3 stars');
  await press('Stats');
  expect(hasControl('Accuracy: 63%')).toBe(true);
  expect(labelOf('score-graph')).toMatch(/days\. 7 Jan: 0$/);
});

test('begun at 23:59 and finished at 00:01, it counts for its start date', async () => {
  const phone = await start('2027-01-07T23:59:30');
  const [first] = await playDaily({eachMs: 9000});
  expect(phone.storage.stored('streak')).toEqual({
    current: 1,
    longest: 1,
    lastDate: '2027-01-07',
  });
  await press('Retry');
  expect(prompt()).not.toBe(first);
  await wait(120_000);
  expect(screen.getByText('Streak: 2 days')).toBeVisible();
});

test('Home rolls over at midnight by itself', async () => {
  await start('2027-01-07T23:59', fiveDays());
  expect(textOf('daily-card')).toContain('Done today: 9/10');
  await wait(60_000);
  expect(textOf('daily-card')).toContain('10 questions from 1 technique');
  expect(labelOf('streak')).toBe('Streak: 5 days');
  await wait(24 * 3_600_000);
  expect(labelOf('streak')).toBe('Streak: 0 days');
});

test('London on 27, 28 and 29 March 2027 gives a streak of 3', async () => {
  await start('2027-03-27T23:30');
  for (const time of [
    '2027-03-27T23:30',
    '2027-03-28T00:30',
    '2027-03-29T00:10',
  ]) {
    await comeBackAt(time);
    await sitOutDaily();
  }
  expect(labelOf('streak')).toBe('Streak: 3 days');
});

test('a streak of 5 is still 5 after playing with the date one day back', async () => {
  await start('2027-01-06T10:00', fiveDays());
  await sitOutDaily();
  expect(labelOf('streak')).toBe('Streak: 5 days');
  await comeBackAt('2027-01-08T10:00');
  await sitOutDaily();
  expect(labelOf('streak')).toBe('Streak: 6 days');
});

test('the 0 that a clock set far forwards shows is never saved', async () => {
  await start('2028-01-07T10:00', fiveDays());
  expect(labelOf('streak')).toBe('Streak: 0 days');
  await comeBackAt('2027-01-08T10:00');
  expect(labelOf('streak')).toBe('Streak: 5 days');
});

test('the graph covers 30 days, with gaps, and hides the future', async () => {
  const played = dailies(
    '2026-12-08',
    '2026-12-09',
    '2027-01-03',
    '2027-01-08',
  );
  await start(
    '2027-01-07T10:00',
    played,
    sitting(null, {date: '2027-01-04', score: 0}),
  );
  await press('Stats');
  expect(labelOf('score-graph')).toMatch(
    /days\. 9 Dec: 9\. 3 Jan: 9\. 4 Jan: 0$/,
  );
  expect(screen.getByTestId('score-line').props.d.replace(/[^ML]/g, '')).toBe(
    'MML',
  );
});
