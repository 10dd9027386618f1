import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { XAxis, YAxis } from '@/components/plot/axes';
import { Dots, HorizontalRule } from '@/components/plot/marks';
import { pointDiameter, SquarePlot } from '@/components/plot/SquarePlot';
import { GRID_TICKS } from '@/components/shell/CanvasGrid';
import type { Size } from '@/components/ui/Measured';
import { CANVAS, describeFit, nearestIndex } from '@/models/scatter';
import { GRAB_RADIUS } from '@/models/scatterTouch';
import { residual, type Point } from '@/stats/regression';
import { changeDrawing, scatterStore } from '@/stores/scatter';
import { useDecimals } from '@/stores/settings';
import { formatFixed } from '@/utils/format';
import { spanAround } from '@/utils/numbers';

import { Residuals, Selection } from './scatterMarks';

const ZERO_LINE = { slope: 0, intercept: 0 };

export function ResidualPlot({ size }: { size: Size }): ReactNode {
  const { drawing, fit } = useStore(scatterStore);
  const decimals = useDecimals();
  const { line } = fit;
  const points = line ? drawing.points.map((point) => ({ x: point.x, y: residual(line, point) })) : [];
  const largest = Math.max(0, ...points.map(({ y }) => Math.abs(y)));
  const reach = 5 * Math.ceil((1.05 * largest) / 5 || 1);
  const diameter = pointDiameter(size, points.length);
  const selected = points[drawing.selected ?? -1];

  // The plot is square, so stretching y to the canvas's units makes distances true to the screen.
  const squared = ({ x, y }: Point): Point => ({ x, y: (y * CANVAS[1]) / (2 * reach) });
  const select = (at: Point, unitsPerPt: number): void =>
    changeDrawing({ selected: nearestIndex(points.map(squared), squared(at), GRAB_RADIUS * unitsPerPt) });

  return (
    <SquarePlot
      name="residuals"
      summary={
        line
          ? `Residuals against x. The largest is ${formatFixed(largest, decimals)} from the line.`
          : describeFit(fit)
      }
      announces
      size={size}
      x={CANVAS}
      y={spanAround(0, reach)}
      touch={{ onDown: select }}
      hint={
        line
          ? undefined
          : fit.kind === 'too-few'
            ? 'Add points in Best fit to see their residuals'
            : 'With no line, there are no residuals'
      }
    >
      <YAxis />
      <XAxis ticks={GRID_TICKS} />
      {drawing.showResiduals && <Residuals points={points} line={ZERO_LINE} />}
      <HorizontalRule at={0} tone="teal" width={3} />
      <Dots points={points} tone="purple" diameter={diameter} />
      {selected && <Selection point={selected} diameter={diameter} />}
    </SquarePlot>
  );
}
