// The named patch of docs/plugin-formats.md: a voicing and a name, then a patch snapshot.

import { getEngineKey } from '@/audio/keys';
import { encodePatch, SNAPSHOT_MAGIC, SNAPSHOT_VERSION } from '@/audio/snapshot';
import { createId } from '@/domain/common/id';
import { truncateName } from '@/domain/common/parse';
import { type Patch, REVERB_TYPES, type Voice, VOICINGS } from '@/domain/patch/types';

import { decodeWords, type WordReader } from './words';

const PATCH_SNAPSHOT_HEADER = [SNAPSHOT_MAGIC, SNAPSHOT_VERSION, 0];
const FIRST_VOICE_WORD_INDEX = 8;
const WORDS_PER_VOICE = 7;
const KEY_ID_PREFIX = 'key:';

/** A state holds only each voice's key. This id encodes back to that key. */
export function createVoiceId(key: number): string {
  return `${KEY_ID_PREFIX}${key}`;
}

export function getVoiceKey({ id }: Voice): number {
  return id.startsWith(KEY_ID_PREFIX) ? Number(id.slice(KEY_ID_PREFIX.length)) : getEngineKey(id);
}

export function getNamedPatchWords(patch: Patch): number[] {
  const codePoints = Array.from(truncateName(patch.name), (text) => text.codePointAt(0) ?? 0);
  const snapshot = decodeWords(encodePatch(patch));
  patch.voices.forEach((voice, index) => {
    snapshot[FIRST_VOICE_WORD_INDEX + index * WORDS_PER_VOICE] = getVoiceKey(voice);
  });
  return [VOICINGS.indexOf(patch.voicing), codePoints.length, ...codePoints, ...snapshot];
}

function readVoice(reader: WordReader): Voice {
  const voice = {
    id: createVoiceId(reader.readNumber()),
    numerator: reader.readNumber(),
    denominator: reader.readNumber(),
    levelDb: reader.readNumber(),
    pan: reader.readNumber(),
    muted: reader.readBoolean(),
  };
  const midiNote = reader.readNumber();
  return midiNote < 0 ? voice : { ...voice, midiNote };
}

export function readNamedPatch(reader: WordReader): Patch {
  const voicing = reader.readChoice(VOICINGS);
  const codePoints = reader.readList(reader.readNumber(), () => reader.readNumber());
  reader.readConstants(PATCH_SNAPSHOT_HEADER);
  const baseRateHz = reader.readNumber();
  const reverbType = reader.readChoice(REVERB_TYPES);
  const reverbMix = reader.readNumber();
  const voiceCount = reader.readNumber();
  const pointCount = reader.readNumber();
  const voices = reader.readList(voiceCount, () => readVoice(reader));
  const rateCurve = reader.readList(pointCount, () => ({
    timeSeconds: reader.readNumber(),
    rateHz: reader.readNumber(),
  }));
  return {
    id: createId(),
    name: String.fromCodePoint(...codePoints),
    baseRateHz,
    ...(pointCount > 0 && { rateCurve }),
    voices,
    reverbType,
    reverbMix,
    voicing,
    createdAt: Date.now(),
  };
}
