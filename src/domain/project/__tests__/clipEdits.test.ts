import { createDefaultPatch } from '@/domain/patch/patches';

import {
  buildClip,
  buildLargeProject,
  buildProject,
  buildRateCurve,
  listSpans,
  unwrap,
} from '../../../../test/compose/projects';
import {
  createClip,
  createDuplicate,
  insertClip,
  moveClip,
  moveClipHandle,
  removeClip,
  setClipPatch,
  setPulsesPerBeat,
  splitClip,
} from '../clipEdits';

const getFirstClip = (project) => project.tracks[0].clips[0];
const expectRefusal = (result, pattern) =>
  expect(result).toEqual({ ok: false, message: expect.stringMatching(pattern) });

describe('createClip', () => {
  it('gives the clip its own copy of the patch', () => {
    const patch = createDefaultPatch();
    expect(createClip(buildProject([]), patch, 0).patch.id).not.toBe(patch.id);
  });

  it('holds a whole glide and one more bar', () => {
    const rateCurve = [
      { timeSeconds: 0, rateHz: 2 },
      { timeSeconds: 8, rateHz: 128 },
    ];
    expect(
      createClip(buildProject([]), { ...createDefaultPatch(), rateCurve }, 0).lengthBeats,
    ).toBe(20);
  });
});

describe('insertClip', () => {
  it('puts a clip that would overlap next to its neighbour', () => {
    const project = unwrap(
      insertClip(buildProject([[buildClip(4, 8)]]), 'track-0', buildClip(9, 4)),
    );
    expect(listSpans(project)).toEqual([
      [
        [4, 12],
        [12, 16],
      ],
    ]);
  });

  it('skips a nearer gap that is too short', () => {
    const project = buildProject([[buildClip(0, 4), buildClip(6, 4)]]);
    expect(listSpans(unwrap(insertClip(project, 'track-0', buildClip(4, 4))))[0][2]).toEqual([
      10, 14,
    ]);
  });

  it('lengthens the project to the bar that holds the clip', () => {
    expect(unwrap(insertClip(buildProject([[]]), 'track-0', buildClip(41, 4))).lengthBeats).toBe(
      48,
    );
  });

  it('keeps a clip within 2 hours', () => {
    const project = unwrap(insertClip(buildProject([[]]), 'track-0', buildClip(20_000, 4)));
    expect(listSpans(project)).toEqual([[[14_396, 14_400]]]);
  });

  it('refuses a clip for which 2 hours leave no room', () => {
    const project = buildProject([[buildClip(0, 14_398)]]);
    expectRefusal(insertClip(project, 'track-0', buildClip(1, 4)), /2 hours/);
  });

  it('refuses clip 501 of a track', () => {
    expectRefusal(insertClip(buildLargeProject(1, 500), 'track-0', buildClip(0, 4)), /500 clips/);
  });
});

describe('moveClip', () => {
  it('moves a clip to another track', () => {
    const project = unwrap(moveClip(buildProject([[buildClip(0, 4)], []]), 'clip-0', 1, 6));
    expect(listSpans(project)).toEqual([[], [[6, 10]]]);
  });

  it('drops a clip before a neighbour when that side is nearer', () => {
    const project = unwrap(
      moveClip(buildProject([[buildClip(0, 4), buildClip(12, 8)]]), 'clip-0', 0, 11),
    );
    expect(listSpans(project)).toEqual([
      [
        [8, 12],
        [12, 20],
      ],
    ]);
  });

  it('returns the same project when the clip lands where it was', () => {
    const project = buildProject([[buildClip(0, 4), buildClip(4, 8)]]);
    expect(unwrap(moveClip(project, 'clip-0', 0, 2))).toBe(project);
  });

  it('moves a clip within a full track', () => {
    expect(moveClip(buildLargeProject(1, 500), 'clip-0-0', 0, 3000).ok).toBe(true);
  });
});

