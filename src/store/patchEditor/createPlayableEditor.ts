import { REVERB_LABELS } from '@/domain/patch/patches';

import type { PlaybackStore } from '../playback/playbackStore';
import type { PlaybackSource } from '../playback/types';
import {
  createPatchEditorStore,
  getSoundingPatch,
  type PatchEditorStore,
} from './patchEditorStore';
import type { PatchDocument } from './types';

interface PlayableEditorOptions {
  patchDocument: PatchDocument;
  playback: PlaybackStore;
  sourceId: string;
  /** Starts the transport's second line, such as "Lab". */
  origin: string;
}

export interface PlayableEditor {
  editor: PatchEditorStore;
  getSource(): PlaybackSource;
  dispose(): void;
}

/** Creates a patch editor that sounds through the app's transport. Edits reach the engine at once. */
export function createPlayableEditor(options: PlayableEditorOptions): PlayableEditor {
  const { patchDocument, playback, sourceId, origin } = options;
  const { play, update, release, clock } = playback.getState();

  const editor = createPatchEditorStore(patchDocument, {
    ensurePlaying: async () =>
      playback.getState().playingSource?.id === sourceId || play(getSource()),
    restart: () => void play(getSource(), 0),
  });

  function getSource(): PlaybackSource {
    const patch = getSoundingPatch(editor.getState());
    const reverbLabel = patch.reverbType === 'off' ? 'Dry' : REVERB_LABELS[patch.reverbType];
    return {
      id: sourceId,
      title: patch.name,
      subtitle: `${origin} • ${reverbLabel}`,
      content: { kind: 'patch', patch },
    };
  }

  const unsubscribeFromEditor = editor.subscribe((state, previous) => {
    if (state.patch !== previous.patch || state.glide !== previous.glide) update(getSource());
  });

  const unsubscribeFromClock = clock.subscribe((reading) => {
    const track = reading?.sourceId === sourceId ? reading.tracks[0] : undefined;
    const { reportPlayback } = editor.getState();
    if (reading && track)
      reportPlayback({ rateHz: track.baseRateHz, sampleRate: reading.sampleRate });
    if (!reading) reportPlayback(null);
  });

  return {
    editor,
    getSource,
    dispose() {
      release(sourceId);
      unsubscribeFromEditor();
      unsubscribeFromClock();
      editor.getState().dispose();
    },
  };
}
