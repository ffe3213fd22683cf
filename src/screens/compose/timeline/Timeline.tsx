import { Platform, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';

import type { Size } from '@/hooks/useContainerSize';
import type { ProjectSession } from '@/store/compose/projectSession';
import { useLoop, useProject } from '@/store/compose/sessionHooks';
import { createThemedStyles } from '@/theme/theme';

import { SELECTION_BAR_CLEARANCE, SelectionBar } from '../project/SelectionBar';
import type { ClipActions } from '../project/useClipActions';
import { useSelectedItem } from '../project/useSelectedItem';
import { useTimelineGesture } from './gestures/useTimelineGesture';
import { HeaderColumn } from './headers/HeaderColumn';
import { Lanes } from './lanes/Lanes';
import { PlayheadElement, Ruler } from './lanes/Ruler';
import { useTileWindow } from './lanes/useTileWindow';
import { getTimelineLayout, RULER_HEIGHT } from './layout';
import { ClipSelection } from './overlays/ClipSelection';
import { DragReadout } from './overlays/DragReadout';
import { EmptyProjectHint } from './overlays/EmptyProjectHint';
import { LoopOverlay } from './overlays/LoopOverlay';
import { Playhead } from './overlays/Playhead';
import { RatePointSelection } from './overlays/RatePointSelection';
import { TrackScrollBar } from './overlays/TrackScrollBar';
import { TimelineContext } from './timelineContext';
import { useAutoReveal } from './useAutoReveal';
import { usePlayhead } from './usePlayhead';
import { useScrollYStyle, useViewport } from './viewport';

interface TimelineProps {
  session: ProjectSession;
  size: Size;
  clipActions: ClipActions;
}

/** The ruler, track headers, clips and rate lane of an open project. */
export function Timeline({ session, size, clipActions }: TimelineProps) {
  const styles = useStyles();
  const trackCount = useProject(session, (project) => project.tracks.length);
  const lengthBeats = useProject(session, (project) => project.lengthBeats);
  const hasLoop = useLoop(session) !== null;
  const selectedItem = useSelectedItem(session);
  const { location, ratePoint } = selectedItem;

  const layout = getTimelineLayout(size, trackCount);
  const { viewWidth, viewHeight, contentHeight } = layout;
  const clearance = location || ratePoint ? SELECTION_BAR_CLEARANCE : 0;
  const maxScrollY = Math.max(0, contentHeight + clearance - viewHeight);
  const limits = { viewWidth, viewHeight, lengthBeats, maxScrollY };
  const viewport = useViewport(limits);
  const timeline = { session, layout, viewport, clipActions };

  const tileWindow = useTileWindow(viewport, viewWidth);
  const playheadBeat = usePlayhead(session, viewport, limits);
  const selectedClip = location && {
    trackIndex: location.trackIndex,
    clipIndex: location.clipIndex,
  };
  const { gesture, dragState, dragTarget } = useTimelineGesture(timeline, limits, selectedClip);
  useAutoReveal(timeline, limits, selectedItem, dragTarget !== null);

  const scrollStyle = useScrollYStyle(viewport);
  const contentFrame = { height: Math.max(viewHeight, contentHeight + SELECTION_BAR_CLEARANCE) };

  return (
    <TimelineContext value={timeline}>
      <View testID="timeline" style={styles.timeline}>
        <HeaderColumn limits={limits} playheadBeat={playheadBeat} />
        {/* Without a tabIndex, a browser redirects touches near the edge to a header's button. */}
        <GestureDetector gesture={gesture}>
          <View testID="timeline-surface" collapsable={false} tabIndex={-1} style={styles.surface}>
            {tileWindow && <Ruler tileWindow={tileWindow} />}
            <PlayheadElement playheadBeat={playheadBeat} limits={limits} />
            <View style={styles.lanes}>
              <Animated.View style={[styles.content, contentFrame, scrollStyle]}>
                {tileWindow && <Lanes tileWindow={tileWindow} />}
                {location && (
                  <ClipSelection
                    key={location.clip.id}
                    location={location}
                    dragKind={dragTarget && 'clipIndex' in dragTarget ? dragTarget.kind : null}
                    dragState={dragState}
                  />
                )}
                {ratePoint && (
                  <RatePointSelection
                    key={ratePoint.id}
                    point={ratePoint}
                    isDragging={dragTarget?.kind === 'ratePoint'}
                    draft={dragState.draft}
                  />
                )}
              </Animated.View>
            </View>
            {(hasLoop || dragTarget?.kind === 'range') && <LoopOverlay draft={dragState.draft} />}
            <Playhead playheadBeat={playheadBeat} />
            {maxScrollY > 0 && <TrackScrollBar limits={limits} />}
            {dragTarget && <DragReadout draft={dragState.draft} />}
          </View>
        </GestureDetector>
        <EmptyProjectHint />
        {!dragTarget && (
          <SelectionBar session={session} selectedItem={selectedItem} clipActions={clipActions} />
        )}
      </View>
    </TimelineContext>
  );
}

const useStyles = createThemedStyles((colors) => ({
  timeline: { ...StyleSheet.absoluteFill, flexDirection: 'row' },
  surface: {
    flex: 1,
    overflow: 'hidden',
    // 'box-only' keeps a touch when a tile unmounts under the finger. Android keeps it anyway, and
    // TalkBack cannot explore the children of such a view.
    pointerEvents: Platform.OS === 'android' ? 'auto' : 'box-only',
  },
  lanes: {
    flex: 1,
    marginTop: RULER_HEIGHT,
    overflow: 'hidden',
    backgroundColor: colors.surfaceInset,
  },
  content: { position: 'absolute', top: 0, left: 0, right: 0 },
}));
