import type {Working} from '../../types/questions';
import type {DigitSum, Repair} from '../../types/sums';
import type {Phrase} from '../../types/text';
import {total} from '../../utils/lists';
import {digitsOf} from '../digits';
import {writeClaim, writeNumber, writeTerm} from '../wording';
import {joinMaths, maths, say, type Figure} from './maths';
import {Sheet} from './sheet';

const NEEDED = {row: 2, col: 0, span: 3};
const CLAIM = {row: 0, col: 4, ink: 'carry'} as const;

type Put = (value: number) => Figure;

/** Adds a number's digits, and again until only one digit is left. */
function addDown(sheet: Sheet, n: Figure, put: Put, text: Phrase): Figure {
  const digits = digitsOf(n.value);
  const gives = put(total(digits));
  const parts = digits.map(value => ({...n, value}));
  sheet.step({text, sum: joinMaths(parts, ' + '), gives});
  return keepAdding(sheet, gives, put);
}

function keepAdding(sheet: Sheet, n: Figure, put: Put): Figure {
  return n.value > 9
    ? addDown(sheet, n, put, say('addAgain', {n: n.value}))
    : n;
}

function addDownBeneath(
  sheet: Sheet,
  n: Figure,
  name: 'addDigits' | 'addClaim',
) {
  const put: Put = value => sheet.put(value, {row: 1, col: n.col, ink: n.ink});
  return addDown(sheet, n, put, say(name, {n: n.value}));
}

/** The first total with a single digit is the answer. */
function putTowardsAnswer(sheet: Sheet, row: number): Put {
  const cell = {...NEEDED, row};
  return answer =>
    answer > 9 ? sheet.put(answer, cell) : sheet.answer({answer}, cell);
}

function layFactors(sheet: Sheet, a: number, b: number): [Figure, Figure] {
  for (const row of [0, 1]) {
    sheet.mark('×', {row, col: 1});
  }
  sheet.slot({row: 1, col: 0});
  sheet.slot({row: 1, col: 2});
  return [
    sheet.given(a, {row: 0, col: 0, ink: 'first'}),
    sheet.given(b, {row: 0, col: 2, ink: 'second'}),
  ];
}

function findNeeded(sheet: Sheet, factors: [Figure, Figure], put: Put) {
  const x = addDownBeneath(sheet, factors[0], 'addDigits');
  const y = addDownBeneath(sheet, factors[1], 'addDigits');
  const gives = put(x.value * y.value);
  sheet.step({text: say('multiplySums'), sum: maths`${x} × ${y}`, gives});
  return keepAdding(sheet, gives, put);
}

export function workDigitSum({
  factors: [a, b],
  wrongClaim: claim,
}: DigitSum): Working {
  const sheet = new Sheet();
  if (b === undefined) {
    const n = sheet.given(a, {...NEEDED, row: 0, ink: 'first'});
    sheet.slot({...NEEDED, row: 1});
    sheet.begin();
    addDown(sheet, n, putTowardsAnswer(sheet, 1), say('addDigits', {n: a}));
    return sheet.finish();
  }

  const factors = layFactors(sheet, a, b);
  sheet.begin();
  const need = findNeeded(sheet, factors, putTowardsAnswer(sheet, 2));
  if (claim !== undefined) {
    sheet.mark('=', {row: 0, col: 3});
    const claimed = sheet.put(claim, {...CLAIM, write: n => `${n}?`});
    const have = addDownBeneath(sheet, claimed, 'addClaim');
    sheet.step({
      text: say('claimFails', {claim, need: need.value, have: have.value}),
      uses: [need, have],
    });
  }
  return sheet.finish();
}

export function workRepair(sum: Repair): Working {
  const sheet = new Sheet();
  const factors = layFactors(sheet, sum.a, sum.b);
  sheet.mark('=', {row: 0, col: 3});
  const claim = sheet.given(sum.claim, {
    ...CLAIM,
    write: () => writeClaim(sum),
  });
  sheet.begin();

  const need = findNeeded(sheet, factors, value => sheet.put(value, NEEDED));
  const have = addDownBeneath(sheet, claim, 'addClaim');
  const marked = {
    ...claim,
    value: digitsOf(sum.claim)[sum.marked]!,
    digits: claim.digits?.slice(sum.marked, sum.marked + 1),
  };
  const moved = marked.value + need.value - have.value;
  const wrap = moved < 1 ? 9 : moved > 9 ? -9 : 0;
  const values = {need: need.value, have: have.value, n: writeNumber(moved)};
  sheet.step({
    text: [
      say(need.value === have.value ? 'markedIsRight' : 'mendMarked', values),
      wrap !== 0 && say(wrap > 0 ? 'wrapUp' : 'wrapDown', values),
    ],
    sum: maths`${marked} + ${need} − ${have}${wrap ? ` ${writeTerm(wrap)}` : ''}`,
    gives: sheet.answer({answer: moved + wrap}, {row: 2, col: CLAIM.col}),
  });
  return sheet.finish();
}
