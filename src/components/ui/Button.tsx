import type { ReactNode } from 'react';
import type { ViewStyle } from 'react-native';

import type { IconName } from '@/theme/icons';

import { Icon } from './Icon';
import { Touchable } from './Touchable';
import { Txt } from './Txt';

export interface Action {
  name: string;
  label: string;
  onPress(typingAccepted: boolean): void;
  disabled?: boolean;
}

const LOOKS = {
  primary: { fill: 'bg-accent', tone: 'onAccent' },
  quiet: { fill: 'bg-surface', tone: 'text' },
  destructive: { fill: 'bg-surface', tone: 'redText' },
} as const;

export interface ButtonProps extends Action {
  look?: keyof typeof LOOKS;
  /** Shown in place of the label where that would not fit. */
  text?: string;
  style?: ViewStyle;
}

export function Button({ name, label, text = label, look = 'primary', ...rest }: ButtonProps): ReactNode {
  return (
    <Touchable
      testID={`action-${name}`}
      label={label}
      className={`items-center justify-center rounded-control px-2 ${LOOKS[look].fill}`}
      {...rest}
    >
      <Txt variant="heading" size={14} tone={LOOKS[look].tone} tight centred>
        {text}
      </Txt>
    </Touchable>
  );
}

export function IconButton({
  name,
  icon,
  filled,
  ...rest
}: Action & { icon: IconName; filled?: boolean }): ReactNode {
  return (
    <Touchable
      testID={`action-${name}`}
      className={`items-center justify-center rounded-full ${filled ? 'bg-surface' : ''}`}
      {...rest}
    >
      <Icon name={icon} size={filled ? 20 : 23} />
    </Touchable>
  );
}
