// Exports on the real engine, and reads the file back with an independent library.

import { parseMidi } from 'midi-file';
import { WaveFile } from 'wavefile';

import { createAudioEngine } from '@/audio/createAudioEngine';

import { createNodeEngineModule } from '../../../dev/engine/nodeEngineModule';
import { FakeFileService } from '../../../test/fakes/FakeFileService';
import { exportProject } from '../exportProject';
import { createRequest } from './projectFixtures';

export const FULL_SCALE = 2 ** 23;

async function exportBytes(project, fields) {
  const engine = createAudioEngine(await createNodeEngineModule());
  const storage = new FakeFileService();
  const outcome = await exportProject(createRequest(project, fields), {
    engine,
    storage,
    fileName: 'export',
  });
  if (outcome.status !== 'saved') throw new Error(`Unexpected outcome ${JSON.stringify(outcome)}`);
  return { bytes: storage.readFile(outcome.file.uri), notices: outcome.notices };
}

export async function exportWav(project, fields = {}) {
  const { bytes } = await exportBytes(project, fields);
  const wav = new WaveFile(bytes);
  const [left, right] = wav
    .getSamples()
    .map((channel) => Float32Array.from(channel, (sample) => sample / FULL_SCALE));
  return { bytes, wav, left, right, samples: left, sampleRate: wav.fmt.sampleRate };
}

/** Gives each event its absolute `tick`. */
export function readMidi(bytes) {
  const { header, tracks } = parseMidi(bytes);
  const timedTracks = tracks.map((track) => {
    let tick = 0;
    return track.map((event) => ({ ...event, tick: (tick += event.deltaTime) }));
  });
  const events = timedTracks.flat();
  return {
    header,
    tracks: timedTracks,
    events,
    getEvents: (type: string) => events.filter((event) => event.type === type),
  };
}

export async function exportMidi(project, fields = {}) {
  const { bytes, notices } = await exportBytes(project, { format: 'midi', ...fields });
  return { ...readMidi(bytes), notices };
}
