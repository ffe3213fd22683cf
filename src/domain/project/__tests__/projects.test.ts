import {
  buildClip,
  buildLargeProject,
  buildProject,
  buildRatePoints,
  unwrap,
} from '../../../../test/compose/projects';
import { createDemoProject } from '../demoProject';
import { formatPosition, parsePosition } from '../positions';
import { getMaxBeat } from '../projectLimits';
import { copyProject, getNumberedName, setLength, setTempo } from '../projects';
import { convertBeatsToSeconds } from '../time';
import { addTrack, moveTrack, updateTrack } from '../trackEdits';

describe('copyProject', () => {
  const listIds = (project) => JSON.stringify(project).match(/"id":"[^"]+"/g);

  it('shares no id with the original', () => {
    const project = createDemoProject();
    const originalIds = new Set(listIds(project));
    expect(listIds(copyProject(project)).filter((id) => originalIds.has(id))).toEqual([]);
  });

  it('shortens a long name by whole characters to fit " copy"', () => {
    expect(copyProject(buildProject([], { name: '🎵'.repeat(60) })).name).toBe(
      `${'🎵'.repeat(55)} copy`,
    );
  });
});

it('numbers a new name past those in use', () => {
  expect(getNumberedName('Track', [{ name: 'Bass' }, { name: 'Track 3' }])).toBe('Track 4');
});

describe('tempo and length', () => {
  it('refuses a tempo at which the project exceeds 2 hours', () => {
    expect(setTempo(buildProject([], { lengthBeats: 10_000 }), 60).message).toMatch(/2 hours/);
  });

  it('refuses a tempo at which a rate point after the end exceeds 2 hours', () => {
    expect(setTempo(buildProject([], { ratePoints: buildRatePoints([10_000, 2]) }), 60).ok).toBe(
      false,
    );
  });

  it('keeps the offset in beats only for a clip that follows the tempo', () => {
    const project = buildProject([
      [
        buildClip(0, 4, { offsetSeconds: 1, pulsesPerBeat: 1 }),
        buildClip(4, 4, { offsetSeconds: 1 }),
      ],
    ]);
    expect(unwrap(setTempo(project, 60)).tracks[0].clips.map((clip) => clip.offsetSeconds)).toEqual(
      [2, 1],
    );
  });

  it('refuses a length that cuts a clip', () => {
    expect(setLength(buildProject([[buildClip(8, 8)]]), 12).message).toBe(
      'The last clip ends at bar 5, beat 1.',
    );
  });

  it('never rounds the last beat past 2 hours', () => {
    const tempos = Array.from({ length: 2801 }, (_, index) => 20 + index / 10);
    const durations = tempos.map((tempoBpm) =>
      convertBeatsToSeconds(getMaxBeat(buildProject([], { tempoBpm })), tempoBpm),
    );
    expect(Math.max(...durations)).toBe(7200);
  });
});

describe('tracks', () => {
  it('refuses a ninth track', () => {
    expect(addTrack(buildLargeProject(8, 0)).message).toMatch(/8 tracks/);
  });

  it('reorders a track', () => {
    const { tracks } = moveTrack(buildLargeProject(3, 0), 'track-0', 2);
    expect(tracks.map((track) => track.id)).toEqual(['track-1', 'track-2', 'track-0']);
  });

  it('returns the same project for a value that a track already has', () => {
    const project = buildLargeProject(1, 0);
    expect(updateTrack(project, 'track-0', { pan: 0 })).toBe(project);
  });
});

describe('positions', () => {
  const range = { min: 4, max: 100 };

  it.each([
    ['5', 16],
    ['5:3', 18],
    ['5.3', 18],
    [' 5 3 ', 18],
    ['5:3,5', 18.5],
    ['Bar 5, beat 3', 18],
    ['５：３', 18],
  ])('reads %j as beat %d', (text, beat) => {
    expect(unwrap(parsePosition(text, range))).toBe(beat);
  });

  it.each(['', '0', '5:0', '5:5', '-1', 'five'])('explains the format for %j', (text) => {
    expect(parsePosition(text, range).message).toMatch(/such as 5:3/);
  });

  it.each(['1', '27'])('names the range for bar %s outside it', (text) => {
    expect(parsePosition(text, range).message).toBe('Enter a position from 2:1 to 26:1.');
  });

  it.each([
    [0, '1:1'],
    [18.5, '5:3.5'],
    [3.999, '2:1'],
  ])('formats beat %d as %s', (beat, text) => {
    expect(formatPosition(beat)).toBe(text);
  });
});
