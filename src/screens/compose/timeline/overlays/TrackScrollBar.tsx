import { View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { scheduleOnUI } from 'react-native-worklets';

import { getAdjustableViewProps } from '@/components/controls/adjustable';
import { MIN_TOUCH_SIZE } from '@/constants/tokens';
import { addAlpha, createThemedStyles } from '@/theme/theme';

import { RULER_HEIGHT } from '../layout';
import { useTimeline } from '../timelineContext';
import { useThrottledValue } from '../useThrottledValue';
import { scrollBy, type ScrollLimits } from '../viewport';

/** Shows that more lanes lie out of view, and lets a screen reader scroll to them. */
export function TrackScrollBar({ limits }: { limits: ScrollLimits }) {
  const styles = useStyles();
  const { layout, viewport } = useTimeline();
  const { viewHeight, maxScrollY } = limits;
  const { scrollY } = viewport;
  const scale = viewHeight / (viewHeight + maxScrollY);
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: scrollY.get() * scale }],
  }));
  const firstTrackIndex = useThrottledValue(() => {
    'worklet';
    return Math.round(scrollY.get() / layout.laneHeight);
  }, 0);

  const scrollByLanes = (laneCount: number) =>
    scheduleOnUI(scrollBy, viewport, limits, 0, laneCount * layout.laneHeight);
  const viewProps = getAdjustableViewProps(
    {
      label: 'Tracks in view',
      value: firstTrackIndex,
      valueText: `From track ${firstTrackIndex + 1} of ${layout.trackCount}`,
      onChange: (index) => scrollByLanes(index - firstTrackIndex),
    },
    { min: 0, max: Math.ceil(maxScrollY / layout.laneHeight) },
    scrollByLanes,
  );

  return (
    <View style={styles.bar} {...viewProps}>
      <Animated.View style={[styles.thumb, { height: viewHeight * scale }, thumbStyle]} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    position: 'absolute',
    top: RULER_HEIGHT,
    right: 2,
    bottom: 0,
    width: MIN_TOUCH_SIZE,
    alignItems: 'flex-end',
  },
  thumb: { width: 3, borderRadius: 2, backgroundColor: addAlpha(colors.textSecondary, 0.3) },
}));
