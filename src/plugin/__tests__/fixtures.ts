import { createPatch, createVoice } from '@/domain/patch/patches';
import type { PatchDefinition } from '@/domain/patch/types';

/** A patch of dry voices over 4, each at −6 dB. */
export function createChord(numerators: number[], changes: Partial<PatchDefinition> = {}) {
  return createPatch({
    name: 'Chord',
    baseRateHz: 220,
    voices: numerators.map((numerator) => createVoice({ numerator, denominator: 4 })),
    reverbType: 'off',
    reverbMix: 0.25,
    voicing: 'close',
    ...changes,
  });
}
