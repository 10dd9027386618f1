import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { SteadyView } from './SteadyView';

/** Fills its parent. Its content cannot resize it, so a change inside does not lay out the whole screen again. */
export function Pane({ isRow, children }: { isRow?: boolean; children: ReactNode }): ReactNode {
  return (
    <SteadyView
      className={`web:[contain:size_layout] ${isRow ? 'flex-row' : ''}`}
      style={StyleSheet.absoluteFill}
    >
      {children}
    </SteadyView>
  );
}
