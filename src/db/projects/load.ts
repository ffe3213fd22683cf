import {
  MINIATURE_COLUMN_COUNT,
  type MiniatureBlock,
  type ProjectSummary,
} from '@/domain/project/summary';
import type { Clip, Project, RatePoint, Track } from '@/domain/project/types';

import { convertRowToPatch, type PatchRow } from '../patches';
import type { SqlConnection } from '../types';
import {
  type ClipRow,
  convertRowToClip,
  convertRowToProject,
  convertRowToTrack,
  type ProjectRow,
  type TrackRow,
} from './rows';

async function loadClips(sql: SqlConnection, trackId: string): Promise<Clip[]> {
  // Both tables have an `id`; the row's is the clip's.
  const rows = await sql.getAllAsync<ClipRow & PatchRow>(
    `SELECT clips.*, kind, name, base_rate_hz, rate_curve_json, voices_json, reverb_type,
            reverb_mix, voicing, created_at
     FROM clips JOIN patches ON patches.id = clips.patch_id
     WHERE track_id = ? ORDER BY start_beat`,
    [trackId],
  );
  return rows.map((row) => convertRowToClip(row, { ...convertRowToPatch(row), id: row.patch_id }));
}

export async function loadProject(sql: SqlConnection, projectId: string): Promise<Project | null> {
  const [row] = await sql.getAllAsync<ProjectRow>('SELECT * FROM projects WHERE id = ?', [
    projectId,
  ]);
  if (!row) return null;

  const trackRows = await sql.getAllAsync<TrackRow>(
    'SELECT * FROM tracks WHERE project_id = ? ORDER BY track_index',
    [projectId],
  );
  const tracks: Track[] = [];
  for (const trackRow of trackRows) {
    tracks.push(convertRowToTrack(trackRow, await loadClips(sql, trackRow.id)));
  }
  const ratePoints = await sql.getAllAsync<RatePoint>(
    'SELECT id, beat, multiplier FROM rate_points WHERE project_id = ? ORDER BY beat',
    [projectId],
  );
  return convertRowToProject(row, tracks, ratePoints);
}

/** The latest change first. SQLite reduces the clips to miniature blocks, and no patch is read. */
export async function loadProjectSummaries(sql: SqlConnection): Promise<ProjectSummary[]> {
  const rows = await sql.getAllAsync<Omit<ProjectSummary, 'blocks'>>(
    `SELECT id, name, tempo_bpm AS tempoBpm, length_beats AS lengthBeats, updated_at AS updatedAt
     FROM projects ORDER BY updated_at DESC, rowid DESC`,
    [],
  );
  const blockRows = await sql.getAllAsync<MiniatureBlock & { projectId: string }>(
    `SELECT DISTINCT projects.id AS projectId, track_index AS trackIndex,
            round(start_beat * ? / projects.length_beats) AS startColumn,
            round((start_beat + clips.length_beats) * ? / projects.length_beats) AS endColumn
     FROM projects
     JOIN tracks ON tracks.project_id = projects.id
     JOIN clips ON clips.track_id = tracks.id
     ORDER BY trackIndex, startColumn, endColumn`,
    [MINIATURE_COLUMN_COUNT, MINIATURE_COLUMN_COUNT],
  );

  const summaries = new Map<string, ProjectSummary>();
  for (const row of rows) summaries.set(row.id, { ...row, blocks: [] });
  for (const { projectId, ...block } of blockRows) summaries.get(projectId)?.blocks.push(block);
  return [...summaries.values()];
}
