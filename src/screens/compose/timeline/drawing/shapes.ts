// SVG path data. Shapes are cut off just outside the drawing, so that their coordinates stay small
// however long a clip is.

import { clamp } from '@/domain/common/math';

const OVERDRAW = 16;
const FADE_SEGMENT_WIDTH = 3;
const FADE_SEGMENT_COUNT_RANGE = { min: 5, max: 16 };

/** A drawing's width, and the vertical extent of the clips in it. */
export interface Band {
  width: number;
  top: number;
  bottom: number;
}

export function formatPoint(x: number, y: number): string {
  'worklet';
  return `${Math.round(x * 10) / 10} ${Math.round(y * 10) / 10}`;
}

function limitX(x: number, band: Band): number {
  'worklet';
  return clamp(x, { min: -OVERDRAW, max: band.width + OVERDRAW });
}

export function getBoxPath(band: Band, startX: number, endX: number, maxRadius: number): string {
  'worklet';
  const { top, bottom } = band;
  const left = limitX(startX, band);
  const right = limitX(endX, band);
  if (right <= left) return '';
  const radius = Math.min(maxRadius, (right - left) / 2);
  const getCorner = (x: number, y: number) => `A${radius} ${radius} 0 0 1 ${formatPoint(x, y)}`;
  return (
    `M${formatPoint(left, top + radius)}${getCorner(left + radius, top)}` +
    `L${formatPoint(right - radius, top)}${getCorner(right, top + radius)}` +
    `L${formatPoint(right, bottom - radius)}${getCorner(right - radius, bottom)}` +
    `L${formatPoint(left + radius, bottom)}${getCorner(left, bottom - radius)}Z`
  );
}

/** An equal-power fade from silence at `silentX` to full level at `fullX`, in either direction. */
export function getFadePath(band: Band, silentX: number, fullX: number): string {
  'worklet';
  const fromX = limitX(silentX, band);
  const toX = limitX(fullX, band);
  if (fromX === toX) return '';
  const segmentCount = clamp(
    Math.round(Math.abs(toX - fromX) / FADE_SEGMENT_WIDTH),
    FADE_SEGMENT_COUNT_RANGE,
  );
  let path = '';
  for (let index = 0; index <= segmentCount; index++) {
    const x = fromX + ((toX - fromX) * index) / segmentCount;
    const gain = Math.sin(((x - silentX) / (fullX - silentX)) * (Math.PI / 2));
    path += `${index === 0 ? 'M' : 'L'}${formatPoint(x, band.bottom - gain * (band.bottom - band.top))}`;
  }
  return path;
}

/** The area above a fade's curve. */
export function getFadeShadePath(band: Band, silentX: number, fullX: number): string {
  'worklet';
  const curve = getFadePath(band, silentX, fullX);
  return curve && `${curve}V${band.top}H${limitX(silentX, band)}Z`;
}
