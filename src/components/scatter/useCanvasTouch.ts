import { useEffect } from 'react';
import { BackHandler, Platform } from 'react-native';

import type { TouchHandlers } from '@/components/plot/TouchSurface';
import { tickHaptic } from '@/components/ui/haptics';
import { scatterStore } from '@/stores/scatter';
import {
  cancelCanvasTouch,
  dragOnCanvas,
  isDragInProgress,
  pressCanvas,
  releaseCanvas,
} from '@/stores/scatterTouch';

export function useCanvasTouch(hasHandles: boolean): TouchHandlers {
  useEffect(() => {
    const back =
      Platform.OS === 'android'
        ? BackHandler.addEventListener('hardwareBackPress', isDragInProgress)
        : undefined;
    const stopHaptics = scatterStore.subscribe(({ active }, before) => {
      if (active?.phase === 'held' && active !== before.active) tickHaptic();
    });
    return () => {
      back?.remove();
      stopHaptics();
      cancelCanvasTouch();
    };
  }, []);

  return {
    onDown: (at, unitsPerPt) => pressCanvas(at, unitsPerPt, hasHandles),
    onMove: dragOnCanvas,
    onUp: releaseCanvas,
    onCancel: cancelCanvasTouch,
  };
}
