import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useLayout } from '@/theme/layout';
import { usePalette } from '@/theme/palette';

import { Touchable } from './Touchable';
import { Txt } from './Txt';

interface Props {
  name: string;
  label: string;
  value: boolean;
  onChange(value: boolean): void;
}

export function Toggle({ name, label, value, onChange }: Props): ReactNode {
  const palette = usePalette();
  const knob = 20 * useLayout().scale;
  return (
    <Touchable
      testID={`toggle-${name}`}
      role="switch"
      label={label}
      aria-checked={value}
      onPress={() => onChange(!value)}
      className="flex-row items-center gap-1.5"
    >
      <View
        className={`rounded-full border p-0.5 ${value ? 'items-end border-accent bg-accent' : 'items-start border-outline bg-surface'}`}
        style={{ width: 2.1 * knob }}
      >
        <View
          className="rounded-full"
          style={{ width: knob, height: knob, backgroundColor: value ? palette.onAccent : palette.muted }}
        />
      </View>
      <Txt>{label}</Txt>
    </Touchable>
  );
}

/** Switches share a line where they fit. */
export function ToggleRow({ children }: { children: ReactNode }): ReactNode {
  const isPortrait = useLayout().arrangement === 'portrait';
  return (
    <View className={`flex-row flex-wrap ${isPortrait ? 'gap-x-4' : 'justify-between gap-x-2.5'}`}>
      {children}
    </View>
  );
}
