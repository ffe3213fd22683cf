import { type StyleProp, View, type ViewStyle } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useDerivedValue } from 'react-native-reanimated';

import type { NumberRange } from '@/constants/limits';
import { MIN_TOUCH_SIZE, RADIUS } from '@/constants/tokens';
import { clamp, roundToStep } from '@/domain/common/math';
import { useContainerSize } from '@/hooks/useContainerSize';
import { createThemedStyles } from '@/theme/theme';

import { type AdjustableProps, getAdjustableViewProps, useDraggedValue } from './adjustable';
import { useSliderGesture } from './sliderGesture';

const THUMB_SIZE = 16;
const TRACK_HEIGHT = 4;
/** A screen reader crosses the range in about this many steps. */
const ACCESSIBILITY_STEP_COUNT = 20;

interface SliderProps extends AdjustableProps {
  range: NumberRange;
  step: number;
  style?: StyleProp<ViewStyle>;
}

export function Slider(props: SliderProps) {
  const { value, range, step, style } = props;
  const styles = useStyles();
  const [{ width }, onLayout] = useContainerSize();
  const trackLength = Math.max(1, width - THUMB_SIZE);
  const span = range.max - range.min;
  const { displayedValue, startDrag, moveTo, endDrag } = useDraggedValue(props, []);
  const position = useDerivedValue(() => (displayedValue.get() - range.min) / span);

  const gesture = useSliderGesture({
    trackStart: THUMB_SIZE / 2,
    trackLength,
    position,
    startDrag,
    endDrag,
    moveToPosition: (nextPosition) => {
      'worklet';
      moveTo(roundToStep(range.min + nextPosition * span, step));
    },
  });
  const fillStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: (position.get() - 1) * trackLength }],
  }));
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: position.get() * trackLength }],
  }));
  const viewProps = getAdjustableViewProps(props, range, (direction) => {
    const change = direction * Math.max(step, span / ACCESSIBILITY_STEP_COUNT);
    props.onChange(clamp(roundToStep(value + change, step), range));
  });

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View onLayout={onLayout} style={[styles.container, style]} {...viewProps}>
        <View style={styles.track}>
          <Animated.View style={[styles.fill, fillStyle]} />
        </View>
        <Animated.View style={[styles.thumb, thumbStyle]} />
      </View>
    </GestureDetector>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { height: MIN_TOUCH_SIZE, justifyContent: 'center' },
  track: {
    height: TRACK_HEIGHT,
    marginHorizontal: THUMB_SIZE / 2,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.surfaceRaised,
    overflow: 'hidden',
  },
  fill: { flex: 1, backgroundColor: colors.accent },
  thumb: {
    position: 'absolute',
    left: 0,
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.textPrimary,
  },
}));
