import {
  type SharedValue,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import type { NumberRange } from '@/constants/limits';
import { clamp } from '@/domain/common/math';
import type { BeatRange } from '@/domain/project/types';

/** The space before beat 0, in points, so that a handle there is whole. */
export const LEADING_MARGIN = 8;

const MAX_PIXELS_PER_BEAT = 240;
/** A short project zooms out this far; a long one until it fits. */
const MIN_PIXELS_PER_BEAT = 6;
const INITIAL_PIXELS_PER_BEAT: NumberRange = { min: 17, max: 36 };
/** A longer project opens on its first beats. */
const MAX_INITIAL_BEATS = 40;
/** The share of the view that the whole project fills when it fits. */
const FIT_FRACTION = 0.94;
/** The share of the view that the project still fills when scrolled to its end. */
const END_FRACTION = 0.4;
const REVEAL_MARGIN_FRACTION = 0.15;
const REVEAL_ANIMATION = { duration: 220 };

/** The scroll position and zoom. They live on the UI thread, and React never reads them to draw. */
export interface Viewport {
  /** The beat at the left edge of the lanes. */
  scrollBeat: SharedValue<number>;
  scrollY: SharedValue<number>;
  pixelsPerBeat: SharedValue<number>;
  isPinching: SharedValue<boolean>;
  /** Times on the scale of `Date.now()`: until when a fling is fast, and following is paused. */
  momentumEndMs: SharedValue<number>;
  followResumeMs: SharedValue<number>;
}

export interface ScrollLimits {
  viewWidth: number;
  viewHeight: number;
  lengthBeats: number;
  maxScrollY: number;
}

function getFittingZoom({ viewWidth, lengthBeats }: ScrollLimits): number {
  'worklet';
  return (viewWidth * FIT_FRACTION) / lengthBeats;
}

export function useViewport(limits: ScrollLimits): Viewport {
  const lengthBeats = Math.min(limits.lengthBeats, MAX_INITIAL_BEATS);
  const initialZoom = clamp(getFittingZoom({ ...limits, lengthBeats }), INITIAL_PIXELS_PER_BEAT);
  const scrollBeat = useSharedValue(-LEADING_MARGIN / initialZoom);
  const scrollY = useSharedValue(0);
  const pixelsPerBeat = useSharedValue(initialZoom);
  const isPinching = useSharedValue(false);
  const momentumEndMs = useSharedValue(0);
  const followResumeMs = useSharedValue(0);
  return { scrollBeat, scrollY, pixelsPerBeat, isPinching, momentumEndMs, followResumeMs };
}

/** Moves a view up and down with the lanes. */
export function useScrollYStyle({ scrollY }: Viewport) {
  return useAnimatedStyle(() => ({ transform: [{ translateY: -scrollY.get() }] }));
}

export function getBeatX(viewport: Viewport, beat: number): number {
  'worklet';
  return (beat - viewport.scrollBeat.get()) * viewport.pixelsPerBeat.get();
}

export function getBeatAtX(viewport: Viewport, x: number): number {
  'worklet';
  return viewport.scrollBeat.get() + x / viewport.pixelsPerBeat.get();
}

export function getScrollBeatRange(limits: ScrollLimits, pixelsPerBeat: number): NumberRange {
  'worklet';
  const min = -LEADING_MARGIN / pixelsPerBeat;
  const endScrollBeat = limits.lengthBeats - (limits.viewWidth * END_FRACTION) / pixelsPerBeat;
  return { min, max: Math.max(min, endScrollBeat) };
}

/** Scrolls by a distance in points, within the limits. */
export function scrollBy(viewport: Viewport, limits: ScrollLimits, x: number, y: number): void {
  'worklet';
  const beatRange = getScrollBeatRange(limits, viewport.pixelsPerBeat.get());
  viewport.scrollBeat.set(clamp(getBeatAtX(viewport, x), beatRange));
  viewport.scrollY.set(clamp(viewport.scrollY.get() + y, { min: 0, max: limits.maxScrollY }));
}

/** Multiplies the zoom by `factor`, keeping the beat at `focalX` in place. */
export function zoomBy(viewport: Viewport, limits: ScrollLimits, factor: number, focalX: number) {
  'worklet';
  const focalBeat = getBeatAtX(viewport, focalX);
  const min = Math.min(MIN_PIXELS_PER_BEAT, getFittingZoom(limits));
  const zoom = clamp(viewport.pixelsPerBeat.get() * factor, { min, max: MAX_PIXELS_PER_BEAT });
  viewport.pixelsPerBeat.set(zoom);
  viewport.scrollBeat.set(clamp(focalBeat - focalX / zoom, getScrollBeatRange(limits, zoom)));
}

export function zoomToFit(viewport: Viewport, limits: ScrollLimits): void {
  'worklet';
  const zoom = Math.min(getFittingZoom(limits), MAX_PIXELS_PER_BEAT);
  viewport.pixelsPerBeat.set(zoom);
  viewport.scrollBeat.set(-LEADING_MARGIN / zoom);
}

function settleValue(value: SharedValue<number>, range: NumberRange): void {
  'worklet';
  const target = clamp(value.get(), range);
  if (target !== value.get()) value.set(withTiming(target, REVEAL_ANIMATION));
}

/** Returns the view to within limits that have shrunk. */
export function settleScroll(viewport: Viewport, limits: ScrollLimits): void {
  'worklet';
  settleValue(viewport.scrollBeat, getScrollBeatRange(limits, viewport.pixelsPerBeat.get()));
  settleValue(viewport.scrollY, { min: 0, max: limits.maxScrollY });
}

/** Scrolls to the start of `range` if no part of it is in view. */
export function revealBeats(viewport: Viewport, limits: ScrollLimits, range: BeatRange): void {
  'worklet';
  const { startBeat, endBeat } = range;
  const isInView =
    getBeatX(viewport, endBeat) > 0 &&
    getBeatX(viewport, startBeat) < limits.viewWidth - LEADING_MARGIN;
  if (isInView) return;
  const zoom = viewport.pixelsPerBeat.get();
  const scrollBeat = startBeat - (limits.viewWidth * REVEAL_MARGIN_FRACTION) / zoom;
  const targetBeat = clamp(scrollBeat, getScrollBeatRange(limits, zoom));
  viewport.scrollBeat.set(withTiming(targetBeat, REVEAL_ANIMATION));
}

/** Scrolls as little as brings the lane coordinates from `top` to `bottom` into view. */
export function revealRows(viewport: Viewport, limits: ScrollLimits, top: number, bottom: number) {
  'worklet';
  const scrollY = clamp(viewport.scrollY.get(), { min: bottom - limits.viewHeight, max: top });
  const targetY = clamp(scrollY, { min: 0, max: limits.maxScrollY });
  viewport.scrollY.set(withTiming(targetY, REVEAL_ANIMATION));
}
