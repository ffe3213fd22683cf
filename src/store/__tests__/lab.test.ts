import { addVoice } from '@/domain/patch/edits';
import { FACTORY_PRESETS } from '@/domain/patch/factoryPresets';

import { createTestStores } from '../../../test/support/createTestStores';

const [firstPreset, secondPreset] = FACTORY_PRESETS;
let stores;
const getPatch = () => stores.lab.history.getState().present;
const getLibrary = () => stores.library.getState().patches;

async function restart() {
  await stores.autosave.getState().flush();
  stores.dispose();
  stores = await createTestStores(stores.databaseService);
}

beforeEach(async () => {
  stores = await createTestStores();
});

afterEach(async () => {
  stores.dispose();
  await stores.autosave.getState().close();
});

test('opens as one voice at 1/1 and 2 Hz', () => {
  expect(getPatch()).toMatchObject({ baseRateHz: 2, voices: [{ numerator: 1, denominator: 1 }] });
});

test('restores the last loaded patch on restart', async () => {
  stores.lab.loadPatch(firstPreset);
  await restart();
  stores.lab.loadPatch(secondPreset);
  const expected = getPatch();
  await restart();
  expect(getPatch()).toEqual(expected);
});

test('loading over unsaved work keeps it as a draft', () => {
  stores.lab.editor.getState().setRate(7);
  stores.lab.loadPatch(firstPreset);
  expect(getLibrary().draft).toMatchObject([{ baseRateHz: 7 }]);
});

test('loading over a new, factory or saved patch keeps no draft', () => {
  stores.lab.loadPatch(firstPreset);
  stores.lab.loadPatch(secondPreset);
  stores.lab.editor.getState().setRate(7);
  stores.lab.saveCopy('preset', 'Seven');
  stores.lab.loadNewPatch();
  expect(getLibrary().draft).toEqual([]);
});

test('a saved preset does not follow later edits', async () => {
  stores.lab.saveCopy('preset', 'Solo');
  stores.lab.editor.getState().edit(addVoice);
  await restart();
  expect(getLibrary().preset[0].voices).toHaveLength(1);
});

test('opening the same example twice stores one preset', () => {
  stores.lab.openCopy(firstPreset);
  stores.lab.openCopy(firstPreset);
  expect(getLibrary().preset).toHaveLength(1);
});

test('a new patch takes the default reverb', () => {
  stores.settings.getState().setSetting('defaultReverb', 'shimmer');
  stores.lab.loadNewPatch();
  expect(getPatch().reverbType).toBe('shimmer');
});

test('an edit reaches the engine in the same call, before any database write', async () => {
  await stores.playback.getState().play(stores.lab.getSource());
  const statementCount = stores.databaseService.statements.length;
  stores.lab.editor.getState().setRate(220);
  expect(stores.engineModule.getCalls('update')).toHaveLength(1);
  expect(stores.databaseService.statements).toHaveLength(statementCount);
});

describe('with a rate curve', () => {
  const curvePreset = FACTORY_PRESETS.find((preset) => preset.rateCurve);
  const getEditor = () => stores.lab.editor.getState();

  beforeEach(() => stores.lab.loadPatch(curvePreset));

  test('Replay during a glide ends the glide and keeps the curve', async () => {
    await getEditor().toggleGlide();
    getEditor().replayCurve();
    expect(getPatch().rateCurve).toEqual(curvePreset.rateCurve);
    expect(stores.playback.getState().playingSource.content.patch).toBe(getPatch());
  });

  test('the stored curve survives a force-quit in the middle of a new take', async () => {
    await getEditor().startRecording();
    getEditor().setRate(7);
    await stores.autosave.getState().flush();
    await stores.autosave.getState().close();
    await restart();
    expect(getPatch().rateCurve).toEqual(curvePreset.rateCurve);
  });

  test('one undo returns from a new take to the earlier curve', async () => {
    await getEditor().startRecording();
    getEditor().setRate(7);
    getEditor().stopRecording();
    stores.lab.history.getState().undo();
    expect(getPatch().rateCurve).toEqual(curvePreset.rateCurve);
  });
});

test('saving during a glide stores the glide', async () => {
  await stores.lab.editor.getState().toggleGlide();
  expect(stores.lab.saveCopy('savedClip', 'Rise').rateCurve.at(-1).rateHz).toBe(128);
});

test('a retry after an output failure in mid-glide plays the rate that was reached', async () => {
  await stores.lab.editor.getState().toggleGlide();
  stores.engineModule.interrupt('failed');
  expect(stores.playback.getState().failedSource.content.patch).toBe(getPatch());
});
