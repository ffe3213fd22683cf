import { CHORDS } from '@/domain/music/chords';
import { applyChord } from '@/domain/patch/edits';
import { FACTORY_PRESETS } from '@/domain/patch/factoryPresets';
import { createDefaultPatch } from '@/domain/patch/patches';

import { createNodeEngineModule } from '../../../dev/engine/nodeEngineModule';
import { createFakeEngineModule } from '../../../test/fakes/fakeEngineModule';
import { findOnsetTimes, measurePeakDb, measurePitchHz } from '../../../test/support/audioAnalysis';
import { createAudioEngine } from '../createAudioEngine';
import { AudioBusyError } from '../types';

const createTone = () => ({ ...createDefaultPatch(), baseRateHz: 220 });

async function startPatch(patch) {
  const module = await createNodeEngineModule({ sampleRate: 48_000 });
  const engine = createAudioEngine(module);
  engine.setMasterLevel(1);
  await engine.start({ kind: 'patch', patch }, 0);
  return { engine, renderOutput: (seconds) => module.renderOutput(seconds) };
}

describe('on the real engine', () => {
  test('the default patch gives two pulses a second', async () => {
    const { renderOutput } = await startPatch(createDefaultPatch());
    expect(findOnsetTimes(renderOutput(2.9))).toHaveLength(6);
  });

  test('setVoice changes the pitch', async () => {
    const patch = createTone();
    const { engine, renderOutput } = await startPatch(patch);
    engine.setVoice(0, { ...patch.voices[0], numerator: 3, denominator: 2 });
    expect(measurePitchHz(renderOutput(1))).toBeCloseTo(330, 0);
  });

  test('setReverb adds a tail that rings after a stop', async () => {
    const { engine, renderOutput } = await startPatch(createTone());
    engine.setReverb('hall', 0.5);
    renderOutput(0.5);
    engine.stop();
    renderOutput(0.2);
    expect(measurePeakDb(renderOutput(0.2))).toBeGreaterThan(-60);
  });

  test('the clock is withheld until the audio thread has applied the start', async () => {
    const { engine, renderOutput } = await startPatch(createTone());
    expect(engine.readClock()).toBeNull();
    renderOutput(0.1);
    expect(engine.readClock().tracks[0].baseRateHz).toBe(220);
  });

  const chordPatches = CHORDS.map((chord) => applyChord(createDefaultPatch(), chord));
  test.each([...chordPatches, ...FACTORY_PRESETS])(
    'the coinciding clicks of $name peak near −6 dBFS',
    async (patch) => {
      const dryPulses = { ...patch, baseRateHz: 1, rateCurve: undefined, reverbType: 'off' };
      const { renderOutput } = await startPatch(dryPulses);
      expect(Math.abs(measurePeakDb(renderOutput(0.05)) + 6)).toBeLessThan(1.5);
    },
  );

  test.each(FACTORY_PRESETS)('$name stays clear of the limiter', async (patch) => {
    const { left, right, sampleRate } = (await startPatch(patch)).renderOutput(20);
    for (const samples of [left, right])
      expect(measurePeakDb({ samples, sampleRate })).toBeLessThan(-1.5);
  });
});

describe('on the fake module', () => {
  const project = { tempoBpm: 120, lengthBeats: 40, tracks: [], ratePoints: [] };
  const request = {
    project,
    range: { startBeat: 0, endBeat: 40 },
    content: 'pcm',
    sampleRate: 48_000,
  };

  test('start rejects with busy when the output cannot open', async () => {
    const module = createFakeEngineModule();
    module.state.isBusy = true;
    const start = createAudioEngine(module).start({ kind: 'patch', patch: createTone() }, 0);
    await expect(start).rejects.toBeInstanceOf(AudioBusyError);
  });

  test('render delivers the whole range in chunks', async () => {
    const lengths = [];
    const onChunk = (bytes) => void lengths.push(bytes.length);
    await createAudioEngine(createFakeEngineModule()).render({ ...request, onChunk });
    expect(lengths.length).toBeGreaterThan(1);
    expect(lengths.reduce((sum, length) => sum + length)).toBe(20 * 48_000 * 6);
  });

  test('an aborted render stops reading and frees its job', async () => {
    const module = createFakeEngineModule();
    const controller = new AbortController();
    const onChunk = () => controller.abort();
    await createAudioEngine(module).render({ ...request, signal: controller.signal, onChunk });
    expect(module.calls.map((call) => call.name)).toEqual([
      'createExport',
      'readExport',
      'destroyExport',
    ]);
  });
});
