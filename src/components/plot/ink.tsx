import { memo, useId, type ReactNode } from 'react';
import { Defs, Path, Pattern, Text, type PathProps } from 'react-native-svg';

import { useLayout } from '@/theme/layout';
import { usePalette, type Tone } from '@/theme/palette';

export interface StrokeStyle {
  tone: Tone;
  width?: number;
  dashed?: boolean;
  /** Square ends, for marks whose length matters. */
  flat?: boolean;
  opacity?: number;
  testID?: string;
}

export function useStrokeProps({ tone, width = 1, dashed, flat, opacity, testID }: StrokeStyle): PathProps {
  const { scale } = useLayout();
  return {
    testID,
    fill: 'none',
    stroke: usePalette()[tone],
    strokeWidth: width * scale,
    strokeOpacity: opacity,
    strokeLinecap: flat || dashed ? 'butt' : 'round',
    strokeLinejoin: 'round',
    strokeDasharray: dashed ? [5 * scale, 4 * scale] : undefined,
  };
}

export function Stroke({ d, ...style }: StrokeStyle & { d: string }): ReactNode {
  const props = useStrokeProps(style);
  return d ? <Path d={d} {...props} /> : null;
}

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
  opacity?: number;
  testID?: string;
}

export function ringHole(diameter: number): number {
  return Math.max(diameter * 0.55, diameter - 3.5);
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

interface LetteringProps {
  text: string;
  x: number;
  y: number;
  anchor?: 'start' | 'middle' | 'end';
  fill?: string;
  size?: number;
}

/** One line of text, in the font of the group round it. It is redrawn only when it changes. */
export const Lettering = memo(function Lettering({
  text,
  x,
  y,
  anchor = 'middle',
  fill,
  size,
}: LetteringProps): ReactNode {
  return (
    <Text x={x} y={y} textAnchor={anchor} {...(fill && { fill })} {...(size && { fontSize: size })}>
      {text}
    </Text>
  );
});
