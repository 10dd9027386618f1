/** @jsxImportSource react */
import type { ReactNode } from 'react';

import { SteadyView } from '@/components/ui/SteadyView';
import { Txt } from '@/components/ui/Txt';
import { textWidth } from '@/theme/fonts';
import { useLayout } from '@/theme/layout';
import { clamp } from '@/utils/numbers';

export function headingHeight(plotFont: number): number {
  return Math.round(1.8 * plotFont);
}

/** A plot's name and its figures on one line. The figures shrink rather than wrap or clip. */
export function PlotHeading({
  title,
  detail = '',
  width,
}: {
  title: string;
  detail?: string;
  width: number;
}): ReactNode {
  const { plotFont, isCompact, scale } = useLayout();
  const room = width - textWidth(title, 1.08 * plotFont) - 6;
  const shrink = clamp(room / (textWidth(detail, 0.94 * plotFont) || 1), 0.5, 1);
  const size = isCompact ? 11.5 : 13;
  return (
    <SteadyView
      style={{
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'space-between',
        width,
        height: headingHeight(plotFont),
        gap: 6 * scale,
      }}
    >
      <Txt variant="strong" size={size + 1.5} tight>
        {title}
      </Txt>
      <Txt variant="caption" size={size * shrink} tight numberOfLines={1} style={{ flexShrink: 1 }}>
        {detail}
      </Txt>
    </SteadyView>
  );
}
