import { clamp } from '@/domain/common/math';
import type { BeatRange } from '@/domain/project/types';

// Fractions of the visible width.
const ANCHOR_FRACTION = 0.6;
const MARGIN_FRACTION = 0.06;
const MAX_FRAME_STEP_FRACTION = 0.1;

interface View {
  scrollBeat: number;
  visibleBeats: number;
}

interface FollowOptions {
  loop: BeatRange | null;
  lengthBeats: number;
  /** Turns pages instead of scrolling continuously. */
  isPaging: boolean;
}

/** Between two clock readings the extrapolated position can lie outside the loop that plays. */
export function wrapIntoLoop(beat: number, loop: BeatRange | null): number {
  'worklet';
  if (!loop) return beat;
  if (beat < loop.endBeat) return Math.max(beat, loop.startBeat);
  return loop.startBeat + ((beat - loop.startBeat) % (loop.endBeat - loop.startBeat));
}

/** The scroll position of the next frame. A loop or an ending that fits the view holds it still. */
export function getFollowScrollBeat(view: View, beat: number, options: FollowOptions): number {
  'worklet';
  const { scrollBeat, visibleBeats } = view;
  const { loop, lengthBeats, isPaging } = options;
  const marginBeats = visibleBeats * MARGIN_FRACTION;
  const lastScrollBeat = (loop?.endBeat ?? lengthBeats) + marginBeats - visibleBeats;

  if (loop && lastScrollBeat <= loop.startBeat) {
    return clamp(scrollBeat, { min: lastScrollBeat, max: loop.startBeat });
  }
  if (beat < scrollBeat || beat > scrollBeat + visibleBeats) {
    return Math.min(beat - marginBeats, lastScrollBeat);
  }
  if (isPaging) return scrollBeat;
  const targetBeat = Math.min(beat - visibleBeats * ANCHOR_FRACTION, lastScrollBeat);
  const maxBeat = scrollBeat + visibleBeats * MAX_FRAME_STEP_FRACTION;
  return clamp(targetBeat, { min: scrollBeat, max: maxBeat });
}
