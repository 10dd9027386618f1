import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useLayout } from '@/theme/layout';

import { Touchable } from './Touchable';
import { Txt } from './Txt';

export interface Option<Value> {
  value: Value;
  label: string;
  /** Its part of the test id, when that is not the value. */
  id?: string;
}

export interface ChoiceProps<Value> {
  name: string;
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange(value: Value): void;
}

export function Segmented<Value>({
  name,
  label,
  symbol,
  options,
  value,
  onChange,
}: ChoiceProps<Value> & { symbol?: string }): ReactNode {
  const { scale } = useLayout();
  return (
    <View className="flex-row items-center gap-1.5">
      {symbol && (
        <Txt variant="strong" centred style={{ minWidth: 28 * scale }}>
          {symbol}
        </Txt>
      )}
      <View role="radiogroup" aria-label={label} className="flex-1 flex-row rounded-control bg-surface">
        {options.map((option) => {
          const isChosen = option.value === value;
          return (
            <Touchable
              key={option.label}
              testID={`choice-${name}-${option.id ?? option.value}`}
              role="radio"
              label={option.label}
              aria-checked={isChosen}
              onPress={() => onChange(option.value)}
              className="flex-1 p-1"
            >
              <View
                className={`grow items-center justify-center rounded-[11px] ${isChosen ? 'bg-accent' : ''}`}
              >
                <Txt variant="strong" tone={isChosen ? 'onAccent' : 'muted'} tight centred>
                  {option.label}
                </Txt>
              </View>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}
