import type { ReactNode } from 'react';

import { useFrame, useYScale } from '@/components/plot/frame';
import { Stroke } from '@/components/plot/ink';
import { Dots, Segments } from '@/components/plot/marks';
import { lineBetween, pathOf, px } from '@/components/plot/paths';
import { Sprite } from '@/components/plot/Sprite';
import { useProgress } from '@/components/ui/useProgress';
import type { Interval } from '@/stats/intervals';
import { clamp } from '@/utils/numbers';

import { dropping, growing } from './intervalStory';

export interface IntervalRow extends Interval {
  estimate: number;
  /** The middle of its row, counted from the top. */
  y: number;
}

/** Stroke widths in points, for the height that one row has. */
function useRowWeights(): { bar: number; dot: number } {
  const y = useYScale();
  const pitch = Math.abs(y(1) - y(0)) / useFrame().weight;
  return { bar: clamp(0.45 * pitch, 1, 3.5), dot: clamp(0.95 * pitch, 2.4, 9) };
}

export function IntervalBars({ rows, isMiss }: { rows: IntervalRow[]; isMiss: boolean }): ReactNode {
  const { x, left, right, width, weight } = useFrame();
  const y = useYScale();
  const { bar, dot } = useRowWeights();
  const tone = isMiss ? 'red' : 'purple';
  const [low, high] = x.span;
  const size = px(clamp(0.7 * dot, 2.2, 4.5) * weight);

  const arrow = (tip: number, row: IntervalRow, direction: number): string =>
    `M${px(tip - direction * size)} ${px(y(row.y) - size)}l${direction * size} ${size}l${-direction * size} ${size}`;
  const arrows = pathOf(
    rows,
    (row) => (row.lo < low ? arrow(left, row, -1) : '') + (row.hi > high ? arrow(right, row, 1) : ''),
  );
  // A miss has a cross at its far end, so that it is not told by colour alone.
  const cross = (row: IntervalRow): string => {
    const gap = row.margin > 0 ? 2.4 * size : 0;
    const farEnd = row.outcome === 'low' ? Math.max(left, x(row.lo)) - gap : Math.min(right, x(row.hi)) + gap;
    const centre = clamp(farEnd, size + 1, width - size - 1);
    const middle = y(row.y);
    return (
      lineBetween(centre - size, middle - size, centre + size, middle + size) +
      lineBetween(centre - size, middle + size, centre + size, middle - size)
    );
  };
  return (
    <>
      <Segments
        testID={isMiss ? 'mark-misses' : 'mark-hits'}
        segments={rows.map((row) => [row.lo, row.y, row.hi, row.y])}
        tone={tone}
        width={isMiss ? 1.3 * bar : bar}
      />
      <Dots
        points={rows.flatMap((row) =>
          row.estimate >= low && row.estimate <= high ? [{ x: row.estimate, y: row.y }] : [],
        )}
        tone={isMiss ? 'red' : 'text'}
        diameter={isMiss ? Math.max(4, dot) : 0.85 * dot}
      />
      <Stroke testID="mark-off-axis" d={arrows} tone={tone} width={1.2} />
      {isMiss && <Stroke d={pathOf(rows, cross)} tone="red" width={1.6} />}
    </>
  );
}

/** The estimate drops from the sample above, then its interval grows out of it. */
export function GrowingInterval({ row, duration }: { row: IntervalRow; duration: number }): ReactNode {
  const { x, left, right, top, weight } = useFrame();
  const middle = useYScale()(row.y);
  const { bar, dot } = useRowWeights();
  const progress = useProgress(duration);
  const [from, centre, to] = [row.lo, row.estimate, row.hi].map((value) => clamp(x(value), left, right));
  return (
    <>
      <Sprite
        testID="mark-story"
        progress={progress}
        poseAt={growing(centre, (from + to) / 2, middle)}
        width={to - from}
        height={Math.max(2.5, bar) * weight}
      />
      <Sprite progress={progress} poseAt={dropping(centre, top, middle)} height={Math.max(7, dot) * weight} />
    </>
  );
}
