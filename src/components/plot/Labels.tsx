import { memo, type ReactNode } from 'react';
import { G, Text } from 'react-native-svg';

import { FONTS, textWidth } from '@/theme/fonts';
import { usePalette, type Tone } from '@/theme/palette';
import { clamp } from '@/utils/numbers';

import { useFrame, type Frame } from './frame';
import { Stroke } from './ink';
import { lineBetween } from './paths';

/** Positioned in pixels, with y at the middle of the text. */
export interface Label {
  text: string;
  x: number;
  y: number;
  anchor?: 'start' | 'middle' | 'end';
  tone?: Tone;
  size?: number;
  /** A rim of the page's colour, which keeps the label readable where a line crosses it. */
  halo?: boolean;
  overbar?: boolean;
}

const ANCHOR_SHARE = { start: 0, middle: 0.5, end: 1 };

/** x̄, with its bar drawn as a stroke: react-native-svg on iOS puts a combining mark beside its letter. */
export const X_BAR = { text: 'x', overbar: true };

type MaybeLabel = Label | false | undefined;

/** Keeps each label inside the plot, and moves it off any that comes before it. One with no room is left out. */
function placeLabels(labels: MaybeLabel[], { width, height, bottom, font }: Frame): MaybeLabel[] {
  const row = 1.25 * font;
  const taken: { left: number; right: number; y: number }[] = [];
  return labels.map((label) => {
    if (!label) return undefined;
    const length = textWidth(label.text, label.size ?? font);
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
    const y = candidates.find(isFree);
    if (y === undefined) return undefined;
    taken.push({ left, right: left + length, y });
    return { ...label, x: Math.round(left + offset), y: Math.round(y) };
  });
}

/** A label's letters, about the origin. */
const Letters = memo(function Letters({
  text,
  anchor = 'middle',
  tone = 'text',
  size,
  halo,
  overbar,
}: Omit<Label, 'x' | 'y'>): ReactNode {
  const { font, weight } = useFrame();
  const palette = usePalette();
  const fontSize = size ?? font;
  const type = { y: Math.round(0.35 * fontSize), textAnchor: anchor, fontFamily: FONTS.bold, fontSize };
  const bar = lineBetween(-0.27 * font, -0.4 * font, 0.27 * font, -0.4 * font);
  return (
    <>
      {halo && overbar && <Stroke d={bar} tone="page" width={4.5} />}
      {halo && (
        <Text {...type} stroke={palette.page} strokeWidth={3.5}>
          {text}
        </Text>
      )}
      <Text {...type} fill={palette[tone]}>
        {text}
      </Text>
      {overbar && <Stroke d={bar} tone={tone} width={(0.1 * font) / weight} flat />}
    </>
  );
});

/** Moving the group spares its text from being laid out again. */
const PlacedLabel = memo(function PlacedLabel({ x, y, ...letters }: Label): ReactNode {
  return (
    <G transform={[1, 0, 0, 1, x, y]}>
      <Letters {...letters} />
    </G>
  );
});

export function Labels({ labels }: { labels: MaybeLabel[] }): ReactNode {
  return placeLabels(labels, useFrame()).map(
    (label, index) => label && <PlacedLabel key={index} {...label} />,
  );
}
