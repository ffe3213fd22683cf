import { MAX_RATE_POINT_COUNT, MAX_VOICE_COUNT } from '@/constants/limits';
import { hasSameSound } from '@/domain/patch/patches';

import { createTestPlugin } from '../../../../test/support/createTestPlugin';
import { createChord } from '../../__tests__/fixtures';
import type { PluginSettings } from '../../types';
import { decodeState, encodeState } from '../state';

const SETTINGS: PluginSettings = {
  outputMode: 'pitchedMidi',
  monitor: false,
  syncTempo: true,
  channelBase: 5,
  pulsesPerBeat: 1 / 3,
  inputMode: 'voicePerNote',
  masterLevel: 0.7,
};

function createLargestPatch() {
  const voices = Array.from({ length: MAX_VOICE_COUNT }, (_, index) => ({
    numerator: index + 1,
    denominator: 64 - index,
    levelDb: -1 - index,
    pan: index / 16,
    muted: index % 2 === 1,
    ...(index % 3 === 0 && { midiNote: index }),
  }));
  const rateCurve = Array.from({ length: MAX_RATE_POINT_COUNT }, (_, index) => ({
    timeSeconds: index / 7,
    rateHz: 1 + index / 3,
  }));
  const name = '🥁'.repeat(60);
  return createChord([], { name, voices, rateCurve, reverbType: 'shimmer', voicing: 'open' });
}

test('the processor saves the largest state byte for byte as it was encoded', async () => {
  const { plugin } = await createTestPlugin();
  const bytes = encodeState({ ...SETTINGS, patch: createLargestPatch() });
  plugin.restoreState(bytes);
  expect(plugin.saveState()).toEqual(bytes);
});

test('a decoded state has the settings, the name, the voicing and the sound', () => {
  const patch = createLargestPatch();
  const decoded = decodeState(encodeState({ ...SETTINGS, patch }));
  expect(decoded).toMatchObject({ ...SETTINGS, patch: { name: patch.name, voicing: 'open' } });
  expect(hasSameSound(decoded.patch, patch)).toBe(true);
});

test('a decoded state encodes to the same voice keys', () => {
  const bytes = encodeState({ ...SETTINGS, patch: createChord([4, 5, 6]) });
  expect(encodeState(decodeState(bytes))).toEqual(bytes);
});

test('a name beyond the limit is shortened rather than rejected', async () => {
  const { plugin } = await createTestPlugin();
  const patch = createChord([4], { name: 'x'.repeat(61) });
  plugin.restoreState(encodeState({ ...SETTINGS, patch }));
  expect(decodeState(plugin.saveState()).patch.name).toBe('x'.repeat(60));
});

test('bytes at an unaligned offset of their buffer are decoded', () => {
  const bytes = encodeState({ ...SETTINGS, patch: createChord([4]) });
  expect(decodeState(Uint8Array.of(0, ...bytes).subarray(1))).toMatchObject(SETTINGS);
});
