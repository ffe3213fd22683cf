import { TONE_THRESHOLD_HZ } from '@/constants/limits';

import type { Ratio } from '../patch/types';
import { getCommonCycle } from './ratios';

/** From this rate to the threshold, dots give way to the steady ring. */
const BLEND_START_HZ = 10;
const BLEND_STEP_COUNT = 6;
const FLASH_DECAY_SECONDS = 0.09;
/** A fainter flash counts as ended, so that its view is not updated until the next onset. */
const MIN_VISIBLE_INTENSITY = 0.08;
/** The eye cannot follow a finer fade, and each step updates a view. */
const FLASH_STEP_SECONDS = 1 / 30;
const MAX_HAND_TURNS_PER_SECOND = 2;

export interface RingCycle {
  dotCount: number;
  /** One turn of the ring, in cycles of the base rate. */
  baseCycleCount: number;
}

/** One turn is the common cycle. If that needs too many dots, each ring turns on its own. */
export function getRingCycles(ratios: readonly Ratio[]): RingCycle[] {
  const cycle = getCommonCycle(ratios);
  if (!cycle) {
    return ratios.map((ratio) => ({
      dotCount: ratio.numerator,
      baseCycleCount: ratio.denominator,
    }));
  }
  return cycle.pulseCounts.map((dotCount) => ({ dotCount, baseCycleCount: cycle.baseCycleCount }));
}

/** 0 for clear pulses and 1 for a tone, in few steps so that a sweep seldom redraws the rings. */
export function getToneBlend(frequencyHz: number): number {
  const blend = (frequencyHz - BLEND_START_HZ) / (TONE_THRESHOLD_HZ - BLEND_START_HZ);
  return Math.floor(Math.min(1, Math.max(0, blend)) * BLEND_STEP_COUNT) / BLEND_STEP_COUNT;
}

/** Converts a phase or a rate from cycles of the base rate to the ring's pulses. */
function convertToPulses({ dotCount, baseCycleCount }: RingCycle, baseValue: number): number {
  'worklet';
  return (baseValue * dotCount) / baseCycleCount;
}

/** The dot of a ring's latest onset. */
export function getFlashDotIndex(cycle: RingCycle, basePhase: number): number {
  'worklet';
  const pulsePhase = convertToPulses(cycle, Math.max(0, basePhase));
  return Math.floor(pulsePhase) % cycle.dotCount;
}

/** 1 at a ring's onset, and 0 just before the next one. */
export function getFlashIntensity(cycle: RingCycle, basePhase: number, baseRateHz: number): number {
  'worklet';
  // A negative phase is heard before the first onset, because of the output latency.
  if (basePhase < 0) return 0;
  const frequencyHz = convertToPulses(cycle, baseRateHz);
  const periodFraction = convertToPulses(cycle, basePhase) % 1;
  const stepCount = Math.floor(periodFraction / frequencyHz / FLASH_STEP_SECONDS);
  const ageSeconds = stepCount * FLASH_STEP_SECONDS;
  const intensity = Math.exp(-ageSeconds / FLASH_DECAY_SECONDS) * (1 - ageSeconds * frequencyHz);
  return intensity < MIN_VISIBLE_INTENSITY ? 0 : intensity;
}

/** The hand fades out between two and three turns per second. */
export function getHandOpacity(turnsPerSecond: number): number {
  'worklet';
  return Math.min(1, Math.max(0, MAX_HAND_TURNS_PER_SECOND + 1 - turnsPerSecond));
}
