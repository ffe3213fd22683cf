import { test } from './fixtures';
test('demo', async ({ page, touch, saveScreenshot }) => {
  await touch.tap(page.getByRole('tab', { name: 'Compose' }));
  await saveScreenshot('compose-empty');
  await touch.tap(page.getByRole('button', { name: 'Start from a demo piece' }));
  await page.waitForTimeout(4500);
  await touch.longPress(page.getByRole('button', { name: /^Three over two/ }));
  await saveScreenshot('compose-demo');
});
