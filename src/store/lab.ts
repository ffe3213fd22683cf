import { savePatches } from '@/db/patches';
import { FACTORY_PRESETS } from '@/domain/patch/factoryPresets';
import { createDefaultPatch, createPatch, hasSameSound } from '@/domain/patch/patches';
import type { Patch, PatchDefinition } from '@/domain/patch/types';

import type { AutosaveStore } from './autosaveStore';
import { createRequiredContext } from './createStoreContext';
import { createHistoryStore, type HistoryStore } from './historyStore';
import type { LibraryStore } from './libraryStore';
import { createPatchDocument } from './patchEditor/createPatchDocument';
import { createPlayableEditor, type PlayableEditor } from './patchEditor/createPlayableEditor';
import { getSoundingPatch } from './patchEditor/patchEditorStore';
import type { PlaybackStore } from './playback/playbackStore';
import type { SettingsStore } from './settingsStore';

export const LAB_SOURCE_ID = 'lab';

interface LabOptions {
  /** The working patch of the last run, if any. */
  storedPatch: Patch | undefined;
  autosave: AutosaveStore;
  library: LibraryStore;
  playback: PlaybackStore;
  settings: SettingsStore;
}

export interface Lab extends PlayableEditor {
  history: HistoryStore<Patch>;
  /** Replaces the working patch with a copy of `definition`. Unsaved work is kept as a draft. */
  loadPatch(definition: PatchDefinition): void;
  loadNewPatch(): void;
  /** Stores `definition` as one of the user's presets, once, and loads it. */
  openCopy(definition: PatchDefinition): void;
  /** Names the working patch, and stores a copy of what sounds, a running glide included. */
  saveCopy(kind: 'preset' | 'savedClip', name: string): Patch;
}

export function createLab({ storedPatch, autosave, library, playback, settings }: LabOptions): Lab {
  const createNewPatch = () => createDefaultPatch(settings.getState().defaultReverb);
  const history = createHistoryStore(storedPatch ?? createNewPatch());
  const { addPatch } = library.getState();
  const playableEditor = createPlayableEditor({
    patchDocument: createPatchDocument(history),
    playback,
    sourceId: LAB_SOURCE_ID,
    origin: 'Lab',
  });

  // During a take the patch has no rate curve, so the stored one is kept until the take ends.
  playableEditor.editor.subscribe(({ patch, isRecording }, previous) => {
    if (isRecording || (patch === previous.patch && !previous.isRecording)) return;
    const { schedule } = autosave.getState();
    schedule('workingPatch', { write: (sql) => savePatches(sql, 'working', [patch]) });
  });

  function keepUnsavedWork() {
    const { present } = history.getState();
    const knownPatches = [
      createDefaultPatch(present.reverbType),
      ...FACTORY_PRESETS,
      ...Object.values(library.getState().patches).flat(),
    ];
    if (!knownPatches.some((patch) => hasSameSound(patch, present))) addPatch('draft', present);
  }

  function loadPatch(definition: PatchDefinition) {
    // Another source's preview ends, and the Lab's own glide or recording settles before it is kept.
    const wasPlaying = playback.getState().playingSource?.id === LAB_SOURCE_ID;
    playback.getState().stop();
    keepUnsavedWork();
    // The working patch keeps its id, and so its row.
    history.getState().edit(({ id }) => ({ ...createPatch(definition), id }));
    playback.getState().seek(LAB_SOURCE_ID, 0);
    if (wasPlaying) playableEditor.editor.getState().replayCurve();
  }

  return {
    ...playableEditor,
    history,
    loadPatch,
    loadNewPatch: () => loadPatch(createNewPatch()),
    openCopy(definition) {
      const isStored = library
        .getState()
        .patches.preset.some(
          (preset) => preset.name === definition.name && hasSameSound(preset, definition),
        );
      if (!isStored) addPatch('preset', definition);
      loadPatch(definition);
    },
    saveCopy(kind, name) {
      playableEditor.editor.getState().stopRecording();
      history.getState().amend((patch) => ({ ...patch, name }));
      return addPatch(kind, getSoundingPatch(playableEditor.editor.getState()));
    },
  };
}

export const [LabContext, useLab] = createRequiredContext<Lab>('Lab');
