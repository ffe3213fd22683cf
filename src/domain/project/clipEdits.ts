// An edit of a clip or track that no longer exists, as after a repeated tap, changes nothing.

import {
  BEATS_PER_BAR,
  MAX_CLIPS_PER_TRACK,
  MAX_CURVE_POINTS_PER_PROJECT,
} from '@/constants/limits';

import { hasChanges } from '../common/hasChanges';
import { createId } from '../common/id';
import { fail, type Result, succeed } from '../common/result';
import { createPatch } from '../patch/patches';
import type { Patch, PatchDefinition } from '../patch/types';
import { getOriginBeat } from './clipPhase';
import {
  type ClipHandle,
  findNearestFreeBeat,
  getTrimBounds,
  MIN_CLIP_BEATS,
  moveHandle,
  quantizeBeat,
} from './clipTiming';
import { BEAT_EPSILON, getClipEndBeat } from './mixing';
import { countCurvePoints, getMaxBeat, LIMIT_MESSAGES } from './projectLimits';
import { copyClip, extendToBeat, hasValidOffset, roundUpToBar } from './projects';
import { findPartitionIndex } from './search';
import { convertBeatsToSeconds, convertSecondsToBeats } from './time';
import { updateTrack } from './trackEdits';
import type { Clip, Project, Track } from './types';

const DEFAULT_CLIP_BEATS = 2 * BEATS_PER_BAR;

export interface ClipLocation {
  clip: Clip;
  clipIndex: number;
  track: Track;
  trackIndex: number;
}

export function findClip(project: Project, clipId: string | null): ClipLocation | null {
  for (const [trackIndex, track] of project.tracks.entries()) {
    const clipIndex = track.clips.findIndex((clip) => clip.id === clipId);
    const clip = track.clips[clipIndex];
    if (clip) return { clip, clipIndex, track, trackIndex };
  }
  return null;
}

/** A clip with a copy of `patch`, long enough for its rate curve and a bar of the final rate. */
export function createClip(project: Project, patch: PatchDefinition, startBeat: number): Clip {
  const curveSeconds = patch.rateCurve?.at(-1)?.timeSeconds ?? 0;
  const curveBeats = roundUpToBar(convertSecondsToBeats(curveSeconds, project.tempoBpm));
  const lengthBeats = Math.max(DEFAULT_CLIP_BEATS, curveBeats + BEATS_PER_BAR);
  return {
    id: createId(),
    startBeat,
    lengthBeats: Math.min(lengthBeats, getMaxBeat(project)),
    fadeInBeats: 0,
    fadeOutBeats: 0,
    gainDb: 0,
    offsetSeconds: 0,
    patch: createPatch(patch),
  };
}

function canAddCurvePoints(project: Project, pointCount: number): boolean {
  return pointCount <= 0 || countCurvePoints(project) + pointCount <= MAX_CURVE_POINTS_PER_PROJECT;
}

/** Adds `clip` to a track, in the gap nearest to its start. */
export function insertClip(project: Project, trackId: string, clip: Clip): Result<Project> {
  const track = project.tracks.find(({ id }) => id === trackId);
  if (!track) return succeed(project);
  if (track.clips.length >= MAX_CLIPS_PER_TRACK) return fail(LIMIT_MESSAGES.clipCount);
  if (!canAddCurvePoints(project, clip.patch.rateCurve?.length ?? 0)) {
    return fail(LIMIT_MESSAGES.curvePointCount);
  }
  const maxBeat = getMaxBeat(project);
  const startBeat = findNearestFreeBeat(track.clips, clip.startBeat, clip.lengthBeats, maxBeat);
  if (startBeat === null) return fail(`This track has no room. ${LIMIT_MESSAGES.duration}`);

  const clips = [...track.clips];
  const index = findPartitionIndex(clips, (other) => other.startBeat > startBeat);
  clips.splice(index, 0, { ...clip, startBeat });
  const edited = updateTrack(project, trackId, { clips });
  return succeed(extendToBeat(edited, startBeat + clip.lengthBeats));
}

function replaceClip(project: Project, location: ClipLocation, replacements: Clip[]): Project {
  const clips = [...location.track.clips];
  clips.splice(location.clipIndex, 1, ...replacements);
  return updateTrack(project, location.track.id, { clips });
}

export function removeClip(project: Project, clipId: string): Project {
  const location = findClip(project, clipId);
  return location ? replaceClip(project, location, []) : project;
}

/** Moves a clip to the gap nearest to `startBeat` on the track at `trackIndex`. */
export function moveClip(
  project: Project,
  clipId: string,
  trackIndex: number,
  startBeat: number,
): Result<Project> {
  const location = findClip(project, clipId);
  const track = project.tracks[trackIndex];
  if (!location || !track) return succeed(project);

  const remainder = replaceClip(project, location, []);
  const result = insertClip(remainder, track.id, { ...location.clip, startBeat });
  const landedBeat = result.ok && findClip(result.value, clipId)?.clip.startBeat;
  const isUnmoved = track === location.track && landedBeat === location.clip.startBeat;
  return isUnmoved ? succeed(project) : result;
}

