import type { NumberRange } from '@/constants/limits';

import { createPatch } from '../patch/patches';
import { getCurveRateHz } from '../patch/rateCurves';
import { expandRecipe } from '../patch/recipes';
import type { Patch } from '../patch/types';

/** Everyone hears pulses at the bottom of this range and a pitch at the top. */
export const SWEEP_RANGE_HZ: NumberRange = { min: 8, max: 100 };
export const TYPICAL_THRESHOLD_RANGE_HZ: NumberRange = { min: 20, max: 40 };
/** Slow enough that a reaction time of 0.3 s moves the result by about 3%. */
export const SWEEP_DURATION_SECONDS = 24;

const SWEEP_CURVE = [
  { timeSeconds: 0, rateHz: SWEEP_RANGE_HZ.min },
  { timeSeconds: SWEEP_DURATION_SECONDS, rateHz: SWEEP_RANGE_HZ.max },
];

export function createSteadyPatch(rateHz: number): Patch {
  return createPatch(expandRecipe('Your threshold', { rateHz, numerators: [1] }));
}

export const SWEEP_PATCH: Patch = {
  ...createSteadyPatch(SWEEP_RANGE_HZ.min),
  rateCurve: SWEEP_CURVE,
};

/** The rate that sounds `positionSeconds` into the sweep, in whole hertz. */
export function getSweepRateHz(positionSeconds: number): number {
  return Math.round(getCurveRateHz(SWEEP_CURVE, positionSeconds));
}

/** Where `rateHz` lies on the sweep's logarithmic scale, 0–1. */
export function getSweepPosition(rateHz: number): number {
  const { min, max } = SWEEP_RANGE_HZ;
  return Math.log(rateHz / min) / Math.log(max / min);
}
