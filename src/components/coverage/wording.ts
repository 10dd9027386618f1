import {
  exactCoverage,
  intervalAt,
  type CoverageRun,
  type CoverageSetup,
  type Level,
} from '@/models/coverage';
import { PARAMETER_SYMBOLS } from '@/models/parameters';
import type { Estimate } from '@/stats/intervals';
import { decimalsToShow, formatFixed, formatPercent, formatSpread } from '@/utils/format';

/** A proportion's SE is so small that, without these, the working would not multiply out. */
const GUARD_DIGITS = 2;

export function symbolOf({ kind }: CoverageSetup): string {
  return PARAMETER_SYMBOLS[kind];
}

/** A claim about the method, never about one interval. */
export function describeMethod(setup: CoverageSetup, level: Level, decimals: number): string {
  const exact = formatPercent(exactCoverage(setup, level), setup.kind === 'mean' ? 2 : decimals);
  return `In the long run this ${formatPercent(level, 2)} method captures ${symbolOf(setup)} in ${exact} of samples.`;
}

/** One interval, worked out step by step. */
export function describeInterval(
  run: CoverageRun,
  estimate: Estimate,
  level: Level,
  decimals: number,
): [formula: string, verdict: string] {
  const { setup } = run;
  const { lo, hi, margin, outcome } = intervalAt(run, estimate, level);
  const shown = (value: number): string => formatFixed(value, decimalsToShow(margin, decimals));
  const multiplier = formatFixed(run.multipliers[level], decimals);
  const working =
    setup.kind === 'mean'
      ? `x̄ ± t*·s/√n = ${shown(estimate.value)} ± ${multiplier} × ${formatSpread(estimate.sd, decimals)}/√${setup.n}`
      : `p̂ ± z*·√(p̂(1−p̂)/n) = ${shown(estimate.value)} ± ${multiplier} × ${formatSpread(estimate.se, decimals + GUARD_DIGITS)}`;
  const verdict = outcome === 'hit' ? 'captures' : 'misses';
  return [
    working,
    `Margin ${shown(margin)}: ${shown(lo)} to ${shown(hi)}, which ${verdict} ${symbolOf(setup)}`,
  ];
}
