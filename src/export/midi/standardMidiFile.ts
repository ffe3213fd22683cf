// The chunks and meta events of a Standard MIDI File. Numbers are big-endian.

import { BEATS_PER_BAR } from '@/constants/limits';

export const TICKS_PER_BEAT = 960;

const MULTI_TRACK_FORMAT = 1;
const MICROSECONDS_PER_MINUTE = 60_000_000;
/** A time signature's denominator is stored as a power of two. */
const QUARTER_NOTE_EXPONENT = 2;
const MIDI_CLOCKS_PER_BEAT = 24;
const THIRTY_SECOND_NOTES_PER_BEAT = 8;

export interface MetaEvent {
  type: number;
  data: ArrayLike<number>;
}

export const END_OF_TRACK: MetaEvent = { type: 0x2f, data: [] };
export const TIME_SIGNATURE: MetaEvent = {
  type: 0x58,
  data: [BEATS_PER_BAR, QUARTER_NOTE_EXPONENT, MIDI_CLOCKS_PER_BEAT, THIRTY_SECOND_NOTES_PER_BEAT],
};

function encodeInteger(value: number, byteCount: number): number[] {
  return Array.from({ length: byteCount }, (_, index) => {
    return (value >>> (8 * (byteCount - 1 - index))) & 0xff;
  });
}

export function createTrackName(name: string): MetaEvent {
  return { type: 0x03, data: new TextEncoder().encode(name) };
}

export function createPortEvent(port: number): MetaEvent {
  return { type: 0x21, data: [port] };
}

export function createTempoEvent(tempoBpm: number): MetaEvent {
  return { type: 0x51, data: encodeInteger(Math.round(MICROSECONDS_PER_MINUTE / tempoBpm), 3) };
}

export function createChunkHeader(tag: 'MThd' | 'MTrk', byteCount: number): Uint8Array {
  return Uint8Array.of(...new TextEncoder().encode(tag), ...encodeInteger(byteCount, 4));
}

export function createFileHeader(trackCount: number): Uint8Array {
  const fields = [MULTI_TRACK_FORMAT, trackCount, TICKS_PER_BEAT].flatMap((value) =>
    encodeInteger(value, 2),
  );
  return Uint8Array.of(...createChunkHeader('MThd', fields.length), ...fields);
}
