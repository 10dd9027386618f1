import { useId, useLayoutEffect, type ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, Platform, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStore, useStore } from 'zustand';

import { useLayout } from '@/theme/layout';
import { ThemedRoot } from '@/theme/ThemedRoot';
import { phaseOf } from '@/utils/phase';

import { Button, IconButton, type ButtonProps } from './Button';
import { Txt } from './Txt';
import { useProgress } from './useProgress';

const ORIENTATIONS = ['portrait', 'portrait-upside-down', 'landscape'] as const;

// iOS presents one Modal at a time, and a second one that it refuses blocks every touch. So overlays take turns.
const queue = createStore<string[]>(() => []);
const FADE_OUT_MS = Platform.OS === 'ios' ? 400 : 0;

function useIsFirstInQueue(): boolean {
  const id = useId();
  useLayoutEffect(() => {
    queue.setState((ids) => [...ids, id], true);
    return () =>
      void setTimeout(() => queue.setState((ids) => ids.filter((each) => each !== id), true), FADE_OUT_MS);
  }, [id]);
  return useStore(queue, (ids) => ids[0] === id);
}

interface Props {
  title: string;
  onCancel(): void;
  cancelLabel?: string;
  /** With a confirm button this is a dialog. Without one it is a sheet, whose content does its own scrolling. */
  confirm?: Omit<ButtonProps, 'name'>;
  children: ReactNode;
}

function Title({ children }: { children: string }): ReactNode {
  return (
    <Txt role="heading" variant="title" size={18} style={{ flexShrink: 1 }}>
      {children}
    </Txt>
  );
}

function DialogBody({
  title,
  onCancel,
  cancelLabel = 'Cancel',
  confirm,
  children,
}: Props & Required<Pick<Props, 'confirm'>>): ReactNode {
  const { scale } = useLayout();
  return (
    <View className="flex-1 items-center justify-center p-3">
      <View
        className="max-h-full w-full rounded-[28px] border border-surface bg-page"
        style={{ maxWidth: 400 * scale }}
      >
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerClassName="gap-3 p-5">
          <Title>{title}</Title>
          {children}
          <View className="mt-1 flex-row gap-2">
            <Button name="cancel" label={cancelLabel} look="quiet" onPress={onCancel} style={{ flex: 1 }} />
            <Button name="confirm" {...confirm} style={{ flex: 1 }} />
          </View>
        </ScrollView>
      </View>
    </View>
  );
}

function SheetBody({ title, onCancel, children }: Props): ReactNode {
  const { scale } = useLayout();
  const { bottom } = useSafeAreaInsets();
  const progress = useProgress(180);
  const rising = useAnimatedStyle(() => ({
    transform: [{ translateY: 48 * (1 - phaseOf(progress.get(), 0, 1)) }],
  }));
  return (
    <View className="flex-1 items-center justify-end">
      <Animated.View style={[{ width: '100%', maxWidth: 600 * scale, maxHeight: '88%', zIndex: 1 }, rising]}>
        <View
          className="shrink rounded-t-[28px] border border-b-0 border-surface bg-page"
          style={{ paddingBottom: bottom + 8 }}
        >
          <View className="mt-2 h-1 w-12 self-center rounded-full bg-outline" />
          <View className="flex-row items-center justify-between pl-5 pr-2">
            <Title>{title}</Title>
            <IconButton name="cancel" label="Close" icon="close" onPress={onCancel} />
          </View>
          {children}
        </View>
      </Animated.View>
      {/* After the sheet, so that the focus starts on Close and not on this. */}
      <Pressable aria-hidden tabIndex={-1} onPress={onCancel} style={StyleSheet.absoluteFill} />
    </View>
  );
}

/** One component for both forms, so that a sheet can turn into a dialog: iOS cannot swap two Modals at once. */
export function Overlay(props: Props): ReactNode {
  const { top, left, right } = useSafeAreaInsets();
  const { title, confirm, onCancel } = props;
  if (!useIsFirstInQueue()) return null;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      supportedOrientations={[...ORIENTATIONS]}
      onRequestClose={onCancel}
    >
      <ThemedRoot>
        <View className="flex-1 bg-scrim">
          <KeyboardAvoidingView
            behavior="padding"
            style={{ flex: 1, paddingTop: top, paddingLeft: left, paddingRight: right }}
          >
            {confirm ? <DialogBody {...props} confirm={confirm} /> : <SheetBody {...props} />}
          </KeyboardAvoidingView>
        </View>
      </ThemedRoot>
    </Modal>
  );
}
