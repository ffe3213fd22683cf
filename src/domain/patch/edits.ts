import { MAX_VOICE_COUNT, RATE_RANGE_HZ, RATIO_TERM_RANGE } from '@/constants/limits';

import { hasChanges } from '../common/hasChanges';
import { clamp } from '../common/math';
import { type Result, succeed } from '../common/result';
import {
  type Chord,
  getAutomaticName,
  getChordLevelDb,
  getChordRatios,
  applyVoicing,
} from '../music/chords';
import { getRatioValue } from '../music/ratios';
import { createVoice, hasSameSound } from './patches';
import type { Patch, Ratio, Voice, Voicing } from './types';

/** By voice index: the root in the centre, the others alternating outwards. */
const CHORD_PANS = [0, -0.4, 0.4, -0.7, 0.7, -0.2, 0.2];
const INTERVAL_PANS = [-0.3, 0.3];

/** A new voice takes the first of these that the patch lacks: simple intervals, then harmonics. */
const NEW_VOICE_RATIOS: Ratio[] = [
  { numerator: 1, denominator: 1 },
  { numerator: 3, denominator: 2 },
  { numerator: 5, denominator: 4 },
  { numerator: 2, denominator: 1 },
  ...Array.from({ length: RATIO_TERM_RANGE.max - 6 }, (_, index) => ({
    numerator: index + 7,
    denominator: 4,
  })),
];

/** Replaces the voices. A name that the user has not chosen follows them. */
function replaceVoices(patch: Patch, voices: Voice[], voicing = patch.voicing): Patch {
  const isNamedAutomatically = patch.name === getAutomaticName(patch.voices, patch.voicing);
  const name = isNamedAutomatically ? getAutomaticName(voices, voicing) : patch.name;
  return { ...patch, name, voices, voicing };
}

/** Sets a fixed base rate, which ends the rate curve. */
export function setBaseRate(patch: Patch, rateHz: number): Patch {
  const { rateCurve, ...fixedPatch } = patch;
  const baseRateHz = clamp(rateHz, RATE_RANGE_HZ);
  if (!rateCurve && baseRateHz === patch.baseRateHz) return patch;
  return { ...fixedPatch, baseRateHz };
}

export function addVoice(patch: Patch): Patch {
  const usedValues = new Set(patch.voices.map(getRatioValue));
  const ratio = NEW_VOICE_RATIOS.find((candidate) => !usedValues.has(getRatioValue(candidate)));
  if (!ratio || patch.voices.length >= MAX_VOICE_COUNT) return patch;
  return replaceVoices(patch, [...patch.voices, createVoice(ratio)]);
}

export function removeVoice(patch: Patch, voiceId: string): Patch {
  const voices = patch.voices.filter((voice) => voice.id !== voiceId);
  if (voices.length === 0 || voices.length === patch.voices.length) return patch;
  // Once the indices shift, "every second voice" names other voices, and closing would lower those.
  const keepsIndices = patch.voices.at(-1)?.id === voiceId;
  return replaceVoices(patch, voices, keepsIndices ? patch.voicing : 'close');
}

export function updateVoice(
  patch: Patch,
  voiceId: string,
  changes: Partial<Omit<Voice, 'id'>>,
): Patch {
  const target = patch.voices.find((voice) => voice.id === voiceId);
  if (!target || !hasChanges<Voice>(target, changes)) return patch;
  const voices = patch.voices.map((voice) => (voice === target ? { ...voice, ...changes } : voice));
  return replaceVoices(patch, voices);
}

/** Replaces the voices with `chord` in the patch's voicing. Voices keep their ids by index. */
export function applyChord(patch: Patch, chord: Chord): Patch {
  const ratios = getChordRatios(chord, patch.voicing);
  const pans = ratios.length === 2 ? INTERVAL_PANS : CHORD_PANS;
  const voices = ratios.map((ratio, index): Voice => {
    const voice = createVoice(ratio);
    return {
      ...voice,
      id: patch.voices[index]?.id ?? voice.id,
      levelDb: getChordLevelDb(ratios.length),
      pan: pans[index] ?? 0,
    };
  });
  const chordPatch = replaceVoices(patch, voices);
  return hasSameSound(chordPatch, patch) ? patch : chordPatch;
}

export function setVoicing(patch: Patch, voicing: Voicing): Result<Patch> {
  if (voicing === patch.voicing) return succeed(patch);
  const voices = applyVoicing(patch.voices, voicing);
  return voices.ok ? succeed(replaceVoices(patch, voices.value, voicing)) : voices;
}
