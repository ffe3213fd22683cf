// The rules that keep clips apart and fades inside them. They are worklets, so that a drag's
// preview on the UI thread and the edit that ends it give the same result.

import { clamp } from '../common/math';
import { findPartitionIndex } from './search';
import type { BeatRange, Clip } from './types';

/** Edits produce multiples of this power of two, whose sums are exact in floating point. */
export const BEAT_RESOLUTION = 1 / 512;
export const MIN_CLIP_BEATS = 1 / 4;

export type ClipTiming = Pick<Clip, 'startBeat' | 'lengthBeats' | 'fadeInBeats' | 'fadeOutBeats'>;

export const CLIP_HANDLES = ['start', 'end', 'fadeIn', 'fadeOut'] as const;
export type ClipHandle = (typeof CLIP_HANDLES)[number];

export function quantizeBeat(beat: number): number {
  'worklet';
  return Math.round(beat / BEAT_RESOLUTION) * BEAT_RESOLUTION + 0;
}

function quantizeBeatDown(beat: number): number {
  'worklet';
  return Math.floor(beat / BEAT_RESOLUTION) * BEAT_RESOLUTION;
}

/** The beat at which `handle` sits. */
export function getHandleBeat(clip: ClipTiming, handle: ClipHandle): number {
  'worklet';
  if (handle === 'start') return clip.startBeat;
  if (handle === 'fadeIn') return clip.startBeat + clip.fadeInBeats;
  const endBeat = clip.startBeat + clip.lengthBeats;
  return handle === 'end' ? endBeat : endBeat - clip.fadeOutBeats;
}

/** The half-open range of indices of the `clips` that intersect `range`. */
export function findClipIndexRange(
  clips: readonly ClipTiming[],
  range: BeatRange,
): [first: number, end: number] {
  'worklet';
  return [
    findPartitionIndex(clips, (clip) => getHandleBeat(clip, 'end') > range.startBeat),
    findPartitionIndex(clips, (clip) => clip.startBeat >= range.endBeat),
  ];
}

/** The start nearest to `startBeat` at which `lengthBeats` fit between `clips`; null if none. */
export function findNearestFreeBeat(
  clips: readonly ClipTiming[],
  startBeat: number,
  lengthBeats: number,
  maxBeat: number,
): number | null {
  'worklet';
  let nearestBeat: number | null = null;
  let gapStartBeat = 0;
  for (let index = 0; index <= clips.length; index++) {
    const next = clips[index];
    const latestBeat = (next ? next.startBeat : maxBeat) - lengthBeats;
    if (latestBeat >= gapStartBeat) {
      const beat = clamp(quantizeBeat(startBeat), { min: gapStartBeat, max: latestBeat });
      const isNearer =
        nearestBeat === null || Math.abs(beat - startBeat) <= Math.abs(nearestBeat - startBeat);
      if (isNearer) nearestBeat = beat;
    }
    if (next) gapStartBeat = getHandleBeat(next, 'end');
  }
  return nearestBeat;
}

/** The span that the clip at `clipIndex` can fill without overlapping a neighbour. */
export function getTrimBounds(
  clips: readonly ClipTiming[],
  clipIndex: number,
  maxBeat: number,
): BeatRange {
  'worklet';
  const previous = clips[clipIndex - 1];
  return {
    startBeat: previous ? getHandleBeat(previous, 'end') : 0,
    endBeat: clips[clipIndex + 1]?.startBeat ?? maxBeat,
  };
}

/** Scales both fades if they no longer fit. */
function resizeTiming(clip: ClipTiming, startBeat: number, endBeat: number): ClipTiming {
  'worklet';
  const lengthBeats = endBeat - startBeat;
  const totalFadeBeats = clip.fadeInBeats + clip.fadeOutBeats;
  const fitFade = (beats: number) =>
    totalFadeBeats > lengthBeats ? quantizeBeatDown((beats * lengthBeats) / totalFadeBeats) : beats;
  return {
    startBeat,
    lengthBeats,
    fadeInBeats: fitFade(clip.fadeInBeats),
    fadeOutBeats: fitFade(clip.fadeOutBeats),
  };
}

/** Moves `handle` as near to `requestedBeat` as `bounds` and the other handles allow. */
export function moveHandle(
  clip: ClipTiming,
  handle: ClipHandle,
  requestedBeat: number,
  bounds: BeatRange,
): ClipTiming {
  'worklet';
  const { startBeat, lengthBeats, fadeInBeats, fadeOutBeats } = clip;
  const beat = quantizeBeat(requestedBeat);
  const endBeat = startBeat + lengthBeats;
  // An imported clip may already be shorter than the minimum.
  const minBeats = Math.min(MIN_CLIP_BEATS, lengthBeats);
  const limitFade = (beats: number, otherFadeBeats: number) =>
    quantizeBeatDown(Math.max(0, Math.min(beats, lengthBeats - otherFadeBeats)));

  switch (handle) {
    case 'start': {
      const range = { min: bounds.startBeat, max: endBeat - minBeats };
      return resizeTiming(clip, clamp(beat, range), endBeat);
    }
    case 'end': {
      const range = { min: startBeat + minBeats, max: bounds.endBeat };
      return resizeTiming(clip, startBeat, clamp(beat, range));
    }
    case 'fadeIn': {
      const beats = limitFade(beat - startBeat, fadeOutBeats);
      return { startBeat, lengthBeats, fadeInBeats: beats, fadeOutBeats };
    }
    case 'fadeOut': {
      const beats = limitFade(endBeat - beat, fadeInBeats);
      return { startBeat, lengthBeats, fadeInBeats, fadeOutBeats: beats };
    }
  }
}
