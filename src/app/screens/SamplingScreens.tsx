import type { ReactNode } from 'react';

import { SamplingCard } from '@/components/sampling/SamplingCard';
import { SamplingButtons, SamplingControls, SamplingNotes } from '@/components/sampling/SamplingControls';
import { SamplingFigures } from '@/components/sampling/SamplingFigures';
import { ModuleShell } from '@/components/shell/ModuleShell';
import { samplingStores } from '@/stores/sampling';

function SamplingScreen({ module }: { module: keyof typeof samplingStores }): ReactNode {
  const store = samplingStores[module];
  return (
    <ModuleShell
      module={module}
      controls={<SamplingControls store={store} />}
      runButtons={<SamplingButtons store={store} />}
    >
      <SamplingFigures store={store} />
      <SamplingCard store={store} />
      <SamplingNotes store={store} />
    </ModuleShell>
  );
}

export function MeansScreen(): ReactNode {
  return <SamplingScreen module="cltMean" />;
}

export function ProportionsScreen(): ReactNode {
  return <SamplingScreen module="cltProp" />;
}
