import fc from 'fast-check';

import { createGlide, getCurveRateHz, getGlideTargetHz, RateRecorder } from '../rateCurves';

test('a curve is exponential between points and held outside them', () => {
  const curve = createGlide(2, 128);
  expect([-1, 4, 9].map((seconds) => getCurveRateHz(curve, seconds))).toEqual([2, 16, 128]);
});

test.each([
  ['pulse', { min: 0.25, max: 19.99 }, [110, 220]],
  ['tone', { min: 20, max: 2000 }, [2, 4]],
])(
  'a glide from a %s ends whole octaves away, across the threshold',
  (_name, range, [min, max]) => {
    const property = fc.property(fc.double({ ...range, noNaN: true }), (rateHz) => {
      const targetHz = getGlideTargetHz(rateHz);
      expect(targetHz).toBeGreaterThanOrEqual(min - 1e-9);
      expect(targetHz).toBeLessThanOrEqual(max + 1e-9);
      expect(Number.isInteger(Math.log2(targetHz / rateHz))).toBe(true);
    });
    fc.assert(property, { seed: 1 });
  },
);

describe('RateRecorder', () => {
  test('simplifies a steady sweep to its two ends', () => {
    const recorder = new RateRecorder(2);
    for (let frame = 1; frame <= 240; frame++) recorder.moveTo(frame / 60, 2 * 2 ** (frame / 60));
    expect(recorder.createCurve()).toEqual([
      { timeSeconds: 0, rateHz: 2 },
      { timeSeconds: 4, rateHz: 32 },
    ]);
  });

  test('holds the rate until a sudden change', () => {
    const recorder = new RateRecorder(2);
    recorder.moveTo(3, 220);
    expect(getCurveRateHz(recorder.createCurve(), 2.9)).toBe(2);
  });

  test('keeps times strictly increasing when movements share a timestamp', () => {
    const recorder = new RateRecorder(2);
    [220, 1, 880].forEach((rateHz) => recorder.moveTo(0, rateHz));
    expect(new Set(recorder.createCurve().map((point) => point.timeSeconds)).size).toBe(4);
  });

  test('keeps a long, restless recording within 2,000 points', () => {
    const recorder = new RateRecorder(20);
    for (let frame = 1; frame < 30_000; frame++)
      recorder.moveTo(frame / 60, 20 * 2 ** Math.sin(frame / 5));
    expect(recorder.createCurve().length).toBeLessThanOrEqual(2000);
  });

  test('gives no curve when the rate never moved', () => {
    expect(new RateRecorder(2).createCurve()).toBeNull();
  });
});
