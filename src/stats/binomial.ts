import { normalQuantile } from './normal';
import type { Random } from './random';
import { sum } from './summary';

/** P(X = k) for k from `first` to `last`, built outward from the mode so that nothing overflows. */
function probabilitiesBetween(n: number, p: number, first: number, last: number): number[] {
  const mode = Math.min(n, Math.floor((n + 1) * p));
  const weights = new Array<number>(last - first + 1).fill(0);
  weights[mode - first] = 1;
  for (let k = mode; k < last; k++) {
    weights[k + 1 - first] = (weights[k - first] * (n - k) * p) / ((k + 1) * (1 - p));
  }
  for (let k = mode; k > first; k--) {
    weights[k - 1 - first] = (weights[k - first] * k * (1 - p)) / ((n - k + 1) * p);
  }
  const total = sum(weights);
  return weights.map((weight) => weight / total);
}

/** P(X = k) for each k from 0 to n. */
export function binomialProbabilities(n: number, p: number): number[] {
  return probabilitiesBetween(n, p, 0, n);
}

/** The exact chance that the number of successes passes `test`. */
export function binomialChance(n: number, p: number, test: (successes: number) => boolean): number {
  return Math.min(1, sum(binomialProbabilities(n, p).filter((_, successes) => test(successes))));
}

/** A function that gives the first index at which the probabilities add up to more than u. */
function inverseOf(probabilities: number[]): (u: number) => number {
  let total = 0;
  const cumulative = probabilities.map((probability) => (total += probability));
  return (u) => {
    let low = 0;
    let high = cumulative.length - 1;
    while (low < high) {
      const middle = (low + high) >> 1;
      if (cumulative[middle] > u) high = middle;
      else low = middle + 1;
    }
    return low;
  };
}

/** Success counts of `samples` samples. Inverting the distribution costs one random number each, not n. */
export function binomialCounts(random: Random, samples: number, n: number, p: number): number[] {
  const inverse = inverseOf(binomialProbabilities(n, p));
  return Array.from({ length: samples }, () => inverse(random.next()));
}

const TAIL = 0.025;
const TAIL_Z = normalQuantile(1 - TAIL);
// Above this SD the normal quantile is within one count of the exact one, and its cost does not grow.
const EXACT_SD_LIMIT = 15;

/** The middle 95% of the rates that `trials` tries can give when each succeeds with chance p. */
export function chanceRange(trials: number, p: number): [number, number] {
  const centre = trials * p;
  const sd = Math.sqrt(centre * (1 - p));
  if (sd > EXACT_SD_LIMIT) {
    return [Math.round(centre - TAIL_Z * sd) / trials, Math.round(centre + TAIL_Z * sd) / trials];
  }
  const reach = 8 * sd + 10;
  const first = Math.max(0, Math.floor(centre - reach));
  const inverse = inverseOf(
    probabilitiesBetween(trials, p, first, Math.min(trials, Math.ceil(centre + reach))),
  );
  return [(first + inverse(TAIL)) / trials, (first + inverse(1 - TAIL)) / trials];
}
