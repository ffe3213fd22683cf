import { HOST_TRANSPORTS, type PluginStatus, VOICE_FLAGS, type VoiceStatus } from '../types';
import { WordReader } from './words';

function readVoiceStatus(reader: WordReader): VoiceStatus {
  const channel = reader.readNumber();
  const note = reader.readNumber();
  return {
    channel,
    note: note < 0 ? null : note,
    bend: reader.readNumber(),
    flag: reader.readChoice(VOICE_FLAGS),
  };
}

function readClock(reader: WordReader, nowMs: number): PluginStatus['clock'] {
  const clock = {
    baseRateHz: reader.readNumber(),
    basePhase: reader.readNumber(),
    audibleAtMs: nowMs + reader.readNumber() * 1000,
  };
  return clock.baseRateHz > 0 ? clock : null;
}

/** Reads `values` in the order of the PULSE_PLUGIN_STATUS_* indices. */
export function decodeStatus(values: readonly number[], nowMs: number): PluginStatus {
  const reader = new WordReader(values);
  return {
    stateRevision: reader.readNumber(),
    hostTransport: reader.readChoice(HOST_TRANSPORTS),
    tempoBpm: reader.readNumber(),
    isFallbackTempo: reader.readBoolean(),
    followsHost: reader.readBoolean(),
    isPlaying: reader.readBoolean(),
    baseRateHz: reader.readNumber(),
    heldNoteCount: reader.readNumber(),
    sampleRate: reader.readNumber() || null,
    clock: readClock(reader, nowMs),
    voices: reader.readList(reader.readNumber(), () => readVoiceStatus(reader)),
  };
}
