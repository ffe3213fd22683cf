import { createStore, type StoreApi } from 'zustand';

import { createId } from '@/domain/common/id';
import { setBaseRate } from '@/domain/patch/edits';
import { getInitialRateHz } from '@/domain/patch/patches';
import type { Patch } from '@/domain/patch/types';

import { createThrottledStore, type ReadonlyStore } from '../createThrottledStore';
import type { PlaybackStore } from '../playback/playbackStore';
import type { PlaybackSource } from '../playback/types';

export interface LearnSound {
  /** Shown on the transport. */
  title: string;
  subtitle: string;
  patch: Patch;
}

export interface LearnPlayerState {
  sourceId: string;
  /** The sound that plays, or that played last. */
  sound: LearnSound;
  isPlaying: boolean;
  /** The base rate that is heard; it follows a rate curve. */
  rateHz: number;
  isDraggingRate: boolean;

  /** Plays `sound` from its start. */
  play(sound: LearnSound): void;
  toggle(sound: LearnSound): void;
  /** Plays the current sound at a fixed rate, in place of its own rate or curve. */
  setRate(rateHz: number): void;
  setIsDraggingRate(isDraggingRate: boolean): void;
  /** Gives the current sound to the transport's play button. */
  cue(): void;
  /** Follows playback until the returned function is called, which also stops the sound. */
  connect(): () => void;
}

export interface LearnPlayer extends StoreApi<LearnPlayerState> {
  /** For the components that render the rate. */
  throttled: ReadonlyStore<LearnPlayerState>;
}

/** The sounds of one Learn screen. They share one playback source, so one replaces another. */
export function createLearnPlayer(playback: PlaybackStore, initialSound: LearnSound): LearnPlayer {
  const sourceId = `learn:${createId()}`;
  const { play, stop, update, cue, release, clock } = playback.getState();

  const store = createStore<LearnPlayerState>((set, get) => {
    function getSource(): PlaybackSource {
      const { title, subtitle, patch } = get().sound;
      return { id: sourceId, title, subtitle, content: { kind: 'patch', patch } };
    }

    function selectSound(sound: LearnSound) {
      set({ sound, rateHz: getInitialRateHz(sound.patch) });
      cue(getSource());
    }

    return {
      sourceId,
      sound: initialSound,
      isPlaying: false,
      rateHz: getInitialRateHz(initialSound.patch),
      isDraggingRate: false,

      play(sound) {
        selectSound(sound);
        void play(getSource(), 0);
      },
      toggle(sound) {
        if (isPlayingPatch(get(), sound.patch)) stop();
        else get().play(sound);
      },
      setRate(rateHz) {
        const { sound, isPlaying } = get();
        selectSound({ ...sound, patch: setBaseRate(sound.patch, rateHz) });
        // A drag must not retry a busy output at every movement.
        const hasFailed = playback.getState().failedSource?.id === sourceId;
        if (isPlaying || hasFailed) update(getSource());
        else void play(getSource(), 0);
      },
      setIsDraggingRate: (isDraggingRate) => set({ isDraggingRate }),
      cue: () => cue(getSource()),
      connect() {
        const unsubscribeFromPlayback = playback.subscribe(({ playingSource }) => {
          const isPlaying = playingSource?.id === sourceId;
          if (isPlaying === get().isPlaying) return;
          set({ isPlaying, rateHz: getInitialRateHz(get().sound.patch) });
        });
        const unsubscribeFromClock = clock.subscribe((reading) => {
          const track = reading?.sourceId === sourceId ? reading.tracks[0] : undefined;
          if (track && get().sound.patch.rateCurve) set({ rateHz: track.baseRateHz });
        });
        return () => {
          release(sourceId);
          unsubscribeFromPlayback();
          unsubscribeFromClock();
        };
      },
    };
  });

  return { ...store, throttled: createThrottledStore(store, (state) => state.isDraggingRate) };
}

export function isPlayingPatch(state: LearnPlayerState, patch: Patch): boolean {
  return state.isPlaying && state.sound.patch.id === patch.id;
}
