/** Returns `items` with `item` moved or added to the front, and at most `maxCount` long. */
export function addRecentItem<Item>(items: readonly Item[], item: Item, maxCount: number): Item[] {
  return [item, ...items.filter((otherItem) => otherItem !== item)].slice(0, maxCount);
}
