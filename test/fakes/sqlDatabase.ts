import initSqlJs from 'sql.js';

import { openDatabase } from '@/db/openDatabase';
import type { SqlConnection, SqlValue } from '@/db/types';

/**
 * A DatabaseService on real SQLite (sql.js), in memory. The data survives closing, as a file would.
 * `statements` logs every statement, and `failWhen` makes matching ones fail like a full disk.
 */
export async function createSqlDatabaseService(fileBytes?: Uint8Array) {
  const { Database } = await initSqlJs();
  let database = new Database(fileBytes);
  let shouldFail = (_source: string) => false;
  const statements: string[] = [];

  function checkStatement(source: string) {
    statements.push(source);
    if (shouldFail(source)) throw new Error('database or disk is full');
  }

  function query(source: string, params: SqlValue[] = []) {
    const statement = database.prepare(source, params);
    const rows = [];
    while (statement.step()) rows.push(statement.getAsObject());
    statement.free();
    return rows;
  }

  const connection: SqlConnection = {
    async execAsync(source) {
      checkStatement(source);
      database.exec(source);
    },
    async runAsync(source, params) {
      checkStatement(source);
      database.run(source, params);
    },
    async getAllAsync<Row>(source: string, params: SqlValue[]) {
      checkStatement(source);
      return query(source, params) as Row[];
    },
    async closeAsync() {},
  };

  return {
    connect: async () => connection,
    async deleteFile() {
      database = new Database();
    },
    statements,
    query,
    exportFile: () => database.export(),
    failWhen(predicate: (source: string) => boolean) {
      shouldFail = predicate;
    },
  };
}

export async function openTestDatabase() {
  const service = await createSqlDatabaseService();
  return { service, database: await openDatabase(await service.connect()) };
}
