import { nanoid } from 'nanoid/non-secure';

/** Ids never leave the device and guard nothing, so they need no cryptographic source. */
export function createId(): string {
  return nanoid();
}
