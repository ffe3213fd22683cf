import { createPatch } from './patches';
import { expandTemplate, type PatchTemplate } from './templates';
import type { Patch } from './types';

const TEMPLATES: (PatchTemplate & { name: string })[] = [
  {
    name: 'Three against two',
    rateHz: 2,
    numerators: [2, 3],
    reverbType: 'room',
    reverbMix: 0.15,
  },
  {
    name: 'Rising fifth',
    rateHz: 1.71875,
    glide: { startSeconds: 2, endSeconds: 12, toHz: 220 },
    numerators: [2, 3],
    reverbType: 'hall',
    reverbMix: 0.2,
  },
  {
    name: 'Rhythm to major',
    rateHz: 2,
    glide: { startSeconds: 3, endSeconds: 15, toHz: 196 },
    numerators: [4, 5, 6],
    reverbType: 'hall',
    reverbMix: 0.25,
  },
  {
    name: 'Falling minor',
    rateHz: 220,
    glide: { startSeconds: 2, endSeconds: 16, toHz: 2.5 },
    numerators: [10, 12, 15],
    reverbType: 'hall',
    reverbMix: 0.3,
  },
  {
    name: 'Seven over five',
    rateHz: 2.5,
    numerators: [5, 7],
    reverbType: 'room',
    reverbMix: 0.2,
  },
  {
    name: 'Clockwork',
    rateHz: 1.5,
    numerators: [3, 4, 5, 7],
    reverbType: 'room',
    reverbMix: 0.25,
  },
  {
    name: 'Rhythmicon',
    rateHz: 0.5,
    numerators: [1, 2, 3, 4, 5, 6, 7, 8],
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
    reverbType: 'shimmer',
    reverbMix: 0.45,
  },
  {
    name: 'Low drone',
    rateHz: 55,
    numerators: [2, 3, 4],
    reverbType: 'hall',
    reverbMix: 0.3,
  },
  {
    name: 'Barbershop seventh',
    rateHz: 196,
    numerators: [4, 5, 6, 7],
    reverbType: 'hall',
    reverbMix: 0.25,
  },
  {
    name: 'Slow beating',
    rateHz: 126,
    numerators: [63, 64],
    isCentered: true,
  },
  {
    name: 'Overtone halo',
    rateHz: 110,
    numerators: [2, 3, 5, 7, 9, 11],
    reverbType: 'shimmer',
    reverbMix: 0.5,
  },
];

/** Read-only. Load one through `createPatch`, which gives the copy its own ids. */
export const FACTORY_PRESETS: readonly Patch[] = TEMPLATES.map((template) =>
  createPatch(expandTemplate(template.name, template)),
);
