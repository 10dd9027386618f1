import type { ReactNode } from 'react';

import { Icon } from './Icon';
import { SteadyView } from './SteadyView';
import { Txt } from './Txt';
import { useAnnouncement } from './useAnnouncement';

export function Note({ name, children }: { name: string; children: string }): ReactNode {
  useAnnouncement(children, { onMount: true });
  return (
    <SteadyView
      testID={`note-${name}`}
      className="flex-row items-center gap-2 rounded-control border border-yellow px-3 py-1"
    >
      <Icon name="warning" tone="yellow" size={15} />
      <Txt variant="caption" tone="yellowText" tight style={{ flex: 1 }}>
        {children}
      </Txt>
    </SteadyView>
  );
}
