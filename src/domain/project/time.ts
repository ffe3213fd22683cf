import { BEATS_PER_BAR } from '@/constants/limits';

export function convertBeatsToSeconds(beats: number, tempoBpm: number): number {
  'worklet';
  return (beats * 60) / tempoBpm;
}

export function convertSecondsToBeats(seconds: number, tempoBpm: number): number {
  'worklet';
  return (seconds * tempoBpm) / 60;
}

/** "Bar 3, beat 2"; both count from 1. */
export function formatBarAndBeat(beat: number): string {
  const wholeBeat = Math.floor(beat + 1e-6);
  return `Bar ${Math.floor(wholeBeat / BEATS_PER_BAR) + 1}, beat ${(wholeBeat % BEATS_PER_BAR) + 1}`;
}
