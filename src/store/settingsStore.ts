import { createStore, type StoreApi } from 'zustand';

import type { BufferFrames } from '@/audio/types';
import { saveSetting } from '@/db/settings';
import type { ReverbType } from '@/domain/patch/types';

import type { AutosaveStore } from './autosaveStore';
import { createStoreContext } from './createStoreContext';

export type Appearance = 'system' | 'light' | 'dark';

export interface Settings {
  bufferFrames: BufferFrames;
  defaultReverb: ReverbType;
  appearance: Appearance;
  /** The transport fader's position, 0–1. */
  masterLevel: number;
  isHintDismissed: boolean;
  /** The project that reopens on restart. */
  lastProjectId: string | null;
  /** The plug-in uses this when its host gives no tempo. */
  lastTempoBpm: number;
  isSnapEnabled: boolean;
  /** The result of "Find your threshold". */
  toneThresholdHz: number | null;
}

export const DEFAULT_SETTINGS: Settings = {
  bufferFrames: 256,
  defaultReverb: 'off',
  appearance: 'dark',
  masterLevel: 0.85,
  isHintDismissed: false,
  lastProjectId: null,
  lastTempoBpm: 120,
  isSnapEnabled: true,
  toneThresholdHz: null,
};

export interface SettingsState extends Settings {
  setSetting<Key extends keyof Settings>(key: Key, value: Settings[Key]): void;
}

export type SettingsStore = StoreApi<SettingsState>;

export function createSettingsStore(settings: Settings, autosave: AutosaveStore): SettingsStore {
  return createStore<SettingsState>((set, get) => ({
    ...settings,
    setSetting(key, value) {
      if (get()[key] === value) return;
      set({ [key]: value });
      const { schedule, saveNow } = autosave.getState();
      // Only the fader changes continuously.
      const save = key === 'masterLevel' ? schedule : saveNow;
      void save(`setting:${key}`, { write: (sql) => saveSetting(sql, key, value) });
    },
  }));
}

export const [SettingsContext, useSettings] = createStoreContext<SettingsState>('SettingsStore');
