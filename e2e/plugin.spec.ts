import type { Page } from '@playwright/test';

import {
  expect,
  findOnsetTimes,
  findSpectralPeaks,
  MAJOR_RATIOS,
  measurePeakDb,
  measurePitchHz,
  openApp,
  test,
} from './support';
import type { LabPage } from './support/LabPage';

test.use({ startPath: '/host.html', viewport: { width: 1180, height: 820 } });

const getView = (page: Page, instanceId = 1) =>
  page.getByRole('region', { name: `Overpulse ${instanceId}` });

const getSwitch = (page: Page, name: string) => page.getByRole('switch', { name, exact: true });

/** Returns the MIDI monitor's rows, oldest first and without positions: "Out 1 Bend 8192". */
async function readMessages(page: Page): Promise<string[]> {
  const rows = await page.getByRole('listitem').allInnerTexts();
  return rows.map((row) => row.split('\n').slice(1).join(' ')).reverse();
}

async function waitForMessage(page: Page, message: string): Promise<void> {
  await expect.poll(() => readMessages(page)).toContain(message);
}

async function typeRatio(lab: LabPage, voiceIndex: number, ratio: string): Promise<void> {
  await lab.tapButton(new RegExp(`^Voice ${voiceIndex + 1} ratio`));
  await lab.submitPrompt(ratio);
  await lab.waitForSheetsToClose();
}

async function setUpPitchedMajorChord(lab: LabPage): Promise<void> {
  await lab.selectOption('Pitched MIDI');
  await lab.typeRate('220');
  await lab.tapButton('Show Chord');
  await lab.selectOption('Major');
  await lab.tapButton('Hide Chord');
}

test.describe('MIDI output', () => {
  test('Acceptance check 9: pitched MIDI bend', async ({ page, lab }) => {
    await lab.selectOption('Pitched MIDI');
    await lab.typeRate('a3');
    await typeRatio(lab, 0, '5/4');

    await lab.tapButton('Play host');

    await expect
      .poll(() => readMessages(page))
      .toEqual([
        'Out 1 CC 101 = 0',
        'Out 1 CC 100 = 0',
        'Out 1 CC 6 = 2',
        'Out 1 CC 38 = 0',
        'Out 1 CC 101 = 127',
        'Out 1 CC 100 = 127',
        'Out 1 Bend 7631',
        'Out 1 Note on C#4 (61) vel 90',
      ]);
    await expect(lab.strips).toContainText('C#4 −14¢');
  });

  test('Acceptance check 10: rhythmic MIDI limit', async ({ page, lab }) => {
    await lab.selectOption('Rhythmic MIDI');
    await lab.addVoicesUpTo(2);
    await typeRatio(lab, 1, '15/1');
    await expect(lab.strips.nth(1)).toContainText('Too fast for rhythmic MIDI');

    await lab.tapButton('Play host');

    const countMessages = async (prefix: string) =>
      (await readMessages(page)).filter((message) => message.startsWith(prefix)).length;
    await expect.poll(() => countMessages('Out 1 Note on')).toBeGreaterThan(2);
    expect(await countMessages('Out 2')).toBe(0);
  });

  test('stopping the host releases each note on its channel', async ({ page, lab }) => {
    await setUpPitchedMajorChord(lab);
    await lab.tapButton('Raise the first channel');
    await lab.tapButton('Play host');

    await lab.tapButton('Stop host');

    await expect
      .poll(async () => (await readMessages(page)).slice(-3))
      .toEqual(['Out 2 Note off A3 (57)', 'Out 3 Note off C#4 (61)', 'Out 4 Note off E4 (64)']);
  });

  test('turning the monitor off silences the sound', async ({ page, touch, lab, audio }) => {
    await lab.selectOption('Pitched MIDI');
    await lab.typeRate('220');
    await lab.tapButton('Play host');
    await expect.poll(async () => measurePitchHz(await audio.record(0.5))).toBeCloseTo(220, 0);

    await touch.tap(getSwitch(page, 'Monitor internal sound'));

    await expect.poll(async () => measurePeakDb(await audio.record(0.3))).toBeLessThan(-100);
    expect(await readMessages(page)).not.toContain('Out 1 Note off A3 (57)');
  });
});

