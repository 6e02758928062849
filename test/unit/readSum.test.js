import fc from 'fast-check';
import {waysToWork} from '../../src/techniques/questions';
import {readSum} from '../../src/techniques/readSum';
import {wordingOf} from '../../src/techniques/wording';

test.each([
  ['97x96', '97 × 96'],
  ['97 * 96', '97 × 96'],
  ['97 X 96 = ?', '97 × 96'],
  ['97·96', '97 × 96'],
  ['96 × 97 =', '96 × 97'],
  ['=96*97', '96 × 97'],
  ['97 x 96 = 9312', '97 × 96'],
  ['９７ ＊ ９６', '97 × 96'],
  ['\ufeff 97\u00a0×\t96\r\n', '97 × 96'],
  ['(97) × (96)', '97 × 96'],
  ['078 × 11', '78 × 11'],
  ['85^2', '85²'],
  ['85²', '85²'],
  ['85 ** 2', '85²'],
  ['1,000 - 268', '1000 − 268'],
  ['1 000 − 268', '1000 − 268'],
  ['1\u202f000 – 268', '1000 − 268'],
  ["1'000-268", '1000 − 268'],
  ['1.000.000 - 268', '1000000 − 268'],
  ['527/9', '527 ÷ 9'],
  ['527 : 9', '527 ÷ 9'],
  ['3X+5=20', '3x + 5 = 20'],
  ['20 = 5 + 3x', '3x + 5 = 20'],
  ['3 * x + 5 = 20', '3x + 5 = 20'],
  ['3y + 5 = 20', '3x + 5 = 20'],
  ['3x + (-5) = 10', '3x − 5 = 10'],
  ['6x + 5 = −49', '6x + 5 = −49'],
  ['5 - x = 2', '−x + 5 = 2'],
  ['11x = 22', '11x = 22'],
])('reads %j as %s', (typed, prompt) => {
  expect(wordingOf(readSum(typed)).prompt).toBe(prompt);
});

test.each([
  ['  ', 'empty'],
  [`${'1 '.repeat(30)}1`, 'tooLong'],
  ['123456789 × 11', 'tooManyDigits'],
  ['3.5 × 11', 'decimal'],
  ['3,5 × 11', 'decimal'],
  ['0,125 × 8', 'decimal'],
  ['.5 × 11', 'decimal'],
  ['3½ × 11', 'decimal'],
  ['1.000 - 268', 'unclearMark'],
  ['97 96', 'splitNumber'],
  ['97 ×', 'unfinished'],
  ['97', 'unfinished'],
  ['2 × 3 × 4', 'severalSigns'],
  ['-78 × 11', 'negative'],
  ['78 × -11', 'negative'],
  ['5 - 8', 'belowZero'],
  ['527 ÷ 0', 'byZero'],
  ['5 + 7', 'addition'],
  ['85³', 'power'],
  ['3x + 5', 'noEquals'],
  ['3x + 5 = 2x + 9', 'equationShape'],
  ['x² = 9', 'equationShape'],
  ['0x + 5 = 5', 'equationShape'],
  ['2x * 3 = 23', 'equationShape'],
  ['3x + 5 = 21', 'noWholeSolution'],
  ['<b>hello</b>', 'unreadable'],
])('refuses %j as %s', (typed, fault) => {
  expect(readSum(typed)).toBe(fault);
});

test('brackets never join two numbers into one', () => {
  expect(typeof readSum('(12)(345) × 11')).toBe('string');
});

test('the language decides which mark groups thousands', () => {
  expect(readSum('1.000 - 268', '.')).toMatchObject({a: 1000, b: 268});
  expect(readSum('1,250 × 4', '.')).toBe('unclearMark');
});

test('reading and working never throw, on any text', () => {
  const mathsLike = fc.string({
    unit: fc.constantFrom(...'0123456789x×*/^²+-= .,()'),
  });
  fc.assert(
    fc.property(fc.oneof(fc.string({unit: 'binary'}), mathsLike), typed => {
      const sum = readSum(typed);
      const ways = typeof sum === 'string' ? [] : waysToWork(sum).ways;
      return ways.every(way => way.steps.length > 0);
    }),
    {seed: 1, numRuns: 20_000},
  );
});

test.each([
  ['97 × 96', 'multiply-near-100'],
  ['11 × 78', 'multiply-by-11'],
  ['85 × 85', 'square-ending-in-5'],
  ['97²', 'square-near-base'],
  ['998 × 994', 'multiply-near-1000'],
  ['486 × 5', 'multiply-by-5'],
  ['18 × 35', 'double-and-halve'],
  ['47 × 63', 'crosswise-two-digit'],
  ['12 × 13', 'crosswise-two-digit'],
  ['1000 − 268', 'subtract-from-power-of-ten'],
])('%s is least work by %s', (typed, id) => {
  expect(waysToWork(readSum(typed)).ways[0].techniqueId).toBe(id);
});

test('the digit sum checks a product but is no way to solve it', () => {
  const {ways, check} = waysToWork(readSum('1234 × 5678'));
  expect(ways).toEqual([]);
  expect(check.answer).toBe(8);
});
