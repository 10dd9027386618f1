import { useRef, type ReactNode } from 'react';
import { View, type GestureResponderEvent } from 'react-native';

import { commitTyping } from '@/components/ui/typing';

import { claimTouches } from './claimTouches';
import { useFrame, useYScale } from './frame';
import type { Position } from './paths';

/** Positions are in data units. */
export interface TouchHandlers {
  onDown(at: Position, xUnitsPerPt: number): void;
  onMove?(at: Position): void;
  onUp?(): void;
  /** The system took the touch away. */
  onCancel?(): void;
}

const always = (): boolean => true;
const never = (): boolean => false;

/** Follows the first finger that lands on a plot, and keeps it until it lifts. */
export function TouchSurface({ onDown, onMove, onUp, onCancel }: TouchHandlers): ReactNode {
  const { x, left, top, width, height } = useFrame();
  const y = useYScale();
  // Page coordinates are used after the first event: on Android, local ones jump when the finger leaves the view.
  const finger = useRef<{ id: string; left: number; top: number }>(undefined);

  const grant = ({
    nativeEvent: { identifier, pageX, pageY, locationX, locationY },
  }: GestureResponderEvent): boolean => {
    commitTyping();
    finger.current = { id: identifier, left: pageX - locationX, top: pageY - locationY };
    onDown({ x: x.invert(locationX), y: y.invert(locationY) }, x.invert(1) - x.invert(0));
    // True stops native ancestors from taking the touch.
    return true;
  };
  const move = ({ nativeEvent }: GestureResponderEvent): void => {
    const origin = finger.current;
    const touch = nativeEvent.touches.find(({ identifier }) => identifier === origin?.id);
    if (origin && touch)
      onMove?.({ x: x.invert(touch.pageX - origin.left), y: y.invert(touch.pageY - origin.top) });
  };

  const end = ({ nativeEvent }: GestureResponderEvent): void => {
    const origin = finger.current;
    if (!origin || nativeEvent.touches.some(({ identifier }) => identifier === origin.id)) return;
    // A cancelled touch ends too, just before it is reported as cancelled.
    queueMicrotask(() => {
      if (finger.current !== origin) return;
      finger.current = undefined;
      onUp?.();
    });
  };
  const cancel = (): void => {
    finger.current = undefined;
    onCancel?.();
  };

  return (
    <View
      ref={claimTouches}
      testID="touch-surface"
      style={{ left: -left, top: -top, width, height }}
      className="absolute web:cursor-crosshair web:touch-none web:select-none"
      onStartShouldSetResponder={always}
      onResponderTerminationRequest={never}
      onResponderGrant={grant}
      onResponderMove={move}
      onResponderEnd={end}
      onResponderTerminate={cancel}
    />
  );
}
