import type {TechniqueId} from '../types/curriculum';
import {complementSubtraction} from './methods/complementSubtraction';
import {crosswiseThreeDigit} from './methods/crosswiseThreeDigit';
import {crosswiseTwoDigit} from './methods/crosswiseTwoDigit';
import {digitSumCheck} from './methods/digitSumCheck';
import {divideBy5} from './methods/divideBy5';
import {divideBy9} from './methods/divideBy9';
import {divideNearBase} from './methods/divideNearBase';
import {doubleAndHalve} from './methods/doubleAndHalve';
import {linearEquations} from './methods/linearEquations';
import {multiplyBy11} from './methods/multiplyBy11';
import {multiplyBy5} from './methods/multiplyBy5';
import {multiplyNear100, multiplyNear1000} from './methods/multiplyNearBase';
import {squareEndingIn5} from './methods/squareEndingIn5';
import {squareNearBase} from './methods/squareNearBase';
import {subtractFromPowerOfTen} from './methods/subtractFromPowerOfTen';
import type {Technique} from './technique';

export const TECHNIQUES: Record<TechniqueId, Technique> = {
  'subtract-from-power-of-ten': subtractFromPowerOfTen,
  'multiply-by-11': multiplyBy11,
  'multiply-by-5': multiplyBy5,
  'square-ending-in-5': squareEndingIn5,
  'square-near-base': squareNearBase,
  'multiply-near-100': multiplyNear100,
  'multiply-near-1000': multiplyNear1000,
  'crosswise-two-digit': crosswiseTwoDigit,
  'crosswise-three-digit': crosswiseThreeDigit,
  'divide-by-9': divideBy9,
  'divide-by-5': divideBy5,
  'divide-near-base': divideNearBase,
  'digit-sum-check': digitSumCheck,
  'double-and-halve': doubleAndHalve,
  'linear-equations': linearEquations,
  'complement-subtraction': complementSubtraction,
};
