import { useEffect, useRef } from 'react';

import { createId } from '@/domain/common/id';
import { moveClip, moveClipHandle } from '@/domain/project/clipEdits';
import { getHandleBeat } from '@/domain/project/clipTiming';
import { moveRatePoint } from '@/domain/project/rateLane';
import type { ProjectSession } from '@/store/compose/projectSession';
import { useSettings } from '@/store/settingsStore';

import { useProjectEdit } from '../../project/useProjectEdit';
import { useRatePointActions } from '../../project/useRatePointActions';
import { REPEATED_TAP_MS } from '../../repeatedTap';
import type { TimelineContextValue } from '../timelineContext';
import { getSnappedMultiplier } from './draft';
import { findTrackIndex } from './hitTest';
import type { Draft, DragTarget, TimelinePoint } from './types';

/**
 * Returns a function that tells whether the selection has only just changed. The second half of a
 * double tap on Delete or Insert finds its button gone, and must not act on the lane below.
 */
function useRepeatedTapCheck({ selection }: ProjectSession): () => boolean {
  const changedAtMs = useRef(0);
  useEffect(
    () =>
      selection.subscribe(({ selectedId }, previous) => {
        if (selectedId !== previous.selectedId) changedAtMs.current = Date.now();
      }),
    [selection],
  );
  return () => Date.now() - changedAtMs.current < REPEATED_TAP_MS;
}

/** What taps, holds and finished drags do to the project. */
export function useTouchActions({ session, layout, clipActions }: TimelineContextValue) {
  const applyEdit = useProjectEdit(session);
  const ratePointActions = useRatePointActions(session);
  const isSnapEnabled = useSettings((settings) => settings.isSnapEnabled);
  const isRepeatedTap = useRepeatedTapCheck(session);
  const { selection } = session;

  function getTrackIdAt(y: number | null): string | null {
    const trackIndex = y === null ? null : findTrackIndex(layout, y);
    return trackIndex === null ? null : (session.getProject().tracks[trackIndex]?.id ?? null);
  }

  function tapEmptyLane(beat: number, y: number) {
    const activeTrackId = getTrackIdAt(y);
    if (activeTrackId === null && y < layout.contentHeight) {
      const { rateLaneTop, rateLaneHeight } = layout;
      const multiplier = getSnappedMultiplier(y - rateLaneTop, rateLaneHeight, isSnapEnabled);
      ratePointActions.addPoint({ id: createId(), beat, multiplier });
      return;
    }
    // The tap that ends a selection leaves the playhead alone.
    if (selection.getState().selectedId === null) session.seek(beat);
    selection.setState({ selectedId: null, ...(activeTrackId && { activeTrackId }) });
  }

  function handleTap({ beat, y }: TimelinePoint, target: DragTarget | null) {
    if (y === null) return session.seek(beat);
    if (isRepeatedTap()) return;
    if (target?.kind === 'move') clipActions.openEditor(target.id);
    else if (target?.kind === 'ratePoint') selection.setState({ selectedId: target.id });
    else tapEmptyLane(beat, y);
  }

  function handleHoldEmptyLane({ beat, y }: TimelinePoint) {
    const trackId = getTrackIdAt(y);
    if (y === null) session.seek(beat);
    else if (trackId !== null) session.openClipPicker(trackId, beat);
  }

  function commitDraft(draft: Draft) {
    if (draft.kind === 'range') {
      selection.setState({ range: draft.range, isLooping: true });
    } else if (draft.kind === 'ratePoint') {
      applyEdit((project) => moveRatePoint(project, draft.point.id, draft.point));
    } else {
      const { kind, id, frame } = draft;
      applyEdit((project) =>
        kind === 'move'
          ? moveClip(project, id, frame.trackIndex, frame.startBeat)
          : moveClipHandle(project, id, kind, getHandleBeat(frame, kind)),
      );
    }
  }

  return { handleTap, handleHoldEmptyLane, commitDraft };
}
