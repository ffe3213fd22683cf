import { MAX_TRACK_COUNT } from '@/constants/limits';

import type { EngineClock } from './types';

/** The PULSE_CLOCK_* indices of the C ABI. */
export const CLOCK_INDEX = {
  COMMAND_COUNT: 0,
  IS_PLAYING: 1,
  IS_SILENT: 2,
  SECONDS_UNTIL_AUDIBLE: 3,
  POSITION_SECONDS: 4,
  SAMPLE_RATE: 5,
  FIRST_TRACK: 6,
} as const;

const VALUES_PER_TRACK = 3;

export function decodeClock(values: readonly number[], nowMs: number): EngineClock {
  const getValue = (index: number) => values[index] ?? 0;
  return {
    isPlaying: getValue(CLOCK_INDEX.IS_PLAYING) === 1,
    isSilent: getValue(CLOCK_INDEX.IS_SILENT) === 1,
    audibleAtMs: nowMs + getValue(CLOCK_INDEX.SECONDS_UNTIL_AUDIBLE) * 1000,
    positionSeconds: getValue(CLOCK_INDEX.POSITION_SECONDS),
    sampleRate: getValue(CLOCK_INDEX.SAMPLE_RATE),
    tracks: Array.from({ length: MAX_TRACK_COUNT }, (_, trackIndex) => {
      const offset = CLOCK_INDEX.FIRST_TRACK + trackIndex * VALUES_PER_TRACK;
      return {
        clipKey: getValue(offset),
        basePhase: getValue(offset + 1),
        baseRateHz: getValue(offset + 2),
      };
    }),
  };
}
