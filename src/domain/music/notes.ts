import { MIDI_NOTE_RANGE } from '@/constants/limits';

import { isInRange } from '../common/math';
import { normalizeInput, parseQuantity } from '../common/parse';
import { fail, type Result, succeed } from '../common/result';

const A4_HZ = 440;
const A4_NOTE = 69;
const PITCH_CLASS_NAMES = ['C', 'C#', 'D', 'D#', 'E', 'F', 'F#', 'G', 'G#', 'A', 'A#', 'B'];
const NOTE_NAME_PATTERN = /^([a-g])\s*([#♯b♭]?)\s*(-?\d)$/;

export interface NearestNote {
  /** MIDI note number; middle C (C4) is 60. */
  note: number;
  /** Offset from that note, −50 to 50. */
  cents: number;
}

export function getNoteFrequencyHz(note: number): number {
  return A4_HZ * 2 ** ((note - A4_NOTE) / 12);
}

export function getNearestNote(frequencyHz: number): NearestNote {
  const exactNote = A4_NOTE + 12 * Math.log2(frequencyHz / A4_HZ);
  const note = Math.round(exactNote);
  return { note, cents: (exactNote - note) * 100 };
}

export function formatNote(note: number): string {
  return `${PITCH_CLASS_NAMES[note % 12]}${Math.floor(note / 12) - 1}`;
}

/** Reads a name such as "a3", "C#4" or "Bb3" as a MIDI note number. */
export function parseNoteName(text: string): number | null {
  const [, letter, accidental, octave] = NOTE_NAME_PATTERN.exec(normalizeInput(text)) ?? [];
  if (letter === undefined) return null;
  const naturalNote = (Number(octave) + 1) * 12 + PITCH_CLASS_NAMES.indexOf(letter.toUpperCase());
  if (accidental === '') return naturalNote;
  return accidental === '#' || accidental === '♯' ? naturalNote + 1 : naturalNote - 1;
}

/** Reads a note name or number. Empty text or "auto" gives `undefined`: derive it from the ratio. */
export function parseMidiNote(text: string): Result<number | undefined> {
  if (['', 'auto'].includes(normalizeInput(text))) return succeed(undefined);
  const quantity = parseQuantity(text);
  const note = quantity?.unit === '' ? quantity.value : parseNoteName(text);
  if (note !== null && Number.isInteger(note) && isInRange(note, MIDI_NOTE_RANGE)) {
    return succeed(note);
  }
  return fail('Enter a note such as C2, a number from 0 to 127, or Auto.');
}
