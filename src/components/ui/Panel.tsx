import type { ReactNode } from 'react';

import { SteadyView } from './SteadyView';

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
    <SteadyView
      testID={testID}
      className={`rounded-panel border px-3.5 ${featured ? 'border-accent' : 'border-surface'}`}
    >
      {children}
    </SteadyView>
  );
}
