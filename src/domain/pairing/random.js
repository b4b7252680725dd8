import { uniformInt } from 'pure-rand/distribution/uniformInt';
import { xoroshiro128plus } from 'pure-rand/generator/xoroshiro128plus';

export const createRandomGenerator = seed => {
  const generator = xoroshiro128plus(seed);
  // Without the jump, consecutive seeds begin with almost the same numbers.
  generator.jump();
  return generator;
};

/** Returns a random integer from 0 to `length` - 1. */
export const drawIndex = (generator, length) => uniformInt(generator, 0, length - 1);

export const shuffleItems = (generator, items) => {
  const remaining = [...items];
  return items.map(() => remaining.splice(drawIndex(generator, remaining.length), 1)[0]);
};
