import type {TFunction} from 'i18next';
import type {Calculation, Step, Wording} from '../types/questions';
import type {Phrase} from '../types/text';
import {showEntry} from '../utils/answerEntry';

export function sentences(t: TFunction, phrases: Phrase[]): string {
  return phrases.map(({key, values}) => t(key, values)).join(' ');
}

export function promptText(t: TFunction, {lead, prompt}: Wording): string {
  return lead ? `${t(lead)} ${prompt}` : prompt;
}

export function calculationText({left, value, suffix = ''}: Calculation) {
  const sum = left.map(span => span.text).join('');
  return `${sum} = ${showEntry(`${value}`)}${suffix}`;
}

export function stepText(t: TFunction, {text, calculation}: Step): string {
  const told = sentences(t, text);
  return calculation ? `${told} ${calculationText(calculation)}` : told;
}

/** Maths is the same in every language, but for the mark of a remainder. */
export function localMaths(t: TFunction, maths: string): string {
  return maths.replace(/\br\b/, () => t('maths.remainderMark'));
}

const SPOKEN_SIGNS = [
  [/\br\b/g, 'remainder'],
  [/_/g, 'blank'],
  [/²/g, 'squared'],
  [/½/g, 'andAHalf'],
  [/×/g, 'times'],
  [/÷/g, 'dividedBy'],
  [/−/g, 'minus'],
  [/\+/g, 'plus'],
  [/= \?/g, 'equalsWhat'],
  [/=/g, 'equals'],
] as const;

/** Screen readers skip signs or misname them, so they are given as words. */
export function spoken(t: TFunction, text: string): string {
  const parted = text
    .replace(/([\d_]) (?=[\d_])/g, '$1, ')
    .replace(/(\d*)\[(\d)\](\d*)/, (_, before, digit, after) =>
      t('maths.marked', {
        n: before + digit + after,
        place: before.length + 1,
        digit,
      }),
    );
  return SPOKEN_SIGNS.reduce(
    (sofar, [sign, word]) =>
      sofar.replace(sign, () => ` ${t(`maths.${word}`)} `),
    parted,
  )
    .replace(/ +(?=[ ,.])/g, '')
    .trim();
}
