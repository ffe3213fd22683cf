import { buildLargeProject, buildProject } from '../test/compose/projects';
import { expect } from './support';
import { buildNamedClip, test } from './support/composeFixtures';

test('only the clips near the view are mounted, of 8 × 500', async ({ compose }) => {
  await compose.importProject(buildLargeProject(8, 500));

  await expect(compose.clips.first()).toBeVisible();
  expect(await compose.clips.count()).toBeLessThanOrEqual(8 * 12);
});

test('a 2-hour clip at full zoom has no view wider than the screen', async ({
  page,
  compose,
  touch,
}) => {
  await compose.importProject(buildProject([[buildNamedClip('Long', 0, 14_400)]]));
  await compose.selectClip('Long');
  for (let count = 0; count < 4; count++) {
    await compose.tapButton('Zoom');
    await compose.closeSheetWith('Zoom in');
  }
  await touch.tap(compose.getSwitch('Loop'));

  const widths = await compose.surface
    .locator('div, svg')
    .evaluateAll((elements) => elements.map((element) => element.getBoundingClientRect().width));
  expect(Math.max(...widths)).toBeLessThanOrEqual(page.viewportSize()?.width ?? 0);
});

test('a full track refuses a duplicate and names the limit', async ({ page, compose, touch }) => {
  await compose.importProject(buildLargeProject(1, 500));
  await touch.longPress(compose.clips.first());
  await compose.tapButton('Duplicate clip');

  await expect(page.getByRole('status')).toHaveText('A track holds 500 clips at most.');
});

test('a tempo that exceeds 2 hours is refused beside the field', async ({ page, compose }) => {
  await compose.importProject(buildProject([[]], { lengthBeats: 10_000 }));
  await compose.tapButton(/^Project settings/);
  await compose.tapButton(/^Tempo/);
  await compose.tapButton('60');

  await expect(page.getByRole('dialog', { name: 'Tempo' })).toContainText('2 hours at most');
});
