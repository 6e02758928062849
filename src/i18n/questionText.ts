import type {TFunction} from 'i18next';
import type {Calculation, Question, Step, Wording} from '../types/questions';
import type {Phrase, Span} from '../types/text';
import {entryOf, showEntry} from '../utils/answerEntry';

export function sentences(t: TFunction, phrases: Phrase[]): string {
  return phrases.map(({key, values}) => t(key, values)).join(' ');
}

export function promptText(t: TFunction, {lead, prompt}: Wording): string {
  return lead ? `${t(lead)} ${prompt}` : prompt;
}

export function answerText(question: Question): string {
  return showEntry(entryOf(question));
}

/** The prompt with its answer: "78 × 11 = 858". */
export function solvedSpans(t: TFunction, question: Question): Span[] {
  const {kind} = question.sum;
  const joint =
    kind === 'equation' ? ', x = ' : kind === 'repair' ? ': ' : ' = ';
  return [
    {text: promptText(t, question) + joint},
    {text: answerText(question), ink: 'good'},
  ];
}

/** How the working stands after so many steps. */
export function partialText(question: Question, shown: number): string {
  const partial = question.steps[shown - 1]?.partialResult ?? question.prompt;
  return shown === question.steps.length ? showEntry(partial) : partial;
}

export function calculationSpans({
  left,
  value,
  suffix = '',
}: Calculation): Span[] {
  const result = showEntry(`${value}`) + suffix;
  return [...left, {text: ' = '}, {text: result, ink: 'good'}];
}

export function plainText(spans: Span[]): string {
  return spans.map(span => span.text).join('');
}

export function stepText(t: TFunction, {text, calculation}: Step): string {
  const told = sentences(t, text);
  return calculation
    ? `${told} ${plainText(calculationSpans(calculation))}`
    : told;
}

/** A whole question, for a screen reader. */
export function askingText(t: TFunction, question: Wording): string {
  const instruction = question.instruction ? ` ${t(question.instruction)}` : '';
  return `${promptText(t, question)}.${instruction}`;
}

/** The latest of so many steps, with the working so far, for a screen reader. */
export function toldStep(
  t: TFunction,
  question: Question,
  shown: number,
): string {
  const step = stepText(t, question.steps[shown - 1]!).replace(/[\d½]$/, '$&.');
  return `${step} ${t('learn.board', {sofar: partialText(question, shown)})}`;
}

const SPOKEN_SIGNS = [
  [/ r /g, 'remainder'],
  [/_/g, 'blank'],
  [/²/g, 'squared'],
  [/½/g, 'andAHalf'],
  [/×/g, 'times'],
  [/÷/g, 'dividedBy'],
  [/−/g, 'minus'],
  [/\+/g, 'plus'],
  [/[=] \?/g, 'equalsWhat'],
  [/[=]/g, 'equals'],
] as const;

/** Screen readers skip signs or misname them, so they are given as words. */
export function spoken(t: TFunction, text: string): string {
  const parted = text
    .replace(/([\d_]) (\| |(?=[\d_]))/g, '$1, ')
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
