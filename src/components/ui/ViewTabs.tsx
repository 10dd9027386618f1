import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useLayout } from '@/theme/layout';

import type { ChoiceProps } from './Segmented';
import { Touchable } from './Touchable';
import { Txt } from './Txt';

/** The views of one plot: along the card's foot, or down its side in a short window. */
export function ViewTabs<Value extends string>({
  name,
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value>): ReactNode {
  const { arrangement, isCompact } = useLayout();
  const isUpright = arrangement === 'short';
  return (
    <View role="tablist" aria-label={label} className={isUpright ? '' : 'flex-row'}>
      {options.map((option) => {
        const isChosen = option.value === value;
        const placing = isUpright ? 'border-l-2 pl-2.5' : 'flex-auto items-center border-t px-1';
        return (
          <Touchable
            key={option.value}
            testID={`choice-${name}-${option.value}`}
            role="tab"
            label={option.label}
            aria-selected={isChosen}
            onPress={() => onChange(option.value)}
            className={`justify-center ${placing} ${isChosen ? 'border-accent' : 'border-surface'}`}
          >
            <Txt
              variant={isChosen ? 'strong' : 'body'}
              size={isCompact ? 13 : 14}
              tone={isChosen ? 'text' : 'muted'}
              tight
            >
              {option.label}
            </Txt>
          </Touchable>
        );
      })}
    </View>
  );
}
