import {
  expect,
  findOnsetTimes,
  findSpectralPeaks,
  MAJOR_RATIOS,
  measurePitchHz,
  recordFlashes,
  test,
} from './support';

test.describe('first use', () => {
  test('Play sounds two pulses per second', async ({ lab, audio }) => {
    await expect(lab.readout).toHaveText('2 pulses/s');

    const recording = await audio.recordDuring(async () => {
      await lab.play();
      await audio.waitForRecordedSeconds(2);
    });

    const [firstTime = NaN, ...laterTimes] = findOnsetTimes(recording);
    const offsets = laterTimes.slice(0, 3).map((time) => time - firstTime);
    expect(offsets).toEqual([0.5, 1, 1.5].map((seconds) => expect.closeTo(seconds, 3)));
  });

  test('Acceptance check 1: pulse display', async ({ page, lab, audio }) => {
    await lab.dragRate(2, 4);
    await expect(lab.readout).toHaveText('4 pulses/s');
    await lab.play();

    const flashes = await recordFlashes(page.getByTestId('ring-flash-1'), () => audio.record(4));

    // The window starts between two flashes, so that frame timing cannot move one across its edge.
    const startMs = (flashes[1]?.timeMs ?? NaN) + 125;
    const inThreeSeconds = flashes.filter(
      ({ timeMs }) => timeMs > startMs && timeMs < startMs + 3000,
    );
    expect(inThreeSeconds).toHaveLength(12);
  });

  test('Acceptance check 2: tone display', async ({ lab, audio }) => {
    await lab.play();

    await lab.dragRate(2, 220);

    await expect(lab.readout).toHaveText('220 Hz A3');
    await audio.expectPitchHz(220);
    expect(measurePitchHz(await audio.record(1))).toBeCloseTo(220, 2);
  });

  test('Acceptance check 3: chord preset', async ({ lab }) => {
    await lab.selectOption('Major');

    await expect(lab.ratios).toHaveText(MAJOR_RATIOS);
  });

  test('Acceptance check 4: voice cap', async ({ page, lab }) => {
    await lab.addVoicesUpTo(16);
    await expect(lab.getButton('Add voice')).toBeDisabled();

    await lab.tapButton('Add voice');

    await expect(page.getByRole('heading', { name: 'Voices' })).toContainText('16 of 16');
    // Had the tap made an edit, Undo would take that back and leave 16.
    await lab.tapButton('Undo');
    await expect(lab.strips).toHaveCount(15);
  });

  test('Major over 220 Hz sounds 220, 275 and 330 Hz', async ({ lab, audio }) => {
    await lab.typeRate('220');
    await lab.play();

    await lab.selectOption('Major');

    await expect
      .poll(async () => findSpectralPeaks(await audio.record(1)).slice(0, 3))
      .toMatchObject([220, 275, 330].map((hz) => ({ frequencyHz: expect.closeTo(hz, 1) })));
  });
});

test.describe('typed input', () => {
  for (const [text, readout] of [
    ['220 Hz', '220 Hz A3'],
    ['2,5', '2.5 pulses/s'],
    ['Bb3', '233.1 Hz A#3'],
    ['180 bpm', '3 pulses/s'],
  ] as const) {
    test(`the rate "${text}" reads ${readout}`, async ({ lab }) => {
      await lab.typeRate(text);

      await expect(lab.readout).toHaveText(readout);
    });
  }

  test('a rate out of range names the range and keeps the old rate', async ({
    page,
    lab,
    touch,
  }) => {
    await touch.tap(lab.readout);

    await lab.submitPrompt('5000');

    await expect(page.getByText(/from 0\.25 to 2,?000 Hz/)).toBeVisible();
    await expect(lab.readout).toHaveText('2 pulses/s');
  });

  test('a ratio may be typed with a colon and stays unreduced', async ({ lab, touch }) => {
    await touch.tap(lab.ratios);

    await lab.submitPrompt('6:4');

    await expect(lab.ratios).toHaveText(['6 / 4']);
  });

  test('a zero denominator names the range and keeps the ratio', async ({ page, lab, touch }) => {
    await touch.tap(lab.ratios);

    await lab.submitPrompt('3/0');

    await expect(page.getByText('from 1 to 64')).toBeVisible();
    await expect(lab.ratios).toHaveText(['1 / 1']);
  });
});

test.describe('rate movements', () => {
  test('×2 and ÷2 move the sounding tone by an octave', async ({ lab, audio }) => {
    await lab.typeRate('220');
    await lab.play();

    await lab.tapButton('Double the rate');
    await audio.expectPitchHz(440);

    await lab.tapButton('Halve the rate');
    await audio.expectPitchHz(220);
  });

  test('Glide speeds the pulses up into a tone six octaves higher', async ({ lab, audio }) => {
    const recording = await audio.recordDuring(async () => {
      await lab.tapButton('Glide');
      await audio.waitForRecordedSeconds(4);
    });

    const onsetTimes = findOnsetTimes(recording).slice(0, 12);
    const periods = onsetTimes.slice(1).map((time, index) => time - (onsetTimes[index] ?? NaN));
    expect(periods).toHaveLength(11);
    expect(periods).toEqual([...periods].sort((a, b) => b - a));
    await expect(lab.readout).toHaveText('128 Hz C3');
    await audio.expectPitchHz(128);
  });

  test('touching the rate control takes over from Glide', async ({ lab, touch, audio }) => {
    await lab.tapButton('Glide');
    await expect.poll(() => lab.readRateHz()).toBeGreaterThan(2.5);

    await touch.tap(await lab.getRatePoint(440));

    await audio.expectPitchHz(440);
    await expect(lab.readout).toHaveText('440 Hz A4');
  });

  test('a recording replays the rates that were played', async ({ page, lab, audio }) => {
    await lab.typeRate('110');
    await lab.tapButton('Record');
    await expect(lab.getButton('Finish recording')).toBeVisible();
    await page.waitForTimeout(4000);
    await lab.dragRate(110, 440);
    await lab.tapButton('Finish recording');
    await lab.tapButton('Stop');
    await audio.expectSilence();

    await lab.tapButton('Replay rate curve');

    await audio.expectPitchHz(110);
    await audio.expectPitchHz(440);
  });

  test('a recording without a movement says so and leaves no curve', async ({ page, lab }) => {
    await lab.tapButton('Record');

    await lab.tapButton('Finish recording');

    await expect(page.getByText('Nothing recorded')).toBeVisible();
    await expect(lab.getButton('Replay rate curve')).toBeHidden();
  });

  test('clearing a rate curve leaves a steady rate', async ({ lab }) => {
    await lab.loadPreset('Falling minor');

    await lab.tapButton('Clear rate curve');

    await expect(lab.getButton('Replay rate curve')).toBeHidden();
    await expect(lab.readout).toHaveText('220 Hz A3');
  });
});
