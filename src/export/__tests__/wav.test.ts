import { createAudioEngine } from '@/audio/createAudioEngine';

import { createNodeEngineModule } from '../../../dev/engine/nodeEngineModule';
import {
  findOnsetTimes,
  findSpectralPeaks,
  measurePeakDb,
  measurePitchHz,
} from '../../../test/support/audioAnalysis';
import { MAX_TAIL_SECONDS } from '../exportRange';
import { exportWav, FULL_SCALE } from './exportAndRead';
import {
  createClip,
  createOneClipProject,
  createProject,
  createTrack,
  createVoice,
  createVoices,
  EXAMPLE_TEXT,
  importText,
} from './projectFixtures';

const SAMPLE_RATE = 48_000;

function measureDifferenceDb(expected, actual) {
  expect(actual).toHaveLength(expected.length);
  return measurePeakDb({ samples: actual.map((sample, index) => sample - expected[index]) });
}

function sliceSeconds(samples, startSeconds, endSeconds) {
  return samples.subarray(startSeconds * SAMPLE_RATE, endSeconds * SAMPLE_RATE);
}

function createToneTrack(baseRateHz, fields) {
  return createTrack([createClip({ patch: { baseRateHz } })], fields);
}

describe('format', () => {
  test.each([44_100, 48_000])('is plain 24-bit stereo PCM at %d Hz', async (sampleRate) => {
    const { wav } = await exportWav(createProject(), { sampleRate });
    expect(wav.fmt).toMatchObject({
      chunkSize: 16,
      audioFormat: 1,
      numChannels: 2,
      sampleRate,
      byteRate: sampleRate * 6,
      blockAlign: 6,
      bitsPerSample: 24,
    });
  });

  test('the chunk sizes count the reverb tail', async () => {
    const { wav, bytes } = await exportWav(createOneClipProject({ patch: { reverbType: 'hall' } }));
    expect([wav.chunkSize, wav.data.chunkSize]).toEqual([bytes.length - 8, bytes.length - 44]);
  });

  test('the left channel comes first', async () => {
    const { left, right } = await exportWav(createProject([createToneTrack(220, { pan: -1 })]));
    expect(measurePeakDb({ samples: left })).toBeGreaterThan(-20);
    expect(measurePeakDb({ samples: right })).toBeLessThan(-120);
  });

  test('an overloaded mix stays at −1 dBFS and does not wrap', async () => {
    const voices = Array(16).fill(createVoice('1/1', { levelDb: 0 }));
    const track = createTrack([createClip({ gainDb: 6, patch: { baseRateHz: 110, voices } })]);
    const audio = await exportWav(createProject(Array(8).fill({ ...track, volumeDb: 6 })));
    expect(measurePeakDb(audio)).toBeLessThan(-0.999);
    expect(measurePeakDb(audio)).toBeGreaterThan(-2);
  });
});

describe('time and tuning', () => {
  test.each([44_100, 48_000])('220 Hz is in tune at %d Hz', async (sampleRate) => {
    const audio = await exportWav(createProject([createToneTrack(220)]), { sampleRate });
    expect(measurePitchHz(audio)).toBeCloseTo(220, 1);
  });

  test('time zero is the first frame, and each pulse is within 1 ms of its beat', async () => {
    const onsetTimes = findOnsetTimes(await exportWav(createProject()));
    expect(onsetTimes).toHaveLength(4);
    onsetTimes.forEach((seconds, beat) => expect(Math.abs(seconds - beat / 2)).toBeLessThan(0.001));
  });

  test('a dry project lasts exactly its length', async () => {
    const { left } = await exportWav(createOneClipProject({}, { lengthBeats: 7, tempoBpm: 96 }));
    expect(left).toHaveLength((7 * 60 * SAMPLE_RATE) / 96);
  });

  test.each(['room', 'hall', 'shimmer'])(
    'the %s tail rings out to −60 dBFS',
    async (reverbType) => {
      const patch = { baseRateHz: 220, reverbType, reverbMix: 1 };
      const { left } = await exportWav(createOneClipProject({ patch }));
      const tailSeconds = left.length / SAMPLE_RATE - 2;
      expect(tailSeconds).toBeGreaterThan(0.2);
      expect(tailSeconds).toBeLessThanOrEqual(MAX_TAIL_SECONDS);
      expect(measurePeakDb({ samples: left.subarray(-SAMPLE_RATE / 20) })).toBeLessThan(-60);
    },
  );
});

describe('range', () => {
  const range = { startBeat: 13, endBeat: 29.5 };

  async function measureRangeErrorDb(project) {
    const whole = await exportWav(project);
    const part = await exportWav(project, { range });
    return measureDifferenceDb(sliceSeconds(whole.left, 6.5, 14.75), part.left);
  }

  test('a dry range equals the same frames of the whole', async () => {
    const project = importText(EXAMPLE_TEXT.replace('"hall"', '"off"'));
    expect(await measureRangeErrorDb(project)).toBeLessThan(-80);
  });

  test('a range with reverb has no tail of its own, and equals the whole', async () => {
    expect(await measureRangeErrorDb(importText(EXAMPLE_TEXT))).toBeLessThan(-80);
  });

  test('a range after the last clip holds that clip’s tail', async () => {
    const patch = { baseRateHz: 220, reverbType: 'hall' };
    const project = createOneClipProject({ patch }, { lengthBeats: 8 });
    const audio = await exportWav(project, { range: { startBeat: 4.5, endBeat: 8 } });
    expect(measurePeakDb(audio)).toBeGreaterThan(-50);
  });
});

describe('mix', () => {
  async function findFundamentals(trackFields) {
    const rates = [500, 700, 900];
    const tracks = rates.map((rateHz, index) => createToneTrack(rateHz, trackFields[index]));
    const peaks = findSpectralPeaks(await exportWav(createProject(tracks)));
    return peaks.map((peak) => Math.round(peak.frequencyHz)).filter((hz) => hz < 1000);
  }

  test('a muted track is left out', async () => {
    expect(await findFundamentals([{}, { mute: true }, {}])).toEqual([500, 900]);
  });

  test('only a soloed track that is not muted sounds', async () => {
    expect(await findFundamentals([{}, { solo: true }, { solo: true, mute: true }])).toEqual([700]);
  });

  test('an export equals live playback, after the limiter’s look-ahead', async () => {
    const patch = { baseRateHz: 30, reverbType: 'hall', voices: createVoices(3) };
    const project = createOneClipProject({ fadeOutBeats: 2, patch });
    const module = await createNodeEngineModule();
    await createAudioEngine(module).start({ kind: 'arrangement', project, loop: null }, 0);
    const live = module.renderOutput(2.1).left;
    const exported = sliceSeconds((await exportWav(project)).left, 0, 2);

    const findFirstClick = (samples) => samples.findIndex((sample) => Math.abs(sample) > 0.1);
    const latencyFrames = findFirstClick(live) - findFirstClick(exported);
    const aligned = live.subarray(latencyFrames, latencyFrames + exported.length);
    expect(measureDifferenceDb(aligned, exported)).toBeLessThan(20 * Math.log10(4 / FULL_SCALE));
  });
});
