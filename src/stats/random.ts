export interface Random {
  /** A uniform value in [0, 1). */
  next(): number;
}

// Under Hermes, Math.random is twice as fast as any generator written in JavaScript.
export const systemRandom: Random = { next: Math.random };

/** A reproducible source: a Weyl sequence passed through an integer hash. */
export function seededRandom(seed: number): Random {
  let state = seed | 0;
  return {
    next() {
      state = (state + 0x9e3779b9) | 0;
      let bits = Math.imul(state ^ (state >>> 16), 0x21f0aaad);
      bits = Math.imul(bits ^ (bits >>> 15), 0x735a2d97);
      return ((bits ^ (bits >>> 15)) >>> 0) / 2 ** 32;
    },
  };
}

/** n values from N(mean, sd), two at a time by the Box–Muller transform. */
export function normalSample(random: Random, n: number, mean = 0, sd = 1): number[] {
  const values: number[] = [];
  while (values.length < n) {
    // 1 − u is never 0, so the logarithm is finite.
    const radius = sd * Math.sqrt(-2 * Math.log(1 - random.next()));
    const angle = 2 * Math.PI * random.next();
    values.push(mean + radius * Math.cos(angle));
    if (values.length < n) values.push(mean + radius * Math.sin(angle));
  }
  return values;
}

export function bernoulliSample(random: Random, n: number, p: number): number[] {
  return Array.from({ length: n }, () => (random.next() < p ? 1 : 0));
}

/** Overwrites `sample` with draws, with replacement, and returns their sum. A batch reuses one array. */
export function resampleInto(sample: number[], random: Random, population: readonly number[]): number {
  const size = population.length;
  let total = 0;
  for (let i = 0, n = sample.length; i < n; i++) {
    total += sample[i] = population[(random.next() * size) | 0];
  }
  return total;
}
