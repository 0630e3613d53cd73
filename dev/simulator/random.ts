/** A seeded generator (mulberry32), so that simulated data is the same on every run. */
export function createRandom(seed: number) {
  let state = seed >>> 0;

  /** Uniform in [0, 1). */
  function getFraction() {
    state = (state + 0x6d2b79f5) >>> 0;
    let bits = Math.imul(state ^ (state >>> 15), state | 1);
    bits ^= bits + Math.imul(bits ^ (bits >>> 7), bits | 61);
    return ((bits ^ (bits >>> 14)) >>> 0) / 2 ** 32;
  }

  return {
    getBetween: (min: number, max: number) => min + (max - min) * getFraction(),
    /** Bell-shaped, with mean 0 and standard deviation 1. */
    getNoise: () => (getFraction() + getFraction() + getFraction() - 1.5) * 2,
  };
}

export type Random = ReturnType<typeof createRandom>;

/** Returns a sampler of noise with standard deviation 1 that is correlated over `timeConstantS`. */
export function createDrift(random: Random, timeConstantS: number) {
  let value = 0;
  return (elapsedS: number) => {
    const retention = Math.exp(-elapsedS / timeConstantS);
    value = value * retention + Math.sqrt(1 - retention ** 2) * random.getNoise();
    return value;
  };
}
