import {spawnSync} from 'node:child_process';
import {solve} from '../support/arithmetic';

function working(...args) {
  const {stdout, stderr, status} = spawnSync(
    'npm',
    ['run', '-s', 'working', '--', ...args],
    {encoding: 'utf8'},
  );
  return {
    status,
    stderr,
    lines: stdout
      .split('\n')
      .filter(Boolean)
      .map(line => JSON.parse(line)),
  };
}

test('prints so many drawn questions, a line each', () => {
  const {lines} = working('divide-by-9', '--count', '3', '--level', 'warm-up');
  expect(lines).toHaveLength(3);
  for (const {prompt, answer, remainder, steps} of lines) {
    expect(prompt).toMatch(/^\d\d ÷ 9$/);
    expect(`${answer} ${remainder}`).toBe(solve(prompt));
    expect(steps[0].text).toBe('The first digit starts your running total.');
  }
});

test('works given sums, and says which it cannot', () => {
  expect(
    working('linear-equations', '-3x+5=20', '78 × 11', '3x=1').lines,
  ).toMatchObject([
    {prompt: '−3x + 5 = 20', answer: -5},
    {error: 'Solve equations does not fit 78 × 11.'},
    {error: expect.stringContaining('no whole-number solution')},
  ]);
});

test('refuses an unknown technique, and lists the known ones', () => {
  const {status, stderr} = working('multiply-by-12');
  expect([status, stderr]).toEqual([
    2,
    expect.stringContaining('multiply-by-11'),
  ]);
});
