import type { ReactNode } from 'react';
import { Text } from 'react-native-svg';

import { FONTS, textWidth } from '@/theme/fonts';
import { usePalette, type Tone } from '@/theme/palette';
import { clamp } from '@/utils/numbers';

import { useFrame, type Frame } from './frame';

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
    placed.map(({ text, x, y, anchor = 'middle', tone = 'text' }, index) => (
      <Text
        key={index}
        x={x}
        y={y + 0.35 * frame.font}
        textAnchor={anchor}
        fontFamily={FONTS.bold}
        fontSize={frame.font}
        fill={palette[isHalo ? 'page' : tone]}
        stroke={isHalo ? palette.page : undefined}
        strokeWidth={isHalo ? 3.5 : undefined}
        strokeLinejoin="round"
      >
        {text}
      </Text>
    ));
  return (
    <>
      {halo && layer(true)}
      {layer(false)}
    </>
  );
}
