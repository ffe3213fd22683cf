// Measurements on rendered audio, shared by the Jest and Playwright suites.

import FFT from 'fft.js';

export interface MonoAudio {
  samples: Float32Array;
  sampleRate: number;
}

export interface SpectralPeak {
  frequencyHz: number;
  /** Relative to the strongest peak. */
  levelDb: number;
}

/** Four-term Blackman-Harris window; its side lobes are 92 dB down. */
const WINDOW_COEFFICIENTS = [0.35875, -0.48829, 0.14128, -0.01168];
const MIN_PEAK_FREQUENCY_HZ = 15;
/** Weaker peaks this close to a stronger one are the reverb's modulation sidebands. */
const PEAK_NEIGHBORHOOD_RATIO = 0.03;
const SILENCE_AMPLITUDE = 1e-5;

function convertToDb(amplitude: number): number {
  return 20 * Math.log10(amplitude);
}

function findPeakAmplitude(samples: Float32Array): number {
  return samples.reduce((peak, sample) => Math.max(peak, Math.abs(sample)), 0);
}

export function measurePeakDb({ samples }: MonoAudio): number {
  return convertToDb(findPeakAmplitude(samples));
}

export function measureRmsDb({ samples }: MonoAudio): number {
  const energy = samples.reduce((sum, sample) => sum + sample * sample, 0);
  return convertToDb(Math.sqrt(energy / samples.length));
}

/**
 * Returns the times, in seconds, at which a pulse first exceeds `thresholdRatio` of the
 * recording's peak. Pulses less than `minGapSeconds` apart count as one.
 */
export function findOnsetTimes(
  { samples, sampleRate }: MonoAudio,
  { thresholdRatio = 0.3, minGapSeconds = 0.01 } = {},
): number[] {
  const threshold = Math.max(findPeakAmplitude(samples) * thresholdRatio, SILENCE_AMPLITUDE);
  const onsetTimes: number[] = [];
  let previousCrossingSeconds = -Infinity;
  samples.forEach((sample, index) => {
    if (Math.abs(sample) < threshold) return;
    const timeSeconds = index / sampleRate;
    if (timeSeconds - previousCrossingSeconds >= minGapSeconds) onsetTimes.push(timeSeconds);
    previousCrossingSeconds = timeSeconds;
  });
  return onsetTimes;
}

function computeSpectrumDb(samples: Float32Array, fftSize: number): number[] {
  const input = new Float64Array(fftSize);
  samples.forEach((sample, index) => {
    const angle = (2 * Math.PI * index) / samples.length;
    input[index] =
      sample * WINDOW_COEFFICIENTS.reduce((sum, a, term) => sum + a * Math.cos(term * angle), 0);
  });
  const fft = new FFT(fftSize);
  const output = fft.createComplexArray();
  fft.realTransform(output, input);
  return Array.from({ length: fftSize / 2 }, (_, bin) =>
    convertToDb(Math.hypot(output[2 * bin], output[2 * bin + 1])),
  );
}

/** Returns the partials within `rangeDb` of the strongest one, from the lowest up. */
export function findSpectralPeaks(audio: MonoAudio, { rangeDb = 40 } = {}): SpectralPeak[] {
  const fftSize = 2 ** Math.ceil(Math.log2(2 * audio.samples.length));
  const binWidthHz = audio.sampleRate / fftSize;
  const spectrumDb = computeSpectrumDb(audio.samples, fftSize);
  const maxDb = spectrumDb.reduce((max, levelDb) => Math.max(max, levelDb));
  const peaks: SpectralPeak[] = [];

  for (let bin = Math.ceil(MIN_PEAK_FREQUENCY_HZ / binWidthHz); bin < fftSize / 2 - 1; bin++) {
    const [before, levelDb, after] = spectrumDb.slice(bin - 1, bin + 2) as [number, number, number];
    if (levelDb < maxDb - rangeDb || levelDb <= before || levelDb < after) continue;
    const radius = Math.floor(bin * PEAK_NEIGHBORHOOD_RATIO);
    if (spectrumDb.slice(bin - radius, bin + radius + 1).some((other) => other > levelDb)) continue;
    // The vertex of the parabola through the three bins.
    const binOffset = (before - after) / (2 * (before - 2 * levelDb + after));
    peaks.push({ frequencyHz: (bin + binOffset) * binWidthHz, levelDb: levelDb - maxDb });
  }
  return peaks;
}

/** Returns the frequency of the lowest partial of a steady tone, or NaN for silence. */
export function measurePitchHz(audio: MonoAudio): number {
  return findSpectralPeaks(audio)[0]?.frequencyHz ?? NaN;
}
