import { useEffect, useEffectEvent, useRef } from 'react';
import { scheduleOnUI } from 'react-native-worklets';

import { getClipEndBeat } from '@/domain/project/mixing';

import { SELECTION_BAR_CLEARANCE } from '../project/SelectionBar';
import type { SelectedItem } from '../project/useSelectedItem';
import type { TimelineContextValue } from './timelineContext';
import { revealBeats, revealRows, type ScrollLimits, settleScroll } from './viewport';

/** Keeps the view within its limits, and scrolls to a new track and to the selected item. */
export function useAutoReveal(
  { layout, viewport }: TimelineContextValue,
  limits: ScrollLimits,
  { location, ratePoint }: SelectedItem,
  isDragging: boolean,
): void {
  const previousTrackCount = useRef(layout.trackCount);

  const revealSelection = useEffectEvent(() => {
    if (!location && !ratePoint) return;
    const top = location ? location.trackIndex * layout.laneHeight : layout.rateLaneTop;
    const bottom = location ? top + layout.laneHeight : layout.contentHeight;
    const startBeat = location?.clip.startBeat ?? ratePoint?.beat ?? 0;
    const endBeat = location ? getClipEndBeat(location.clip) : startBeat;
    scheduleOnUI(revealRows, viewport, limits, top, bottom + SELECTION_BAR_CLEARANCE);
    scheduleOnUI(revealBeats, viewport, limits, { startBeat, endBeat });
  });

  const revealLastTrack = useEffectEvent(() => {
    const { rateLaneTop, laneHeight } = layout;
    const bottom = rateLaneTop + SELECTION_BAR_CLEARANCE;
    scheduleOnUI(revealRows, viewport, limits, rateLaneTop - laneHeight, bottom);
  });

  useEffect(() => {
    if (!isDragging) scheduleOnUI(settleScroll, viewport, limits);
  }, [isDragging, viewport, limits]);

  useEffect(() => {
    if (!isDragging) revealSelection();
  }, [isDragging, location?.clip, location?.trackIndex, ratePoint]);

  useEffect(() => {
    if (layout.trackCount > previousTrackCount.current) revealLastTrack();
    previousTrackCount.current = layout.trackCount;
  }, [layout.trackCount]);
}
