import type {Cell, TileLook} from '../../types/board';
import type {Ink, Phrase, Span, TextKey} from '../../types/text';
import {writeNumber} from '../wording';

export interface FigureStyle extends Cell {
  ink?: Ink;
  look?: TileLook;
  /** How the tile shows its value, if not plainly: "−7", "06", "4x". */
  write?: (value: number) => string;
  /** Which digits of the prompt it stands for. */
  digits?: number[];
}

/** A number on the board, which later steps can calculate with. */
export interface Figure extends FigureStyle {
  id: string;
  value: number;
}

export interface Maths {
  spans: Span[];
  figures: Figure[];
}

type Part = Figure | Maths | number | string;

function mathsOf(part: Part): Maths {
  if (typeof part !== 'object') {
    return {spans: part === '' ? [] : [{text: `${part}`}], figures: []};
  }
  return 'spans' in part
    ? part
    : {
        spans: [{text: writeNumber(part.value), ink: part.ink}],
        figures: [part],
      };
}

export function joinMaths(parts: Part[], sign = ''): Maths {
  const all = parts
    .flatMap(part => [sign, part])
    .slice(1)
    .map(mathsOf);
  return {
    spans: all.flatMap(({spans}) => spans),
    figures: all.flatMap(({figures}) => figures),
  };
}

/** A small sum whose numbers keep their colours and know their tiles. */
export function maths(strings: TemplateStringsArray, ...parts: Part[]): Maths {
  return joinMaths(strings.flatMap((text, i) => [text, parts[i] ?? '']));
}

type StepName<Key = TextKey> = Key extends `steps.${infer Name}` ? Name : never;

export function say(name: StepName, values?: Phrase['values']): Phrase {
  return {key: `steps.${name}`, values};
}
