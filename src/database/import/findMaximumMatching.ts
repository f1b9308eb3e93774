/**
 * Assigns distinct candidates to as many of `items` as possible (Kuhn's algorithm), and returns
 * the items that have one. Earlier items take precedence. Equivalent items must share one array
 * of candidates, which keeps the time linear in their count.
 */
export function findMaximumMatching<Item, Candidate>(
  items: Item[],
  getCandidates: (item: Item) => Candidate[],
): Set<Item> {
  const itemsByCandidate = new Map<Candidate, Item>();
  const firstFreeIndexes = new Map<Candidate[], number>();

  function findFreeCandidate(candidates: Candidate[]) {
    let index = firstFreeIndexes.get(candidates) ?? 0;
    while (itemsByCandidate.has(candidates[index])) index++;
    firstFreeIndexes.set(candidates, index);
    return candidates.at(index);
  }

  const visitedArrays = new Set<Candidate[]>();

  /** Gives `item` a free candidate, or one whose item can be assigned another. */
  function assignItem(item: Item): boolean {
    const candidates = getCandidates(item);
    if (visitedArrays.has(candidates)) return false;

    let candidate = findFreeCandidate(candidates);
    if (candidate === undefined) {
      visitedArrays.add(candidates);
      candidate = candidates.find((assigned) => assignItem(itemsByCandidate.get(assigned)!));
      if (candidate === undefined) return false;
      visitedArrays.clear();
    }
    itemsByCandidate.set(candidate, item);
    return true;
  }

  return new Set(items.filter(assignItem));
}
