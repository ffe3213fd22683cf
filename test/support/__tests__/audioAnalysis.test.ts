import { findOnsetTimes, findSpectralPeaks, measurePitchHz, measureRmsDb } from '../audioAnalysis';

const SAMPLE_RATE = 48_000;

function createAudio(getSample: (timeSeconds: number) => number) {
  const samples = Float32Array.from({ length: SAMPLE_RATE }, (_, i) => getSample(i / SAMPLE_RATE));
  return { samples, sampleRate: SAMPLE_RATE };
}

function getSine(frequencyHz: number, timeSeconds: number) {
  return Math.sin(2 * Math.PI * frequencyHz * timeSeconds);
}

it('measures the pitch of a tone whose second harmonic is stronger than its fundamental', () => {
  const audio = createAudio((time) => 0.1 * getSine(219.3, time) + getSine(438.6, time));

  expect(measurePitchHz(audio)).toBeCloseTo(219.3, 2);
});

it('finds no pitch in silence', () => {
  expect(measurePitchHz(createAudio(() => 0))).toBeNaN();
});

it('lists each partial of a chord once', () => {
  const audio = createAudio((time) => getSine(220, time) + getSine(275, time) + getSine(330, time));

  const frequencies = findSpectralPeaks(audio).map((peak) => Math.round(peak.frequencyHz));

  expect(frequencies).toEqual([220, 275, 330]);
});

it('counts a ringing burst as one onset', () => {
  const audio = createAudio((time) => Math.exp(-500 * (time % 0.25)) * getSine(2000, time));

  expect(findOnsetTimes(audio)).toEqual(
    [0, 0.25, 0.5, 0.75].map((time) => expect.closeTo(time, 3)),
  );
});

it('measures a full-scale sine at −3 dB RMS', () => {
  expect(measureRmsDb(createAudio((time) => getSine(1000, time)))).toBeCloseTo(-3.01, 2);
});
