/** @jsxImportSource react */

import { useMemo, type ReactNode } from 'react';
import { Platform, Text, type TextProps, type TextStyle } from 'react-native';

import { FONTS } from '@/theme/fonts';
import { TIGHT_FONT_SCALE, useLayout } from '@/theme/layout';
import { usePalette, type Tone } from '@/theme/palette';

import { registered } from './registered';
import { steady } from './steady';

const SteadyText = steady(Text);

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

export function Txt({ variant = 'body', tone, size, centred, tight, style, ...rest }: Props): ReactNode {
  const palette = usePalette();
  const { scale, fontScale } = useLayout();
  const fontSize = Math.floor(2 * (size ?? VARIANTS[variant].size) * scale) / 2;
  const colour = palette[tone ?? (variant === 'caption' ? 'muted' : 'text')];
  // A fixed line does not keep step with its letters when Android enlarges them, or when iOS shrinks them to fit.
  const isLineFree = Platform.select({
    android: fontScale > TIGHT_FONT_SCALE,
    ios: rest.adjustsFontSizeToFit,
  });
  const lineHeight = isLineFree ? undefined : Math.round(1.33 * fontSize);
  const styles = useMemo(
    () => [
      registered({
        fontFamily: VARIANTS[variant].font,
        fontSize,
        ...(lineHeight ? { lineHeight } : { includeFontPadding: false }),
        color: colour,
        // Inter's tabular forms also widen the hyphen, which suits figures and not prose.
        fontVariant: tight ? ['tabular-nums'] : undefined,
        textAlign: centred ? 'center' : undefined,
      }),
      style,
    ],
    [variant, fontSize, lineHeight, colour, centred, tight, style],
  );
  return <SteadyText maxFontSizeMultiplier={tight ? TIGHT_FONT_SCALE : 2} style={styles} {...rest} />;
}
