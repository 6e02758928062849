import type {Difference, Division, Product, Sum} from '../types/sums';

export function difference(a: number, b: number): Difference {
  return {kind: 'difference', a, b};
}

export function division(a: number, b: number): Division {
  return {kind: 'division', a, b};
}

export function product(a: number, b: number): Product {
  return {kind: 'product', a, b};
}

export function square(n: number): Product {
  return {kind: 'square', a: n, b: n};
}

export function isProduct(sum: Sum): sum is Product {
  return sum.kind === 'product' || sum.kind === 'square';
}

/** A product turned whichever way round suits a technique. */
export function fitProduct(
  sum: Sum,
  suits: (a: number, b: number) => boolean,
): Product | null {
  if (!isProduct(sum) || sum.a === 0 || sum.b === 0) {
    return null;
  }
  const bothWays = [product(sum.a, sum.b), product(sum.b, sum.a)];
  return bothWays.find(({a, b}) => suits(a, b)) ?? null;
}

export function fitSquare(
  sum: Sum,
  suits: (n: number) => boolean,
): Product | null {
  const fitted = fitProduct(sum, (a, b) => a === b && suits(a));
  return fitted && square(fitted.a);
}

export function fitDivision(
  sum: Sum,
  suits: (divisor: number) => boolean,
): Division | null {
  return sum.kind === 'division' && sum.a > 0 && suits(sum.b) ? sum : null;
}
