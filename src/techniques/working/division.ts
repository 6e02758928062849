import type {Cell} from '../../types/board';
import type {Division} from '../../types/sums';
import {times} from '../../utils/lists';
import {digitCount} from '../digits';
import {layDigits, stripe} from './columns';
import {maths, say, type Figure} from './maths';
import type {Sheet} from './sheet';

/**
 * Lays out the dividend with a slot under each digit. The last slot stands
 * apart, with room before it for the remainder's mark.
 */
export function layShortDivision(sheet: Sheet, {a, b}: Division) {
  const length = Math.max(2, digitCount(a));
  const colOf = (i: number) => (i === length - 1 ? length : i);
  const padDigits = layDigits(sheet, a, length, i => ({
    row: 0,
    col: colOf(i),
    ink: stripe(i),
  }));
  sheet.mark(`÷ ${b}`, {row: 0, col: length + 1});
  times(length, i => sheet.slot({row: 1, col: colOf(i)}));
  const markCell: Cell = {row: 1, col: length - 1};
  return {padDigits, markCell};
}

/** Moves `count` whole divisors out of the remainder and into the quotient. */
export function moveDivisors(
  sheet: Sheet,
  [quotient, remainder]: [Figure, Figure],
  divisor: number,
  count: number,
): [Figure, Figure] {
  const values = {count, divisor, remainder: remainder.value};
  const reduced = sheet.put(remainder.value - count * divisor, remainder);
  const extra = sheet.badge(count, quotient);
  sheet.step({
    text: say('takeDivisorOut', values),
    sum: maths`${remainder} − ${count > 1 ? `${count} × ` : ''}${divisor}`,
    gives: reduced,
    sends: [reduced, extra],
  });
  sheet.erase(extra);
  const raised = sheet.put(quotient.value + count, quotient);
  sheet.step({
    text: say('raiseQuotient', values),
    sum: maths`${quotient} + ${extra}`,
    gives: raised,
  });
  return [raised, reduced];
}
