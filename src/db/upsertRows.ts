import type { SqlConnection, SqlValue } from './types';

/** Keeps a statement well below SQLite's limit of 32,766 parameters. */
const ROWS_PER_STATEMENT = 200;

/**
 * Inserts rows, or updates those whose `id` exists, in few statements. `table` and the rows' keys
 * are identifiers from the code; values are always bound.
 */
export async function upsertRows<Row extends Record<keyof Row, SqlValue> & { id: string }>(
  sql: SqlConnection,
  table: string,
  rows: readonly Row[],
): Promise<void> {
  const columns = Object.keys(rows[0] ?? {}) as (keyof Row & string)[];
  const placeholders = `(${columns.map(() => '?').join(', ')})`;
  const assignments = columns
    .filter((column) => column !== 'id')
    .map((column) => `${column} = excluded.${column}`);

  for (let offset = 0; offset < rows.length; offset += ROWS_PER_STATEMENT) {
    const batch = rows.slice(offset, offset + ROWS_PER_STATEMENT);
    await sql.runAsync(
      `INSERT INTO ${table} (${columns.join(', ')})
       VALUES ${batch.map(() => placeholders).join(', ')}
       ON CONFLICT (id) DO UPDATE SET ${assignments.join(', ')}`,
      batch.flatMap((row) => columns.map((column) => row[column])),
    );
  }
}
