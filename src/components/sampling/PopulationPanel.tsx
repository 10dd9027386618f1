import type { ReactNode } from 'react';

import { XAxis } from '@/components/plot/axes';
import { Bars } from '@/components/plot/histogram';
import { Boxes } from '@/components/plot/marks';
import { Plot } from '@/components/plot/Plot';
import { PlotHeading } from '@/components/plot/PlotHeading';
import type { Population } from '@/models/population';
import { useDecimals } from '@/stores/settings';
import { useLayout } from '@/theme/layout';
import { formatFixed, formatPercent, formatSpread } from '@/utils/format';
import type { Span } from '@/utils/numbers';

import type { PanelBox } from './panelLayout';
import { ParameterRule, ZoomBand } from './ParameterRule';

interface Props {
  population: Population;
  box: PanelBox;
  axis: Span;
  zoomed?: Span;
}

export function PopulationPanel({
  population,
  box: { size, margins, hasTickLabels },
  axis,
  zoomed,
}: Props): ReactNode {
  const decimals = useDecimals();
  const { mean, sd, skew } = population;
  const detail =
    population.kind === 'mean'
      ? `μ = ${formatFixed(mean, decimals)} · σ = ${formatSpread(sd, decimals)} · skew ${formatFixed(skew, 2)}`
      : population.dataset
        ? `${population.dataset.name}: ${formatPercent(mean, decimals)}`
        : `${formatPercent(mean, decimals)} successes · ${formatPercent(1 - mean, decimals)} failures`;
  const { isCompact } = useLayout();
  const unit = population.kind === 'mean' && !isCompact && population.dataset.unit;
  const shared = {
    name: 'population',
    summary: `Population: ${population.kind === 'mean' ? `${population.dataset.name}. ` : ''}${detail}`,
    size,
    margins,
  };
  return (
    <>
      <PlotHeading title={unit ? `Population (${unit})` : 'Population'} detail={detail} width={size.width} />
      {population.kind === 'mean' ? (
        <Plot {...shared} x={axis} y={[0, 1.15 * Math.max(...population.counts)]}>
          <XAxis bare={!hasTickLabels} unit={population.dataset.unit} />
          <Bars bins={population.bins} heights={population.counts} tone="blue" />
          {zoomed && <ZoomBand span={zoomed} />}
          <ParameterRule at={mean} symbol="μ" />
        </Plot>
      ) : (
        <Plot {...shared}>
          <Boxes boxes={[[mean, 0, 1, 1]]} tone="outline" hatched />
          <Boxes boxes={[[0, 0, mean, 1]]} tone="blue" />
        </Plot>
      )}
    </>
  );
}
