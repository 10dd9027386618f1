import * as v from 'valibot';

import { binomialCounts } from '@/stats/binomial';
import type { Normal } from '@/stats/normal';
import { normalSample, type Random } from '@/stats/random';
import { bernoulliSd, mean, standardError } from '@/stats/summary';
import {
  binomialRejectionRate,
  cutoffsUnder,
  normalRejectionRate,
  rejects,
  zCutoffs,
  type Cutoffs,
} from '@/stats/zTest';

import { KINDS, MEAN, numberIn, PROPORTION, SAMPLE_SIZE, SIGMA } from './parameters';

export const ALPHAS = [0.01, 0.05, 0.1] as const;
export const TARGET_POWER = 0.8;
const TESTS_PER_TAP = 100;

export const powerParamsSchema = v.object({
  kind: v.picklist(KINDS),
  mu0: v.optional(numberIn(MEAN), 100),
  muTrue: v.optional(numberIn(MEAN), 105),
  sigma: v.optional(numberIn(SIGMA), 15),
  p0: v.optional(numberIn(PROPORTION), 0.5),
  pTrue: v.optional(numberIn(PROPORTION), 0.6),
  n: numberIn(SAMPLE_SIZE),
  alpha: v.picklist(ALPHAS),
  alt: v.picklist(['<', '>', '!=']),
});
export type PowerParams = v.InferOutput<typeof powerParamsSchema>;

export const DEFAULT_POWER = v.parse(powerParamsSchema, { kind: 'mean', n: 25, alpha: 0.05, alt: '>' });

/** `wrong-side`: the truth lies where a one-sided test does not look. */
export type Situation = 'effect' | 'null-true' | 'wrong-side';

export interface TestAnalysis {
  params: PowerParams;
  situation: Situation;
  underNull: Normal;
  underTruth: Normal;
  cutoffs: Cutoffs;
  /** From the normal curves. */
  power: number;
  /** How often the test really rejects. For proportions it comes from the binomial. */
  exactRate: number;
  canReject: boolean;
  /** The smallest n whose power reaches the target, if one in range does. */
  neededN?: number;
}

export function nullValueOf({ kind, mu0, p0 }: PowerParams): number {
  return kind === 'mean' ? mu0 : p0;
}

export function trueValueOf({ kind, muTrue, pTrue }: PowerParams): number {
  return kind === 'mean' ? muTrue : pTrue;
}

function statisticAt({ kind, sigma }: PowerParams, value: number, n: number): Normal {
  return { mean: value, sd: standardError(kind === 'mean' ? sigma : bernoulliSd(value), n) };
}

/** The power of this test for any true value and sample size. */
export function powerFunction(params: PowerParams): (trueValue: number, n: number) => number {
  const z = zCutoffs(params.alpha, params.alt);
  return (trueValue, n) =>
    normalRejectionRate(
      statisticAt(params, trueValue, n),
      cutoffsUnder(statisticAt(params, nullValueOf(params), n), z),
    );
}

function situationOf(params: PowerParams): Situation {
  const effect = trueValueOf(params) - nullValueOf(params);
  if (effect === 0) return 'null-true';
  return params.alt === (effect > 0 ? '<' : '>') ? 'wrong-side' : 'effect';
}

function smallestSufficientN(params: PowerParams): number | undefined {
  const powerAt = powerFunction(params);
  for (let n = SAMPLE_SIZE.min; n <= SAMPLE_SIZE.max; n++) {
    if (powerAt(trueValueOf(params), n) >= TARGET_POWER) return n;
  }
  return undefined;
}

export function analyseTest(params: PowerParams): TestAnalysis {
  const { kind, n, alpha, alt, pTrue } = params;
  const situation = situationOf(params);
  const underNull = statisticAt(params, nullValueOf(params), n);
  const underTruth = statisticAt(params, trueValueOf(params), n);
  const cutoffs = cutoffsUnder(underNull, zCutoffs(alpha, alt));
  const power = situation === 'null-true' ? alpha : normalRejectionRate(underTruth, cutoffs);
  return {
    params,
    situation,
    underNull,
    underTruth,
    cutoffs,
    power,
    exactRate: kind === 'mean' ? power : binomialRejectionRate(n, pTrue, cutoffs),
    canReject: kind === 'mean' || rejects(0, cutoffs) || rejects(1, cutoffs),
    neededN: situation === 'effect' ? smallestSufficientN(params) : undefined,
  };
}

export interface TestTally {
  total: number;
  rejected: number;
  /** The statistics of the last batch. */
  latest: number[];
}

export const NO_TESTS: TestTally = { total: 0, rejected: 0, latest: [] };

export function simulateTests(
  { params, cutoffs }: TestAnalysis,
  tally: TestTally,
  random: Random,
): TestTally {
  const { kind, n, muTrue, sigma, pTrue } = params;
  const latest =
    kind === 'mean'
      ? Array.from({ length: TESTS_PER_TAP }, () => mean(normalSample(random, n, muTrue, sigma)))
      : binomialCounts(random, TESTS_PER_TAP, n, pTrue).map((successes) => successes / n);
  const rejected = latest.filter((statistic) => rejects(statistic, cutoffs)).length;
  return { total: tally.total + latest.length, rejected: tally.rejected + rejected, latest };
}
