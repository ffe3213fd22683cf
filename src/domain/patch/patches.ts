import { DEFAULT_LEVEL_DB } from '@/constants/limits';

import { createId } from '../common/id';
import { getAutomaticName, summarizeRatios } from '../music/chords';
import { getRateReadout } from '../music/rates';
import {
  type Patch,
  type PatchDefinition,
  type Ratio,
  REVERB_TYPES,
  type ReverbType,
  type Voice,
} from './types';

const DEFAULT_RATE_HZ = 2;
export const DEFAULT_REVERB_MIX = 0.3;

export const REVERB_LABELS: Record<ReverbType, string> = {
  off: 'Off',
  room: 'Room',
  hall: 'Hall',
  shimmer: 'Shimmer',
};

export const REVERB_OPTIONS = REVERB_TYPES.map((value) => ({ value, label: REVERB_LABELS[value] }));

export function createVoice({ numerator, denominator }: Ratio): Voice {
  const levelDb = DEFAULT_LEVEL_DB;
  return { id: createId(), numerator, denominator, levelDb, pan: 0, muted: false };
}

/** Returns an independent patch with new ids. Pass a `Patch` to copy it. */
export function createPatch(definition: PatchDefinition): Patch {
  return {
    ...definition,
    id: createId(),
    voices: definition.voices.map((voice) => ({ ...voice, id: createId() })),
    createdAt: Date.now(),
  };
}

/** One voice at 1/1 and 2 Hz. */
export function createDefaultPatch(reverbType: ReverbType = 'off'): Patch {
  const voices = [createVoice({ numerator: 1, denominator: 1 })];
  return createPatch({
    name: getAutomaticName(voices, 'close'),
    baseRateHz: DEFAULT_RATE_HZ,
    voices,
    reverbType,
    reverbMix: DEFAULT_REVERB_MIX,
    voicing: 'close',
  });
}

/** The base rate at the patch's time zero. */
export function getInitialRateHz(patch: PatchDefinition): number {
  return patch.rateCurve?.[0]?.rateHz ?? patch.baseRateHz;
}

function serializeSound(patch: PatchDefinition): string {
  return JSON.stringify([
    patch.rateCurve?.map((point) => [point.timeSeconds, point.rateHz]) ?? patch.baseRateHz,
    patch.reverbType,
    patch.reverbMix,
    patch.voices.map((voice) => [
      voice.numerator,
      voice.denominator,
      voice.levelDb,
      voice.pan,
      voice.muted,
      voice.midiNote,
    ]),
  ]);
}

/** Compares everything that is heard, and neither names nor ids. */
export function hasSameSound(a: PatchDefinition, b: PatchDefinition): boolean {
  return serializeSound(a) === serializeSound(b);
}

/** "4 pulses/s", or "2 → 220 Hz" for a rate curve. */
export function describePatchRate(patch: PatchDefinition): string {
  const first = getRateReadout(getInitialRateHz(patch));
  const lastPoint = patch.rateCurve?.at(-1);
  if (!lastPoint) return `${first.value} ${first.unit}`;
  const last = getRateReadout(lastPoint.rateHz);
  return `${first.value} → ${last.value} ${first.note ? 'Hz' : last.unit}`;
}

/** "4:5:6 • 220 Hz • Hall". */
export function describePatch(patch: PatchDefinition): string {
  const parts = [summarizeRatios(patch.voices), describePatchRate(patch)];
  if (patch.reverbType !== 'off') parts.push(REVERB_LABELS[patch.reverbType]);
  return parts.join(' • ');
}
