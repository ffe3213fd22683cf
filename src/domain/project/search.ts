/**
 * Binary search: the index of the first item for which `isPast` holds, or the length if none.
 * `isPast` must be false for a prefix of `items` and true for the rest.
 */
export function findPartitionIndex<T>(items: readonly T[], isPast: (item: T) => boolean): number {
  'worklet';
  let low = 0;
  let high = items.length;
  while (low < high) {
    const middle = (low + high) >> 1;
    if (isPast(items[middle] as T)) high = middle;
    else low = middle + 1;
  }
  return low;
}
