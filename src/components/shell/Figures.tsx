/** @jsxImportSource react */
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { TARGET_SIZE } from '@/components/ui/Touchable';
import { Txt } from '@/components/ui/Txt';
import { textWidth } from '@/theme/fonts';
import { useLayout } from '@/theme/layout';
import type { Tone } from '@/theme/palette';

export interface Figure {
  name: string;
  label: string;
  value: string;
  tone?: Tone;
}

const styles = StyleSheet.create({ column: { flex: 1, alignItems: 'center', justifyContent: 'flex-end' } });

const FigureColumn = memo(function FigureColumn({
  name,
  label,
  value,
  tone,
  room,
}: Figure & { room: number }): ReactNode {
  const { isCompact } = useLayout();
  const size = isCompact ? Math.min(20, room / 3.4) : 27;
  return (
    <View style={styles.column}>
      <Txt
        testID={`stat-${name}`}
        variant="strong"
        size={Math.min(size, room / textWidth(value, 1))}
        tone={tone}
        tight
        numberOfLines={1}
        adjustsFontSizeToFit
      >
        {value}
      </Txt>
      <Txt variant="caption" size={isCompact ? 11.5 : 13} tight numberOfLines={1} adjustsFontSizeToFit>
        {label}
      </Txt>
    </View>
  );
});

/** The key figures above a plot. A long value shrinks to its column. */
export function Figures({ figures }: { figures: (Figure | false)[] }): ReactNode {
  const { stageWidth, arrangement, isCompact, scale, plotFont } = useLayout();
  const shown = figures.filter((figure) => !!figure);
  const backButton = arrangement === 'short' ? TARGET_SIZE - 6 : 0;
  const room = ((stageWidth - backButton) / shown.length - 8) / scale;
  return (
    <View
      style={{ flexDirection: 'row', marginLeft: backButton, height: (isCompact ? 3.8 : 4.1) * plotFont }}
    >
      {shown.map((figure) => (
        <FigureColumn key={figure.name} {...figure} room={room} />
      ))}
    </View>
  );
}
