import type { AudioEngine } from '@/audio/types';
import { loadPatches } from '@/db/patches';
import { loadSettings } from '@/db/settings';
import type { Database } from '@/db/types';

import { type AutosaveStore, createAutosaveStore } from './autosaveStore';
import { createLab, type Lab } from './lab';
import { createLibraryStore, type LibraryStore } from './libraryStore';
import { createPlaybackStore, type PlaybackStore } from './playback/playbackStore';
import { createSettingsStore, DEFAULT_SETTINGS, type SettingsStore } from './settingsStore';

/** What every feature builds on. */
export interface CoreStores {
  database: Database;
  engine: AudioEngine;
  autosave: AutosaveStore;
  settings: SettingsStore;
  library: LibraryStore;
  playback: PlaybackStore;
  lab: Lab;
  /** Stops playback and detaches from the engine. */
  dispose(): void;
}

export async function loadCoreStores(database: Database, engine: AudioEngine): Promise<CoreStores> {
  const stored = await database.read(async (sql) => ({
    settings: await loadSettings(sql, DEFAULT_SETTINGS),
    workingPatches: await loadPatches(sql, 'working'),
    library: {
      preset: await loadPatches(sql, 'preset'),
      savedClip: await loadPatches(sql, 'savedClip'),
      draft: await loadPatches(sql, 'draft'),
    },
  }));

  const autosave = createAutosaveStore(database);
  const settings = createSettingsStore(stored.settings, autosave);
  const library = createLibraryStore(stored.library, autosave);
  const playback = createPlaybackStore(engine);
  const storedPatch = stored.workingPatches[0];
  const lab = createLab({ storedPatch, autosave, library, playback, settings });
  const { cue, interrupt, reportFailure, setBufferFrames } = playback.getState();

  engine.setMasterLevel(stored.settings.masterLevel);
  await setBufferFrames(stored.settings.bufferFrames);
  settings.subscribe(({ masterLevel, bufferFrames }, previous) => {
    if (masterLevel !== previous.masterLevel) engine.setMasterLevel(masterLevel);
    if (bufferFrames !== previous.bufferFrames) void setBufferFrames(bufferFrames);
  });

  // The transport falls back to the Lab whenever its source is released.
  cue(lab.getSource());
  playback.subscribe(({ cuedSource }) => {
    if (!cuedSource) cue(lab.getSource());
  });

  const unsubscribe = engine.subscribeToInterruptions((reason) =>
    reason === 'failed' ? reportFailure() : interrupt(),
  );

  function dispose() {
    unsubscribe();
    interrupt();
    lab.dispose();
  }

  return { database, engine, autosave, settings, library, playback, lab, dispose };
}
