import { createDemoProject } from '@/domain/project/demoProject';
import { copyProject } from '@/domain/project/projects';
import { updateTrack } from '@/domain/project/trackEdits';

import { buildLargeProject } from '../../test/compose/projects';
import { emulateFontScale, getPointIn, simulate } from '../support';
import { ComposePage } from '../support/ComposePage';
import { test as screenshotTest } from './fixtures';

const LONG_NAME = 'Variations on a very slow pulse that turns into a ninth, No 2';

const test = screenshotTest.extend<{ compose: ComposePage }>({
  compose: async ({ page, touch }, use) => use(new ComposePage(page, touch)),
});

function buildFullProject() {
  const name = LONG_NAME.slice(0, 60);
  const project = updateTrack(buildLargeProject(8, 50), 'track-0', { name, solo: true });
  return { ...updateTrack(project, 'track-1', { mute: true }), name };
}

test('a new project', async ({ compose, touch, saveScreenshot }) => {
  await compose.openTab('Compose');
  await saveScreenshot('compose-empty');
  await compose.createProject('First sketch');
  await saveScreenshot('compose-new-project');
  await compose.tapButton('Add clip');
  await saveScreenshot('compose-clip-picker');
  await compose.closeSheetWith(/^Insert the Lab’s/);
  await saveScreenshot('compose-new-clip');
  await touch.drag({ from: await getPointIn(compose.surface, 0.9, 0.7), by: { y: -500 } });
  await compose.tapButton('Add rate point');
  await saveScreenshot('compose-rate-point');
});

test('the demo piece', async ({ page, compose, touch, saveScreenshot }) => {
  await compose.importProject(createDemoProject());
  await touch.tap(await compose.getRulerPoint(9));
  await saveScreenshot('compose-timeline');
  await compose.selectClip('Three over two');
  await touch.drag(
    { from: compose.getHandle('fadeIn'), by: { x: 50 } },
    { beforeRelease: () => saveScreenshot('compose-fade-drag') },
  );
  await touch.drag(
    { from: compose.getClip('Three over two'), by: { x: 30, y: 50 } },
    { beforeRelease: () => saveScreenshot('compose-move-drag') },
  );
  await compose.tapButton('Adjust clip');
  await saveScreenshot('compose-clip-settings');
  await compose.closeSheetWith('Close');
  await compose.tapButton('Edit clip');
  await saveScreenshot('compose-clip-editor');
  await compose.tapButton('Back');
  await compose.tapButton('Deselect');
  await compose.tapButton(/^Project settings/);
  await saveScreenshot('compose-project-settings');
  await compose.closeSheetWith('Close');

  if (await compose.getButton('Zoom').isVisible()) await compose.tapButton('Zoom');
  await compose.closeSheetWith('Show the whole project');
  const from = await getPointIn(compose.playhead, 0.3);
  await touch.drag({ from, to: await getPointIn(compose.playhead, 0.55) });
  await touch.drag({ from: await getPointIn(compose.surface, 0.5, 0.9), by: { y: -600 } });
  await saveScreenshot('compose-overview');
  await touch.tap(await getPointIn(page.getByRole('button', { name: 'Sparks options' }), 0.3, 0.2));
  await saveScreenshot('compose-track-menu');
});

test('full and failing', async ({ page, compose, touch, saveScreenshot }) => {
  for (const project of [createDemoProject(), copyProject(createDemoProject())]) {
    await compose.importProject(project);
    await compose.tapButton('Back');
  }
  await compose.createProject('First sketch');
  await compose.tapButton('Back');
  await compose.importProject(buildFullProject());
  await saveScreenshot('compose-full');
  await compose.tapButton('Back');
  await saveScreenshot('compose-list');
  await compose.tapButton(/^Variations.* options$/);
  await compose.tapButton('Delete');
  await saveScreenshot('compose-delete-project');
  await compose.closeSheetWith('Cancel');
  await compose.tapButton(/^Open Variations/);
  await simulate(page, 'setDatabaseWritesFailing', true);
  await touch.tap(compose.getSwitch('Follow playhead'));
  await page.getByRole('alert').waitFor();
  await saveScreenshot('compose-save-failed');
});

test('large text', async ({ page, compose, saveScreenshot }) => {
  await emulateFontScale(page, 2);
  await compose.importProject(createDemoProject());
  await compose.selectClip('Three over two');
  await saveScreenshot('compose-large-text');
  await compose.tapButton('Adjust clip');
  await saveScreenshot('compose-large-text-clip-settings');
  await compose.closeSheetWith('Close');
  await compose.tapButton('Back');
  await saveScreenshot('compose-large-text-list');
});
