import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';
import { scheduleOnUI } from 'react-native-worklets';

import { IconButton } from '@/components/controls/IconButton';
import { useProject } from '@/store/compose/projectSession';
import { createThemedStyles } from '@/theme/theme';

import { createHeaderGesture } from '../gestures/timelineGesture';
import { RULER_HEIGHT } from '../layout';
import { useTimeline } from '../timelineContext';
import { getBeatX, type ScrollLimits, zoomBy } from '../viewport';
import { RateHeader } from './RateHeader';
import { TrackHeader } from './TrackHeader';

const ZOOM_STEP = 2;

interface HeaderColumnProps {
  limits: ScrollLimits;
  playheadBeat: SharedValue<number>;
}

/** The zoom buttons, and the headers, which scroll with the lanes. */
export function HeaderColumn({ limits, playheadBeat }: HeaderColumnProps) {
  const styles = useStyles();
  const { session, layout, viewport } = useTimeline();
  const tracks = useProject(session, (project) => project.tracks);
  const { scrollY } = viewport;
  const scrollStyle = useAnimatedStyle(() => ({ transform: [{ translateY: -scrollY.get() }] }));

  /** Keeps the playhead in place if it is in view, and otherwise the left edge. */
  function zoom(factor: number) {
    const playheadX = getBeatX(viewport, playheadBeat.get());
    const focalX = playheadX > 0 && playheadX < limits.viewWidth ? playheadX : 0;
    scheduleOnUI(zoomBy, viewport, limits, factor, focalX);
  }

  const buttonProps = { size: 19, color: 'textSecondary' as const };
  return (
    <View style={{ width: layout.headerWidth }}>
      <View style={styles.corner}>
        <IconButton
          icon={ZoomOut}
          label="Zoom out"
          onPress={() => zoom(1 / ZOOM_STEP)}
          {...buttonProps}
        />
        <IconButton
          icon={ZoomIn}
          label="Zoom in"
          onPress={() => zoom(ZOOM_STEP)}
          {...buttonProps}
        />
      </View>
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
  corner: { flexDirection: 'row', height: RULER_HEIGHT, paddingLeft: 8 },
  headers: { flex: 1, overflow: 'hidden', backgroundColor: colors.surface },
  content: { position: 'absolute', top: 0, left: 0, right: 0 },
}));
