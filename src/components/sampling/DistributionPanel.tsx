import type { ReactNode } from 'react';

import { XAxis, YAxis } from '@/components/plot/axes';
import { BarMarks, BarOutline, Bars } from '@/components/plot/histogram';
import { Curve, traceFunction } from '@/components/plot/marks';
import { Plot } from '@/components/plot/Plot';
import { PlotHeading } from '@/components/plot/PlotHeading';
import { PARAMETER_SYMBOLS } from '@/models/parameters';
import type { SamplingRun } from '@/models/sampling';
import { curveHeight, expectedCounts, type Histogram } from '@/models/samplingView';
import { sampleSd, skewness } from '@/stats/summary';
import { useDecimals } from '@/stores/settings';
import { formatCount, formatCountOf, formatFixed, formatSpread } from '@/utils/format';
import { spanAround, type Span } from '@/utils/numbers';

import type { PanelBox } from './panelLayout';
import { ParameterRule } from './ParameterRule';
import { WORDING } from './wording';

interface Props {
  run: SamplingRun;
  /** The run's counts, less a mean that is still falling. */
  heights: readonly number[];
  outline?: Histogram;
  box: PanelBox;
  axis: Span;
  top: number;
  overlay: boolean;
  isZoomed: boolean;
}

const formatHeight = (count: number): string => (count >= 1000 ? `${count / 1000}k` : formatCount(count));

export function DistributionPanel({
  run,
  heights,
  outline,
  box: { size, margins },
  axis,
  top,
  overlay,
  isZoomed,
}: Props): ReactNode {
  const decimals = useDecimals();
  const { moments, plan } = run;
  const { population, bins, theory, n } = plan;
  const { heading, statistic } = WORDING[population.kind];
  const expected = expectedCounts(run);
  const simulated =
    moments.count > 0
      ? ` Mean ${formatFixed(moments.mean, decimals)}, SD ${formatSpread(sampleSd(moments), decimals)}.`
      : '';
  const summary = `${heading}: ${formatCountOf(moments.count, 'sample')} of size ${n}.${simulated} In theory, mean ${formatFixed(theory.mean, decimals)} and SD ${formatSpread(theory.sd, decimals)}.`;
  const skews = `skew ${formatFixed(skewness(moments), 2)} · theory ${formatFixed(theory.skew, 2)}`;
  return (
    <>
      <PlotHeading
        title={isZoomed ? `${statistic} of all samples, zoomed` : heading}
        detail={skews}
        width={size.width}
      />
      <Plot
        name="distribution"
        summary={summary}
        announces
        size={size}
        margins={margins}
        x={axis}
        y={[0, top]}
        hint={moments.count === 0 ? 'Tap Draw to take samples' : undefined}
      >
        <YAxis format={formatHeight} />
        <XAxis unit={population.kind === 'mean' ? population.dataset.unit : undefined} />
        <Bars testID="mark-bars" bins={bins} heights={heights} tone="purple" />
        {outline && <BarOutline testID="mark-last-run" {...outline} tone="muted" width={1.4} />}
        <ParameterRule
          at={theory.mean}
          symbol={isZoomed || population.kind === 'prop' ? PARAMETER_SYMBOLS[population.kind] : undefined}
        />
        {overlay && (
          <Curve
            testID="mark-normal"
            points={traceFunction((x) => curveHeight(run, x), spanAround(theory.mean, 4 * theory.sd), axis)}
            tone="teal"
            width={2.5}
          />
        )}
        {expected && moments.count > 0 && (
          <BarMarks testID="mark-exact" bins={bins} heights={expected} tone="text" width={2} />
        )}
      </Plot>
    </>
  );
}
