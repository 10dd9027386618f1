import type { KeyboardEvent, MouseEvent, PointerEvent, ReactNode } from 'react';
import { Keyboard, Platform, Pressable, type PressableProps, type ViewStyle } from 'react-native';

import { useLayout } from '@/theme/layout';

import { commitTyping, isTyping } from './typing';

export const TARGET_SIZE = 44;

interface Props extends Omit<PressableProps, 'onPress' | 'style'> {
  label: string;
  /** `typingAccepted` is false when a field held text that it had to refuse or change. */
  onPress(typingAccepted: boolean): void;
  style?: ViewStyle;
}

/** The base of everything that can be tapped: a label, a full-size target and a pressed state. */
export function Touchable({
  label,
  onPress,
  role = 'button',
  disabled,
  className = '',
  style,
  ...rest
}: Props): ReactNode {
  const size = TARGET_SIZE * useLayout().scale;
  const press = (): void => {
    const typingAccepted = commitTyping();
    Keyboard.dismiss();
    onPress(typingAccepted);
  };
  const browserEvents = {
    // As on a phone, a finger neither hovers nor moves the focus. Each would cost a render before the press.
    onPointerDown: (event: PointerEvent) => event.pointerType === 'touch' && event.preventDefault(),
    // A browser would blur the field first, and its message could move this control from under the pointer.
    onMouseDown: (event: MouseEvent) => isTyping() && event.preventDefault(),
    // React Native Web gives the space bar to buttons only.
    onKeyDown: (event: KeyboardEvent) => {
      if (event.key !== ' ' || role === 'button' || disabled) return;
      event.preventDefault();
      press();
    },
  };
  return (
    <Pressable
      // iOS has no trait for a tab, so VoiceOver would read one as plain text.
      role={role === 'tab' && Platform.OS === 'ios' ? 'button' : role}
      aria-label={label}
      disabled={disabled}
      onPress={press}
      className={`${disabled ? 'opacity-40' : 'opacity-100'} active:opacity-60 ${className}`}
      style={{ minHeight: size, minWidth: size, ...style }}
      {...(browserEvents as object)}
      {...rest}
    />
  );
}
