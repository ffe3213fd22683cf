const LOCK_NAME = 'overpulse-database';
/** A reloading page releases the lock well within this time. */
const BLOCKED_DELAY_MS = 1500;

/**
 * Resolves when no other tab uses the database, and holds it until this tab closes. In a browser,
 * SQLite's file can be open in only one tab.
 */
export function acquireDatabaseLock(onBlocked: () => void): Promise<void> {
  const blockedTimer = setTimeout(onBlocked, BLOCKED_DELAY_MS);
  return new Promise((resolve) => {
    void navigator.locks.request(LOCK_NAME, () => {
      clearTimeout(blockedTimer);
      resolve();
      return new Promise<never>(() => {});
    });
  });
}
