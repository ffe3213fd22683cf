import { expect, forceQuitAndReopen, measurePitchHz, test as baseTest } from './support';
import { learnFixture } from './support/LearnPage';

const test = baseTest.extend(learnFixture);

test('Acceptance check 12: delete all data', async ({ page, learn, touch }) => {
  await learn.openTab('Compose');
  await learn.tapButton('Start from a demo piece');
  await expect(learn.getButton('Export')).toBeVisible();
  await learn.openTab('Settings');

  await learn.tapButton('Delete all data');
  await touch.doubleTap(learn.getButton('Delete all'));

  await expect(page.getByText('All data deleted')).toBeVisible();
  await learn.openTab('Compose');
  await expect(page.getByText('No projects yet')).toBeVisible();
  await forceQuitAndReopen(page);
  await learn.openTab('Compose');
  await expect(page.getByText('No projects yet')).toBeVisible();
});

test('settings survive a restart', async ({ page, learn, touch }) => {
  const options = ['512', 'Hall', 'Light'].map((name) =>
    page.getByRole('radio', { name, exact: true }),
  );
  await learn.openTab('Settings');
  for (const option of options) {
    await touch.tap(option);
    await expect(option).toBeChecked();
  }

  await forceQuitAndReopen(page);
  await learn.openTab('Settings');

  for (const option of options) await expect(option).toBeChecked();
});

test('the System appearance follows the device', async ({ page, learn, touch }) => {
  const title = page.getByRole('heading', { name: 'Settings' });
  await learn.openTab('Settings');
  await touch.tap(page.getByRole('radio', { name: 'System' }));

  await page.emulateMedia({ colorScheme: 'dark' });
  await expect(title).toHaveCSS('color', 'rgb(236, 239, 244)');
  await page.emulateMedia({ colorScheme: 'light' });
  await expect(title).toHaveCSS('color', 'rgb(28, 28, 28)');
});

test('a tone plays on through a change of buffer size', async ({ page, learn, touch, audio }) => {
  await learn.openModule(1);
  await learn.tapButton('Play A steady tone');
  await learn.openTab('Settings');

  await touch.tap(page.getByRole('radio', { name: '512' }));

  await expect(page.getByRole('radio', { name: '512' })).toBeChecked();
  await expect.poll(async () => measurePitchHz(await audio.record(0.5))).toBeCloseTo(220, 0);
});

test('resetting learn progress removes the ticks', async ({ learn }) => {
  await learn.completeFirstModule();
  await learn.openTab('Learn');
  await expect(learn.getButton('1. Pulse becomes pitch, complete')).toBeVisible();

  await learn.openTab('Settings');
  await learn.tapButton('Reset learn progress');
  await learn.tapButton('Reset');
  await learn.openTab('Learn');

  await expect(learn.getButton('1. Pulse becomes pitch, 0 of 3 correct')).toBeVisible();
});

test('About shows the version and the text of a licence', async ({ page, learn }) => {
  await learn.openTab('Settings');
  await expect(page.getByText(/^Version \d+\.\d+\.\d+$/)).toBeAttached();

  await learn.tapButton('Open-source licences');
  await learn.tapButton('Rubik');

  await expect(page.getByText('SIL OPEN FONT LICENSE')).toBeVisible();
});
