import {act} from '@testing-library/react-native';
import {BackHandler} from 'react-native';
import {changeSettings} from '../../src/utils/learner';
import {
  answer,
  answerMany,
  comeBackAt,
  hasControl,
  labelOf,
  launch,
  openTechnique,
  press,
  prompt,
  restart,
  screen,
  textOf,
  type,
  wait,
} from '../support/app';
import {solve} from '../support/arithmetic';
import {passes, storageAfter} from '../support/learners';

const QUIT_QUESTION = "Quit test? It won't count.";
const statuses = phone => phone.storage.stored('runs').map(run => run.status);

async function startTest(settings = {}) {
  const phone = await launch({storage: storageAfter(changeSettings(settings))});
  await openTechnique(1, 'Test');
  return phone;
}

test('quitting asks first, and leaves only an abandoned run', async () => {
  const phone = await startTest();
  await answerMany({count: 2});
  await press('Quit', 'Keep going');
  expect(screen.getByText('3/10')).toBeVisible();
  await press('Quit');
  expect(screen.getByText(QUIT_QUESTION)).toBeVisible();
  await press('Quit');
  expect(hasControl('Accuracy: –')).toBe(true);
  expect(statuses(phone)).toEqual(['abandoned']);
});

test('Android’s Back button goes through the quit guard', async () => {
  const listen = jest.spyOn(BackHandler, 'addEventListener');
  await startTest();
  const [, onBack] = listen.mock.calls.at(-1);
  await act(async () => onBack());
  expect(screen.getByText(QUIT_QUESTION)).toBeVisible();
});

test('a test that is killed is abandoned at the next launch', async () => {
  const phone = await startTest();
  await answerMany({count: 2});
  expect(statuses(phone)).toEqual(['in_progress']);
  await restart();
  expect(statuses(phone)).toEqual(['abandoned']);
  expect(phone.storage.stored('attempts').recent).toEqual([]);
});

test('time runs out behind the quit dialogue, and typing is not submitted', async () => {
  const phone = await startTest();
  type(solve(prompt()));
  await press('Quit');
  await wait(120_000);
  expect(screen.queryByText(QUIT_QUESTION)).toBeNull();
  expect([textOf('score'), statuses(phone)]).toEqual(['0/10', ['completed']]);
});

test('the clock runs in the background, and setting it back gains nothing', async () => {
  const phone = await startTest();
  await comeBackAt(phone.time + 50_000);
  expect(labelOf('countdown')).toBe('Time left: 1:10');
  await comeBackAt(phone.time - 3_600_000);
  await wait(10_000);
  expect(labelOf('countdown')).toBe('Time left: 1:00');
  await comeBackAt(phone.time + 3_600_000);
  expect(screen.getByText('Time used 2:00 of 2:00')).toBeVisible();
});

test('an answer given after the limit, before the next tick, does not count', async () => {
  await startTest();
  await answerMany({count: 1, eachMs: 120_000});
  expect(textOf('score')).toBe('0/10');
});

test('an empty entry cannot be submitted, and a test has no hints', async () => {
  await startTest();
  await answer('');
  expect(screen.getByText('1/10')).toBeVisible();
  expect(hasControl('Hint')).toBe(false);
});

test('always right at 20 s a question passes with extra time, with 2 stars', async () => {
  await startTest({extraTime: true});
  await answerMany({eachMs: 20_000});
  expect(screen.getByText('Pass')).toBeVisible();
  expect(labelOf('result-stars')).toBe('2 of 3 stars');
  expect(screen.getByText(/^Time used 3:20 of 4:00/)).toBeVisible();
  await press('Retry');
  await answerMany({eachMs: 10_000});
  expect(labelOf('result-stars')).toBe('2 of 3 stars');
});

test('the countdown can be hidden, and 7 8 9 put on top', async () => {
  await startTest({hideCountdown: true, sevenOnTop: true});
  const keys = screen
    .getAllByTestId(/^key-\d$/)
    .map(key => key.props.testID.at(-1));
  expect(keys.join('')).toBe('7894561230');
  expect(screen.queryByTestId('countdown')).toBeNull();
  await wait(120_000);
  expect(textOf('score')).toBe('0/10');
});

test('a screen reader hears each question once, and the clock three times', async () => {
  const phone = await startTest();
  const asked = `${prompt().replace('−', 'minus')}.`;
  type('12');
  for (let second = 0; second < 120; second += 5) {
    await wait(5000);
  }
  expect(phone.announced).toEqual([
    asked,
    '60 seconds left',
    '30 seconds left',
    '10 seconds left',
    'Fail. 0 of 10. 0 of 3 stars.',
  ]);
});

test('Result names a slip, and a row opens that very question’s working', async () => {
  await launch({storage: storageAfter(passes(13))});
  await openTechnique(14, 'Test');
  const first = prompt();
  await answer(`${solve(first) * 2}`);
  await wait(120_000);
  expect(textOf('slip')).toContain('didn’t halve the other');
  await press(/didn’t halve/, 'Next');
  expect([prompt(), textOf('step')]).toEqual([
    first,
    expect.stringContaining('Halve'),
  ]);
});

test('Next test opens the next test, and quitting it leads to its technique', async () => {
  await startTest();
  await answerMany({right: 8});
  expect(labelOf('result-stars')).toBe('1 of 3 stars');
  await press('Next test');
  expect(prompt()).toMatch(/× 11$/);
  await press('Quit', 'Quit');
  expect(screen.getByText('Technique 2 of 16')).toBeVisible();
});

test.each([
  [15, true],
  [16, false],
])(
  'after failing test %i, once passed, Next test shows: %s',
  async (order, shows) => {
    await launch({storage: storageAfter(passes(16))});
    await openTechnique(order, 'Test');
    await wait(180_000);
    expect([textOf('score'), hasControl('Next test')]).toEqual(['0/10', shows]);
  },
);
