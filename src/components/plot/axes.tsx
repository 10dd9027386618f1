import { scaleLinear } from 'd3-scale';
import { memo, type ReactNode } from 'react';
import { G, Text } from 'react-native-svg';

import { FONTS, textWidth } from '@/theme/fonts';
import { usePalette } from '@/theme/palette';
import { formatPlain } from '@/utils/format';
import { clamp, type Span } from '@/utils/numbers';

import { useFrame, useYScale, type Frame } from './frame';
import { Stroke } from './ink';
import { lineBetween, pathOf } from './paths';

interface AxisProps {
  /** Round values are chosen when these are not given. */
  ticks?: readonly number[];
  format?(value: number): string;
}

/** In the font of the group round it. */
const TickLabel = memo(function TickLabel({
  text,
  x,
  y,
  anchor = 'middle',
}: {
  text: string;
  x: number;
  y: number;
  anchor?: 'middle' | 'end';
}): ReactNode {
  return (
    <Text x={x} y={y} textAnchor={anchor}>
      {text}
    </Text>
  );
});

function roundTicks(span: Span, count: number): number[] {
  return scaleLinear().domain(span).ticks(count);
}

/** Tick labels that clear each other: every one, or every second, third and so on. */
function fitLabels(
  ticks: readonly number[],
  format: (value: number) => string,
  { x, width, font }: Frame,
): { text: string; x: number; half: number }[] {
  const labels = ticks.map((tick) => {
    const text = format(tick);
    const half = textWidth(text, font) / 2;
    return {
      text,
      half,
      x: clamp(x(tick), half, width - half),
      isNearTick: x(tick) > half / 2 && x(tick) < width - half / 2,
    };
  });
  const gap = 0.6 * font;
  const widest = 2 * Math.max(...labels.map(({ half }) => half)) + gap;
  const stride = ticks.length > 1 ? Math.ceil(widest / (x(ticks[1]) - x(ticks[0]))) : 1;
  const kept = labels.filter((label, index) => index % stride === 0 && label.isNearTick);
  // The last label may have been nudged in from the edge, towards its neighbour.
  const [before, last] = kept.slice(-2);
  return last && last.x - before.x < last.half + before.half + gap ? kept.slice(0, -1) : kept;
}

/** The baseline and vertical grid lines. `bare` leaves the labels to a plot below that shares the axis. */
export function XAxis({
  ticks,
  format = formatPlain,
  unit,
  bare,
}: AxisProps & { unit?: string; bare?: boolean }): ReactNode {
  const frame = useFrame();
  const { x, left, right, top, bottom, font, width } = frame;
  const palette = usePalette();
  const values = ticks ?? roundTicks(x.span, clamp((right - left) / (5 * font), 3, 8));
  const labels = bare ? [] : fitLabels(values, format, frame);
  // A unit never displaces a tick, so the plot's legend must name it too.
  const hasRoom = unit && labels.every((label) => label.x + label.half <= width - textWidth(unit, font));
  const baseline = bottom + 1.25 * font;
  return (
    <>
      <Stroke tone="surface" d={pathOf(values, (tick) => lineBetween(x(tick), top, x(tick), bottom))} />
      <Stroke tone="outline" d={lineBetween(left, bottom, right, bottom)} />
      {!bare && (
        <G fill={palette.muted} fontFamily={FONTS.regular} fontSize={font}>
          {labels.map((label, index) => (
            <TickLabel key={index} text={label.text} x={label.x} y={baseline} />
          ))}
          {hasRoom && <TickLabel text={unit} x={width - 1} y={baseline} anchor="end" />}
        </G>
      )}
    </>
  );
}

/** Horizontal grid lines and their labels. */
export function YAxis({ ticks, format = formatPlain }: AxisProps): ReactNode {
  const { left, right, top, bottom, font } = useFrame();
  const y = useYScale();
  const palette = usePalette();
  const values = ticks ?? roundTicks(y.span, clamp((bottom - top) / (4.5 * font), 1.5, 5));
  const stride = values.length > 1 ? Math.ceil((1.5 * font) / Math.abs(y(values[1]) - y(values[0]))) : 1;
  return (
    <>
      <Stroke tone="surface" d={pathOf(values, (tick) => lineBetween(left, y(tick), right, y(tick)))} />
      <G fill={palette.muted} fontFamily={FONTS.regular} fontSize={font}>
        {values
          .filter((tick, index) => index % stride === 0 && y(tick) >= 0.55 * font)
          .map((tick, index) => (
            <TickLabel
              key={index}
              x={left - 0.45 * font}
              y={Math.min(y(tick) + 0.35 * font, bottom + 0.1 * font)}
              anchor="end"
              text={format(tick)}
            />
          ))}
      </G>
    </>
  );
}
