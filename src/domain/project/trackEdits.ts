import { DEFAULT_LEVEL_DB, MAX_TRACK_COUNT } from '@/constants/limits';

import { hasChanges } from '../common/hasChanges';
import { createId } from '../common/id';
import { fail, type Result, succeed } from '../common/result';
import { LIMIT_MESSAGES } from './projectLimits';
import { getNumberedName } from './projects';
import type { Project, Track } from './types';

export function createTrack(name: string): Track {
  const volumeDb = DEFAULT_LEVEL_DB;
  return { id: createId(), name, volumeDb, pan: 0, mute: false, solo: false, clips: [] };
}

export function addTrack(project: Project): Result<Project> {
  if (project.tracks.length >= MAX_TRACK_COUNT) return fail(LIMIT_MESSAGES.trackCount);
  const track = createTrack(getNumberedName('Track', project.tracks));
  return succeed({ ...project, tracks: [...project.tracks, track] });
}

export function updateTrack(
  project: Project,
  trackId: string,
  changes: Partial<Omit<Track, 'id'>>,
): Project {
  const target = project.tracks.find((track) => track.id === trackId);
  if (!target || !hasChanges(target, changes)) return project;
  const tracks = project.tracks.map((track) =>
    track === target ? { ...track, ...changes } : track,
  );
  return { ...project, tracks };
}

export function moveTrack(project: Project, trackId: string, toIndex: number): Project {
  const target = project.tracks.find((track) => track.id === trackId);
  const displaced = project.tracks[toIndex];
  if (!target || !displaced || target === displaced) return project;
  const tracks = project.tracks.filter((track) => track !== target);
  tracks.splice(toIndex, 0, target);
  return { ...project, tracks };
}

export function removeTrack(project: Project, trackId: string): Project {
  const tracks = project.tracks.filter((track) => track.id !== trackId);
  return tracks.length === project.tracks.length ? project : { ...project, tracks };
}
