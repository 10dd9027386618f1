import type { ReactNode } from 'react';

import { XAxis } from '@/components/plot/axes';
import { Plot } from '@/components/plot/Plot';
import { PlotHeading } from '@/components/plot/PlotHeading';
import { DotStrip, OutcomeGrid, SampleMean } from '@/components/plot/sampleMarks';
import { describeSample } from '@/components/shell/describeSample';
import type { SamplingRun } from '@/models/sampling';
import { mean } from '@/stats/summary';
import { useDecimals } from '@/stores/settings';
import type { Span } from '@/utils/numbers';

import type { PanelBox } from './panelLayout';
import { ParameterRule } from './ParameterRule';

interface Props {
  run: SamplingRun;
  box: PanelBox;
  axis: Span;
  /** While the sample is in flight, the animation draws its dots. */
  isInFlight: boolean;
}

export function SamplePanel({
  run: { plan, lastSample },
  box: { size, margins, hasTickLabels },
  axis,
  isInFlight,
}: Props): ReactNode {
  const decimals = useDecimals();
  const { population, n } = plan;
  const detail = describeSample(lastSample, population.kind, n, decimals);
  const isSettled = lastSample.length > 0 && !isInFlight;
  return (
    <>
      <PlotHeading title="Latest sample" detail={detail} width={size.width} />
      <Plot name="sample" summary={`Latest sample: ${detail}`} size={size} margins={margins} x={axis}>
        {population.kind === 'mean' ? (
          <>
            <XAxis bare={!hasTickLabels} unit={population.dataset.unit} />
            <ParameterRule at={population.mean} />
            {isSettled && <DotStrip values={lastSample} />}
            {isSettled && <SampleMean at={mean(lastSample)} mu={population.mean} />}
          </>
        ) : (
          !isInFlight && <OutcomeGrid outcomes={lastSample} size={n} />
        )}
      </Plot>
    </>
  );
}