/** The offset that leaves the clip's pattern where it is when the clip starts at `startBeat`. */
function getOffsetAt(clip: Clip, startBeat: number, tempoBpm: number): number {
  return clip.offsetSeconds + convertBeatsToSeconds(startBeat - clip.startBeat, tempoBpm);
}

/** Trims an edge or sets a fade, as near to `beat` as the clip and its neighbours allow. */
export function moveClipHandle(
  project: Project,
  clipId: string,
  handle: ClipHandle,
  beat: number,
): Result<Project> {
  const location = findClip(project, clipId);
  if (!location) return succeed(project);
  const { clip, clipIndex, track } = location;
  const bounds = getTrimBounds(track.clips, clipIndex, getMaxBeat(project));
  const timing = moveHandle(clip, handle, beat, bounds);
  if (!hasChanges(clip, timing)) return succeed(project);

  const offsetSeconds = getOffsetAt(clip, timing.startBeat, project.tempoBpm);
  const edited = { ...clip, ...timing, offsetSeconds };
  if (!hasValidOffset(edited)) return fail(LIMIT_MESSAGES.offset);
  return succeed(extendToBeat(replaceClip(project, location, [edited]), getClipEndBeat(edited)));
}

/** Cuts a clip in two without moving an onset. The first part keeps the id. */
export function splitClip(project: Project, clipId: string, atBeat: number): Result<Project> {
  const location = findClip(project, clipId);
  if (!location) return succeed(project);
  const { clip, track } = location;
  const beat = quantizeBeat(atBeat);
  const firstBeats = beat - clip.startBeat;
  const secondBeats = getClipEndBeat(clip) - beat;
  if (Math.min(firstBeats, secondBeats) < MIN_CLIP_BEATS) {
    return fail('Move the playhead inside the clip to split it there.');
  }

  const first: Clip = {
    ...clip,
    lengthBeats: firstBeats,
    fadeInBeats: Math.min(clip.fadeInBeats, firstBeats),
    fadeOutBeats: 0,
  };
  const second: Clip = {
    ...copyClip(clip),
    startBeat: beat,
    lengthBeats: secondBeats,
    fadeInBeats: 0,
    fadeOutBeats: Math.min(clip.fadeOutBeats, secondBeats),
    offsetSeconds: getOffsetAt(clip, beat, project.tempoBpm),
  };
  if (track.clips.length >= MAX_CLIPS_PER_TRACK) return fail(LIMIT_MESSAGES.clipCount);
  if (!hasValidOffset(second)) return fail(LIMIT_MESSAGES.offset);
  if (!canAddCurvePoints(project, clip.patch.rateCurve?.length ?? 0)) {
    return fail(LIMIT_MESSAGES.curvePointCount);
  }
  return succeed(replaceClip(project, location, [first, second]));
}

/** A copy of `clip` that asks for the position right after it. Pass it to `insertClip`. */
export function createDuplicate(clip: Clip): Clip {
  return { ...copyClip(clip), startBeat: getClipEndBeat(clip) };
}

export function setClipGain(project: Project, clipId: string, gainDb: number): Project {
  const location = findClip(project, clipId);
  if (!location || location.clip.gainDb === gainDb) return project;
  return replaceClip(project, location, [{ ...location.clip, gainDb }]);
}

/** The nearest offset that puts the patch's time zero on a beat. Most clips already have it. */
function getOffsetOnGrid(clip: Clip, tempoBpm: number): number {
  const originBeat = getOriginBeat(clip, tempoBpm);
  const shiftBeats = originBeat - Math.round(originBeat);
  const offsetSeconds = clip.offsetSeconds + convertBeatsToSeconds(shiftBeats, tempoBpm);
  const shouldShift =
    Math.abs(shiftBeats) > BEAT_EPSILON && hasValidOffset({ ...clip, offsetSeconds });
  return shouldShift ? offsetSeconds : clip.offsetSeconds;
}

/** Makes a clip follow the tempo, with its pulses on the grid. `undefined` ends following. */
export function setPulsesPerBeat(
  project: Project,
  clipId: string,
  pulsesPerBeat: number | undefined,
): Project {
  const location = findClip(project, clipId);
  if (!location) return project;
  const { pulsesPerBeat: previousValue, ...freeClip } = location.clip;
  if (pulsesPerBeat === previousValue) return project;
  const offsetSeconds = getOffsetOnGrid(location.clip, project.tempoBpm);
  const clip =
    pulsesPerBeat === undefined ? freeClip : { ...freeClip, pulsesPerBeat, offsetSeconds };
  return replaceClip(project, location, [clip]);
}

/** Replaces the content of a clip's patch. The patch keeps its id, and so its row. */
export function setClipPatch(project: Project, clipId: string, patch: Patch): Result<Project> {
  const location = findClip(project, clipId);
  if (!location || !hasChanges(location.clip, { patch })) return succeed(project);
  const { clip } = location;
  const addedPointCount = (patch.rateCurve?.length ?? 0) - (clip.patch.rateCurve?.length ?? 0);
  if (!canAddCurvePoints(project, addedPointCount)) return fail(LIMIT_MESSAGES.curvePointCount);
  const edited = { ...clip, patch: { ...patch, id: clip.patch.id } };
  return succeed(replaceClip(project, location, [edited]));
}
