import type {Board, Cell, Link, Tile} from '../../types/board';
import type {Solution, Step, Working} from '../../types/questions';
import type {Ink, Phrase} from '../../types/text';
import {entryOf, showEntry} from '../../utils/answerEntry';
import {sortBy} from '../../utils/lists';
import {writeNumber} from '../wording';
import type {Figure, FigureStyle, Maths} from './maths';

export interface StepPlan {
  /** A sentence that is false is left out. */
  text: Phrase | (Phrase | false)[];
  sum?: Maths;
  /** The number that the step makes: the value of `sum`, if there is one. */
  gives?: Figure;
  suffix?: string;
  /** Numbers that the step is about, beside those in `sum`. */
  uses?: Figure[];
  links?: [Figure, Figure][];
  /** A tile, and the badge that sets off from it, as a carry does. */
  sends?: [Figure, Figure];
}

const linkOf = ([from, to]: [Figure, Figure]): Link => [from.id, to.id];

/**
 * The squared paper that a technique works on. Lay the question out and call
 * `begin`; then write numbers, and call `step` to say what was done.
 */
export class Sheet {
  private tiles: Tile[] = [];
  private tilesMade = 0;
  private digitInks: Ink[] = [];
  private opening?: Board;
  private steps: Step[] = [];
  private solution?: Solution;

  /** Writes a number, over whatever the cell held. */
  put(value: number, style: FigureStyle): Figure {
    const text = (style.write ?? writeNumber)(value);
    return {...style, value, id: this.place(text, style)};
  }

  /** Writes a number of the prompt. Call it in the prompt's own order. */
  given(value: number, style: FigureStyle): Figure {
    const shown = (style.write ?? writeNumber)(value).match(/\d/g) ?? [];
    const digits = shown.map(() => this.digitInks.push(style.ink ?? 'ink') - 1);
    return this.put(value, {...style, digits});
  }

  /** Pins a small number to the corner of a cell. */
  badge(value: number, {row, col, span}: Cell, sign = '+'): Figure {
    const write = (n: number) => sign + writeNumber(n);
    return this.put(value, {
      row,
      col,
      span,
      write,
      ink: 'carry',
      look: 'badge',
    });
  }

  answer(solution: Solution, {row, col, span}: Cell): Figure {
    this.solution = solution;
    const write = () => showEntry(entryOf(solution));
    const style = {row, col, span, write, ink: 'good', look: 'answer'} as const;
    return this.put(solution.answer, style);
  }

  mark(sign: string, cell: Cell): void {
    this.place(sign, {...cell, look: 'mark'});
  }

  slot(cell: Cell): void {
    this.place('_', {...cell, look: 'slot'});
  }

  /** Slides a tile to another cell, where `put` can then rewrite it. */
  move({id}: Figure, cell: Cell): void {
    this.tiles = this.tiles.map(t => (t.id === id ? {...t, ...cell} : t));
  }

  erase(...figures: Figure[]): void {
    this.tiles = this.tiles.filter(t => figures.every(({id}) => id !== t.id));
  }

  eraseRow(row: number): void {
    this.tiles = this.tiles.filter(tile => tile.row !== row);
  }

  begin(): void {
    this.opening = {tiles: this.tiles, lit: [], links: [], flights: []};
  }

  step({
    text,
    sum,
    gives,
    suffix,
    uses = [],
    links = [],
    sends,
  }: StepPlan): void {
    const used = [...(sum?.figures ?? []), ...uses];
    const usedIds = [...new Set(used.map(({id}) => id))];
    const sources = usedIds.filter(id => id !== gives?.id);
    const digits = new Set(used.flatMap(figure => figure.digits ?? []));
    this.steps.push({
      text: [text].flat().filter(phrase => phrase !== false),
      calculation: sum &&
        gives && {left: sum.spans, value: gives.value, suffix},
      highlight: sortBy([...digits], index => index),
      partialResult: this.solution ? entryOf(this.solution) : this.bottomRow(),
      board: {
        tiles: this.tiles,
        lit: gives ? [...sources, gives.id] : sources,
        links: links.map(linkOf),
        flights: gives ? sources.map((id): Link => [id, gives.id]) : [],
        sent: sends && linkOf(sends),
      },
    });
  }

  finish(): Working {
    const {solution, opening, digitInks, steps} = this;
    if (!solution || !opening) {
      throw new Error('A working needs both begin() and answer().');
    }
    return {...solution, opening, digitInks, steps};
  }

  private place(text: string, style: FigureStyle): string {
    const {row, col, span, ink = 'ink', look = 'number'} = style;
    const covered = this.tiles.find(
      tile =>
        tile.row === row &&
        tile.col === col &&
        (tile.look === 'badge') === (look === 'badge'),
    );
    const id = covered?.id ?? `t${this.tilesMade++}`;
    this.tiles = [
      ...this.tiles.filter(tile => tile !== covered),
      {id, text, row, col, span, ink, look},
    ];
    return id;
  }

  private bottomRow(): string {
    const row = Math.max(...this.tiles.map(tile => tile.row));
    const tiles = this.tiles.filter(t => t.row === row && t.look !== 'badge');
    return sortBy(tiles, tile => tile.col)
      .map(tile => tile.text)
      .join(' ');
  }
}
