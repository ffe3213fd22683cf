import type { Patch } from '@/domain/patch/types';
import type { Clip, Project, Track } from '@/domain/project/types';

import {
  type FileClip,
  type FilePatch,
  type FileTrack,
  PROJECT_FILE_FORMAT,
  PROJECT_FILE_VERSION,
  type ProjectFile,
} from './schema';

// Fields are listed one by one, so that a new field of the model never changes the format.
// JSON.stringify leaves out those that are undefined.

function convertPatch(patch: Patch): FilePatch {
  return {
    name: patch.name,
    baseRateHz: patch.baseRateHz,
    rateCurve: patch.rateCurve?.map(({ timeSeconds, rateHz }) => ({ timeSeconds, rateHz })),
    reverbType: patch.reverbType,
    reverbMix: patch.reverbMix,
    voicing: patch.voicing,
    voices: patch.voices.map(({ numerator, denominator, levelDb, pan, muted, midiNote }) => ({
      numerator,
      denominator,
      levelDb,
      pan,
      muted,
      midiNote,
    })),
  };
}

function convertClip(clip: Clip): FileClip {
  return {
    startBeat: clip.startBeat,
    lengthBeats: clip.lengthBeats,
    fadeInBeats: clip.fadeInBeats,
    fadeOutBeats: clip.fadeOutBeats,
    gainDb: clip.gainDb,
    offsetSeconds: clip.offsetSeconds === 0 ? undefined : clip.offsetSeconds,
    pulsesPerBeat: clip.pulsesPerBeat,
    patch: convertPatch(clip.patch),
  };
}

function convertTrack({ name, volumeDb, pan, mute, solo, clips }: Track): FileTrack {
  return { name, volumeDb, pan, mute, solo, clips: clips.map(convertClip) };
}

export function serializeProjectFile(project: Project): string {
  const file: ProjectFile = {
    format: PROJECT_FILE_FORMAT,
    version: PROJECT_FILE_VERSION,
    name: project.name,
    tempoBpm: project.tempoBpm,
    lengthBeats: project.lengthBeats,
    ratePoints: project.ratePoints.map(({ beat, multiplier }) => ({ beat, multiplier })),
    tracks: project.tracks.map(convertTrack),
  };
  // Import takes an unescaped U+FFFD as the mark of a wrong encoding.
  return `${JSON.stringify(file, null, 2).replaceAll('\uFFFD', '\\ufffd')}\n`;
}
