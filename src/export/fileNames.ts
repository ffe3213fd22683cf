import { type ExportRequest, FILE_TYPES } from './types';

/** Control and bidirectional characters, lone surrogates, and what a path or URI reserves. */
const UNSAFE_CHARACTERS =
  /[\u0000-\u001f\u007f-\u009f\u202a-\u202e\u2066-\u2069\ud800-\udfff<>:"/\\|?*^`]+/gu;
/** Windows reserves these names with any extension. */
const DEVICE_NAME = /^(con|prn|aux|nul|com[0-9¹²³]|lpt[0-9¹²³])(?=$| *\.)/i;
/** File systems allow 255 bytes; the rest is left for a number and the extension. */
const MAX_STEM_BYTES = 220;
const DEFAULT_STEM = 'Untitled';
const EXTENSION = /(\.overpulse)?\.[^.]+$/;

/** Apple's file systems may store a name decomposed, which is its longest form. */
function getStoredByteCount(text: string): number {
  return new TextEncoder().encode(text.normalize('NFD')).length;
}

/** Turns a project's name into one path segment that is valid on every file system. */
export function createFileName(projectName: string, extension: string): string {
  const characters = [
    ...projectName
      .replace(UNSAFE_CHARACTERS, ' ')
      // java.net.URI, which expo-file-system uses on Android, rejects these brackets.
      .replace(/[[{]/g, '(')
      .replace(/[\]}]/g, ')')
      .replace(/\s+/g, ' '),
  ];
  while (getStoredByteCount(characters.join('')) > MAX_STEM_BYTES) characters.pop();
  const stem = characters
    .join('')
    .replace(/^[. -]+|[. ]+$/g, '')
    .replace(DEVICE_NAME, '$1_');
  return `${stem || DEFAULT_STEM}${extension}`;
}

export function getExportFileName({ project, format }: ExportRequest): string {
  return createFileName(project.name, FILE_TYPES[format].extension);
}

/** Returns `name`, or the first of "name 2.wav", "name 3.wav", … that is not taken. */
export function findUnusedFileName(name: string, isTaken: (name: string) => boolean): string {
  let candidate = name;
  for (let number = 2; isTaken(candidate); number++) {
    candidate = name.replace(EXTENSION, ` ${number}$&`);
  }
  return candidate;
}
