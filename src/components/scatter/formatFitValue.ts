import type { Fit } from '@/stats/regression';
import { formatFixed, MISSING } from '@/utils/format';

/** "—" until there are two points, and "undefined" when they lack the spread that a figure needs. */
export function formatFitValue(fit: Fit, value: number | undefined, decimals: number): string {
  if (fit.kind === 'too-few') return MISSING;
  return value === undefined ? 'undefined' : formatFixed(value, decimals);
}
