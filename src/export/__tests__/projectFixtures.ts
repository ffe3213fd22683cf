// Project files as plain objects, with defaults for every field that a test does not care about.

import { readFileSync } from 'node:fs';
import path from 'node:path';

import { parseProjectFile } from '../projectFile';

const EXAMPLE_PATH = path.join(__dirname, '../../../docs/examples/rising-fifth.overpulse.json');
export const EXAMPLE_TEXT = readFileSync(EXAMPLE_PATH, 'utf8');

export function createVoice(ratio = '1/1', fields = {}) {
  const [numerator, denominator] = ratio.split('/').map(Number);
  return { numerator, denominator, levelDb: -6, pan: 0, muted: false, ...fields };
}

export function createVoices(count: number) {
  return Array.from({ length: count }, (_, index) => createVoice(`${16 + index}/16`));
}

/** Four dry beats of one voice at 2 Hz. `patch` is merged into the default patch. */
export function createClip({ patch = {}, ...fields } = {}) {
  return {
    startBeat: 0,
    lengthBeats: 4,
    fadeInBeats: 0,
    fadeOutBeats: 0,
    gainDb: 0,
    ...fields,
    patch: {
      name: 'Patch',
      baseRateHz: 2,
      reverbType: 'off',
      reverbMix: 0.3,
      voicing: 'close',
      voices: [createVoice()],
      ...patch,
    },
  };
}

export function createTrack(clips = [createClip()], fields = {}) {
  return { name: 'Track', volumeDb: 0, pan: 0, mute: false, solo: false, clips, ...fields };
}

/** Four beats at 120 bpm: two seconds. */
export function createFile(tracks = [createTrack()], fields = {}) {
  return {
    format: 'overpulse-project',
    version: 1,
    name: 'Study',
    tempoBpm: 120,
    lengthBeats: 4,
    ratePoints: [],
    tracks,
    ...fields,
  };
}

export function importText(text: string) {
  const result = parseProjectFile(text);
  if (!result.ok) throw new Error(result.message);
  return result.value;
}

export function createProject(tracks = [createTrack()], fields = {}) {
  return importText(JSON.stringify(createFile(tracks, fields)));
}

export function createOneClipProject(clipFields = {}, projectFields = {}) {
  return createProject([createTrack([createClip(clipFields)])], projectFields);
}

export function createRequest(project, fields = {}) {
  return { project, format: 'wav', range: null, sampleRate: 48_000, midiMode: 'auto', ...fields };
}
