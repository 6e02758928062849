/** With zeros in front, to fill so many places. */
export function writePadded(n: number, places: number): string {
  return `${n}`.padStart(places, '0');
}

export function digitsOf(n: number, length = 1): number[] {
  return [...writePadded(n, length)].map(Number);
}

export function digitCount(n: number): number {
  return `${n}`.length;
}

export function trailingZeros(n: number): number {
  return n > 0 && n % 10 === 0 ? 1 + trailingZeros(n / 10) : 0;
}

export function withoutZeros(n: number): number {
  return n / 10 ** trailingZeros(n);
}

/** 407 gives 400 and 7. */
export function placeValues(n: number): number[] {
  return digitsOf(n)
    .map((digit, i, {length}) => digit * 10 ** (length - 1 - i))
    .filter(part => part > 0);
}

/** The number that columns stand for once they have carried: 7|15|8 is 858. */
export function valueOfColumns(columns: number[]): number {
  return columns.reduce((total, column) => total * 10 + column, 0);
}
