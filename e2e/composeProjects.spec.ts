import { buildLargeProject, buildProject } from '../test/compose/projects';
import {
  expect,
  findSpectralPeaks,
  forceQuitAndReopen,
  measurePitchHz,
  measureRmsDb,
  simulate,
  waitForAutosave,
} from './support';
import { buildNamedClip, test } from './support/composeFixtures';

test('Acceptance check 5: track cap', async ({ page, compose }) => {
  const muteSwitches = page.getByRole('switch', { name: /^Mute Track/ });
  await compose.openTab('Compose');
  await compose.createProject('Full');
  for (let count = 4; count <= 8; count++) {
    await compose.tapButton('Add track');
    await expect(muteSwitches).toHaveCount(count);
  }

  await compose.tapButton('Add track');

  await expect(compose.getButton('Add track')).toBeDisabled();
  await expect(muteSwitches).toHaveCount(8);
});

test('Acceptance check 6: mute over solo', async ({ compose, touch, audio }) => {
  await compose.importProject(
    buildProject([170, 220, 310].map((hz) => [buildNamedClip('Tone', 0, 200, hz)])),
  );
  for (const name of ['Solo Track 2', 'Solo Track 3', 'Mute Track 3']) {
    await touch.tap(compose.getSwitch(name));
    await expect(compose.getSwitch(name)).toBeChecked();
  }

  await compose.tapButton('Play');

  await expect.poll(async () => measurePitchHz(await audio.record(0.5))).toBeCloseTo(220, 0);
  const harmonics = findSpectralPeaks(await audio.record(1)).map((peak) => peak.frequencyHz / 220);
  expect(harmonics.filter((value) => Math.abs(value - Math.round(value)) > 0.01)).toEqual([]);
});

test('Acceptance check 7: persistence', async ({ page, compose }) => {
  await compose.openTab('Compose');
  await compose.createProject('Ann’s "first" 🎵');
  await compose.insertPreset('Three against two');
  await waitForAutosave(page);

  await forceQuitAndReopen(page);
  await compose.openTab('Compose');

  await expect(compose.getClip('Three against two, Track 1, bar 1, beat 1')).toBeVisible();
  await compose.tapButton('Back');
  await expect(compose.getButton('Open Ann’s "first" 🎵')).toBeVisible();
});

test.describe('from the Lab', () => {
  test('a recorded glide becomes a clip of a new project', async ({ page, compose, lab }) => {
    await lab.tapButton('Record');
    await lab.dragRate(2, 220);
    await lab.tapButton('Finish recording');
    await lab.tapButton('Save as clip');
    await compose.submitPrompt('My glide');
    await compose.submitPrompt('First piece');

    await compose.closeSheetWith('Insert My glide');

    await expect(compose.getClip('My glide, Track 1')).toBeVisible();
    await expect(page.getByRole('heading', { name: 'First piece' })).toBeVisible();
  });

  test('"Save as clip" leads from a clip’s editor to the open project’s picker', async ({
    compose,
    touch,
  }) => {
    await compose.importProject(buildProject([[buildNamedClip('A', 0, 4)]]));
    await touch.tap(compose.getClip('A'));
    await expect(compose.getButton('Add voice')).toBeVisible();
    await compose.openTab('Lab');
    await compose.tapButton('Save as clip');
    await compose.submitPrompt('B');

    await compose.closeSheetWith('Insert B');

    await expect(compose.getClip('B, Track 1, bar 2, beat 1')).toBeVisible();
  });
});

test.describe('the project list', () => {
  test.beforeEach(async ({ compose }) => {
    await compose.openTab('Compose');
    await compose.createProject('Sketch');
    await compose.tapButton('Back');
    await compose.tapButton('Sketch options');
  });

  test('renames a project', async ({ compose }) => {
    await compose.tapButton('Rename');
    await compose.submitPrompt('Study');
    await expect(compose.getButton(/^Open /)).toHaveAccessibleName('Open Study');
  });

  test('makes one copy for a double tap on Duplicate', async ({ compose, touch }) => {
    await touch.doubleTap(compose.getButton('Duplicate'));
    await compose.waitForSheetsToClose();
    await expect(compose.getButton('Open Sketch copy')).toHaveCount(1);
  });

  test('deletes a project after a confirmation', async ({ page, compose }) => {
    await compose.tapButton('Delete');
    await compose.closeSheetWith('Delete project');
    await expect(page.getByText('No projects yet. Create one')).toBeVisible();
  });
});

test('a double tap adds the demo piece once, and it plays', async ({ compose, touch, audio }) => {
  await compose.openTab('Compose');
  await touch.doubleTap(compose.getButton('Start from a demo piece'));
  await compose.tapButton('Play');

  await expect.poll(async () => measureRmsDb(await audio.record(1))).toBeGreaterThan(-60);
  await compose.tapButton('Back');
  await expect(compose.getButton(/^Open /)).toHaveCount(1);
});

test('a double tap in the picker inserts one clip', async ({ compose, touch }) => {
  await compose.openTab('Compose');
  await compose.createProject('Sketch');
  await compose.tapButton('Add clip');
  await touch.doubleTap(compose.getButton('Insert Three against two'));
  await compose.waitForSheetsToClose();
  await expect(compose.clips).toHaveCount(1);
});

test('an edit in the clip editor is heard while the project plays', async ({
  compose,
  touch,
  lab,
  audio,
}) => {
  await compose.importProject(buildProject([[buildNamedClip('Tone', 0, 400, 220)]]));
  await compose.tapButton('Play');
  await touch.tap(compose.getClip('Tone'));

  await compose.tapButton(/^Type the rate/);
  await lab.submitPrompt('330');

  await expect.poll(async () => measurePitchHz(await audio.record(0.5))).toBeCloseTo(330, 0);
});

test('a clip that follows the tempo below 0.25 Hz is played through its project', async ({
  page,
  compose,
  touch,
}) => {
  const clip = { ...buildNamedClip('Slow', 0, 8), pulsesPerBeat: 1 / 8 };
  await compose.importProject(buildProject([[clip]], { tempoBpm: 60 }));
  await touch.tap(compose.getClip('Slow'));
  await expect(compose.getButton('Add voice')).toBeVisible();
  await compose.tapButton('Play');

  await expect(page.getByText(/^Bar 1, beat [2-4] •/)).toBeVisible();
});

test('undoing a clip’s insertion in its editor returns to the timeline', async ({ compose }) => {
  await compose.openTab('Compose');
  await compose.createProject('Sketch');
  await compose.insertPreset('Three against two');
  await compose.tapButton('Edit clip');
  await expect(compose.getButton('Add voice')).toBeVisible();

  await compose.tapButton('Undo');

  await expect(compose.getButton('Add your first clip')).toBeVisible();
});

test('a failed save is shown, and the edit is saved later', async ({ page, compose, touch }) => {
  await compose.importProject(buildLargeProject(1, 1));
  await simulate(page, 'setDatabaseWritesFailing', true);
  await touch.tap(compose.getSwitch('Mute Track 1'));
  await expect(page.getByRole('alert')).toContainText('Changes aren’t saved yet');

  await simulate(page, 'setDatabaseWritesFailing', false);
  await expect(page.getByRole('alert')).toBeHidden();
  await forceQuitAndReopen(page);
  await compose.openTab('Compose');

  await expect(compose.getSwitch('Mute Track 1')).toBeChecked();
});
