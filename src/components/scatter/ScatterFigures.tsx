import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { Figures } from '@/components/shell/Figures';
import { scatterStore } from '@/stores/scatter';
import { useDecimals } from '@/stores/settings';

import { formatFitValue } from './formatFitValue';

export function ScatterFigures({ hasViews }: { hasViews?: boolean }): ReactNode {
  const fit = useStore(scatterStore, (state) => state.fit);
  const count = useStore(scatterStore, ({ drawing }) => drawing.points.length);
  const isBestHidden = useStore(
    scatterStore,
    ({ view, revealsBest }) => hasViews && view === 'yours' && !revealsBest,
  );
  const decimals = useDecimals();
  const shown = (value: number | undefined): string => formatFitValue(fit, value, decimals);
  const ofBest = (value: number | undefined): string => (isBestHidden && fit.line ? '?' : shown(value));
  return (
    <Figures
      figures={[
        { name: 'n', label: 'n', value: String(count) },
        { name: 'r', label: 'r', value: shown(fit.r), tone: 'purpleText' },
        { name: 'slope', label: 'Slope', value: ofBest(fit.line?.slope), tone: 'tealText' },
        { name: 'intercept', label: 'Intercept', value: ofBest(fit.line?.intercept), tone: 'tealText' },
        { name: 'r2', label: 'R²', value: shown(fit.r && fit.r ** 2) },
      ]}
    />
  );
}
