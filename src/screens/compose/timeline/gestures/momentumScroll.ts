import { type SharedValue, withDecay } from 'react-native-reanimated';

import type { NumberRange } from '@/constants/limits';

import { getScrollBeatRange, type ScrollLimits, type Viewport } from '../viewport';

/** In points per second. A slower release leaves the view where it is. */
const MIN_FLING_SPEED = 150;
/** A touch within this time after a fling only stops it. */
const FAST_MOMENTUM_MS = 500;

/** `velocity` is the finger's, in points per second; `value` counts in units of `unitSize` points. */
function startMomentum(
  viewport: Viewport,
  value: SharedValue<number>,
  range: NumberRange,
  velocity: number,
  unitSize: number,
): void {
  'worklet';
  if (Math.abs(velocity) < MIN_FLING_SPEED || range.min === range.max) return;
  const { momentumEndMs } = viewport;
  momentumEndMs.set(Date.now() + FAST_MOMENTUM_MS);
  const config = { velocity: -velocity, velocityFactor: 1 / unitSize };
  value.set(withDecay({ ...config, clamp: [range.min, range.max] }));
}

export function startMomentumX(viewport: Viewport, limits: ScrollLimits, velocityX: number) {
  'worklet';
  const zoom = viewport.pixelsPerBeat.get();
  startMomentum(viewport, viewport.scrollBeat, getScrollBeatRange(limits, zoom), velocityX, zoom);
}

export function startMomentumY(viewport: Viewport, limits: ScrollLimits, velocityY: number) {
  'worklet';
  startMomentum(viewport, viewport.scrollY, { min: 0, max: limits.maxScrollY }, velocityY, 1);
}
