import fc from 'fast-check';

import { TrackEncoder } from '../midi/TrackEncoder';
import { createFileHeader } from '../midi/standardMidiFile';
import { exportMidi, readMidi } from './exportAndRead';
import { createClip, createProject, createTrack, createVoices } from './projectFixtures';

const clipTemplates = fc.record({
  gapBeats: fc.constantFrom(0, 0, 0.001, 1, 3),
  lengthBeats: fc.constantFrom(0.25, 1, 1.0002, 2),
  hasFades: fc.boolean(),
  voiceCount: fc.integer({ min: 1, max: 9 }),
  rates: fc.array(fc.constantFrom(2, 12, 19.9, 220), { minLength: 1, maxLength: 2 }),
});

function createTrackFromTemplates(templates) {
  let endBeat = 0;
  const clips = templates.map(({ gapBeats, lengthBeats, hasFades, voiceCount, rates }) => {
    const startBeat = endBeat + gapBeats;
    endBeat = startBeat + lengthBeats;
    const fadeBeats = hasFades ? lengthBeats / 2 : 0;
    const rateCurve = rates.map((rateHz, timeSeconds) => ({ timeSeconds, rateHz }));
    const patch = { rateCurve, voices: createVoices(voiceCount) };
    return createClip({
      startBeat,
      lengthBeats,
      fadeInBeats: fadeBeats,
      fadeOutBeats: fadeBeats,
      patch,
    });
  });
  return createTrack(clips);
}

/** The notes of each port and channel, in the order in which a player sends them. */
function groupNotesByChannel(tracks) {
  const groups = new Map();
  for (const track of tracks) {
    const port = track.find((event) => event.type === 'portPrefix')?.port;
    for (const event of track.filter((other) => 'noteNumber' in other)) {
      const key = `${port}:${event.channel}`;
      if (!groups.has(key)) groups.set(key, []);
      groups.get(key).push(event);
    }
  }
  return [...groups.values()].map((events) => events.sort((a, b) => a.tick - b.tick));
}

function isCompleteNote(noteOn, noteOff) {
  return (
    noteOn.type === 'noteOn' &&
    noteOff?.type === 'noteOff' &&
    noteOff.noteNumber === noteOn.noteNumber &&
    noteOff.tick > noteOn.tick
  );
}

test('on every channel, each note lasts a tick or more and ends before the next begins', async () => {
  const trackTemplates = fc.array(clipTemplates, { minLength: 1, maxLength: 4 });
  await fc.assert(
    fc.asyncProperty(
      fc.array(trackTemplates, { minLength: 1, maxLength: 4 }),
      fc.constantFrom(20, 120, 300),
      async (templates, tempoBpm) => {
        const project = createProject(templates.map(createTrackFromTemplates), { tempoBpm });
        const { tracks } = await exportMidi(project);
        const brokenNotes = groupNotesByChannel(tracks).flatMap((events) =>
          events.filter(
            (event, index) => index % 2 === 0 && !isCompleteNote(event, events[index + 1]),
          ),
        );
        expect(brokenNotes).toEqual([]);
      },
    ),
    { seed: 1, numRuns: 60 },
  );
});

function encodeTrack(messages) {
  const encoder = new TrackEncoder([]);
  for (const message of messages) encoder.addMessage(...message);
  return readMidi(Buffer.concat([createFileHeader(1), ...encoder.finish(0)])).events.slice(0, -1);
}

test.each([0, 127, 128, 16_383, 16_384, 2_097_151, 2_097_152, 34_560_000])(
  'a delta time of %d ticks is read back',
  (tick) => {
    expect(encodeTrack([[tick, 0x90, 60, 100]])).toMatchObject([{ tick, noteNumber: 60 }]);
  },
);

test('a late note-off delays its own channel by a tick, and no other', () => {
  const events = encodeTrack([
    [10, 0x90, 60, 100],
    [10, 0x80, 60, 64],
    [10, 0x90, 60, 100],
    [10, 0x91, 67, 100],
    [50, 0x80, 60, 64],
  ]);
  expect(events.map(({ tick, channel, type }) => [tick, channel, type])).toEqual([
    [10, 0, 'noteOn'],
    [10, 1, 'noteOn'],
    [11, 0, 'noteOff'],
    [11, 0, 'noteOn'],
    [50, 0, 'noteOff'],
  ]);
});
