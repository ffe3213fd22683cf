import { createStore, type StoreApi } from 'zustand';

/** Faster text cannot be read. */
const UPDATE_INTERVAL_MS = 100;

export type ReadonlyStore<State> = Omit<StoreApi<State>, 'setState'>;

/**
 * Returns a copy of `source` for React to render. It follows each change at once, except that it
 * follows at intervals while `shouldThrottle` holds, so that a drag causes no render per frame.
 */
export function createThrottledStore<State>(
  source: ReadonlyStore<State>,
  shouldThrottle: (state: State) => boolean,
): ReadonlyStore<State> {
  const copy = createStore(source.getState);
  let timer: ReturnType<typeof setTimeout> | undefined;

  function updateCopy() {
    clearTimeout(timer);
    timer = undefined;
    copy.setState(source.getState(), true);
  }

  source.subscribe((state) => {
    if (shouldThrottle(state)) timer ??= setTimeout(updateCopy, UPDATE_INTERVAL_MS);
    else updateCopy();
  });
  return copy;
}