describe('moveClipHandle', () => {
  it('stops a trim at the neighbour', () => {
    const project = buildProject([[buildClip(0, 4), buildClip(6, 4)]]);
    expect(listSpans(unwrap(moveClipHandle(project, 'clip-0', 'end', 9)))[0][0]).toEqual([0, 6]);
  });

  it('leaves a quarter of a beat at least', () => {
    const project = unwrap(moveClipHandle(buildProject([[buildClip(0, 4)]]), 'clip-0', 'start', 9));
    expect(listSpans(project)).toEqual([[[3.75, 4]]]);
  });

  it.each([
    [6, 1],
    [0, -2],
  ])('keeps the pattern in place when the start goes from beat 4 to %d', (beat, offsetSeconds) => {
    const project = unwrap(
      moveClipHandle(buildProject([[buildClip(4, 4)]]), 'clip-4', 'start', beat),
    );
    expect(getFirstClip(project).offsetSeconds).toBe(offsetSeconds);
  });

  it('scales both fades when a trim leaves no room for them', () => {
    const project = buildProject([[buildClip(0, 8, { fadeInBeats: 2, fadeOutBeats: 6 })]]);
    expect(getFirstClip(unwrap(moveClipHandle(project, 'clip-0', 'end', 4)))).toMatchObject({
      fadeInBeats: 1,
      fadeOutBeats: 3,
    });
  });

  it('stops a fade at the other fade', () => {
    const project = buildProject([[buildClip(0, 8, { fadeOutBeats: 3 })]]);
    expect(getFirstClip(unwrap(moveClipHandle(project, 'clip-0', 'fadeIn', 7))).fadeInBeats).toBe(
      5,
    );
  });

  it('refuses a trim that takes the offset past 2 hours', () => {
    const project = buildProject([[buildClip(0, 8, { offsetSeconds: 7199 })]]);
    expectRefusal(moveClipHandle(project, 'clip-0', 'start', 4), /2 hours/);
  });
});

describe('splitClip', () => {
  const project = buildProject([[buildClip(4, 8, { fadeInBeats: 1, fadeOutBeats: 2 })]]);

  it('keeps the outer fades and continues the pattern in the second part', () => {
    expect(unwrap(splitClip(project, 'clip-4', 7)).tracks[0].clips).toMatchObject([
      { startBeat: 4, lengthBeats: 3, fadeInBeats: 1, fadeOutBeats: 0, offsetSeconds: 0 },
      { startBeat: 7, lengthBeats: 5, fadeInBeats: 0, fadeOutBeats: 2, offsetSeconds: 1.5 },
    ]);
  });

  it('gives each part its own patch', () => {
    const [first, second] = unwrap(splitClip(project, 'clip-4', 7)).tracks[0].clips;
    expect(second.patch.id).not.toBe(first.patch.id);
  });

  it.each([2, 4, 12])('refuses beat %d, which is not inside the clip', (beat) => {
    expectRefusal(splitClip(project, 'clip-4', beat), /inside the clip/);
  });

  it('refuses to split on a full track', () => {
    expectRefusal(splitClip(buildLargeProject(1, 500), 'clip-0-0', 2), /500 clips/);
  });
});

describe('the limit of 50,000 rate-curve points', () => {
  const patch = { ...createDefaultPatch(), rateCurve: buildRateCurve(2000) };
  const clips = Array.from({ length: 25 }, (_, index) => buildClip(index * 4, 4, { patch }));
  const project = buildProject([clips, [buildClip(200, 4)]]);

  it.each([
    ['a duplicate', () => insertClip(project, 'track-0', createDuplicate(clips[0]))],
    ['a split', () => splitClip(project, 'clip-0', 2)],
    ['a recording', () => setClipPatch(project, 'clip-200', patch)],
  ])('refuses %s', (_name, edit) => {
    expectRefusal(edit(), /50,000 points/);
  });

  it('allows a move', () => {
    expect(moveClip(project, 'clip-0', 1, 0).ok).toBe(true);
  });
});

describe('"Follow tempo"', () => {
  it('puts the pulses of a clip that starts between beats on the grid', () => {
    const project = buildProject([[buildClip(4.25, 4)]]);
    expect(getFirstClip(setPulsesPerBeat(project, 'clip-4.25', 2)).offsetSeconds).toBe(0.125);
  });

  it('leaves a trimmed clip as it was when turned on and off', () => {
    const project = unwrap(
      moveClipHandle(buildProject([[buildClip(4, 8)]]), 'clip-4', 'start', 7.3),
    );
    const following = setPulsesPerBeat(project, 'clip-4', 1.5);
    expect(setPulsesPerBeat(following, 'clip-4', undefined)).toStrictEqual(project);
  });
});

it('changes nothing when a clip is removed twice', () => {
  const project = removeClip(buildProject([[buildClip(0, 4), buildClip(4, 4)]]), 'clip-0');
  expect(removeClip(project, 'clip-0')).toBe(project);
});
