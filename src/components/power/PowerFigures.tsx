import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { Figures } from '@/components/shell/Figures';
import { powerStore } from '@/stores/power';
import { useDecimals } from '@/stores/settings';
import { useLayout } from '@/theme/layout';
import { formatFixed, formatProbability, MISSING } from '@/utils/format';

export function PowerFigures(): ReactNode {
  const { params, situation, power, exactRate, canReject } = useStore(powerStore, ({ analysis }) => analysis);
  const { total, rejected } = useStore(powerStore, ({ tally }) => tally);
  const decimals = useDecimals();
  const { isCompact } = useLayout();
  const error = isCompact ? '' : ' error';
  const powerLabel = params.kind === 'prop' ? (isCompact ? 'Power ≈' : 'Power, approx.') : 'Power';
  const isNullTrue = situation === 'null-true';
  return (
    <Figures
      figures={[
        {
          name: 'alpha',
          label: `α · Type I${error}`,
          value: formatFixed(params.alpha, decimals),
          tone: 'redText',
        },
        {
          name: 'beta',
          label: isNullTrue ? 'No β' : `β · Type II${error}`,
          value: isNullTrue ? MISSING : formatProbability(1 - power, decimals, false),
          tone: 'yellowText',
        },
        {
          name: 'power',
          label: isNullTrue ? 'Power = α' : powerLabel,
          value: formatProbability(power, decimals, false),
          tone: 'purpleText',
        },
        {
          name: 'exact',
          label: 'Exact rate',
          value: formatProbability(exactRate, decimals, !canReject),
          tone: 'tealText',
        },
        {
          name: 'rate',
          label: 'Simulated',
          value: total ? formatProbability(rejected / total, decimals) : MISSING,
        },
      ]}
    />
  );
}
