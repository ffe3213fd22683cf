import { parseMidi } from 'midi-file';
import { WaveFile } from 'wavefile';

import {
  createClip,
  createFile,
  createTrack,
  createVoice,
  EXAMPLE_TEXT,
} from '@/export/__tests__/projectFixtures';

import { expect, measurePitchHz, simulate, test } from './support';
import {
  chooseOption,
  exportAndShare,
  getExportSheet,
  importFile,
  openExportSheet,
  pressButton,
} from './support/export';

function createToneFile(lengthBeats: number) {
  return createFile([createTrack([createClip({ lengthBeats, patch: { baseRateHz: 220 } })])]);
}

/** Two hours, which no machine renders before a test can react. */
const LONG_FILE = createToneFile(14_400);

function listFiles(page) {
  return page.evaluate(() => window.previewControls.listFiles());
}

async function startLongExport(page) {
  await pressButton(page, 'Export WAV');
  await expect(page.getByRole('progressbar', { name: 'Export progress' })).toBeVisible();
}

test.describe('the example project', () => {
  test.beforeEach(async ({ page, touch }) => {
    await importFile(page, touch, EXAMPLE_TEXT);
    await openExportSheet(page);
  });

  test('Acceptance check 8: MIDI export', async ({ page }) => {
    await chooseOption(page, 'MIDI file');
    const { name, bytes } = await exportAndShare(page);
    const notes = parseMidi(bytes)
      .tracks.flat()
      .filter((event) => event.type === 'noteOn');
    expect(name).toBe('Rising fifth.mid');
    expect(new Set(notes.map((note) => note.channel))).toEqual(new Set([0, 1]));
  });

  test('lists the voices that a MIDI mode leaves out', async ({ page }) => {
    await chooseOption(page, 'MIDI file');
    await chooseOption(page, 'Rhythmic');
    await expect(getExportSheet(page)).toContainText('2 voices too fast for rhythmic MIDI');
    await expect(getExportSheet(page)).toContainText('Pulse • Bar 1, beat 1 • 2/2, 3/2');
  });

  test('is exported as the project file that was imported', async ({ page }) => {
    await chooseOption(page, 'Project file');
    const { bytes } = await exportAndShare(page);
    expect(JSON.parse(bytes.toString())).toEqual(JSON.parse(EXAMPLE_TEXT));
  });

  test('low storage names the space needed, and a retry succeeds', async ({ page }) => {
    await simulate(page, 'setFileConditions', { capacityBytes: 1e6 });
    await pressButton(page, 'Export WAV');
    await expect(getExportSheet(page).getByRole('alert')).toContainText('needs 8.9 MB');
    await simulate(page, 'setFileConditions', { capacityBytes: 1e9 });
    expect((await exportAndShare(page)).name).toBe('Rising fifth.wav');
  });

  test('a write error is shown and leaves no file', async ({ page }) => {
    await simulate(page, 'setFileConditions', { failWritesAfterBytes: 1e6 });
    await pressButton(page, 'Export WAV');
    await expect(getExportSheet(page).getByRole('alert')).toContainText('Export failed');
    expect(await listFiles(page)).toEqual([]);
  });

  test('a double tap without sharing keeps one file and says where', async ({ page, touch }) => {
    await simulate(page, 'setFileConditions', { isSharingAvailable: false });
    await touch.doubleTap(page.getByRole('button', { name: 'Export WAV' }));
    await expect(getExportSheet(page)).toContainText('saved in the Files app');
    expect(await listFiles(page)).toEqual(['documents/Rising fifth.wav']);
  });

  test('can be exported without touch', async ({ page }) => {
    const download = page.waitForEvent('download');
    await page.getByRole('radio', { name: 'MIDI file' }).press('Enter');
    await page.getByRole('button', { name: 'Export MIDI' }).press('Enter');
    expect((await download).suggestedFilename()).toBe('Rising fifth.mid');
  });
});

test('the loop is exported at the chosen sample rate, in time and in tune', async ({
  page,
  touch,
}) => {
  await importFile(page, touch, createToneFile(64));
  await page.getByRole('switch', { name: 'Loop' }).tap();
  await openExportSheet(page);
  await chooseOption(page, '44.1 kHz');
  await chooseOption(page, 'Selection');
  await expect(getExportSheet(page)).toContainText('Bars 1–2');

  const samples = Float32Array.from(
    new WaveFile((await exportAndShare(page)).bytes).getSamples()[0],
  );
  expect(samples).toHaveLength(4 * 44_100);
  expect(measurePitchHz({ samples, sampleRate: 44_100 })).toBeCloseTo(220, 1);
});

test('a MIDI mode that leaves out every voice cannot be exported', async ({ page, touch }) => {
  await importFile(page, touch, createToneFile(4));
  await openExportSheet(page);
  await chooseOption(page, 'MIDI file');
  await chooseOption(page, 'Rhythmic');
  await expect(getExportSheet(page)).toContainText('No notes to export');
  await expect(page.getByRole('button', { name: 'Export MIDI' })).toBeDisabled();
});

test('Cancel leaves no file', async ({ page, touch }) => {
  await importFile(page, touch, LONG_FILE);
  await openExportSheet(page);
  await startLongExport(page);
  await pressButton(page, 'Cancel');
  await expect(getExportSheet(page)).toContainText('Export cancelled');
  expect(await listFiles(page)).toEqual([]);
});

test('playback goes on during an export', async ({ page, touch, audio }) => {
  await importFile(page, touch, LONG_FILE);
  await page.getByRole('button', { name: /^Play/ }).tap();
  await openExportSheet(page);
  await startLongExport(page);
  await expect.poll(async () => measurePitchHz(await audio.record(0.5))).toBeCloseTo(220, 0);
  await expect(page.getByRole('button', { name: 'Cancel' })).toBeVisible();
});

test('a bad project file names its field and creates nothing', async ({ page, touch }) => {
  const clip = createClip({ patch: { voices: [createVoice('65/1')] } });
  await importFile(page, touch, createFile([createTrack([clip])]));
  await expect(page.getByRole('dialog')).toContainText('voice 1, “numerator” must be');
  await page.getByRole('button', { name: 'Cancel' }).tap();
  await expect(page.getByText('No projects yet. Create one')).toBeVisible();
});
