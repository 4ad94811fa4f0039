import { unsafeUniformIntDistribution, xoroshiro128plus } from 'pure-rand';

const RANGE = 2 ** 32;

/** A seeded replacement for `Math.random`. */
export function createRandom(seed) {
  // The jump decorrelates the first values of consecutive seeds.
  const generator = xoroshiro128plus(seed).jump();
  return () => unsafeUniformIntDistribution(0, RANGE - 1, generator) / RANGE;
}
