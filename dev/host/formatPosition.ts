import { BEATS_PER_BAR } from '@/constants/limits';

const SIXTEENTHS_PER_BEAT = 4;
/** An event's frame is rounded, so one on a sixteenth can be reported just before it. */
const TOLERANCE_BEATS = 0.001;

/** Returns bar, beat and sixteenth, each from 1: "2.1.3". */
export function formatPosition(beat: number): string {
  const position = beat + TOLERANCE_BEATS;
  const parts = [
    position / BEATS_PER_BAR,
    position % BEATS_PER_BAR,
    (position % 1) * SIXTEENTHS_PER_BEAT,
  ];
  return parts.map((part) => Math.floor(part) + 1).join('.');
}
