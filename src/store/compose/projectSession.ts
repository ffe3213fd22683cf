import { createStore, type StoreApi } from 'zustand';

import { BEATS_PER_BAR } from '@/constants/limits';
import { clamp } from '@/domain/common/math';
import { findClip } from '@/domain/project/clipEdits';
import { getClipEndBeat } from '@/domain/project/mixing';
import { convertBeatsToSeconds, convertSecondsToBeats } from '@/domain/project/time';
import type { BeatRange, Project } from '@/domain/project/types';

import type { CoreStores } from '../coreStores';
import { createThrottledStore, type ReadonlyStore } from '../createThrottledStore';
import { createHistoryStore, type HistoryState, type HistoryStore } from '../historyStore';
import type { PlaybackSource } from '../playback/types';

const DEFAULT_LOOP_BEATS = 2 * BEATS_PER_BAR;

/** What the user has picked in an open project. It is neither saved nor undone. */
export interface SelectionState {
  /** A clip or a rate point. It may name one that an undo has removed. */
  selectedId: string | null;
  /** Receives the next inserted clip; the first track stands in when this names none. */
  activeTrackId: string | null;
  /** Kept while looping is off, so that the loop button brings it back. */
  range: BeatRange | null;
  isLooping: boolean;
  isClipPickerOpen: boolean;
  /** Where the clip picker inserts. */
  insertBeat: number;
}

/** An open project: its undo history, selection and playback. */
export interface ProjectSession {
  projectId: string;
  sourceId: string;
  history: HistoryStore<Project>;
  /** What components render. The engine follows `history`, without delay. */
  throttledHistory: ReadonlyStore<HistoryState<Project>>;
  selection: StoreApi<SelectionState>;
  getProject(): Project;
  getSource(): PlaybackSource;
  getPlayheadBeat(): number;
  /** During playback, a beat outside the loop turns looping off. */
  seek(beat: number): void;
  /** By default for the active track, at the playhead, which snaps to a whole beat. */
  openClipPicker(trackId?: string, beat?: number): void;
  /** Loops the selected clip, or else the last range, or else a few bars from the playhead. */
  toggleLoop(): void;
  /** Saved with the project, but not an undo step. */
  setFollowPlayhead(followPlayhead: boolean): void;
  dispose(): void;
}

/** The selected range within the project's length, while it loops. */
export function getLoop(
  range: BeatRange | null,
  isLooping: boolean,
  lengthBeats: number,
): BeatRange | null {
  if (!range || !isLooping || range.startBeat >= lengthBeats) return null;
  return range.endBeat <= lengthBeats ? range : { ...range, endBeat: lengthBeats };
}

const isInLoop = (beat: number, loop: BeatRange) => beat >= loop.startBeat && beat < loop.endBeat;

export function createProjectSession(
  project: Project,
  { engine, playback, settings }: CoreStores,
): ProjectSession {
  const sourceId = `project:${project.id}`;
  const history = createHistoryStore(project);
  const selection = createStore<SelectionState>(() => ({
    selectedId: null,
    activeTrackId: null,
    range: null,
    isLooping: false,
    isClipPickerOpen: false,
    insertBeat: 0,
  }));
  const getProject = () => history.getState().present;
  const isPlaying = () => playback.getState().playingSource?.id === sourceId;

  function getCurrentLoop(): BeatRange | null {
    const { range, isLooping } = selection.getState();
    return getLoop(range, isLooping, getProject().lengthBeats);
  }

  function getSource(): PlaybackSource {
    const present = getProject();
    const content = { kind: 'arrangement' as const, project: present, loop: getCurrentLoop() };
    return { id: sourceId, title: present.name, subtitle: 'Compose', content };
  }

  function getPlayheadBeat(tempoBpm = getProject().tempoBpm): number {
    const playingSeconds = isPlaying() ? engine.readClock()?.positionSeconds : undefined;
    const seconds = playingSeconds ?? playback.getState().resumePositions[sourceId] ?? 0;
    return convertSecondsToBeats(seconds, tempoBpm);
  }

  function movePlayhead(beat: number) {
    const { lengthBeats, tempoBpm } = getProject();
    const seconds = convertBeatsToSeconds(clamp(beat, { min: 0, max: lengthBeats }), tempoBpm);
    playback.getState().seek(sourceId, seconds);
  }

  function seek(beat: number) {
    const loop = getCurrentLoop();
    if (loop && isPlaying() && !isInLoop(beat, loop)) selection.setState({ isLooping: false });
    movePlayhead(beat);
  }

  function openClipPicker(trackId?: string, beat?: number) {
    const playheadBeat = getPlayheadBeat();
    selection.setState(({ activeTrackId }) => ({
      isClipPickerOpen: true,
      activeTrackId: trackId ?? activeTrackId,
      insertBeat:
        beat ?? (settings.getState().isSnapEnabled ? Math.round(playheadBeat) : playheadBeat),
    }));
  }

  function toggleLoop() {
    if (getCurrentLoop()) return selection.setState({ isLooping: false });

    const present = getProject();
    const { range, selectedId } = selection.getState();
    const clip = findClip(present, selectedId)?.clip;
    const clipRange = clip && { startBeat: clip.startBeat, endBeat: getClipEndBeat(clip) };
    const beat = Math.min(getPlayheadBeat(), Math.max(0, present.lengthBeats - BEATS_PER_BAR));
    const startBeat = Math.floor(beat / BEATS_PER_BAR) * BEATS_PER_BAR;
    const barRange = { startBeat, endBeat: startBeat + DEFAULT_LOOP_BEATS };
    const lastRange = getLoop(range, true, present.lengthBeats);
    selection.setState({ range: clipRange ?? lastRange ?? barRange, isLooping: true });
  }

  history.subscribe(({ present }, { present: previous }) => {
    if (present === previous) return;
    // The engine counts seconds, but the playhead stays on its beat when the tempo changes.
    const beat = present.tempoBpm === previous.tempoBpm ? null : getPlayheadBeat(previous.tempoBpm);
    playback.getState().update(getSource());
    if (beat !== null) movePlayhead(beat);
  });

  selection.subscribe(({ range, isLooping }, previous) => {
    if (range === previous.range && isLooping === previous.isLooping) return;
    const beat = getPlayheadBeat();
    playback.getState().update(getSource());
    const loop = getCurrentLoop();
    if (loop && !isInLoop(beat, loop)) movePlayhead(loop.startBeat);
  });

  return {
    projectId: project.id,
    sourceId,
    history,
    throttledHistory: createThrottledStore(history, (state) => state.gestureCount > 0),
    selection,
    getProject,
    getSource,
    getPlayheadBeat: () => getPlayheadBeat(),
    seek,
    openClipPicker,
    toggleLoop,
    setFollowPlayhead(followPlayhead) {
      const applyValue = (version: Project) => ({ ...version, followPlayhead });
      history.setState(({ past, present, future }) => ({
        past: past.map(applyValue),
        present: applyValue(present),
        future: future.map(applyValue),
      }));
    },
    dispose: () => playback.getState().release(sourceId),
  };
}
