/** In teaching order: passing one test unlocks the next. */
export const TECHNIQUE_IDS = [
  'subtract-from-power-of-ten',
  'multiply-by-11',
  'multiply-by-5',
  'square-ending-in-5',
  'square-near-base',
  'multiply-near-100',
  'multiply-near-1000',
  'crosswise-two-digit',
  'crosswise-three-digit',
  'divide-by-9',
  'divide-by-5',
  'divide-near-base',
  'digit-sum-check',
  'double-and-halve',
  'linear-equations',
  'complement-subtraction',
] as const;
export type TechniqueId = (typeof TECHNIQUE_IDS)[number];

export const LEVELS = ['warm-up', 'standard', 'stretch'] as const;
export type Level = (typeof LEVELS)[number];

export const SLIP_IDS = ['swappedDigits', 'carryLost'] as const;
export type SlipId = (typeof SLIP_IDS)[number];
