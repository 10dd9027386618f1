/** @jsxImportSource react */
import { useMemo, type ReactNode } from 'react';
import { View } from 'react-native';
import Svg from 'react-native-svg';

import type { Size } from '@/components/ui/Measured';
import { steady } from '@/components/ui/steady';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import { useLayout } from '@/theme/layout';
import type { Span } from '@/utils/numbers';

import { FrameContext, YScaleContext, type Margins } from './frame';
import { Hint } from './Hint';
import { DEFAULT_INK } from './ink';
import { linearScale } from './scale';
import { TouchSurface, type TouchHandlers } from './TouchSurface';

const SteadySvg = steady(Svg);
const UNIT: Span = [0, 1];

export interface PlotProps {
  name: string;
  /** What a screen reader says, with the current figures. */
  summary: string;
  /** Whether a change of summary is read out unprompted. True for a screen's main plot. */
  announces?: boolean;
  size: Size;
  margins: Margins;
  /** Room below the x axis for marks of the plot's own. */
  footer?: number;
  x?: Span;
  y?: Span;
  /** What to tap, while the plot is empty. */
  hint?: string;
  touch?: TouchHandlers;
  /** Views that move over the plot, in its pixels, so that its marks are not drawn again at every frame. */
  animation?: ReactNode;
  children: ReactNode;
}

/** Gives its marks their scales. The box with the test id and the summary is the data area, without margins. */
export function Plot({
  name,
  summary,
  announces,
  size,
  margins,
  footer = 0,
  x = UNIT,
  y = UNIT,
  hint,
  touch,
  animation,
  children,
}: PlotProps): ReactNode {
  const { plotFont: font, scale: weight } = useLayout();
  useAnnouncement(announces ? summary : undefined);

  const { width, height } = size;
  const { left, top } = margins;
  const right = Math.max(left + 1, width - margins.right);
  const bottom = Math.max(top + 1, height - margins.bottom - footer);
  const [xLow, xHigh] = x;
  const [yLow, yHigh] = y;
  const frame = useMemo(
    () => ({
      width,
      height,
      left,
      right,
      top,
      bottom,
      font,
      weight,
      x: linearScale([xLow, xHigh], left, right),
    }),
    [width, height, left, right, top, bottom, font, weight, xLow, xHigh],
  );
  const yScale = useMemo(() => linearScale([yLow, yHigh], bottom, top), [yLow, yHigh, bottom, top]);

  const corner = { position: 'absolute', left: -left, top: -top } as const;
  const box = {
    marginLeft: left,
    marginTop: top,
    marginRight: width - right,
    marginBottom: margins.bottom,
    width: right - left,
    height: bottom - top + footer,
  };
  return (
    <View testID={`plot-${name}`} accessible role="img" aria-label={summary} style={box}>
      <FrameContext value={frame}>
        <YScaleContext value={yScale}>
          <SteadySvg {...DEFAULT_INK} width={width} height={height} style={corner}>
            {children}
          </SteadySvg>
          {animation && (
            <View pointerEvents="none" style={[corner, size]}>
              {animation}
            </View>
          )}
          {touch && <TouchSurface {...touch} />}
        </YScaleContext>
      </FrameContext>
      {hint && <Hint>{hint}</Hint>}
    </View>
  );
}
