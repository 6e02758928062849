import {Animated} from 'react-native';
import {times} from '../../src/utils/lists';
import {
  answerMany,
  control,
  hasControl,
  labelOf,
  launch,
  openTechnique,
  press,
  prompt,
  screen,
  textOf,
  wait,
} from '../support/app';
import {solve} from '../support/arithmetic';

test('1. Fresh install', async () => {
  await launch();
  times(16, i => {
    const lock = i === 0 ? 'test unlocked' : 'test locked';
    expect(labelOf(`technique-row-${i + 1}`)).toContain(
      `0 of 3 stars, ${lock}`,
    );
  });
  expect(labelOf('streak')).toBe('Streak: 0 days');
  expect(screen.getByTestId('daily-card')).toBeDisabled();
  expect(
    screen.getByText('Pass any test to unlock Daily Challenges'),
  ).toBeVisible();
});

test('2. Lesson', async () => {
  const phone = await launch();
  await openTechnique(7);
  expect(control('Test')).toBeDisabled();
  expect(screen.getByText('Pass the previous test to unlock')).toBeVisible();

  await press('Learn');
  const animations = jest.spyOn(Animated, 'timing');
  await press('Next');
  expect(textOf('step')).toMatch(/^Step 1 of 5.*1000 − 988 = 12$/);
  expect(textOf('board')).toContain('−12');
  expect(animations).toHaveBeenCalledWith(
    expect.anything(),
    expect.objectContaining({useNativeDriver: true}),
  );

  await press('Next', 'Next', 'Back');
  expect(textOf('step')).toContain('Step 2 of 5');
  await press('Replay');
  expect(textOf('board')).not.toContain('−12');
  expect(phone.storage.stored('progress')).toBeUndefined();

  await press(...times(5, () => 'Next'));
  expect(textOf('step')).toContain('988 × 991 = 979108');
  expect(phone.storage.stored('progress')[6].learnViewed).toBe(true);
});

test('3. Hints', async () => {
  await launch();
  await openTechnique(2, 'Practise');
  const counts = [];
  for (let tap = 0; tap < 6; tap++) {
    await press('Hint');
    counts.push(screen.getAllByTestId('hint-step').length);
  }
  expect(counts).toEqual([1, 2, 3, 4, 4, 4]);
  expect(screen.getByText(solve(prompt()))).toBeVisible();
});

test('4. Pass with 9', async () => {
  await launch();
  await openTechnique(1, 'Test');
  await answerMany({right: 9});
  expect(screen.getByText('Pass')).toBeVisible();
  expect([textOf('score'), labelOf('result-stars')]).toEqual([
    '9/10',
    '2 of 3 stars',
  ]);

  await press('Back to technique', 'Go back');
  await openTechnique(2);
  expect(control('Test')).toBeEnabled();
});

test('5. Fail with 7', async () => {
  await launch();
  await openTechnique(1, 'Test');
  await answerMany({right: 7});
  expect(screen.getByText('Fail')).toBeVisible();
  expect([textOf('score'), labelOf('result-stars')]).toEqual([
    '7/10',
    '0 of 3 stars',
  ]);
  expect(hasControl('Next test')).toBe(false);

  await press('Back to technique', 'Go back');
  expect(labelOf('technique-row-2')).toContain('test locked');
});

test('6. Three stars', async () => {
  await launch();
  await openTechnique(1, 'Test');
  const first = await answerMany({eachMs: 7200});
  expect(labelOf('result-stars')).toBe('3 of 3 stars');

  await press('Retry');
  expect(await answerMany({eachMs: 7201})).not.toEqual(first);
  expect([textOf('score'), labelOf('result-stars')]).toEqual([
    '10/10',
    '2 of 3 stars',
  ]);
  await press('Back to technique', 'Go back');
  expect(labelOf('technique-row-1')).toContain('3 of 3 stars');
});

test('7. Timeout', async () => {
  await launch();
  await openTechnique(1, 'Test');
  await answerMany({count: 5});
  expect(screen.getByText('6/10')).toBeVisible();
  await wait(115_000);
  expect(textOf('score')).toBe('5/10');
  expect(screen.getAllByText('No answer')).toHaveLength(5);

  await press('Back to technique');
  expect(hasControl('Accuracy: 50%')).toBe(true);
  expect(hasControl('Average time: 1.0 s')).toBe(true);
});
