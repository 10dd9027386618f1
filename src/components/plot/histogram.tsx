import type { ReactNode } from 'react';

import { clamp } from '@/utils/numbers';

import { useFrame, useYScale } from './frame';
import { Fill, Stroke, type FillStyle, type StrokeStyle } from './ink';
import { lineBetween, pathOf, px, rectangle } from './paths';

interface Series {
  bins: { start: number; width: number };
  heights: readonly number[];
}

const LEAST_BAR_HEIGHT = 2;
const LEAST_BAR_WIDTH = 1;
const NARROWEST_BAR_WITH_GAP = 4;

/** One path from the bins that hold something and lie in view. */
function useBinPath(
  { bins, heights }: Series,
  piece: (left: number, right: number, top: number, index: number) => string,
): string {
  const { x, left, right } = useFrame();
  const y = useYScale();
  return pathOf(heights, (height, index) => {
    if (height <= 0) return '';
    const from = clamp(x(bins.start + index * bins.width), left, right);
    const to = clamp(x(bins.start + (index + 1) * bins.width), left, right);
    return from === to ? '' : piece(from, to, y(height), index);
  });
}

export function Bars({ bins, heights, ...style }: Series & FillStyle): ReactNode {
  const { bottom } = useFrame();
  const d = useBinPath({ bins, heights }, (left, right, top) => {
    const gap = right - left >= NARROWEST_BAR_WITH_GAP ? 0.5 : 0;
    return rectangle(
      left + gap,
      Math.min(top, bottom - LEAST_BAR_HEIGHT),
      Math.max(right - gap, left + LEAST_BAR_WIDTH),
      bottom,
    );
  });
  return <Fill d={d} {...style} />;
}

/** The silhouette of a histogram. */
export function BarOutline({ bins, heights, ...style }: Series & StrokeStyle): ReactNode {
  const { bottom, left: leftEdge, right: rightEdge } = useFrame();
  const d = useBinPath({ bins, heights }, (left, right, top, index) => {
    const start =
      left === leftEdge
        ? `M${px(left)} ${px(top)}`
        : heights[index - 1] > 0
          ? `V${px(top)}`
          : `M${px(left)} ${px(bottom)}V${px(top)}`;
    const isLast = !(heights[index + 1] > 0) && right < rightEdge;
    return `${start}H${px(right)}${isLast ? `V${px(bottom)}` : ''}`;
  });
  return <Stroke d={d} {...style} />;
}

/** A short level mark across each bar, left out where it would only thicken the axis. */
export function BarMarks({ bins, heights, ...style }: Series & StrokeStyle): ReactNode {
  const { bottom } = useFrame();
  const d = useBinPath({ bins, heights }, (left, right, top) => {
    const reach = Math.max(0.75, (right - left) * 0.28);
    return bottom - top < 0.5
      ? ''
      : lineBetween((left + right) / 2 - reach, top, (left + right) / 2 + reach, top);
  });
  return <Stroke d={d} flat {...style} />;
}
