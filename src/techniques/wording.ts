import type {Wording} from '../types/questions';
import type {Repair, Sum} from '../types/sums';

/** With a true minus sign, and never as −0. */
export function writeNumber(n: number): string {
  return `${n}`.replace('-', '−');
}

/** As it follows another term: "+ 12" or "− 14". */
export function writeTerm(n: number): string {
  return `${n < 0 ? '−' : '+'} ${Math.abs(n)}`;
}

export function writeXs(count: number): string {
  return `${writeNumber(count)}x`.replace(/\b1x/, 'x');
}

export function writeClaim({claim, marked}: Repair): string {
  return [...`${claim}`]
    .map((digit, i) => (i === marked ? `[${digit}]` : digit))
    .join('');
}

export function wordingOf(sum: Sum): Wording {
  switch (sum.kind) {
    case 'difference':
      return {prompt: `${sum.a} − ${sum.b}`};
    case 'product':
      return {prompt: `${sum.a} × ${sum.b}`};
    case 'square':
      return {prompt: `${sum.a}²`};
    case 'division':
      return {
        prompt: `${sum.a} ÷ ${sum.b}`,
        instruction: 'instructions.division',
        extraKey: 'remainder',
      };
    case 'equation': {
      const term = sum.b === 0 ? '' : ` ${writeTerm(sum.b)}`;
      return {
        prompt: `${writeXs(sum.a)}${term} = ${writeNumber(sum.c)}`,
        instruction: 'instructions.equation',
        extraKey: 'minus',
      };
    }
    case 'digitSum':
      return {
        lead: 'instructions.digitSumOf',
        prompt: sum.factors.join(' × '),
        instruction:
          sum.factors.length === 1
            ? 'instructions.addDown'
            : 'instructions.digitSum',
      };
    case 'repair':
      return {
        prompt: `${sum.a} × ${sum.b} = ${writeClaim(sum)}`,
        instruction: 'instructions.repair',
      };
  }
}
