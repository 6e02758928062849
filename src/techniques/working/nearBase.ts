import type {Picture} from '../../types/pictures';
import type {Working} from '../../types/questions';
import type {Product} from '../../types/sums';
import {digitCount, trailingZeros, writePadded} from '../digits';
import type {SlipAnswers} from '../technique';
import {carryLeft, laySlots, readOff} from './columns';
import {maths, say, type Figure} from './maths';
import {movedStrip} from './movedStrip';
import {multiplyInParts} from './multiplyInParts';
import {Sheet} from './sheet';

const LEFT = {row: 2, col: 1};
const RIGHT = {row: 2, col: 2};

export function isNear(base: number, n: number): boolean {
  return Math.abs(n - base) * 10 <= base * 3;
}

/** The gap's value is its size. Only its tile shows which side it lies on. */
function putGap(sheet: Sheet, {value, row, ink}: Figure, base: number) {
  const sign = value < base ? '−' : '+';
  const write = (size: number) => `${sign}${size}`;
  return sheet.put(Math.abs(value - base), {row, col: 2, ink, write});
}

function tellGap(sheet: Sheet, n: Figure, gap: Figure, base: number) {
  const below = n.value < base;
  sheet.step({
    text: say(below ? 'gapBelow' : 'gapAbove', {n: n.value, base}),
    sum: below ? maths`${base} − ${n}` : maths`${n} − ${base}`,
    gives: gap,
  });
}

function borrow(sheet: Sheet, left: Figure, owed: Figure, base: number) {
  const loan = sheet.badge(Math.ceil(owed.value / base), LEFT, '−');
  const worth = sheet.badge(loan.value * base, RIGHT);
  const lowered = sheet.put(left.value - loan.value, LEFT);
  const values = {owed: owed.value, loan: loan.value, worth: worth.value};
  sheet.step({
    text: say('borrow', values),
    sum: maths`${left} − ${loan}`,
    gives: lowered,
    sends: [lowered, worth],
  });
  sheet.erase(loan, worth);
  const rest = sheet.put(worth.value - owed.value, RIGHT);
  sheet.step({
    text: say('payBack', values),
    sum: maths`${worth} − ${owed}`,
    gives: rest,
  });
  return [lowered, rest] as const;
}

/** Makes the right part exactly one digit long for each zero of the base. */
function fitRight(sheet: Sheet, left: Figure, right: Figure, base: number) {
  const places = trailingZeros(base);
  if (right.value >= base) {
    return carryLeft(sheet, left, right, places);
  }
  if (digitCount(right.value) === places) {
    return [left, right];
  }
  const write = (n: number) => writePadded(n, places);
  const padded = sheet.put(right.value, {...RIGHT, write});
  const {value: n} = right;
  sheet.step({
    text: say('padRight', {n, base, places, padded: write(n)}),
    gives: padded,
  });
  return [left, padded];
}

export function workNearBase({kind, a, b}: Product, base: number): Working {
  const isSquare = kind === 'square';
  const sheet = new Sheet();
  const top = sheet.given(a, {row: 0, col: 1, ink: 'first'});
  const under = {row: 1, col: 1, ink: 'second'} as const;
  const bottom = isSquare ? sheet.put(b, under) : sheet.given(b, under);
  sheet.mark('×', {row: 1, col: 0});
  laySlots(sheet, 2, LEFT);
  sheet.begin();

  const topGap = putGap(sheet, top, base);
  if (!isSquare) {
    tellGap(sheet, top, topGap, base);
  }
  const bottomGap = putGap(sheet, bottom, base);
  tellGap(sheet, isSquare ? top : bottom, isSquare ? topGap : bottomGap, base);

  const left = sheet.put(a + b - base, LEFT);
  const way = b < base ? 'Down' : 'Up';
  sheet.step({
    text: say(`${isSquare ? 'again' : 'across'}${way}`, {a, b, base}),
    sum: maths`${top} ${b < base ? '−' : '+'} ${bottomGap}`,
    gives: left,
    links: [[top, bottomGap]],
  });

  const opposite = (a - base) * (b - base) < 0;
  const right = multiplyInParts(
    sheet,
    [topGap, bottomGap],
    {...RIGHT, write: n => `${opposite ? '−' : ''}${n}`},
    say(isSquare ? 'squareGap' : 'multiplyGaps'),
    opposite && say('oppositeSides', {base}),
  );
  const [whole, rest] = opposite
    ? borrow(sheet, left, right, base)
    : [left, right];
  return readOff(sheet, fitRight(sheet, whole, rest, base));
}

/** Whether the right part has to be padded, carried from or borrowed for. */
export function needsFitting({a, b}: Product, base: number): boolean {
  const right = (a - base) * (b - base);
  return right < base / 10 || right >= base;
}

export function nearBaseSlips({a, b}: Product, base: number): SlipAnswers {
  const left = a + b - base;
  const right = (a - base) * (b - base);
  const rest = (a * b) % base;
  return {
    zeroMissing: `${Math.floor((a * b) / base)}${rest}`,
    overflowWhole: right >= base && `${left}${right}`,
    signIgnored: right < 0 && left * base - right,
    borrowUnpaid: right < 0 && left * base + rest,
  };
}

/** For two numbers below the base. */
export function nearBasePicture({a, b}: Product, base: number): Picture {
  return movedStrip(a + b - base, base - b, base - a);
}
