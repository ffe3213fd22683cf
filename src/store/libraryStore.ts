import { createStore, type StoreApi } from 'zustand';

import { deletePatch, savePatches } from '@/db/patches';
import { createPatch } from '@/domain/patch/patches';
import type { LibraryKind, Patch, PatchDefinition } from '@/domain/patch/types';

import type { AutosaveStore } from './autosaveStore';
import { createStoreContext } from './createStoreContext';

/** The user's patches by kind, newest first. */
export type Library = Record<LibraryKind, Patch[]>;

export interface LibraryState {
  patches: Library;
  /** Stores a copy of `definition` and returns it. */
  addPatch(kind: LibraryKind, definition: PatchDefinition): Patch;
  renamePatch(kind: LibraryKind, patch: Patch, name: string): void;
  removePatch(kind: LibraryKind, patchId: string): void;
}

export type LibraryStore = StoreApi<LibraryState>;

export function createLibraryStore(patches: Library, autosave: AutosaveStore): LibraryStore {
  const { saveNow } = autosave.getState();

  function persistPatch(kind: LibraryKind, patch: Patch) {
    void saveNow(`patch:${patch.id}`, { write: (sql) => savePatches(sql, kind, [patch]) });
  }

  return createStore<LibraryState>((set) => {
    function updateList(kind: LibraryKind, change: (list: Patch[]) => Patch[]) {
      set((state) => ({ patches: { ...state.patches, [kind]: change(state.patches[kind]) } }));
    }

    return {
      patches,
      addPatch(kind, definition) {
        const patch = createPatch(definition);
        updateList(kind, (list) => [patch, ...list]);
        persistPatch(kind, patch);
        return patch;
      },
      renamePatch(kind, patch, name) {
        const renamed = { ...patch, name };
        updateList(kind, (list) => list.map((other) => (other.id === patch.id ? renamed : other)));
        persistPatch(kind, renamed);
      },
      removePatch(kind, patchId) {
        updateList(kind, (list) => list.filter((patch) => patch.id !== patchId));
        void saveNow(`patch:${patchId}`, { write: (sql) => deletePatch(sql, patchId) });
      },
    };
  });
}

export const [LibraryContext, useLibrary] = createStoreContext<LibraryState>('LibraryStore');
