import type { ReactNode } from 'react';

import { CorrelationCard, RegressionCard } from '@/components/scatter/ScatterCards';
import {
  HandleFields,
  ScatterButtons,
  ScatterControls,
  useEditorLeads,
} from '@/components/scatter/ScatterControls';
import { ScatterFigures } from '@/components/scatter/ScatterFigures';
import { ModuleShell } from '@/components/shell/ModuleShell';
import { useRoutes } from '@/components/shell/useRoutes';
import { Button } from '@/components/ui/Button';

export function CorrelationScreen(): ReactNode {
  const { open } = useRoutes();
  const controls = (
    <>
      <ScatterControls />
      <Button name="open-guess" label="Play Guess r" look="quiet" onPress={() => open('guess')} />
    </>
  );
  return (
    <ModuleShell
      module="correlation"
      controlsLead={useEditorLeads()}
      controls={controls}
      runButtons={<ScatterButtons />}
    >
      <ScatterFigures />
      <CorrelationCard />
    </ModuleShell>
  );
}

export function RegressionScreen(): ReactNode {
  const controls = (
    <>
      <HandleFields />
      <ScatterControls hasViews />
    </>
  );
  return (
    <ModuleShell
      module="regression"
      controlsLead={useEditorLeads()}
      controls={controls}
      runButtons={<ScatterButtons />}
    >
      <ScatterFigures hasViews />
      <RegressionCard />
    </ModuleShell>
  );
}
