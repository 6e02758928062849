import {fireEvent} from '@testing-library/react-native';
import {markLearnViewed, recordAttempts} from '../../src/utils/learner';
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
  restart,
  screen,
  textOf,
  type,
  wait,
} from '../support/app';
import {solve} from '../support/arithmetic';
import {attempt, dailies, passes, storageAfter} from '../support/learners';

const sprintThrough = count => times(count, () => type(solve(prompt())));

test('Practise, Review and Sprint change no accuracy, speed, star, unlock or streak', async () => {
  const phone = await launch({
    storage: storageAfter(passes(2), dailies('2027-01-06')),
  });
  async function standing() {
    await press('Stats');
    const rows = [1, 2].map(n =>
      labelOf(`stats-row-${n}`).replace(/, \d+ practised/, ''),
    );
    const figures = ['Accuracy', 'Timed answers', 'Current streak'].map(
      n => control(n).props['aria-label'],
    );
    await press('Go back');
    return [
      rows,
      figures,
      ['progress', 'streak', 'runs'].map(name => phone.storage.stored(name)),
    ];
  }
  const before = await standing();

  await openTechnique(1, 'Practise');
  await answerMany({count: 2, right: 1});
  await press('Go back', 'Go back', 'Review');
  await answerMany();
  await press('Home', 'Sprint', /^Mix/);
  sprintThrough(3);
  await wait(60_000);
  await press('Home');

  expect(await standing()).toEqual(before);
  await press('Stats');
  expect(hasControl('Practised: 15')).toBe(true);
});

describe('Review', () => {
  test('points to the first lesson before anything has been met', async () => {
    await launch();
    await press('Review', 'Learn the first trick');
    expect(prompt()).toBe('10000 − 3658');
  });

  test('hides the name, asks which trick fits, and ends with a summary', async () => {
    const phone = await launch({
      storage: storageAfter(
        markLearnViewed('divide-by-9'),
        markLearnViewed('divide-by-5'),
      ),
    });
    await press('Review, 2 due');
    expect(screen.queryByText(/Divide by/)).toBeNull();
    const [right, wrong] = prompt().endsWith('9') ? [9, 5] : [5, 9];
    await press('Hint', `Divide by ${wrong}`);
    expect(screen.getByText('Which trick fits?')).toBeVisible();
    await press(`Divide by ${right}`, 'Hint');
    expect(screen.getAllByTestId('hint-step')).toHaveLength(1);

    await answerMany({count: 9});
    await press('Skip');
    expect(textOf('score')).toBe('9/10');
    expect(phone.storage.stored('attempts').recent[0].hintsUsed).toBe(2);
    await press('Home');
    expect(hasControl(/^Review$/)).toBe(true);
  });

  test('accepts any trick that fits, and hints in that trick’s way', async () => {
    const met = ['multiply-by-11', 'crosswise-two-digit'].map(markLearnViewed);
    await launch({storage: storageAfter(met)});
    await press('Review');
    while (!/[4-9]. × 11$/.test(prompt())) {
      await press('Skip');
    }
    await press('Hint', 'Crosswise, two digits', 'Hint');
    expect(textOf('hint-step')).toContain('Multiply the two tens digits');
  });
});

test('Sprint moves on at once, and keeps a best for each topic', async () => {
  await launch();
  await press('Sprint', 'Multiply by 11');
  sprintThrough(3);
  await press('Skip');
  expect(screen.getByText('3 right')).toBeVisible();
  await wait(60_000);
  expect([textOf('score'), screen.queryAllByText('New best').length]).toEqual([
    '3',
    1,
  ]);

  await press('Retry');
  sprintThrough(1);
  await wait(60_000);
  await restart();
  await press('Sprint');
  expect(hasControl('Multiply by 11, Best: 3')).toBe(true);
  expect(hasControl('Multiply by 5, No best yet')).toBe(true);
});

test('in a Sprint, typing out a zero remainder does not spoil the next answer', async () => {
  await launch();
  await press('Sprint', 'Divide by 5');
  sprintThrough(20);
  expect(screen.getByText('20 right')).toBeVisible();
});

test('Up next marks one technique', async () => {
  await launch({storage: storageAfter(passes(3))});
  expect(
    screen.getAllByLabelText(/Up next/).map(row => row.props.testID),
  ).toEqual(['technique-row-4']);
});

test('Up next also heads the list once its row starts out of sight', async () => {
  await launch({storage: storageAfter(passes(11))});
  await press('Up next');
  expect(screen.getByText('Technique 12 of 16')).toBeOnTheScreen();
});

test('a milestone is celebrated once, and never during a question', async () => {
  const phone = await launch({
    storage: storageAfter(recordAttempts(times(99, () => attempt()))),
  });
  await openTechnique(1, 'Practise');
  await answerMany({count: 2});
  expect(phone.played).not.toContain('milestone');
  await press('Go back');
  expect(screen.getByText('New milestone: Century')).toBeOnTheScreen();
  await press('Go back');
  await restart();
  expect(phone.played.filter(clip => clip === 'milestone')).toHaveLength(1);
});

test('Stats shows the trend and the commonest slip, which can be practised', async () => {
  const techniqueId = 'multiply-by-5';
  const quickening = times(10, i =>
    attempt({techniqueId, mode: 'test', timeMs: 9000 - i * 500}),
  );
  const slips = ['halfLost', 'endMissing', 'halfLost'].map(slip =>
    attempt({techniqueId, correct: false, slip}),
  );
  await launch({
    storage: storageAfter(recordAttempts([...quickening, ...slips])),
  });
  await press('Stats');
  expect(labelOf('stats-row-3')).toContain('Getting faster');
  expect(screen.getByText(/^Losing the half.*2 times/)).toBeVisible();
  await press('Practise it');
  const asked = await answerMany({count: 6});
  expect(asked.filter(sum => /[13579] × 5/.test(sum))).toHaveLength(6);
});

test('My sum lists the tricks that fit, works any of them, and names a fault', async () => {
  await launch();
  await press('My sum');
  const ask = async sum => {
    fireEvent.changeText(control('Type a sum'), sum);
    await press('Show me how');
  };
  await ask('527 : 0');
  expect(screen.getByText('Nothing can be divided by zero.')).toBeVisible();
  await ask('1234 / 7');
  expect(
    screen.getByText(/^None of the 16 techniques fits 1234 ÷ 7/),
  ).toBeVisible();
  await ask('97x96');
  await press(/^Multiply near 100, Least work/, ...times(5, () => 'Next'));
  expect(textOf('step')).toContain('97 × 96 = 9312');
});
