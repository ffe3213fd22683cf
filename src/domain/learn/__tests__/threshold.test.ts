import { getSweepPosition, getSweepRateHz, SWEEP_DURATION_SECONDS } from '../threshold';

test.each([
  [0, 8],
  [SWEEP_DURATION_SECONDS / 2, 28],
  [SWEEP_DURATION_SECONDS + 10, 100],
])('%d s into the sweep the rate is %d Hz', (positionSeconds, expectedRateHz) => {
  expect(getSweepRateHz(positionSeconds)).toBe(expectedRateHz);
});

test('equal ratios are equally far apart on the scale', () => {
  expect(getSweepPosition(16) - getSweepPosition(8)).toBeCloseTo(
    getSweepPosition(100) - getSweepPosition(50),
  );
});
