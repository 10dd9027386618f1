import type { ReactNode } from 'react';

import { CoverageCard } from '@/components/coverage/CoverageCard';
import { CoverageButtons, CoverageControls, CoverageNotes } from '@/components/coverage/CoverageControls';
import { CoverageFigures } from '@/components/coverage/CoverageFigures';
import { ModuleShell } from '@/components/shell/ModuleShell';

export function CoverageScreen(): ReactNode {
  return (
    <ModuleShell module="coverage" controls={<CoverageControls />} runButtons={<CoverageButtons />}>
      <CoverageFigures />
      <CoverageCard />
      <CoverageNotes />
    </ModuleShell>
  );
}
