import type { ReactNode } from 'react';

import { useFrame, useYScale } from '@/components/plot/frame';
import { Stroke } from '@/components/plot/ink';
import { Labels, X_BAR } from '@/components/plot/Labels';
import { Boxes, Dots, Segments, StraightLine, type Box } from '@/components/plot/marks';
import { pathOf, polyline, px } from '@/components/plot/paths';
import { CANVAS, pushOnR, type HandlePair } from '@/models/scatter';
import { lineThrough, predict, residual, type Line, type Point } from '@/stats/regression';
import { formatPlain } from '@/utils/format';

const [LOW, HIGH] = CANVAS;
/** Far enough from the point to be seen round a fingertip. */
const FINGER_CLEARANCE = 54;

export function Residuals({ points, line }: { points: readonly Point[]; line: Line }): ReactNode {
  return (
    <Segments
      testID="mark-residuals"
      segments={points.map(({ x, y }) => [x, y, x, predict(line, x)])}
      tone="yellow"
      width={points.length > 60 ? 1 : 2}
    />
  );
}

/** Lines at x̄ and ȳ, with the two quarters that push r up tinted. */
export function MeanLines({ centre }: { centre: Point }): ReactNode {
  const { x, top, right, font } = useFrame();
  const y = useYScale();
  return (
    <>
      <Boxes
        boxes={[
          [centre.x, centre.y, HIGH, HIGH],
          [LOW, LOW, centre.x, centre.y],
        ]}
        tone="purple"
        opacity={0.1}
      />
      <Segments
        testID="mark-means"
        segments={[
          [centre.x, LOW, centre.x, HIGH],
          [LOW, centre.y, HIGH, centre.y],
        ]}
        tone="muted"
        width={1.3}
        dashed
      />
      <Labels
        labels={[
          { ...X_BAR, x: x(centre.x), y: top - 0.55 * font, tone: 'muted' },
          { text: 'ȳ', x: right + 0.65 * font, y: y(centre.y), tone: 'muted' },
        ]}
      />
    </>
  );
}

export function PushDots({
  points,
  centre,
  diameter,
}: {
  points: readonly Point[];
  centre: Point;
  diameter: number;
}): ReactNode {
  const pushes = points.map((point) => pushOnR(point, centre));
  const pushing = (sign: number): Point[] => points.filter((_, index) => pushes[index] === sign);
  return (
    <>
      <Dots points={pushing(0)} tone="muted" diameter={0.8 * diameter} />
      <Dots points={pushing(-1)} tone="red" hollow diameter={diameter} />
      <Dots testID="mark-points" points={pushing(1)} tone="purple" diameter={diameter} />
    </>
  );
}

/** The student's line and its squared residuals, each square on the side of its point away from the line. */
export function OwnLine({ points, handles }: { points: readonly Point[]; handles: HandlePair }): ReactNode {
  const line = lineThrough(...handles);
  const squares = points.map((point): Box => {
    const gap = residual(line, point);
    const reach = line.slope > 0 ? -gap : gap;
    const fits = point.x + reach >= LOW && point.x + reach <= HIGH;
    const farX = point.x + (fits ? reach : -reach);
    // Wound the same way, so that overlapping squares add up instead of cutting holes in each other.
    return [
      Math.min(point.x, farX),
      Math.min(point.y, point.y - gap),
      Math.max(point.x, farX),
      Math.max(point.y, point.y - gap),
    ];
  });
  return (
    <>
      <Boxes testID="mark-squares" boxes={squares} tone="yellow" opacity={0.2} outlined />
      <StraightLine testID="mark-your-line" line={line} tone="blue" width={3} />
    </>
  );
}

const DIRECTIONS = [
  [0, 1],
  [0, -1],
  [1, 0],
  [-1, 0],
];

export function Handles({ handles }: { handles: HandlePair }): ReactNode {
  const { x, weight } = useFrame();
  const y = useYScale();
  const arrows = (handle: Point): string =>
    pathOf(DIRECTIONS, ([dx, dy]) => {
      const corner = (out: number, aside: number): Point => ({
        x: x(handle.x) + weight * (out * dx + aside * dy),
        y: y(handle.y) + weight * (out * dy + aside * dx),
      });
      return polyline([corner(6.3, -2.2), corner(8.5, 0), corner(6.3, 2.2), corner(8.5, 0), corner(0, 0)]);
    });
  return (
    <>
      <Dots points={handles} tone="blue" diameter={26} />
      <Stroke d={pathOf(handles, arrows)} tone="page" width={1.5} />
    </>
  );
}

interface SelectionProps {
  point: Point;
  diameter: number;
  phase?: 'held' | 'dragging';
}

/** A ring round a point. Under a finger it also says where the point is, or that letting go removes it. */
export function Selection({ point, diameter, phase }: SelectionProps): ReactNode {
  const { x, top, weight } = useFrame();
  const centreY = useYScale()(point.y);
  const isHeld = phase === 'held';
  const radius = px((isHeld ? 30 : diameter / 2 + 6) * weight);
  const ring = `M${px(x(point.x) - radius)} ${px(centreY)}a${radius} ${radius} 0 1 0 ${2 * radius} 0a${radius} ${radius} 0 1 0 ${-2 * radius} 0`;
  const text = isHeld ? 'Let go to remove' : `(${formatPlain(point.x)}, ${formatPlain(point.y)})`;
  const place =
    centreY - top > FINGER_CLEARANCE
      ? { x: x(point.x), y: centreY - FINGER_CLEARANCE }
      : point.x < HIGH / 2
        ? { x: x(point.x) + 0.8 * FINGER_CLEARANCE, y: top, anchor: 'start' as const }
        : { x: x(point.x) - 0.8 * FINGER_CLEARANCE, y: top, anchor: 'end' as const };
  return (
    <>
      <Stroke
        testID={isHeld ? 'mark-held' : 'mark-selected'}
        d={ring}
        tone={isHeld ? 'red' : 'text'}
        width={isHeld ? 3 : 2}
      />
      {phase && <Labels labels={[{ halo: true, text, ...place, tone: isHeld ? 'redText' : 'text' }]} />}
    </>
  );
}
