import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import {
  type SharedValue,
  useFrameCallback,
  useReducedMotion,
  useSharedValue,
} from 'react-native-reanimated';
import { scheduleOnUI } from 'react-native-worklets';

import { convertSecondsToBeats } from '@/domain/project/time';
import { usePlayheadSeconds } from '@/hooks/usePlaybackMotion';
import type { ProjectSession } from '@/store/compose/projectSession';
import { useLoop, useProject } from '@/store/compose/sessionHooks';
import { useIsPlaying, usePlayback } from '@/store/playback/playbackStore';

import { getFollowScrollBeat, wrapIntoLoop } from './follow';
import { LEADING_MARGIN, revealBeats, type ScrollLimits, type Viewport } from './viewport';

/** Returns the playhead's beat on the UI thread, and keeps it in view while "Follow" is on. */
export function usePlayhead(
  session: ProjectSession,
  viewport: Viewport,
  limits: ScrollLimits,
): SharedValue<number> {
  const { sourceId } = session;
  const tempoBpm = useProject(session, (project) => project.tempoBpm);
  const isFollowing = useProject(session, (project) => project.followPlayhead);
  const loop = useLoop(session);
  const isPaging = useReducedMotion();
  const isFocused = useIsFocused();
  const isMoving = useIsPlaying(sourceId) && isFocused;
  const playingSeconds = usePlayheadSeconds(isMoving ? sourceId : null);
  const restingSeconds = usePlayback((state) => state.resumePositions[sourceId] ?? 0);
  const restingBeat = Math.min(convertSecondsToBeats(restingSeconds, tempoBpm), limits.lengthBeats);
  const playheadBeat = useSharedValue(restingBeat);

  // One callback sets both values, so that no style sees a new playhead with an old scroll position.
  const { setActive } = useFrameCallback(() => {
    'worklet';
    const seconds = playingSeconds.get();
    if (seconds === null) return;
    const { lengthBeats, viewWidth } = limits;
    const beat = Math.min(
      wrapIntoLoop(convertSecondsToBeats(seconds, tempoBpm), loop),
      lengthBeats,
    );
    playheadBeat.set(beat);
    if (!isFollowing || Date.now() < viewport.followResumeMs.get()) return;

    const zoom = viewport.pixelsPerBeat.get();
    const view = { scrollBeat: viewport.scrollBeat.get(), visibleBeats: viewWidth / zoom };
    const scrollBeat = getFollowScrollBeat(view, beat, { loop, lengthBeats, isPaging });
    viewport.scrollBeat.set(Math.max(scrollBeat, -LEADING_MARGIN / zoom));
  }, false);

  const revealRestingBeat = useEffectEvent(() => {
    const range = { startBeat: restingBeat, endBeat: restingBeat };
    if (isFollowing) scheduleOnUI(revealBeats, viewport, limits, range);
  });

  useEffect(() => setActive(isMoving), [isMoving, setActive]);

  useEffect(() => {
    if (!isMoving) playheadBeat.set(restingBeat);
  }, [isMoving, restingBeat, playheadBeat]);

  useEffect(() => revealRestingBeat(), [restingBeat]);

  return playheadBeat;
}
