import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  Easing,
  useAnimatedStyle,
  useDerivedValue,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Line, Path } from 'react-native-svg';

import { RATE_RANGE_HZ, TONE_THRESHOLD_HZ } from '@/constants/limits';
import { MIN_TOUCH_SIZE, RADIUS } from '@/constants/tokens';
import { clamp } from '@/domain/common/math';
import { getRateAtPosition, getRatePosition, RATE_DETENTS_HZ } from '@/domain/music/rateScale';
import { formatRate } from '@/domain/music/rates';
import { useContainerSize } from '@/hooks/useContainerSize';
import { CLOCK_POLL_INTERVAL_MS } from '@/store/playback/clockFeed';
import { addAlpha, createThemedStyles, useColors } from '@/theme/theme';

import { AppText } from '../AppText';
import { type AdjustableProps, getAdjustableViewProps, useDraggedValue } from './adjustable';
import { useSliderGesture } from './sliderGesture';

const TRACK_INSET = 9;
const THUMB_WIDTH = 8;
const TICK_HEIGHT = 22;
const WIDEST_TICK_SPACING = 10;
const NARROWEST_TICK_SPACING = 1.6;
const SNAP_DISTANCE = 2.5;
const THRESHOLD_LABEL_WIDTH = 80;
const ACCESSIBILITY_FACTOR = 2 ** (1 / 3);

interface RateSliderProps extends Omit<AdjustableProps, 'valueText' | 'label'> {
  label?: string;
  valueText?: string;
  /** False gives an even sweep, for recording or for finding a threshold. */
  hasDetents?: boolean;
  /** Replaces a screen reader's step of a third of an octave. */
  onStep?(direction: 1 | -1): void;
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

/** The logarithmic rate control, in Hz. Moving the finger away from it makes the drag finer. */
export function RateSlider({ hasDetents = true, ...props }: RateSliderProps) {
  const { value, label = 'Base rate', valueText = formatRate(value) } = props;
  const adjustable = { ...props, label, valueText };
  const colors = useColors();
  const styles = useStyles();
  const [{ width }, onLayout] = useContainerSize();
  const trackLength = Math.max(1, width - 2 * TRACK_INSET);
  const { displayedValue, isDragging, startDrag, moveTo, endDrag } = useDraggedValue(
    adjustable,
    RATE_DETENTS_HZ,
  );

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

  const stepRate = (direction: number) =>
    props.onChange(clamp(value * ACCESSIBILITY_FACTOR ** direction, RATE_RANGE_HZ));
  const viewProps = getAdjustableViewProps(
    { ...adjustable, value: getRatePosition(value) },
    { min: 0, max: 1 },
    props.onStep ?? stepRate,
  );
  const tickPath = getTickPath(trackLength);
  const thresholdX = TRACK_INSET + getRatePosition(TONE_THRESHOLD_HZ) * trackLength;

  return (
    <View>
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <View onLayout={onLayout} style={styles.track} {...viewProps}>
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
      <View aria-hidden style={styles.labels}>
        <ScaleLabel text="Pulse" />
        <View style={[styles.thresholdLabel, { left: thresholdX - THRESHOLD_LABEL_WIDTH / 2 }]}>
          <ScaleLabel text={`${TONE_THRESHOLD_HZ} Hz`} />
        </View>
        <ScaleLabel text="Tone" />
      </View>
    </View>
  );
}

function ScaleLabel({ text }: { text: string }) {
  return (
    <AppText variant="caption" color="textSecondary" isCompact isCentered>
      {text}
    </AppText>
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
  labels: { flexDirection: 'row', justifyContent: 'space-between', marginTop: 4 },
  thresholdLabel: { position: 'absolute', width: THRESHOLD_LABEL_WIDTH },
}));
