import type { ReactNode } from 'react';

import { clamp, isWithin, type Span } from '@/utils/numbers';

import { useFrame, useYScale } from './frame';
import { DotInk, Fill, Stroke, type DotStyle, type FillStyle, type StrokeStyle } from './ink';
import { dotAt, lineBetween, pathOf, polyline, rectangle, type Position } from './paths';

// Each mark takes data units and draws its whole series as one path.

export function Dots({ points, ...style }: DotStyle & { points: readonly Position[] }): ReactNode {
  const { x } = useFrame();
  const y = useYScale();
  return <DotInk d={pathOf(points, (point) => dotAt(x(point.x), y(point.y)))} {...style} />;
}

export type Box = readonly [x1: number, y1: number, x2: number, y2: number];

function useClampedPath(boxes: readonly Box[], piece: typeof lineBetween): string {
  const { x, left, right, top, bottom } = useFrame();
  const y = useYScale();
  return pathOf(boxes, (box) =>
    piece(
      clamp(x(box[0]), left, right),
      clamp(y(box[1]), top, bottom),
      clamp(x(box[2]), left, right),
      clamp(y(box[3]), top, bottom),
    ),
  );
}

/** Horizontal or vertical lines, cut off at the plot's edges. */
export function Segments({ segments, ...style }: StrokeStyle & { segments: readonly Box[] }): ReactNode {
  return <Stroke d={useClampedPath(segments, lineBetween)} flat {...style} />;
}

export function Boxes({ boxes, ...style }: FillStyle & { boxes: readonly Box[] }): ReactNode {
  return <Fill d={useClampedPath(boxes, rectangle)} {...style} />;
}

export function VerticalRule({ at, ...style }: StrokeStyle & { at: number }): ReactNode {
  const { x, top, bottom } = useFrame();
  return isWithin(at, x.span) && <Stroke d={lineBetween(x(at), top, x(at), bottom)} flat {...style} />;
}

export function HorizontalRule({ at, ...style }: StrokeStyle & { at: number }): ReactNode {
  const { left, right } = useFrame();
  const y = useYScale();
  return <Stroke d={lineBetween(left, y(at), right, y(at))} flat {...style} />;
}

/** The part of y = intercept + slope·x that lies inside the plot. */
export function StraightLine({
  line: { slope, intercept },
  ...style
}: StrokeStyle & { line: { slope: number; intercept: number } }): ReactNode {
  const { x } = useFrame();
  const y = useYScale();
  const [from, to] =
    slope === 0 ? x.span : y.span.map((edge) => clamp((edge - intercept) / slope, ...x.span));
  if (from === to) return null;
  return (
    <Stroke
      d={lineBetween(x(from), y(intercept + slope * from), x(to), y(intercept + slope * to))}
      {...style}
    />
  );
}

function useLinePath(points: readonly Position[]): string {
  const { x, top, bottom } = useFrame();
  const y = useYScale();
  return polyline(points.map((point) => ({ x: x(point.x), y: clamp(y(point.y), top, bottom) })));
}

export function Curve({ points, ...style }: StrokeStyle & { points: readonly Position[] }): ReactNode {
  return <Stroke d={useLinePath(points)} {...style} />;
}

export function Polygon({ points, ...style }: FillStyle & { points: readonly Position[] }): ReactNode {
  return <Fill d={useLinePath(points)} {...style} />;
}

/** Points along y = f(x) over the part of `span` that lies within `limits`. */
export function traceFunction(f: (x: number) => number, span: Span, limits: Span, steps = 72): Position[] {
  const from = Math.max(span[0], limits[0]);
  const to = Math.min(span[1], limits[1]);
  if (!(from < to)) return [];
  const points: Position[] = [];
  for (let i = 0; i <= steps; i++) {
    const x = from + ((to - from) * i) / steps;
    points.push({ x, y: f(x) });
  }
  return points;
}
