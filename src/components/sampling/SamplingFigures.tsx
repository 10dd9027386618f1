import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { Figures } from '@/components/shell/Figures';
import { sampleSd } from '@/stats/summary';
import type { SamplingStore } from '@/stores/sampling';
import { useDecimals } from '@/stores/settings';
import { formatCount, formatFixed, formatSpread, MISSING } from '@/utils/format';

import { WORDING } from './wording';

export function SamplingFigures({ store }: { store: SamplingStore }): ReactNode {
  const { moments, plan } = useStore(store, ({ run }) => run);
  const decimals = useDecimals();
  const { plural, theory } = WORDING[plan.population.kind];
  return (
    <Figures
      figures={[
        { name: 'count', label: 'Samples', value: formatCount(moments.count) },
        {
          name: 'mean',
          label: `Mean of ${plural}`,
          value: moments.count ? formatFixed(moments.mean, decimals) : MISSING,
          tone: 'purpleText',
        },
        {
          name: 'sd',
          label: `SD of ${plural}`,
          value: formatSpread(sampleSd(moments), decimals),
          tone: 'purpleText',
        },
        { name: 'theory-sd', label: theory, value: formatSpread(plan.theory.sd, decimals), tone: 'tealText' },
      ]}
    />
  );
}
