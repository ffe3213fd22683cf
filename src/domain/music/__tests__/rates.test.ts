import { parseMidiNote } from '../notes';
import { formatRate, formatVoiceFrequency, isTooHighToHear, parseRate } from '../rates';
import { getRateAtPosition, getRatePosition } from '../rateScale';

test.each([
  [0.25, '0.25 pulses/s'],
  [1, '1 pulse/s'],
  [4, '4 pulses/s'],
  [19.99, '19.9 pulses/s'],
  [20, '20 Hz D#0'],
  [220, '220 Hz A3'],
  [261.63, '261.6 Hz C4'],
])('formats %d Hz as %j', (rateHz, expected) => {
  expect(formatRate(rateHz)).toBe(expected);
});

test('a voice between notes shows its cents', () => {
  expect(formatVoiceFrequency(275)).toBe('C#4 −14¢');
});

test.each([
  [20_001, 48_000, true],
  [19_900, 48_000, false],
  [19_900, 44_100, true],
])('%d Hz at a sample rate of %d is too high to hear: %s', (frequencyHz, sampleRate, expected) => {
  expect(isTooHighToHear(frequencyHz, sampleRate)).toBe(expected);
});

describe('parseRate', () => {
  test('names a comma that could group thousands', () => {
    expect(parseRate('1,000').message).toContain('could mean 1 or 1000');
  });

  test.each([
    ['220', 220],
    ['220 Hz', 220],
    ['2,5', 2.5],
    ['.5', 0.5],
    ['a3', 220],
    ['Bb3', 233.08],
    ['b3', 246.94],
    ['C♯4', 277.18],
    ['120 bpm', 2],
    ['4 pulses/s', 4],
    ['1.5kHz', 1500],
  ])('reads %j as %d Hz', (text, rateHz) => {
    expect(parseRate(text).value).toBeCloseTo(rateHz, 1);
  });

  test.each(['', 'fast', '0', '-4', '2001', 'C9', '4 dB', 'NaN', 'Infinity'])(
    'names the range for %j',
    (text) => {
      expect(parseRate(text).message).toContain('from 0.25 to 2000 Hz');
    },
  );
});

describe('parseMidiNote', () => {
  test.each([
    ['C2', 36],
    ['127', 127],
    ['Auto', undefined],
  ])('reads %j as %s', (text, note) => {
    expect(parseMidiNote(text)).toEqual({ ok: true, value: note });
  });

  test.each(['128', '60.5', 'A9', 'kick'])('refuses %j', (text) => {
    expect(parseMidiNote(text).ok).toBe(false);
  });
});

describe('the rate scale', () => {
  test('spans 0.25 to 2000 Hz', () => {
    expect([getRateAtPosition(0, 0), getRateAtPosition(1, 0)]).toEqual([0.25, 2000]);
  });

  test('gives every octave the same length', () => {
    expect(getRatePosition(4) - getRatePosition(2)).toBeCloseTo(
      getRatePosition(880) - getRatePosition(440),
    );
  });

  test('snaps to a detent within the snap distance', () => {
    expect(getRateAtPosition(getRatePosition(228), 0.01)).toBe(220);
  });
});
