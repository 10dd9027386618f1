import { roundTo } from './numbers';

export const MISSING = '—';
const MINUS = '−';
const MOST_DECIMALS = 10;

const withSeparators = (whole: string): string => whole.replace(/\B(?=(\d{3})+$)/g, ',');

export function formatFixed(value: number, decimals: number): string {
  if (!Number.isFinite(value)) return MISSING;
  const rounded = roundTo(value, decimals);
  const size = Math.abs(rounded);
  const digits = size.toFixed(decimals);
  return (rounded < 0 ? MINUS : '') + (size < 1000 ? digits : digits.replace(/^\d+/, withSeparators));
}

export function formatCount(count: number): string {
  return formatFixed(count, 0);
}

/** "1 point", "2,000 points". */
export function formatCountOf(count: number, noun: string, plural = `${noun}s`): string {
  return `${formatCount(count)} ${count === 1 ? noun : plural}`;
}

/** A parameter as its owner would write it, with no trailing zeros. */
export function formatPlain(value: number): string {
  return formatFixed(value, 6).replace(/\.?0+$/, '');
}

/** The decimals needed to show `size` as more than zero: the setting, or enough for two digits. */
export function decimalsToShow(size: number, decimals: number): number {
  if (!(size > 0) || roundTo(size, decimals) > 0) return decimals;
  return Math.min(MOST_DECIMALS, 1 - Math.floor(Math.log10(size)));
}

export function formatSpread(value: number, decimals: number): string {
  return formatFixed(value, decimalsToShow(value, decimals));
}

function formatShare(share: number, whole: number, decimals: number, isExact: boolean): string {
  const shown = roundTo(share * whole, decimals);
  const least = 10 ** -decimals;
  if (shown === 0 && !(isExact && share === 0)) return `<${formatFixed(least, decimals)}`;
  if (shown === whole && !(isExact && share === 1)) return `>${formatFixed(whole - least, decimals)}`;
  return formatFixed(shown, decimals);
}

/** Pass `isExact = false` for a tail area, which is never truly 0 or 1 even when the arithmetic says so. */
export function formatProbability(probability: number, decimals: number, isExact = true): string {
  return formatShare(probability, 1, decimals, isExact);
}

export function formatPercent(share: number, decimals: number, isExact = true): string {
  return Number.isFinite(share) ? `${formatShare(share, 100, decimals - 2, isExact)}%` : MISSING;
}

export function formatEquation(line: { slope: number; intercept: number }, decimals: number): string {
  const sign = roundTo(line.slope, decimals) < 0 ? MINUS : '+';
  return `ŷ = ${formatFixed(line.intercept, decimals)} ${sign} ${formatFixed(Math.abs(line.slope), decimals)}x`;
}

// Built on first use: it is slow enough to delay the launch.
let dateFormat: Intl.DateTimeFormat | undefined;

export function formatDate(iso: string): string {
  dateFormat ??= new Intl.DateTimeFormat(undefined, { year: 'numeric', month: 'short', day: 'numeric' });
  return dateFormat.format(new Date(iso));
}

/** Stops a line from breaking round a sign, as in "n = 200". */
export function keepTogether(text: string): string {
  return text.replace(/ ([=<>≠]) /g, '\u00a0$1\u00a0');
}
