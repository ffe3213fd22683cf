import type { SqlConnection } from '@/db/types';
import type { DatabaseService } from '@/services/types';

export interface DatabaseControls {
  /** While true, every INSERT, UPDATE and DELETE fails as it does on a full disk. */
  setDatabaseWritesFailing(isFailing: boolean): void;
}

const WRITE_STATEMENT = /^\s*(INSERT|UPDATE|DELETE|REPLACE)\b/i;

/** Wraps the real database so that a test can make its writes fail. */
export function addFaultInjection(realDatabase: DatabaseService): {
  database: DatabaseService;
  databaseControls: DatabaseControls;
} {
  let areWritesFailing = false;

  function checkStatement(source: string): void {
    if (areWritesFailing && WRITE_STATEMENT.test(source)) {
      throw new Error('Error code 13: database or disk is full');
    }
  }

  async function connect(): Promise<SqlConnection> {
    const connection = await realDatabase.connect();
    return {
      async execAsync(source) {
        checkStatement(source);
        return connection.execAsync(source);
      },
      async runAsync(source, params) {
        checkStatement(source);
        return connection.runAsync(source, params);
      },
      getAllAsync: (source, params) => connection.getAllAsync(source, params),
      closeAsync: () => connection.closeAsync(),
    };
  }

  return {
    database: { ...realDatabase, connect },
    databaseControls: {
      setDatabaseWritesFailing(isFailing) {
        areWritesFailing = isFailing;
      },
    },
  };
}
