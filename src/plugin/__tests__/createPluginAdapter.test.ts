import { FACTORY_PRESETS } from '@/domain/patch/factoryPresets';
import { removeVoice, updateVoice } from '@/domain/patch/edits';
import { createDefaultPatch, hasSameSound } from '@/domain/patch/patches';

import { createTestPlugin } from '../../../test/support/createTestPlugin';
import { encodeLibrary } from '../codec/library';
import { createChord } from './fixtures';

const RATE_ADDRESS = 0;
const VOICE_2_LEVEL_ADDRESS = 112;
const VOICE_2_PAN_ADDRESS = 113;
const PLAYING_HOST = { tempoBpm: 90, beatPosition: 3, transport: 'playing' } as const;

describe('state', () => {
  test('a new instance has the default settings and the default patch', async () => {
    const { adapter } = await createTestPlugin();
    const { name, baseRateHz } = createDefaultPatch();
    expect(adapter.getState()).toMatchObject({
      outputMode: 'internal',
      monitor: true,
      syncTempo: true,
      channelBase: 1,
      pulsesPerBeat: 1,
      inputMode: 'patch',
      masterLevel: 1,
      patch: { name, baseRateHz, voices: [{ numerator: 1, denominator: 1, levelDb: -6 }] },
    });
  });

  test('an edit reaches the parameters that the host reads', async () => {
    const { adapter, plugin } = await createTestPlugin();
    adapter.edit({ patch: createChord([4, 5], { baseRateHz: 110 }) });
    expect(plugin.getParameter(RATE_ADDRESS)).toBe(110);
  });

  test('polling after an edit keeps the state object, even for values that a float rounds', async () => {
    const { adapter } = await createTestPlugin();
    const chord = createChord([4, 5], { reverbMix: 0.3, baseRateHz: 158 / 60 });
    adapter.edit({ patch: updateVoice(chord, chord.voices[0]!.id, { levelDb: -6.3, pan: 0.1 }) });
    const editedState = adapter.getState();
    adapter.poll();
    expect(adapter.getState()).toBe(editedState);
  });

  test('automation replaces only the voice that it changes, and keeps its id', async () => {
    const { adapter, plugin } = await createTestPlugin();
    const patch = createChord([4, 5], { rateCurve: [{ timeSeconds: 0, rateHz: 3 }] });
    adapter.edit({ patch });
    plugin.setParameter(VOICE_2_PAN_ADDRESS, 0.5);
    adapter.poll();
    const { voices, rateCurve, id } = adapter.getState().patch;
    expect(voices[0]).toBe(patch.voices[0]);
    expect(voices[1]).toEqual({ ...patch.voices[1], pan: 0.5 });
    expect(rateCurve).toBe(patch.rateCurve);
    expect(id).toBe(patch.id);
  });

  test('an edit keeps automation that the view has not seen yet', async () => {
    const { adapter, plugin } = await createTestPlugin();
    const patch = createChord([4, 5]);
    adapter.edit({ patch });
    plugin.setParameter(VOICE_2_PAN_ADDRESS, 0.5);
    adapter.edit({ patch: updateVoice(patch, patch.voices[1]!.id, { levelDb: -20 }) });
    adapter.poll();
    expect(adapter.getState().patch.voices[1]).toMatchObject({ levelDb: -20, pan: 0.5 });
  });

  test('the voices of a preset that the host loaded are matched in a later edit', async () => {
    const { adapter, plugin } = await createTestPlugin();
    plugin.loadPreset(0);
    adapter.poll();
    const { patch } = adapter.getState();
    plugin.setParameter(VOICE_2_LEVEL_ADDRESS, -30);
    adapter.edit({ patch: removeVoice(patch, patch.voices[0]!.id) });
    adapter.poll();
    expect(adapter.getState().patch.voices).toEqual([{ ...patch.voices[1], levelDb: -30 }]);
  });

  test('a rejected edit throws and changes nothing', async () => {
    const { adapter } = await createTestPlugin();
    expect(() => adapter.edit({ channelBase: 17 })).toThrow('out-of-range');
    adapter.poll();
    expect(adapter.getState().channelBase).toBe(1);
  });

  test('polling reads the state only when its revision has changed', async () => {
    const { adapter, module, renderBlock } = await createTestPlugin();
    adapter.poll();
    const readState = jest.spyOn(module, 'readState');
    renderBlock(PLAYING_HOST);
    adapter.poll();
    expect(readState).not.toHaveBeenCalled();
  });

  test('the host lists the factory presets of the app', async () => {
    const { plugin } = await createTestPlugin();
    expect(plugin.listPresetNames()).toEqual(FACTORY_PRESETS.map((preset) => preset.name));
  });
});

