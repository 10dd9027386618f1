import type { ModuleId, ModuleSetups } from '@/config/modules';
import { setupOf } from '@/models/scatter';

import { coverageStore, loadCoverage } from './coverage';
import { loadPower, powerStore } from './power';
import { samplingStores, type SamplingStore } from './sampling';
import { loadScatter, scatterStore } from './scatter';

interface SetupAccess<Setup> {
  read(): Setup;
  load(setup: Setup): void;
}

const sampling = (store: SamplingStore): SetupAccess<ModuleSetups['cltMean']> => ({
  read: () => store.getState().params,
  load: store.getState().load,
});
const scatter = { read: () => setupOf(scatterStore.getState().drawing), load: loadScatter };

const ACCESS: { [Module in ModuleId]: SetupAccess<ModuleSetups[Module]> } = {
  cltMean: sampling(samplingStores.cltMean),
  cltProp: sampling(samplingStores.cltProp),
  correlation: scatter,
  regression: scatter,
  coverage: {
    read: () => ({ ...coverageStore.getState().run.setup, level: coverageStore.getState().level }),
    load: loadCoverage,
  },
  errors: { read: () => powerStore.getState().analysis.params, load: loadPower },
};

export function readSetup<Module extends ModuleId>(module: Module): ModuleSetups[Module] {
  return ACCESS[module].read();
}

export function applySetup<Module extends ModuleId>(module: Module, setup: ModuleSetups[Module]): void {
  ACCESS[module].load(setup);
}
