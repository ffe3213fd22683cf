export interface NumberRange {
  min: number;
  max: number;
}

export const RATE_RANGE_HZ: NumberRange = { min: 0.25, max: 2000 };
export const RATIO_TERM_RANGE: NumberRange = { min: 1, max: 64 };
export const VOICE_LEVEL_RANGE_DB: NumberRange = { min: -60, max: 0 };
export const PAN_RANGE: NumberRange = { min: -1, max: 1 };
export const MIDI_NOTE_RANGE: NumberRange = { min: 0, max: 127 };
/** Applies to a track's volume and to a clip's gain. */
export const GAIN_RANGE_DB: NumberRange = { min: -60, max: 6 };
export const TEMPO_RANGE_BPM: NumberRange = { min: 20, max: 300 };
export const MULTIPLIER_RANGE: NumberRange = { min: 0.1, max: 8 };
export const PULSES_PER_BEAT_RANGE: NumberRange = { min: 1 / 8, max: 32 };

/** A rate at or above this is a tone; below it, pulses. */
export const TONE_THRESHOLD_HZ = 20;
export const MAX_AUDIBLE_HZ = 20_000;
/** A voice above this fraction of the sample rate fades out. */
export const MAX_AUDIBLE_SAMPLE_RATE_FRACTION = 0.45;

export const DEFAULT_LEVEL_DB = -6;
export const BEATS_PER_BAR = 4;
export const MIDI_CHANNEL_COUNT = 16;

export const MAX_VOICE_COUNT = 16;
export const MAX_TRACK_COUNT = 8;
export const MAX_CLIPS_PER_TRACK = 500;
export const MAX_DURATION_SECONDS = 2 * 60 * 60;
/** Applies to a project's rate lane and to one rate curve. */
export const MAX_RATE_POINT_COUNT = 2000;
export const MAX_CURVE_POINTS_PER_PROJECT = 50_000;
export const MAX_PROJECT_FILE_BYTES = 32 * 1024 * 1024;
export const MAX_NAME_LENGTH = 60;
