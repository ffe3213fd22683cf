export const REVERB_TYPES = ['off', 'room', 'hall', 'shimmer'] as const;
export type ReverbType = (typeof REVERB_TYPES)[number];

export const VOICINGS = ['close', 'open'] as const;
export type Voicing = (typeof VOICINGS)[number];

export interface Ratio {
  numerator: number;
  denominator: number;
}

export interface Voice extends Ratio {
  /** Unique within its patch. */
  id: string;
  levelDb: number;
  pan: number;
  muted: boolean;
  /** Overrides the note that rhythmic MIDI derives from the ratio. */
  midiNote?: number;
}

export interface RateCurvePoint {
  timeSeconds: number;
  rateHz: number;
}

export interface Patch {
  id: string;
  name: string;
  baseRateHz: number;
  /**
   * Replaces `baseRateHz` when present. Never empty; times increase strictly. Interpolated
   * exponentially and held at both ends.
   */
  rateCurve?: RateCurvePoint[];
  voices: Voice[];
  reverbType: ReverbType;
  reverbMix: number;
  voicing: Voicing;
  /** Milliseconds since the Unix epoch. */
  createdAt: number;
}

/** A patch without identity, as bundled content and files hold it. */
export type PatchDefinition = Omit<Patch, 'id' | 'createdAt' | 'voices'> & {
  voices: Omit<Voice, 'id'>[];
};

/** A draft is unsaved Lab work that was set aside when another patch was loaded. */
export type LibraryKind = 'preset' | 'savedClip' | 'draft';
