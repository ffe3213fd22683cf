/** Returns a number in [0, 1), as `Math.random` does. */
export type Random = () => number;

export function shuffle<Item>(items: readonly Item[], random: Random): Item[] {
  return items
    .map((item) => ({ item, sortKey: random() }))
    .sort((a, b) => a.sortKey - b.sortKey)
    .map(({ item }) => item);
}

/** Picks an item with a probability proportional to its weight. Weights are positive. */
export function pickWeighted<Item>(
  items: readonly Item[],
  getWeight: (item: Item) => number,
  random: Random,
): Item {
  // The largest of u^(1/weight), for uniform u, is a weighted sample (Efraimidis and Spirakis).
  return items
    .map((item) => ({ item, sortKey: random() ** (1 / getWeight(item)) }))
    .reduce((best, candidate) => (candidate.sortKey > best.sortKey ? candidate : best)).item;
}
