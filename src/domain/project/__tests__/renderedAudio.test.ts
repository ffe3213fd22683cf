import fc from 'fast-check';

import { createAudioEngine } from '@/audio/createAudioEngine';
import { createDefaultPatch } from '@/domain/patch/patches';

import { createNodeEngineModule } from '../../../../dev/engine/nodeEngineModule';
import { applyRandomEdit, editSequenceArbitrary } from '../../../../test/compose/editArbitraries';
import {
  buildClip,
  buildProject,
  buildRatePoints,
  unwrap,
} from '../../../../test/compose/projects';
import {
  findOnsetTimes,
  findSpectralPeaks,
  measurePeakDb,
  measurePitchHz,
  measureRmsDb,
} from '../../../../test/support/audioAnalysis';
import { moveClipHandle, splitClip } from '../clipEdits';
import { getBasePhase } from '../clipPhase';
import { createDemoProject } from '../demoProject';
import { updateTrack } from '../trackEdits';

async function startProject(project, positionSeconds = 0) {
  const module = await createNodeEngineModule({ sampleRate: 48_000 });
  const engine = createAudioEngine(module);
  engine.setMasterLevel(1);
  await engine.start({ kind: 'arrangement', project, loop: null }, positionSeconds);
  return { module, engine };
}

async function renderProject(project, durationSeconds, positionSeconds = 0) {
  return (await startProject(project, positionSeconds)).module.renderOutput(durationSeconds);
}

const buildTone = (startBeat, lengthBeats, baseRateHz, overrides = {}) =>
  buildClip(startBeat, lengthBeats, {
    patch: { ...createDefaultPatch(), baseRateHz },
    ...overrides,
  });

describe('a glide under a moving rate lane', () => {
  const rateCurve = [
    { timeSeconds: 0.5, rateHz: 12 },
    { timeSeconds: 3, rateHz: 2 },
  ];
  const clip = buildClip(1, 9, { patch: { ...createDefaultPatch(), rateCurve } });
  const project = buildProject([[clip]], {
    ratePoints: buildRatePoints([2, 1.5], [6, 0.7], [9, 2]),
  });
  const renderOnsets = async (version) => findOnsetTimes(await renderProject(version, 5));

  it('sounds at the whole phases that the timeline draws', async () => {
    const onsetTimes = await renderOnsets(project);
    const latencySeconds = onsetTimes[0] - 0.5;
    const phaseErrors = onsetTimes.map((time, index) =>
      Math.abs(getBasePhase(clip, project, (time - latencySeconds) * 2) - index),
    );
    expect(onsetTimes.length).toBeGreaterThan(20);
    expect(Math.max(...phaseErrors)).toBeLessThan(0.005);
  });

  it('keeps every onset when it is split', async () => {
    const expectedTimes = (await renderOnsets(project)).map((time) => expect.closeTo(time, 4));
    expect(await renderOnsets(unwrap(splitClip(project, clip.id, 4.3)))).toEqual(expectedTimes);
  });

  it('keeps the later onsets when its start is trimmed', async () => {
    const laterTimes = (await renderOnsets(project)).filter((time) => time > 2.15);
    const trimmed = unwrap(moveClipHandle(project, clip.id, 'start', 4.3));
    expect(await renderOnsets(trimmed)).toEqual(laterTimes.map((time) => expect.closeTo(time, 4)));
  });
});

it('sounds both clips in the middle of a crossfade', async () => {
  const project = buildProject([
    [buildTone(0, 8, 200, { fadeOutBeats: 4 }), buildTone(8, 8, 310, { fadeInBeats: 4 })],
  ]);
  const frequencies = findSpectralPeaks(await renderProject(project, 0.5, 3.4)).map((peak) =>
    Math.round(peak.frequencyHz),
  );
  expect(frequencies).toEqual(expect.arrayContaining([200, 310]));
});

it('Acceptance check 6: mute over solo renders exactly the soloed, unmuted track', async () => {
  const tracks = [
    [buildTone(0, 8, 170)],
    [buildTone(0, 8, 220, { id: 'second' })],
    [buildTone(0, 8, 310, { id: 'third' })],
  ];
  const soloed = updateTrack(buildProject(tracks), 'track-1', { solo: true });
  const audio = await renderProject(updateTrack(soloed, 'track-2', { solo: true, mute: true }), 1);

  expect(measurePitchHz(audio)).toBeCloseTo(220, 0);
  expect(audio.samples).toEqual((await renderProject(buildProject([tracks[1]]), 1)).samples);
});

it('the engine accepts the project after any sequence of edits', async () => {
  const demo = createDemoProject();
  const { engine, module } = await startProject(demo);
  const property = fc.property(editSequenceArbitrary, (edits) => {
    const project = edits.reduce(applyRandomEdit, demo);
    expect(() => engine.update({ kind: 'arrangement', project, loop: null })).not.toThrow();
    module.renderOutput(0.01);
  });
  fc.assert(property, { seed: 3, numRuns: 150 });
});

it('the demo piece has no silent bar and stays clear of the limiter', async () => {
  const { module } = await startProject(createDemoProject());
  const bars = Array.from({ length: 28 }, () => module.renderOutput(2.5));
  const peaksDb = bars.flatMap(({ left, right, sampleRate }) =>
    [left, right].map((samples) => measurePeakDb({ samples, sampleRate })),
  );
  expect(Math.max(...peaksDb)).toBeLessThan(-3);
  expect(Math.min(...bars.map(measureRmsDb))).toBeGreaterThan(-60);
});
