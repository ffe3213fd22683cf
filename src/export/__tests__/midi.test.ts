import { exportMidi } from './exportAndRead';
import {
  createClip,
  createOneClipProject,
  createProject,
  createTrack,
  createVoice,
  createVoices,
} from './projectFixtures';

const BEND_CENTRE = 8192;

function getNoteOnFields(midi, field) {
  return midi.getEvents('noteOn').map((event) => event[field]);
}

function getChannels(midi) {
  return [...new Set(getNoteOnFields(midi, 'channel'))].sort((a, b) => a - b);
}

function createChordTrack(voiceCount, clipFields = {}, trackFields = {}) {
  const clip = createClip({ patch: { voices: createVoices(voiceCount) }, ...clipFields });
  return createTrack([clip], trackFields);
}

/** One voice at 10 pulses a second and one at 30 Hz. */
function createMixedProject() {
  const voices = [createVoice('1/1'), createVoice('3/1')];
  return createOneClipProject({ patch: { baseRateHz: 10, voices } });
}

function countNotesByChannel(midi) {
  const channels = getNoteOnFields(midi, 'channel');
  return [0, 1].map((channel) => channels.filter((other) => other === channel).length);
}

describe('structure', () => {
  test('is format 1 with 960 ticks to a quarter note', async () => {
    const { header } = await exportMidi(createProject());
    expect(header).toEqual({ format: 1, numTracks: 2, ticksPerBeat: 960 });
  });

  test('the first track holds the tempo and the time signature', async () => {
    const { tracks } = await exportMidi(createOneClipProject({}, { tempoBpm: 96 }));
    expect(tracks[0]).toMatchObject([
      { type: 'trackName', text: 'Study' },
      { type: 'timeSignature', numerator: 4, denominator: 4 },
      { type: 'setTempo', microsecondsPerBeat: 625_000 },
      { type: 'endOfTrack', tick: 4 * 960 },
    ]);
  });

  test('a track name is UTF-8, also past 127 bytes', async () => {
    const name = '韻'.repeat(60);
    const { tracks } = await exportMidi(createProject([createChordTrack(1, {}, { name })]));
    expect(Buffer.from(tracks[1][0].text, 'latin1').toString()).toBe(name);
  });

  test('follows mute and solo', async () => {
    const midi = await exportMidi(
      createProject([
        createChordTrack(1, {}, { name: 'Other' }),
        createChordTrack(1, {}, { name: 'Solo', solo: true }),
        createChordTrack(1, {}, { name: 'Muted', solo: true, mute: true }),
      ]),
    );
    expect(midi.getEvents('trackName').map((event) => event.text)).toEqual(['Study', 'Solo']);
  });
});

describe('time', () => {
  test('ticks are rounded from absolute time, so they do not drift in an hour', async () => {
    const clip = { lengthBeats: 7000, patch: { baseRateHz: 7 / 3 } };
    const midi = await exportMidi(createOneClipProject(clip, { tempoBpm: 113 }));
    const ticks = getNoteOnFields(midi, 'tick');
    const ticksPerPulse = (960 * 113) / 60 / (7 / 3);
    expect(ticks).toHaveLength(Math.ceil((7000 * 960) / ticksPerPulse));
    expect(ticks).toEqual(ticks.map((_, index) => Math.round(index * ticksPerPulse)));
  });

  test('a range starts at tick 0 and keeps the pulses’ phase', async () => {
    const midi = await exportMidi(createProject(), { range: { startBeat: 0.5, endBeat: 3 } });
    expect(getNoteOnFields(midi, 'tick')).toEqual([480, 1440]);
  });

  test('a note that its clip’s end cuts short still lasts one tick', async () => {
    const midi = await exportMidi(createOneClipProject({ lengthBeats: 1.0002 }));
    expect(midi.getEvents('noteOff').map((event) => event.tick)).toEqual([96, 961]);
  });

  test('crossfaded clips hand over at their boundary', async () => {
    const clips = [
      createClip({ lengthBeats: 2, fadeOutBeats: 1, patch: { baseRateHz: 220 } }),
      createClip({ startBeat: 2, lengthBeats: 2, fadeInBeats: 1, patch: { baseRateHz: 440 } }),
    ];
    const { events } = await exportMidi(createProject([createTrack(clips)]));
    expect(events.filter((event) => 'noteNumber' in event)).toMatchObject([
      { type: 'noteOn', noteNumber: 57, tick: 0 },
      { type: 'noteOff', noteNumber: 57, tick: 1920 },
      { type: 'noteOn', noteNumber: 69, tick: 1920 },
      { type: 'noteOff', noteNumber: 69, tick: 3840 },
    ]);
  });
});

