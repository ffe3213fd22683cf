import { expect, findOnsetTimes, test } from './support';

test('a second tab waits for the first, then takes over', async ({ page, context, lab }) => {
  await expect(lab.readout).toBeVisible();
  const secondPage = await context.newPage();
  await secondPage.goto('/');
  await expect(secondPage.getByRole('status')).toContainText('open in another tab');

  await page.close();

  await expect(secondPage.getByTestId('rate-readout')).toBeVisible();
});

test('the page links do not cover the app on a touch screen', async ({ page }) => {
  await expect(page.getByRole('link', { name: 'simulated host' })).toBeHidden();
});

test.describe('in a desktop window', () => {
  test.use({ viewport: { width: 1280, height: 800 }, hasTouch: false, isMobile: false });

  test('a mouse click on Play starts the sound', async ({ lab, audio }) => {
    await lab.getButton('Play').click();

    expect(findOnsetTimes(await audio.record(1.2)).length).toBeGreaterThanOrEqual(2);
  });

  test('a link leads to the simulated host', async ({ page }) => {
    await page.getByRole('link', { name: 'simulated host' }).click();

    await expect(page).toHaveURL('/host.html');
  });
});
