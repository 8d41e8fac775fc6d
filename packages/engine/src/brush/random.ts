const GOLDEN_RATIO = (1 + Math.sqrt(5)) / 2;

/**
 * Returns a value in [0, 1) that depends only on its integer arguments, so that part of a stroke can
 * be redrawn without replaying a generator. The mixing steps are MurmurHash3's finalizer.
 */
export function getRandomValue(seed: number, index: number, channel: number): number {
  let hash = Math.imul(seed + 1, 0x27d4eb2f) ^ Math.imul(index * 16 + channel + 1, 0x9e3779b1);
  hash = Math.imul(hash ^ (hash >>> 16), 0x85ebca6b);
  hash = Math.imul(hash ^ (hash >>> 13), 0xc2b2ae35);
  return ((hash ^ (hash >>> 16)) >>> 0) / 2 ** 32;
}

/** Returns a value in [0, 1) from the golden ratio sequence, any run of which is evenly spread. */
export function getDitherValue(index: number): number {
  return (index * GOLDEN_RATIO + 0.5) % 1;
}
