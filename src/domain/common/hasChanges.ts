/** Whether assigning `changes` would alter `item`. Values are compared by identity. */
export function hasChanges<T extends object>(item: T, changes: Partial<T>): boolean {
  return (Object.keys(changes) as (keyof T)[]).some((key) => item[key] !== changes[key]);
}
