import { useEffect, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { useStore } from 'zustand';

import { settingsStore } from '@/stores/settings';

const PACE = { slow: 2, normal: 1, fast: 0.45 };

/**
 * How long the animation of a single draw should run, or 0 when there is none to show. The result is already
 * counted, so another tap simply starts the next one.
 */
export function useStory(run: { lastBatch: number }, normalMs: number): number {
  const pace = useStore(settingsStore, ({ animSpeed }) => PACE[animSpeed]);
  const isMotionReduced = useReducedMotion();
  const [told, setTold] = useState(run);
  const duration = run !== told && run.lastBatch === 1 && !isMotionReduced ? normalMs * pace : 0;

  useEffect(() => {
    if (duration === 0) return;
    const timer = setTimeout(() => setTold(run), duration);
    return () => clearTimeout(timer);
  }, [run, duration]);
  return duration;
}
