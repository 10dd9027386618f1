import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { steady } from './steady';

// The element is made here so that NativeWind sees it, and applies `className`.
function StyledView(props: ViewProps): ReactNode {
  return <View {...props} />;
}

export const SteadyView = steady(StyledView);
