import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button, type ButtonProps } from '@/components/ui/Button';
import { Txt } from '@/components/ui/Txt';
import { sum } from '@/stats/summary';
import { useLayout } from '@/theme/layout';

interface Props {
  buttons: ButtonProps[];
  /** A word that the labels begin with. Where they would not fit in one row it is written once, before them. */
  verb?: string;
}

const WIDTH_PER_CHARACTER = 8;
const BUTTON_PADDING = 22;

export function RunButtons({ buttons, verb }: Props): ReactNode {
  const { arrangement, controlsWidth, scale, isCompact } = useLayout();
  const isGrid = arrangement === 'landscape';
  const widths = buttons.map(({ label }) => (label.length * WIDTH_PER_CHARACTER + BUTTON_PADDING) * scale);
  const sharedVerb = !isGrid && sum(widths) > controlsWidth ? verb : undefined;
  const fitsEqually = sharedVerb || buttons.length * Math.max(...widths) <= controlsWidth;
  const style = {
    flexGrow: 1,
    flexBasis: isGrid ? '40%' : fitsEqually ? 0 : 'auto',
    minHeight: (isCompact ? 46 : 48) * scale,
  } as const;
  return (
    <View className={`flex-row items-center ${isGrid ? 'flex-wrap gap-2' : 'gap-1.5'}`}>
      {sharedVerb && (
        <Txt variant="caption" tight>
          {sharedVerb}
        </Txt>
      )}
      {buttons.map((button) => (
        <Button
          key={button.name}
          {...button}
          text={sharedVerb && button.label.replace(`${sharedVerb} `, '')}
          style={style}
        />
      ))}
    </View>
  );
}
