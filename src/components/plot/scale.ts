import type { Span } from '@/utils/numbers';

/** Maps data units to the plot's own pixels. */
export interface Scale {
  (value: number): number;
  span: Span;
  invert(pixel: number): number;
}

export function linearScale(span: Span, from: number, to: number): Scale {
  const [low, high] = span;
  const slope = (to - from) / (high - low);
  return Object.assign((value: number) => from + (value - low) * slope, {
    span,
    invert: (pixel: number) => low + (pixel - from) / slope,
  });
}
