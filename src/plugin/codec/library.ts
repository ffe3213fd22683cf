// The library file of docs/plugin-formats.md.

import type { PluginLibrary } from '../types';
import { getNamedPatchWords, readNamedPatch } from './namedPatch';
import { decodeWords, encodeWords, WordReader } from './words';

const LIBRARY_MAGIC = 1330662466;
const LIBRARY_VERSION = 1;

export function encodeLibrary({ tempoBpm, presets }: PluginLibrary): Uint8Array {
  const presetWords = presets.flatMap(getNamedPatchWords);
  return encodeWords([LIBRARY_MAGIC, LIBRARY_VERSION, tempoBpm, presets.length, ...presetWords]);
}

/** Returns null for an empty, truncated or foreign file, or one of another version. */
export function decodeLibrary(bytes: Uint8Array): PluginLibrary | null {
  try {
    const reader = new WordReader(decodeWords(bytes));
    reader.readConstants([LIBRARY_MAGIC, LIBRARY_VERSION]);
    const tempoBpm = reader.readNumber();
    const presets = reader.readList(reader.readNumber(), () => readNamedPatch(reader));
    return { tempoBpm, presets };
  } catch (error) {
    if (error instanceof RangeError) return null;
    throw error;
  }
}
