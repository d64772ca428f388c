/** Returns the first of the `items` with the highest score, or null if there are none. */
export function findBest<Item>(items: Item[], getScore: (item: Item) => number): Item | null {
  let bestItem: Item | null = null;
  let bestScore = -Infinity;
  for (const item of items) {
    const score = getScore(item);
    if (score > bestScore) {
      bestItem = item;
      bestScore = score;
    }
  }
  return bestItem;
}
