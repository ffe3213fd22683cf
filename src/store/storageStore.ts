import { createStore, type StoreApi } from 'zustand';

import { createAudioEngine } from '@/audio/createAudioEngine';
import { DamagedDatabaseError, NewerDatabaseError, openDatabase } from '@/db/openDatabase';
import type { AppServices } from '@/services/types';

import { type AppStores, loadAppStores } from './appStores';
import { createStoreContext } from './createStoreContext';
import { shareLibraryWithPlugin } from './plugin/shareLibrary';

export type StorageFailure = 'newer' | 'damaged' | 'unavailable' | 'notDeleted';

export type StorageStatus =
  | { kind: 'loading' }
  | { kind: 'ready'; stores: AppStores; isAfterDeletion: boolean }
  | { kind: 'failed'; failure: StorageFailure };

export interface StorageState {
  status: StorageStatus;
  /** Opens the database and builds the stores from it. */
  open(): Promise<void>;
  /** Deletes everything that the user has stored, and starts again with new stores. */
  deleteAllData(): Promise<void>;
}

function getFailure(error: unknown): StorageFailure {
  if (error instanceof NewerDatabaseError) return 'newer';
  // A SyntaxError comes from a JSON column.
  return error instanceof DamagedDatabaseError || error instanceof SyntaxError
    ? 'damaged'
    : 'unavailable';
}

/** Owns the database's lifetime, and with it that of every other store. */
export function createStorageStore(services: AppServices): StoreApi<StorageState> {
  const engine = createAudioEngine(services.engineModule);

  async function loadStores(isAfterDeletion: boolean): Promise<StorageStatus> {
    try {
      const database = await openDatabase(await services.database.connect());
      const stores = await loadAppStores(database, engine).catch(async (error: unknown) => {
        await database.close();
        throw error;
      });
      shareLibraryWithPlugin(stores, services.pluginLibrary);
      return { kind: 'ready', stores, isAfterDeletion };
    } catch (error) {
      return { kind: 'failed', failure: getFailure(error) };
    }
  }

  async function closeStores(stores: AppStores) {
    // The autosave queue closes first, so that nothing pending can be written again.
    await stores.autosave.getState().close();
    stores.dispose();
    await stores.database.close();
  }

  return createStore<StorageState>((set, get) => ({
    status: { kind: 'loading' },

    async open() {
      set({ status: { kind: 'loading' } });
      set({ status: await loadStores(false) });
    },

    async deleteAllData() {
      const { status } = get();
      if (status.kind === 'loading') return;
      set({ status: { kind: 'loading' } });
      try {
        if (status.kind === 'ready') await closeStores(status.stores);
        await services.files.deleteExports();
        await services.pluginLibrary.deletePluginLibrary();
        // Last, because only this call fails when it is repeated.
        await services.database.deleteFile();
      } catch {
        set({ status: { kind: 'failed', failure: 'notDeleted' } });
        return;
      }
      set({ status: await loadStores(true) });
    },
  }));
}

export const [StorageContext, useStorage] = createStoreContext<StorageState>('StorageStore');

export function useDeleteAllData(): () => Promise<void> {
  return useStorage((state) => state.deleteAllData);
}
