import { hasChanges } from '@/domain/common/hasChanges';
import type { Clip, Project } from '@/domain/project/types';

import { savePatches } from '../patches';
import type { SqlConnection } from '../types';
import { upsertRows } from '../upsertRows';
import {
  convertClipToRow,
  convertProjectToRow,
  convertRatePointToRow,
  convertTrackToRow,
} from './rows';

interface Changes<Item> {
  /** New or altered. */
  written: Item[];
  deletedIds: string[];
}

interface TrackClip {
  clip: Clip;
  trackId: string;
}

function findChanges<Item extends { id: string }>(
  items: readonly Item[],
  savedItems: readonly Item[],
): Changes<Item> {
  const unmatched = new Map(savedItems.map((item) => [item.id, item]));
  const written = items.filter((item) => {
    const saved = unmatched.get(item.id);
    unmatched.delete(item.id);
    return saved !== item && (!saved || hasChanges(saved, item));
  });
  return { written, deletedIds: [...unmatched.keys()] };
}

/** The clips of `project` that `other` does not hold, as the same object, on the same track. */
function getUnsharedClips(project: Project | null, other: Project | null): TrackClip[] {
  return (project?.tracks ?? []).flatMap(({ id: trackId, clips }) => {
    const otherClips = other?.tracks.find(({ id }) => id === trackId)?.clips;
    if (clips === otherClips) return [];
    const sharedClips = new Set(otherClips);
    return clips.filter((clip) => !sharedClips.has(clip)).map((clip) => ({ clip, trackId }));
  });
}

function getTrackRows(project: Project | null) {
  return project?.tracks.map((track, index) => convertTrackToRow(track, project.id, index)) ?? [];
}

async function deleteRows(sql: SqlConnection, table: string, ids: string[]): Promise<void> {
  if (ids.length === 0) return;
  const placeholders = ids.map(() => '?').join(', ');
  await sql.runAsync(`DELETE FROM ${table} WHERE id IN (${placeholders})`, ids);
}

async function saveClips(sql: SqlConnection, project: Project, saved: Project | null) {
  const trackClips = getUnsharedClips(project, saved);
  const savedClips = getUnsharedClips(saved, project);
  const getPatch = ({ clip }: TrackClip) => clip.patch;
  const getRow = ({ clip, trackId }: TrackClip) => convertClipToRow(clip, trackId);
  const savedPatches = new Set(savedClips.map(getPatch));
  const patches = trackClips.map(getPatch).filter((patch) => !savedPatches.has(patch));
  const changes = findChanges(trackClips.map(getRow), savedClips.map(getRow));

  await savePatches(sql, 'clip', patches);
  await upsertRows(sql, 'clips', changes.written);
  // A trigger deletes each clip's patch.
  await deleteRows(sql, 'clips', changes.deletedIds);
}

async function saveRatePoints(sql: SqlConnection, project: Project, saved: Project | null) {
  if (project.ratePoints === saved?.ratePoints) return;
  const changes = findChanges(project.ratePoints, saved?.ratePoints ?? []);
  const rows = changes.written.map((point) => convertRatePointToRow(point, project.id));
  await upsertRows(sql, 'rate_points', rows);
  await deleteRows(sql, 'rate_points', changes.deletedIds);
}

/**
 * Writes the rows in which `project` differs from `saved`, the version that the database holds
 * (null for a new project). Call it inside a transaction.
 */
export async function saveProject(
  sql: SqlConnection,
  project: Project,
  saved: Project | null,
): Promise<void> {
  const trackChanges = findChanges(getTrackRows(project), getTrackRows(saved));
  await upsertRows(sql, 'projects', [convertProjectToRow(project)]);
  await upsertRows(sql, 'tracks', trackChanges.written);
  await saveClips(sql, project, saved);
  // After the clips, so that the cascade spares one that has moved off a deleted track.
  await deleteRows(sql, 'tracks', trackChanges.deletedIds);
  await saveRatePoints(sql, project, saved);
}

/** Its tracks, clips, patches and rate points go with it. */
export function deleteProject(sql: SqlConnection, projectId: string): Promise<void> {
  return deleteRows(sql, 'projects', [projectId]);
}
