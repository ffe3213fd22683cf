import simplify from 'simplify-js';

import { MAX_DURATION_SECONDS, MAX_RATE_POINT_COUNT, RATE_RANGE_HZ } from '@/constants/limits';

import { clamp } from '../common/math';
import { isTone } from '../music/rates';
import type { RateCurvePoint } from './types';

export const GLIDE_DURATION_SECONDS = 8;
const GLIDE_TONE_MAX_HZ = 220;
const GLIDE_PULSE_MIN_HZ = 2;

/** The largest deviation of a simplified recording, in octaves or seconds. */
const SIMPLIFY_TOLERANCE = 0.02;
/** A longer pause between two movements is recorded as a held rate, not as a slow ramp. */
const MAX_RAMP_SECONDS = 0.12;
const STEP_SECONDS = 0.02;
const MIN_POINT_SPACING_SECONDS = 0.001;

/** Interpolates exponentially, and holds the first and last rates. `curve` is not empty. */
export function getCurveRateHz(curve: readonly RateCurvePoint[], timeSeconds: number): number {
  const nextIndex = curve.findIndex((point) => point.timeSeconds > timeSeconds);
  const next = curve[nextIndex];
  const previous = curve[nextIndex - 1];
  if (!next) return curve.at(-1)?.rateHz ?? NaN;
  if (!previous) return next.rateHz;
  const progress = (timeSeconds - previous.timeSeconds) / (next.timeSeconds - previous.timeSeconds);
  return previous.rateHz * (next.rateHz / previous.rateHz) ** progress;
}

/** Whole octaves away: 110–220 Hz from a pulse, 2–4 Hz from a tone. */
export function getGlideTargetHz(rateHz: number): number {
  const octaveCount = isTone(rateHz)
    ? Math.ceil(Math.log2(GLIDE_PULSE_MIN_HZ / rateHz))
    : Math.floor(Math.log2(GLIDE_TONE_MAX_HZ / rateHz));
  return rateHz * 2 ** octaveCount;
}

export function createGlide(fromHz: number, toHz: number): RateCurvePoint[] {
  return [
    { timeSeconds: 0, rateHz: fromHz },
    { timeSeconds: GLIDE_DURATION_SECONDS, rateHz: toHz },
  ];
}

/** Collects rate movements and turns them into a rate curve. */
export class RateRecorder {
  private readonly points: RateCurvePoint[] = [];
  private lastPoint: RateCurvePoint;

  constructor(initialRateHz: number) {
    this.lastPoint = { timeSeconds: 0, rateHz: initialRateHz };
    this.points.push(this.lastPoint);
  }

  /** Records a continuous change from the previous point, such as a glide. */
  rampTo(timeSeconds: number, rateHz: number): void {
    const earliestSeconds = this.lastPoint.timeSeconds + MIN_POINT_SPACING_SECONDS;
    this.lastPoint = { timeSeconds: Math.max(timeSeconds, earliestSeconds), rateHz };
    this.points.push(this.lastPoint);
  }

  /** Records a movement of the rate control. */
  moveTo(timeSeconds: number, rateHz: number): void {
    if (timeSeconds - this.lastPoint.timeSeconds > MAX_RAMP_SECONDS) {
      this.rampTo(timeSeconds - STEP_SECONDS, this.lastPoint.rateHz);
    }
    this.rampTo(timeSeconds, rateHz);
  }

  /** Returns the simplified curve, or null if the rate never moved. */
  createCurve(): RateCurvePoint[] | null {
    const points = this.points.filter((point) => point.timeSeconds <= MAX_DURATION_SECONDS);
    if (new Set(points.map((point) => point.rateHz)).size === 1) return null;

    const coordinates = points.map(({ timeSeconds, rateHz }) => ({
      x: timeSeconds,
      y: Math.log2(rateHz),
    }));
    let tolerance = SIMPLIFY_TOLERANCE;
    let simplified = simplify(coordinates, tolerance, true);
    while (simplified.length > MAX_RATE_POINT_COUNT) {
      tolerance *= 2;
      simplified = simplify(coordinates, tolerance, true);
    }
    return simplified.map(({ x, y }) => ({
      timeSeconds: x,
      rateHz: clamp(Number((2 ** y).toPrecision(10)), RATE_RANGE_HZ),
    }));
  }
}
