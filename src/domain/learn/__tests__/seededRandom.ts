/** The Park–Miller generator, so that a failure repeats. */
export function createSeededRandom(seed = 20_240_607) {
  let state = seed;
  return () => {
    state = (state * 48_271) % 2_147_483_647;
    return state / 2_147_483_647;
  };
}
