// The encoder of docs/snapshot-format.md.

import { MAX_DURATION_SECONDS } from '@/constants/limits';
import { type Patch, REVERB_TYPES } from '@/domain/patch/types';
import { getTempoRateHz } from '@/domain/project/clipPhase';
import { getClipEndBeat, getClipEnvelope, isTrackAudible } from '@/domain/project/mixing';
import { convertBeatsToSeconds } from '@/domain/project/time';
import type { BeatRange, Clip, Project } from '@/domain/project/types';

import { getEngineKey } from './keys';

export const SNAPSHOT_MAGIC = 1330663500;
export const SNAPSHOT_VERSION = 1;
const PATCH_KIND = 0;
const ARRANGEMENT_KIND = 1;
const NO_VALUE = -1;

/** Each voice's MIDI channel (0–15, or −1 for none), by clip id. */
export type MidiChannelMap = ReadonlyMap<string, readonly number[]>;

export interface ArrangementOptions {
  loop?: BeatRange | null;
  midiChannels?: MidiChannelMap;
}

type Words = ArrayLike<number>;

// Edits replace only the objects that they change, so most of a large project is encoded once.
const patchCache = new WeakMap<Patch, Float64Array>();
const clipListCache = new WeakMap<readonly Clip[], { tempoBpm: number; words: Float64Array }>();

function concatenateWords(parts: readonly Words[]): Float64Array<ArrayBuffer> {
  const words = new Float64Array(parts.reduce((count, part) => count + part.length, 0));
  let offset = 0;
  for (const part of parts) {
    words.set(part, offset);
    offset += part.length;
  }
  return words;
}

function createSnapshot(kind: number, parts: readonly Words[]): Uint8Array {
  const header = [SNAPSHOT_MAGIC, SNAPSHOT_VERSION, kind];
  return new Uint8Array(concatenateWords([header, ...parts]).buffer);
}

function getPatchWords(patch: Patch): Words {
  const cachedWords = patchCache.get(patch);
  if (cachedWords) return cachedWords;

  const { voices, rateCurve = [] } = patch;
  const reverbIndex = REVERB_TYPES.indexOf(patch.reverbType);
  const words = concatenateWords([
    [patch.baseRateHz, reverbIndex, patch.reverbMix, voices.length, rateCurve.length],
    ...voices.map((voice) => [
      getEngineKey(voice.id),
      voice.numerator,
      voice.denominator,
      voice.levelDb,
      voice.pan,
      Number(voice.muted),
      voice.midiNote ?? NO_VALUE,
    ]),
    rateCurve.flatMap((point) => [point.timeSeconds, point.rateHz]),
  ]);
  patchCache.set(patch, words);
  return words;
}

function createClipListWords(
  clips: readonly Clip[],
  tempoBpm: number,
  midiChannels?: MidiChannelMap,
): Float64Array {
  const toSeconds = (beat: number) => convertBeatsToSeconds(beat, tempoBpm);
  const parts: Words[] = [];
  clips.forEach((clip, index) => {
    const envelope = getClipEnvelope(clip, clips[index - 1], clips[index + 1]);
    parts.push(
      [
        getEngineKey(clip.id),
        toSeconds(clip.startBeat),
        toSeconds(getClipEndBeat(clip)),
        toSeconds(envelope.fadeInStartBeat),
        toSeconds(envelope.fadeInEndBeat),
        toSeconds(envelope.fadeOutStartBeat),
        toSeconds(envelope.fadeOutEndBeat),
        clip.offsetSeconds,
        clip.gainDb,
        getTempoRateHz(clip, tempoBpm) ?? 0,
      ],
      getPatchWords(clip.patch),
      midiChannels?.get(clip.id) ?? clip.patch.voices.map(() => NO_VALUE),
    );
  });
  return concatenateWords(parts);
}

function getClipListWords(clips: readonly Clip[], tempoBpm: number): Words {
  const cached = clipListCache.get(clips);
  if (cached?.tempoBpm === tempoBpm) return cached.words;
  const words = createClipListWords(clips, tempoBpm);
  clipListCache.set(clips, { tempoBpm, words });
  return words;
}

export function encodePatch(patch: Patch): Uint8Array {
  return createSnapshot(PATCH_KIND, [getPatchWords(patch)]);
}

export function encodeArrangement(project: Project, options: ArrangementOptions = {}): Uint8Array {
  const { loop, midiChannels } = options;
  const { tempoBpm, tracks, ratePoints } = project;
  const toSeconds = (beat: number) => convertBeatsToSeconds(beat, tempoBpm);
  const durationSeconds = Math.min(toSeconds(project.lengthBeats), MAX_DURATION_SECONDS);
  const toLoopSeconds = (beat = 0) => Math.min(toSeconds(beat), durationSeconds);

  return createSnapshot(ARRANGEMENT_KIND, [
    [durationSeconds, toLoopSeconds(loop?.startBeat), toLoopSeconds(loop?.endBeat)],
    [ratePoints.length, tracks.length],
    ratePoints.flatMap((point) => [toSeconds(point.beat), point.multiplier]),
    ...tracks.flatMap((track) => [
      [track.volumeDb, track.pan, Number(isTrackAudible(track, tracks)), track.clips.length],
      midiChannels
        ? createClipListWords(track.clips, tempoBpm, midiChannels)
        : getClipListWords(track.clips, tempoBpm),
    ]),
  ]);
}
