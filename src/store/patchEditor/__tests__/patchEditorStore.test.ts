import { createDefaultPatch } from '@/domain/patch/patches';
import { getCurveRateHz } from '@/domain/patch/rateCurves';

import { createHistoryStore } from '../../historyStore';
import { createPatchDocument } from '../createPatchDocument';
import { createPatchEditorStore, getSoundingPatch } from '../patchEditorStore';

function createEditor({ canPlay = true } = {}) {
  const history = createHistoryStore(createDefaultPatch());
  const transport = { ensurePlaying: async () => canPlay, restart: jest.fn() };
  const store = createPatchEditorStore(createPatchDocument(history), transport);
  return { ...store.getState(), getState: store.getState, history, store };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('a glide', () => {
  test('sounds as an 8-second rate curve', async () => {
    const { toggleGlide, getState } = createEditor();
    await toggleGlide();
    expect(getSoundingPatch(getState()).rateCurve).toEqual([
      { timeSeconds: 0, rateHz: 2 },
      { timeSeconds: 8, rateHz: 128 },
    ]);
  });

  test('ends on a fixed rate, as one undo step', async () => {
    const { toggleGlide, getState, history } = createEditor();
    await toggleGlide();
    jest.advanceTimersByTime(8000);
    expect(getState()).toMatchObject({ glide: null, patch: { baseRateHz: 128 } });
    expect(history.getState().past).toHaveLength(1);
  });

  test('gives way to the rate control', async () => {
    const { toggleGlide, setRate, getState } = createEditor();
    await toggleGlide();
    setRate(5);
    jest.advanceTimersByTime(8000);
    expect(getState()).toMatchObject({ glide: null, patch: { baseRateHz: 5 } });
  });

  test('stays at the rate reached when playback stops', async () => {
    const { toggleGlide, reportPlayback, getState } = createEditor();
    await toggleGlide();
    jest.advanceTimersByTime(4000);
    reportPlayback(null);
    expect(getState().patch.baseRateHz).toBeCloseTo(16);
  });

  test('does not start when the sound cannot', async () => {
    const { toggleGlide, getState } = createEditor({ canPlay: false });
    await toggleGlide();
    expect(getState().glide).toBeNull();
  });
});

describe('a recording', () => {
  test('captures a glide at the time that it was played', async () => {
    const { startRecording, toggleGlide, stopRecording, getState } = createEditor();
    await startRecording();
    jest.advanceTimersByTime(2000);
    await toggleGlide();
    jest.advanceTimersByTime(9000);
    stopRecording();
    const rates = [2, 6, 10].map((seconds) => getCurveRateHz(getState().patch.rateCurve, seconds));
    expect(rates.map(Math.round)).toEqual([2, 16, 128]);
  });

  test('is kept when playback stops', async () => {
    const { startRecording, setRate, reportPlayback, getState } = createEditor();
    await startRecording();
    jest.advanceTimersByTime(1000);
    setRate(8);
    reportPlayback(null);
    expect(getState().patch.rateCurve.at(-1)).toEqual({ timeSeconds: 1, rateHz: 8 });
  });

  test('without a movement leaves the earlier rate curve in place', async () => {
    const { edit, startRecording, stopRecording, getState } = createEditor();
    const rateCurve = [{ timeSeconds: 0, rateHz: 9 }];
    edit((patch) => ({ ...patch, rateCurve }));
    await startRecording();
    expect(stopRecording()).toBe(false);
    expect(getState().patch.rateCurve).toBe(rateCurve);
  });
});

describe('a drag', () => {
  test('changes the patch at once, and what is rendered later', () => {
    const { beginGesture, setRate, store } = createEditor();
    beginGesture();
    setRate(5);
    expect(store.getState().patch.baseRateHz).toBe(5);
    expect(store.throttled.getState().patch.baseRateHz).toBe(2);
  });

  test('shows its last value as soon as it ends', () => {
    const { beginGesture, setRate, endGesture, store } = createEditor();
    beginGesture();
    setRate(5);
    endGesture();
    expect(store.throttled.getState().patch.baseRateHz).toBe(5);
  });
});