test.describe('sync', () => {
  test('the pulses follow the host tempo and the pulses per beat', async ({ page, lab, audio }) => {
    await lab.tapButton('Double the rate');
    await lab.tapButton('Play host');
    await expect(getView(page).getByRole('status')).toHaveText(/^Host playing • 120\sbpm$/);

    const [, firstTime = NaN, ...laterTimes] = findOnsetTimes(await audio.record(1.5));

    const offsets = laterTimes.slice(0, 3).map((time) => time - firstTime);
    expect(offsets).toEqual([0.25, 0.5, 0.75].map((seconds) => expect.closeTo(seconds, 3)));
  });

  test('a loop plays each step once', async ({ page, touch, lab }) => {
    await lab.selectOption('Rhythmic MIDI');
    await touch.tap(getSwitch(page, 'Loop one bar'));
    await lab.tapButton('Play host');

    const noteOns = page.getByRole('listitem').filter({ hasText: 'Note on' });
    await expect.poll(() => noteOns.count()).toBeGreaterThan(8);

    const positions = (await noteOns.allInnerTexts()).map((row) => row.split('\n')[0]).reverse();
    const firstBeatIndex = Number(positions[0]?.split('.')[1]) - 1;
    expect(positions).toEqual(
      positions.map((_, index) => `1.${((firstBeatIndex + index) % 4) + 1}.1`),
    );
  });

  test('without a host tempo the status line names the project tempo', async ({ page, touch }) => {
    await touch.tap(getSwitch(page, 'Send the tempo'));

    await expect(getView(page).getByRole('status')).toContainText(/project tempo: 120\sbpm/);
  });

  test('with sync off the view has its own play button', async ({ page, touch, lab, audio }) => {
    await expect(lab.getButton('Play')).toBeHidden();
    await touch.tap(getSwitch(page, 'Tempo sync'));
    await lab.typeRate('110');

    await lab.play();

    await expect.poll(async () => measurePitchHz(await audio.record(0.5))).toBeCloseTo(110, 0);
  });
});

test.describe('incoming MIDI', () => {
  test('a sustained key sounds until Panic', async ({ page, touch, lab, audio }) => {
    await touch.tap(getSwitch(page, 'Sustain'));
    await lab.tapButton('Key A3');
    await expect.poll(async () => measurePitchHz(await audio.record(0.5))).toBeCloseTo(220, 0);

    await lab.tapButton('Panic');

    await expect.poll(async () => measurePeakDb(await audio.record(0.3))).toBeLessThan(-100);
  });

  test('recorded Pitched MIDI plays back in tune', async ({ page, touch, lab, audio }) => {
    await setUpPitchedMajorChord(lab);
    await lab.tapButton('Show MIDI input');
    await lab.selectOption('Voice per note');
    await touch.tap(getSwitch(page, 'Monitor internal sound'));
    await lab.tapButton('Record MIDI');
    await audio.record(2);
    await lab.tapButton('Stop recording');

    const recording = await audio.recordDuring(async () => {
      await lab.tapButton('Play the take');
      await waitForMessage(page, 'In 3 Note off E4 (64)');
    });

    const startFrame = recording.samples.findIndex((sample) => Math.abs(sample) > 0.01);
    const samples = recording.samples.slice(startFrame, startFrame + 1.5 * recording.sampleRate);
    const peaks = findSpectralPeaks({ ...recording, samples }).slice(0, 3);
    const errorsCents = [220, 275, 330].map(
      (expectedHz, index) => 1200 * Math.log2((peaks[index]?.frequencyHz ?? NaN) / expectedHz),
    );
    expect(Math.max(...errorsCents.map(Math.abs))).toBeLessThan(0.1);
    await expect(lab.getOption('Pitched MIDI')).toBeChecked();
  });

  test('recorded Rhythmic MIDI plays back on its grid', async ({ page, lab, audio }) => {
    await lab.selectOption('Rhythmic MIDI');
    await lab.tapButton('Record MIDI');
    await audio.record(2);
    await lab.tapButton('Stop recording');
    await expect(lab.getButton('Play the take')).toBeVisible();

    const recording = await audio.recordDuring(async () => {
      await lab.tapButton('Play the take');
      await waitForMessage(page, 'In 1 Note on C4 (60) vel 90');
      await expect(lab.getButton('Play the take')).toBeVisible({ timeout: 30_000 });
    });

    const [firstTime = NaN, ...laterTimes] = findOnsetTimes(recording, { minGapSeconds: 0.1 });
    const offsets = laterTimes.slice(0, 3).map((time) => time - firstTime);
    expect(offsets).toEqual([0.5, 1, 1.5].map((seconds) => expect.closeTo(seconds, 3)));
  });
});

