import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { useLayout } from '@/theme/layout';

interface Props {
  children: ReactNode;
  /** The legend and view tabs. They sit under the plot, or beside it in a short window. */
  foot?: ReactNode;
  sideWidth?: number;
}

export function PlotCard({ children, foot, sideWidth = 128 }: Props): ReactNode {
  const { arrangement, isCompact, scale, cardRadius } = useLayout();
  const isBeside = arrangement === 'short';
  const padding = isCompact ? 10 : 21 * scale;
  return (
    <View
      className={`flex-1 overflow-hidden border border-surface ${isBeside ? 'flex-row gap-2' : ''}`}
      style={{
        borderRadius: cardRadius,
        paddingHorizontal: isCompact ? 13 : padding,
        paddingTop: 0.8 * padding,
        paddingBottom: foot && !isBeside ? 0.2 * padding : 0.7 * padding,
      }}
    >
      <View className="flex-1">{children}</View>
      {foot && isBeside && (
        <View style={{ width: sideWidth }}>
          <ScrollView
            persistentScrollbar
            alwaysBounceVertical={false}
            keyboardShouldPersistTaps="handled"
            contentContainerClassName="grow justify-evenly"
          >
            {foot}
          </ScrollView>
        </View>
      )}
      {foot && !isBeside && (
        <View className="gap-1" style={{ marginTop: 0.35 * padding }}>
          {foot}
        </View>
      )}
    </View>
  );
}
