import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Txt } from '@/components/ui/Txt';
import { useLayout } from '@/theme/layout';

export function PageTitle({ children }: { children: string }): ReactNode {
  const { arrangement, isCompact } = useLayout();
  return (
    <Txt
      role="heading"
      variant="title"
      size={arrangement === 'short' ? 20 : isCompact ? 26 : 32}
      tight
      style={{ marginTop: arrangement === 'short' ? 6 : 18, marginBottom: 8 }}
    >
      {children}
    </Txt>
  );
}

/** A titled column, narrow enough to read on a tablet. */
export function TabPage({ title, children }: { title: string; children: ReactNode }): ReactNode {
  return (
    <View className="w-full flex-1 self-center" style={{ maxWidth: 720 * useLayout().scale }}>
      <View className="px-5">
        <PageTitle>{title}</PageTitle>
      </View>
      {children}
    </View>
  );
}
