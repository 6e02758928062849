import {TECHNIQUE_IDS} from '../../src/types/curriculum';
import {times} from '../../src/utils/lists';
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
  screen,
  textOf,
  type,
  wait,
} from '../support/app';
import {missOf, solve, twiceTheValueOf} from '../support/arithmetic';
import {passes, storageAfter} from '../support/learners';

const practised = phone =>
  (phone.storage.stored('attempts')?.recent ?? []).filter(
    a => a.mode === 'practice',
  );

async function practise(order, storage = storageAfter()) {
  const phone = await launch({storage});
  await openTechnique(order, 'Practise');
  return phone;
}

/** Types whatever Guide me asks for, until the question changes. Returns how many it asked. */
async function followGuide() {
  const question = prompt();
  let asked = 0;
  while (prompt() === question && ++asked < 30) {
    const sum = screen.queryByTestId('ask') && textOf('ask').replace('=', '');
    await answer(sum ? `${twiceTheValueOf(sum) / 2n}` : solve(question));
  }
  return asked;
}

test('a wrong entry stays, cannot be checked twice, and the next key replaces it', async () => {
  const phone = await practise(2);
  const question = prompt();
  await answer('1');
  await press('Check');
  expect(screen.getByText('Try again')).toBeVisible();
  expect(screen.getByText(/Tap Hint/)).toBeVisible();
  expect([prompt(), textOf('answer'), practised(phone).length]).toEqual([
    question,
    '1',
    1,
  ]);

  await press('Hint');
  await answer();
  expect(prompt()).not.toBe(question);
  await press('Skip');
  expect(practised(phone)).toMatchObject([
    {correct: false, firstTry: true, hintsUsed: 0, level: 'warm-up'},
    {correct: true, firstTry: false, hintsUsed: 1},
  ]);
});

test('a slip is named, stored and spoken, and does not give the answer', async () => {
  const phone = await practise(1);
  await answer(`${solve(prompt()) - (prompt().endsWith('0') ? 10 : 1)}`);
  expect(textOf('slip')).toBe(
    'Did you take the last digit from 9? That one comes from 10.',
  );
  expect(practised(phone)[0].slip).toBe('lastFromNine');
  expect(phone.announced.at(-1)).toBe(`Try again. ${textOf('slip')}`);
});

test('time in the background is not practice time', async () => {
  const phone = await practise(2);
  await wait(2000);
  await comeBackAt(phone.time + 600_000);
  await answerMany({count: 1, eachMs: 3000});
  expect(practised(phone)[0].timeMs).toBe(5000);
});

test.each([
  [2, '007', '7', []],
  [2, '123456789', '12345678', []],
  [10, ' 23  07', '23 remainder 7', ['key-remainder']],
  [15, '9-', 'minus 9', ['key-minus']],
])('technique %i reads the keys %j as %s', async (order, keys, said, extra) => {
  await practise(order);
  type(keys);
  expect(labelOf('answer')).toBe(`Your answer: ${said}`);
  expect(
    screen.queryAllByTestId(/^key-(minus|remainder)/).map(k => k.props.testID),
  ).toEqual(extra);
});

test('the level rises and falls, and the test is offered when it would be passed', async () => {
  await practise(1);
  await answerMany({count: 4});
  expect(hasControl('Level: Standard')).toBe(true);
  for (let miss = 0; miss < 2; miss++) {
    await answer(missOf(prompt()));
    await press('Skip');
  }
  expect(hasControl('Level: Warm-up')).toBe(true);

  await answerMany({count: 11});
  expect(hasControl('Take the test')).toBe(false);
  await answerMany({count: 1});
  await press('Take the test');
  expect(screen.getByText('1/10')).toBeVisible();
});

test('with the test locked, stretch is suggested but not imposed', async () => {
  await practise(13);
  await press('Level', 'Standard');
  await answerMany({count: 8});
  expect([hasControl('Take the test'), hasControl('Level: Standard')]).toEqual([
    false,
    true,
  ]);
  await press('Try Stretch');
  expect(prompt()).toMatch(/\[\d\]/);
});

describe('Guide me', () => {
  const allPassed = () => storageAfter(passes(16));

  test.each(TECHNIQUE_IDS.map((id, i) => [id, i + 1]))(
    'can be finished for %s',
    async (_, order) => {
      const phone = await practise(order, allPassed());
      await press('Guide me');
      expect(await followGuide()).toBeGreaterThan(1);
      expect(phone.played).not.toContain('wrong');
      expect(practised(phone)).toMatchObject([
        {correct: true, level: 'standard'},
      ]);
      expect(practised(phone)[0].hintsUsed).toBeGreaterThan(0);
    },
  );

  test('is offered after a lesson, and fades until only the answer is left', async () => {
    await launch();
    await openTechnique(8, 'Learn', ...times(5, () => 'Next'), 'Guide me');
    const asked = [];
    for (let question = 0; question < 5; question++) {
      asked.push(await followGuide());
    }
    expect(asked).toEqual([5, 4, 3, 1, 1]);
  });

  test('checks each step at once, and does not fade after a stumble', async () => {
    const phone = await practise(8);
    await press('Guide me');
    const step = textOf('ask');
    await answer('999');
    expect(screen.getByText('Try again')).toBeVisible();
    expect(textOf('ask')).toBe(step);
    expect([await followGuide(), await followGuide()]).toEqual([5, 5]);
    expect(practised(phone)).toHaveLength(2);
  });
});
