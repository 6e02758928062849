import type {Phrase} from '../../types/text';
import {placeValues, withoutZeros} from '../digits';
import {maths, say, type Figure, type FigureStyle} from './maths';
import type {Sheet} from './sheet';

/** A times-table fact, or near enough to be done in one go. */
function isEasy(a: number, b: number): boolean {
  const small = Math.min(withoutZeros(a), withoutZeros(b));
  const large = Math.max(withoutZeros(a), withoutZeros(b));
  return small <= 1 || large <= 12 || (small < 10 && large <= 25);
}

/** Multiplies in one step if that is easy, and otherwise place by place. */
export function multiplyInParts(
  sheet: Sheet,
  [a, b]: [Figure, Figure],
  style: FigureStyle,
  ...text: (Phrase | false)[]
): Figure {
  if (isEasy(a.value, b.value)) {
    const result = sheet.put(a.value * b.value, style);
    sheet.step({
      text,
      sum: maths`${a} × ${b}`,
      gives: result,
      links: a.col === b.col ? [[a, b]] : [],
    });
    return result;
  }

  const [whole, split] = withoutZeros(b.value) < 10 ? [b, a] : [a, b];
  const parts = placeValues(split.value);
  const byPart = (value: number) => maths`${whole} × ${{...split, value}}`;
  const [first = 0, ...rest] = parts;

  let sofar = sheet.put(whole.value * first, style);
  sheet.step({
    text: [
      ...text,
      say('splitFactor', {n: split.value, parts: parts.join(' + '), first}),
    ],
    sum: byPart(first),
    gives: sofar,
  });
  for (const part of rest) {
    const more = sheet.badge(whole.value * part, style);
    sheet.step({text: say('nextPart', {part}), sum: byPart(part), gives: more});
    sheet.erase(more);
    const sum = maths`${sofar} + ${more}`;
    sofar = sheet.put(sofar.value + more.value, style);
    sheet.step({text: say('addPart'), sum, gives: sofar});
  }
  return sofar;
}
