export type SqlValue = string | number | null;

/** The part of expo-sqlite's connection that the app uses. */
export interface SqlConnection {
  execAsync(source: string): Promise<void>;
  runAsync(source: string, params: SqlValue[]): Promise<unknown>;
  getAllAsync<Row>(source: string, params: SqlValue[]): Promise<Row[]>;
  closeAsync(): Promise<void>;
}

/** Runs one task at a time, so that no statement lands in another task's transaction. */
export interface Database {
  /** Runs `task` outside a transaction. */
  read<T>(task: (sql: SqlConnection) => Promise<T>): Promise<T>;
  /** Runs `task` in one transaction, which is rolled back if it rejects. */
  write(task: (sql: SqlConnection) => Promise<void>): Promise<void>;
  close(): Promise<void>;
}
