const FNV_OFFSET_BASIS = 0x811c9dc5;
const FNV_PRIME = 0x01000193;

/**
 * Derives the engine's key for a voice or clip from its id (32-bit FNV-1a, never 0). The engine
 * uses keys only to match an item with its previous version across an edit.
 */
export function getEngineKey(id: string): number {
  let hash = FNV_OFFSET_BASIS;
  for (let index = 0; index < id.length; index++) {
    hash = Math.imul(hash ^ id.charCodeAt(index), FNV_PRIME);
  }
  return hash >>> 0 || 1;
}
