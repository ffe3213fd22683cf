import { RATIO_TERM_RANGE } from '@/constants/limits';

import { formatCount } from '../common/format';
import { fail, type Result, succeed } from '../common/result';
import type { Ratio, Voicing } from '../patch/types';
import { formatProportion, getRatioValue } from './ratios';

const MAX_PROPORTION_LENGTH = 20;

export interface Chord {
  name: string;
  /** The chord builder's button text. */
  label: string;
  /** In close voicing. */
  ratios: Ratio[];
}

function defineChord(name: string, numerators: [number, ...number[]], label = name): Chord {
  const ratios = numerators.map((numerator) => ({ numerator, denominator: numerators[0] }));
  return { name, label, ratios };
}

export const CHORDS: Chord[] = [
  defineChord('Octave', [1, 2]),
  defineChord('Fifth', [2, 3]),
  defineChord('Fourth', [3, 4]),
  defineChord('Major', [4, 5, 6]),
  defineChord('Minor', [10, 12, 15]),
  defineChord('Dominant 7', [4, 5, 6, 7]),
  defineChord('Dominant 9', [4, 5, 6, 7, 9], '9'),
  defineChord('Dominant 11', [4, 5, 6, 7, 9, 11], '11'),
  defineChord('Dominant 13', [4, 5, 6, 7, 9, 11, 13], '13'),
];

/** The level at which the coinciding clicks of `voiceCount` voices equal one voice at 0 dB. */
export function getChordLevelDb(voiceCount: number): number {
  return Math.round(20 * Math.log10(1 / voiceCount));
}

function raiseOctave({ numerator, denominator }: Ratio): Ratio | null {
  const fits = numerator * 2 <= RATIO_TERM_RANGE.max;
  return fits ? { numerator: numerator * 2, denominator } : null;
}

function lowerOctave({ numerator, denominator }: Ratio): Ratio | null {
  if (numerator % 2 === 0) return { numerator: numerator / 2, denominator };
  const fits = denominator * 2 <= RATIO_TERM_RANGE.max;
  return fits ? { numerator, denominator: denominator * 2 } : null;
}

/**
 * Moves every second voice an octave up (to open) or down (to close). Refuses when a ratio would
 * leave 1–64, because skipping that voice would make the change irreversible.
 */
export function applyVoicing<T extends Ratio>(voices: readonly T[], voicing: Voicing): Result<T[]> {
  const shiftOctave = voicing === 'open' ? raiseOctave : lowerOctave;
  const revoiced: T[] = [];
  for (const [index, voice] of voices.entries()) {
    if (index % 2 === 0) {
      revoiced.push(voice);
      continue;
    }
    const ratio = shiftOctave(voice);
    if (!ratio) return fail(`Voice ${index + 1} can’t move an octave with numbers from 1 to 64.`);
    revoiced.push({ ...voice, ...ratio });
  }
  return succeed(revoiced);
}

export function getChordRatios(chord: Chord, voicing: Voicing): Ratio[] {
  if (voicing === 'close') return chord.ratios;
  return chord.ratios.map((ratio, index) => (index % 2 === 1 && raiseOctave(ratio)) || ratio);
}

export function findChord(ratios: readonly Ratio[], voicing: Voicing): Chord | undefined {
  const values = ratios.map(getRatioValue).join();
  return CHORDS.find(
    (chord) => getChordRatios(chord, voicing).map(getRatioValue).join() === values,
  );
}

/** "4:5:6" when that is short, otherwise the number of voices. */
export function summarizeRatios(ratios: readonly Ratio[]): string {
  const proportion = ratios.length > 1 ? formatProportion(ratios) : null;
  if (proportion && proportion.length <= MAX_PROPORTION_LENGTH) return proportion;
  return formatCount(ratios.length, 'voice');
}

/** The name that a patch has until the user gives it one. */
export function getAutomaticName(ratios: readonly Ratio[], voicing: Voicing): string {
  if (ratios.length === 1) return 'Single voice';
  return findChord(ratios, voicing)?.name ?? summarizeRatios(ratios);
}
