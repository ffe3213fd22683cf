import {
  BEAT_EPSILON,
  getClipEndBeat,
  getClipEnvelope,
  isTrackAudible,
} from '@/domain/project/mixing';
import { convertSecondsToBeats } from '@/domain/project/time';
import type { BeatRange, Clip, Project, Track } from '@/domain/project/types';

import type { ExportProblem, ExportRequest } from './types';

/** The longest that a reverb rings on in an export. The engine has the same limit. */
export const MAX_TAIL_SECONDS = 15;

export function getExportRange({ project, range }: ExportRequest): BeatRange {
  return range ?? { startBeat: 0, endBeat: project.lengthBeats };
}

export function overlapsRange(startBeat: number, endBeat: number, range: BeatRange): boolean {
  return Math.min(endBeat, range.endBeat) - Math.max(startBeat, range.startBeat) > BEAT_EPSILON;
}

export function getAudibleTracks({ tracks }: Project): Track[] {
  return tracks.filter((track) => isTrackAudible(track, tracks));
}

export function hasReverb({ patch }: Clip): boolean {
  return patch.reverbType !== 'off' && patch.reverbMix > 0;
}

/** In audio, a clip reaches past its edges by a crossfade and by its reverb tail. */
function findClipsInRange({ clips }: Track, request: ExportRequest): Clip[] {
  const range = getExportRange(request);
  const tailBeats = convertSecondsToBeats(MAX_TAIL_SECONDS, request.project.tempoBpm);
  return clips.filter((clip, index) => {
    if (request.format === 'midi')
      return overlapsRange(clip.startBeat, getClipEndBeat(clip), range);
    const envelope = getClipEnvelope(clip, clips[index - 1], clips[index + 1]);
    const endBeat = envelope.fadeOutEndBeat + (hasReverb(clip) ? tailBeats : 0);
    return overlapsRange(envelope.fadeInStartBeat, endBeat, range);
  });
}

/** Explains why a WAV or MIDI file would hold nothing, or returns null. */
export function findEmptyExportProblem(request: ExportRequest): ExportProblem | null {
  const { project } = request;
  if (project.tracks.every((track) => track.clips.length === 0)) {
    return { title: 'Nothing to export yet', message: 'This project has no clips. Add one first.' };
  }
  if (project.tracks.every((track) => findClipsInRange(track, request).length === 0)) {
    return {
      title: 'Nothing in this range',
      message: 'No clip plays there. Choose another range, or the whole project.',
    };
  }
  const hasSound = getAudibleTracks(project)
    .flatMap((track) => findClipsInRange(track, request))
    .some((clip) => clip.patch.voices.some((voice) => !voice.muted));
  if (hasSound) return null;
  return {
    title: 'Everything is muted',
    message: 'Exports follow mute and solo. Unmute a track or voice, or turn off Solo.',
  };
}
