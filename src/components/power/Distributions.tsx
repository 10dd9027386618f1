import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { XAxis } from '@/components/plot/axes';
import { marginsFor } from '@/components/plot/frame';
import { Plot } from '@/components/plot/Plot';
import type { Size } from '@/components/ui/Measured';
import { describeResult } from '@/models/powerView';
import { normalDensity } from '@/stats/normal';
import { powerStore } from '@/stores/power';
import { useDecimals } from '@/stores/settings';
import { useLayout } from '@/theme/layout';
import { formatProbability } from '@/utils/format';

import { CurveLabels, TestCurves } from './curveMarks';
import { TestDots } from './TestDots';

const HEIGHT_STEP = 1.25;

export function Distributions({ size }: { size: Size }): ReactNode {
  const analysis = useStore(powerStore, (state) => state.analysis);
  const axis = useStore(powerStore, (state) => state.axis);
  const shown = useStore(powerStore, (state) => state.shown);
  const hasTests = useStore(powerStore, ({ tally }) => tally.total > 0);
  const { plotFont } = useLayout();
  const decimals = useDecimals();
  const footer = Math.round(0.22 * size.height);
  // The height follows a taller true curve in steps, so that the null curve holds still through most of a drag.
  const { underNull, underTruth } = analysis;
  const spare = analysis.params.kind === 'prop' ? 1 : 0;
  const steps = Math.max(spare, Math.ceil(Math.log(underNull.sd / underTruth.sd) / Math.log(HEIGHT_STEP)));
  const peak = normalDensity(underNull.mean, underNull) * HEIGHT_STEP ** steps;
  const headroom = Math.min(0.4, (2 * plotFont) / (size.height - footer));
  return (
    <Plot
      name="distributions"
      summary={`Sampling distributions under H₀ and under the truth. Power ${formatProbability(analysis.power, decimals, false)}. ${describeResult(analysis, decimals)}`}
      announces
      size={size}
      margins={marginsFor(plotFont, 'x')}
      footer={footer}
      x={axis}
      y={[0, peak / (1 - headroom)]}
    >
      <XAxis />
      <TestCurves analysis={analysis} shown={shown} footer={hasTests ? footer : 0} />
      <CurveLabels analysis={analysis} shown={shown} />
      <TestDots room={footer} />
    </Plot>
  );
}
