import { buildProject, buildRatePoints } from '../test/compose/projects';
import { expect, getPointIn, measurePitchHz, recordRenders, waitUntilAtRest } from './support';
import { buildNamedClip, test } from './support/composeFixtures';

const LANE_HEIGHT = 116;
const CLIP_A = 'A, Track 1, bar 1, beat 3, 6 beats';

let pixelsPerBeat: number;

test.beforeEach(async ({ compose }) => {
  const clipLists = [[buildNamedClip('A', 2, 6, 220)], [buildNamedClip('B', 8, 4)]];
  await compose.importProject(
    buildProject(clipLists, { lengthBeats: 128, ratePoints: buildRatePoints([8, 1]) }),
  );
  ({ pixelsPerBeat } = await compose.measureRuler());
});

test.describe('moving a clip', () => {
  test('a swipe across an unselected clip scrolls and leaves it alone', async ({
    compose,
    touch,
  }) => {
    const { originX } = await compose.measureRuler();
    await touch.drag({ from: compose.getClip('A'), by: { x: -60 } });

    expect((await compose.measureRuler()).originX).toBeLessThan(originX - 40);
    await expect(compose.getButton('Undo')).toBeDisabled();
  });

  test('a hold goes on into a move that snaps to the grid', async ({ compose, touch }) => {
    await touch.holdAndDrag({ from: compose.getClip('A'), by: { x: 3.3 * pixelsPerBeat } });
    await expect(compose.getClip('A, Track 1, bar 2, beat 2, 6 beats')).toBeVisible();
  });

  test('a selected clip drags at once, and lands beside a clip of another track', async ({
    compose,
    touch,
  }) => {
    await compose.selectClip('A');
    await touch.drag({ from: compose.getClip('A'), by: { x: 2 * pixelsPerBeat, y: LANE_HEIGHT } });
    await expect(compose.getClip('A, Track 2, bar 1, beat 3')).toBeVisible();
  });

  test('a drag is one undo step', async ({ compose, touch }) => {
    await touch.holdAndDrag({ from: compose.getClip('A'), by: { x: 4 * pixelsPerBeat } });
    await compose.tapButton('Undo');

    await expect(compose.getClip(CLIP_A)).toBeVisible();
    await expect(compose.getButton('Undo')).toBeDisabled();
  });

  test('a clip held at the edge scrolls the view along', async ({ page, compose, touch }) => {
    const from = await getPointIn(compose.getClip('A'));
    const waitForBar8 = () => expect(page.getByTestId('drag-readout')).toHaveText(/^([89]|\d\d+):/);
    await touch.holdAndDrag({ from, to: { x: 385, y: from.y } }, { beforeRelease: waitForBar8 });

    await expect(
      page.getByRole('button', { name: /^A, Track 1, bar ([89]|\d\d+),/ }),
    ).toBeInViewport();
  });

  test('a drag renders no lane until it ends', async ({ page, compose, touch }) => {
    await compose.selectClip('A');
    const drag = { from: compose.getClip('A'), by: { x: 4 * pixelsPerBeat } };
    const { components } = await recordRenders(page, () => touch.drag(drag, { stepCount: 90 }));

    const clipRenders = components.filter(({ testIds }) => testIds[0] === 'clip');
    expect(clipRenders.length).toBeLessThan(15);
  });
});

test.describe('handles', () => {
  test.beforeEach(({ compose }) => compose.selectClip('A'));

  test('the right edge trims the end', async ({ compose, touch }) => {
    await touch.drag({ from: compose.getHandle('end'), by: { x: 3 * pixelsPerBeat } });
    await expect(compose.getClip('A, Track 1, bar 1, beat 3, 9 beats')).toBeVisible();
  });

  test('the left edge trims the start', async ({ compose, touch }) => {
    await touch.drag({ from: compose.getHandle('start'), by: { x: 2 * pixelsPerBeat } });
    await expect(compose.getClip('A, Track 1, bar 2, beat 1, 4 beats')).toBeVisible();
  });

  test('the corners set the fades', async ({ compose, touch }) => {
    await touch.drag({ from: compose.getHandle('fadeIn'), by: { x: 2 * pixelsPerBeat } });
    await touch.drag({ from: compose.getHandle('fadeOut'), by: { x: -3 * pixelsPerBeat } });
    await compose.tapButton('Adjust clip');

    await expect(compose.getButton('Fade in, 2 beats')).toBeVisible();
    await expect(compose.getButton('Fade out, 3 beats')).toBeVisible();
  });

  test('without snap an edge stops between beats', async ({ compose, touch }) => {
    await touch.tap(compose.getSwitch('Snap to grid'));
    await touch.drag({ from: compose.getHandle('end'), by: { x: 1.55 * pixelsPerBeat } });
    await expect(compose.getClip('A, Track 1, bar 1, beat 3, 7\\.[56]')).toBeVisible();
  });

  test('a pinch that starts on the selected clip zooms and edits nothing', async ({
    compose,
    touch,
  }) => {
    await touch.pinch(compose.getClip('A'), 50, 150);

    await expect
      .poll(async () => (await compose.measureRuler()).pixelsPerBeat)
      .toBeGreaterThan(1.5 * pixelsPerBeat);
    await expect(compose.getButton('Undo')).toBeDisabled();
  });

  test('Split cuts at the playhead', async ({ compose, touch }) => {
    await touch.tap(await compose.getRulerPoint(4));
    await compose.tapButton('Split clip');
    await expect(compose.getClip('A, Track 1, bar 2, beat 1, 4 beats')).toBeVisible();
  });

  test('the handles stay on the clip through a rotation', async ({ page, compose }) => {
    await page.setViewportSize({ width: 844, height: 390 });
    const getGap = async () =>
      (await getPointIn(compose.getHandle('end'))).x -
      (await getPointIn(compose.getClip('A'), 1)).x;

    await expect(compose.getButton('Zoom out')).toBeVisible();
    await expect.poll(async () => Math.abs(await getGap())).toBeLessThan(1.5);
  });
});

