import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { XAxis, YAxis } from '@/components/plot/axes';
import { marginsFor, useFrame, useYScale } from '@/components/plot/frame';
import { Labels } from '@/components/plot/Labels';
import { Curve, Dots, HorizontalRule, Segments, traceFunction } from '@/components/plot/marks';
import { Plot } from '@/components/plot/Plot';
import type { Size } from '@/components/ui/Measured';
import { PARAMETER_SYMBOLS, SAMPLE_SIZE } from '@/models/parameters';
import { nullValueOf, powerFunction, TARGET_POWER, trueValueOf } from '@/models/power';
import { describeNeededN, trueValueAxis } from '@/models/powerView';
import type { Point } from '@/stats/regression';
import { powerStore } from '@/stores/power';
import { useDecimals } from '@/stores/settings';
import { useLayout } from '@/theme/layout';
import { formatCount, formatPlain, formatProbability } from '@/utils/format';
import { spanAround, type Span } from '@/utils/numbers';

// n is drawn by its logarithm, as on its slider.
const N_AXIS: Span = [Math.log(SAMPLE_SIZE.min), Math.log(SAMPLE_SIZE.max)];
const N_TICKS = [2, 5, 10, 20, 50, 100, 200, 500].map(Math.log);
const POWER_TICKS = [0, 0.2, 0.4, 0.6, 0.8, 1];
const formatN = (logarithm: number): string => formatCount(Math.exp(logarithm));

function CurrentPoint({
  point,
  text,
  isRising,
  isInValley,
}: {
  point: Point;
  text: string;
  isRising: boolean;
  isInValley: boolean;
}): ReactNode {
  const { x, font } = useFrame();
  const y = useYScale();
  // The label goes in the empty corner: under a high curve or a valley's side, and otherwise over it.
  const isBelow = point.y > 0.4 || isInValley;
  const side = isBelow === isRising ? 1 : -1;
  return (
    <>
      <Segments segments={[[point.x, 0, point.x, point.y]]} tone="yellow" width={1.3} dashed />
      <Dots testID="mark-current" points={[point]} tone="yellow" diameter={13} />
      <Labels
        labels={[
          {
            halo: true,
            text,
            x: x(point.x) + side * 0.8 * font,
            y: y(point.y) + (isBelow ? 1.1 : -1.1) * font,
            anchor: side > 0 ? 'start' : 'end',
            tone: 'yellowText',
          },
        ]}
      />
    </>
  );
}

export function PowerCurve({ size, by }: { size: Size; by: 'value' | 'n' }): ReactNode {
  const analysis = useStore(powerStore, (state) => state.analysis);
  const decimals = useDecimals();
  const { plotFont } = useLayout();
  const { params, power, neededN, underNull } = analysis;
  const powerAt = powerFunction(params);
  const truth = trueValueOf(params);
  const symbol = PARAMETER_SYMBOLS[params.kind];
  const isByN = by === 'n';

  const axis = isByN ? N_AXIS : trueValueAxis(params);
  const byValue = (value: number): number => powerAt(value, params.n);
  // All the bending happens within a few standard errors of H₀, so that stretch gets most of the points.
  const steep = spanAround(nullValueOf(params), 7 * underNull.sd);
  const points = isByN
    ? traceFunction((logarithm) => powerAt(truth, Math.exp(logarithm)), axis, axis)
    : [
        ...traceFunction(byValue, [-Infinity, steep[0]], axis, 12),
        ...traceFunction(byValue, steep, axis),
        ...traceFunction(byValue, [steep[1], Infinity], axis, 12),
      ];
  const current = `${formatProbability(power, decimals, false)} at ${isByN ? `n = ${params.n}` : `${symbol} = ${formatPlain(truth)}`}`;

  return (
    <Plot
      name={`power-by-${by}`}
      summary={`Power by ${isByN ? 'sample size' : 'true value'}: ${current}. ${describeNeededN(analysis)}.`}
      announces
      size={size}
      margins={{ ...marginsFor(plotFont, 'xy'), right: 1.2 * plotFont }}
      x={axis}
    >
      <YAxis ticks={POWER_TICKS} />
      {isByN ? <XAxis ticks={N_TICKS} format={formatN} /> : <XAxis />}
      <HorizontalRule at={TARGET_POWER} tone="teal" width={1.4} dashed />
      <HorizontalRule at={params.alpha} tone="red" width={1.4} dashed />
      <Curve points={points} tone="purple" width={3} />
      {isByN && neededN && (
        <Dots
          points={[{ x: Math.log(neededN), y: powerAt(truth, neededN) }]}
          tone="teal"
          hollow
          diameter={12}
        />
      )}
      <CurrentPoint
        point={{ x: isByN ? Math.log(params.n) : truth, y: power }}
        text={current}
        isInValley={!isByN && params.alt === '!='}
        isRising={
          isByN
            ? powerAt(truth, params.n + 1) >= power
            : params.alt === '>' || (params.alt === '!=' && truth >= underNull.mean)
        }
      />
    </Plot>
  );
}
