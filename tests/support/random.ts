import { getItem } from '@/core/collections';

export interface Random {
  /** Returns a number from 0 inclusive to 1 exclusive. */
  readonly nextFraction: () => number;
  /** Returns an integer from `min` to `max`, both inclusive. */
  readonly nextInteger: (min: number, max: number) => number;
  readonly pickItem: <Item>(items: readonly Item[]) => Item;
}

/** A Mulberry32 generator: equal seeds give equal sequences. */
export function createRandom(seed: number): Random {
  let state = seed;

  function nextFraction(): number {
    state = (state + 0x6d2b79f5) | 0;
    let bits = Math.imul(state ^ (state >>> 15), state | 1);
    bits ^= bits + Math.imul(bits ^ (bits >>> 7), bits | 61);
    return ((bits ^ (bits >>> 14)) >>> 0) / 2 ** 32;
  }

  function nextInteger(min: number, max: number): number {
    return min + Math.floor(nextFraction() * (max - min + 1));
  }

  return {
    nextFraction,
    nextInteger,
    pickItem: (items) => getItem(items, nextInteger(0, items.length - 1)),
  };
}
