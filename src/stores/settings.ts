import { useStore } from 'zustand';
import { createStore } from 'zustand/vanilla';

import { deviceStorage, reportReadFailure, reportWriteFailure } from '@/services/deviceStorage';
import { DEFAULT_SETTINGS, type Settings } from '@/services/records';

export const settingsStore = createStore<Settings & { isLoaded: boolean }>(() => ({
  ...DEFAULT_SETTINGS,
  isLoaded: false,
}));

export async function loadSettings(): Promise<void> {
  const stored = await deviceStorage.settings.read().catch(() => reportReadFailure('settings'));
  settingsStore.setState({ ...stored, isLoaded: true });
}

export function changeSettings(change: Partial<Settings>): void {
  settingsStore.setState(change);
  deviceStorage.settings.update(change).catch(reportWriteFailure);
}

export function useDecimals(): number {
  return useStore(settingsStore, ({ decimals }) => decimals);
}
