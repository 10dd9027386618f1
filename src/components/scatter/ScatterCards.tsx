import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { Legend, type LegendEntry } from '@/components/plot/Legend';
import { PlotCard } from '@/components/shell/PlotCard';
import { Measured } from '@/components/ui/Measured';
import { SteadyView } from '@/components/ui/SteadyView';
import { Txt } from '@/components/ui/Txt';
import { ViewTabs } from '@/components/ui/ViewTabs';
import { describeFit, pushOnR } from '@/models/scatter';
import { lineThrough, squaredError } from '@/stats/regression';
import { scatterStore, type RegressionView } from '@/stores/scatter';
import { useDecimals } from '@/stores/settings';
import { useLayout } from '@/theme/layout';
import { formatEquation, formatFixed } from '@/utils/format';

import { ResidualPlot } from './ResidualPlot';
import { ScatterCanvas } from './ScatterCanvas';

const SIDE_WIDTH = 190;
const VIEWS: { value: RegressionView; label: string }[] = [
  { value: 'fit', label: 'Best fit' },
  { value: 'residuals', label: 'Residual plot' },
  { value: 'yours', label: 'Your line' },
];

/** A headline over a legend. Its height never changes, so the canvas holds still under a finger. */
function Reading({
  headline,
  entries,
}: {
  headline: string;
  entries: (LegendEntry | false | undefined)[];
}): ReactNode {
  const { arrangement, isCompact } = useLayout();
  const isBeside = arrangement === 'short';
  return (
    <SteadyView>
      <Txt
        testID="scatter-reading"
        variant="strong"
        size={isCompact ? 13 : 16}
        centred={!isBeside}
        tight
        numberOfLines={isBeside ? 2 : 1}
        adjustsFontSizeToFit
      >
        {headline}
      </Txt>
      <Legend upright={isBeside} entries={entries} />
    </SteadyView>
  );
}

function CorrelationReading(): ReactNode {
  const { drawing, fit } = useStore(scatterStore);
  const { centre } = fit;
  const pushing = (sign: number): number =>
    centre ? drawing.points.filter((point) => pushOnR(point, centre) === sign).length : 0;
  return (
    <SteadyView className="pb-2">
      <Reading
        headline={describeFit(fit)}
        entries={[
          { label: `Push r up: ${pushing(1)}`, tone: 'purple', swatch: 'dot' },
          { label: `Push r down: ${pushing(-1)}`, tone: 'red', swatch: 'ring' },
          pushing(0) > 0 && { label: 'Neither', tone: 'muted', swatch: 'dot' },
        ]}
      />
    </SteadyView>
  );
}

function RegressionReading(): ReactNode {
  const { drawing, fit, view } = useStore(scatterStore);
  const { points, handles, showLine, showResiduals, selected } = drawing;
  const decimals = useDecimals();
  const isBeside = useLayout().arrangement === 'short';
  if (view === 'yours') {
    const own = lineThrough(...handles);
    const least = fit.line ? squaredError(fit.line, points) : NaN;
    return (
      <Reading
        headline={`Your line:${isBeside ? '\n' : ' '}${formatEquation(own, decimals)}`}
        entries={[
          { label: `Squares ${formatFixed(squaredError(own, points), 1)}`, tone: 'yellow' },
          { label: `Least possible ${formatFixed(least, 1)}`, tone: 'teal', swatch: 'line' },
        ]}
      />
    );
  }
  const isFit = view === 'fit';
  return (
    <Reading
      headline={fit.line ? formatEquation(fit.line, decimals) : describeFit(fit)}
      entries={[
        (showLine || !isFit) && { label: isFit ? 'Best fit' : 'On the line', tone: 'teal', swatch: 'line' },
        showResiduals && { label: isFit ? 'Residuals' : 'Residual y − ŷ', tone: 'yellow' },
        isFit &&
          showLine &&
          selected !== undefined && { label: 'Without this point', tone: 'muted', swatch: 'line' },
      ]}
    />
  );
}

export function CorrelationCard(): ReactNode {
  return (
    <PlotCard sideWidth={SIDE_WIDTH} foot={<CorrelationReading />}>
      <Measured>{(size) => <ScatterCanvas size={size} mode="correlation" />}</Measured>
    </PlotCard>
  );
}

export function RegressionCard(): ReactNode {
  const view = useStore(scatterStore, (state) => state.view);
  return (
    <PlotCard
      sideWidth={SIDE_WIDTH}
      foot={
        <>
          <RegressionReading />
          <ViewTabs
            name="view"
            label="View"
            options={VIEWS}
            value={view}
            onChange={(next) => scatterStore.setState({ view: next })}
          />
        </>
      }
    >
      <Measured>
        {(size) =>
          view === 'residuals' ? <ResidualPlot size={size} /> : <ScatterCanvas size={size} mode={view} />
        }
      </Measured>
    </PlotCard>
  );
}
