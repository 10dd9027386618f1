import type { ReactNode } from 'react';

import { isWithin } from '@/utils/numbers';

import { dotGrid, dotStrip } from './dotLayout';
import { useFrame } from './frame';
import { DotInk } from './ink';
import { Labels, X_BAR } from './Labels';
import { VerticalRule } from './marks';
import { dotAt, pathOf } from './paths';

export function DotStrip({ values }: { values: readonly number[] }): ReactNode {
  const { x, top, bottom, weight } = useFrame();
  const { diameter, positions } = dotStrip(values.map(x), bottom, bottom - top, weight);
  return (
    <DotInk
      testID="mark-sample"
      tone="blue"
      diameter={diameter / weight}
      d={pathOf(positions, (dot) => dotAt(dot.x, dot.y))}
    />
  );
}

/** A sample of zeros and ones: a filled dot for each success and a ring for each failure. Until it is drawn, its places are faint. */
export function OutcomeGrid({ outcomes, size }: { outcomes: readonly number[]; size: number }): ReactNode {
  const frame = useFrame();
  const { diameter, positions } = dotGrid(size, frame, frame.weight);
  const dotsOf = (outcome: number): string =>
    pathOf(positions, ({ x, y }, i) => ((outcomes[i] ?? 0) === outcome ? dotAt(x, y) : ''));
  return (
    <>
      <DotInk
        tone={outcomes.length > 0 ? 'outline' : 'surface'}
        hollow
        diameter={diameter / frame.weight}
        d={dotsOf(0)}
      />
      <DotInk testID="mark-sample" tone="blue" diameter={diameter / frame.weight} d={dotsOf(1)} />
    </>
  );
}

export function SampleMean({ at, mu }: { at: number; mu: number }): ReactNode {
  const { x, top, font } = useFrame();
  const side = at < mu ? -1 : 1;
  return (
    <>
      <VerticalRule at={at} tone="yellow" width={2.5} />
      <Labels
        labels={[
          isWithin(at, x.span) && {
            ...X_BAR,
            halo: true,
            x: x(at) + side * 0.8 * font,
            y: top + 0.45 * font,
            tone: 'yellowText',
          },
        ]}
      />
    </>
  );
}
