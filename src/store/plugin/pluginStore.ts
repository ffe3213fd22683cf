import { createStore, type StoreApi } from 'zustand';

import type { Patch } from '@/domain/patch/types';
import type { PluginAdapter, PluginSettings, PluginStatus } from '@/plugin/types';

import { createStoreContext } from '../createStoreContext';
import { createHistoryStore, type HistoryStore } from '../historyStore';
import { createPatchDocument } from '../patchEditor/createPatchDocument';
import {
  createPatchEditorStore,
  getSoundingPatch,
  type PatchEditorStore,
} from '../patchEditor/patchEditorStore';
import { CLOCK_POLL_INTERVAL_MS, createClockPublisher } from '../playback/clockFeed';
import type { ClockFeed } from '../playback/types';

export const PLUGIN_SOURCE_ID = 'plugin';

export interface PluginViewState {
  settings: PluginSettings;
  /** Null until the first poll, and once the host has destroyed the instance. */
  status: PluginStatus | null;
  history: HistoryStore<Patch>;
  editor: PatchEditorStore;
  clock: ClockFeed;
  adapter: PluginAdapter;
  changeSettings(changes: Partial<PluginSettings>): void;
  /** Follows the processor until the returned function is called. */
  startPolling(): () => void;
}

/** Sync sets the base rate, except in Pitched MIDI, which keeps its tuning. */
export function selectIsRateSynced({ settings }: PluginViewState): boolean {
  return settings.syncTempo && settings.outputMode !== 'pitchedMidi';
}

/** The view's state for one plug-in instance. The processor owns the truth; this mirrors it. */
export function createPluginStore(adapter: PluginAdapter): StoreApi<PluginViewState> {
  const clockPublisher = createClockPublisher();
  /** The processor's patch as last read or sent. */
  let processorPatch = adapter.getState().patch;
  const history = createHistoryStore(processorPatch);

  const editor = createPatchEditorStore(createPatchDocument(history), {
    async ensurePlaying() {
      if (!store.getState().status?.isPlaying) adapter.play();
      pollProcessor();
      return true;
    },
    restart: adapter.play,
  });

  editor.subscribe((state, previous) => {
    if (state.patch === previous.patch && state.glide === previous.glide) return;
    adapter.edit({ patch: getSoundingPatch(state) });
    processorPatch = adapter.getState().patch;
  });

  /** Shows what automation, a host preset or a restore has changed, without an undo step. */
  function adoptHostChanges() {
    const { patch } = adapter.getState();
    if (patch === processorPatch) return;
    processorPatch = patch;
    // The view's own glide reaches the processor as a rate curve, and is no part of the patch.
    const isOwnGlide = patch.rateCurve === editor.getState().glide;
    history.getState().amend(({ rateCurve }) => (isOwnGlide ? { ...patch, rateCurve } : patch));
  }

  function publishClock(status: PluginStatus | null) {
    if (!status?.clock || !status.sampleRate) return clockPublisher.publish(null);
    const { audibleAtMs, basePhase, baseRateHz } = status.clock;
    clockPublisher.publish({
      sourceId: PLUGIN_SOURCE_ID,
      audibleAtMs,
      positionSeconds: 0,
      sampleRate: status.sampleRate,
      tracks: [{ clipKey: 0, basePhase, baseRateHz }],
    });
  }

  function pollProcessor() {
    const wasPlaying = store.getState().status?.isPlaying;
    const status = adapter.poll();
    adoptHostChanges();
    store.setState({ status, settings: adapter.getState() });
    publishClock(status);

    const { reportPlayback } = editor.getState();
    if (status?.isPlaying && status.sampleRate) {
      reportPlayback({ rateHz: status.baseRateHz, sampleRate: status.sampleRate });
    } else if (wasPlaying) {
      reportPlayback(null);
    }
  }

  const store = createStore<PluginViewState>((set) => ({
    settings: adapter.getState(),
    status: null,
    history,
    editor,
    clock: clockPublisher,
    adapter,
    changeSettings(changes) {
      adapter.edit(changes);
      set({ settings: adapter.getState() });
    },
    startPolling() {
      pollProcessor();
      const timer = setInterval(pollProcessor, CLOCK_POLL_INTERVAL_MS);
      return () => {
        clearInterval(timer);
        // A glide or recording settles, so that the host does not save it half done.
        editor.getState().reportPlayback(null);
      };
    },
  }));
  return store;
}

export const [PluginContext, usePlugin, usePluginStore] =
  createStoreContext<PluginViewState>('PluginStore');
