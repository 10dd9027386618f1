import type { ReactNode } from 'react';

import type { Size } from '@/components/ui/Measured';
import { SteadyView } from '@/components/ui/SteadyView';
import { useLayout } from '@/theme/layout';
import { clamp } from '@/utils/numbers';

import { marginsFor } from './frame';
import { Plot, type PlotProps } from './Plot';

/** The largest plot with a square data area that fits, centred. */
export function SquarePlot({ size, ...rest }: Omit<PlotProps, 'margins'>): ReactNode {
  const { plotFont } = useLayout();
  // The margins leave room for the ring round a point on the edge.
  const margins = { ...marginsFor(plotFont, 'xy'), right: 1.3 * plotFont, top: 1.1 * plotFont };
  const across = margins.left + margins.right;
  const down = margins.top + margins.bottom;
  const side = Math.floor(Math.max(1, Math.min(size.width - across, size.height - down)));
  return (
    <SteadyView className="flex-1 items-center justify-center">
      <Plot size={{ width: side + across, height: side + down }} margins={margins} {...rest} />
    </SteadyView>
  );
}

/** Dots shrink in a small plot or a crowded one. */
export function pointDiameter({ width, height }: Size, count: number): number {
  return clamp(Math.min(width, height) / 30, 9, 14) * clamp(1.12 - count / 400, 0.65, 1);
}
