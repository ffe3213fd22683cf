import type {
  LibraryKind,
  Patch,
  RateCurvePoint,
  ReverbType,
  Voice,
  Voicing,
} from '@/domain/patch/types';

import type { SqlConnection } from './types';
import { upsertRows } from './upsertRows';

/** `working` is the Lab's patch; `clip` is owned by a clip on a timeline. */
export type PatchKind = LibraryKind | 'working' | 'clip';

export interface PatchRow {
  id: string;
  kind: PatchKind;
  name: string;
  base_rate_hz: number;
  rate_curve_json: string | null;
  voices_json: string;
  reverb_type: ReverbType;
  reverb_mix: number;
  voicing: Voicing;
  created_at: number;
}

export function convertRowToPatch(row: PatchRow): Patch {
  return {
    id: row.id,
    name: row.name,
    baseRateHz: row.base_rate_hz,
    ...(row.rate_curve_json && { rateCurve: JSON.parse(row.rate_curve_json) as RateCurvePoint[] }),
    voices: JSON.parse(row.voices_json) as Voice[],
    reverbType: row.reverb_type,
    reverbMix: row.reverb_mix,
    voicing: row.voicing,
    createdAt: row.created_at,
  };
}

function convertPatchToRow(patch: Patch, kind: PatchKind): PatchRow {
  return {
    id: patch.id,
    kind,
    name: patch.name,
    base_rate_hz: patch.baseRateHz,
    rate_curve_json: patch.rateCurve ? JSON.stringify(patch.rateCurve) : null,
    voices_json: JSON.stringify(patch.voices),
    reverb_type: patch.reverbType,
    reverb_mix: patch.reverbMix,
    voicing: patch.voicing,
    created_at: patch.createdAt,
  };
}

export function savePatches(sql: SqlConnection, kind: PatchKind, patches: readonly Patch[]) {
  const rows = patches.map((patch) => convertPatchToRow(patch, kind));
  return upsertRows(sql, 'patches', rows);
}

export async function deletePatch(sql: SqlConnection, patchId: string): Promise<void> {
  await sql.runAsync('DELETE FROM patches WHERE id = ?', [patchId]);
}

/** Newest first. */
export async function loadPatches(sql: SqlConnection, kind: PatchKind): Promise<Patch[]> {
  const rows = await sql.getAllAsync<PatchRow>(
    'SELECT * FROM patches WHERE kind = ? ORDER BY created_at DESC, rowid DESC',
    [kind],
  );
  return rows.map(convertRowToPatch);
}
