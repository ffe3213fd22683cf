import { parseName, parseNumberInRange, parsePan } from '../parse';

describe('parseNumberInRange', () => {
  const range = { min: -60, max: 0 };

  test.each(['-12', '−12', '–12 dB', ' -12,0db ', '－１２'])('reads %j as −12', (text) => {
    expect(parseNumberInRange(text, range, 'dB')).toEqual({ ok: true, value: -12 });
  });

  test.each(['', '3', '-61', 'loud', '-12 Hz', '1e1', '--3'])('names the range for %j', (text) => {
    expect(parseNumberInRange(text, range, 'dB')).toEqual({
      ok: false,
      message: 'Enter a number from −60 to 0 dB.',
    });
  });

  test('reads a comma as a decimal one when thousands would be out of range', () => {
    expect(parseNumberInRange('1,125', { min: 0.1, max: 8 }).value).toBe(1.125);
  });

  test('refuses a comma that could be a thousands separator', () => {
    expect(parseNumberInRange('1,000', { min: 0, max: 2000 }).ok).toBe(false);
  });
});

describe('parsePan', () => {
  test.each([
    ['C', 0],
    ['L 40', -0.4],
    ['r100', 1],
    ['-0,5', -0.5],
    ['-40', -0.4],
    ['1%', 0.01],
  ])('reads %j as %d', (text, pan) => {
    expect(parsePan(text)).toEqual({ ok: true, value: pan });
  });

  test.each(['L 101', '0.5 dB', 'left'])('refuses %j', (text) => {
    expect(parsePan(text).ok).toBe(false);
  });
});

describe('parseName', () => {
  test('trims and composes accents', () => {
    expect(parseName('  Cafe\u0301 ')).toEqual({ ok: true, value: 'Café' });
  });

  test('counts an emoji as one character', () => {
    expect(parseName('🎹'.repeat(60)).ok).toBe(true);
  });

  test.each(['', ' \n ', 'a'.repeat(61)])('names the limit for %j', (text) => {
    expect(parseName(text)).toEqual({ ok: false, message: 'A name needs 1 to 60 characters.' });
  });
});
