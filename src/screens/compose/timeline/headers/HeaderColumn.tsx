import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { type SharedValue } from 'react-native-reanimated';

import { useProject } from '@/store/compose/sessionHooks';
import { createThemedStyles } from '@/theme/theme';

import { createHeaderGesture } from '../gestures/timelineGesture';
import { useTimeline } from '../timelineContext';
import { type ScrollLimits, useScrollYStyle } from '../viewport';
import { RateHeader } from './RateHeader';
import { TrackHeader } from './TrackHeader';
import { ViewButtons } from './ViewButtons';

interface HeaderColumnProps {
  limits: ScrollLimits;
  playheadBeat: SharedValue<number>;
}

/** The view's buttons, and the headers, which scroll with the lanes. */
export function HeaderColumn({ limits, playheadBeat }: HeaderColumnProps) {
  const styles = useStyles();
  const { session, layout, viewport } = useTimeline();
  const tracks = useProject(session, (project) => project.tracks);
  const scrollStyle = useScrollYStyle(viewport);

  return (
    <View style={{ width: layout.headerWidth }}>
      <ViewButtons limits={limits} playheadBeat={playheadBeat} />
      <GestureDetector gesture={createHeaderGesture(viewport, limits)}>
        <View collapsable={false} style={styles.headers}>
          <Animated.View style={[styles.content, scrollStyle]}>
            {tracks.map((track, trackIndex) => (
              <TrackHeader key={track.id} track={track} trackIndex={trackIndex} />
            ))}
            <RateHeader playheadBeat={playheadBeat} />
          </Animated.View>
        </View>
      </GestureDetector>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  headers: { flex: 1, overflow: 'hidden', backgroundColor: colors.surface },
  content: { position: 'absolute', top: 0, left: 0, right: 0 },
}));
