import AsyncStorage from '@react-native-async-storage/async-storage';

import { showNotice } from '@/utils/notices';

import { createStorage } from './storage';
import { StorageFullError, type StorageKey } from './storedValue';

const CONTENTS: Record<StorageKey, string> = {
  plots: 'saved plots',
  presets: 'saved presets',
  guesses: 'guess history',
  settings: 'settings',
};

export const deviceStorage = createStorage(AsyncStorage, (key) =>
  showNotice(`Your ${CONTENTS[key]} could not be read. A copy of the damaged data was kept on this device.`),
);

export function describeWriteFailure(error: unknown): string {
  if (!(error instanceof StorageFullError)) return "Couldn't save; try again";
  return error.key === 'guesses'
    ? 'Guess history is full. Reset it in Settings to record more.'
    : `No room for more. Delete some ${CONTENTS[error.key]} first.`;
}

export function reportWriteFailure(error: unknown): void {
  showNotice(describeWriteFailure(error));
}

export function reportReadFailure(key: StorageKey): void {
  showNotice(`Couldn't read your ${CONTENTS[key]}. Nothing was deleted.`);
}
