import type { Clip, Track } from './types';

/** Clip edges closer than this count as touching. */
export const BEAT_EPSILON = 1e-6;

/** Where a clip is heard. In a crossfade this extends past the stored clip. */
export interface ClipEnvelope {
  fadeInStartBeat: number;
  fadeInEndBeat: number;
  fadeOutStartBeat: number;
  fadeOutEndBeat: number;
}

export function getClipEndBeat(clip: Clip): number {
  return clip.startBeat + clip.lengthBeats;
}

/** If any track is soloed, only soloed tracks sound. Mute overrides solo. */
export function isTrackAudible(track: Track, tracks: readonly Track[]): boolean {
  return !track.mute && (track.solo || !tracks.some((other) => other.solo));
}

export function hasCrossfade(first: Clip, second: Clip): boolean {
  const areTouching = Math.abs(second.startBeat - getClipEndBeat(first)) < BEAT_EPSILON;
  return areTouching && first.fadeOutBeats > 0 && second.fadeInBeats > 0;
}

/** `previous` and `next` are the clip's neighbours on its track. */
export function getClipEnvelope(clip: Clip, previous?: Clip, next?: Clip): ClipEnvelope {
  const endBeat = getClipEndBeat(clip);
  const leadBeats = previous && hasCrossfade(previous, clip) ? previous.fadeOutBeats : 0;
  const trailBeats = next && hasCrossfade(clip, next) ? next.fadeInBeats : 0;
  const fadeInEndBeat = clip.startBeat + clip.fadeInBeats;
  return {
    fadeInStartBeat: clip.startBeat - leadBeats,
    fadeInEndBeat,
    fadeOutStartBeat: Math.max(fadeInEndBeat, endBeat - clip.fadeOutBeats),
    fadeOutEndBeat: endBeat + trailBeats,
  };
}
