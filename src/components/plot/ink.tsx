import { memo, useId, type ReactNode } from 'react';
import { Defs, Path, Pattern, type PathProps } from 'react-native-svg';

import { useLayout } from '@/theme/layout';
import { usePalette, type Tone } from '@/theme/palette';

import { ringHole } from './dotLayout';

/** What marks inherit from their Svg. */
export const DEFAULT_INK = { fill: 'none', strokeLinecap: 'round', strokeLinejoin: 'round' } as const;

export interface StrokeStyle {
  tone: Tone;
  width?: number;
  dashed?: boolean;
  /** Square ends, for marks whose length matters. */
  flat?: boolean;
  testID?: string;
}

/** Only what differs from `DEFAULT_INK`, since every prop is worked through again at each change of path. */
export function useStrokeProps({ tone, width = 1, dashed, flat, testID }: StrokeStyle): PathProps {
  const { scale } = useLayout();
  return {
    stroke: usePalette()[tone],
    strokeWidth: width * scale,
    ...(testID && { testID }),
    ...((flat || dashed) && { strokeLinecap: 'butt' }),
    ...(dashed && { strokeDasharray: [5 * scale, 4 * scale] }),
  };
}

export const Stroke = memo(function Stroke({ d, ...style }: StrokeStyle & { d: string }): ReactNode {
  const props = useStrokeProps(style);
  return d ? <Path d={d} {...props} /> : null;
});

export interface FillStyle {
  tone: Tone;
  opacity?: number;
  hatched?: boolean;
  outlined?: boolean;
  testID?: string;
}

export function Fill({ d, tone, opacity, hatched, outlined, testID }: FillStyle & { d: string }): ReactNode {
  const colour = usePalette()[tone];
  const id = `hatch${useId().replace(/\W/g, '')}`;
  if (!d) return null;
  return (
    <>
      {hatched && <Hatch id={id} colour={colour} />}
      <Path
        testID={testID}
        d={d}
        fill={hatched ? `url(#${id})` : colour}
        fillOpacity={opacity}
        stroke={outlined ? colour : undefined}
      />
    </>
  );
}

function Hatch({ id, colour }: { id: string; colour: string }): ReactNode {
  return (
    <Defs>
      <Pattern id={id} patternUnits="userSpaceOnUse" width={6} height={6}>
        <Path d="M-1 1L1 -1M0 6L6 0M5 7L7 5" stroke={colour} strokeWidth={2.2} />
      </Pattern>
    </Defs>
  );
}

export interface DotStyle {
  tone: Tone;
  /** In points, before the window's scale. */
  diameter: number;
  hollow?: boolean;
  testID?: string;
}

/** `d` is a run of `dotAt` pieces. */
export function DotInk({ d, diameter, hollow, ...style }: DotStyle & { d: string }): ReactNode {
  return (
    <>
      <Stroke d={d} width={diameter} {...style} />
      {hollow && <Stroke d={d} tone="page" width={ringHole(diameter)} />}
    </>
  );
}
