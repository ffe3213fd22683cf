import { type ReactNode, useEffect } from 'react';
import { useFrameCallback, useSharedValue } from 'react-native-reanimated';

import { AnimationClockContext } from '@/hooks/usePlaybackMotion';
import type { ClockFeed, PlaybackClock } from '@/store/playback/types';

interface AnimationClockProviderProps {
  feed: ClockFeed;
  children: ReactNode;
}

/** Copies the engine's clock to the UI thread, where animations extrapolate from it. */
export function AnimationClockProvider({ feed, children }: AnimationClockProviderProps) {
  const reading = useSharedValue<PlaybackClock | null>(null);
  const nowMs = useSharedValue(0);
  const { setActive } = useFrameCallback(() => nowMs.set(Date.now()), false);

  useEffect(() => {
    let isActive = false;
    return feed.subscribe((clock) => {
      if (isActive !== (clock !== null)) {
        isActive = clock !== null;
        nowMs.set(Date.now());
        setActive(isActive);
      }
      reading.set(clock);
    });
  }, [feed, nowMs, reading, setActive]);

  return <AnimationClockContext value={{ reading, nowMs }}>{children}</AnimationClockContext>;
}
