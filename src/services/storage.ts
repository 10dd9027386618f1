import * as v from 'valibot';

import { collection } from './collection';
import { namedCollection, type NamedCollection } from './namedCollection';
import {
  guessSchema,
  plotSchema,
  presetSchema,
  settingsSchema,
  type GuessRecord,
  type Preset,
  type ScatterPlot,
  type Settings,
} from './records';
import { storedValue, type KeyValueStore, type StorageKey, type StoredValue } from './storedValue';

export interface AppStorage {
  plots: NamedCollection<ScatterPlot>;
  presets: NamedCollection<Preset>;
  guesses: {
    list(): Promise<GuessRecord[]>;
    add(records: GuessRecord[]): Promise<GuessRecord[]>;
    clear(): Promise<GuessRecord[]>;
  };
  settings: {
    read(): Promise<Settings>;
    update(change: Partial<Settings>): Promise<unknown>;
  };
}

const isList = (json: unknown): json is unknown[] => Array.isArray(json);
const isObject = (json: unknown): json is object =>
  typeof json === 'object' && json !== null && !isList(json);

export function createStorage(store: KeyValueStore, onSetAside: (key: StorageKey) => void): AppStorage {
  const listAt = (key: StorageKey): StoredValue<unknown[]> =>
    storedValue({ store, key, empty: [], hasShape: isList, onSetAside });
  const guesses = collection(listAt('guesses'), guessSchema);
  const settings = storedValue({ store, key: 'settings', empty: {}, hasShape: isObject, onSetAside });

  return {
    plots: namedCollection(collection(listAt('plots'), plotSchema)),
    presets: namedCollection(collection(listAt('presets'), presetSchema)),
    guesses: {
      list: guesses.list,
      // Skipping ids that are already there makes a retry safe.
      add: (records) =>
        guesses.edit((stored) => ({
          add: records.filter(({ id }) => !stored.some((each) => each.id === id)),
        })),
      clear: () => guesses.edit(() => ({ remove: () => true })),
    },
    settings: {
      read: async () => v.parse(settingsSchema, await settings.read()),
      update: (change) =>
        settings.update((stored) => ({ ...v.parse(settingsSchema, stored), ...stored, ...change })),
    },
  };
}
