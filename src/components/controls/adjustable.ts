import { useEffect, useEffectEvent, useState } from 'react';
import type { ViewProps } from 'react-native';
import { type SharedValue, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { NumberRange } from '@/constants/limits';

import { playSelectionHaptic } from '../haptics';

/** What knobs and sliders have in common. */
export interface AdjustableProps {
  /** What a screen reader says, such as "Voice 2 level". */
  label: string;
  value: number;
  /** The spoken value with its unit. */
  valueText: string;
  onChange(value: number): void;
  /** These two bracket a drag, so that its changes can be one undo step. */
  onGestureStart?(): void;
  onGestureEnd?(): void;
}

/** Makes a view an adjustable element; `adjust` receives 1 for an increment and −1 for a decrement. */
export function getAdjustableViewProps(
  { label, value, valueText }: AdjustableProps,
  range: NumberRange,
  adjust: (direction: 1 | -1) => void,
): ViewProps {
  // The native accessibility value holds integers.
  const percent = Math.round((100 * (value - range.min)) / (range.max - range.min));
  return {
    accessible: true,
    // iOS gives the adjustable trait for this role only, not for `role: 'slider'`.
    accessibilityRole: 'adjustable',
    'aria-label': label,
    'aria-valuemin': 0,
    'aria-valuemax': 100,
    'aria-valuenow': percent,
    'aria-valuetext': valueText,
    accessibilityActions: [{ name: 'increment' }, { name: 'decrement' }],
    onAccessibilityAction: ({ nativeEvent }) => {
      if (nativeEvent.actionName === 'increment') adjust(1);
      if (nativeEvent.actionName === 'decrement') adjust(-1);
    },
  };
}

export interface DraggedValue {
  displayedValue: SharedValue<number>;
  isDragging: SharedValue<boolean>;
  /** Worklets. */
  startDrag(): void;
  moveTo(value: number): void;
  endDrag(): void;
}

/**
 * Holds a control's value on the UI thread. A drag moves it there at once, through the returned
 * worklets, and reports each change to JavaScript; otherwise it follows the `value` prop.
 */
export function useDraggedValue(props: AdjustableProps, detents: readonly number[]): DraggedValue {
  const { value, onChange, onGestureStart, onGestureEnd } = props;
  const displayedValue = useSharedValue(value);
  const isDragging = useSharedValue(false);
  const [finishedDragCount, setFinishedDragCount] = useState(0);

  // Also after each drag, since the owner may have rounded or refused its last value.
  useEffect(() => {
    if (!isDragging.get()) displayedValue.set(value);
  }, [value, finishedDragCount, displayedValue, isDragging]);

  // A rotation or an undo can unmount a control in mid-drag, and its undo step must still end.
  const endUnfinishedDrag = useEffectEvent(() => {
    if (isDragging.get()) onGestureEnd?.();
  });
  useEffect(() => () => endUnfinishedDrag(), []);

  const reportChange = (nextValue: number) => {
    onChange(nextValue);
    if (detents.includes(nextValue)) playSelectionHaptic();
  };

  const reportEnd = () => {
    onGestureEnd?.();
    setFinishedDragCount((count) => count + 1);
  };

  const startDrag = () => {
    'worklet';
    isDragging.set(true);
    if (onGestureStart) scheduleOnRN(onGestureStart);
  };

  const moveTo = (nextValue: number) => {
    'worklet';
    if (nextValue === displayedValue.get()) return;
    displayedValue.set(nextValue);
    scheduleOnRN(reportChange, nextValue);
  };

  const endDrag = () => {
    'worklet';
    isDragging.set(false);
    scheduleOnRN(reportEnd);
  };

  return { displayedValue, isDragging, startDrag, moveTo, endDrag };
}
