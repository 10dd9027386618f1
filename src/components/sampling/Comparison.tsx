import { useDeferredValue, type ReactNode } from 'react';
import { useStore } from 'zustand';

import { Panel } from '@/components/ui/Panel';
import { SteadyView } from '@/components/ui/SteadyView';
import { Txt } from '@/components/ui/Txt';
import { sampleSd, skewness } from '@/stats/summary';
import type { SamplingStore } from '@/stores/sampling';
import { useDecimals } from '@/stores/settings';
import type { Tone } from '@/theme/palette';
import { formatFixed, formatSpread } from '@/utils/format';

import { WORDING } from './wording';

const CELLS = [1, 1, 0.75].map((flex) => ({ flex, textAlign: 'right' as const }));

function Row({ label, cells, tone }: { label: string; cells: string[]; tone: Tone }): ReactNode {
  return (
    <SteadyView className="flex-row">
      <Txt variant="caption" tone={tone} tight style={{ flex: 1.4 }}>
        {label}
      </Txt>
      {cells.map((cell, index) => (
        <Txt key={index} variant="caption" tone={tone === 'muted' ? tone : 'text'} tight style={CELLS[index]}>
          {cell}
        </Txt>
      ))}
    </SteadyView>
  );
}

function SummaryRow({
  label,
  tone,
  mean,
  sd,
  skew,
}: {
  label: string;
  tone: Tone;
  mean: number;
  sd: number;
  skew: number;
}): ReactNode {
  const decimals = useDecimals();
  return (
    <Row
      label={label}
      tone={tone}
      cells={[formatFixed(mean, decimals), formatSpread(sd, decimals), formatFixed(skew, 2)]}
    />
  );
}

function SimulatedRow({ store, label }: { store: SamplingStore; label: string }): ReactNode {
  // The key figures and the plot's heading show these at once, so this copy can wait a frame.
  const moments = useDeferredValue(useStore(store, ({ run }) => run.moments));
  return (
    <SummaryRow
      label={label}
      tone="purpleText"
      mean={moments.count > 0 ? moments.mean : NaN}
      sd={sampleSd(moments)}
      skew={skewness(moments)}
    />
  );
}

export function Comparison({ store }: { store: SamplingStore }): ReactNode {
  const { population, theory } = useStore(store, ({ run }) => run.plan);
  const { statistic } = WORDING[population.kind];
  return (
    <Panel testID="comparison">
      <SteadyView className="gap-0.5 py-2.5">
        <Row label="" tone="muted" cells={['Mean', 'SD', 'Skew']} />
        <SummaryRow
          label="Population"
          tone="blueText"
          mean={population.mean}
          sd={population.sd}
          skew={population.skew}
        />
        <SummaryRow label={`${statistic} in theory`} tone="tealText" {...theory} />
        <SimulatedRow store={store} label={`${statistic} simulated`} />
        {population.kind === 'mean' && (
          <Txt variant="caption" style={{ marginTop: 2 }}>
            At every n, the true mean of x̄ is μ.
          </Txt>
        )}
      </SteadyView>
    </Panel>
  );
}
