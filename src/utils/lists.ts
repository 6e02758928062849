export function total(numbers: readonly number[]): number {
  return numbers.reduce((sum, n) => sum + n, 0);
}

export function mean(numbers: readonly number[]): number {
  return total(numbers) / numbers.length;
}

export function times<T>(count: number, make: (index: number) => T): T[] {
  return Array.from({length: count}, (_, index) => make(index));
}

export function recordOf<Key extends string, Value>(
  keys: readonly Key[],
  valueOf: (key: Key, index: number) => Value,
): Record<Key, Value> {
  return Object.fromEntries(
    keys.map((key, index) => [key, valueOf(key, index)]),
  ) as Record<Key, Value>;
}

/** Lowest first. Ties keep their order. */
export function sortBy<T>(items: readonly T[], rank: (item: T) => number): T[] {
  return items
    .map((item, index) => ({item, index, rank: rank(item)}))
    .sort((one, other) => one.rank - other.rank || one.index - other.index)
    .map(({item}) => item);
}
