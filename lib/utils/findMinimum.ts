/** The first item with the lowest score; undefined if no score is below `upperBound`. */
export function findMinimum<Item>(
  items: readonly Item[],
  getScore: (item: Item) => number,
  upperBound = Infinity,
): Item | undefined {
  let bestItem: Item | undefined;
  let bestScore = upperBound;
  for (const item of items) {
    const score = getScore(item);
    if (score < bestScore) {
      bestItem = item;
      bestScore = score;
    }
  }
  return bestItem;
}
