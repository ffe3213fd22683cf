import { createDefaultPatch } from '@/domain/patch/patches';

import { buildClip, buildRatePoints } from '../../../../../test/compose/projects';
import { getClipPaths } from '../drawing/clipPaths';
import { getRatePaths } from '../drawing/ratePaths';
import { getTile, getTileWindow, listTileIndices, TILE_WIDTH } from '../drawing/tiles';
import { getGridLines, getGridStep } from '../grid';

const HEIGHT = 100;
const context = { tempoBpm: 120, ratePoints: [] };
/** Starts at beat 0, at 20 points per beat. */
const tile = { startBeat: 0, endBeat: TILE_WIDTH / 20, pixelsPerBeat: 20 };

const listStartXs = (path) => [...path.matchAll(/M(-?[\d.]+)/g)].map((match) => Number(match[1]));
const buildClipAtRate = (baseRateHz, overrides = {}) =>
  buildClip(1, 4, { patch: { ...createDefaultPatch(), baseRateHz }, ...overrides });

describe('a clip’s pattern', () => {
  it('has a dot at each onset', () => {
    const { dots } = getClipPaths(
      [buildClipAtRate(2, { offsetSeconds: 0.25 })],
      context,
      tile,
      HEIGHT,
    );
    expect(listStartXs(dots)).toEqual([30, 50, 70, 90]);
  });

  it('speeds up with the rate lane', () => {
    const faster = { ...context, ratePoints: buildRatePoints([0, 2]) };
    expect(listStartXs(getClipPaths([buildClipAtRate(2)], faster, tile, HEIGHT).dots)).toHaveLength(
      8,
    );
  });

  it('stays dotted where pulses are too close to draw singly', () => {
    const { dots, lines } = getClipPaths([buildClipAtRate(19)], context, tile, HEIGHT);
    expect([listStartXs(dots).length, lines]).toEqual([20, '']);
  });

  it('is one line for a tone', () => {
    const { dots, lines } = getClipPaths([buildClipAtRate(220)], context, tile, HEIGHT);
    expect([dots, listStartXs(lines).length]).toEqual(['', 1]);
  });
});

it('draws a crossfade into a tile that holds only one of its clips', () => {
  const clips = [buildClip(0, 16, { fadeOutBeats: 8 }), buildClip(16, 8, { fadeInBeats: 2 })];
  const { fadeCurves, fadeShades } = getClipPaths(clips, context, tile, HEIGHT);
  expect([listStartXs(fadeCurves).length, fadeShades]).toEqual([2, '']);
});

it('keeps the coordinates of a 2-hour clip at full zoom near the tile', () => {
  const clip = buildClip(0, 14_400, { fadeInBeats: 10_000, fadeOutBeats: 4000 });
  const paths = Object.values(getClipPaths([clip], context, getTile(6000, 240), HEIGHT)).join(' ');
  expect(Math.max(...paths.match(/[\d.]+/g).map(Number))).toBeLessThan(2 * TILE_WIDTH);
});

it('marks each rate point of a tile', () => {
  const points = buildRatePoints([2, 1], [6, 4], [40, 1]);
  expect(listStartXs(getRatePaths(points, tile, HEIGHT).markers)).toEqual([40, 120]);
});

it('mounts as many tiles at the end of 2 hours as in the second minute', () => {
  const countTiles = (startBeat) =>
    listTileIndices(getTileWindow({ startBeat, endBeat: startBeat + 16 }, 16)).length;
  expect([countTiles(160), countTiles(14_384)]).toEqual([4, 4]);
});

it.each([
  [240, 0.25],
  [17, 1],
  [6, 2],
  [0.02, 1024],
])('at %d points per beat snaps to %d beats', (pixelsPerBeat, step) => {
  expect(getGridStep(pixelsPerBeat)).toBe(step);
});

it('numbers only bar lines that are far enough apart', () => {
  const lines = getGridLines({ startBeat: -2, endBeat: 40 }, 4);
  expect(lines.filter((line) => line.isMajor).map((line) => line.beat)).toEqual([0, 16, 32]);
});
