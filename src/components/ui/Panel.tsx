import type { ReactNode } from 'react';
import { View } from 'react-native';

/** A small outlined card among the controls. */
export function Panel({
  featured,
  testID,
  children,
}: {
  featured?: boolean;
  testID?: string;
  children: ReactNode;
}): ReactNode {
  return (
    <View
      testID={testID}
      className={`rounded-panel border px-3.5 ${featured ? 'border-accent' : 'border-surface'}`}
    >
      {children}
    </View>
  );
}
