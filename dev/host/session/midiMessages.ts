import { formatNote } from '@/domain/music/notes';

import type { MidiBytes } from '../../engine/WasmPlugin';

export const NOTE_OFF = 0x80;
export const NOTE_ON = 0x90;
export const CONTROL_CHANGE = 0xb0;
const PITCH_BEND = 0xe0;
export const SUSTAIN_CONTROLLER = 64;

export const getMessageType = ([status]: MidiBytes) => status & 0xf0;

/** Returns 1–16. */
export const getChannel = ([status]: MidiBytes) => (status & 0x0f) + 1;

export function describeMessage(bytes: MidiBytes): string {
  const [, data1, data2] = bytes;
  switch (getMessageType(bytes)) {
    case NOTE_ON:
      return `Note on ${formatNote(data1)} (${data1}) vel ${data2}`;
    case NOTE_OFF:
      return `Note off ${formatNote(data1)} (${data1})`;
    case PITCH_BEND:
      return `Bend ${data2 * 128 + data1}`;
    default:
      return `CC ${data1} = ${data2}`;
  }
}
