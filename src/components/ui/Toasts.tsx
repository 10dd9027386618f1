import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { notices } from '@/utils/notices';

import { Icon } from './Icon';
import { Txt } from './Txt';
import { useAnnouncement } from './useAnnouncement';

export function Toasts(): ReactNode {
  const { messages } = useStore(notices);
  const { top } = useSafeAreaInsets();
  useAnnouncement(messages.at(-1));
  return (
    <View
      pointerEvents="none"
      className="absolute inset-x-0 items-center gap-2 px-4"
      style={{ top: top + 6 }}
    >
      {messages.map((message) => (
        <View
          key={message}
          testID="toast"
          className="max-w-full flex-row items-center gap-2.5 rounded-control border border-outline bg-surface px-4 py-2.5"
        >
          <Icon name="information-circle" tone="accentText" size={20} />
          <Txt style={{ flexShrink: 1 }}>{message}</Txt>
        </View>
      ))}
    </View>
  );
}
