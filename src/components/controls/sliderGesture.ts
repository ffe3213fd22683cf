import { Gesture } from 'react-native-gesture-handler';
import { type SharedValue, useSharedValue } from 'react-native-reanimated';

import { clamp } from '@/domain/common/math';

const UNIT_RANGE = { min: 0, max: 1 };
const ACTIVATION_DISTANCE = 4;
/** A vertical drag of this length scrolls the page instead. */
const SCROLL_DISTANCE = 12;
/** A drag that starts this close to the thumb moves it from where it is. */
const GRAB_DISTANCE = 24;
/** Each multiple of this distance above or below the track makes the drag finer. */
const FINE_DRAG_DISTANCE = 50;

interface SliderGestureOptions {
  /** Where the thumb's centre starts, and how far it travels. */
  trackStart: number;
  trackLength: number;
  /** The thumb's position, 0–1. */
  position: Readonly<SharedValue<number>>;
  /** Worklets. `precision` is 1 on the track and grows as the finger leaves it. */
  startDrag(): void;
  moveToPosition(position: number, precision: number): void;
  endDrag(): void;
}

/** A horizontal drag, or a tap that jumps to the finger. */
export function useSliderGesture(options: SliderGestureOptions) {
  const { trackStart, trackLength, position, startDrag, moveToPosition, endDrag } = options;
  const touchStartX = useSharedValue(0);
  const anchorX = useSharedValue(0);
  const dragPosition = useSharedValue(0);

  const getPositionAt = (x: number) => {
    'worklet';
    return clamp((x - trackStart) / trackLength, UNIT_RANGE);
  };

  const drag = Gesture.Pan()
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .failOffsetY([-SCROLL_DISTANCE, SCROLL_DISTANCE])
    .onBegin(({ x }) => touchStartX.set(x))
    .onStart(() => {
      const touchPosition = getPositionAt(touchStartX.get());
      const isOnThumb = Math.abs(touchPosition - position.get()) * trackLength < GRAB_DISTANCE;
      dragPosition.set(isOnThumb ? position.get() : touchPosition);
      anchorX.set(touchStartX.get());
      startDrag();
    })
    .onUpdate(({ x, translationY }) => {
      const precision = Math.max(1, Math.abs(translationY) / FINE_DRAG_DISTANCE) ** 2;
      const change = (x - anchorX.get()) / trackLength / precision;
      anchorX.set(x);
      dragPosition.set(dragPosition.get() + change);
      moveToPosition(clamp(dragPosition.get(), UNIT_RANGE), precision);
    })
    .onEnd(endDrag);

  const tap = Gesture.Tap()
    .maxDistance(SCROLL_DISTANCE)
    .onStart(({ x }) => {
      startDrag();
      moveToPosition(getPositionAt(x), 1);
      endDrag();
    });

  return Gesture.Race(drag, tap);
}
