import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { Pane } from './Pane';

export interface Size {
  width: number;
  height: number;
}

/** Fills the room that it is given and tells its content how much that is. The content cannot push back. */
export function Measured({ children }: { children(size: Size): ReactNode }): ReactNode {
  const [size, setSize] = useState<Size>();
  return (
    <View
      testID="measured"
      className="flex-1"
      onLayout={({ nativeEvent: { layout } }) => setSize({ width: layout.width, height: layout.height })}
    >
      {size && size.width > 0 && size.height > 0 && <Pane>{children(size)}</Pane>}
    </View>
  );
}
