import { FACTORY_PRESETS } from '@/domain/patch/factoryPresets';
import { hasSameSound } from '@/domain/patch/patches';

import { createChord } from '../../__tests__/fixtures';
import { decodeLibrary, encodeLibrary } from '../library';
import { decodeWords, encodeWords } from '../words';

test('a decoded library has the tempo and every preset, in order', () => {
  const library = decodeLibrary(encodeLibrary({ tempoBpm: 97.5, presets: [...FACTORY_PRESETS] }));
  expect(library?.tempoBpm).toBe(97.5);
  FACTORY_PRESETS.forEach((preset, index) => {
    expect(library?.presets[index]?.name).toBe(preset.name);
    expect(hasSameSound(library!.presets[index]!, preset)).toBe(true);
  });
});

test('a file cut at any length is no library', () => {
  const bytes = encodeLibrary({ tempoBpm: 120, presets: [createChord([4, 5])] });
  for (let length = 0; length < bytes.length; length++) {
    expect(decodeLibrary(bytes.subarray(0, length))).toBeNull();
  }
});

test('a file of another version is no library', () => {
  const words = decodeWords(encodeLibrary({ tempoBpm: 120, presets: [] }));
  words[1] = 2;
  expect(decodeLibrary(encodeWords([...words]))).toBeNull();
});
