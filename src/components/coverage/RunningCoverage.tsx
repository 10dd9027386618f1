import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { XAxis, YAxis } from '@/components/plot/axes';
import { marginsFor } from '@/components/plot/frame';
import { Curve, Dots, HorizontalRule, Polygon } from '@/components/plot/marks';
import { Plot } from '@/components/plot/Plot';
import type { Size } from '@/components/ui/Measured';
import { exactCoverage, runningCoverage } from '@/models/coverage';
import { chanceRange } from '@/stats/binomial';
import { coverageStore } from '@/stores/coverage';
import { useDecimals } from '@/stores/settings';
import { useLayout } from '@/theme/layout';
import { formatCountOf, formatPercent } from '@/utils/format';
import { evenlySpaced } from '@/utils/numbers';

const BAND_STEPS = 40;
const formatTick = (share: number): string => formatPercent(share, 2);

export function RunningCoverage({ size }: { size: Size }): ReactNode {
  const { run, level } = useStore(coverageStore);
  const decimals = useDecimals();
  const margins = marginsFor(useLayout().plotFont, 'xy');
  const exact = exactCoverage(run.setup, level);
  const trace = runningCoverage(run, level);
  const end = Math.max(20, run.total);

  // Closer together at the start, where the band narrows fastest.
  const counts = evenlySpaced([1, Math.sqrt(end)], BAND_STEPS).map((root) => Math.round(root ** 2));
  const ranges = counts.map((count) => chanceRange(count, exact));
  const band = [
    ...counts.map((x, i) => ({ x, y: ranges[i][1] })),
    ...counts.map((x, i) => ({ x, y: ranges[i][0] })).reverse(),
  ];
  const lowest = Math.min(exact - 0.12, ...trace.map(({ y }) => y));
  const [from, to] = chanceRange(Math.max(1, run.total), exact).map((share) =>
    formatPercent(share, decimals),
  );
  const latest = trace.slice(-1);

  return (
    <Plot
      name="running"
      summary={
        run.total === 0
          ? 'Running coverage: no intervals yet.'
          : `Running coverage: ${formatPercent(latest[0].y, decimals)} after ${formatCountOf(run.total, 'interval')}. Chance allows ${from} to ${to}.`
      }
      announces
      size={size}
      margins={{ ...margins, left: 1.2 * margins.left }}
      x={[0, end]}
      y={[Math.max(0, Math.floor(20 * lowest) / 20), 1]}
      hint={run.total === 0 ? 'Tap Simulate 100 to start the trace' : undefined}
    >
      <YAxis format={formatTick} />
      <XAxis />
      <Polygon testID="mark-band" points={band} tone="teal" opacity={0.18} />
      <HorizontalRule at={exact} tone="teal" width={2} />
      <HorizontalRule at={level} tone="text" width={1.2} dashed />
      <Curve testID="mark-trace" points={trace} tone="purple" width={2.5} />
      <Dots points={latest} tone="purple" diameter={9} />
    </Plot>
  );
}
