import {
  expect,
  findOnsetTimes,
  forceQuitAndReopen,
  getPointIn,
  measurePeakDb,
  measureRmsDb,
  recordFlashes,
  type Recording,
  simulate,
  test,
  waitForAutosave,
} from './support';

const DISPLAY_FRAME_MS = 1000 / 60;

test.describe('while a tone plays', () => {
  test.beforeEach(async ({ lab, audio }) => {
    await lab.typeRate('220');
    await lab.play();
    await audio.expectPitchHz(220);
  });

  test('Stop ends the sound and releases the output', async ({ lab, audio }) => {
    await lab.tapButton('Stop');

    await audio.expectSilence();
    await expect.poll(() => audio.isOutputOpen()).toBe(false);
  });

  test('a reverb tail rings on after Stop', async ({ lab, audio }) => {
    await lab.selectOption('Shimmer');
    await audio.record(1);

    await lab.tapButton('Stop');
    await expect(lab.getButton('Play')).toBeVisible();

    const { samples, sampleRate } = await audio.record(1);
    const lastHalf = samples.subarray(samples.length / 2);
    expect(measurePeakDb({ samples: lastHalf, sampleRate })).toBeGreaterThan(-60);
  });

  test('switching tabs does not stop it', async ({ page, touch, audio }) => {
    const settingsTab = page.getByRole('tab', { name: 'Settings' });

    await touch.tap(settingsTab);

    await expect(settingsTab).toHaveAttribute('aria-selected', 'true');
    await audio.expectPitchHz(220);
  });

  test('the master level lowers it', async ({ lab, touch, audio }) => {
    const initialLevelDb = measureRmsDb(await audio.record(0.3));

    await touch.tap(await getPointIn(lab.getSlider('Master level'), 0.3));

    await expect
      .poll(async () => initialLevelDb - measureRmsDb(await audio.record(0.3)))
      .toBeGreaterThan(12);
    await audio.expectPitchHz(220);
  });

  test('a change to a 16 kHz output keeps the pitch', async ({ page, audio }) => {
    await simulate(page, 'setOutputSampleRate', 16_000);

    await audio.record(0.3);
    await audio.expectPitchHz(220);
  });

  test('an interruption stops it, and Play starts it again', async ({ page, lab, audio }) => {
    await simulate(page, 'interruptOutput', 'interrupted');
    await audio.expectSilence();

    await lab.play();

    await audio.expectPitchHz(220);
  });

  test('a busy output after an interruption offers a Retry that works', async ({
    page,
    lab,
    audio,
  }) => {
    await simulate(page, 'interruptOutput', 'interrupted');
    await simulate(page, 'setOutputBusy', true);
    await lab.tapButton('Play');
    await expect(page.getByRole('alert')).toContainText('Sound can’t start');
    await simulate(page, 'setOutputBusy', false);

    await lab.tapButton('Retry');

    await audio.expectPitchHz(220);
    await expect(page.getByRole('alert')).toBeHidden();
  });
});

test('an interruption keeps the position on a rate curve', async ({ page, lab }) => {
  await lab.loadPreset('Falling minor');
  await lab.play();
  await expect.poll(() => lab.readRateHz()).toBeLessThan(100);

  await simulate(page, 'interruptOutput', 'deviceRemoved');
  await lab.play();

  // From the start, the curve would take 4.5 s to fall this far.
  await expect.poll(() => lab.readRateHz(), { timeout: 3000 }).toBeLessThan(100);
});

test('the master level is restored after a force-quit', async ({ page, lab, touch }) => {
  const slider = lab.getSlider('Master level');
  await touch.tap(await getPointIn(slider, 0.5));
  await expect(slider).toHaveAttribute('aria-valuetext', '50%');
  await waitForAutosave(page);

  await forceQuitAndReopen(page);

  await expect(slider).toHaveAttribute('aria-valuetext', '50%');
});

for (const latencyMs of [0, 200]) {
  test(`each flash shows when its pulse is heard, with ${latencyMs} ms of added latency`, async ({
    page,
    lab,
    audio,
  }) => {
    await simulate(page, 'setOutputLatency', latencyMs / 1000);
    await lab.typeRate('4');
    await lab.play();
    await audio.record(1);

    let recording!: Recording;
    const flashes = await recordFlashes(page.getByTestId('ring-flash-1'), async () => {
      recording = await audio.record(3);
    });

    const onsetTimesMs = findOnsetTimes(recording).map(
      (seconds) => recording.startTimeMs + seconds * 1000,
    );
    const hasFlash = (onsetMs: number) =>
      flashes.some(
        ({ timeMs, previousFrameTimeMs }) =>
          onsetMs > previousFrameTimeMs - DISPLAY_FRAME_MS && onsetMs < timeMs + DISPLAY_FRAME_MS,
      );
    expect(onsetTimesMs.slice(0, 10).map(hasFlash)).toEqual(Array(10).fill(true));
  });
}