describe('modes', () => {
  test('5/4 over 220 Hz sends the bend range, then the bend, then the note', async () => {
    const patch = { baseRateHz: 220, voices: [createVoice('5/4')] };
    const { tracks } = await exportMidi(createOneClipProject({ patch }), { midiMode: 'pitched' });
    expect(tracks[1].slice(1, 9)).toMatchObject([
      { controllerType: 101, value: 0 },
      { controllerType: 100, value: 0 },
      { controllerType: 6, value: 2 },
      { controllerType: 38, value: 0 },
      { controllerType: 101, value: 127 },
      { controllerType: 100, value: 127 },
      { type: 'pitchBend', value: 7631 - BEND_CENTRE },
      { type: 'noteOn', noteNumber: 61 },
    ]);
  });

  test.each([
    ['auto', [20, 1]],
    ['rhythmic', [20, 0]],
    ['pitched', [0, 1]],
  ])('%s gives a pulse and a tone %j notes', async (midiMode, noteCounts) => {
    const midi = await exportMidi(createMixedProject(), { midiMode });
    expect(countNotesByChannel(midi)).toEqual(noteCounts);
  });

  test.each([
    ['rhythmic', '1 voice too fast for rhythmic MIDI', 'Track • Bar 1, beat 1 • 3/1'],
    ['pitched', '1 voice too slow for pitched MIDI', 'Track • Bar 1, beat 1 • 1/1'],
  ])('%s lists the voice that it leaves out', async (midiMode, title, line) => {
    const { notices } = await exportMidi(createMixedProject(), { midiMode });
    expect(notices).toMatchObject([{ title, details: [line] }]);
  });

  test('auto leaves out only a voice above note 127', async () => {
    const patch = { baseRateHz: 2000, voices: [createVoice('1/64'), createVoice('7/1')] };
    const { notices } = await exportMidi(createOneClipProject({ patch }));
    expect(notices).toMatchObject([{ title: '1 voice too high for MIDI' }]);
  });

  test('a fade becomes velocity in a rhythm', async () => {
    const midi = await exportMidi(createOneClipProject({ fadeOutBeats: 4 }));
    // 127 × √(−6 dB × the equal-power fade), at each quarter of the fade.
    expect(getNoteOnFields(midi, 'velocity')).toEqual([90, 86, 76, 56]);
  });

  test('a fade becomes CC 11 in a held note', async () => {
    const clip = { fadeInBeats: 2, patch: { baseRateHz: 220 } };
    const midi = await exportMidi(createOneClipProject(clip));
    const expression = midi.getEvents('controller').filter((event) => event.controllerType === 11);
    const values = expression.map((event) => event.value);
    expect([values[0], values.at(-1)]).toEqual([0, 127]);
    expect(values).toEqual(values.toSorted((a, b) => a - b));
  });
});

describe('channels', () => {
  test('Acceptance check 8: MIDI export', async () => {
    expect(getChannels(await exportMidi(createProject([createChordTrack(2)])))).toEqual([0, 1]);
  });

  test('15 voices avoid channel 10', async () => {
    const midi = await exportMidi(createProject([createChordTrack(8), createChordTrack(7)]));
    expect(getChannels(midi)).toEqual([0, 1, 2, 3, 4, 5, 6, 7, 8, 10, 11, 12, 13, 14, 15]);
  });

  test('the 16th voice takes channel 10, and needs no port', async () => {
    const midi = await exportMidi(createProject([createChordTrack(8), createChordTrack(8)]));
    expect(getChannels(midi)).toHaveLength(16);
    expect(midi.getEvents('portPrefix')).toEqual([]);
  });

  test('17 simultaneous voices give each track a port, and a notice', async () => {
    const midi = await exportMidi(createProject([createChordTrack(9), createChordTrack(8)]));
    expect(midi.getEvents('portPrefix').map((event) => event.port)).toEqual([0, 1]);
    expect(midi.notices).toMatchObject([{ message: expect.stringContaining('own instrument') }]);
  });

  test('a muted voice needs no channel', async () => {
    const voices = [createVoice('1/1', { muted: true }), createVoice('3/2')];
    const project = createProject([
      createChordTrack(15),
      createChordTrack(0, { patch: { voices } }),
    ]);
    expect((await exportMidi(project)).getEvents('portPrefix')).toEqual([]);
  });

  test('tracks that never play together share channels instead of using ports', async () => {
    const project = createProject([createChordTrack(12, { startBeat: 5 }), createChordTrack(12)]);
    const midi = await exportMidi(project);
    expect(midi.getEvents('portPrefix')).toEqual([]);
    expect(getChannels(midi)).not.toContain(9);
  });
});
