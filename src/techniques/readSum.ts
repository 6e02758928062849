import {MAX_SUM_DIGITS, MAX_SUM_LENGTH} from '../config/rules';
import type {Sum} from '../types/sums';
import {difference, division, product, square} from './sums';

export type SumFault =
  | 'empty'
  | 'tooLong'
  | 'tooManyDigits'
  | 'decimal'
  | 'unclearMark'
  | 'splitNumber'
  | 'unfinished'
  | 'severalSigns'
  | 'negative'
  | 'belowZero'
  | 'byZero'
  | 'addition'
  | 'power'
  | 'noEquals'
  | 'equationShape'
  | 'noWholeSolution'
  | 'unreadable';

const SPELLINGS: [RegExp, string][] = [
  [/[\u00ad\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufe0f\ufeff]/g, ''],
  [/[\u2010-\u2015−➖]/g, '-'],
  [/\*\*/g, '^'],
  [/[×✕✖⨯·⋅∙•∗]/g, '*'],
  [/[÷:∕⁄➗]/g, '/'],
  [/(^|[-+*x/=])\s*\((-?[\d., ]+)\)(?=\s*([-+*x/^=]|$))/g, '$1$2'],
  [/[\s=?.]+$/, ''],
  [/\s+/g, ' '],
];

/** One spelling for each sign, whatever keyboard or web page it came from. */
function respell(text: string): string {
  // Powers come first: normalising would turn 85² into 852.
  const plain = text.replace(/[⁰¹²³⁴-⁹]+/g, '^$&').normalize('NFKC');
  return SPELLINGS.reduce(
    (sofar, [pattern, sign]) => sofar.replace(pattern, sign),
    plain.toLowerCase(),
  ).trim();
}

function faultInNumber(
  written: string,
  thousandsMark: string,
): SumFault | null {
  const mark = /^[1-9]\d{0,2}(\D)\d{3}(\1\d{3})*$/.exec(written)?.[1];
  if (mark === undefined && /\D/.test(written)) {
    return /[.,]/.test(written) ? 'decimal' : 'splitNumber';
  }
  // 1.250 is over a thousand in German, and one and a quarter in English.
  if (/^\d+[.,]\d+$/.test(written) && mark !== thousandsMark) {
    return 'unclearMark';
  }
  const digits = written.replace(/\D/g, '').replace(/^0+/, '');
  return digits.length > MAX_SUM_DIGITS ? 'tooManyDigits' : null;
}

function readOperation(a: number, sign: string, b: number): Sum | SumFault {
  switch (sign) {
    case '+':
      return 'addition';
    case '-':
      return b > a ? 'belowZero' : difference(a, b);
    case '/':
      return b === 0 ? 'byZero' : division(a, b);
    case '^':
      return b === 2 ? square(a) : 'power';
    default:
      return product(a, b);
  }
}

function readEquation(text: string): Sum | SumFault {
  const sides = text
    .replace(/(^|[-+=])x\*(\d+)/, '$1$2x')
    .replace('*x', 'x')
    .replace(/\+-|-\+/g, '-')
    .replace(/--/g, '+')
    .split('=');
  const [withX = '', alone = ''] = /x/.test(sides[0]!)
    ? sides
    : sides.reverse();
  const [, before, xs, after] =
    /^([+-]?\d+(?=[+-]))?([+-]?\d*)x([+-]\d+)?$/.exec(withX) ?? [];
  const isNumber = /^[+-]?\d+$/.test(alone);
  if (sides.length > 2 || xs === undefined || (before && after) || !isNumber) {
    return 'equationShape';
  }
  const a = Number(/\d/.test(xs) ? xs : `${xs}1`);
  const [b, c] = [Number(before ?? after ?? 0), Number(alone)];
  if (a === 0) {
    return 'equationShape';
  }
  return (c - b) % a === 0 ? {kind: 'equation', a, b, c} : 'noWholeSolution';
}

/** Reads text that has only whole numbers and signs left in it. */
function readBare(text: string): Sum | SumFault {
  // An answer after the sum is allowed, and plays no part.
  const [, a, sign, b] = /^(\d+)([-+*x/^])(\d+)(?:=\d+)?$/.exec(text) ?? [];
  if (sign) {
    return readOperation(Number(a), sign, Number(b));
  }
  const letters = text.match(/[a-z]/g) ?? [];
  const isEquation = text.includes('=') && new Set(letters).size === 1;
  if (isEquation) {
    return readEquation(text.replace(/[a-z]/g, 'x'));
  }
  if (/^\d+[-+*x/^]?$/.test(text)) {
    return 'unfinished';
  }
  if (/^(-?\d*x[-+]\d*|-?\d+[-+]\d*x)$/.test(text)) {
    return 'noEquals';
  }
  if (/^-?\d+([-+*x/^]-?\d+)?$/.test(text)) {
    return 'negative';
  }
  return /^\d+([-+*x/^]\d+){2,}$/.test(text) ? 'severalSigns' : 'unreadable';
}

/**
 * Reads a sum as people type or paste it, or names what is wrong with it.
 * `thousandsMark` is the comma or full stop of the reader's language.
 */
export function readSum(typed: string, thousandsMark = ','): Sum | SumFault {
  if (typed.trim().length > MAX_SUM_LENGTH) {
    return 'tooLong';
  }
  if (/[¼-¾⅐-⅞]/.test(typed)) {
    return 'decimal';
  }
  const text = respell(typed.trim());
  const numbers = text.match(/[.,]?\d+([.,'’ ]\d+)*/g) ?? [];
  const fault = numbers.map(n => faultInNumber(n, thousandsMark)).find(Boolean);
  if (fault) {
    return fault;
  }
  const bare = text.replace(/(\d)[.,'’](?=\d)/g, '$1').replace(/ |^=/g, '');
  return typed.trim() === '' ? 'empty' : readBare(bare);
}
