import type { Result } from '@/domain/common/result';
import { createDefaultPatch } from '@/domain/patch/patches';
import { createClip } from '@/domain/project/clipEdits';
import { createProject, extendToBeat, getLastClipEndBeat } from '@/domain/project/projects';
import { createTrack } from '@/domain/project/trackEdits';
import type { Clip, Project } from '@/domain/project/types';

/** One voice at 2 Hz, with the id `clip-<startBeat>` unless `overrides` gives another. */
export function buildClip(
  startBeat: number,
  lengthBeats: number,
  overrides: Partial<Clip> = {},
): Clip {
  const clip = createClip(createProject('Test'), createDefaultPatch(), startBeat);
  return { ...clip, id: `clip-${startBeat}`, lengthBeats, ...overrides };
}

/** A project at 120 bpm with one track, `track-<index>`, for each list of clips. */
export function buildProject(clipLists: Clip[][], overrides: Partial<Project> = {}): Project {
  const tracks = clipLists.map((clips, index) => ({
    ...createTrack(`Track ${index + 1}`),
    id: `track-${index}`,
    clips,
  }));
  const project = { ...createProject('Test'), tracks, ...overrides };
  return extendToBeat(project, getLastClipEndBeat(project));
}

/** Full tracks of one-bar clips, each crossfading into the next. */
export function buildLargeProject(trackCount: number, clipsPerTrack: number): Project {
  const fades = { fadeInBeats: 0.5, fadeOutBeats: 0.5 };
  const clipLists = Array.from({ length: trackCount }, (_, trackIndex) =>
    Array.from({ length: clipsPerTrack }, (_, index) =>
      buildClip(index * 4, 4, { id: `clip-${trackIndex}-${index}`, ...fades }),
    ),
  );
  return buildProject(clipLists);
}

export function buildRatePoints(...values: [beat: number, multiplier: number][]) {
  return values.map(([beat, multiplier]) => ({ id: `point-${beat}`, beat, multiplier }));
}

export function buildRateCurve(pointCount: number) {
  return Array.from({ length: pointCount }, (_, index) => ({
    timeSeconds: index / 1000,
    rateHz: 2,
  }));
}

export function unwrap<T>(result: Result<T>): T {
  if (!result.ok) throw new Error(`The edit was refused: ${result.message}`);
  return result.value;
}

/** Each clip's start and end beats, by track. */
export function listSpans(project: Project): number[][][] {
  return project.tracks.map((track) =>
    track.clips.map((clip) => [clip.startBeat, clip.startBeat + clip.lengthBeats]),
  );
}
