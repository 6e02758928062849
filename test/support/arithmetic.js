// Plain arithmetic that shares nothing with the app, to hold its answers to.

const digitRoot = n => 1n + ((n - 1n) % 9n);

const SOLVERS = [
  [/^(\d+) − (\d+)$/, (a, b) => a - b],
  [/^(\d+) × (\d+)$/, (a, b) => a * b],
  [/^(\d+)²$/, a => a * a],
  [/^(\d+) ÷ (\d+)$/, (a, b) => `${a / b} ${a % b}`],
  [/^[A-Z]\D+(\d+)$/, digitRoot],
  [/^[A-Z]\D+(\d+) × (\d+)$/, (a, b) => digitRoot(a * b)],
];

/** The keys that answer a prompt: "858", "-9" or "58 5". */
function solve(prompt) {
  for (const [shape, answer] of SOLVERS) {
    const numbers = shape.exec(prompt)?.slice(1).map(BigInt);
    if (numbers) {
      return `${answer(...numbers)}`;
    }
  }
  const repair = /^(\d+) × (\d+) = (\d*)\[/.exec(prompt);
  if (repair) {
    return `${repair[1] * repair[2]}`[repair[3].length];
  }
  const plain = prompt.replace(/−/g, '-').replace(/ /g, '');
  const [, a, b = 0, c] = /^(-?\d*)x([+-]\d+)?=(-?\d+)$/.exec(plain);
  return `${(c - b) / (/\d/.test(a) ? a : `${a}1`)}`;
}

/** An entry that is wrong, and no slip that has a name. */
function missOf(prompt) {
  return solve(prompt) === '1234567' ? '7654321' : '1234567';
}

/** Twice the value of a small sum, so that halves stay whole. */
function twiceTheValueOf(sum) {
  const code = sum.replace(/\d+/g, '$&n').replace(/−/g, '-').replace(/×/g, '*');
  const [top, bottom = '1n'] = code.split('÷');
  return require('node:vm').runInThisContext(`2n * (${top}) / (${bottom})`);
}

module.exports = {solve, missOf, twiceTheValueOf};
