import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';

import type { DatabaseService } from './types';

const DATABASE_NAME = 'overpulse.db';

/** Without `directory`, expo-sqlite's default is used. */
export function createDatabaseService(directory?: string): DatabaseService {
  return {
    connect: () => openDatabaseAsync(DATABASE_NAME, { useNewConnection: true }, directory),
    deleteFile: () => deleteDatabaseAsync(DATABASE_NAME, directory),
  };
}
