import type { SqlConnection } from './types';

/** Returns the stored settings over `defaults`. */
export async function loadSettings<T extends object>(sql: SqlConnection, defaults: T): Promise<T> {
  const rows = await sql.getAllAsync<{ key: string; value_json: string }>(
    'SELECT key, value_json FROM settings',
    [],
  );
  const entries = rows.map((row): [string, unknown] => [row.key, JSON.parse(row.value_json)]);
  return { ...defaults, ...Object.fromEntries(entries) };
}

export async function saveSetting(sql: SqlConnection, key: string, value: unknown): Promise<void> {
  await sql.runAsync('INSERT OR REPLACE INTO settings (key, value_json) VALUES (?, ?)', [
    key,
    JSON.stringify(value),
  ]);
}
