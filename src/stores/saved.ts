import uuid from 'react-native-uuid';
import { createStore } from 'zustand/vanilla';

import { isScatterModule, type ModuleId } from '@/config/modules';
import { deviceStorage, reportReadFailure } from '@/services/deviceStorage';
import type { Preset, ScatterPlot } from '@/services/records';

import { closeLessonsBeforeLoad } from './lessons';
import { applySetup, readSetup } from './setups';

export type SavedItem = ScatterPlot | Preset;
type SavedKey = 'plots' | 'presets';

interface SavedState {
  plots: ScatterPlot[];
  presets: Preset[];
  status: 'loading' | 'ready' | 'failed';
}

export const savedStore = createStore<SavedState>(() => ({ plots: [], presets: [], status: 'loading' }));

export const isPlot = (item: SavedItem): item is ScatterPlot => 'points' in item;
export const moduleOf = (item: SavedItem): ModuleId => (isPlot(item) ? 'regression' : item.module);
export const dateOf = (item: SavedItem): string => (isPlot(item) ? item.updatedAt : item.createdAt);
const keyOf = (item: SavedItem): SavedKey => (isPlot(item) ? 'plots' : 'presets');

export function newestFirst(items: SavedItem[]): SavedItem[] {
  return [...items].sort((a, b) => Date.parse(dateOf(b)) - Date.parse(dateOf(a)));
}

async function receive(key: SavedKey, records: Promise<SavedItem[]>): Promise<void> {
  savedStore.setState({ [key]: await records });
}

export async function loadSaved(): Promise<void> {
  const keys: SavedKey[] = ['plots', 'presets'];
  const results = await Promise.allSettled(keys.map((key) => receive(key, deviceStorage[key].list())));
  const failed = keys.filter((_, index) => results[index].status === 'rejected');
  failed.forEach(reportReadFailure);
  savedStore.setState({ status: failed.length > 0 ? 'failed' : 'ready' });
}

export function saveSetup(module: ModuleId, name: string, overwrite: boolean): Promise<void> {
  const common = { id: uuid.v4(), name, createdAt: new Date().toISOString() };
  if (isScatterModule(module)) {
    return receive(
      'plots',
      deviceStorage.plots.save({ ...common, ...readSetup(module), updatedAt: common.createdAt }, overwrite),
    );
  }
  return receive(
    'presets',
    deviceStorage.presets.save({ ...common, module, params: readSetup(module) } as Preset, overwrite),
  );
}

export function renameSaved(item: SavedItem, name: string, overwrite: boolean): Promise<void> {
  return receive(keyOf(item), deviceStorage[keyOf(item)].rename(item.id, name, overwrite));
}

export function deleteSaved(item: SavedItem): Promise<void> {
  return receive(keyOf(item), deviceStorage[keyOf(item)].remove(item.id));
}

export function openSaved(item: SavedItem, module = moduleOf(item)): void {
  closeLessonsBeforeLoad(module);
  applySetup(module, isPlot(item) ? item : item.params);
}