test.describe('the rate lane', () => {
  test('a tap adds a point', async ({ compose, touch }) => {
    const { x } = await compose.getRulerPoint(4);
    await touch.tap({ x, y: (await getPointIn(compose.ratePoints)).y });
    await expect(compose.getButton('Rate point ×1.00, bar 2, beat 1')).toBeVisible();
  });

  test('a drag moves a point in time and raises its multiplier', async ({ compose, touch }) => {
    await touch.drag({ from: compose.ratePoints, by: { x: 2 * pixelsPerBeat, y: -23 } });
    await expect(compose.ratePoints).toHaveAccessibleName('Rate point ×2.00, bar 3, beat 3');
  });

  test('a typed multiplier is heard in a loop', async ({ compose, touch, audio }) => {
    await compose.tapButton('Add rate point');
    await compose.tapButton(/^Multiplier/);
    await compose.submitPrompt('1,5');
    await touch.tap(compose.getButton(/^Rate point.*bar 3/));
    await compose.tapButton('Delete rate point');
    await touch.drag({ from: await compose.getRulerPoint(3), to: await compose.getRulerPoint(7) });
    await compose.tapButton('Play');

    await expect.poll(async () => measurePitchHz(await audio.record(0.3))).toBeCloseTo(330, 0);
  });
});

test.describe('the ruler', () => {
  test('a tap seeks', async ({ compose, touch }) => {
    await touch.tap(await compose.getRulerPoint(9.2));
    await expect(compose.playhead).toHaveAttribute('aria-valuetext', 'Bar 3, beat 2');
  });

  test('a drag selects a range that loops', async ({ page, compose, touch }) => {
    await touch.drag({ from: await compose.getRulerPoint(4), to: await compose.getRulerPoint(6) });
    await expect(compose.getSwitch('Loop')).toBeChecked();
    await compose.tapButton('Play');
    await expect(compose.playhead).toHaveAttribute('aria-valuetext', 'Bar 2, beat 2');
    await page.waitForTimeout(2000);

    await expect(compose.playhead).toHaveAttribute('aria-valuetext', 'Bar 2, beat 1');
  });
});

test.describe('playback', () => {
  test('the view follows the playhead', async ({ page, compose, touch }) => {
    await touch.tap(await compose.getRulerPoint(14));
    await compose.tapButton('Play');

    await expect(compose.playhead).toHaveAttribute('aria-valuetext', /^Bar [6-9]/);
    await expect(page.getByTestId('playhead')).toBeInViewport();
  });

  test('the view stays where it is with Follow off', async ({ page, compose, touch }) => {
    await touch.tap(compose.getSwitch('Follow playhead'));
    await touch.tap(await compose.getRulerPoint(14));
    await compose.tapButton('Play');

    await expect(compose.playhead).toHaveAttribute('aria-valuetext', /^Bar [6-9]/);
    await expect(page.getByTestId('playhead')).not.toBeInViewport();
  });

  test('React renders a few times a second at most', async ({ page, compose }) => {
    await compose.tapButton('Play');
    await expect(compose.playhead).toHaveAttribute('aria-valuetext', 'Bar 1, beat 2');
    const { commitCount } = await recordRenders(page, () => page.waitForTimeout(3000));
    expect(commitCount).toBeLessThan(30);
  });
});

test('a hold on an empty lane inserts a clip there', async ({ compose, touch }) => {
  await touch.longPress(await compose.getLanePoint(12, 'Track 1 options'));
  await compose.closeSheetWith('Insert Three against two');
  await expect(compose.getClip('Three against two, Track 1, bar 4, beat 1')).toBeVisible();
});

test('a double tap on Delete removes one clip and leaves the lane below alone', async ({
  compose,
  touch,
}) => {
  await compose.tapButton('Add track');
  await compose.tapButton('Add track');
  await compose.selectClip('A');
  await touch.doubleTap(compose.getButton('Delete clip'));

  await expect(compose.clips).toHaveText(['B']);
  await expect(compose.ratePoints).toHaveCount(1);
});

test('a turn of a volume knob is one undo step and scrolls nothing', async ({
  page,
  compose,
  touch,
}) => {
  for (let count = 0; count < 4; count++) await compose.tapButton('Add track');
  const knob = page.getByRole('slider', { name: 'Track 5 volume' });
  await expect(compose.getSwitch('Mute Track 6')).toBeInViewport({ ratio: 1 });
  await touch.tap(knob);
  const position = await getPointIn(knob);
  await touch.drag({ from: knob, by: { y: 60 } });

  await expect(knob).not.toHaveAttribute('aria-valuetext', '−6 dB');
  expect(await getPointIn(knob)).toEqual(position);
  await compose.tapButton('Undo');
  await expect(knob).toHaveAttribute('aria-valuetext', '−6 dB');
});

test('a drag on a header scrolls the tracks and opens no menu', async ({
  page,
  compose,
  touch,
}) => {
  for (let count = 0; count < 6; count++) await compose.tapButton('Add track');
  await expect(compose.getSwitch('Mute Track 1')).not.toBeInViewport();
  const header = compose.getButton('Track 5 options');
  await waitUntilAtRest(header);

  await touch.drag({ from: await getPointIn(header, 0.4, 0.1), by: { y: 520 } });

  await expect(compose.getSwitch('Mute Track 1')).toBeInViewport();
  await expect(page.getByRole('dialog')).toHaveCount(0);
});
