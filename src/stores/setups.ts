import type { ModuleId, ModuleSetups } from '@/config/modules';
import { setupOf } from '@/models/scatter';

import { coverageStore, loadCoverage } from './coverage';
import { loadPower, powerStore } from './power';
import { samplingStores, type SamplingStore } from './sampling';
import { loadScatter, scatterStore } from './scatter';

interface SetupAccess<Setup> {
  read(): Setup;
  load(setup: Setup): void;
  subscribe(onChange: () => void): () => void;
}

const sampling = (store: SamplingStore): SetupAccess<ModuleSetups['cltMean']> => ({
  read: () => store.getState().params,
  load: store.getState().load,
  subscribe: store.subscribe,
});
const scatter = {
  read: () => setupOf(scatterStore.getState().drawing),
  load: loadScatter,
  subscribe: scatterStore.subscribe,
};

const ACCESS: { [Module in ModuleId]: SetupAccess<ModuleSetups[Module]> } = {
  cltMean: sampling(samplingStores.cltMean),
  cltProp: sampling(samplingStores.cltProp),
  correlation: scatter,
  regression: scatter,
  coverage: {
    read: () => ({ ...coverageStore.getState().run.setup, level: coverageStore.getState().level }),
    load: loadCoverage,
    subscribe: coverageStore.subscribe,
  },
  errors: {
    read: () => powerStore.getState().analysis.params,
    load: loadPower,
    subscribe: powerStore.subscribe,
  },
};

export function readSetup<Module extends ModuleId>(module: Module): ModuleSetups[Module] {
  return ACCESS[module].read();
}

export function applySetup<Module extends ModuleId>(module: Module, setup: ModuleSetups[Module]): void {
  ACCESS[module].load(setup);
}

/** Subscribes to every change in a module, of its set-up or its results. */
export function subscriberOf(module: ModuleId): SetupAccess<unknown>['subscribe'] {
  return ACCESS[module].subscribe;
}
