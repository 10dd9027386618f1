import type { Kind } from '@/models/parameters';
import { estimateMean } from '@/stats/intervals';
import { sum } from '@/stats/summary';
import { formatFixed, formatSpread } from '@/utils/format';

export function describeSample(sample: number[], kind: Kind, n: number, decimals: number): string {
  if (sample.length === 0) return `n = ${n} · none drawn yet`;
  const { value, sd } = estimateMean(sample);
  const estimate = formatFixed(value, decimals);
  return kind === 'mean'
    ? `n = ${n} · x̄ = ${estimate} · s = ${formatSpread(sd, decimals)}`
    : `${sum(sample)} of ${n} · p̂ = ${estimate}`;
}
