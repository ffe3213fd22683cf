import { BEATS_PER_BAR, MAX_DURATION_SECONDS, MAX_NAME_LENGTH } from '@/constants/limits';

import { createId } from '../common/id';
import { truncateName } from '../common/parse';
import { fail, type Result, succeed } from '../common/result';
import { createPatch } from '../patch/patches';
import { getClipEndBeat } from './mixing';
import { getMaxBeat, isWithinMaxDuration, LIMIT_MESSAGES } from './projectLimits';
import { formatBarAndBeat } from './time';
import type { Clip, Project } from './types';

const DEFAULT_TEMPO_BPM = 120;
const DEFAULT_LENGTH_BEATS = 8 * BEATS_PER_BAR;

/** A project without tracks. */
export function createProject(name: string): Project {
  const nowMs = Date.now();
  return {
    id: createId(),
    name,
    tempoBpm: DEFAULT_TEMPO_BPM,
    lengthBeats: DEFAULT_LENGTH_BEATS,
    followPlayhead: true,
    tracks: [],
    ratePoints: [],
    createdAt: nowMs,
    updatedAt: nowMs,
  };
}

/** Returns a clip with a new id and its own patch. */
export function copyClip(clip: Clip): Clip {
  return { ...clip, id: createId(), patch: createPatch(clip.patch) };
}

/** Returns an independent project with new ids, named "<name> copy". */
export function copyProject(project: Project): Project {
  const suffix = ' copy';
  const prefix = truncateName(project.name, MAX_NAME_LENGTH - suffix.length);
  return {
    ...createProject(prefix + suffix),
    tempoBpm: project.tempoBpm,
    lengthBeats: project.lengthBeats,
    followPlayhead: project.followPlayhead,
    tracks: project.tracks.map((track) => ({
      ...track,
      id: createId(),
      clips: track.clips.map(copyClip),
    })),
    ratePoints: project.ratePoints.map((point) => ({ ...point, id: createId() })),
  };
}

/** "<noun> N", with the first N after the number of `items` that none of them uses. */
export function getNumberedName(noun: string, items: readonly { name: string }[]): string {
  const names = new Set(items.map((item) => item.name));
  let number = items.length + 1;
  while (names.has(`${noun} ${number}`)) number++;
  return `${noun} ${number}`;
}

/** The end of the last clip; 0 without clips. */
export function getLastClipEndBeat(project: Project): number {
  const lastClips = project.tracks.flatMap((track) => track.clips.slice(-1));
  return Math.max(0, ...lastClips.map(getClipEndBeat));
}

export function roundUpToBar(beat: number): number {
  return Math.ceil(beat / BEATS_PER_BAR) * BEATS_PER_BAR;
}

/** Lengthens the project by whole bars until it holds `beat`. */
export function extendToBeat(project: Project, beat: number): Project {
  if (beat <= project.lengthBeats) return project;
  return { ...project, lengthBeats: Math.min(roundUpToBar(beat), getMaxBeat(project)) };
}

export function setLength(project: Project, lengthBeats: number): Result<Project> {
  if (lengthBeats === project.lengthBeats) return succeed(project);
  if (!isWithinMaxDuration(lengthBeats, project.tempoBpm)) return fail(LIMIT_MESSAGES.duration);
  const endBeat = getLastClipEndBeat(project);
  if (lengthBeats < endBeat) {
    return fail(`The last clip ends at ${formatBarAndBeat(endBeat).toLowerCase()}.`);
  }
  return succeed({ ...project, lengthBeats });
}

/** Clips that follow the tempo keep their offset in beats, so their pulses stay on the grid. */
export function setTempo(project: Project, tempoBpm: number): Result<Project> {
  if (tempoBpm === project.tempoBpm) return succeed(project);
  const endBeat = Math.max(project.lengthBeats, project.ratePoints.at(-1)?.beat ?? 0);
  if (!isWithinMaxDuration(endBeat, tempoBpm)) {
    return fail(`${LIMIT_MESSAGES.duration} At ${tempoBpm} bpm this one would be longer.`);
  }

  const rescaleOffset = (clip: Clip): Clip =>
    clip.pulsesPerBeat === undefined || clip.offsetSeconds === 0
      ? clip
      : { ...clip, offsetSeconds: (clip.offsetSeconds * project.tempoBpm) / tempoBpm };
  const tracks = project.tracks.map((track) => ({
    ...track,
    clips: track.clips.map(rescaleOffset),
  }));
  const areOffsetsValid = tracks.every((track) => track.clips.every(hasValidOffset));
  return areOffsetsValid ? succeed({ ...project, tempoBpm, tracks }) : fail(LIMIT_MESSAGES.offset);
}

export function hasValidOffset(clip: Clip): boolean {
  return Math.abs(clip.offsetSeconds) <= MAX_DURATION_SECONDS;
}
