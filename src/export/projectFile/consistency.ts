// The rules of a project that involve more than one field.

import { MAX_CURVE_POINTS_PER_PROJECT, MAX_DURATION_SECONDS } from '@/constants/limits';
import { BEAT_EPSILON } from '@/domain/project/mixing';
import { isWithinMaxDuration } from '@/domain/project/projectLimits';

import { describeProblem, type FieldPath } from './problems';
import type { FileClip, ProjectFile } from './schema';

/** Absorbs rounding in a sum of beats, and stays under the engine's 1 µs at the slowest tempo. */
const TOLERANCE_BEATS = BEAT_EPSILON / 4;
const PAST_LIMIT = `the limit of ${MAX_DURATION_SECONDS / 3600} hours`;

/** Returns the indices of two items that are adjacent in time and for which `conflicts` holds. */
function findConflict<Item>(
  items: readonly Item[],
  getTime: (item: Item) => number,
  conflicts: (earlier: Item, later: Item) => boolean,
): { earlierIndex: number; laterIndex: number } | null {
  let earlier: Item | undefined;
  for (const later of [...items].sort((a, b) => getTime(a) - getTime(b))) {
    if (earlier && conflicts(earlier, later)) {
      return { earlierIndex: items.indexOf(earlier), laterIndex: items.indexOf(later) };
    }
    earlier = later;
  }
  return null;
}

function findRateLaneProblem({ ratePoints, tempoBpm }: ProjectFile): string | null {
  const lateIndex = ratePoints.findIndex((point) => !isWithinMaxDuration(point.beat, tempoBpm));
  if (lateIndex >= 0) {
    return describeProblem(['ratePoints', lateIndex, 'beat'], `is past ${PAST_LIMIT}`);
  }
  const conflict = findConflict(
    ratePoints,
    (point) => point.beat,
    (earlier, later) => later.beat - earlier.beat < TOLERANCE_BEATS,
  );
  if (!conflict) return null;
  return describeProblem(
    ['ratePoints', conflict.laterIndex, 'beat'],
    `is the same as that of rate point ${conflict.earlierIndex + 1}`,
  );
}

function findClipProblem(clip: FileClip, path: FieldPath, tempoBpm: number): string | null {
  if (!isWithinMaxDuration(clip.startBeat + clip.lengthBeats, tempoBpm)) {
    return describeProblem(path, `ends past ${PAST_LIMIT}`);
  }
  if (clip.fadeInBeats + clip.fadeOutBeats > clip.lengthBeats + TOLERANCE_BEATS) {
    return describeProblem(
      [...path, 'fadeInBeats'],
      `and “fadeOutBeats” add up to more than the clip’s ${clip.lengthBeats} beats`,
    );
  }
  const conflict = findConflict(
    clip.patch.rateCurve ?? [],
    (point) => point.timeSeconds,
    (earlier, later) => later.timeSeconds === earlier.timeSeconds,
  );
  if (!conflict) return null;
  return describeProblem(
    [...path, 'rateCurve', conflict.laterIndex, 'timeSeconds'],
    `is the same as that of point ${conflict.earlierIndex + 1}`,
  );
}

function findTrackProblem(clips: FileClip[], path: FieldPath, tempoBpm: number): string | null {
  for (const [index, clip] of clips.entries()) {
    const problem = findClipProblem(clip, [...path, 'clips', index], tempoBpm);
    if (problem) return problem;
  }
  const conflict = findConflict(
    clips,
    (clip) => clip.startBeat,
    (earlier, later) => earlier.startBeat + earlier.lengthBeats > later.startBeat + TOLERANCE_BEATS,
  );
  if (!conflict) return null;
  return describeProblem(
    [...path, 'clips', conflict.laterIndex, 'startBeat'],
    `makes the clip overlap clip ${conflict.earlierIndex + 1}`,
  );
}

/** Returns a message about the first broken rule, or null. */
export function findInconsistency(file: ProjectFile): string | null {
  const { tracks, tempoBpm } = file;
  if (!isWithinMaxDuration(file.lengthBeats, tempoBpm)) {
    return describeProblem(['lengthBeats'], `is past ${PAST_LIMIT} at ${tempoBpm} bpm`);
  }
  const curvePointCount = tracks
    .flatMap((track) => track.clips)
    .reduce((count, clip) => count + (clip.patch.rateCurve?.length ?? 0), 0);
  if (curvePointCount > MAX_CURVE_POINTS_PER_PROJECT) {
    return `The clips’ “rateCurve” fields hold ${curvePointCount} points, and the limit is ${MAX_CURVE_POINTS_PER_PROJECT} for a project.`;
  }
  for (const [index, track] of tracks.entries()) {
    const problem = findTrackProblem(track.clips, ['tracks', index], tempoBpm);
    if (problem) return problem;
  }
  return findRateLaneProblem(file);
}
