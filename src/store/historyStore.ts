import { createStore, type StoreApi } from 'zustand';

const MAX_UNDO_STEPS = 200;

export interface HistoryState<T> {
  present: T;
  past: T[];
  future: T[];
  /** The number of gestures that have begun and not ended. */
  gestureCount: number;
  /** Applies `change` as an undo step. Returning the same object records nothing. */
  edit(change: (present: T) => T): void;
  /** Applies `change` without an undo step. */
  amend(change: (present: T) => T): void;
  /** Edits merge into one undo step until every begun gesture has ended. */
  beginGesture(): void;
  endGesture(): void;
  undo(): void;
  redo(): void;
}

export type HistoryStore<T> = StoreApi<HistoryState<T>>;

/** An immutable value with undo and redo. */
export function createHistoryStore<T>(initialValue: T): HistoryStore<T> {
  let hasGestureStep = false;

  return createStore<HistoryState<T>>((set, get) => ({
    present: initialValue,
    past: [],
    future: [],
    gestureCount: 0,

    edit(change) {
      const { present, past, gestureCount } = get();
      const next = change(present);
      if (next === present) return;
      const nextPast = hasGestureStep ? past : [...past, present].slice(-MAX_UNDO_STEPS);
      hasGestureStep = gestureCount > 0;
      set({ present: next, past: nextPast, future: [] });
    },
    amend(change) {
      set({ present: change(get().present) });
    },
    beginGesture() {
      set({ gestureCount: get().gestureCount + 1 });
    },
    endGesture() {
      const gestureCount = Math.max(0, get().gestureCount - 1);
      if (gestureCount === 0) hasGestureStep = false;
      set({ gestureCount });
    },
    undo() {
      const { present, past, future } = get();
      const previous = past.at(-1);
      if (previous === undefined) return;
      hasGestureStep = false;
      set({ present: previous, past: past.slice(0, -1), future: [present, ...future] });
    },
    redo() {
      const { present, past, future } = get();
      const [next, ...laterValues] = future;
      if (next === undefined) return;
      hasGestureStep = false;
      set({ present: next, past: [...past, present], future: laterValues });
    },
  }));
}
