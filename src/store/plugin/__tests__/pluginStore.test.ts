import { addVoice } from '@/domain/patch/edits';

import { createTestPlugin } from '../../../../test/support/createTestPlugin';
import { CLOCK_POLL_INTERVAL_MS } from '../../playback/clockFeed';
import { createPluginStore } from '../pluginStore';

const RATE_ADDRESS = 0;
const VOICE_1_LEVEL_ADDRESS = 102;

async function openView() {
  const testPlugin = await createTestPlugin();
  jest.useFakeTimers();
  const store = createPluginStore(testPlugin.adapter);
  const closeView = store.getState().startPolling();
  store.getState().changeSettings({ syncTempo: false });
  const getEditor = () => store.getState().editor.getState();
  return { ...testPlugin, store, closeView, getEditor };
}

const waitForPoll = () => jest.advanceTimersByTime(CLOCK_POLL_INTERVAL_MS);

afterEach(() => jest.useRealTimers());

test('an edit reaches the processor at once', async () => {
  const { plugin, getEditor } = await openView();
  getEditor().setRate(110);
  expect(plugin.getParameter(RATE_ADDRESS)).toBe(110);
});

test('host automation moves the controls without an undo step', async () => {
  const { plugin, store, getEditor } = await openView();
  plugin.setParameter(VOICE_1_LEVEL_ADDRESS, -20);
  waitForPoll();
  expect(getEditor().patch.voices[0].levelDb).toBe(-20);
  expect(store.getState().history.getState().past).toEqual([]);
});

test('automation during a glide leaves the glide running and out of the patch', async () => {
  const { plugin, getEditor } = await openView();
  await getEditor().toggleGlide();
  plugin.setParameter(VOICE_1_LEVEL_ADDRESS, -20);
  waitForPoll();
  expect(getEditor().glide).not.toBeNull();
  expect(getEditor().patch.rateCurve).toBeUndefined();
});

test('closing the view in mid-glide leaves the processor at a fixed rate', async () => {
  const { adapter, closeView, getEditor } = await openView();
  await getEditor().toggleGlide();
  jest.advanceTimersByTime(4000);
  closeView();
  expect(adapter.getState().patch.baseRateHz).toBeCloseTo(16);
  expect(adapter.getState().patch.rateCurve).toBeUndefined();
});

test('two instances share no state', async () => {
  const otherStore = createPluginStore((await createTestPlugin()).adapter);
  const { getEditor } = await openView();
  getEditor().edit(addVoice);
  expect(otherStore.getState().editor.getState().patch.voices).toHaveLength(1);
});
