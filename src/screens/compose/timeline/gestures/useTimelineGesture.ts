import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useFrameCallback, useSharedValue } from 'react-native-reanimated';

import { useLoop } from '@/store/compose/sessionHooks';
import { useSettings } from '@/store/settingsStore';

import type { TimelineContextValue } from '../timelineContext';
import type { ScrollLimits } from '../viewport';
import { type ActiveDrag, type DragController, scrollAtEdges } from './dragController';
import { createTimelineGesture, type TouchState } from './timelineGesture';
import type { ClipAddress, Draft, DragTarget } from './types';
import { useProjectGeometry } from './useProjectGeometry';
import { useTouchActions } from './useTouchActions';

const IDLE_TOUCH: TouchState = {
  start: { x: 0, y: 0 },
  mode: 'undecided',
  hasStoppedMomentum: false,
};
/** A long frame must not throw the view far. */
const MAX_FRAME_MS = 50;

/** Returns the timeline's gesture and the drag in progress. React renders at its start and end. */
export function useTimelineGesture(
  timeline: TimelineContextValue,
  limits: ScrollLimits,
  selectedClip: ClipAddress | null,
) {
  const { session, layout, viewport } = timeline;
  const { handleTap, handleHoldEmptyLane, commitDraft } = useTouchActions(timeline);
  const isSnapEnabled = useSettings((settings) => settings.isSnapEnabled);
  const loop = useLoop(session);
  const geometry = useProjectGeometry(session, useIsFocused());
  const touch = useSharedValue(IDLE_TOUCH);
  const active = useSharedValue<ActiveDrag | null>(null);
  const draft = useSharedValue<Draft | null>(null);
  const offset = useSharedValue({ beats: 0, y: 0 });
  // An object, so that a drag which starts and ends between two renders still runs the effect.
  const [drag, setDrag] = useState<{ target: DragTarget | null }>({ target: null });

  const dragState = { active, draft, offset };
  const controller: DragController = {
    state: dragState,
    geometry,
    viewport,
    layout,
    limits,
    isSnapEnabled,
    onDragStart: (target) => {
      if (target.kind !== 'range') session.selection.setState({ selectedId: target.id });
      setDrag({ target });
    },
    onDragEnd: (finalDraft) => {
      if (finalDraft) commitDraft(finalDraft);
      setDrag({ target: null });
    },
  };

  const { setActive } = useFrameCallback(({ timeSincePreviousFrame }) => {
    'worklet';
    scrollAtEdges(controller, Math.min(timeSincePreviousFrame ?? 0, MAX_FRAME_MS) / 1000);
  }, false);

  useEffect(() => {
    setActive(drag.target !== null);
    if (drag.target === null && active.get() === null) draft.set(null);
  }, [drag, setActive, active, draft]);

  const gesture = createTimelineGesture({
    controller,
    touch,
    selectedClip,
    loop,
    onTap: handleTap,
    onHoldEmptyLane: handleHoldEmptyLane,
  });
  return { gesture, dragState, dragTarget: drag.target };
}
