import type { Patch } from '../patch/types';

export interface Clip {
  id: string;
  startBeat: number;
  lengthBeats: number;
  fadeInBeats: number;
  fadeOutBeats: number;
  gainDb: number;
  /** The patch's time at the clip's start. */
  offsetSeconds: number;
  /** Present when the clip follows the tempo: the base rate is tempo / 60 × this. */
  pulsesPerBeat?: number;
  /** Owned by this clip alone. */
  patch: Patch;
}

export interface Track {
  id: string;
  name: string;
  volumeDb: number;
  pan: number;
  mute: boolean;
  solo: boolean;
  /** Sorted by `startBeat`, without overlaps. */
  clips: Clip[];
}

export interface RatePoint {
  id: string;
  beat: number;
  multiplier: number;
}

export interface Project {
  id: string;
  name: string;
  tempoBpm: number;
  lengthBeats: number;
  followPlayhead: boolean;
  /** A track's index is its position here. */
  tracks: Track[];
  /** Sorted by `beat`; no two share one. */
  ratePoints: RatePoint[];
  /** Milliseconds since the Unix epoch. */
  createdAt: number;
  updatedAt: number;
}

export interface BeatRange {
  startBeat: number;
  endBeat: number;
}
