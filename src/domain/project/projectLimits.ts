import {
  MAX_CLIPS_PER_TRACK,
  MAX_CURVE_POINTS_PER_PROJECT,
  MAX_DURATION_SECONDS,
  MAX_RATE_POINT_COUNT,
  MAX_TRACK_COUNT,
} from '@/constants/limits';

import { convertBeatsToSeconds, convertSecondsToBeats } from './time';
import type { Project } from './types';

const MAX_HOURS = MAX_DURATION_SECONDS / 3600;

export const LIMIT_MESSAGES = {
  duration: `A project can last ${MAX_HOURS} hours at most.`,
  offset: `A clip can start at most ${MAX_HOURS} hours from the beginning of its pattern.`,
  trackCount: `A project holds ${MAX_TRACK_COUNT} tracks at most.`,
  clipCount: `A track holds ${MAX_CLIPS_PER_TRACK} clips at most.`,
  ratePointCount: `The rate lane holds ${MAX_RATE_POINT_COUNT.toLocaleString('en')} points at most.`,
  curvePointCount: `The glides and recordings of a project hold ${MAX_CURVE_POINTS_PER_PROJECT.toLocaleString('en')} points at most.`,
};

export function isWithinMaxDuration(beat: number, tempoBpm: number): boolean {
  return convertBeatsToSeconds(beat, tempoBpm) <= MAX_DURATION_SECONDS;
}

/** The last beat that a clip or a rate point may reach at the project's tempo. */
export function getMaxBeat({ tempoBpm, lengthBeats }: Project): number {
  const beat = Math.floor(convertSecondsToBeats(MAX_DURATION_SECONDS, tempoBpm));
  // The conversion back to seconds can round to just above the limit.
  return Math.max(lengthBeats, isWithinMaxDuration(beat, tempoBpm) ? beat : beat - 1);
}

export function countCurvePoints(project: Project): number {
  let pointCount = 0;
  for (const track of project.tracks) {
    for (const clip of track.clips) pointCount += clip.patch.rateCurve?.length ?? 0;
  }
  return pointCount;
}
