/** Returns an integer from `minimum` to `maximum`, both included. */
export type RandomInteger = (minimum: number, maximum: number) => number;

/** A linear congruential generator: the same `seed` gives the same sequence. */
export function createSeededRandom(seed: number): RandomInteger {
  let state = seed;
  return (minimum, maximum) => {
    state = (Math.imul(state, 1_664_525) + 1_013_904_223) >>> 0;
    return minimum + Math.floor((state / 2 ** 32) * (maximum - minimum + 1));
  };
}

export function pickRandom<Item>(items: readonly Item[], getRandomInteger: RandomInteger): Item {
  return items[getRandomInteger(0, items.length - 1)] as Item;
}
