import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { XAxis } from '@/components/plot/axes';
import { marginsFor } from '@/components/plot/frame';
import { Boxes, VerticalRule } from '@/components/plot/marks';
import { Plot } from '@/components/plot/Plot';
import { headingHeight, PlotHeading } from '@/components/plot/PlotHeading';
import { describeSample } from '@/components/shell/describeSample';
import { useStory } from '@/components/shell/useStory';
import type { Size } from '@/components/ui/Measured';
import { coverageAxis, intervalAt, SHOWN_INTERVALS, truthOf } from '@/models/coverage';
import { coverageStore, inspectInterval } from '@/stores/coverage';
import { useDecimals } from '@/stores/settings';
import { useLayout } from '@/theme/layout';
import { formatCount, formatCountOf, formatPercent, formatPlain } from '@/utils/format';

import { GrowingInterval, IntervalBars } from './intervalMarks';
import { STORY_MS } from './intervalStory';
import { SampleStrip } from './SampleStrip';
import { symbolOf } from './wording';

const ROW_COUNTS = [20, 50, SHOWN_INTERVALS];
/** Below this height, in lines of text, the sample's heading gives its room to the intervals. */
const LEAST_LINES_FOR_HEADING = 19;

const TOUCH = {
  onDown: ({ y }: { y: number }) => inspectInterval(Math.floor(y)),
  onMove: ({ y }: { y: number }) => inspectInterval(Math.floor(y)),
};

export function IntervalStack({ size: { width, height } }: { size: Size }): ReactNode {
  const { run, level, inspected } = useStore(coverageStore);
  const { plotFont } = useLayout();
  const decimals = useDecimals();
  const duration = useStory(run, STORY_MS);
  const { setup, total } = run;
  const axis = coverageAxis(setup);
  const truth = `${symbolOf(setup)} = ${formatPlain(truthOf(setup))}`;

  const rows = run.recent.map((estimate, index) => ({
    ...intervalAt(run, estimate, level),
    estimate: estimate.value,
    y: index + 0.5,
  }));
  const settled = duration > 0 ? rows.slice(1) : rows;
  const rowCount = ROW_COUNTS.find((count) => count >= rows.length) ?? SHOWN_INTERVALS;
  const { hit, low, high } = run.scores[level];
  const misses = `missed ${formatCount(low)} low and ${formatCount(high)} high, of ${formatCount(total)}`;

  const hasSampleHeading = height >= LEAST_LINES_FOR_HEADING * plotFont;
  const stripHeight = Math.round(Math.max(1.7 * plotFont, 0.085 * height));
  const stackHeight = height - stripHeight - (hasSampleHeading ? 2 : 1) * headingHeight(plotFont);
  const margins = { ...marginsFor(plotFont, 'x'), left: 1.2 * plotFont, right: 1.2 * plotFont, top: 4 };
  const sample = describeSample(run.lastSample, setup.kind, setup.n, decimals);

  return (
    <>
      {hasSampleHeading && <PlotHeading title="Latest sample" detail={sample} width={width} />}
      <SampleStrip
        run={run}
        summary={sample}
        size={{ width, height: stripHeight }}
        margins={margins}
        axis={axis}
      />
      <PlotHeading title={`True ${truth}`} detail={total > 0 ? misses : ''} width={width} />
      <Plot
        name="intervals"
        summary={
          total === 0
            ? `No intervals yet. The true ${truth}.`
            : `${formatCountOf(total, 'interval')}: ${formatPercent(hit / total, decimals)} captured ${truth}; ${misses}.`
        }
        announces
        size={{ width, height: stackHeight }}
        margins={margins}
        x={axis}
        y={[rowCount, 0]}
        touch={TOUCH}
        animation={duration > 0 && <GrowingInterval key={total} row={rows[0]} duration={duration} />}
        hint={total === 0 ? 'Tap a Simulate button to make intervals' : undefined}
      >
        <XAxis />
        {inspected !== undefined && (
          <Boxes
            testID="mark-inspected"
            boxes={[[axis[0], inspected - 0.2, axis[1], inspected + 1.2]]}
            tone="yellow"
            opacity={0.3}
            outlined
          />
        )}
        <IntervalBars rows={settled.filter(({ outcome }) => outcome === 'hit')} isMiss={false} />
        <IntervalBars rows={settled.filter(({ outcome }) => outcome !== 'hit')} isMiss />
        <VerticalRule at={truthOf(setup)} tone="text" width={2} />
      </Plot>
    </>
  );
}
