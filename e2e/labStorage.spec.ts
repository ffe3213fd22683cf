import {
  expect,
  forceQuitAndReopen,
  MAJOR_RATIOS,
  measureRmsDb,
  setAppInBackground,
  simulate,
  test,
  waitForAutosave,
} from './support';

test.describe('presets', () => {
  test('a factory preset replaces the voices', async ({ lab }) => {
    await lab.loadPreset('Seven over five');

    await expect(lab.ratios).toHaveText(['5 / 5', '7 / 5']);
    await expect(lab.readout).toHaveText('2.5 pulses/s');
  });

  test('a preview sounds without changing the Lab', async ({ lab, audio }) => {
    await lab.tapButton('Presets');

    await lab.tapButton('Play preview of Falling minor');

    await expect.poll(async () => measureRmsDb(await audio.record(0.3))).toBeGreaterThan(-50);
    await expect(lab.ratios).toHaveText(['1 / 1']);
  });

  test('loading over unsaved work keeps that work', async ({ lab }) => {
    await lab.selectOption('Major');
    await lab.loadPreset('Seven over five');

    await lab.loadPreset('Major', 'Unsaved');

    await expect(lab.ratios).toHaveText(MAJOR_RATIOS);
  });

  test.describe('a saved preset', () => {
    const NAME = 'Rock’n’roll "5:4"; 和音';

    test.beforeEach(async ({ lab }) => {
      await lab.selectOption('Major');
      await lab.tapButton('Save preset');
      await lab.submitPrompt(NAME, 'Save');
      await lab.waitForSheetsToClose();
    });

    test('loads after a force-quit', async ({ page, lab }) => {
      await lab.selectOption('Fifth');
      await forceQuitAndReopen(page);

      await lab.loadPreset(NAME, 'Mine');

      await expect(lab.ratios).toHaveText(MAJOR_RATIOS);
    });

    test('can be renamed', async ({ lab }) => {
      await lab.tapButton('Presets');
      await lab.selectOption('Mine');
      await lab.tapButton(`${NAME} options`);
      await lab.tapButton('Rename');

      await lab.submitPrompt('Triad', 'Save');

      await expect(lab.getButton(/^Load /)).toHaveAccessibleName('Load Triad');
    });

    test('is deleted after a confirmation', async ({ page, lab, touch }) => {
      await lab.tapButton('Presets');
      await lab.selectOption('Mine');
      await lab.tapButton(`${NAME} options`);
      await lab.tapButton('Delete');

      const confirmation = page.getByRole('dialog', { name: /^Delete/ });
      await touch.tap(confirmation.getByRole('button', { name: 'Delete' }));

      await expect(page.getByText('No presets yet')).toBeVisible();
    });
  });
});

test.describe('storage', () => {
  test('the Lab is restored after a force-quit', async ({ page, lab }) => {
    await lab.typeRate('A3');
    await lab.selectOption('Major');
    await lab.selectOption('Hall');
    await waitForAutosave(page);

    await forceQuitAndReopen(page);

    await expect(lab.readout).toHaveText('220 Hz A3');
    await expect(lab.ratios).toHaveText(MAJOR_RATIOS);
    await expect(lab.getOption('Hall')).toBeChecked();
  });

  test.describe('when writes fail', () => {
    test.beforeEach(async ({ page, lab }) => {
      await simulate(page, 'setDatabaseWritesFailing', true);
      await lab.selectOption('Major');
      await setAppInBackground(page, true);
      await setAppInBackground(page, false);
    });

    test('a banner says so and the edit stays', async ({ page, lab }) => {
      await expect(page.getByRole('alert')).toContainText('Changes aren’t saved yet');
      await expect(lab.ratios).toHaveText(MAJOR_RATIOS);
    });

    test('the edit is saved once they work again', async ({ page, lab }) => {
      await expect(page.getByRole('alert')).toBeVisible();

      await simulate(page, 'setDatabaseWritesFailing', false);

      await expect(page.getByRole('alert')).toBeHidden();
      await forceQuitAndReopen(page);
      await expect(lab.ratios).toHaveText(MAJOR_RATIOS);
    });
  });
});
