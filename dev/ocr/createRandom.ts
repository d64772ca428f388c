import { createHash } from 'node:crypto';

export interface Random {
  /** Returns a number from `min` up to, but excluding, `max`. */
  getFloat(min: number, max: number): number;
  /** Returns an integer from `min` to `max`, inclusive. */
  getInteger(min: number, max: number): number;
  getBoolean(trueProbability: number): boolean;
  pickItem<Item>(items: readonly Item[]): Item;
}

/** Returns a generator whose sequence depends only on `seed`. */
export function createRandom(seed: string): Random {
  let counter = 0;

  function getFloat(min: number, max: number): number {
    const hash = createHash('sha256').update(`${seed}:${counter++}`).digest();
    return min + (hash.readUInt32BE() / 2 ** 32) * (max - min);
  }

  return {
    getFloat,
    getInteger: (min, max) => Math.floor(getFloat(min, max + 1)),
    getBoolean: (trueProbability) => getFloat(0, 1) < trueProbability,
    pickItem: (items) => items[Math.floor(getFloat(0, items.length))],
  };
}
