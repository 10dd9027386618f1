import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { Figures } from '@/components/shell/Figures';
import { exactCoverage } from '@/models/coverage';
import { coverageStore } from '@/stores/coverage';
import { useDecimals } from '@/stores/settings';
import { formatCount, formatPercent } from '@/utils/format';

import { symbolOf } from './wording';

export function CoverageFigures(): ReactNode {
  const { setup, total, scores } = useStore(coverageStore, ({ run }) => run);
  const level = useStore(coverageStore, (state) => state.level);
  const decimals = useDecimals();
  const { hit } = scores[level];
  return (
    <Figures
      figures={[
        { name: 'count', label: 'Intervals', value: formatCount(total) },
        {
          name: 'coverage',
          label: `Captured ${symbolOf(setup)}`,
          value: formatPercent(hit / total, decimals),
          tone: 'purpleText',
        },
        {
          name: 'exact',
          label: 'Long run',
          value: formatPercent(exactCoverage(setup, level), decimals),
          tone: 'tealText',
        },
        { name: 'level', label: 'Nominal', value: formatPercent(level, 2) },
        { name: 'missed', label: 'Missed', value: formatCount(total - hit), tone: 'redText' },
      ]}
    />
  );
}
