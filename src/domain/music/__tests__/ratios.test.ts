import { getIntervalName } from '../intervals';
import { getCommonCycle, parseRatio } from '../ratios';
import {
  getFlashDotIndex,
  getFlashIntensity,
  getHandOpacity,
  getRingCycles,
  getToneBlend,
} from '../rings';

const createRatios = (...texts) => texts.map((text) => parseRatio(text).value);

describe('parseRatio', () => {
  test.each(['6/4', '6:4', ' 6 / 4 ', '６／４'])('reads %j unreduced', (text) => {
    expect(parseRatio(text).value).toEqual({ numerator: 6, denominator: 4 });
  });

  test('reads a whole number as that many over one', () => {
    expect(parseRatio('3').value).toEqual({ numerator: 3, denominator: 1 });
  });

  test.each(['', '0/1', '65/1', '3/0', '1.5', '3/2/1', '-3/2'])(
    'names the range for %j',
    (text) => {
      expect(parseRatio(text).message).toContain('from 1 to 64');
    },
  );
});

test.each([
  ['6/4', 'Fifth'],
  ['2/3', 'Fifth down'],
  ['5/1', 'Harmonic 5'],
  ['14/4', 'Harmonic 7th +1\u00a0oct'],
  ['64/63', '+27¢'],
])('names %s %j', (text, expected) => {
  expect(getIntervalName(parseRatio(text).value)).toBe(expected);
});

test('a major chord coincides after four base cycles', () => {
  expect(getCommonCycle(createRatios('4/4', '5/4', '6/4'))).toEqual({
    baseCycleCount: 4,
    pulseCounts: [4, 5, 6],
  });
});

describe('rings', () => {
  const cycle = { dotCount: 3, baseCycleCount: 2 };

  test('each ring turns on its own when the common cycle needs over 64 dots', () => {
    expect(getRingCycles(createRatios('11/7', '13/9'))).toEqual([
      { dotCount: 11, baseCycleCount: 7 },
      { dotCount: 13, baseCycleCount: 9 },
    ]);
  });

  test('the dot of an onset flashes at full intensity', () => {
    expect(getFlashDotIndex(cycle, 2 + 4 / 3)).toBe(2);
    expect(getFlashIntensity(cycle, 2 + 4 / 3, 2)).toBeCloseTo(1);
  });

  test('a flash has faded before the next onset', () => {
    expect(getFlashIntensity(cycle, 0.66, 2)).toBeLessThan(0.01);
  });

  test('nothing flashes before the first onset is heard', () => {
    expect(getFlashIntensity(cycle, -0.6, 2)).toBe(0);
  });

  test('a ring is steady from exactly 20 Hz', () => {
    expect([4, 19.99, 20].map((frequencyHz) => getToneBlend(frequencyHz) === 1)).toEqual([
      false,
      false,
      true,
    ]);
  });

  test('the hand fades out above two turns per second', () => {
    expect([2, 2.5, 3].map(getHandOpacity)).toEqual([1, 0.5, 0]);
  });
});
