/** @jsxImportSource react */
import { useContext, useRef, type ReactNode } from 'react';
import { Platform, TextInput, View, type TextInputProps, type TextStyle } from 'react-native';

import { FONTS } from '@/theme/fonts';
import { TIGHT_FONT_SCALE, useLayout } from '@/theme/layout';
import { SchemeContext, usePalette } from '@/theme/palette';

import { registered } from './registered';
import { RevealContext } from './reveal';
import { TARGET_SIZE } from './Touchable';
import { Txt } from './Txt';
import { useAnnouncement } from './useAnnouncement';

interface Props extends TextInputProps {
  name: string;
  label: string;
  hasProblem: boolean;
  style?: TextStyle;
}

export function TextField({ name, label, hasProblem, style, ...rest }: Props): ReactNode {
  const input = useRef<TextInput>(null);
  const palette = usePalette();
  const { scale } = useLayout();
  const look = registered({
    height: TARGET_SIZE * scale,
    paddingVertical: 0,
    borderWidth: 1,
    borderRadius: 12,
    borderColor: hasProblem ? palette.yellow : palette.outline,
    color: palette.text,
    fontFamily: FONTS.bold,
    fontSize: 16 * scale,
  });
  const selectAll = (): void => input.current?.setSelection(0, rest.value?.length ?? 0);
  return (
    <TextInput
      ref={input}
      testID={`field-${name}`}
      aria-label={label}
      autoCorrect={false}
      autoComplete="off"
      // Android applies `selectTextOnFocus` again when a field grows, and iOS skips it after `autoFocus`.
      selectTextOnFocus={Platform.OS !== 'android'}
      onFocus={Platform.OS === 'web' ? undefined : selectAll}
      // Android would otherwise cover the whole screen with its own editor in landscape.
      disableFullscreenUI
      returnKeyType="done"
      keyboardAppearance={useContext(SchemeContext)}
      maxFontSizeMultiplier={TIGHT_FONT_SCALE}
      style={[look, style]}
      {...rest}
    />
  );
}

export function Problem({ name, message }: { name: string; message: string }): ReactNode {
  useAnnouncement(message, { onMount: true });
  const view = useRef<View>(null);
  const reveal = useContext(RevealContext);
  return (
    <View ref={view} style={{ marginTop: 4 }} onLayout={() => reveal(view.current)}>
      <Txt testID={`problem-${name}`} variant="caption" tone="yellowText">
        {message}
      </Txt>
    </View>
  );
}
