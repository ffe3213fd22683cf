import { useState } from 'react';
import { useAnimatedReaction } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useThrottledCallback } from 'use-debounce';

const INTERVAL_MS = 120;

/**
 * Follows a value of the UI thread in React state, a few times a second at most. `getValue` is a
 * worklet; its results are compared by identity.
 */
export function useThrottledValue<Value>(getValue: () => Value, initialValue: Value): Value {
  const [value, setValue] = useState(initialValue);
  const setThrottledValue = useThrottledCallback(setValue, INTERVAL_MS, { leading: false });

  useAnimatedReaction(getValue, (nextValue, previousValue) => {
    if (nextValue !== previousValue) scheduleOnRN(setThrottledValue, nextValue);
  });

  return value;
}
