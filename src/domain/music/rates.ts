import {
  MAX_AUDIBLE_HZ,
  MAX_AUDIBLE_SAMPLE_RATE_FRACTION,
  RATE_RANGE_HZ,
  TONE_THRESHOLD_HZ,
} from '@/constants/limits';

import { formatNumber, formatSignedNumber } from '../common/format';
import { isInRange } from '../common/math';
import { parseQuantity, refuseAmbiguousComma } from '../common/parse';
import { fail, type Result, succeed } from '../common/result';
import { formatNote, getNearestNote, getNoteFrequencyHz, parseNoteName } from './notes';

const HERTZ_UNITS = ['', 'hz', 'pulses/s', 'pulse/s', 'pulses', 'p/s', '/s'];
/** The largest readout below the threshold, so that a pulse never reads "20 pulses/s". */
const MAX_PULSE_READOUT_HZ = TONE_THRESHOLD_HZ - 0.1;

export interface RateReadout {
  value: string;
  unit: string;
  /** The nearest note; tones only. */
  note?: string;
}

export function isTone(frequencyHz: number): boolean {
  'worklet';
  return frequencyHz >= TONE_THRESHOLD_HZ;
}

export function isTooHighToHear(frequencyHz: number, sampleRate: number): boolean {
  return frequencyHz > Math.min(MAX_AUDIBLE_HZ, MAX_AUDIBLE_SAMPLE_RATE_FRACTION * sampleRate);
}

export function getRateReadout(rateHz: number): RateReadout {
  if (isTone(rateHz)) {
    const value = formatNumber(rateHz, rateHz < 1000 ? 1 : 0);
    return { value, unit: 'Hz', note: formatNote(getNearestNote(rateHz).note) };
  }
  const value = formatNumber(Math.min(rateHz, MAX_PULSE_READOUT_HZ), rateHz < 10 ? 2 : 1);
  return { value, unit: value === '1' ? 'pulse/s' : 'pulses/s' };
}

/** "4 pulses/s" or "220 Hz A3". */
export function formatRate(rateHz: number): string {
  const { value, unit, note } = getRateReadout(rateHz);
  return note ? `${value} ${unit} ${note}` : `${value} ${unit}`;
}

/** Like `formatRate`, but a tone between notes shows its offset: "C#4 −14¢". */
export function formatVoiceFrequency(frequencyHz: number): string {
  const { note, cents } = getNearestNote(frequencyHz);
  if (!isTone(frequencyHz) || Math.abs(cents) < 0.5) return formatRate(frequencyHz);
  return `${formatNote(note)} ${formatSignedNumber(cents)}¢`;
}

function readRateHz(text: string): number | null {
  const note = parseNoteName(text);
  if (note !== null) return getNoteFrequencyHz(note);

  const quantity = parseQuantity(text);
  if (!quantity) return null;
  if (quantity.unit === 'bpm') return quantity.value / 60;
  if (quantity.unit === 'khz') return quantity.value * 1000;
  return HERTZ_UNITS.includes(quantity.unit) ? quantity.value : null;
}

/** Reads "220", "220 Hz", "2,5", "a3", "Bb3" or "120 bpm" as a base rate in Hz. */
export function parseRate(text: string): Result<number> {
  const quantity = parseQuantity(text);
  if (quantity?.groupedValue !== undefined) return refuseAmbiguousComma(quantity);
  const rateHz = readRateHz(text);
  if (rateHz !== null && isInRange(rateHz, RATE_RANGE_HZ)) return succeed(rateHz);
  return fail(
    `Enter a rate from ${RATE_RANGE_HZ.min} to ${RATE_RANGE_HZ.max} Hz, such as 220, A3 or 120 bpm.`,
  );
}
