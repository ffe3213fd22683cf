import type { EngineClock, EngineContent } from '@/audio/types';

/** What the transport plays: the Lab, a project, a preview or a Learn example. */
export interface PlaybackSource {
  /** Stable across edits, such as `lab` or `project:<id>`. */
  id: string;
  title: string;
  /** The transport's second line, such as "Learn • Module 3". A project shows its position instead. */
  subtitle: string;
  content: EngineContent;
}

/** A reading of the engine's clock while a source plays. */
export interface PlaybackClock extends Pick<
  EngineClock,
  'audibleAtMs' | 'positionSeconds' | 'sampleRate' | 'tracks'
> {
  sourceId: string;
}

/** Publishes about ten readings a second while something plays, and null when it stops. */
export interface ClockFeed {
  subscribe(listener: (clock: PlaybackClock | null) => void): () => void;
}
