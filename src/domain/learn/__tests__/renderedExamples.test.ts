import { createAudioEngine } from '@/audio/createAudioEngine';

import { createNodeEngineModule } from '../../../../dev/engine/nodeEngineModule';
import {
  findOnsetTimes,
  measurePeakDb,
  measurePitchHz,
} from '../../../../test/support/audioAnalysis';
import { LEARN_MODULES } from '../modules';

const EXAMPLES = LEARN_MODULES.flatMap((module) => module.examples);
/** Captions round to one decimal. */
const RELATIVE_TOLERANCE = 0.001;
const TONE_DURATION_SECONDS = 1;
/** Holds two pulses of the slowest voice, and ends before any rhythm starts to glide. */
const RHYTHM_DURATION_SECONDS = 2.5;

async function renderPatch(patch, startSeconds, durationSeconds) {
  const module = await createNodeEngineModule();
  const engine = createAudioEngine(module);
  engine.setMasterLevel(1);
  await engine.start({ kind: 'patch', patch }, startSeconds);
  const { left, sampleRate } = module.renderOutput(durationSeconds);
  return { samples: left, sampleRate };
}

async function measureToneHz(patch, startSeconds) {
  return measurePitchHz(await renderPatch(patch, startSeconds, TONE_DURATION_SECONDS));
}

async function measurePulseRateHz(patch, startSeconds) {
  const durationSeconds = patch.rateCurve?.[0].timeSeconds ?? RHYTHM_DURATION_SECONDS;
  const onsetTimes = findOnsetTimes(await renderPatch(patch, startSeconds, durationSeconds));
  return (onsetTimes.length - 1) / (onsetTimes.at(-1) - onsetTimes[0]);
}

/** Measures each voice alone, and returns the rates from the lowest up. */
async function measureVoiceRates(patch, startSeconds, measureRateHz) {
  const ratesHz = await Promise.all(
    patch.voices.map((voice) => measureRateHz({ ...patch, voices: [voice] }, startSeconds)),
  );
  return ratesHz.sort((a, b) => a - b);
}

describe.each(EXAMPLES)('$id', ({ patch, caption }) => {
  test(`sounds "${caption}"`, async () => {
    const statements = caption.split(/,\s(?:rising|leaping) to /);
    const startTimes = [0, ...(patch.rateCurve?.slice(1).map((point) => point.timeSeconds) ?? [])];
    expect(statements).toHaveLength(startTimes.length);

    for (const [index, statement] of statements.entries()) {
      const statedRates = statement.match(/[\d.]+/g).map(Number);
      const measure = statement.endsWith('Hz') ? measureToneHz : measurePulseRateHz;
      const measuredRates = await measureVoiceRates(patch, startTimes[index], measure);

      expect(measuredRates).toHaveLength(statedRates.length);
      measuredRates.forEach((rateHz, voiceIndex) => {
        expect(Math.abs(rateHz / statedRates[voiceIndex] - 1)).toBeLessThan(RELATIVE_TOLERANCE);
      });
    }
  });

  test('peaks between −15 and −4 dBFS, clear of the limiter', async () => {
    const endSeconds = patch.rateCurve?.at(-1).timeSeconds ?? 0;
    const peakDb = measurePeakDb(await renderPatch(patch, 0, endSeconds + 1));

    expect(peakDb).toBeGreaterThan(-15);
    expect(peakDb).toBeLessThan(-4);
  });
});
