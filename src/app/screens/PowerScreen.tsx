import type { ReactNode } from 'react';

import { PowerCard } from '@/components/power/PowerCard';
import { PowerButtons, PowerControls, PowerNotes } from '@/components/power/PowerControls';
import { PowerFigures } from '@/components/power/PowerFigures';
import { ModuleShell } from '@/components/shell/ModuleShell';

export function PowerScreen(): ReactNode {
  return (
    <ModuleShell module="errors" controls={<PowerControls />} runButtons={<PowerButtons />}>
      <PowerFigures />
      <PowerCard />
      <PowerNotes />
    </ModuleShell>
  );
}
