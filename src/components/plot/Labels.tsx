import type { ReactNode } from 'react';
import { G } from 'react-native-svg';

import { FONTS, textWidth } from '@/theme/fonts';
import { usePalette, type Tone } from '@/theme/palette';
import { clamp } from '@/utils/numbers';

import { useFrame, type Frame } from './frame';
import { Lettering, Stroke } from './ink';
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
}

const ANCHOR_SHARE = { start: 0, middle: 0.5, end: 1 };

/** Keeps each label inside the plot, and moves it off any that comes before it. One with no room is left out. */
function placeLabels(labels: Label[], { width, height, bottom, font }: Frame): Label[] {
  const row = 1.25 * font;
  const taken: { left: number; right: number; y: number }[] = [];
  return labels.flatMap((label) => {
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
    if (y === undefined) return [];
    taken.push({ left, right: left + length, y });
    return { ...label, x: left + offset, y };
  });
}

export function Labels({ labels }: { labels: (Label | false | undefined)[] }): ReactNode {
  const frame = useFrame();
  const palette = usePalette();
  const placed = placeLabels(
    labels.filter((label) => !!label),
    frame,
  );
  if (placed.length === 0) return null;
  const lettering = ({ text, x, y, anchor, size }: Label, index: number, fill?: string): ReactNode => (
    <Lettering
      key={index}
      text={text}
      x={Math.round(x)}
      y={Math.round(y + 0.35 * (size ?? frame.font))}
      size={size}
      anchor={anchor}
      fill={fill}
    />
  );
  const halos = placed.filter(({ halo }) => halo).map((label, index) => lettering(label, index));
  return (
    <G fontFamily={FONTS.bold} fontSize={frame.font}>
      {halos.length > 0 && (
        <G stroke={palette.page} strokeWidth={3.5} strokeLinejoin="round" fill="none">
          {halos}
        </G>
      )}
      {placed.map((label, index) => lettering(label, index, palette[label.tone ?? 'text']))}
    </G>
  );
}

/** x̄, with its bar drawn as a stroke: react-native-svg on iOS puts a combining mark beside its letter. */
export function XBarLabel({ x, y, tone }: { x: number; y: number; tone: Tone }): ReactNode {
  const { font, weight } = useFrame();
  const middle = Math.max(y, 0.65 * font);
  const centre = Math.round(x);
  return (
    <>
      <Labels labels={[{ text: 'x', x: centre, y: middle, tone }]} />
      <Stroke
        d={lineBetween(centre - 0.27 * font, middle - 0.4 * font, centre + 0.27 * font, middle - 0.4 * font)}
        tone={tone}
        width={(0.1 * font) / weight}
        flat
      />
    </>
  );
}
