import { MAX_PROJECT_FILE_BYTES } from '@/constants/limits';
import { createDemoProject } from '@/domain/project/demoProject';

import { parseProjectFile, serializeProjectFile } from '../projectFile';
import {
  createClip,
  createFile,
  createOneClipProject,
  createProject,
  createTrack,
  createVoice,
  createVoices,
  EXAMPLE_TEXT,
  importText,
} from './projectFixtures';

function rewriteText(text) {
  return serializeProjectFile(importText(text));
}

function reverseKeys(_key, value) {
  const isObject = typeof value === 'object' && !Array.isArray(value);
  return isObject ? Object.fromEntries(Object.entries(value).reverse()) : value;
}

function createClipFile(clipFields) {
  return createFile([createTrack([createClip(clipFields)])]);
}

function createCurve(pointCount) {
  return Array.from({ length: pointCount }, (_, index) => ({ timeSeconds: index, rateHz: 2 }));
}

function repeatClip(clipCount, fields = {}) {
  return Array.from({ length: clipCount }, (_, index) =>
    createClip({ ...fields, startBeat: 4 * index }),
  );
}

describe('round trip', () => {
  test('the example is written back with the same fields and values', () => {
    expect(JSON.parse(rewriteText(EXAMPLE_TEXT))).toEqual(JSON.parse(EXAMPLE_TEXT));
  });

  test('optional fields survive', () => {
    const file = createClipFile({
      offsetSeconds: -1.5,
      pulsesPerBeat: 3,
      patch: { rateCurve: createCurve(2), voices: [createVoice('3/2', { midiNote: 0 })] },
    });
    expect(JSON.parse(rewriteText(JSON.stringify(file)))).toEqual(file);
  });

  test('a project made in the app is read back unchanged', () => {
    const text = serializeProjectFile(createDemoProject());
    expect(rewriteText(text)).toBe(text);
  });

  test.each(['Étude № 1', '韻律 🎶', 'a "b" \\ c', 'lost \uFFFD'])(
    'the name %s survives',
    (name) => {
      const project = { ...createProject([]), name };
      expect(importText(serializeProjectFile(project)).name).toBe(name);
    },
  );

  test('each import has ids of its own', () => {
    const [first, second] = [importText(EXAMPLE_TEXT), importText(EXAMPLE_TEXT)];
    expect(first.id).not.toBe(second.id);
    expect(first.tracks[0].clips[0].patch.id).not.toBe(second.tracks[0].clips[0].patch.id);
  });

  test('the largest valid project, with the longest numbers and names, fits the size limit', () => {
    const name = '\ud800'.repeat(60);
    const tiny = 0.0000012345678901234567;
    const voice = createVoice('64/64', { levelDb: -tiny, pan: -tiny, midiNote: 127 });
    const patch = { name, baseRateHz: 0.30000000000000004, reverbMix: tiny, reverbType: 'shimmer' };
    const fields = { fadeInBeats: tiny, fadeOutBeats: tiny, gainDb: -tiny, offsetSeconds: -tiny };
    const project = createOneClipProject({ ...fields, pulsesPerBeat: 1 / 3, patch });
    const [clip] = project.tracks[0].clips;
    const clips = Array.from({ length: 500 }, (_, index) => ({
      ...clip,
      startBeat: tiny,
      lengthBeats: tiny,
      patch: {
        ...clip.patch,
        voices: Array(16).fill(voice),
        rateCurve: Array(12 + (index % 2)).fill({ timeSeconds: tiny, rateHz: patch.baseRateHz }),
      },
    }));
    const text = serializeProjectFile({
      ...project,
      ratePoints: Array(2000).fill({ beat: tiny, multiplier: 1 / 3 }),
      tracks: Array(8).fill({ ...project.tracks[0], name, clips }),
    });
    expect(Buffer.byteLength(text)).toBeLessThan(MAX_PROJECT_FILE_BYTES);
  });
});

describe('files as editors save them', () => {
  const json = JSON.parse(EXAMPLE_TEXT);

  test.each([
    ['a byte-order mark', `\uFEFF${EXAMPLE_TEXT}`],
    ['CRLF line endings', EXAMPLE_TEXT.replaceAll('\n', '\r\n')],
    ['another key order', JSON.stringify(json, reverseKeys)],
    ['unsorted rate points', JSON.stringify({ ...json, ratePoints: json.ratePoints.toReversed() })],
    ['a null optional field', EXAMPLE_TEXT.replace('"gainDb"', '"pulsesPerBeat": null, "gainDb"')],
    ['a capitalized choice', EXAMPLE_TEXT.replace('"hall"', '"Hall"')],
    ['spaces around a name', EXAMPLE_TEXT.replace('"Pulse"', '" Pulse "')],
  ])('%s changes nothing', (_description, text) => {
    expect(rewriteText(text)).toBe(rewriteText(EXAMPLE_TEXT));
  });

  test('decomposed accents are composed', () => {
    expect(createProject([], { name: 'E\u0301tude' }).name).toBe('\u00c9tude');
  });

  test('clips are sorted', () => {
    const project = createProject([createTrack(repeatClip(3).reverse())]);
    expect(project.tracks[0].clips.map((clip) => clip.startBeat)).toEqual([0, 4, 8]);
  });

  test('rate-curve points are sorted', () => {
    const project = createOneClipProject({ patch: { rateCurve: createCurve(3).reverse() } });
    expect(project.tracks[0].clips[0].patch.rateCurve).toEqual(createCurve(3));
  });

  test('an empty rate curve is no rate curve', () => {
    const project = createOneClipProject({ patch: { rateCurve: [] } });
    expect(project.tracks[0].clips[0].patch).not.toHaveProperty('rateCurve');
  });

  test('the project grows to hold its last clip', () => {
    expect(createOneClipProject({ startBeat: 6 }).lengthBeats).toBe(10);
  });

  test('clips that touch within rounding do not overlap', () => {
    const clips = [
      createClip({ startBeat: 0.1, lengthBeats: 0.2 }),
      createClip({ startBeat: 0.3 }),
    ];
    expect(createProject([createTrack(clips)]).tracks[0].clips).toHaveLength(2);
  });
});

