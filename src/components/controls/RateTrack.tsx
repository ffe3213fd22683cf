import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  Easing,
  useAnimatedStyle,
  useDerivedValue,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Line, Path } from 'react-native-svg';

import { TONE_THRESHOLD_HZ } from '@/constants/limits';
import { MIN_TOUCH_SIZE, RADIUS } from '@/constants/tokens';
import { getRateAtPosition, getRatePosition } from '@/domain/music/rateScale';
import { useContainerSize } from '@/hooks/useContainerSize';
import { CLOCK_POLL_INTERVAL_MS } from '@/store/playback/clockFeed';
import { addAlpha, createThemedStyles, useColors } from '@/theme/theme';

import type { DraggedValue } from './adjustable';
import { useSliderGesture } from './sliderGesture';

export const TRACK_INSET = 9;
const THUMB_WIDTH = 8;
const TICK_HEIGHT = 22;
const WIDEST_TICK_SPACING = 10;
const NARROWEST_TICK_SPACING = 1.6;
const SNAP_DISTANCE = 2.5;

interface RateTrackProps {
  draggedValue: DraggedValue;
  hasDetents: boolean;
}

/** Ticks crowd together towards the right, as pulses do on the way to a tone. */
function getTickPath(trackLength: number): string {
  const top = (MIN_TOUCH_SIZE - TICK_HEIGHT) / 2;
  let path = '';
  let offset = 0;
  while (offset <= trackLength) {
    path += `M ${(TRACK_INSET + offset).toFixed(1)} ${top} v ${TICK_HEIGHT} `;
    offset +=
      WIDEST_TICK_SPACING + (NARROWEST_TICK_SPACING - WIDEST_TICK_SPACING) * (offset / trackLength);
  }
  return path;
}

/** The rate control's gesture and drawing. It follows its rate on the UI thread, without rendering. */
export function RateTrack({ draggedValue, hasDetents }: RateTrackProps) {
  const { displayedValue, isDragging, startDrag, moveTo, endDrag } = draggedValue;
  const colors = useColors();
  const styles = useStyles();
  const [{ width }, onLayout] = useContainerSize();
  const trackLength = Math.max(1, width - 2 * TRACK_INSET);

  // A glide's rate arrives once per clock reading; the thumb travels evenly between readings.
  const position = useDerivedValue(() => {
    const target = getRatePosition(displayedValue.get());
    if (isDragging.get()) return target;
    return withTiming(target, { duration: CLOCK_POLL_INTERVAL_MS, easing: Easing.linear });
  });

  const gesture = useSliderGesture({
    trackStart: TRACK_INSET,
    trackLength,
    position,
    startDrag,
    endDrag,
    moveToPosition: (nextPosition, precision) => {
      'worklet';
      const snapDistance = hasDetents ? SNAP_DISTANCE / trackLength / precision : 0;
      moveTo(getRateAtPosition(nextPosition, snapDistance));
    },
  });

  // The amber ticks stand still inside a window whose right edge follows the thumb.
  const thumbX = useDerivedValue(() => TRACK_INSET + position.get() * trackLength);
  const windowStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: thumbX.get() - width }],
  }));
  const ticksStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: width - thumbX.get() }],
  }));
  const thumbStyle = useAnimatedStyle(() => ({ transform: [{ translateX: thumbX.get() }] }));

  const tickPath = getTickPath(trackLength);
  const thresholdX = TRACK_INSET + getRatePosition(TONE_THRESHOLD_HZ) * trackLength;

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View onLayout={onLayout} style={styles.track}>
        <Svg width={width} height={MIN_TOUCH_SIZE}>
          <Path d={tickPath} stroke={addAlpha(colors.textSecondary, 0.45)} strokeWidth={1.3} />
          <Line
            x1={thresholdX}
            x2={thresholdX}
            y2={MIN_TOUCH_SIZE}
            stroke={colors.textSecondary}
            strokeDasharray="2 2.5"
          />
        </Svg>
        <Animated.View style={[styles.window, windowStyle]}>
          <Animated.View style={ticksStyle}>
            <Svg width={width} height={MIN_TOUCH_SIZE}>
              <Path d={tickPath} stroke={colors.palette[0]} strokeWidth={1.3} />
            </Svg>
          </Animated.View>
        </Animated.View>
        <Animated.View style={[styles.thumb, thumbStyle]} />
      </View>
    </GestureDetector>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: {
    height: MIN_TOUCH_SIZE,
    borderRadius: RADIUS.control,
    backgroundColor: colors.surfaceInset,
    overflow: 'hidden',
  },
  window: { position: 'absolute', inset: 0, overflow: 'hidden' },
  thumb: {
    position: 'absolute',
    top: 4,
    bottom: 4,
    left: -THUMB_WIDTH / 2,
    width: THUMB_WIDTH,
    borderRadius: THUMB_WIDTH / 2,
    backgroundColor: colors.textPrimary,
  },
}));
