import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedProps, useSharedValue } from 'react-native-reanimated';
import Svg, { Circle, Path } from 'react-native-svg';

import type { NumberRange } from '@/constants/limits';
import { MIN_TOUCH_SIZE } from '@/constants/tokens';
import { clamp, roundToStep } from '@/domain/common/math';
import { useColors } from '@/theme/theme';

import type { DraggedValue } from './adjustable';

const AnimatedPath = Animated.createAnimatedComponent(Path);

const CENTER = MIN_TOUCH_SIZE / 2;
const ARC_RADIUS = 17;
const ARC_WIDTH = 3;
const CAP_RADIUS = 12;
const POINTER_WIDTH = 2;
const POINTER_INNER_RADIUS = 4;
const POINTER_OUTER_RADIUS = 10;
const SWEEP_DEGREES = 270;
/** The vertical drag that covers the whole range. */
const DRAG_DISTANCE = 180;
/** Less than a scroll view's own threshold, so that the knob takes the drag first. */
const ACTIVATION_DISTANCE = 3;

export interface DialScale {
  range: NumberRange;
  step: number;
  /** A double tap returns here, and a drag ticks here. */
  defaultValue: number;
  /** Where the coloured arc starts; the range's minimum unless given. */
  originValue?: number;
}

interface KnobDialProps extends DialScale {
  draggedValue: DraggedValue;
  color: string;
}

/** Degrees clockwise from the top. */
function getAngle(value: number, range: NumberRange): number {
  'worklet';
  return ((value - range.min) / (range.max - range.min) - 0.5) * SWEEP_DEGREES;
}

function getDialPoint(angle: number, radius: number): string {
  'worklet';
  const radians = (angle * Math.PI) / 180;
  return `${CENTER + radius * Math.sin(radians)} ${CENTER - radius * Math.cos(radians)}`;
}

function getArcPath(angleA: number, angleB: number): string {
  'worklet';
  const startAngle = Math.min(angleA, angleB);
  // An arc of zero length would not be drawn; this leaves a dot.
  const endAngle = Math.max(angleA, angleB) + 0.01;
  const largeArcFlag = endAngle - startAngle > 180 ? 1 : 0;
  const radii = `${ARC_RADIUS} ${ARC_RADIUS}`;
  const startPoint = getDialPoint(startAngle, ARC_RADIUS);
  return `M ${startPoint} A ${radii} 0 ${largeArcFlag} 1 ${getDialPoint(endAngle, ARC_RADIUS)}`;
}

function getPointerPath(angle: number): string {
  'worklet';
  const innerPoint = getDialPoint(angle, POINTER_INNER_RADIUS);
  return `M ${innerPoint} L ${getDialPoint(angle, POINTER_OUTER_RADIUS)}`;
}

/** A knob's gestures and drawing. It follows its value on the UI thread, without rendering. */
export function KnobDial(props: KnobDialProps) {
  const { range, step, defaultValue, originValue = range.min, color } = props;
  const { displayedValue, startDrag, moveTo, endDrag } = props.draggedValue;
  const colors = useColors();
  const unroundedValue = useSharedValue(0);

  const drag = Gesture.Pan()
    .minDistance(ACTIVATION_DISTANCE)
    .onStart(() => {
      unroundedValue.set(displayedValue.get());
      startDrag();
    })
    .onChange(({ changeY }) => {
      const change = (-changeY / DRAG_DISTANCE) * (range.max - range.min);
      unroundedValue.set(clamp(unroundedValue.get() + change, range));
      moveTo(roundToStep(unroundedValue.get(), step));
    })
    .onEnd(endDrag);
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .onStart(() => moveTo(defaultValue));

  const arcProps = useAnimatedProps(() => ({
    d: getArcPath(getAngle(originValue, range), getAngle(displayedValue.get(), range)),
  }));
  const pointerProps = useAnimatedProps(() => ({
    d: getPointerPath(getAngle(displayedValue.get(), range)),
  }));

  return (
    <GestureDetector gesture={Gesture.Race(drag, doubleTap)}>
      <View style={styles.dial}>
        <Svg width={MIN_TOUCH_SIZE} height={MIN_TOUCH_SIZE} fill="none" style={styles.drawing}>
          <Path
            d={getArcPath(-SWEEP_DEGREES / 2, SWEEP_DEGREES / 2)}
            stroke={colors.surfaceRaised}
            strokeWidth={ARC_WIDTH}
            strokeLinecap="round"
          />
          <AnimatedPath
            animatedProps={arcProps}
            stroke={color}
            strokeWidth={ARC_WIDTH}
            strokeLinecap="round"
          />
          <Circle cx={CENTER} cy={CENTER} r={CAP_RADIUS} fill={colors.surfaceRaised} />
          <AnimatedPath
            animatedProps={pointerProps}
            stroke={colors.textPrimary}
            strokeWidth={POINTER_WIDTH}
            strokeLinecap="round"
          />
        </Svg>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  dial: { width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE },
  drawing: { position: 'absolute', top: 0, left: 0 },
});
