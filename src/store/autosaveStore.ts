import { createStore, type StoreApi } from 'zustand';

import type { Database, SqlConnection } from '@/db/types';

import { createStoreContext } from './createStoreContext';

export const AUTOSAVE_DELAY_MS = 1000;
export const AUTOSAVE_RETRY_DELAY_MS = 5000;

export interface SaveTask {
  /** Runs inside the transaction, and again after a failure. */
  write(sql: SqlConnection): Promise<void>;
  /** Runs after the commit, before any later task's `write`. */
  onSaved?(): void;
}

export interface AutosaveState {
  status: 'saved' | 'pending' | 'failed';
  /** Saves within a second. Replaces a pending task with the same `key`. */
  schedule(key: string, task: SaveTask): void;
  /** Saves at once, together with all that is pending. */
  saveNow(key: string, task: SaveTask): Promise<void>;
  /** Saves all that is pending in one transaction. A failure sets `status` and is retried. */
  flush(): Promise<void>;
  /** Drops what is pending, waits for a running save, and ignores every later task. */
  close(): Promise<void>;
}

export type AutosaveStore = StoreApi<AutosaveState>;

/** The only writer of the database, so that every failed write is shown and retried. */
export function createAutosaveStore(database: Database): AutosaveStore {
  const pendingTasks = new Map<string, SaveTask>();
  let timer: ReturnType<typeof setTimeout> | undefined;
  let lastFlush = Promise.resolve();
  let isClosed = false;

  return createStore<AutosaveState>((set, get) => {
    function startTimer(delayMs: number) {
      if (!isClosed) timer ??= setTimeout(get().flush, delayMs);
    }

    function clearTimer() {
      clearTimeout(timer);
      timer = undefined;
    }

    async function writePendingTasks() {
      const entries = [...pendingTasks];
      if (entries.length === 0) return;
      try {
        await database.write(async (sql) => {
          for (const [, task] of entries) await task.write(sql);
        });
      } catch {
        set({ status: 'failed' });
        startTimer(AUTOSAVE_RETRY_DELAY_MS);
        return;
      }
      for (const [key, task] of entries) {
        if (pendingTasks.get(key) === task) pendingTasks.delete(key);
        task.onSaved?.();
      }
      set({ status: pendingTasks.size > 0 ? 'pending' : 'saved' });
    }

    return {
      status: 'saved',
      schedule(key, task) {
        if (isClosed) return;
        // Tasks run in the order of their last scheduling. The copy gives each its own identity.
        pendingTasks.delete(key);
        pendingTasks.set(key, { ...task });
        if (get().status === 'saved') set({ status: 'pending' });
        startTimer(AUTOSAVE_DELAY_MS);
      },
      saveNow(key, task) {
        get().schedule(key, task);
        return get().flush();
      },
      flush() {
        clearTimer();
        lastFlush = lastFlush.then(writePendingTasks);
        return lastFlush;
      },
      close() {
        isClosed = true;
        clearTimer();
        pendingTasks.clear();
        return lastFlush;
      },
    };
  });
}

export const [AutosaveContext, useAutosave] = createStoreContext<AutosaveState>('AutosaveStore');
