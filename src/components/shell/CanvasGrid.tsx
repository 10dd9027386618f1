import type { ReactNode } from 'react';

import { XAxis, YAxis } from '@/components/plot/axes';
import { CANVAS } from '@/models/scatter';
import { evenlySpaced } from '@/utils/numbers';

export const GRID_TICKS = evenlySpaced(CANVAS, 11);

/** The 0 to 100 grid of a scatterplot. */
export function CanvasGrid(): ReactNode {
  return (
    <>
      <YAxis ticks={GRID_TICKS} />
      <XAxis ticks={GRID_TICKS} />
    </>
  );
}
