import { checkpoint, distance, moveHandle, movePoint, removePoint } from '@/models/scatter';
import {
  beginTouch,
  draggedTo,
  endTouch,
  HOLD_MS,
  holdTouch,
  moveTouch,
  type CanvasTouch,
} from '@/models/scatterTouch';
import type { Point } from '@/stats/regression';

import { changeDrawing, editDrawing, placePoint, scatterStore } from './scatter';

// Android's edge swipe cancels the touch first and reports Back when the finger lifts.
const BACK_GUARD_MS = 1500;

let touch: CanvasTouch | undefined;
let hasMoved = false;
let holdTimer: ReturnType<typeof setTimeout> | undefined;
let cancelledAt = -Infinity;

function finish(): void {
  clearTimeout(holdTimer);
  touch = undefined;
  scatterStore.setState({ active: undefined });
}

export function pressCanvas(at: Point, unitsPerPt: number, hasHandles: boolean): void {
  const { points, handles } = scatterStore.getState().drawing;
  clearTimeout(holdTimer);
  touch = beginTouch(at, unitsPerPt, points, hasHandles ? handles : []);
  hasMoved = false;
  holdTimer = setTimeout(() => {
    touch = touch && holdTouch(touch);
    if (touch?.phase === 'held' && touch.grabbed)
      scatterStore.setState({ active: { index: touch.grabbed.index, phase: 'held' } });
  }, HOLD_MS);
}

export function dragOnCanvas(finger: Point): void {
  touch = touch && moveTouch(touch, finger);
  if (touch?.phase !== 'dragging' || !touch.grabbed) return;
  const { kind, index, from } = touch.grabbed;
  const to = draggedTo(from, touch.start, finger);
  if (kind === 'point' && scatterStore.getState().active?.phase !== 'dragging')
    scatterStore.setState({ active: { index, phase: 'dragging' } });
  if (!hasMoved && distance(from, to) > 0) {
    hasMoved = true;
    editDrawing(checkpoint);
  }
  const move = kind === 'point' ? movePoint : moveHandle;
  editDrawing((drawing) => move(drawing, index, to));
}

export function releaseCanvas(): void {
  const { drawing, isDeleting } = scatterStore.getState();
  const outcome = touch && endTouch(touch, drawing.points, isDeleting);
  finish();
  if (outcome?.action === 'add') placePoint(outcome.at);
  if (outcome?.action === 'select') changeDrawing({ selected: outcome.index });
  if (outcome?.action === 'remove') editDrawing((current) => removePoint(current, outcome.index));
}

export function cancelCanvasTouch(): void {
  if (touch?.grabbed) cancelledAt = Date.now();
  finish();
}

export function isGrabbing(): boolean {
  return touch?.grabbed !== undefined;
}

/** Whether a Back event now is really a drag that began near the screen's edge. */
export function isDragInProgress(): boolean {
  return isGrabbing() || Date.now() - cancelledAt < BACK_GUARD_MS;
}
