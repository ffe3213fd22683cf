import { getMaxBeat } from '@/domain/project/projectLimits';

import { buildClip, buildProject, buildRatePoints } from '../../../../../test/compose/projects';
import { getFollowScrollBeat, wrapIntoLoop } from '../follow';
import { getDraft } from '../gestures/draft';
import { findClipTarget, findDragTarget } from '../gestures/hitTest';
import { getMultiplierY, getTimelineLayout } from '../layout';

const project = buildProject([[buildClip(4, 8), buildClip(20, 0.25)], [buildClip(8, 8)]], {
  ratePoints: buildRatePoints([4, 1]),
});
const layout = getTimelineLayout({ width: 390, height: 600 }, 2);
const geometry = {
  ...project,
  tracks: project.tracks.map((track) => track.clips),
  maxBeat: getMaxBeat(project),
};
const scene = { geometry, layout, pixelsPerBeat: 20 };
const firstClip = { trackIndex: 0, clipIndex: 0 };

describe('what a drag moves', () => {
  it.each([
    ['move', 8, 60],
    ['start', 3.2, 60],
    ['end', 11.2, 60],
    ['fadeIn', 4.5, 10],
    ['fadeOut', 12.5, 10],
  ])('is "%s" at beat %d and height %d of the selected clip', (kind, beat, y) => {
    expect(findDragTarget(scene, { beat, y }, firstClip, null)?.kind).toBe(kind);
  });

  it('is nothing on an unselected clip', () => {
    expect(findDragTarget(scene, { beat: 10, y: 180 }, firstClip, null)).toBeNull();
  });

  it('is the clip itself in the middle of a very narrow one', () => {
    expect(
      findDragTarget(scene, { beat: 20.125, y: 60 }, { trackIndex: 0, clipIndex: 1 }, null)?.kind,
    ).toBe('move');
  });

  it('is a rate point within 22 points of it', () => {
    const y = layout.rateLaneTop + getMultiplierY(1, layout.rateLaneHeight) + 21;
    expect(findDragTarget(scene, { beat: 5, y }, null, null)?.kind).toBe('ratePoint');
  });

  it('is the nearer end of the loop on the ruler', () => {
    const loop = { startBeat: 4, endBeat: 12 };
    expect(findDragTarget(scene, { beat: 12.5, y: null }, null, loop)).toEqual({
      kind: 'range',
      anchorBeat: 4,
    });
  });
});

it('gives a narrow clip a target of 44 points', () => {
  expect([19.1, 21.2, 21.3].map((beat) => findClipTarget(scene, beat, 60)?.id)).toEqual([
    'clip-20',
    'clip-20',
    undefined,
  ]);
});

describe('a drag’s draft', () => {
  const target = { kind: 'move', id: 'clip-4', ...firstClip };

  it('shows the gap in which the clip will land', () => {
    const { frame } = getDraft(scene, target, 8, { beats: 9, y: layout.laneHeight }, 1);
    expect(frame).toMatchObject({ trackIndex: 1, startBeat: 16 });
  });

  it('stays on the last track when the finger is below it', () => {
    expect(getDraft(scene, target, 8, { beats: 0, y: 900 }, 1).frame.trackIndex).toBe(1);
  });

  it('is null once an undo has removed the clip', () => {
    expect(getDraft(scene, { ...target, id: 'gone' }, 8, { beats: 1, y: 0 }, 1)).toBeNull();
  });

  it('orders a range that is drawn backwards', () => {
    const { range } = getDraft(
      scene,
      { kind: 'range', anchorBeat: 8.2 },
      8.2,
      { beats: -20, y: 0 },
      1,
    );
    expect(range).toEqual({ startBeat: 0, endBeat: 8 });
  });
});

describe('following the playhead', () => {
  const view = { scrollBeat: 10, visibleBeats: 20 };
  const options = { loop: null, lengthBeats: 100, isPaging: false };

  it.each([
    ['waits while the playhead crosses the view', 15, options, 10],
    ['then scrolls with it', 23, options, 11],
    ['jumps to a playhead that is out of view', 60, options, 58.8],
    ['only turns pages with Reduce Motion', 29, { ...options, isPaging: true }, 10],
    [
      'holds still on a loop that fits',
      27,
      { ...options, loop: { startBeat: 12, endBeat: 28 } },
      10,
    ],
    ['stops once the end is in view', 27, { ...options, lengthBeats: 28 }, 10],
  ])('%s', (_description, beat, followOptions, scrollBeat) => {
    expect(getFollowScrollBeat(view, beat, followOptions)).toBeCloseTo(scrollBeat);
  });

  it('wraps a position that has run past the loop', () => {
    expect(wrapIntoLoop(8.25, { startBeat: 4, endBeat: 8 })).toBe(4.25);
  });
});
