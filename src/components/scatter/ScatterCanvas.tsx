import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { Dots, StraightLine } from '@/components/plot/marks';
import { pointDiameter, SquarePlot } from '@/components/plot/SquarePlot';
import { CanvasGrid } from '@/components/shell/CanvasGrid';
import type { Size } from '@/components/ui/Measured';
import { CANVAS, describeFit, fitWithout } from '@/models/scatter';
import { lineThrough } from '@/stats/regression';
import { scatterStore } from '@/stores/scatter';
import { useDecimals } from '@/stores/settings';
import { formatCountOf, formatEquation, formatFixed } from '@/utils/format';

import { Handles, MeanLines, OwnLine, PushDots, Residuals, Selection } from './scatterMarks';
import { useCanvasTouch } from './useCanvasTouch';

export type CanvasMode = 'correlation' | 'fit' | 'yours';

export function ScatterCanvas({ size, mode }: { size: Size; mode: CanvasMode }): ReactNode {
  const { drawing, fit, active, isDeleting, revealsBest } = useStore(scatterStore);
  const { points, handles, selected, showLine, showResiduals } = drawing;
  const decimals = useDecimals();
  const touch = useCanvasTouch(mode === 'yours');

  const diameter = pointDiameter(size, points.length);
  const ringed = points[active?.index ?? selected ?? -1];
  const lineWithout =
    mode === 'fit' && showLine && selected !== undefined && fitWithout(points, selected).line;
  const residualsFrom = mode === 'yours' ? lineThrough(...handles) : fit.line;
  const centre = mode === 'correlation' && fit.centre;
  const summary = [
    `Scatterplot of ${formatCountOf(points.length, 'point')}`,
    describeFit(fit),
    fit.r !== undefined && `r = ${formatFixed(fit.r, decimals)}`,
    (mode !== 'yours' || revealsBest) && fit.line && formatEquation(fit.line, decimals),
    ringed && `Selected: x ${ringed.x}, y ${ringed.y}`,
  ];
  const emptyHint = isDeleting ? 'Switch off Delete to add points' : 'Tap anywhere to add a point';

  return (
    <SquarePlot
      name="scatter"
      summary={summary.filter(Boolean).join('. ')}
      announces
      size={size}
      x={CANVAS}
      y={CANVAS}
      touch={touch}
      hint={points.length === 0 ? emptyHint : undefined}
    >
      <CanvasGrid />
      {centre && <MeanLines centre={centre} />}
      {lineWithout && (
        <StraightLine testID="mark-without" line={lineWithout} tone="muted" width={1.8} dashed />
      )}
      {showResiduals && residualsFrom && <Residuals points={points} line={residualsFrom} />}
      {mode === 'yours' && <OwnLine points={points} handles={handles} />}
      {(mode === 'yours' ? revealsBest : showLine) && fit.line && (
        <StraightLine testID="mark-line" line={fit.line} tone="teal" width={3} />
      )}
      {mode === 'yours' && <Handles handles={handles} />}
      {centre ? (
        <PushDots points={points} centre={centre} diameter={diameter} />
      ) : (
        <Dots testID="mark-points" points={points} tone="purple" diameter={diameter} />
      )}
      {ringed && <Selection point={ringed} diameter={diameter} phase={active?.phase} />}
    </SquarePlot>
  );
}
