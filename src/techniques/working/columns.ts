import type {Cell} from '../../types/board';
import type {Ink} from '../../types/text';
import {times} from '../../utils/lists';
import {digitCount, digitsOf, valueOfColumns, writePadded} from '../digits';
import type {SlipAnswers} from '../technique';
import {maths, say, type Figure, type FigureStyle} from './maths';
import type {Sheet} from './sheet';

/** Neighbouring digits differ in colour, so each can be found in a sum. */
export function stripe(index: number): Ink {
  return index % 2 === 0 ? 'first' : 'second';
}

/**
 * Lays out a number of the prompt, a digit to a tile and right-aligned in
 * `length` places. Call the result after `begin` to get the digits: it first
 * fills any empty places with zeros, in a step of its own.
 */
export function layDigits(
  sheet: Sheet,
  n: number,
  length: number,
  styleAt: (index: number) => FigureStyle,
): () => Figure[] {
  const missing = length - digitCount(n);
  const digits = digitsOf(n).map((digit, i) =>
    sheet.given(digit, styleAt(missing + i)),
  );
  return () => {
    const zeros = times(missing, i =>
      sheet.put(0, {...styleAt(i), ink: 'carry'}),
    );
    if (missing > 0) {
      const padded = writePadded(n, length);
      sheet.step({
        text: say('padFront', {n, length, padded}),
        uses: [...zeros, ...digits],
      });
    }
    return [...zeros, ...digits];
  };
}

export function laySlots(sheet: Sheet, count: number, {row, col}: Cell): void {
  times(count, i => sheet.slot({row, col: col + i}));
}

/** Passes each column's excess to the left, a step for each carry. */
export function settleCarries(sheet: Sheet, columns: Figure[]): Figure[] {
  const settled = [...columns];
  for (let i = settled.length - 1; i > 0; i--) {
    const [left, full] = [settled[i - 1]!, settled[i]!];
    if (full.value > 9) {
      [settled[i - 1], settled[i]] = carryLeft(sheet, left, full, 1);
    }
  }
  return settled;
}

/** Cuts `full` down to so many places, and adds the rest to `left`. */
export function carryLeft(
  sheet: Sheet,
  left: Figure,
  full: Figure,
  places: number,
): [Figure, Figure] {
  const write = (n: number) => writePadded(n, places);
  const carry = sheet.badge(Math.floor(full.value / 10 ** places), left);
  const kept = sheet.put(full.value % 10 ** places, {...full, write});
  const raised = sheet.put(left.value + carry.value, left);
  sheet.step({
    text: say('carry', {
      count: places,
      full: full.value,
      kept: write(kept.value),
      carry: carry.value,
    }),
    sum: maths`${left} + ${carry}`,
    gives: raised,
    sends: [kept, carry],
  });
  return [raised, kept];
}

/** Closes the finished parts up into the answer. */
export function readOff(sheet: Sheet, parts: Figure[], remainder?: Figure) {
  const written = parts
    .map(part => (part.write ?? String)(part.value))
    .join('');
  const exact = written.replace(/^0+(?=\d)/, '');
  const uses = remainder ? [...parts, remainder] : parts;
  const {row, col} = parts[0]!;
  sheet.eraseRow(row);
  sheet.step({
    text: [
      exact !== written && say('dropFrontZeros'),
      say(remainder ? 'readDivision' : 'readOff'),
    ],
    uses,
    gives: sheet.answer(
      {answer: Number(exact), exact, remainder: remainder?.value},
      {row, col, span: uses.at(-1)!.col - col + 1},
    ),
  });
  return sheet.finish();
}

export function hasCarry(columns: number[]): boolean {
  return columns.slice(1).some(column => column > 9);
}

export function withCarriesLost(columns: number[]): number {
  return valueOfColumns(columns.map((n, i) => (i === 0 ? n : n % 10)));
}

export function carrySlips(columns: number[]): SlipAnswers {
  return {
    carryLost: withCarriesLost(columns),
    columnWhole: Number(columns.join('')),
  };
}
