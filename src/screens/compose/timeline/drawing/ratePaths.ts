import { getMultiplier, type RateValue } from '@/domain/project/rateLane';
import { findPartitionIndex } from '@/domain/project/search';

import { getMultiplierY } from '../layout';
import { formatPoint } from './shapes';
import type { Tile } from './tiles';

export const RATE_POINT_RADIUS = 5.5;
/** A linear ramp is a curve on the logarithmic lane, drawn in segments of this width. */
const SEGMENT_WIDTH = 6;
/** Covers a marker that straddles the edge of the drawing. */
const OVERLAP = 8;

export interface RatePaths {
  line: string;
  /** One short stroke for each point. Points that would overlap share one. */
  markers: string;
}

/** The rate lane's line from one edge of `tile` to the other. */
export function getRatePaths(points: readonly RateValue[], tile: Tile, height: number): RatePaths {
  'worklet';
  const { pixelsPerBeat } = tile;
  const getX = (beat: number) => (beat - tile.startBeat) * pixelsPerBeat;
  const getVertex = (beat: number, multiplier: number) =>
    formatPoint(getX(beat), getMultiplierY(multiplier, height));
  const firstBeat = tile.startBeat - OVERLAP / pixelsPerBeat;
  const stepBeats = SEGMENT_WIDTH / pixelsPerBeat;

  let line = `M${getVertex(firstBeat, getMultiplier(points, firstBeat))}`;
  let markers = '';
  let lastMarkerCell = NaN;
  let index = findPartitionIndex(points, (point) => point.beat > firstBeat);
  for (let beat = firstBeat; beat < tile.endBeat + OVERLAP / pixelsPerBeat;) {
    beat += stepBeats;
    for (let point = points[index]; point && point.beat <= beat; point = points[++index]) {
      if (index === 0) line += `L${getVertex(point.beat, 1)}`;
      const vertex = getVertex(point.beat, point.multiplier);
      const markerCell = Math.floor((point.beat * pixelsPerBeat) / RATE_POINT_RADIUS);
      line += `L${vertex}`;
      if (markerCell !== lastMarkerCell) markers += `M${vertex}h.1`;
      lastMarkerCell = markerCell;
    }
    line += `L${getVertex(beat, getMultiplier(points, beat))}`;
  }
  return { line, markers };
}
