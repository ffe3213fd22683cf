import type { Patch, Voice } from '@/domain/patch/types';

import { getVoiceKey } from './codec/namedPatch';
import type { PluginState } from './types';

/** The processor holds levels, pans and the reverb mix as 32-bit floats. */
function isSameValue(previous: unknown, next: unknown): boolean {
  return previous === next || (typeof previous === 'number' && Math.fround(previous) === next);
}

/** Returns `previous` if the two objects or arrays have the same members, and otherwise `next`. */
function reuseIfEqual<Value extends object>(previous: Value | undefined, next: Value): Value {
  if (!previous) return next;
  const keys = Object.keys({ ...previous, ...next }) as (keyof Value)[];
  return keys.every((key) => isSameValue(previous[key], next[key])) ? previous : next;
}

function reconcileVoice(previousVoices: readonly Voice[], voice: Voice): Voice {
  const previous = previousVoices.find((other) => getVoiceKey(other) === getVoiceKey(voice));
  return previous ? reuseIfEqual(previous, { ...voice, id: previous.id }) : voice;
}

function reconcilePatch(previous: Patch, next: Patch): Patch {
  const voices = next.voices.map((voice) => reconcileVoice(previous.voices, voice));
  const points = next.rateCurve?.map((point, index) =>
    reuseIfEqual(previous.rateCurve?.[index], point),
  );
  return reuseIfEqual(previous, {
    ...next,
    id: previous.id,
    createdAt: previous.createdAt,
    voices: reuseIfEqual(previous.voices, voices),
    ...(points && { rateCurve: reuseIfEqual(previous.rateCurve, points) }),
  });
}

/**
 * Returns a freshly decoded state with the ids of `previous` and each of its objects that has not
 * changed, so that automation of one control neither remounts nor re-renders the others.
 */
export function reconcileState(previous: PluginState, next: PluginState): PluginState {
  return reuseIfEqual(previous, { ...next, patch: reconcilePatch(previous.patch, next.patch) });
}
