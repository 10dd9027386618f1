import * as v from 'valibot';

import { binomialCounts } from '@/stats/binomial';
import {
  estimateMean,
  estimateProportion,
  intervalAround,
  tStar,
  waldCoverage,
  zStar,
  type Estimate,
  type Interval,
} from '@/stats/intervals';
import { bernoulliSample, normalSample, type Random } from '@/stats/random';
import { bernoulliSd, sum } from '@/stats/summary';
import { spanAround, type Span } from '@/utils/numbers';

import { KINDS, MEAN, numberIn, PROPORTION, SAMPLE_SIZE, SIGMA } from './parameters';

export const LEVELS = [0.9, 0.95, 0.99] as const;
export type Level = (typeof LEVELS)[number];
export const SHOWN_INTERVALS = 100;
export const TRACE_LENGTH = 200;

export const coverageParamsSchema = v.object({
  kind: v.picklist(KINDS),
  mu: v.optional(numberIn(MEAN), 100),
  sigma: v.optional(numberIn(SIGMA), 15),
  p: v.optional(numberIn(PROPORTION), 0.5),
  n: numberIn(SAMPLE_SIZE),
  level: v.picklist(LEVELS),
});
export type CoverageParams = v.InferOutput<typeof coverageParamsSchema>;
/** Everything that the samples depend on. The level only scores them. */
export type CoverageSetup = Omit<CoverageParams, 'level'>;

export const DEFAULT_COVERAGE = v.parse(coverageParamsSchema, { kind: 'mean', n: 30, level: 0.95 });

export type Score = Record<Interval['outcome'], number>;

/** Every sample is scored at all three levels, so the level can change without keeping the samples. */
export interface CoverageRun {
  setup: CoverageSetup;
  multipliers: Record<Level, number>;
  scores: Record<Level, Score>;
  total: number;
  zeroWidth: number;
  /** Newest first. */
  recent: Estimate[];
  lastSample: number[];
  lastBatch: number;
  /** The hits after every `traceStride`-th interval. */
  trace: Record<Level, number>[];
  traceStride: number;
}

function perLevel<T>(valueAt: (level: Level) => T): Record<Level, T> {
  return { 0.9: valueAt(0.9), 0.95: valueAt(0.95), 0.99: valueAt(0.99) };
}

export function truthOf({ kind, mu, p }: CoverageSetup): number {
  return kind === 'mean' ? mu : p;
}

export function startCoverage(setup: CoverageSetup): CoverageRun {
  return {
    setup,
    multipliers: perLevel((level) => (setup.kind === 'mean' ? tStar(level, setup.n) : zStar(level))),
    scores: perLevel(() => ({ hit: 0, low: 0, high: 0 })),
    total: 0,
    zeroWidth: 0,
    recent: [],
    lastSample: [],
    lastBatch: 0,
    trace: [],
    traceStride: 1,
  };
}

function drawEstimates(
  { kind, mu, sigma, p, n }: CoverageSetup,
  size: number,
  random: Random,
): { estimates: Estimate[]; lastSample: number[] } {
  if (kind === 'prop') {
    const earlier = binomialCounts(random, size - 1, n, p);
    const lastSample = bernoulliSample(random, n, p);
    return { estimates: [...earlier, sum(lastSample)].map((k) => estimateProportion(k, n)), lastSample };
  }
  let lastSample: number[] = [];
  const estimates = Array.from({ length: size }, () =>
    estimateMean((lastSample = normalSample(random, n, mu, sigma))),
  );
  return { estimates, lastSample };
}

export function intervalAt(run: CoverageRun, estimate: Estimate, level: Level): Interval {
  return intervalAround(estimate, run.multipliers[level], truthOf(run.setup));
}

export function simulateIntervals(run: CoverageRun, size: number, random: Random): CoverageRun {
  const { estimates, lastSample } = drawEstimates(run.setup, size, random);
  const next: CoverageRun = {
    ...run,
    scores: perLevel((level) => ({ ...run.scores[level] })),
    recent: [...estimates].reverse().concat(run.recent).slice(0, SHOWN_INTERVALS),
    lastSample,
    lastBatch: size,
    trace: [...run.trace],
  };
  for (const estimate of estimates) {
    next.total++;
    if (estimate.se === 0) next.zeroWidth++;
    for (const level of LEVELS) next.scores[level][intervalAt(run, estimate, level).outcome]++;
    if (next.total % next.traceStride === 0) next.trace.push(perLevel((level) => next.scores[level].hit));
    if (next.trace.length === TRACE_LENGTH) {
      next.trace = next.trace.filter((_, index) => index % 2 === 1);
      next.traceStride *= 2;
    }
  }
  return next;
}

export function exactCoverage({ kind, p, n }: CoverageSetup, level: Level): number {
  return kind === 'mean' ? level : waldCoverage(p, n, level);
}

/** The share captured (y) after each number of intervals (x), ending at the current total. */
export function runningCoverage(
  { trace, traceStride, total, scores }: CoverageRun,
  level: Level,
): { x: number; y: number }[] {
  const points = trace.map((hits, index) => ({
    x: (index + 1) * traceStride,
    y: hits[level] / ((index + 1) * traceStride),
  }));
  return total % traceStride === 0 ? points : [...points, { x: total, y: scores[level].hit / total }];
}

/** Independent of n and of the level, so that widths can be compared across them. */
export function coverageAxis({ kind, mu, sigma, p }: CoverageSetup): Span {
  if (kind === 'mean') return spanAround(mu, 1.5 * sigma);
  const [low, high] = spanAround(p, Math.max(0.2, 1.5 * bernoulliSd(p)));
  return [Math.max(-0.1, low), Math.min(1.1, high)];
}
