export interface Random {
  /** A uniform value in [0, 1), with a double's full precision. */
  next(): number;
}

// Under Hermes, Math.random is twice as fast as any generator written in JavaScript.
export const systemRandom: Random = { next: Math.random };

/** A reproducible source: a Weyl sequence passed through an integer hash. */
export function seededRandom(seed: number): Random {
  let state = seed | 0;
  const next32 = (): number => {
    state = (state + 0x9e3779b9) | 0;
    let bits = Math.imul(state ^ (state >>> 16), 0x21f0aaad);
    bits = Math.imul(bits ^ (bits >>> 15), 0x735a2d97);
    return (bits ^ (bits >>> 15)) >>> 0;
  };
  return { next: () => next32() / 2 ** 32 + (next32() >>> 11) / 2 ** 53 };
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

export function resample(random: Random, n: number, population: readonly number[]): number[] {
  return Array.from({ length: n }, () => population[Math.floor(random.next() * population.length)]);
}

/**
 * The sum of a resample, for a batch that needs nothing else. Asking for a random number is the slow step on a
 * phone, so each gives three draws: its first three digits in base N. That needs N³ to be far below 2⁵³.
 */
export function resampledSum(random: Random, n: number, population: readonly number[]): number {
  const size = population.length;
  let total = 0;
  let left = n;
  for (; left >= 3; left -= 3) {
    const first = random.next() * size;
    const i = first | 0;
    const second = (first - i) * size;
    const j = second | 0;
    total += population[i] + population[j] + population[((second - j) * size) | 0];
  }
  for (; left > 0; left--) total += population[(random.next() * size) | 0];
  return total;
}
