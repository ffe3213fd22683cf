import type { Patch } from '@/domain/patch/types';

import type { HistoryStore } from '../historyStore';
import type { PatchDocument } from './types';

/** A document whose whole history is one patch. */
export function createPatchDocument(history: HistoryStore<Patch>): PatchDocument {
  const { edit, beginGesture, endGesture } = history.getState();
  const getPatch = () => history.getState().present;
  return { getPatch, subscribe: history.subscribe, edit, beginGesture, endGesture };
}
