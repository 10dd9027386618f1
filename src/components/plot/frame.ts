import { createContext, useContext } from 'react';

import type { Size } from '@/components/ui/Measured';

import type { Scale } from './scale';

export interface Margins {
  left: number;
  right: number;
  top: number;
  bottom: number;
}

/** The plot's size, the edges of its data area, and its horizontal scale. */
export interface Frame extends Size, Margins {
  x: Scale;
  font: number;
  /** The multiplier for strokes and dots. */
  weight: number;
}

/** Room for the tick labels that a plot has. */
export function marginsFor(font: number, labelled: 'none' | 'x' | 'y' | 'xy'): Margins {
  return {
    left: (labelled.includes('y') ? 2.9 : 0.6) * font,
    right: 0.6 * font,
    top: labelled.includes('y') ? 0.6 * font : 2,
    bottom: labelled.includes('x') ? 1.6 * font : 2,
  };
}

// Two contexts, so that a growing count axis does not redraw the marks that depend on x alone.
export const FrameContext = createContext<Frame | undefined>(undefined);
export const YScaleContext = createContext<Scale | undefined>(undefined);

export function useFrame(): Frame {
  return useContext(FrameContext)!;
}

export function useYScale(): Scale {
  return useContext(YScaleContext)!;
}
