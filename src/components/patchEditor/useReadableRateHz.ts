import { useEffect, useState } from 'react';
import { useThrottledCallback } from 'use-debounce';

import { selectRateHz, usePatchEditorStore } from '@/store/patchEditor/patchEditorStore';

/** Faster text cannot be read, and a drag would cause a render in every frame. */
const UPDATE_INTERVAL_MS = 90;

/** The editor's base rate, for text: a single change at once, and a drag at intervals. */
export function useReadableRateHz(): number {
  const store = usePatchEditorStore();
  const [rateHz, setRateHz] = useState(() => selectRateHz(store.getState()));
  const showRate = useThrottledCallback(setRateHz, UPDATE_INTERVAL_MS);

  useEffect(
    () =>
      store.subscribe((state, previous) => {
        if (selectRateHz(state) !== selectRateHz(previous)) showRate(selectRateHz(state));
      }),
    [store, showRate],
  );

  return rateHz;
}
