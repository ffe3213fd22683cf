import { readFileSync } from 'node:fs';
import path from 'node:path';

import * as limits from '@/constants/limits';

import { CLOCK_INDEX } from '../clock';
import { MIDI_MODES, RENDER_CONTENTS } from '../types';

/** Returns the `name = number` definitions of a C++ header. */
function readConstants(headerPath) {
  const source = readFileSync(
    path.join(__dirname, '../../../modules/pulse-engine/cpp', headerPath),
    'utf8',
  );
  const matches = [...source.matchAll(/(\w+) = (-?[\d.]+)[;,]/g)];
  return Object.fromEntries(matches.map(([, name, value]) => [name, Number(value)]));
}

const engineLimits = readConstants('model/limits.h');
const abiConstants = readConstants('include/pulse_engine.h');
const toMacroCase = (name) => name.replace(/[A-Z]/g, '_$&').toUpperCase();

test.each([
  ['RateHz', limits.RATE_RANGE_HZ],
  ['RatioTerm', limits.RATIO_TERM_RANGE],
  ['VoiceLevelDb', limits.VOICE_LEVEL_RANGE_DB],
  ['Pan', limits.PAN_RANGE],
  ['MidiNote', limits.MIDI_NOTE_RANGE],
  ['GainDb', limits.GAIN_RANGE_DB],
  ['TempoBpm', limits.TEMPO_RANGE_BPM],
  ['Multiplier', limits.MULTIPLIER_RANGE],
  ['PulsesPerBeat', limits.PULSES_PER_BEAT_RANGE],
])('the engine has the same %s range', (name, range) => {
  expect({ min: engineLimits[`kMin${name}`], max: engineLimits[`kMax${name}`] }).toEqual(range);
});

test.each([
  ['kToneThresholdHz', limits.TONE_THRESHOLD_HZ],
  ['kMaxAudibleHz', limits.MAX_AUDIBLE_HZ],
  ['kMaxAudibleSampleRateFraction', limits.MAX_AUDIBLE_SAMPLE_RATE_FRACTION],
  ['kMaxVoiceCount', limits.MAX_VOICE_COUNT],
  ['kMaxTrackCount', limits.MAX_TRACK_COUNT],
  ['kMidiChannelCount', limits.MIDI_CHANNEL_COUNT],
  ['kMaxClipsPerTrack', limits.MAX_CLIPS_PER_TRACK],
  ['kMaxDurationSeconds', limits.MAX_DURATION_SECONDS],
  ['kMaxRatePointCount', limits.MAX_RATE_POINT_COUNT],
  ['kMaxCurvePointsPerProject', limits.MAX_CURVE_POINTS_PER_PROJECT],
])('the engine has the same %s', (name, value) => {
  expect(engineLimits[name]).toBe(value);
});

test.each([
  ...Object.entries(CLOCK_INDEX).map(([name, index]) => [`PULSE_CLOCK_${name}`, index]),
  ...RENDER_CONTENTS.map((name, index) => [`PULSE_EXPORT_${toMacroCase(name)}`, index]),
  ...MIDI_MODES.map((name, index) => [`PULSE_MIDI_MODE_${toMacroCase(name)}`, index]),
])('the C ABI defines %s as %d', (name, value) => {
  expect(abiConstants[name]).toBe(value);
});
