import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { SteadyView } from '@/components/ui/SteadyView';
import { Txt } from '@/components/ui/Txt';

export function Hint({ children }: { children: string }): ReactNode {
  return (
    <SteadyView
      pointerEvents="none"
      className="items-center justify-center px-2"
      style={StyleSheet.absoluteFill}
    >
      <SteadyView className="rounded-control border border-surface bg-page px-3 py-1.5">
        <Txt variant="caption" tight centred>
          {children}
        </Txt>
      </SteadyView>
    </SteadyView>
  );
}
