import { MAX_RATE_POINT_COUNT, MULTIPLIER_RANGE } from '@/constants/limits';

import { hasChanges } from '../common/hasChanges';
import { clamp, roundToStep } from '../common/math';
import { parseNumberInRange } from '../common/parse';
import { fail, type Result, succeed } from '../common/result';
import { quantizeBeat } from './clipTiming';
import { getMaxBeat, LIMIT_MESSAGES } from './projectLimits';
import { extendToBeat } from './projects';
import { findPartitionIndex } from './search';
import type { Project, RatePoint } from './types';

/** Two points this close make an almost instant step. */
const MIN_SPACING_BEATS = 1 / 64;
const MULTIPLIER_STEP = 0.001;

export type RateValue = Omit<RatePoint, 'id'>;

export function formatMultiplier(multiplier: number): string {
  return `×${multiplier.toFixed(2)}`;
}

/** Reads "1.5", "1,5", "×1.5" or "1.5x". */
export function parseMultiplier(text: string): Result<number> {
  return parseNumberInRange(text.replace(/^\s*[x×*]|[x×]\s*$/i, ''), MULTIPLIER_RANGE);
}

/** 1 before the first point, linear between points, and held after the last. */
export function getMultiplier(points: readonly RateValue[], beat: number): number {
  'worklet';
  const nextIndex = findPartitionIndex(points, (point) => point.beat > beat);
  const previous = points[nextIndex - 1];
  const next = points[nextIndex];
  if (!previous) return 1;
  if (!next) return previous.multiplier;
  const progress = (beat - previous.beat) / (next.beat - previous.beat);
  return previous.multiplier + (next.multiplier - previous.multiplier) * progress;
}

function normalizeValue({ beat, multiplier }: RateValue, maxBeat: number): RateValue {
  'worklet';
  return {
    beat: clamp(quantizeBeat(beat), { min: 0, max: maxBeat }),
    multiplier: clamp(roundToStep(multiplier, MULTIPLIER_STEP), MULTIPLIER_RANGE),
  };
}

/** The value nearest to `requested` that keeps the point at `index` between its neighbours. */
export function constrainRatePoint(
  points: readonly RateValue[],
  index: number,
  requested: RateValue,
  maxBeat: number,
): RateValue {
  'worklet';
  const { beat, multiplier } = normalizeValue(requested, maxBeat);
  const currentBeat = points[index]?.beat ?? beat;
  const min = Math.min(currentBeat, (points[index - 1]?.beat ?? -Infinity) + MIN_SPACING_BEATS);
  const max = Math.max(currentBeat, (points[index + 1]?.beat ?? Infinity) - MIN_SPACING_BEATS);
  return { beat: clamp(beat, { min, max }), multiplier };
}

export function addRatePoint(project: Project, requested: RatePoint): Result<Project> {
  if (project.ratePoints.length >= MAX_RATE_POINT_COUNT) return fail(LIMIT_MESSAGES.ratePointCount);
  const point = { id: requested.id, ...normalizeValue(requested, getMaxBeat(project)) };
  if (project.ratePoints.some(({ beat }) => Math.abs(beat - point.beat) < MIN_SPACING_BEATS)) {
    return fail('There is already a rate point on this beat.');
  }
  const ratePoints = [...project.ratePoints];
  const index = findPartitionIndex(ratePoints, ({ beat }) => beat > point.beat);
  ratePoints.splice(index, 0, point);
  return succeed(extendToBeat({ ...project, ratePoints }, point.beat));
}

/** Changes a point, which stops short of its neighbours. */
export function moveRatePoint(project: Project, pointId: string, requested: RateValue): Project {
  const index = project.ratePoints.findIndex(({ id }) => id === pointId);
  const point = project.ratePoints[index];
  const value = constrainRatePoint(project.ratePoints, index, requested, getMaxBeat(project));
  if (!point || !hasChanges(point, value)) return project;
  const ratePoints = [...project.ratePoints];
  ratePoints[index] = { ...point, ...value };
  return extendToBeat({ ...project, ratePoints }, value.beat);
}

export function removeRatePoint(project: Project, pointId: string): Project {
  const ratePoints = project.ratePoints.filter(({ id }) => id !== pointId);
  return ratePoints.length === project.ratePoints.length ? project : { ...project, ratePoints };
}

/** Moves a point to a typed position, which may lie past its neighbours. */
export function setRatePointBeat(
  project: Project,
  point: RatePoint,
  beat: number,
): Result<Project> {
  const remainder = removeRatePoint(project, point.id);
  if (remainder === project || beat === point.beat) return succeed(project);
  return addRatePoint(remainder, { ...point, beat });
}
