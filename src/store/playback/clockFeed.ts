import type { ClockFeed, PlaybackClock } from './types';

/** How often the engine's clock is read. Animations extrapolate between readings. */
export const CLOCK_POLL_INTERVAL_MS = 100;

export interface ClockPublisher extends ClockFeed {
  publish(clock: PlaybackClock | null): void;
}

/** Readings bypass the stores, so that they cause no React render. */
export function createClockPublisher(): ClockPublisher {
  const listeners = new Set<(clock: PlaybackClock | null) => void>();
  return {
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    publish(clock) {
      listeners.forEach((listener) => listener(clock));
    },
  };
}
