export type Random = {
  /** An integer from min to max, both included. */
  nextInteger(min: number, max: number): number;
  pickItem<Item>(items: readonly Item[]): Item;
};

/** A seeded linear congruential generator: the same seed gives the same sample on every engine. */
export function createRandom(seed: number): Random {
  let state = seed >>> 0;

  function nextInteger(min: number, max: number): number {
    state = (Math.imul(state, 1_664_525) + 1_013_904_223) >>> 0;
    return min + Math.floor((state / 2 ** 32) * (max - min + 1));
  }

  return {
    nextInteger,
    pickItem: <Item>(items: readonly Item[]) => items[nextInteger(0, items.length - 1)] as Item,
  };
}
