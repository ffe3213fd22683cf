import { MULTIPLIER_RANGE } from '@/constants/limits';
import { MIN_TOUCH_SIZE } from '@/constants/tokens';
import { clamp } from '@/domain/common/math';
import type { Size } from '@/hooks/useContainerSize';

export const RULER_HEIGHT = MIN_TOUCH_SIZE;
/** The space between a clip and the edges of its lane. */
export const CLIP_INSET = 6;
export const CLIP_RADIUS = 7;

const MIN_WIDTH_WITH_WIDE_HEADERS = 600;
/** A narrow header stacks the name, the knobs, and mute and solo; a wide one has two columns. */
const NARROW = {
  headerWidth: 100,
  laneHeight: { min: 116, max: 116 },
  rateLaneHeight: { min: 124, max: 168 },
};
const WIDE = {
  headerWidth: 204,
  laneHeight: { min: 72, max: 148 },
  rateLaneHeight: { min: 124, max: 240 },
};
const RATE_LANE_INSET = 12;
const LOG_MULTIPLIER_SPAN = Math.log(MULTIPLIER_RANGE.max / MULTIPLIER_RANGE.min);

/** In points. Lane coordinates start below the ruler and scroll vertically. */
export interface TimelineLayout {
  hasWideHeaders: boolean;
  headerWidth: number;
  /** The visible part of the lanes. */
  viewWidth: number;
  viewHeight: number;
  trackCount: number;
  laneHeight: number;
  clipHeight: number;
  rateLaneTop: number;
  rateLaneHeight: number;
  contentHeight: number;
}

export function getTimelineLayout(size: Size, trackCount: number): TimelineLayout {
  const hasWideHeaders = size.width >= MIN_WIDTH_WITH_WIDE_HEADERS;
  const metrics = hasWideHeaders ? WIDE : NARROW;
  const viewHeight = size.height - RULER_HEIGHT;
  const fittingHeight = Math.floor(
    (viewHeight - metrics.rateLaneHeight.min) / Math.max(1, trackCount),
  );
  const laneHeight = clamp(fittingHeight, metrics.laneHeight);
  const rateLaneTop = trackCount * laneHeight;
  const rateLaneHeight = clamp(viewHeight - rateLaneTop, metrics.rateLaneHeight);
  return {
    hasWideHeaders,
    headerWidth: metrics.headerWidth,
    viewWidth: size.width - metrics.headerWidth,
    viewHeight,
    trackCount,
    laneHeight,
    clipHeight: laneHeight - 2 * CLIP_INSET,
    rateLaneTop,
    rateLaneHeight,
    contentHeight: rateLaneTop + rateLaneHeight,
  };
}

/** The rate lane is logarithmic, so that every octave has the same height. */
export function getMultiplierY(multiplier: number, rateLaneHeight: number): number {
  'worklet';
  const fraction = Math.log(MULTIPLIER_RANGE.max / multiplier) / LOG_MULTIPLIER_SPAN;
  return RATE_LANE_INSET + fraction * (rateLaneHeight - 2 * RATE_LANE_INSET);
}

export function getMultiplierAtY(y: number, rateLaneHeight: number): number {
  'worklet';
  const fraction = (y - RATE_LANE_INSET) / (rateLaneHeight - 2 * RATE_LANE_INSET);
  return clamp(MULTIPLIER_RANGE.max / Math.exp(fraction * LOG_MULTIPLIER_SPAN), MULTIPLIER_RANGE);
}
