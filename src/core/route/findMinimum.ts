/** The first item with the lowest cost. `items` must not be empty. */
export function findMinimum<Item>(items: readonly Item[], getCost: (item: Item) => number): Item {
  return items.reduce((best, next) => (getCost(next) < getCost(best) ? next : best));
}
