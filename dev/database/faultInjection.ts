import type { SqlConnection } from '@/db/types';
import type { DatabaseService } from '@/services/types';

export interface DatabaseControls {
  /** While true, every INSERT, UPDATE and DELETE fails as it does on a full disk. */
  setDatabaseWritesFailing(isFailing: boolean): void;
  /** The next COMMIT never runs, which leaves its transaction open. Resolves when it arrives. */
  stallNextCommit(): Promise<void>;
}

const STARTUP_FAULTS = ['stalled', 'unavailable', 'damaged', 'newer'] as const;
export type StartupFault = (typeof STARTUP_FAULTS)[number];

const WRITE_STATEMENT = /^\s*(INSERT|UPDATE|DELETE|REPLACE)\b/i;
const NEWER_USER_VERSION = 9999;

/** Reads the page's `?database=` parameter. */
export function getRequestedStartupFault(): StartupFault | undefined {
  const name = new URLSearchParams(location.search).get('database');
  return STARTUP_FAULTS.find((fault) => fault === name);
}

/**
 * Wraps the real database so that it can fail. `startupFault` leaves the file unchanged, and lasts
 * until the app deletes it.
 */
export function addFaultInjection(
  realDatabase: DatabaseService,
  startupFault: StartupFault | undefined,
): { database: DatabaseService; databaseControls: DatabaseControls } {
  let areWritesFailing = false;
  let reportStalledCommit: (() => void) | undefined;

  function checkStatement(source: string): void {
    if (startupFault === 'damaged') {
      throw new Error('Error code 11: database disk image is malformed');
    }
    if (areWritesFailing && WRITE_STATEMENT.test(source)) {
      throw new Error('Error code 13: database or disk is full');
    }
  }

  async function connect(): Promise<SqlConnection> {
    if (startupFault === 'stalled') return new Promise(() => {});
    if (startupFault === 'unavailable') {
      throw new Error('Error code 14: unable to open database file');
    }
    const connection = await realDatabase.connect();
    return {
      async execAsync(source) {
        checkStatement(source);
        if (source === 'COMMIT' && reportStalledCommit) {
          reportStalledCommit();
          return new Promise(() => {});
        }
        return connection.execAsync(source);
      },
      async runAsync(source, params) {
        checkStatement(source);
        return connection.runAsync(source, params);
      },
      async getAllAsync(source, params) {
        checkStatement(source);
        const isVersionReplaced = startupFault === 'newer' && source === 'PRAGMA user_version';
        const query = isVersionReplaced ? `SELECT ${NEWER_USER_VERSION} AS user_version` : source;
        return connection.getAllAsync(query, params);
      },
      closeAsync: () => connection.closeAsync(),
    };
  }

  async function deleteFile(): Promise<void> {
    await realDatabase.deleteFile();
    startupFault = undefined;
  }

  return {
    database: { connect, deleteFile },
    databaseControls: {
      setDatabaseWritesFailing(isFailing) {
        areWritesFailing = isFailing;
      },
      stallNextCommit: () => new Promise((resolve) => (reportStalledCommit = resolve)),
    },
  };
}
