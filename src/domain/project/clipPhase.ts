// The base phase that the engine plays, computed here only to draw a clip's pattern.

import { getSyncedRateHz } from '../music/pulsesPerBeat';
import { getCurveRateHz } from '../patch/rateCurves';
import { getMultiplier } from './rateLane';
import { findPartitionIndex } from './search';
import { convertBeatsToSeconds, convertSecondsToBeats } from './time';
import type { Clip, Project } from './types';

/** Below this change of log rate, the closed form loses precision and the rate is constant. */
const MIN_LOG_RATE_CHANGE = 1e-4;

export type RateContext = Pick<Project, 'tempoBpm' | 'ratePoints'>;

/** The base rate of a clip that follows the tempo; null for any other. */
export function getTempoRateHz(clip: Clip, tempoBpm: number): number | null {
  return clip.pulsesPerBeat === undefined ? null : getSyncedRateHz(clip.pulsesPerBeat, tempoBpm);
}

/** The beat of the patch's time zero. */
export function getOriginBeat(clip: Clip, tempoBpm: number): number {
  return clip.startBeat - convertSecondsToBeats(clip.offsetSeconds, tempoBpm);
}

function getBaseRateHz(clip: Clip, tempoBpm: number, beat: number): number {
  const { rateCurve, baseRateHz } = clip.patch;
  const tempoRateHz = getTempoRateHz(clip, tempoBpm);
  if (tempoRateHz !== null || !rateCurve) return tempoRateHz ?? baseRateHz;
  const seconds = convertBeatsToSeconds(beat - getOriginBeat(clip, tempoBpm), tempoBpm);
  const nextIndex = findPartitionIndex(rateCurve, (point) => point.timeSeconds > seconds);
  return getCurveRateHz(rateCurve.slice(Math.max(0, nextIndex - 1), nextIndex + 1), seconds);
}

/**
 * Integrates an exponential rate times a linear multiplier over a span without breakpoints. Both
 * are sampled at the quarter points, since the multiplier may jump at an end.
 */
function integrateSpan(clip: Clip, context: RateContext, fromBeat: number, toBeat: number): number {
  const { tempoBpm, ratePoints } = context;
  const earlyBeat = fromBeat + (toBeat - fromBeat) / 4;
  const lateBeat = toBeat - (toBeat - fromBeat) / 4;
  const earlyRateHz = getBaseRateHz(clip, tempoBpm, earlyBeat);
  const lateRateHz = getBaseRateHz(clip, tempoBpm, lateBeat);
  const earlyMultiplier = getMultiplier(ratePoints, earlyBeat);
  const lateMultiplier = getMultiplier(ratePoints, lateBeat);

  const cycleCount =
    Math.sqrt(earlyRateHz * lateRateHz) * convertBeatsToSeconds(toBeat - fromBeat, tempoBpm);
  const meanMultiplier = (earlyMultiplier + lateMultiplier) / 2;
  const growth = Math.log(lateRateHz / earlyRateHz);
  if (Math.abs(growth) < MIN_LOG_RATE_CHANGE) return cycleCount * meanMultiplier;
  const meanGain = Math.sinh(growth) / growth;
  const slopeGain = (Math.cosh(growth) - meanGain) / growth;
  return cycleCount * (meanMultiplier * meanGain + (lateMultiplier - earlyMultiplier) * slopeGain);
}

function selectBetween<T>(
  items: readonly T[],
  getBeat: (item: T) => number,
  fromBeat: number,
  toBeat: number,
): number[] {
  const first = findPartitionIndex(items, (item) => getBeat(item) > fromBeat);
  const end = findPartitionIndex(items, (item) => getBeat(item) >= toBeat);
  return items.slice(first, end).map(getBeat);
}

/** The cycles of the clip's base rate from `fromBeat` to `toBeat`; negative if `toBeat` is earlier. */
export function countBaseCycles(
  clip: Clip,
  context: RateContext,
  fromBeat: number,
  toBeat: number,
): number {
  if (toBeat < fromBeat) return -countBaseCycles(clip, context, toBeat, fromBeat);
  const originBeat = getOriginBeat(clip, context.tempoBpm);
  const getCurveBeat = (point: { timeSeconds: number }) =>
    originBeat + convertSecondsToBeats(point.timeSeconds, context.tempoBpm);
  const spanEndBeats = [
    ...selectBetween(context.ratePoints, (point) => point.beat, fromBeat, toBeat),
    ...selectBetween(clip.patch.rateCurve ?? [], getCurveBeat, fromBeat, toBeat),
    toBeat,
  ].sort((a, b) => a - b);

  let cycleCount = 0;
  let spanStartBeat = fromBeat;
  for (const spanEndBeat of spanEndBeats) {
    cycleCount += integrateSpan(clip, context, spanStartBeat, spanEndBeat);
    spanStartBeat = spanEndBeat;
  }
  return cycleCount;
}

export function getBasePhase(clip: Clip, context: RateContext, beat: number): number {
  return countBaseCycles(clip, context, getOriginBeat(clip, context.tempoBpm), beat);
}
