import { useEffect } from 'react';
import { Easing, useSharedValue, withTiming, type SharedValue } from 'react-native-reanimated';

/** Runs from 0 to 1 once, on mounting. With reduced motion Reanimated jumps straight to 1. */
export function useProgress(duration: number): SharedValue<number> {
  const progress = useSharedValue(0);
  useEffect(() => {
    progress.set(withTiming(1, { duration, easing: Easing.linear }));
  }, [progress, duration]);
  return progress;
}
