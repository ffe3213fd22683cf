/** The values that the rate control offers when it follows a tempo. */
const GRID_VALUES = [
  1 / 8,
  1 / 4,
  1 / 3,
  1 / 2,
  2 / 3,
  1,
  1.5,
  2,
  3,
  4,
  5,
  6,
  7,
  8,
  12,
  16,
  24,
  32,
];

export function getSyncedRateHz(pulsesPerBeat: number, tempoBpm: number): number {
  return (pulsesPerBeat * tempoBpm) / 60;
}

/** The grid value whose rate is nearest to `rateHz`, by ratio. */
export function getNearestPulsesPerBeat(rateHz: number, tempoBpm: number): number {
  const getDistance = (value: number) =>
    Math.abs(Math.log(getSyncedRateHz(value, tempoBpm) / rateHz));
  return GRID_VALUES.reduce((nearest, value) =>
    getDistance(value) < getDistance(nearest) ? value : nearest,
  );
}

/** The next grid value above or below `pulsesPerBeat`; the same value at the end of the grid. */
export function stepPulsesPerBeat(pulsesPerBeat: number, direction: 1 | -1): number {
  const candidates = GRID_VALUES.filter((value) => Math.sign(value - pulsesPerBeat) === direction);
  return (direction === 1 ? candidates[0] : candidates.at(-1)) ?? pulsesPerBeat;
}
