import { populationFor } from '@/config/populations';
import { PARAMETER_SYMBOLS } from '@/models/parameters';
import { nullValueOf, trueValueOf } from '@/models/power';
import { ALTERNATIVE_SIGNS } from '@/models/powerView';
import { isPlot, type SavedItem } from '@/stores/saved';
import { formatCountOf, formatPercent, formatPlain, keepTogether } from '@/utils/format';

function facts(item: SavedItem): (string | false)[] {
  if (isPlot(item)) return [formatCountOf(item.points.length, 'point')];
  const size = `n = ${item.params.n}`;
  switch (item.module) {
    case 'cltMean':
    case 'cltProp': {
      const { dataset, mean } = populationFor(item.params);
      return [size, dataset?.name ?? `p = ${mean}`];
    }
    case 'coverage': {
      const { kind, mu, sigma, p, level } = item.params;
      return [
        kind === 'mean' ? `μ = ${formatPlain(mu)}, σ = ${formatPlain(sigma)}` : `p = ${p}`,
        size,
        formatPercent(level, 2),
      ];
    }
    case 'errors': {
      const { kind, sigma, alpha, alt } = item.params;
      const symbol = PARAMETER_SYMBOLS[kind];
      return [
        `${symbol} ${ALTERNATIVE_SIGNS[alt]} ${formatPlain(nullValueOf(item.params))}`,
        `true ${formatPlain(trueValueOf(item.params))}`,
        kind === 'mean' && `σ = ${formatPlain(sigma)}`,
        size,
        `α = ${alpha}`,
      ];
    }
  }
}

/** A plot's point count, or a preset's parameters. */
export function describeSaved(item: SavedItem): string {
  return keepTogether(facts(item).filter(Boolean).join(', '));
}
