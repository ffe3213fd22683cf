import { roundToStep } from '../common/math';
import { getChordLevelDb } from '../music/chords';
import type { Patch, ReverbType } from './types';

interface PresetRecipe {
  name: string;
  rateHz: number;
  /** Holds `rateHz` until `startSeconds`, then glides. */
  glide?: { startSeconds: number; endSeconds: number; toHz: number };
  numerators: number[];
  denominator: number;
  reverbType: ReverbType;
  reverbMix: number;
}

const STEREO_WIDTH = 0.7;

const RECIPES: PresetRecipe[] = [
  {
    name: 'Three against two',
    rateHz: 2,
    numerators: [2, 3],
    denominator: 2,
    reverbType: 'room',
    reverbMix: 0.15,
  },
  {
    name: 'Rising fifth',
    rateHz: 1.71875,
    glide: { startSeconds: 2, endSeconds: 12, toHz: 220 },
    numerators: [2, 3],
    denominator: 2,
    reverbType: 'hall',
    reverbMix: 0.2,
  },
  {
    name: 'Rhythm to major',
    rateHz: 2,
    glide: { startSeconds: 3, endSeconds: 15, toHz: 196 },
    numerators: [4, 5, 6],
    denominator: 4,
    reverbType: 'hall',
    reverbMix: 0.25,
  },
  {
    name: 'Falling minor',
    rateHz: 220,
    glide: { startSeconds: 2, endSeconds: 16, toHz: 2.5 },
    numerators: [10, 12, 15],
    denominator: 10,
    reverbType: 'hall',
    reverbMix: 0.3,
  },
  {
    name: 'Seven over five',
    rateHz: 2.5,
    numerators: [5, 7],
    denominator: 5,
    reverbType: 'room',
    reverbMix: 0.2,
  },
  {
    name: 'Clockwork',
    rateHz: 1.5,
    numerators: [3, 4, 5, 7],
    denominator: 3,
    reverbType: 'room',
    reverbMix: 0.25,
  },
  {
    name: 'Rhythmicon',
    rateHz: 0.5,
    numerators: [1, 2, 3, 4, 5, 6, 7, 8],
    denominator: 1,
    reverbType: 'room',
    reverbMix: 0.2,
  },
  {
    name: 'Slow drift',
    rateHz: 4,
    numerators: [31, 32],
    denominator: 32,
    reverbType: 'room',
    reverbMix: 0.15,
  },
  {
    name: 'Rain on glass',
    rateHz: 1,
    numerators: [5, 7, 11, 13, 17],
    denominator: 5,
    reverbType: 'shimmer',
    reverbMix: 0.45,
  },
  {
    name: 'Low drone',
    rateHz: 55,
    numerators: [2, 3, 4],
    denominator: 2,
    reverbType: 'hall',
    reverbMix: 0.3,
  },
  {
    name: 'Barbershop seventh',
    rateHz: 196,
    numerators: [4, 5, 6, 7],
    denominator: 4,
    reverbType: 'hall',
    reverbMix: 0.25,
  },
  {
    name: 'Slow beating',
    rateHz: 126,
    numerators: [63, 64],
    denominator: 63,
    reverbType: 'off',
    reverbMix: 0.3,
  },
  {
    name: 'Overtone halo',
    rateHz: 110,
    numerators: [2, 3, 5, 7, 9, 11],
    denominator: 2,
    reverbType: 'shimmer',
    reverbMix: 0.5,
  },
];

/** Spreads the voices evenly from left to right. */
function getPan(voiceIndex: number, voiceCount: number): number {
  const position = (2 * voiceIndex) / (voiceCount - 1) - 1;
  const width = voiceCount === 2 ? STEREO_WIDTH / 2 : STEREO_WIDTH;
  return roundToStep(position * width, 0.05);
}

function createPreset(recipe: PresetRecipe, presetIndex: number): Patch {
  const { name, rateHz, glide, numerators, denominator, reverbType, reverbMix } = recipe;
  return {
    id: `factory-${presetIndex}`,
    name,
    baseRateHz: rateHz,
    ...(glide && {
      rateCurve: [
        { timeSeconds: glide.startSeconds, rateHz },
        { timeSeconds: glide.endSeconds, rateHz: glide.toHz },
      ],
    }),
    voices: numerators.map((numerator, index) => ({
      id: `voice-${index}`,
      numerator,
      denominator,
      levelDb: getChordLevelDb(numerators.length),
      pan: getPan(index, numerators.length),
      muted: false,
    })),
    reverbType,
    reverbMix,
    voicing: 'close',
    createdAt: 0,
  };
}

/** Read-only. Load one through `createPatch`, which gives the copy its own ids. */
export const FACTORY_PRESETS: readonly Patch[] = RECIPES.map(createPreset);
