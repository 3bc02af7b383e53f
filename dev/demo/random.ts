import { uniformFloat64 } from 'pure-rand/distribution/uniformFloat64';
import { mersenne } from 'pure-rand/generator/mersenne';

export interface Random {
  /** Returns a number in [0, 1). */
  nextFloat(): number;
  /** Both bounds are inclusive. */
  nextInteger(min: number, max: number): number;
  pickItem<Item>(items: ArrayLike<Item>): Item;
}

export function createRandom(seed: number): Random {
  const generator = mersenne(seed);
  const nextFloat = (): number => uniformFloat64(generator);
  const nextInteger = (min: number, max: number): number =>
    min + Math.floor(nextFloat() * (max - min + 1));
  return {
    nextFloat,
    nextInteger,
    pickItem: items => items[nextInteger(0, items.length - 1)]!,
  };
}
