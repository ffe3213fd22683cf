import { MIGRATIONS } from './migrations';
import type { Database, SqlConnection } from './types';

/** The database was written by a later version of the app. */
export class NewerDatabaseError extends Error {}

/** The file is not a database, or SQLite finds it malformed. */
export class DamagedDatabaseError extends Error {}

/** SQLite's messages for SQLITE_CORRUPT and SQLITE_NOTADB. */
const CORRUPTION_PATTERN = /malformed|not a database/i;

async function runTransaction(sql: SqlConnection, task: () => Promise<void>): Promise<void> {
  await sql.execAsync('BEGIN IMMEDIATE');
  try {
    await task();
    await sql.execAsync('COMMIT');
  } catch (error) {
    // On a full disk SQLite has already rolled back, and ROLLBACK's error would hide that cause.
    await sql.execAsync('ROLLBACK').catch(() => undefined);
    throw error;
  }
}

async function applyMigrations(sql: SqlConnection, migrations: readonly string[]): Promise<void> {
  const [row] = await sql.getAllAsync<{ user_version: number }>('PRAGMA user_version', []);
  const version = row?.user_version ?? 0;
  if (version > migrations.length) {
    throw new NewerDatabaseError(`user_version ${version} exceeds ${migrations.length}`);
  }
  for (const [index, migration] of migrations.entries()) {
    if (index < version) continue;
    await runTransaction(sql, () =>
      sql.execAsync(`${migration}; PRAGMA user_version = ${index + 1}`),
    );
  }
}

async function checkIntegrity(sql: SqlConnection): Promise<void> {
  const [row] = await sql.getAllAsync<{ quick_check: string }>('PRAGMA quick_check(1)', []);
  if (row?.quick_check !== 'ok') throw new DamagedDatabaseError(`quick_check: ${row?.quick_check}`);
}

function serializeAccess(sql: SqlConnection): Database {
  let lastTask: Promise<unknown> = Promise.resolve();

  function enqueue<T>(task: () => Promise<T>): Promise<T> {
    const result = lastTask.then(task);
    lastTask = result.catch(() => undefined);
    return result;
  }

  return {
    read: (task) => enqueue(() => task(sql)),
    write: (task) => enqueue(() => runTransaction(sql, () => task(sql))),
    close: () => enqueue(() => sql.closeAsync()),
  };
}

/** Checks and migrates the database. A damaged or newer one is closed unchanged. */
export async function openDatabase(sql: SqlConnection, migrations = MIGRATIONS): Promise<Database> {
  try {
    await checkIntegrity(sql);
    await sql.execAsync('PRAGMA foreign_keys = ON');
    await applyMigrations(sql, migrations);
    return serializeAccess(sql);
  } catch (error) {
    await sql.closeAsync();
    if (CORRUPTION_PATTERN.test(String(error))) {
      throw new DamagedDatabaseError(String(error), { cause: error });
    }
    throw error;
  }
}
