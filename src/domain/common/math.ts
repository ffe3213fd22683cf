import type { NumberRange } from '@/constants/limits';

export function clamp(value: number, range: NumberRange): number {
  'worklet';
  return Math.min(range.max, Math.max(range.min, value));
}

export function isInRange(value: number, range: NumberRange): boolean {
  return value >= range.min && value <= range.max;
}

/** Rounds to a multiple of `step`, without binary noise such as 0.30000000000000004, and never to -0. */
export function roundToStep(value: number, step: number): number {
  'worklet';
  return Number((Math.round(value / step) * step).toFixed(9)) + 0;
}

export function getGreatestCommonDivisor(a: number, b: number): number {
  return b === 0 ? a : getGreatestCommonDivisor(b, a % b);
}

export function getLeastCommonMultiple(a: number, b: number): number {
  return (a / getGreatestCommonDivisor(a, b)) * b;
}
