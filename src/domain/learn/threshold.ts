import type { NumberRange } from '@/constants/limits';

import { createPatch } from '../patch/patches';
import { expandTemplate } from '../patch/templates';
import type { Patch } from '../patch/types';

/** Everyone hears pulses at the bottom of this range and a pitch at the top. */
const SWEEP_RANGE_HZ: NumberRange = { min: 8, max: 100 };
export const TYPICAL_THRESHOLD_RANGE_HZ: NumberRange = { min: 20, max: 40 };
/** The sweep passes this after about a second. An earlier tap is a repeat of the one on Start. */
export const MIN_MARKED_RATE_HZ = 9;
/** Slow enough that a reaction time of 0.3 s moves the result by about 3%. */
const SWEEP_DURATION_SECONDS = 24;

export const SWEEP_PATCH: Patch = createPatch(
  expandTemplate('Sweep', {
    rateHz: SWEEP_RANGE_HZ.min,
    glide: { startSeconds: 0, endSeconds: SWEEP_DURATION_SECONDS, toHz: SWEEP_RANGE_HZ.max },
    numerators: [1],
  }),
);

export function createSteadyPatch(rateHz: number): Patch {
  return createPatch(expandTemplate('Threshold', { rateHz, numerators: [1] }));
}

/** Where `rateHz` lies on the sweep's logarithmic scale, 0–1. */
export function getSweepPosition(rateHz: number): number {
  const { min, max } = SWEEP_RANGE_HZ;
  return Math.log(rateHz / min) / Math.log(max / min);
}
