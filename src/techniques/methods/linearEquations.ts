import type {Patch} from '../../types/pictures';
import type {Equation} from '../../types/sums';
import {times} from '../../utils/lists';
import {eitherSign} from '../drawing';
import type {Technique} from '../technique';
import {writeNumber, writeTerm, writeXs} from '../wording';
import {maths, say, type Figure} from '../working/maths';
import {Sheet} from '../working/sheet';

const solvedBy = (x: number, a: number, b: number): Equation => ({
  kind: 'equation',
  a,
  b,
  c: a * x + b,
});

/** Sends the term across the equals sign, and works out the right-hand side. */
function undoTerm(sheet: Sheet, xs: Figure, term: Figure, right: Figure) {
  const across = {row: 0, col: 4};
  const size = Math.abs(term.value);
  sheet.move(term, across);
  sheet.move(xs, {row: 0, col: 1});
  const crossed = sheet.put(-term.value, {...term, ...across});
  sheet.step({
    text: say(term.value > 0 ? 'undoPlus' : 'undoMinus', {n: size}),
    uses: [crossed],
  });

  sheet.put(xs.value, {...xs, row: 1, col: 1});
  sheet.mark('=', {row: 1, col: 2});
  const rest = sheet.put(right.value + crossed.value, {row: 1, col: 3});
  sheet.step({
    text: say('workRightSide'),
    sum: maths`${right} ${term.value > 0 ? '−' : '+'} ${{...crossed, value: size}}`,
    gives: rest,
  });
  return rest;
}

function signOfX(a: number, rest: number) {
  if (rest === 0 || (a > 0 && rest > 0)) {
    return false;
  }
  return say(a < 0 && rest < 0 ? 'signsCancel' : 'signIsMinus');
}

export const linearEquations: Technique<Equation> = {
  badge: 'x=',
  example: solvedBy(7, 4, 12),
  draw: {
    'warm-up': random =>
      solvedBy(random.int(1, 10), random.int(2, 5), random.int(1, 10)),
    standard: random =>
      solvedBy(
        random.int(-20, 20),
        random.int(2, 9),
        eitherSign(random, 1, 20),
      ),
    stretch: random =>
      solvedBy(
        eitherSign(random, 11, 20),
        random.int(2, 9),
        eitherSign(random, 21, 99),
      ),
  },

  fit: sum =>
    sum.kind === 'equation' && (sum.c - sum.b) % sum.a === 0 ? sum : null,

  work({a, b, c}) {
    const sheet = new Sheet();
    const col = b === 0 ? 1 : 0;
    const xs = sheet.given(a, {row: 0, col, ink: 'first', write: writeXs});
    const term =
      b !== 0 &&
      sheet.given(b, {row: 0, col: 1, ink: 'second', write: writeTerm});
    sheet.mark('=', {row: 0, col: 2});
    const right = sheet.given(c, {row: 0, col: 3, ink: 'carry'});
    sheet.begin();

    const rest = term ? undoTerm(sheet, xs, term, right) : right;
    const row = rest.row + 1;
    sheet.put(1, {row, col: 1, ink: 'first', write: writeXs});
    sheet.mark('=', {row, col: 2});
    // Adding 0 turns −0 into 0.
    const gives = sheet.answer({answer: rest.value / a + 0}, {row, col: 3});
    if (a === 1) {
      sheet.step({text: say('xAlone'), uses: [rest], gives});
      return sheet.finish();
    }
    sheet.badge(a, {row: rest.row, col: 1}, '÷ ');
    const by = sheet.badge(a, rest, '÷ ');
    sheet.step({
      text: [
        say('undoTimes', {xs: writeXs(a), a: writeNumber(a)}),
        signOfX(a, rest.value),
      ],
      sum: a < 0 ? maths`${rest} ÷ (${by})` : maths`${rest} ÷ ${by}`,
      gives,
    });
    return sheet.finish();
  },

  isAwkward: ({b, c}) => b < 0 || c <= b,

  slips: ({a, b, c}, x) => ({
    signKept: (c + b) / a,
    notDivided: c - b,
    minusLost: Math.abs(x),
  }),

  picture({a, b, c}) {
    const both: Patch = {ink: 'second', label: `${b}`};
    return {
      kind: 'balance',
      caption: `${a}x + ${b} = ${c - b} + ${b}`,
      pans: [
        [...times<Patch>(a, () => ({ink: 'first', label: 'x'})), both],
        [{ink: 'carry', label: `${c - b}`}, both],
      ],
    };
  },
};
