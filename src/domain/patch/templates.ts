import { roundToStep } from '../common/math';
import { getChordLevelDb } from '../music/chords';
import { DEFAULT_REVERB_MIX } from './patches';
import type { PatchDefinition, ReverbType, Voicing } from './types';

const STEREO_WIDTH = 0.7;

/** The short form in which bundled content describes a sound. */
export interface PatchTemplate {
  rateHz: number;
  /** Holds `rateHz` until `startSeconds`, then glides. */
  glide?: { startSeconds: number; endSeconds: number; toHz: number };
  /** One voice each. */
  numerators: readonly number[];
  /** Defaults to the first numerator, so that the first voice sounds at `rateHz`. */
  denominator?: number;
  /** Keeps every voice in the centre, where close rates beat in both channels. */
  isCentered?: boolean;
  voicing?: Voicing;
  reverbType?: ReverbType;
  reverbMix?: number;
}

/** Spreads the voices evenly from left to right. */
function getPan(voiceIndex: number, voiceCount: number): number {
  if (voiceCount === 1) return 0;
  const position = (2 * voiceIndex) / (voiceCount - 1) - 1;
  const width = voiceCount === 2 ? STEREO_WIDTH / 2 : STEREO_WIDTH;
  return roundToStep(position * width, 0.05);
}

/** Sets the levels so that coinciding clicks peak near −6 dBFS. */
export function expandTemplate(name: string, template: PatchTemplate): PatchDefinition {
  const { rateHz, glide, numerators, denominator = numerators[0] ?? 1, isCentered } = template;
  return {
    name,
    baseRateHz: rateHz,
    ...(glide && {
      rateCurve: [
        { timeSeconds: glide.startSeconds, rateHz },
        { timeSeconds: glide.endSeconds, rateHz: glide.toHz },
      ],
    }),
    voices: numerators.map((numerator, index) => ({
      numerator,
      denominator,
      levelDb: getChordLevelDb(numerators.length),
      pan: isCentered ? 0 : getPan(index, numerators.length),
      muted: false,
    })),
    reverbType: template.reverbType ?? 'off',
    reverbMix: template.reverbMix ?? DEFAULT_REVERB_MIX,
    voicing: template.voicing ?? 'close',
  };
}
