import { createContext, memo, useContext, type ReactNode } from 'react';
import { View } from 'react-native';

import { Pane } from '@/components/ui/Pane';
import { SteadyView } from '@/components/ui/SteadyView';
import { TARGET_SIZE } from '@/components/ui/Touchable';
import { Txt } from '@/components/ui/Txt';
import { textWidth } from '@/theme/fonts';
import { useLayout } from '@/theme/layout';
import type { Tone } from '@/theme/palette';

interface Figure {
  name: string;
  label: string;
  value: string;
  tone?: Tone;
}

// The values bypass their columns, so a step of a drag changes five strings and renders no view.
const FiguresContext = createContext<Figure[]>([]);

function Value({ index }: { index: number }): ReactNode {
  return useContext(FiguresContext)[index].value;
}

const Column = memo(function Column({
  index,
  name,
  label,
  tone,
  size,
}: Omit<Figure, 'value'> & { index: number; size: number }): ReactNode {
  const { isCompact } = useLayout();
  return (
    <View className="flex-1 items-center justify-end">
      <Txt
        testID={`stat-${name}`}
        variant="strong"
        size={size}
        tone={tone}
        tight
        numberOfLines={1}
        adjustsFontSizeToFit
      >
        <Value index={index} />
      </Txt>
      <Txt variant="caption" size={isCompact ? 11.5 : 13} tight numberOfLines={1} adjustsFontSizeToFit>
        {label}
      </Txt>
    </View>
  );
});

/** The key figures above a plot. A long value shrinks to its column. */
export function Figures({ figures }: { figures: Figure[] }): ReactNode {
  const { stageWidth, arrangement, isCompact, scale, plotFont } = useLayout();
  const backButton = arrangement === 'short' ? TARGET_SIZE - 6 : 0;
  const room = ((stageWidth - backButton) / figures.length - 8) / scale;
  const fullSize = isCompact ? Math.min(20, room / 3.7) : 27;
  return (
    <FiguresContext value={figures}>
      <SteadyView style={{ marginLeft: backButton, height: (isCompact ? 3.8 : 4.1) * plotFont }}>
        <Pane isRow>
          {figures.map(({ value, ...figure }, index) => (
            <Column
              key={figure.name}
              {...figure}
              index={index}
              size={Math.min(fullSize, room / textWidth(value, 1))}
            />
          ))}
        </Pane>
      </SteadyView>
    </FiguresContext>
  );
}
