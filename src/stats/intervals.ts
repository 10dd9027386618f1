import { binomialChance } from './binomial';
import { normalQuantile } from './normal';
import { tQuantile } from './student';
import { bernoulliSd, momentsOf, sampleSd, standardError } from './summary';

/** What an interval needs from its sample, at any confidence level. */
export interface Estimate {
  value: number;
  /** s for a mean, √(p̂(1−p̂)) for a proportion. */
  sd: number;
  se: number;
}

export interface Interval {
  lo: number;
  hi: number;
  margin: number;
  /** A miss is `low` when the whole interval lies below the truth. */
  outcome: 'hit' | 'low' | 'high';
}

export function estimateMean(sample: readonly number[]): Estimate {
  const moments = momentsOf(sample);
  const sd = sampleSd(moments);
  return { value: moments.mean, sd, se: standardError(sd, sample.length) };
}

export function estimateProportion(successes: number, n: number): Estimate {
  const sd = bernoulliSd(successes / n);
  return { value: successes / n, sd, se: standardError(sd, n) };
}

export function zStar(level: number): number {
  return normalQuantile((1 + level) / 2);
}

export function tStar(level: number, n: number): number {
  return tQuantile((1 + level) / 2, n - 1);
}

export function intervalAround({ value, se }: Estimate, multiplier: number, truth: number): Interval {
  const margin = multiplier * se;
  const lo = value - margin;
  const hi = value + margin;
  return { lo, hi, margin, outcome: hi < truth ? 'low' : lo > truth ? 'high' : 'hit' };
}

/** The exact share of samples whose interval p̂ ± z*·SE captures p. */
export function waldCoverage(p: number, n: number, level: number): number {
  const multiplier = zStar(level);
  return binomialChance(
    n,
    p,
    (k) => intervalAround(estimateProportion(k, n), multiplier, p).outcome === 'hit',
  );
}
