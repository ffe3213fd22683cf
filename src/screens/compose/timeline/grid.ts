import { BEATS_PER_BAR } from '@/constants/limits';
import { MIN_CLIP_BEATS } from '@/domain/project/clipTiming';
import type { BeatRange } from '@/domain/project/types';

const MIN_LINE_SPACING = 12;
const MIN_LABEL_SPACING = 48;

function getPowerOfTwoStep(minSpacing: number, pixelsPerBeat: number): number {
  'worklet';
  return 2 ** Math.ceil(Math.log2(minSpacing / pixelsPerBeat));
}

/** The beats between two grid lines, which is also the snap distance. */
export function getGridStep(pixelsPerBeat: number): number {
  'worklet';
  return Math.max(MIN_CLIP_BEATS, getPowerOfTwoStep(MIN_LINE_SPACING, pixelsPerBeat));
}

/** Rounds to the grid; a `step` of 0 leaves the beat as it is. */
export function snapBeat(beat: number, step: number): number {
  'worklet';
  return step === 0 ? beat : Math.round(beat / step) * step;
}

export interface GridLine {
  beat: number;
  /** A bar line that the ruler numbers. */
  isMajor: boolean;
}

export function getGridLines(range: BeatRange, pixelsPerBeat: number): GridLine[] {
  const step = getGridStep(pixelsPerBeat);
  const majorStep = Math.max(BEATS_PER_BAR, getPowerOfTwoStep(MIN_LABEL_SPACING, pixelsPerBeat));
  const firstBeat = Math.max(0, Math.ceil(range.startBeat / step) * step);
  const lines: GridLine[] = [];
  for (let beat = firstBeat; beat < range.endBeat; beat += step) {
    lines.push({ beat, isMajor: beat % majorStep === 0 });
  }
  return lines;
}
