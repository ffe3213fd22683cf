import { BEATS_PER_BAR } from '@/constants/limits';

const SIXTEENTHS_PER_BEAT = 4;

/** Returns bar, beat and sixteenth, each from 1: "2.1.3". */
export function formatPosition(beat: number): string {
  const parts = [beat / BEATS_PER_BAR, beat % BEATS_PER_BAR, (beat % 1) * SIXTEENTHS_PER_BEAT];
  return parts.map((part) => Math.floor(part) + 1).join('.');
}
