import type { ReactNode } from 'react';

import { SavedList } from '@/components/saved/SavedList';

import { TabPage } from './TabPage';

export function SavedTab(): ReactNode {
  return (
    <TabPage title="Saved Plots">
      <SavedList />
    </TabPage>
  );
}
