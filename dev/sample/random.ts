import { uniformInt } from 'pure-rand/distribution/uniformInt';
import { mersenne } from 'pure-rand/generator/mersenne';
import { v4 as createRandomUuid } from 'uuid';

export type Random = ReturnType<typeof createRandom>;

export function createRandom(seed: number) {
  const generator = mersenne(seed);
  const pickInteger = (min: number, max: number) => uniformInt(generator, min, max);
  return {
    pickInteger,
    pickItem: <Item>(items: readonly Item[]) => items[pickInteger(0, items.length - 1)] as Item,
    createId: () => createRandomUuid({ random: new Uint8Array(16).map(() => pickInteger(0, 255)) }),
  };
}
