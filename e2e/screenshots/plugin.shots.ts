import { test } from './fixtures';

test.use({ startPath: '/host.html' });

test('a new instance', async ({ page, saveScreenshot }) => {
  await saveScreenshot('host');
  await page.getByRole('button', { name: 'Load the next factory preset' }).scrollIntoViewIfNeeded();
  await saveScreenshot('host-cards');
});

test('recording Rhythmic MIDI', async ({ page, touch, saveScreenshot }) => {
  await touch.tap(page.getByRole('button', { name: 'Load the next factory preset' }));
  await touch.tap(page.getByRole('radio', { name: 'Rhythmic MIDI' }));
  await touch.tap(page.getByRole('button', { name: 'Record MIDI' }));
  await page.waitForTimeout(1500);
  await saveScreenshot('plugin-rhythmic');
});

test('Pitched MIDI in each window size', async ({ page, touch, saveScreenshot }) => {
  for (let index = 0; index < 4; index++) {
    await touch.tap(page.getByRole('button', { name: 'Load the next factory preset' }));
  }
  await touch.tap(page.getByRole('radio', { name: 'Pitched MIDI' }));
  await touch.tap(page.getByRole('button', { name: 'Play host' }));
  for (const size of ['Wide', 'Tablet', 'Phone', 'Small']) {
    await touch.tap(page.getByRole('radio', { name: size }));
    await saveScreenshot(`plugin-pitched-${size.toLowerCase()}`);
  }
});

test('two instances without a host tempo', async ({ page, touch, saveScreenshot }) => {
  await touch.tap(page.getByRole('radio', { name: 'Small' }));
  await touch.tap(page.getByRole('button', { name: 'Add an instance' }));
  await touch.tap(page.getByRole('switch', { name: 'Send the tempo' }));
  await saveScreenshot('plugin-two-instances');
});
