import type { Point } from '@/stats/regression';

import { distance, nearestIndex, snapTap, wholePoint } from './scatter';

// Distances on the screen, in points.
export const GRAB_RADIUS = 22;
const SELECT_RADIUS = 12;
const DRAG_SLOP = 8;
export const HOLD_MS = 450;

/** One finger on the canvas. Positions are in canvas units. */
export interface CanvasTouch {
  phase: 'pressed' | 'held' | 'dragging';
  start: Point;
  unitsPerPt: number;
  /** What lay under the finger when it came down. */
  grabbed?: { kind: 'point' | 'handle'; index: number; from: Point };
}

export type TouchOutcome =
  { action: 'add'; at: Point } | { action: 'select' | 'remove'; index: number } | { action: 'none' };

export function beginTouch(
  start: Point,
  unitsPerPt: number,
  points: readonly Point[],
  handles: readonly Point[],
): CanvasTouch {
  const grab = (kind: 'point' | 'handle', targets: readonly Point[]): CanvasTouch['grabbed'] => {
    const index = nearestIndex(targets, start, GRAB_RADIUS * unitsPerPt);
    return index === undefined ? undefined : { kind, index, from: targets[index] };
  };
  return { phase: 'pressed', start, unitsPerPt, grabbed: grab('handle', handles) ?? grab('point', points) };
}

export function holdTouch(touch: CanvasTouch): CanvasTouch {
  return touch.phase === 'pressed' && touch.grabbed?.kind === 'point' ? { ...touch, phase: 'held' } : touch;
}

export function moveTouch(touch: CanvasTouch, finger: Point): CanvasTouch {
  const hasLeft = touch.phase !== 'dragging' && distance(touch.start, finger) > DRAG_SLOP * touch.unitsPerPt;
  return hasLeft ? { ...touch, phase: 'dragging' } : touch;
}

/** The grabbed thing moves as far as the finger has, so one caught off centre does not jump. */
export function draggedTo(from: Point, start: Point, finger: Point): Point {
  return wholePoint({ x: from.x + finger.x - start.x, y: from.y + finger.y - start.y });
}

export function endTouch(
  { phase, start, unitsPerPt, grabbed }: CanvasTouch,
  points: readonly Point[],
  isDeleting: boolean,
): TouchOutcome {
  if (phase === 'dragging' || grabbed?.kind === 'handle') return { action: 'none' };
  if (phase === 'held' || isDeleting)
    return grabbed ? { action: 'remove', index: grabbed.index } : { action: 'none' };

  const at = snapTap(start);
  // A tap beside the canvas, on an axis label, must not add a point on its edge.
  if (!grabbed && distance(start, wholePoint(start)) > Math.max(1, SELECT_RADIUS * unitsPerPt))
    return { action: 'none' };
  const index = nearestIndex(points, start, SELECT_RADIUS * unitsPerPt) ?? nearestIndex(points, at, 0);
  return index === undefined ? { action: 'add', at } : { action: 'select', index };
}
