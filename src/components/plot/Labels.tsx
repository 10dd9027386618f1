import type { ReactNode } from 'react';
import { G } from 'react-native-svg';

import { FONTS, textWidth } from '@/theme/fonts';
import { usePalette, type Tone } from '@/theme/palette';
import { clamp } from '@/utils/numbers';

import { useFrame, type Frame } from './frame';
import { Lettering, Stroke } from './ink';
import { lineBetween, px } from './paths';

/** Positioned in pixels, with y at the middle of the text. */
export interface Label {
  text: string;
  x: number;
  y: number;
  anchor?: 'start' | 'middle' | 'end';
  tone?: Tone;
}

const ANCHOR_SHARE = { start: 0, middle: 0.5, end: 1 };

/** Keeps each label inside the plot, and moves it off any that comes before it in the list. */
function placeLabels(labels: Label[], { width, height, bottom, font }: Frame): Label[] {
  const row = 1.25 * font;
  const taken: { left: number; right: number; y: number }[] = [];
  return labels.map((label) => {
    const length = textWidth(label.text, font);
    const offset = length * ANCHOR_SHARE[label.anchor ?? 'middle'];
    const left = clamp(label.x - offset, 0, width - length);
    const isFree = (y: number): boolean =>
      taken.every(
        (other) =>
          Math.abs(other.y - y) > row - 0.5 || other.right + 4 < left || other.left - 4 > left + length,
      );
    // A label above the axis never drops onto the tick labels.
    const floor = label.y < bottom ? bottom : height;
    const candidates = [0, 1, -1, 2, -2, 3].map((rows) =>
      clamp(label.y + rows * row, row / 2, floor - row / 2),
    );
    const y = candidates.find(isFree) ?? candidates[0];
    taken.push({ left, right: left + length, y });
    return { ...label, x: left + offset, y };
  });
}

/** With `halo`, a rim of the page's colour keeps each label readable where a line crosses it. */
export function Labels({
  labels,
  halo,
}: {
  labels: (Label | false | undefined)[];
  halo?: boolean;
}): ReactNode {
  const frame = useFrame();
  const palette = usePalette();
  const placed = placeLabels(
    labels.filter((label) => !!label),
    frame,
  );
  const layer = (isHalo: boolean): ReactNode =>
    placed.map(({ text, x, y, anchor, tone = 'text' }, index) => (
      <Lettering
        key={index}
        text={text}
        x={px(x)}
        y={px(y + 0.35 * frame.font)}
        anchor={anchor}
        fill={isHalo ? undefined : palette[tone]}
      />
    ));
  return (
    placed.length > 0 && (
      <G fontFamily={FONTS.bold} fontSize={frame.font}>
        {halo && (
          <G stroke={palette.page} strokeWidth={3.5} strokeLinejoin="round" fill="none">
            {layer(true)}
          </G>
        )}
        {layer(false)}
      </G>
    )
  );
}

/** x̄, with its bar drawn as a stroke: react-native-svg on iOS puts a combining mark beside its letter. */
export function XBarLabel({ x, y, tone }: { x: number; y: number; tone: Tone }): ReactNode {
  const { font, weight } = useFrame();
  const middle = Math.max(y, 0.65 * font);
  return (
    <>
      <Labels halo labels={[{ text: 'x', x, y: middle, tone }]} />
      <Stroke
        d={lineBetween(x - 0.27 * font, middle - 0.4 * font, x + 0.27 * font, middle - 0.4 * font)}
        tone={tone}
        width={(0.1 * font) / weight}
        flat
      />
    </>
  );
}
