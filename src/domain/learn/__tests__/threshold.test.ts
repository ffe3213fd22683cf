import { getSweepPosition, SWEEP_PATCH } from '../threshold';

test('the scale spans the sweep', () => {
  expect(SWEEP_PATCH.rateCurve.map(({ rateHz }) => getSweepPosition(rateHz))).toEqual([0, 1]);
});

test('equal ratios are equally far apart on the scale', () => {
  expect(getSweepPosition(16) - getSweepPosition(8)).toBeCloseTo(
    getSweepPosition(100) - getSweepPosition(50),
  );
});
