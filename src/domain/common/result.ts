/** The outcome of reading input or attempting an edit. `message` is shown to the user. */
export type Result<T> = { ok: true; value: T } | { ok: false; message: string };

export function succeed<T>(value: T): Result<T> {
  return { ok: true, value };
}

export function fail(message: string): Result<never> {
  return { ok: false, message };
}
