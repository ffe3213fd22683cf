import fc from 'fast-check';

import { buildLargeProject } from '../test/compose/projects';
import { expect, forceQuitAndReopen, getPointIn, measureRmsDb, waitForAutosave } from './support';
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

test('seeded random drags and pinches raise no error, and can all be undone', async ({
  page,
  compose,
  touch,
}) => {
  test.slow();
  const fraction = fc.integer({ min: 2, max: 85 }).map((percent) => percent / 100);
  const position = fc.tuple(fraction, fraction);
  const kind = fc.constantFrom('drag', 'holdAndDrag', 'holdAndDrag', 'pinch');
  const gestures = fc.sample(fc.record({ kind, from: position, to: position }), {
    seed: 3,
    numRuns: 40,
    unbiased: true,
  });
  const listLabels = () =>
    compose.clips.evaluateAll((clips) => clips.map((clip) => clip.ariaLabel).sort());
  await compose.importProject(buildLargeProject(4, 3));
  const initialLabels = await listLabels();

  for (const gesture of gestures) {
    const from = await getPointIn(compose.surface, ...gesture.from);
    const to = await getPointIn(compose.surface, ...gesture.to);
    if (gesture.kind === 'pinch') await touch.pinch(compose.surface, from.x / 2, to.x / 2);
    else await touch[gesture.kind]({ from, to }, { stepCount: 5 });
    // A hold that hardly moved opens the clip picker.
    if (await page.getByRole('dialog').isVisible()) await compose.closeSheetWith('Close');
  }
  await expect(compose.getButton('Undo')).toBeEnabled();
  while (await compose.getButton('Undo').isEnabled()) await compose.tapButton('Undo');
  await compose.tapButton('Zoom');
  await compose.closeSheetWith('Show the whole project');

  await expect.poll(listLabels).toEqual(initialLabels);
});
