import type { PluginLibraryService } from '@/services/types';

const STORAGE_KEY = 'pluginLibrary';

/** Stands in for the App Group, which the preview and the simulated host share through localStorage. */
export const browserPluginLibrary: PluginLibraryService = {
  writePluginLibrary: async (bytes) =>
    localStorage.setItem(STORAGE_KEY, JSON.stringify([...bytes])),
  deletePluginLibrary: async () => localStorage.removeItem(STORAGE_KEY),
};

/** Returns no bytes if the app has shared nothing. */
export function readBrowserPluginLibrary(): Uint8Array {
  return Uint8Array.from(JSON.parse(localStorage.getItem(STORAGE_KEY) ?? '[]') as number[]);
}
