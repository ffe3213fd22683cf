import { createStore, type StoreApi } from 'zustand';

import { AudioBusyError, type AudioEngine, type BufferFrames } from '@/audio/types';
import { convertBeatsToSeconds } from '@/domain/project/time';

import { createStoreContext } from '../createStoreContext';
import { CLOCK_POLL_INTERVAL_MS, createClockPublisher } from './clockFeed';
import { sendContentChanges } from './sendContentChanges';
import type { ClockFeed, PlaybackSource } from './types';

/** The first reading comes early, so that the first pulse has its flash. */
const FIRST_POLL_DELAY_MS = 20;

export interface PlaybackState {
  /** What sounds now, or is about to while the output opens. */
  playingSource: PlaybackSource | null;
  /** What the transport's play button starts. */
  cuedSource: PlaybackSource | null;
  /** The source that could not start; the audio banner offers to retry it. */
  failedSource: PlaybackSource | null;
  /** Where each stopped source resumes, in seconds, by id. */
  resumePositions: Record<string, number>;
  clock: ClockFeed;

  cue(source: PlaybackSource): void;
  /** Stops what plays and starts `source`, by default where it resumes. Resolves to whether it plays. */
  play(source: PlaybackSource, positionSeconds?: number): Promise<boolean>;
  /** A project keeps its position; a patch returns to its start. */
  stop(): void;
  /** Stops and keeps the position, as a phone call does. */
  interrupt(): void;
  /** Interrupts, and offers the source for a retry. */
  reportFailure(): void;
  toggle(source: PlaybackSource): void;
  /** Applies an edit to the playing or cued source with the same id. */
  update(source: PlaybackSource): void;
  seek(sourceId: string, positionSeconds: number): void;
  /** Forgets a source that no longer exists or whose screen has closed, and stops it if it plays. */
  release(sourceId: string): void;
  dismissFailure(): void;
  setBufferFrames(bufferFrames: BufferFrames): Promise<void>;
}

export type PlaybackStore = StoreApi<PlaybackState>;

/** An arrangement starts inside its loop, and from the top once it has played to its end. */
function getStartSeconds({ content }: PlaybackSource, resumeSeconds: number): number {
  if (content.kind === 'patch') return resumeSeconds;
  const { project, loop } = content;
  const startSeconds = convertBeatsToSeconds(loop?.startBeat ?? 0, project.tempoBpm);
  const endSeconds = convertBeatsToSeconds(loop?.endBeat ?? project.lengthBeats, project.tempoBpm);
  return resumeSeconds >= startSeconds && resumeSeconds < endSeconds ? resumeSeconds : startSeconds;
}

export function createPlaybackStore(engine: AudioEngine): PlaybackStore {
  const clockPublisher = createClockPublisher();
  let pollTimer: ReturnType<typeof setTimeout> | undefined;
  let usesOutput = false;
  /** The last known position of the playing source. */
  let positionSeconds = 0;

  return createStore<PlaybackState>((set, get) => {
    function setResumePosition(sourceId: string, seconds: number) {
      set({ resumePositions: { ...get().resumePositions, [sourceId]: seconds } });
    }

    function endPlayback(shouldKeepPosition: boolean) {
      const { playingSource } = get();
      if (!playingSource) return;
      positionSeconds = engine.readClock()?.positionSeconds ?? positionSeconds;
      engine.stop();
      setResumePosition(playingSource.id, shouldKeepPosition ? positionSeconds : 0);
      set({ playingSource: null });
      clockPublisher.publish(null);
    }

    function releaseOutput() {
      usesOutput = false;
      clearTimeout(pollTimer);
      void engine.closeOutput();
    }

    function schedulePoll(delayMs: number) {
      clearTimeout(pollTimer);
      pollTimer = setTimeout(pollClock, delayMs);
    }

    /** Runs from a start until the tails have decayed, and then releases the output. */
    function pollClock() {
      const clock = engine.readClock();
      const { playingSource } = get();
      if (clock?.isSilent && !playingSource) {
        releaseOutput();
        return;
      }
      if (clock && playingSource) {
        positionSeconds = clock.positionSeconds;
        if (clock.isPlaying) clockPublisher.publish({ ...clock, sourceId: playingSource.id });
        else endPlayback(false);
      }
      schedulePoll(clock ? CLOCK_POLL_INTERVAL_MS : FIRST_POLL_DELAY_MS);
    }

    function handleError(error: unknown) {
      if (error instanceof AudioBusyError) return get().reportFailure();
      get().interrupt();
      throw error;
    }

    return {
      playingSource: null,
      cuedSource: null,
      failedSource: null,
      resumePositions: {},
      clock: clockPublisher,

      cue: (cuedSource) => set({ cuedSource }),

      async play(source, requestedSeconds) {
        get().stop();
        const resumeSeconds = get().resumePositions[source.id] ?? 0;
        positionSeconds = requestedSeconds ?? getStartSeconds(source, resumeSeconds);
        set({ playingSource: source, failedSource: null });
        usesOutput = true;
        try {
          await engine.start(source.content, positionSeconds);
          if (usesOutput) schedulePoll(FIRST_POLL_DELAY_MS);
        } catch (error) {
          handleError(error);
        }
        return get().playingSource?.id === source.id;
      },

      stop: () => endPlayback(get().playingSource?.content.kind === 'arrangement'),

      interrupt() {
        endPlayback(true);
        releaseOutput();
      },

      reportFailure() {
        // Set first, so that it receives the edit with which a glide or recording ends.
        set({ failedSource: get().playingSource });
        get().interrupt();
      },

      toggle(source) {
        if (get().playingSource?.id === source.id) get().stop();
        else void get().play(source);
      },

      update(source) {
        const { playingSource, cuedSource, failedSource } = get();
        if (playingSource?.id === source.id) {
          sendContentChanges(engine, playingSource.content, source.content);
          set({ playingSource: source });
        }
        if (cuedSource?.id === source.id) set({ cuedSource: source });
        if (failedSource?.id === source.id) set({ failedSource: source });
      },

      seek(sourceId, seconds) {
        setResumePosition(sourceId, seconds);
        if (get().playingSource?.id !== sourceId) return;
        positionSeconds = seconds;
        engine.seek(seconds);
        schedulePoll(FIRST_POLL_DELAY_MS);
      },

      release(sourceId) {
        const { playingSource, cuedSource, failedSource } = get();
        if (playingSource?.id === sourceId) endPlayback(false);
        if (cuedSource?.id === sourceId) set({ cuedSource: null });
        if (failedSource?.id === sourceId) set({ failedSource: null });
      },

      dismissFailure: () => set({ failedSource: null }),

      setBufferFrames: (bufferFrames) => engine.setBufferFrames(bufferFrames).catch(handleError),
    };
  });
}

export const [PlaybackContext, usePlayback, usePlaybackStore] =
  createStoreContext<PlaybackState>('PlaybackStore');

export function useIsPlaying(sourceId: string): boolean {
  return usePlayback((state) => state.playingSource?.id === sourceId);
}
