import type { Patch } from '@/domain/patch/types';
import type { Clip, Project, RatePoint, Track } from '@/domain/project/types';

export function convertProjectToRow(project: Project) {
  return {
    id: project.id,
    name: project.name,
    tempo_bpm: project.tempoBpm,
    length_beats: project.lengthBeats,
    follow_playhead: Number(project.followPlayhead),
    created_at: project.createdAt,
    updated_at: project.updatedAt,
  };
}

export function convertTrackToRow(track: Track, projectId: string, trackIndex: number) {
  return {
    id: track.id,
    project_id: projectId,
    track_index: trackIndex,
    name: track.name,
    volume_db: track.volumeDb,
    pan: track.pan,
    mute: Number(track.mute),
    solo: Number(track.solo),
  };
}

export function convertClipToRow(clip: Clip, trackId: string) {
  return {
    id: clip.id,
    track_id: trackId,
    patch_id: clip.patch.id,
    start_beat: clip.startBeat,
    length_beats: clip.lengthBeats,
    fade_in_beats: clip.fadeInBeats,
    fade_out_beats: clip.fadeOutBeats,
    gain_db: clip.gainDb,
    offset_seconds: clip.offsetSeconds,
    pulses_per_beat: clip.pulsesPerBeat ?? null,
  };
}

export function convertRatePointToRow(point: RatePoint, projectId: string) {
  return { id: point.id, project_id: projectId, beat: point.beat, multiplier: point.multiplier };
}

export type ProjectRow = ReturnType<typeof convertProjectToRow>;
export type TrackRow = ReturnType<typeof convertTrackToRow>;
export type ClipRow = ReturnType<typeof convertClipToRow>;

export function convertRowToClip(row: ClipRow, patch: Patch): Clip {
  return {
    id: row.id,
    startBeat: row.start_beat,
    lengthBeats: row.length_beats,
    fadeInBeats: row.fade_in_beats,
    fadeOutBeats: row.fade_out_beats,
    gainDb: row.gain_db,
    offsetSeconds: row.offset_seconds,
    ...(row.pulses_per_beat !== null && { pulsesPerBeat: row.pulses_per_beat }),
    patch,
  };
}

export function convertRowToTrack(row: TrackRow, clips: Clip[]): Track {
  return {
    id: row.id,
    name: row.name,
    volumeDb: row.volume_db,
    pan: row.pan,
    mute: row.mute === 1,
    solo: row.solo === 1,
    clips,
  };
}

export function convertRowToProject(
  row: ProjectRow,
  tracks: Track[],
  ratePoints: RatePoint[],
): Project {
  return {
    id: row.id,
    name: row.name,
    tempoBpm: row.tempo_bpm,
    lengthBeats: row.length_beats,
    followPlayhead: row.follow_playhead === 1,
    tracks,
    ratePoints,
    createdAt: row.created_at,
    updatedAt: row.updated_at,
  };
}
