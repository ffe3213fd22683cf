import fc from 'fast-check';

import { CHORDS } from '../../music/chords';
import { formatRatio, getRatioValue } from '../../music/ratios';
import { addVoice, applyChord, removeVoice, setBaseRate, setVoicing, updateVoice } from '../edits';
import { createDefaultPatch, createVoice } from '../patches';

const createChordPatch = (name) =>
  applyChord(
    createDefaultPatch(),
    CHORDS.find((chord) => chord.name === name),
  );
const getRatios = (patch) => patch.voices.map(formatRatio).join(' ');
const addVoices = (count) => Array.from({ length: count }).reduce(addVoice, createDefaultPatch());

test.each([
  ['Octave', '1/1 2/1'],
  ['Fifth', '2/2 3/2'],
  ['Fourth', '3/3 4/3'],
  ['Major', '4/4 5/4 6/4'],
  ['Minor', '10/10 12/10 15/10'],
  ['Dominant 7', '4/4 5/4 6/4 7/4'],
  ['Dominant 13', '4/4 5/4 6/4 7/4 9/4 11/4 13/4'],
])('%s is %s', (name, expected) => {
  expect(getRatios(createChordPatch(name))).toBe(expected);
});

describe('voicing', () => {
  test('open raises every second voice an octave', () => {
    expect(getRatios(setVoicing(createChordPatch('Dominant 7'), 'open').value)).toBe(
      '4/4 10/4 6/4 14/4',
    );
  });

  test('a chord chosen in open voicing is open', () => {
    const openPatch = setVoicing(createDefaultPatch(), 'open').value;
    expect(getRatios(applyChord(openPatch, CHORDS[3]))).toBe('4/4 10/4 6/4');
  });

  test('closing an opened patch restores every ratio as typed', () => {
    const term = fc.integer({ min: 1, max: 64 });
    const ratios = fc.array(fc.record({ numerator: term, denominator: term }), {
      minLength: 1,
      maxLength: 4,
    });
    const property = fc.property(ratios, (voiceRatios) => {
      const opened = setVoicing(
        { ...createDefaultPatch(), voices: voiceRatios.map(createVoice) },
        'open',
      );
      fc.pre(opened.ok);
      const closed = setVoicing(opened.value, 'close').value;
      expect(closed.voices.map(formatRatio)).toEqual(voiceRatios.map(formatRatio));
    });
    fc.assert(property, { seed: 1 });
  });

  test('removing the root of an open chord leaves no voice to be lowered by mistake', () => {
    const openPatch = setVoicing(createChordPatch('Major'), 'open').value;
    const patch = removeVoice(openPatch, openPatch.voices[0].id);
    expect(getRatios(setVoicing(patch, 'close').value)).toBe('10/4 6/4');
  });

  test('names the voice that cannot rise within 1–64', () => {
    const patch = createChordPatch('Fifth');
    const highPatch = updateVoice(patch, patch.voices[1].id, { numerator: 63, denominator: 1 });
    expect(setVoicing(highPatch, 'open').message).toContain('Voice 2');
  });
});

describe('voices', () => {
  test('no more than 16 can be added', () => {
    expect(addVoices(20).voices).toHaveLength(16);
  });

  test('each added voice has a new pitch', () => {
    expect(new Set(addVoices(15).voices.map(getRatioValue)).size).toBe(16);
  });

  test('the last one cannot be removed', () => {
    const patch = createDefaultPatch();
    expect(removeVoice(patch, patch.voices[0].id)).toBe(patch);
  });
});

describe('the name', () => {
  test('follows the chord', () => {
    expect(createChordPatch('Minor').name).toBe('Minor');
  });

  test('stays once the user has chosen it', () => {
    expect(applyChord({ ...createDefaultPatch(), name: 'Bells' }, CHORDS[0]).name).toBe('Bells');
  });
});

test('setting the rate removes the rate curve', () => {
  const patch = { ...createDefaultPatch(), rateCurve: [{ timeSeconds: 0, rateHz: 9 }] };
  expect(setBaseRate(patch, 2)).not.toHaveProperty('rateCurve');
});

test('choosing the same chord again changes nothing', () => {
  const patch = createChordPatch('Octave');
  expect(applyChord(patch, CHORDS[0])).toBe(patch);
});

test('setting a voice to its own value changes nothing', () => {
  const patch = createDefaultPatch();
  expect(updateVoice(patch, patch.voices[0].id, { pan: 0 })).toBe(patch);
});
