import { vars } from 'nativewind';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { usePalette } from './palette';

/** Gives NativeWind's colour classes their values. A Modal lies outside the app's root, so it needs its own. */
export function ThemedRoot({ children }: { children: ReactNode }): ReactNode {
  const variables = vars(
    Object.fromEntries(Object.entries(usePalette()).map(([role, colour]) => [`--${role}`, colour])),
  );
  return (
    <View className="flex-1" style={variables}>
      {children}
    </View>
  );
}
