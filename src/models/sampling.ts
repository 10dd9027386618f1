import { binomialCounts, binomialProbabilities } from '@/stats/binomial';
import { binIndex, countInBins, latticeBins, latticeBinsFromTop, type Bins } from '@/stats/bins';
import type { Normal } from '@/stats/normal';
import { bernoulliSample, resample, resampledSum, type Random } from '@/stats/random';
import { momentsOf, NO_MOMENTS, standardError, sum, type Moments } from '@/stats/summary';

import type { Population } from './population';

export const MOST_SAMPLES = 100_000;
export const BINS_PER_SE = 3;
const LARGEST_BATCH = 1000;

/** What is fixed before the first draw. */
export interface SamplingPlan {
  population: Population;
  n: number;
  bins: Bins;
  theory: Normal & { skew: number };
  /** For proportions, the binomial probability of each bin. */
  exact?: number[];
}

/** The means are kept as bin counts and moments, so a run is the same size however long it gets. */
export interface SamplingRun {
  plan: SamplingPlan;
  counts: number[];
  moments: Moments;
  lastSample: number[];
  lastBatch: number;
}

function exactShares(bins: Bins, n: number, p: number): number[] {
  const shares = countInBins(bins, []);
  binomialProbabilities(n, p).forEach((probability, k) => (shares[binIndex(bins, k / n)] += probability));
  return shares;
}

export function startRun(population: Population, n: number): SamplingRun {
  const se = standardError(population.sd, n);
  // The bins start at the end where means crowd, so that no tall bar stands over impossible values.
  const layBins = population.skew < 0 ? latticeBinsFromTop : latticeBins;
  const bins = layBins(...population.extent, population.step / n, se / BINS_PER_SE);
  const theory = { mean: population.mean, sd: se, skew: population.skew / Math.sqrt(n) };
  const exact = population.kind === 'prop' ? exactShares(bins, n, population.mean) : undefined;
  const plan = { population, n, bins, theory, exact };
  return { plan, counts: countInBins(bins, []), moments: NO_MOMENTS, lastSample: [], lastBatch: 0 };
}

function drawSample({ population, n }: SamplingPlan, random: Random): number[] {
  return population.kind === 'prop'
    ? bernoulliSample(random, n, population.mean)
    : resample(random, n, population.dataset.values);
}

function drawSums({ population, n }: SamplingPlan, samples: number, random: Random): number[] {
  if (population.kind === 'prop') return binomialCounts(random, samples, n, population.mean);
  return Array.from({ length: samples }, () => resampledSum(random, n, population.dataset.values));
}

export function drawSamples(run: SamplingRun, requested: number, random: Random): SamplingRun {
  const size = Math.min(requested, LARGEST_BATCH, MOST_SAMPLES - run.moments.count);
  if (size <= 0) return run;
  // Only the last sample is shown, so only it needs its individual values.
  const lastSample = drawSample(run.plan, random);
  const means = [...drawSums(run.plan, size - 1, random), sum(lastSample)].map((total) => total / run.plan.n);
  return {
    plan: run.plan,
    counts: countInBins(run.plan.bins, means, run.counts),
    moments: momentsOf(means, run.moments),
    lastSample,
    lastBatch: size,
  };
}
