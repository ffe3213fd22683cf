import { createDemoProject } from '@/domain/project/demoProject';
import {
  createClip,
  createFile,
  createTrack,
  createVoices,
} from '@/export/__tests__/projectFixtures';
import { serializeProjectFile } from '@/export/projectFile';

import {
  chooseOption,
  exportAndShare,
  getExportSheet,
  importFile,
  openExportSheet,
  pressButton,
} from '../support/export';
import { emulateFontScale, expect, simulate } from '../support';
import { test } from './fixtures';

const DEMO_TEXT = serializeProjectFile(createDemoProject());

/** Ten minutes of 8 tracks with 16 voices each, under the longest name. */
function createFullFile() {
  const tracks = Array.from({ length: 8 }, (_, index) => {
    const patch = { baseRateHz: 10 * 2 ** index, voices: createVoices(16) };
    const clip = createClip({ startBeat: 40 * index, lengthBeats: 900, patch });
    return createTrack([clip], { name: `Layer ${index + 1}` });
  });
  return createFile(tracks, {
    name: 'Variations on the overtone series, for sixteen voices, op. 8',
  });
}

test('options', async ({ page, touch, saveScreenshot }) => {
  await importFile(page, touch, DEMO_TEXT);
  await openExportSheet(page);
  await saveScreenshot('export-wav');
  await pressButton(page, 'Close');
  await page.getByRole('switch', { name: 'Loop' }).tap();
  await openExportSheet(page);
  await chooseOption(page, 'Selection');
  await saveScreenshot('export-selection');
  await chooseOption(page, 'MIDI file');
  await saveScreenshot('export-midi');
  await chooseOption(page, 'Pitched');
  await saveScreenshot('export-midi-no-notes');
  await chooseOption(page, 'Project file');
  await saveScreenshot('export-project');
});

test('outcomes', async ({ page, touch, saveScreenshot }) => {
  const status = page.getByTestId('export-status');
  await importFile(page, touch, DEMO_TEXT);
  await openExportSheet(page);
  await simulate(page, 'setFileConditions', { capacityBytes: 3e6 });
  await pressButton(page, 'Export WAV');
  await saveScreenshot('export-no-space');
  await simulate(page, 'setFileConditions', { capacityBytes: 4e9, failWritesAfterBytes: 0 });
  await pressButton(page, 'Try again');
  await saveScreenshot('export-failed');
  await simulate(page, 'setFileConditions', { failWritesAfterBytes: 4e9 });
  await exportAndShare(page);
  await saveScreenshot('export-done');
  await chooseOption(page, '44.1 kHz');
  await simulate(page, 'setFileConditions', { isSharingAvailable: false });
  await pressButton(page, 'Export WAV');
  await expect(status).toContainText('saved in');
  await saveScreenshot('export-kept');
});

test('full project', async ({ page, touch, saveScreenshot }) => {
  await importFile(page, touch, createFullFile());
  await openExportSheet(page);
  await pressButton(page, 'Export WAV');
  await expect(getExportSheet(page)).toContainText(/[1-9]\d% of/);
  await saveScreenshot('export-running');
  await pressButton(page, 'Cancel');
  await saveScreenshot('export-cancelled');
  await chooseOption(page, 'MIDI file');
  await chooseOption(page, 'Rhythmic');
  await getExportSheet(page).getByText('too fast').waitFor();
  await saveScreenshot('export-midi-full');
});

test('empty project', async ({ page, touch, saveScreenshot }) => {
  await importFile(page, touch, createFile([]));
  await openExportSheet(page);
  await saveScreenshot('export-empty');
});

test('large text', async ({ page, touch, saveScreenshot }) => {
  await importFile(page, touch, DEMO_TEXT);
  await emulateFontScale(page, 2);
  await openExportSheet(page);
  await saveScreenshot('export-large-text');
});

test('bad file', async ({ page, touch, saveScreenshot }) => {
  await importFile(page, touch, createFile([createTrack([createClip({ gainDb: 12 })])]));
  await saveScreenshot('import-failed');
});
