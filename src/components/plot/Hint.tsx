import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Txt } from '@/components/ui/Txt';

export function Hint({ children }: { children: string }): ReactNode {
  return (
    <View pointerEvents="none" className="items-center justify-center px-2" style={StyleSheet.absoluteFill}>
      <View className="rounded-control border border-surface bg-page px-3 py-1.5">
        <Txt variant="caption" tight centred>
          {children}
        </Txt>
      </View>
    </View>
  );
}
