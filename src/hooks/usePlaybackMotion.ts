import { type SharedValue, useDerivedValue } from 'react-native-reanimated';

import { createRequiredContext } from '@/store/createStoreContext';
import type { PlaybackClock } from '@/store/playback/types';

export interface AnimationClock {
  /** The latest reading; null while nothing plays. */
  reading: SharedValue<PlaybackClock | null>;
  /** `Date.now()` at each display frame while something plays. */
  nowMs: SharedValue<number>;
}

/** The state of a patch as it is heard in the current display frame. */
export interface PatchMotion {
  basePhase: number;
  baseRateHz: number;
}

const [AnimationClockContext, useAnimationClock] =
  createRequiredContext<AnimationClock>('AnimationClock');
export { AnimationClockContext };

/**
 * Follows a playing patch on the UI thread; null while `sourceId` is null or does not play.
 * `clipKey` selects a clip of a playing project.
 */
export function usePatchMotion(
  sourceId: string | null,
  clipKey = 0,
): Readonly<SharedValue<PatchMotion | null>> {
  const { reading, nowMs } = useAnimationClock();
  return useDerivedValue(() => {
    const clock = reading.get();
    if (!clock || clock.sourceId !== sourceId) return null;
    const track = clock.tracks.find((candidate) => candidate.clipKey === clipKey);
    if (!track) return null;
    const elapsedSeconds = (nowMs.get() - clock.audibleAtMs) / 1000;
    const { basePhase, baseRateHz } = track;
    return { basePhase: basePhase + baseRateHz * elapsedSeconds, baseRateHz };
  });
}

/** The audible position of a playing source on the UI thread; null while it does not play. */
export function usePlayheadSeconds(sourceId: string | null): Readonly<SharedValue<number | null>> {
  const { reading, nowMs } = useAnimationClock();
  return useDerivedValue(() => {
    const clock = reading.get();
    if (!clock || clock.sourceId !== sourceId) return null;
    return Math.max(0, clock.positionSeconds + (nowMs.get() - clock.audibleAtMs) / 1000);
  });
}
