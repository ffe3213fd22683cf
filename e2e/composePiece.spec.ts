import { expect, forceQuitAndReopen, measureRmsDb, waitForAutosave } from './support';
import { test } from './support/composeFixtures';

const LAYERS = [
  'Three against two',
  'Low drone',
  'Rhythm to major',
  'Clockwork',
  'Rain on glass',
  'Overtone halo',
];

test('a two-minute piece on six tracks is made, survives a force-quit, and plays', async ({
  page,
  compose,
  touch,
  audio,
}) => {
  test.slow();
  async function typeValue(rowName: RegExp, text: string) {
    await compose.tapButton(rowName);
    await compose.submitPrompt(text);
  }

  await compose.openTab('Compose');
  await compose.createProject('Two minutes');
  for (const [index, preset] of LAYERS.entries()) {
    if (index >= 3) await compose.tapButton('Add track');
    await compose.tapButton('Add clip');
    await touch.tap(page.getByRole('radio', { name: `Track ${index + 1}` }));
    await compose.closeSheetWith(`Insert ${preset}`);
    await expect(compose.getClip(`${preset}, Track ${index + 1}`)).toBeInViewport();
  }
  await compose.tapButton('Adjust clip');
  await typeValue(/^Length/, '120');
  await typeValue(/^Fade in/, '4');
  await typeValue(/^Fade out/, '4');
  await compose.closeSheetWith('Close');
  await compose.tapButton('Duplicate clip');
  await expect(compose.getClip('Overtone halo, Track 6, bar 31')).toBeInViewport();
  await waitForAutosave(page);

  await forceQuitAndReopen(page);
  await compose.openTab('Compose');
  await compose.tapButton('Play');

  await expect(page.getByText('120 bpm • 2:00 • Saved')).toBeVisible();
  await expect(compose.clips).toHaveCount(6);
  await expect.poll(async () => measureRmsDb(await audio.record(0.5))).toBeGreaterThan(-45);
});
