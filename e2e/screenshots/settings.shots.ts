import { emulateFontScale } from '../support';
import { test } from './fixtures';

test.beforeEach(({ page, touch }) => touch.tap(page.getByRole('tab', { name: 'Settings' })));

test('cards and confirmation', async ({ page, touch, saveScreenshot }) => {
  await saveScreenshot('settings');
  await page.getByRole('button', { name: 'Open-source licences' }).scrollIntoViewIfNeeded();
  await saveScreenshot('settings-about');
  await touch.tap(page.getByRole('button', { name: 'Delete all data' }));
  await saveScreenshot('settings-delete');
});

test('licences', async ({ page, touch, saveScreenshot }) => {
  await touch.tap(page.getByRole('button', { name: 'Open-source licences' }));
  await saveScreenshot('settings-licenses');
  await touch.tap(page.getByRole('button', { name: 'Rubik', exact: true }));
  await saveScreenshot('settings-license-text');
});

test('large text', async ({ page, saveScreenshot }) => {
  await emulateFontScale(page, 2);
  await saveScreenshot('settings-large-text');
});