test.describe('parameters and state', () => {
  test('automation moves a control of the view', async ({ page, touch, lab }) => {
    await lab.selectOption('Pan');

    await touch.tap(getSwitch(page, 'Sweep'));

    const pan = lab.getSlider('Voice 1 pan');
    await expect(pan).toHaveAttribute('aria-valuetext', /left/i);
    await expect(pan).toHaveAttribute('aria-valuetext', /right/i);
  });

  test('an edit during automation is kept and reaches the host', async ({ page, touch, lab }) => {
    await lab.selectOption('Pan');
    await touch.tap(getSwitch(page, 'Sweep'));
    const level = lab.getSlider('Voice 1 level');

    await touch.drag({ from: level, by: { y: 250 } });

    await touch.tap(getSwitch(page, 'Sweep'));
    await lab.selectOption('Level');
    await expect(level).toHaveAttribute('aria-valuenow', '0');
    await expect(lab.getSlider('Host parameter')).toHaveAttribute('aria-valuetext', '−60 dB');
  });

  test('a restore brings back the patch and the settings', async ({ lab }) => {
    await setUpPitchedMajorChord(lab);
    await lab.tapButton('Save the state');
    await lab.tapButton('Load the next factory preset');
    await lab.selectOption('Internal sound');
    await expect(lab.strips).toHaveCount(2);

    await lab.tapButton('Restore the state');

    await expect(lab.ratios).toHaveText(MAJOR_RATIOS);
    await expect(lab.getOption('Pitched MIDI')).toBeChecked();
    await expect(lab.readout).toContainText('220 Hz');
  });

  test('two instances keep separate states', async ({ page, touch, lab }) => {
    await lab.tapButton('Add an instance');

    await lab.tapButton('Load the next factory preset');
    await touch.tap(getView(page, 1).getByRole('radio', { name: 'Pitched MIDI' }));

    await expect(getView(page, 1).getByRole('radio', { name: 'Pitched MIDI' })).toBeChecked();
    await expect(getView(page, 1).getByTestId(/^voice-strip-/)).toHaveCount(1);
    await expect(getView(page, 2).getByRole('radio', { name: 'Internal sound' })).toBeChecked();
    await expect(getView(page, 2).getByTestId(/^voice-strip-/)).toHaveCount(2);
  });

  test('a preset saved in the app is offered in the view', async ({ page, lab }) => {
    await openApp(page, '/');
    await lab.selectOption('Major');
    await lab.tapButton('Save preset');
    await lab.submitPrompt('From the app', 'Save');
    await lab.waitForSheetsToClose();
    await openApp(page, '/host.html');

    await lab.tapButton('Show Presets');
    await lab.tapButton('Load From the app');

    await expect(lab.ratios).toHaveText(MAJOR_RATIOS);
  });
});

test('the view keeps its status line in a window dragged to 320 × 240', async ({
  page,
  touch,
  lab,
}) => {
  await touch.drag({ from: page.getByTestId('resize-handle'), by: { x: -600, y: -300 } });

  const view = await getView(page).boundingBox();
  expect(view).toMatchObject({ width: 320, height: 240 });
  await expect(lab.getButton('Panic')).toBeInViewport({ ratio: 1 });
  await expect(getView(page).getByRole('status')).toBeInViewport({ ratio: 1 });
});
