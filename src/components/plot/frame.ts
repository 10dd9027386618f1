import { createContext, useContext } from 'react';

import type { Size } from '@/components/ui/Measured';
import type { Span } from '@/utils/numbers';

export interface Margins {
  left: number;
  right: number;
  top: number;
  bottom: number;
}

/** Maps data units to the plot's own pixels. */
export interface Scale {
  (value: number): number;
  span: Span;
  invert(pixel: number): number;
}

/** The plot's size, the edges of its data area, and its horizontal scale. */
export interface Frame extends Size, Margins {
  x: Scale;
  font: number;
  /** The multiplier for strokes and dots. */
  weight: number;
}

export function linearScale(span: Span, from: number, to: number): Scale {
  const [low, high] = span;
  const slope = (to - from) / (high - low);
  return Object.assign((value: number) => from + (value - low) * slope, {
    span,
    invert: (pixel: number) => low + (pixel - from) / slope,
  });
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
