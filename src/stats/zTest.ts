import { binomialChance } from './binomial';
import { normalCdf, normalQuantile, type Normal } from './normal';

export type Alternative = '<' | '>' | '!=';

/** A test rejects at or beyond these. The side that a one-sided test ignores is infinite. */
export interface Cutoffs {
  lower: number;
  upper: number;
}

export function zCutoffs(alpha: number, alternative: Alternative): Cutoffs {
  const z = -normalQuantile(alternative === '!=' ? alpha / 2 : alpha);
  return { lower: alternative === '>' ? -Infinity : -z, upper: alternative === '<' ? Infinity : z };
}

/** Cut-offs in z units, moved to the units of the statistic. */
export function cutoffsUnder({ mean, sd }: Normal, z: Cutoffs): Cutoffs {
  return { lower: mean + z.lower * sd, upper: mean + z.upper * sd };
}

export function rejects(statistic: number, { lower, upper }: Cutoffs): boolean {
  return statistic <= lower || statistic >= upper;
}

export function normalRejectionRate({ mean, sd }: Normal, { lower, upper }: Cutoffs): number {
  return normalCdf((lower - mean) / sd) + normalCdf((mean - upper) / sd);
}

export function binomialRejectionRate(n: number, p: number, cutoffs: Cutoffs): number {
  return binomialChance(n, p, (successes) => rejects(successes / n, cutoffs));
}
