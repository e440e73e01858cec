/** Returns `random()`, uniform in [0, 1): a 32-bit linear congruential generator. */
export function createRandom(seed) {
  const { imul } = Math;
  let state = seed;
  return () => {
    state = (imul(state, 1664525) + 1013904223) >>> 0;
    return state / 2 ** 32;
  };
}
