import { RATE_RANGE_HZ, TONE_THRESHOLD_HZ } from '@/constants/limits';

import { clamp } from '../common/math';

const OCTAVE_COUNT = Math.log2(RATE_RANGE_HZ.max / RATE_RANGE_HZ.min);

/** Rates that a drag snaps to: round pulse rates, the threshold, and the octaves of A. */
export const RATE_DETENTS_HZ = [0.5, 1, 2, 3, 4, 8, TONE_THRESHOLD_HZ, 55, 110, 220, 440, 880];

/** The rate's position on the logarithmic control, 0–1. */
export function getRatePosition(rateHz: number): number {
  'worklet';
  return Math.log2(clamp(rateHz, RATE_RANGE_HZ) / RATE_RANGE_HZ.min) / OCTAVE_COUNT;
}

/** The rate at `position`, to three digits, or the detent within `snapDistance` of it. */
export function getRateAtPosition(position: number, snapDistance: number): number {
  'worklet';
  const detentHz = RATE_DETENTS_HZ.find(
    (candidateHz) => Math.abs(getRatePosition(candidateHz) - position) < snapDistance,
  );
  const rateHz = RATE_RANGE_HZ.min * 2 ** (position * OCTAVE_COUNT);
  return detentHz ?? clamp(Number(rateHz.toPrecision(3)), RATE_RANGE_HZ);
}
