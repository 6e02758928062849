interface TwoNumbers<Kind> {
  kind: Kind;
  a: number;
  b: number;
}

export type Difference = TwoNumbers<'difference'>;
export type Division = TwoNumbers<'division'>;
/** A square holds its number twice, so every rule for products takes it. */
export type Product = TwoNumbers<'product' | 'square'>;

/** ax + b = c */
export interface Equation extends TwoNumbers<'equation'> {
  c: number;
}

export interface DigitSum {
  kind: 'digitSum';
  factors: [number] | [number, number];
  /** Somebody's wrong answer, to be caught once the digit sum is known. */
  wrongClaim?: number;
}

/** a × b = claim, in which only the digit at index `marked` may be wrong. */
export interface Repair extends TwoNumbers<'repair'> {
  claim: number;
  marked: number;
}

export type Sum =
  Difference | Division | Product | Equation | DigitSum | Repair;