describe('a file that is not a readable project', () => {
  test.each([
    ['is empty', ' \n', 'This file is empty.'],
    ['is cut short', EXAMPLE_TEXT.slice(0, 300), 'it isn’t valid JSON'],
    ['is other JSON', '{"name": "overpulse"}', 'isn’t an Overpulse project'],
    ['is JSON null', 'null', 'isn’t an Overpulse project'],
    ['is UTF-16', Buffer.from(EXAMPLE_TEXT, 'utf16le').toString(), 'isn’t UTF-8 text'],
    [
      'is Latin-1',
      Buffer.from(EXAMPLE_TEXT.replace('Pulse', 'Pulsé'), 'latin1').toString(),
      'isn’t UTF-8 text',
    ],
    [
      'is newer',
      '{"format": "overpulse-project", "version": 2}',
      'newer Overpulse (file version 2)',
    ],
    ['is oversized', EXAMPLE_TEXT.padEnd(MAX_PROJECT_FILE_BYTES + 1), 'larger than 32 MB'],
  ])('names the cause when it %s', (_description, text, message) => {
    expect(parseProjectFile(text)).toEqual({
      ok: false,
      message: expect.stringContaining(message),
    });
  });
});

describe('a bad field is named', () => {
  const samePoints = [0, 4, 0].map((beat) => ({ beat, multiplier: 1 }));
  const longCurveClips = repeatClip(26, { patch: { rateCurve: createCurve(2000) } });

  test.each(
    [
      [
        createFile([], { tempoBpm: 301 }),
        'In the project, “tempoBpm” must be a number from 20 to 300, but is 301.',
      ],
      [
        createFile([], { tempoBpm: '120' }),
        '“tempoBpm” must be a number from 20 to 300, but is "120".',
      ],
      [createFile([], { version: undefined }), 'In the project, “version” is missing.'],
      [createFile([], { name: ' ' }), '“name” must be text of 1 to 60 characters'],
      [createFile([], { name: 'x'.repeat(61) }), '“name” must be text of 1 to 60 characters'],
      [
        createFile([], { lengthBeats: 0 }),
        '“lengthBeats” must be a number of 0.001 or more, but is 0.',
      ],
      [
        createFile([], { lengthBeats: 14_401 }),
        '“lengthBeats” is past the limit of 2 hours at 120 bpm.',
      ],
      [createFile({}), '“tracks” must be a list, but is a group of fields.'],
      [createFile([7]), 'In the project, track 1 must be a group of fields, but is 7.'],
      [createFile(Array(9).fill(createTrack())), '“tracks” can hold at most 8 entries, but has 9.'],
      [
        createFile([createTrack([], { mute: 0 })]),
        'In track 1, “mute” must be true or false, but is 0.',
      ],
      [
        createFile([createTrack(repeatClip(501))]),
        '“clips” can hold at most 500 entries, but has 501.',
      ],
      [
        createFile([createTrack([createClip({ startBeat: 3 }), createClip()])]),
        'In track 1, clip 1, “startBeat” makes the clip overlap clip 2.',
      ],
      [createFile([createTrack(longCurveClips)]), 'hold 52000 points, and the limit is 50000'],
      [
        createFile([], { ratePoints: samePoints }),
        'In rate point 3, “beat” is the same as that of rate point 1.',
      ],
      [
        createFile([], { ratePoints: [{ beat: 14_401, multiplier: 1 }] }),
        'In rate point 1, “beat” is past the limit',
      ],
      [createClipFile({ startBeat: 14_399 }), 'In track 1, clip 1 ends past the limit of 2 hours.'],
      [
        createClipFile({ fadeInBeats: 3, fadeOutBeats: 2 }),
        '“fadeInBeats” and “fadeOutBeats” add up to more than the clip’s 4 beats.',
      ],
      [
        createClipFile({ offsetSecond: 1 }),
        'In track 1, clip 1, “offsetSecond” is not a known field.',
      ],
      [
        createClipFile({ patch: { reverbType: 'plate' } }),
        '“reverbType” must be one of "off", "room", "hall", "shimmer", but is "plate".',
      ],
      [
        createClipFile({ patch: { voices: [] } }),
        '“voices” must hold at least 1 entry, but has 0.',
      ],
      [
        createClipFile({ patch: { voices: createVoices(17) } }),
        '“voices” can hold at most 16 entries',
      ],
      [
        createClipFile({ patch: { voices: [createVoice(), createVoice('1.5/1')] } }),
        'In track 1, clip 1, voice 2, “numerator” must be a whole number from 1 to 64, but is 1.5.',
      ],
      [
        createClipFile({ patch: { rateCurve: [...createCurve(2), ...createCurve(1)] } }),
        'rate-curve point 3, “timeSeconds” is the same as that of point 1.',
      ],
    ].map(([file, message]) => ({ file, message })),
  )('$message', ({ file, message }) => {
    expect(parseProjectFile(JSON.stringify(file))).toEqual({
      ok: false,
      message: expect.stringContaining(message),
    });
  });

  test('a number too large for a double is refused', () => {
    const result = parseProjectFile(EXAMPLE_TEXT.replace('"startBeat": 0', '"startBeat": 1e999'));
    expect(result.message).toContain('“startBeat” must be a number of 0 or more');
  });
});
