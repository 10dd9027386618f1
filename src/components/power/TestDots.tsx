import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { rowPitch, stackInColumns } from '@/components/plot/dotLayout';
import { useFrame } from '@/components/plot/frame';
import { DotInk } from '@/components/plot/ink';
import { Labels } from '@/components/plot/Labels';
import { dotAt, pathOf, type Position } from '@/components/plot/paths';
import { rejects } from '@/stats/zTest';
import { powerStore } from '@/stores/power';
import { clamp } from '@/utils/numbers';

/** The latest tests hang below the axis, each on its own side of the cut-off. */
export function TestDots({ room }: { room: number }): ReactNode {
  const { cutoffs, situation } = useStore(powerStore, ({ analysis }) => analysis);
  const latest = useStore(powerStore, ({ tally }) => tally.latest);
  const { x, left, right, bottom, font, weight } = useFrame();
  const ceiling = bottom + 1.8 * font;
  if (latest.length === 0)
    return (
      <Labels
        labels={[
          {
            halo: true,
            text: 'Tap Simulate tests to see where they land',
            x: (left + right) / 2,
            y: ceiling + room / 2 - 2,
            tone: 'muted',
          },
        ]}
      />
    );

  const diameter = clamp(Math.min(room / 8, (right - left) / 70), 3.5, 8 * weight);
  // A result beyond the axis is still drawn, in the margin.
  const pixelOf = (statistic: number): number => clamp(x(statistic), left - 0.3 * font, right + 0.3 * font);
  const stack = (isRejected: boolean): Position[] =>
    stackInColumns(
      latest.filter((each) => rejects(each, cutoffs) === isRejected).map(pixelOf),
      diameter + 0.5,
    );
  const [rejected, kept] = [stack(true), stack(false)];
  const pitch = rowPitch([...rejected, ...kept], diameter, room - 0.2 * font);
  const path = (dots: Position[]): string =>
    pathOf(dots, (dot) => dotAt(dot.x, ceiling + diameter / 2 + dot.y * pitch));
  const isNullTrue = situation === 'null-true';
  return (
    <>
      <DotInk
        testID="mark-kept"
        d={path(kept)}
        diameter={diameter / weight}
        tone={isNullTrue ? 'muted' : 'yellow'}
      />
      <DotInk
        testID="mark-rejected"
        d={path(rejected)}
        diameter={diameter / weight}
        tone={isNullTrue ? 'red' : 'purple'}
      />
    </>
  );
}
