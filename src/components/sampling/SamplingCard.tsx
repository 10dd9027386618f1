import { useMemo, type ReactNode } from 'react';
import { useStore } from 'zustand';

import { Legend } from '@/components/plot/Legend';
import { linearScale } from '@/components/plot/scale';
import { PlotCard } from '@/components/shell/PlotCard';
import { useStory } from '@/components/shell/useStory';
import { Measured, type Size } from '@/components/ui/Measured';
import type { SamplingPlan } from '@/models/sampling';
import { fullAxis, isRescaled, outlineOf, topCount, zoomAxis } from '@/models/samplingView';
import { binEdge, binIndex } from '@/stats/bins';
import { mean } from '@/stats/summary';
import type { SamplingStore } from '@/stores/sampling';
import { useLayout } from '@/theme/layout';
import { formatPlain } from '@/utils/format';
import { roundTo, type Span } from '@/utils/numbers';

import { DistributionPanel } from './DistributionPanel';
import { DrawStory } from './DrawStory';
import { STORY_MS } from './flights';
import { layoutPanels } from './panelLayout';
import { PopulationPanel } from './PopulationPanel';
import { SamplePanel } from './SamplePanel';

function useStableSpan([from, to]: Span): Span {
  return useMemo(() => [from, to], [from, to]);
}

function Panels({ store, size }: { store: SamplingStore; size: Size }): ReactNode {
  const { run, earlier, params } = useStore(store);
  const { plotFont } = useLayout();
  const duration = useStory(run, STORY_MS);
  const { plan } = run;
  const { population, bins } = plan;

  const panels = useMemo(
    () => layoutPanels(size, plotFont, population.kind, params.zoom),
    [size, plotFont, population.kind, params.zoom],
  );
  const whole = useStableSpan(fullAxis(plan));
  const axis = useStableSpan(params.zoom ? zoomAxis(run, earlier) : whole);
  const outline = earlier && outlineOf(earlier, run);
  const top = topCount(run, outline);

  const fallingBin = duration > 0 ? binIndex(bins, mean(run.lastSample)) : undefined;
  const heights =
    fallingBin === undefined
      ? run.counts
      : run.counts.map((count, index) => (index === fallingBin ? count - 1 : count));
  const { area } = panels.distribution;
  const landing = fallingBin !== undefined && {
    x: linearScale(axis, area.left, area.right)(binEdge(bins, fallingBin + 0.5)),
    y: linearScale([0, top], area.bottom, area.top)(heights[fallingBin]) - 6,
  };

  return (
    <>
      <PopulationPanel
        population={population}
        box={panels.population}
        axis={whole}
        zoomed={params.zoom ? axis : undefined}
      />
      <SamplePanel run={run} box={panels.sample} axis={whole} isInFlight={duration > 0} />
      <DistributionPanel
        run={run}
        heights={heights}
        outline={outline}
        box={panels.distribution}
        axis={axis}
        top={top}
        overlay={params.overlay}
        isZoomed={params.zoom}
      />
      {landing && (
        <DrawStory
          key={run.moments.count}
          run={run}
          size={size}
          panels={panels}
          axis={whole}
          landing={landing}
          duration={duration}
        />
      )}
    </>
  );
}

function describeLastRun(earlier: SamplingPlan, current: SamplingPlan): string {
  const { kind, mean: p } = earlier.population;
  if (isRescaled(earlier, current)) return `Last population, n = ${earlier.n}, moved to this μ and σ`;
  return `Last run, n = ${earlier.n}${kind === 'prop' && p !== current.population.mean ? `, p = ${formatPlain(roundTo(p, 3))}` : ''}, rescaled`;
}

function SamplingLegend({ store }: { store: SamplingStore }): ReactNode {
  const plan = useStore(store, ({ run }) => run.plan);
  const earlier = useStore(store, (state) => state.earlier);
  const overlay = useStore(store, ({ params }) => params.overlay);
  return (
    <Legend
      entries={[
        {
          label:
            plan.population.kind === 'mean'
              ? `x̄ (${plan.population.dataset.unit}), n = ${plan.n}`
              : `p̂, n = ${plan.n}`,
          tone: 'purple',
        },
        plan.exact && { label: 'Exact', tone: 'text', swatch: 'line' },
        overlay && { label: 'Normal', tone: 'teal', swatch: 'line' },
        earlier && { label: describeLastRun(earlier.plan, plan), tone: 'muted', swatch: 'frame' },
      ]}
    />
  );
}

export function SamplingCard({ store }: { store: SamplingStore }): ReactNode {
  return (
    <PlotCard>
      <Measured>{(size) => <Panels store={store} size={size} />}</Measured>
      <SamplingLegend store={store} />
    </PlotCard>
  );
}
