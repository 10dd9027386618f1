/** @jsxImportSource react */

import type { ReactNode } from 'react';
import { Platform, StyleSheet, Text, type TextProps, type TextStyle } from 'react-native';

import { FONTS } from '@/theme/fonts';
import { TIGHT_FONT_SCALE, useLayout } from '@/theme/layout';
import { usePalette, type Tone } from '@/theme/palette';

const VARIANTS = {
  title: { font: FONTS.display, size: 21 },
  heading: { font: FONTS.display, size: 15 },
  strong: { font: FONTS.bold, size: 14 },
  body: { font: FONTS.regular, size: 14 },
  caption: { font: FONTS.regular, size: 12.5 },
};

interface Props extends Omit<TextProps, 'className'> {
  variant?: keyof typeof VARIANTS;
  tone?: Tone;
  size?: number;
  centred?: boolean;
  /** For text in a fixed space: it follows the system's text size only so far. */
  tight?: boolean;
  style?: TextStyle;
}

// Figures change at every step of a drag, and a registered style costs far less to apply than an inline one.
const registered = new Map<string, TextStyle>();

function typeStyle(
  fontFamily: string,
  fontSize: number,
  lineHeight: number,
  color: string,
  centred?: boolean,
): TextStyle {
  const key = `${fontFamily} ${fontSize} ${lineHeight} ${color} ${centred}`;
  const style =
    registered.get(key) ??
    StyleSheet.create({
      text: {
        fontFamily,
        fontSize,
        lineHeight,
        color,
        fontVariant: ['tabular-nums'],
        textAlign: centred ? 'center' : undefined,
      },
    }).text;
  registered.set(key, style);
  return style;
}

export function Txt({ variant = 'body', tone, size, centred, tight, style, ...rest }: Props): ReactNode {
  const palette = usePalette();
  const { scale, fontScale } = useLayout();
  const fontSize = Math.floor(2 * (size ?? VARIANTS[variant].size) * scale) / 2;
  const colour = palette[tone ?? (variant === 'caption' ? 'muted' : 'text')];
  const largest = tight ? TIGHT_FONT_SCALE : 2;
  // Android caps the size of the letters but not the height of their line.
  const lineCap = Platform.OS === 'android' ? Math.min(1, largest / fontScale) : 1;
  return (
    <Text
      maxFontSizeMultiplier={largest}
      style={[
        typeStyle(VARIANTS[variant].font, fontSize, Math.round(1.33 * fontSize * lineCap), colour, centred),
        style,
      ]}
      {...rest}
    />
  );
}
