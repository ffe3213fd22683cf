// Version 1 of the project file, as docs/file-formats.md describes it. Each message completes a
// sentence that begins with the field's name.

import * as v from 'valibot';

import {
  GAIN_RANGE_DB,
  MAX_CLIPS_PER_TRACK,
  MAX_DURATION_SECONDS,
  MAX_NAME_LENGTH,
  MAX_RATE_POINT_COUNT,
  MAX_TRACK_COUNT,
  MAX_VOICE_COUNT,
  MIDI_NOTE_RANGE,
  MULTIPLIER_RANGE,
  type NumberRange,
  PAN_RANGE,
  PULSES_PER_BEAT_RANGE,
  RATE_RANGE_HZ,
  RATIO_TERM_RANGE,
  TEMPO_RANGE_BPM,
  VOICE_LEVEL_RANGE_DB,
} from '@/constants/limits';
import { formatNumber } from '@/domain/common/format';
import { isInRange } from '@/domain/common/math';
import { normalizeInput, parseName } from '@/domain/common/parse';
import { REVERB_TYPES, VOICINGS } from '@/domain/patch/types';

export const PROJECT_FILE_FORMAT = 'overpulse-project';
export const PROJECT_FILE_VERSION = 1;

/** Far below anything that the timeline can draw, and above the tolerance of clip edges. */
const MIN_LENGTH_BEATS = 0.001;

function describeRange({ min, max }: NumberRange): string {
  if (max === Infinity) return `of ${formatNumber(min, 3)} or more`;
  return `from ${formatNumber(min, 3)} to ${formatNumber(max, 3)}`;
}

// A number is one `custom` check, not a pipe: a large project holds 400,000 of them.
function defineNumber(range: NumberRange) {
  return v.custom<number>(
    (value) => typeof value === 'number' && Number.isFinite(value) && isInRange(value, range),
    `must be a number ${describeRange(range)}`,
  );
}

function defineInteger(range: NumberRange) {
  return v.custom<number>(
    (value) => typeof value === 'number' && Number.isInteger(value) && isInRange(value, range),
    `must be a whole number ${describeRange(range)}`,
  );
}

function defineChoice<const Options extends readonly string[]>(options: Options) {
  const message = `must be one of ${options.map((name) => `"${name}"`).join(', ')}`;
  return v.pipe(v.string(message), v.transform(normalizeInput), v.picklist(options, message));
}

/** Checks the length before any item, so that an oversized list is refused at once. */
function defineList<Item extends v.GenericSchema>(item: Item, maxCount: number, minCount = 0) {
  return v.pipe(
    v.custom<unknown[]>(Array.isArray, 'must be a list'),
    v.maxLength(maxCount, `can hold at most ${maxCount} entries`),
    v.minLength(minCount, `must hold at least ${minCount} entry`),
    v.array(item),
  );
}

/** Strict, so that a misspelled optional field is reported instead of dropped. */
function defineObject<const Entries extends v.ObjectEntries>(entries: Entries) {
  return v.strictObject(entries, 'must be a group of fields');
}

const NAME_MESSAGE = `must be text of 1 to ${MAX_NAME_LENGTH} characters`;
const nameSchema = v.pipe(
  v.string(NAME_MESSAGE),
  v.rawTransform(({ dataset, addIssue, NEVER }) => {
    const name = parseName(dataset.value);
    if (name.ok) return name.value;
    addIssue({ message: NAME_MESSAGE });
    return NEVER;
  }),
);
const booleanSchema = v.boolean('must be true or false');
const beatSchema = defineNumber({ min: 0, max: Infinity });
const lengthSchema = defineNumber({ min: MIN_LENGTH_BEATS, max: Infinity });

const voiceSchema = defineObject({
  numerator: defineInteger(RATIO_TERM_RANGE),
  denominator: defineInteger(RATIO_TERM_RANGE),
  levelDb: defineNumber(VOICE_LEVEL_RANGE_DB),
  pan: defineNumber(PAN_RANGE),
  muted: booleanSchema,
  midiNote: v.nullish(defineInteger(MIDI_NOTE_RANGE)),
});

const curvePointSchema = defineObject({
  timeSeconds: defineNumber({ min: 0, max: MAX_DURATION_SECONDS }),
  rateHz: defineNumber(RATE_RANGE_HZ),
});

const patchSchema = defineObject({
  name: nameSchema,
  baseRateHz: defineNumber(RATE_RANGE_HZ),
  rateCurve: v.nullish(defineList(curvePointSchema, MAX_RATE_POINT_COUNT)),
  reverbType: defineChoice(REVERB_TYPES),
  reverbMix: defineNumber({ min: 0, max: 1 }),
  voicing: defineChoice(VOICINGS),
  voices: defineList(voiceSchema, MAX_VOICE_COUNT, 1),
});

const clipSchema = defineObject({
  startBeat: beatSchema,
  lengthBeats: lengthSchema,
  fadeInBeats: beatSchema,
  fadeOutBeats: beatSchema,
  gainDb: defineNumber(GAIN_RANGE_DB),
  offsetSeconds: v.nullish(defineNumber({ min: -MAX_DURATION_SECONDS, max: MAX_DURATION_SECONDS })),
  pulsesPerBeat: v.nullish(defineNumber(PULSES_PER_BEAT_RANGE)),
  patch: patchSchema,
});

const trackSchema = defineObject({
  name: nameSchema,
  volumeDb: defineNumber(GAIN_RANGE_DB),
  pan: defineNumber(PAN_RANGE),
  mute: booleanSchema,
  solo: booleanSchema,
  clips: defineList(clipSchema, MAX_CLIPS_PER_TRACK),
});

const ratePointSchema = defineObject({
  beat: beatSchema,
  multiplier: defineNumber(MULTIPLIER_RANGE),
});

/** What every version starts with. */
export const headerSchema = v.object({
  format: v.literal(PROJECT_FILE_FORMAT),
  version: v.optional(v.unknown()),
});

export const projectFileSchema = defineObject({
  format: v.literal(PROJECT_FILE_FORMAT),
  version: v.literal(PROJECT_FILE_VERSION, `must be ${PROJECT_FILE_VERSION}`),
  name: nameSchema,
  tempoBpm: defineNumber(TEMPO_RANGE_BPM),
  lengthBeats: lengthSchema,
  ratePoints: defineList(ratePointSchema, MAX_RATE_POINT_COUNT),
  tracks: defineList(trackSchema, MAX_TRACK_COUNT),
});

export type ProjectFile = v.InferOutput<typeof projectFileSchema>;
export type FileTrack = v.InferOutput<typeof trackSchema>;
export type FileClip = v.InferOutput<typeof clipSchema>;
export type FilePatch = v.InferOutput<typeof patchSchema>;
