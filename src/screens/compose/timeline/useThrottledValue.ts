import { useEffect, useRef, useState } from 'react';
import { useAnimatedReaction } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

const INTERVAL_MS = 120;

/**
 * Follows a value of the UI thread in React state, a few times a second at most. `getValue` is a
 * worklet; its results are compared by identity.
 */
export function useThrottledValue<Value>(getValue: () => Value, initialValue: Value): Value {
  const [value, setValue] = useState(initialValue);
  const latestValue = useRef(initialValue);
  const timer = useRef<ReturnType<typeof setTimeout>>(undefined);

  function receiveValue(nextValue: Value) {
    latestValue.current = nextValue;
    if (timer.current !== undefined) return;
    timer.current = setTimeout(() => {
      timer.current = undefined;
      setValue(latestValue.current);
    }, INTERVAL_MS);
  }

  useAnimatedReaction(getValue, (nextValue, previousValue) => {
    if (nextValue !== previousValue) scheduleOnRN(receiveValue, nextValue);
  });

  useEffect(
    () => () => {
      clearTimeout(timer.current);
      timer.current = undefined;
    },
    [],
  );

  return value;
}
