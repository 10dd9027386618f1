import { leastSquares, type Fit, type Point } from '@/stats/regression';
import { roundTo, type Span } from '@/utils/numbers';
import { fitToRange } from '@/utils/typedNumber';

import { COORDINATE } from './parameters';

export const MOST_POINTS = 200;
export const CANVAS: Span = [COORDINATE.min, COORDINATE.max];
const GRID_STEP = 10;
const SNAP_DISTANCE = 2;
const UNDO_DEPTH = 500;

export interface ScatterSetup {
  points: Point[];
  showLine: boolean;
  showResiduals: boolean;
}

/** The student's own line passes through two handles. */
export type HandlePair = readonly [left: Point, right: Point];

const FIRST_HANDLES: HandlePair = [
  { x: 15, y: 50 },
  { x: 85, y: 50 },
];

export interface Drawing extends ScatterSetup {
  handles: HandlePair;
  selected?: number;
  /** What Undo returns to, oldest first. Only a load records the switches, as only it changes them. */
  past: (Pick<Drawing, 'points' | 'handles'> & Partial<ScatterSetup>)[];
}

export const EMPTY_DRAWING: Drawing = {
  points: [],
  showLine: true,
  showResiduals: false,
  handles: FIRST_HANDLES,
  past: [],
};

export function distance(a: Point, b: Point): number {
  return Math.hypot(a.x - b.x, a.y - b.y);
}

export function wholePoint({ x, y }: Point): Point {
  const whole = { ...COORDINATE, decimals: 0 };
  return { x: fitToRange(x, whole), y: fitToRange(y, whole) };
}

/** Where a tap puts a point: on a grid crossing if one is close, otherwise on whole numbers. */
export function snapTap(tap: Point): Point {
  const crossing = {
    x: Math.round(tap.x / GRID_STEP) * GRID_STEP,
    y: Math.round(tap.y / GRID_STEP) * GRID_STEP,
  };
  return wholePoint(distance(tap, crossing) <= SNAP_DISTANCE ? crossing : tap);
}

export function nearestIndex(points: readonly Point[], to: Point, within: number): number | undefined {
  const distances = points.map((point) => distance(point, to));
  const least = Math.min(...distances);
  return least <= within ? distances.lastIndexOf(least) : undefined;
}

/** Marks the start of one undoable edit. */
export function checkpoint(drawing: Drawing, switches?: Partial<ScatterSetup>): Drawing {
  const entry = { ...switches, points: drawing.points, handles: drawing.handles };
  return { ...drawing, past: [...drawing.past, entry].slice(-UNDO_DEPTH) };
}

export function addPoint(drawing: Drawing, point: Point): Drawing {
  if (drawing.points.length >= MOST_POINTS) return drawing;
  return { ...checkpoint(drawing), points: [...drawing.points, point], selected: undefined };
}

/** Takes no checkpoint, so that a whole drag is undone at once. */
export function movePoint(drawing: Drawing, index: number, to: Point): Drawing {
  const from = drawing.points[index];
  if (!from || (distance(from, to) === 0 && drawing.selected === index)) return drawing;
  return {
    ...drawing,
    points: drawing.points.map((point, i) => (i === index ? to : point)),
    selected: index,
  };
}

export function removePoint(drawing: Drawing, index: number): Drawing {
  return {
    ...checkpoint(drawing),
    points: drawing.points.filter((_, i) => i !== index),
    selected: undefined,
  };
}

export function clearPoints(drawing: Drawing): Drawing {
  return drawing.points.length ? { ...checkpoint(drawing), points: [], selected: undefined } : drawing;
}

export function setupOf({ points, showLine, showResiduals }: ScatterSetup): ScatterSetup {
  return { points, showLine, showResiduals };
}

export function loadSetup(drawing: Drawing, setup: ScatterSetup): Drawing {
  return {
    ...checkpoint(drawing, setupOf(drawing)),
    ...setupOf(setup),
    handles: FIRST_HANDLES,
    selected: undefined,
  };
}

export function undo(drawing: Drawing): Drawing {
  return { ...drawing, ...drawing.past.at(-1), past: drawing.past.slice(0, -1), selected: undefined };
}

/** Moves the selection to the next point to the right (1) or left (−1), wrapping round. */
export function selectNeighbour(drawing: Drawing, direction: 1 | -1): Drawing {
  const { points, selected } = drawing;
  const order = points
    .map((_, index) => index)
    .sort((a, b) => direction * (points[a].x - points[b].x || a - b));
  return { ...drawing, selected: order[(order.indexOf(selected ?? -1) + 1) % order.length] };
}

export function fitWithout(points: readonly Point[], index: number): Fit {
  return leastSquares(points.filter((_, i) => i !== index));
}

/** The sign of a point's share of Sxy: 1 pushes r up, −1 pushes it down. */
export function pushOnR({ x, y }: Point, centre: Point): number {
  return Math.sign(roundTo((x - centre.x) * (y - centre.y), 9));
}

/** Takes no checkpoint. A handle stops short of the other's x, so the line is never vertical. */
export function moveHandle(drawing: Drawing, index: number, { x, y }: Point): Drawing {
  const [left, right] = drawing.handles;
  const handles: HandlePair =
    index === 0 ? [{ x: Math.min(x, right.x - 1), y }, right] : [left, { x: Math.max(x, left.x + 1), y }];
  return { ...drawing, handles };
}

export function describeFit(fit: Fit): string {
  if (fit.kind === 'too-few') return 'Two points are needed for r and a line';
  if (fit.kind === 'constant-x') return 'x never varies, so r and the line are undefined';
  if (fit.kind === 'constant-y') return 'y never varies, so r is undefined';
  const size = Math.abs(fit.r);
  if (size < 0.1) return size < 1e-12 ? 'No linear correlation' : 'Almost no linear correlation';
  const strength = size > 1 - 1e-12 ? 'Perfect' : size >= 0.7 ? 'Strong' : size >= 0.4 ? 'Moderate' : 'Weak';
  return `${strength} ${fit.r > 0 ? 'positive' : 'negative'} correlation`;
}
