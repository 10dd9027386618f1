import type { ReactNode } from 'react';

import { useFrame } from '@/components/plot/frame';
import { Labels } from '@/components/plot/Labels';
import { Boxes, VerticalRule } from '@/components/plot/marks';
import type { Span } from '@/utils/numbers';

/** The population's mean, which runs through all three panels. */
export function ParameterRule({ at, symbol }: { at: number; symbol?: string }): ReactNode {
  const { x, top, font } = useFrame();
  return (
    <>
      <VerticalRule testID="mark-parameter" at={at} tone="text" width={1.3} dashed />
      {symbol && (
        <Labels
          labels={[{ halo: true, text: symbol, x: x(at) + 0.5 * font, y: top + 0.4 * font, anchor: 'start' }]}
        />
      )}
    </>
  );
}

/** The slice of the axis that the zoomed panel shows. */
export function ZoomBand({ span: [from, to] }: { span: Span }): ReactNode {
  return (
    <Boxes
      testID="mark-zoom"
      boxes={[[from, -Infinity, to, Infinity]]}
      tone="purple"
      opacity={0.3}
      outlined
    />
  );
}
