import {
  causeRenderingError,
  expect,
  forceQuitAndReopen,
  MAJOR_RATIOS,
  openApp,
  RENDERING_ERROR_PATTERN,
  reopenWithFault,
  rotateScreen,
  simulate,
  test,
  waitForAutosave,
} from './support';
import { createRandomActions, performAction } from './support/randomActions';

const SEED = Number(process.env.RANDOM_SEED ?? 1);
const RECOVERY_TITLE = 'Something went wrong';
const ACTION_COUNTS_BY_TAB = { Lab: 150, Compose: 250, Learn: 100, Settings: 50 };

test.describe(`random touches with seed ${SEED}`, () => {
  Object.entries(ACTION_COUNTS_BY_TAB).forEach(([tabName, actionCount], tabIndex) => {
    test(`raise no error in ${tabName}`, async ({ page, lab, touch }) => {
      test.setTimeout(600_000);
      // With a listener, Playwright keeps the system's file picker from opening.
      page.on('filechooser', () => {});
      await lab.openTab('Compose');
      await lab.tapButton('Start from a demo piece');
      if (tabName !== 'Compose') await lab.openTab(tabName);

      for (const [index, action] of createRandomActions(
        SEED * 10 + tabIndex,
        actionCount,
      ).entries()) {
        await performAction(page, touch, action);
        const message = `after action ${index}: ${JSON.stringify(action)}`;
        expect(await page.getByText(RECOVERY_TITLE).count(), message).toBe(0);
      }

      // Whatever was stored must load again.
      await waitForAutosave(page);
      await openApp(page);
      await expect(page.getByRole('tab', { name: 'Lab' })).toBeVisible();
    });
  });
});

test.describe('rapid repeated taps', () => {
  for (const [buttonName, group] of [
    ['Save preset', 'Mine'],
    ['Save as clip', 'Clips'],
  ] as const) {
    test(`on Save in "${buttonName}" store one copy`, async ({ page, lab, touch }) => {
      await lab.tapButton(buttonName);
      await lab.typeInPrompt('Once');

      await touch.tapRepeatedly(lab.getButton('Save'), 4);

      await waitForAutosave(page);
      await openApp(page);
      await lab.openTab('Lab');
      await lab.tapButton('Presets');
      await lab.selectOption(group);
      await expect(lab.getButton('Load Once')).toHaveCount(1);
    });
  }

  test('on Save preset open at most one sheet', async ({ page, lab, touch }) => {
    await touch.tapRepeatedly(lab.getButton('Save preset'), 4);

    await page.waitForTimeout(1000);
    expect(await page.getByRole('dialog', { includeHidden: true }).count()).toBeLessThanOrEqual(1);
  });

  test('on Remove voice remove one voice', async ({ lab, touch }) => {
    await lab.selectOption('Major');
    await lab.tapButton('Voice 1 options');

    await touch.tapRepeatedly(lab.getButton('Remove voice'), 4);

    await expect(lab.ratios).toHaveText(['5 / 4', '6 / 4']);
  });

  test('on Delete remove one preset', async ({ page, lab, touch }) => {
    for (const name of ['First', 'Second']) {
      await lab.tapButton('Save preset');
      await lab.submitPrompt(name, 'Save');
      await lab.waitForSheetsToClose();
    }
    await lab.tapButton('Presets');
    await lab.selectOption('Mine');
    await lab.tapButton('Second options');
    await lab.tapButton('Delete');

    const confirmation = page.getByRole('dialog', { name: /^Delete/ });
    await touch.tapRepeatedly(confirmation.getByRole('button', { name: 'Delete' }), 4);

    await expect(page.getByLabel(/^Load /)).toHaveAttribute('aria-label', 'Load First');
  });

  test('on Play, an odd number of times, leave it playing', async ({ lab, touch, audio }) => {
    await lab.typeRate('220');

    await touch.tapRepeatedly(lab.getButton('Play'), 5);

    await audio.expectPitchHz(220);
    await expect(lab.getButton('Stop')).toBeVisible();
  });
});

for (const [deviceName, viewport] of Object.entries({
  phone: { width: 390, height: 844 },
  tablet: { width: 820, height: 1180 },
})) {
  test.describe(`rotating a ${deviceName}`, () => {
    test.use({ viewport });

    test('keeps the open sheet and its typed text', async ({ page, lab, touch }) => {
      await touch.tap(lab.readout);
      await lab.typeInPrompt('330');

      await rotateScreen(page);

      await expect(lab.getButton('Set')).toBeInViewport();
      await expect(lab.promptField).toHaveValue('330');
      await lab.tapButton('Set');
      await expect(lab.readout).toHaveText('330 Hz E4');
    });

    test('keeps the sound playing', async ({ page, lab, audio }) => {
      await lab.typeRate('220');
      await lab.play();

      await rotateScreen(page);

      await audio.record(0.5);
      await audio.expectPitchHz(220);
    });
  });
}

test.describe('with saved work', () => {
  test.beforeEach(async ({ page, lab }) => {
    await lab.selectOption('Major');
    await waitForAutosave(page);
  });

  for (const [fault, title] of [
    ['damaged', 'Your saved work can’t be read'],
    ['newer', 'Your work needs a newer Overpulse'],
    ['unavailable', 'Your saved work can’t be opened'],
  ] as const) {
    test(`a database that is ${fault} is reported and kept`, async ({ page, lab }) => {
      await reopenWithFault(page, fault);

      await expect(page.getByText(title)).toBeVisible();
      await openApp(page);
      await expect(lab.ratios).toHaveText(MAJOR_RATIOS);
    });
  }

  test('a kill during a save leaves the previous version whole', async ({ page, lab }) => {
    await Promise.all([simulate(page, 'stallNextCommit'), lab.selectOption('Fifth')]);

    await forceQuitAndReopen(page);

    await expect(lab.ratios).toHaveText(MAJOR_RATIOS);
    await expect(page.getByTestId('transport')).toContainText('Major');
  });

  test('a damaged database is replaced after a confirmation', async ({ page, lab }) => {
    await reopenWithFault(page, 'damaged');

    await lab.tapButton('Delete and start over');
    await lab.tapButton('Delete everything');

    await expect(lab.ratios).toHaveText(['1 / 1']);
  });
});

test.describe('a rendering error', () => {
  test.use({ expectedErrorPattern: RENDERING_ERROR_PATTERN });

  test('shows the recovery screen and loses no edit', async ({ page, lab }) => {
    await lab.selectOption('Major');
    await causeRenderingError(page, lab);

    await lab.tapButton('Back to the Lab');

    await expect(lab.ratios).toHaveText(MAJOR_RATIOS);
    await expect(lab.readout).toHaveText('4 pulses/s');
  });
});
