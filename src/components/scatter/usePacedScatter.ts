import { useSyncExternalStore } from 'react';
import throttle from 'throttleit';

import { scatterStore, type ScatterState } from '@/stores/scatter';
import { isGrabbing } from '@/stores/scatterTouch';

const READING_MS = 200;

function followAtReadingPace(onChange: () => void): () => void {
  const paced = throttle(onChange, READING_MS);
  return scatterStore.subscribe(() => (isGrabbing() ? paced() : onChange()));
}

/** The scatterplot's state for text fields, which are too slow to update at every step of a drag. */
export function usePacedScatter(): ScatterState {
  return useSyncExternalStore(followAtReadingPace, scatterStore.getState);
}
