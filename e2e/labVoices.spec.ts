import {
  expect,
  getPointIn,
  MAJOR_RATIOS,
  measureRmsDb,
  recordFlashes,
  recordRenders,
  test,
  waitForAutosave,
} from './support';

test.describe('voices', () => {
  test('tapping a voice’s number silences it', async ({ page, lab, touch, audio }) => {
    await lab.typeRate('220');
    await lab.selectOption('Fifth');
    await lab.play();

    await touch.tap(page.getByRole('switch', { name: 'Mute voice 1' }));

    await audio.expectPitchHz(330);
  });

  test('the pan knob moves the sound to the right', async ({ lab, touch, audio }) => {
    await lab.typeRate('220');
    await lab.play();

    await touch.drag({ from: lab.getSlider('Voice 1 pan'), by: { y: -140 } });

    await expect
      .poll(async () => {
        const { left, right, sampleRate } = await audio.record(0.3);
        return [left, right].map((samples) => measureRmsDb({ samples, sampleRate }) > -60);
      })
      .toEqual([false, true]);
  });

  test('a voice is removed from its menu', async ({ lab }) => {
    await lab.selectOption('Major');

    await lab.tapButton('Voice 2 options');
    await lab.tapButton('Remove voice');

    await expect(lab.ratios).toHaveText(['4 / 4', '6 / 4']);
  });

  test('the last voice cannot be removed', async ({ lab }) => {
    await lab.tapButton('Voice 1 options');

    await expect(lab.getButton('Remove voice')).toBeDisabled();
  });

  test('open voicing raises the second voice by an octave', async ({ lab }) => {
    await lab.selectOption('Major');

    await lab.selectOption('Open');

    await expect(lab.ratios).toHaveText(['4 / 4', '10 / 4', '6 / 4']);
  });

  test('Undo and Redo step through a chord change', async ({ lab }) => {
    await lab.selectOption('Major');

    await lab.tapButton('Undo');
    await expect(lab.ratios).toHaveText(['1 / 1']);

    await lab.tapButton('Redo');
    await expect(lab.ratios).toHaveText(MAJOR_RATIOS);
  });
});

test.describe('a knob among 16 voices', () => {
  const KNOB_NAME = 'Voice 9 level';

  test.beforeEach(async ({ lab }) => {
    await lab.addVoicesUpTo(16);
    await lab.scrollToVoice(9);
  });

  test('a tap changes nothing', async ({ lab, touch }) => {
    await touch.tap(await getPointIn(lab.getSlider(KNOB_NAME), 0.8, 0.2));

    await expect(lab.getSlider(KNOB_NAME)).toHaveAttribute('aria-valuetext', '−6 dB');
    await lab.tapButton('Undo');
    await expect(lab.strips).toHaveCount(15);
  });

  test('a double tap resets it', async ({ lab, touch }) => {
    const knob = lab.getSlider(KNOB_NAME);
    await touch.drag({ from: knob, by: { y: 60 } });
    await expect(knob).not.toHaveAttribute('aria-valuetext', '−6 dB');

    await touch.doubleTap(knob);

    await expect(knob).toHaveAttribute('aria-valuetext', '−6 dB');
  });

  test('a drag changes its value and does not scroll', async ({ lab, touch }) => {
    const knob = lab.getSlider(KNOB_NAME);
    const from = await getPointIn(knob);

    await touch.drag({ from, by: { y: 60 } });

    await expect(knob).toHaveAttribute('aria-valuetext', /^−2\d dB$/);
    expect(await getPointIn(knob)).toEqual(from);
  });

  test('a drag is one undo step', async ({ lab, touch }) => {
    const knob = lab.getSlider(KNOB_NAME);
    await touch.drag({ from: knob, by: { y: 60 } });

    await lab.tapButton('Undo');

    await expect(knob).toHaveAttribute('aria-valuetext', '−6 dB');
    await expect(lab.strips).toHaveCount(16);
  });

  test('dragging its label only scrolls', async ({ page, lab, touch }) => {
    const label = page.getByTestId('voice-strip-9').getByText('−6 dB');
    const from = await getPointIn(label);

    await touch.drag({ from, by: { y: -120 } });

    expect((await getPointIn(label)).y).toBeLessThan(from.y - 80);
    await expect(lab.getSlider(KNOB_NAME)).toHaveAttribute('aria-valuetext', '−6 dB');
  });

  test('turning it re-renders only its strip', async ({ page, lab, touch }) => {
    await lab.play();

    const { components } = await recordRenders(page, () =>
      touch.drag({ from: lab.getSlider(KNOB_NAME), by: { y: 60 } }),
    );

    expect(components.length).toBeGreaterThan(0);
    expect(components.filter(({ testIds }) => !testIds.includes('voice-strip-9'))).toEqual([]);
  });
});

test.describe('a list of 16 voices', () => {
  test.beforeEach(({ lab }) => lab.addVoicesUpTo(16));

  test('mounts only the strips near the viewport', async ({ lab }) => {
    await lab.scrollToVoice(16);

    await expect(lab.getSlider('Voice 1 level')).toHaveCount(0);
    await expect(lab.getSlider('Voice 10 level')).toHaveCount(1);
  });

  test('shows an edit again after its strip was out of view', async ({ lab, touch }) => {
    await lab.scrollToVoice(16);
    await touch.drag({ from: lab.getSlider('Voice 16 level'), by: { y: 200 } });
    await lab.scrollToVoice(1);

    await lab.scrollToVoice(16);

    await expect(lab.getSlider('Voice 16 level')).toHaveAttribute('aria-valuetext', '−60 dB');
  });

  test('keeps the strips in view after a visit to another tab', async ({ lab }) => {
    await lab.scrollToVoice(12);

    await lab.openTab('Settings');
    await lab.openTab('Lab');

    await expect(lab.getSlider('Voice 12 level')).toBeInViewport();
  });
});

test('React renders nothing while 16 voices play and flash', async ({ page, lab, audio }) => {
  await lab.addVoicesUpTo(16);
  await waitForAutosave(page);
  await lab.play();
  await audio.record(1);

  let flashCount = 0;
  const { commitCount } = await recordRenders(page, async () => {
    const flashes = await recordFlashes(page.getByTestId('ring-flash-1'), () => audio.record(3));
    flashCount = flashes.length;
  });

  expect(flashCount).toBeGreaterThan(3);
  expect(commitCount).toBe(0);
});
