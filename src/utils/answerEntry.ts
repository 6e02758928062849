import {MAX_ENTRY_LENGTH} from '../config/rules';
import type {EntryKey, ExtraKey} from '../types/keys';
import type {Solution} from '../types/questions';

// An entry is what the keypad has typed: "858", "-9" or, for a division, "58 5".

function edit(entry: string, key: EntryKey): string {
  switch (key) {
    case 'delete':
      return entry.slice(0, -1);
    case 'minus':
      return entry.startsWith('-') ? entry.slice(1) : `-${entry}`;
    case 'remainder':
      return /^\d+$/.test(entry) ? `${entry} ` : entry;
    default:
      return entry.replace(/\b0$/, '') + key;
  }
}

export function applyKey(entry: string, key: EntryKey): string {
  const edited = edit(entry, key);
  return edited.length > MAX_ENTRY_LENGTH ? entry : edited;
}

const SHAPES = {plain: /^\d+$/, minus: /^-?\d+$/, remainder: /^\d+( \d+)?$/};

export function canType(entry: string, extraKey?: ExtraKey): boolean {
  return (
    entry.length <= MAX_ENTRY_LENGTH && SHAPES[extraKey ?? 'plain'].test(entry)
  );
}

export function canSubmit(entry: string): boolean {
  return /\d/.test(entry);
}

/** The form in which an entry is marked and stored. */
export function tidyEntry(entry: string): string {
  return entry === '-0' ? '0' : entry.trimEnd();
}

export function entryOf({answer, remainder, exact = `${answer}`}: Solution) {
  return remainder === undefined ? exact : `${exact} ${remainder}`;
}

/** The form in which an entry is shown: "−9", "58 r 5". */
export function showEntry(entry: string): string {
  return entry === '-0' ? '0' : entry.replace('-', '−').replace(' ', ' r ');
}

/** A remainder of 0 may be left out. */
export function sameEntry(one: string, other: string): boolean {
  const shortest = (entry: string) => tidyEntry(entry).replace(/ 0$/, '');
  return shortest(one) === shortest(other);
}

export function isCorrect(solution: Solution, entry: string): boolean {
  return sameEntry(entry, entryOf(solution));
}