describe('status', () => {
  test('it reports the tempo, the transport and the clock of a playing host', async () => {
    const { adapter, renderBlock } = await createTestPlugin();
    adapter.edit({ pulsesPerBeat: 2 });
    renderBlock(PLAYING_HOST);
    expect(adapter.poll()).toMatchObject({
      hostTransport: 'playing',
      tempoBpm: 90,
      isFallbackTempo: false,
      followsHost: true,
      isPlaying: true,
      baseRateHz: 3,
      heldNoteCount: 0,
      sampleRate: 48_000,
      clock: { baseRateHz: 3, basePhase: 6 },
    });
  });

  test('the clock is audible at the time of its block plus the latency', async () => {
    const { adapter, renderBlock } = await createTestPlugin();
    renderBlock({ ...PLAYING_HOST, timeSeconds: 2 });
    const now = jest.spyOn(Date, 'now').mockReturnValue(10_000);
    const audibleAtMs = adapter.poll()?.clock?.audibleAtMs;
    now.mockRestore();
    expect(audibleAtMs).toBeGreaterThan(12_000);
    expect(audibleAtMs).toBeLessThan(12_010);
  });

  test('there is no clock while the host is stopped', async () => {
    const { adapter, renderBlock } = await createTestPlugin();
    renderBlock({ ...PLAYING_HOST, transport: 'stopped' });
    expect(adapter.poll()).toMatchObject({ isPlaying: false, clock: null });
  });

  test('Acceptance check 9: 5/4 over A is C#4 with a bend of 7631', async () => {
    const { adapter, renderBlock } = await createTestPlugin();
    adapter.edit({ outputMode: 'pitchedMidi', channelBase: 3, patch: createChord([5]) });
    expect(renderBlock(PLAYING_HOST).slice(-2)).toEqual([
      { frameOffset: 0, bytes: [0xe2, 7631 % 128, Math.floor(7631 / 128)] },
      { frameOffset: 0, bytes: [0x92, 61, 90] },
    ]);
    expect(adapter.poll()?.voices).toEqual([{ channel: 3, note: 61, bend: 7631, flag: 'none' }]);
  });

  test('Acceptance check 10: a voice at 30 pulses/s is flagged', async () => {
    const { adapter } = await createTestPlugin();
    adapter.edit({ outputMode: 'rhythmicMidi', patch: createChord([4, 60]) });
    expect(adapter.poll()?.voices).toMatchObject([
      { channel: 1, note: 60, flag: 'none' },
      { channel: 2, note: null, flag: 'tooFast' },
    ]);
  });

  test('there is none once the host has destroyed the instance', async () => {
    const { adapter, extension } = await createTestPlugin();
    extension.isDestroyed = true;
    expect(adapter.poll()).toBeNull();
  });
});

describe('library', () => {
  test('it gives the presets that the app shared', async () => {
    const { adapter, extension } = await createTestPlugin();
    const preset = createChord([4, 5, 6]);
    extension.libraryFile = encodeLibrary({ tempoBpm: 84, presets: [preset] });
    expect(adapter.readPresets().map((patch) => hasSameSound(patch, preset))).toEqual([true]);
  });

  test('its tempo is the fallback for a host without one', async () => {
    const { adapter, plugin, renderBlock } = await createTestPlugin();
    plugin.loadLibrary(encodeLibrary({ tempoBpm: 84, presets: [] }));
    renderBlock();
    expect(adapter.poll()).toMatchObject({ tempoBpm: 84, isFallbackTempo: true });
  });

  test('there are no presets without a file', async () => {
    const { adapter } = await createTestPlugin();
    expect(adapter.readPresets()).toEqual([]);
  });
});
