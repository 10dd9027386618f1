import { createStore } from 'zustand/vanilla';

import {
  addPoint,
  checkpoint,
  distance,
  EMPTY_DRAWING,
  loadSetup,
  MOST_POINTS,
  moveHandle,
  movePoint,
  type Drawing,
  type ScatterSetup,
} from '@/models/scatter';
import { leastSquares, type Fit, type Point } from '@/stats/regression';
import { showNotice } from '@/utils/notices';

export type RegressionView = 'fit' | 'residuals' | 'yours';

export interface ScatterState {
  drawing: Drawing;
  fit: Fit;
  isDeleting: boolean;
  view: RegressionView;
  /** Your line has its own switch for the best fit, which would otherwise give the answer away. */
  revealsBest: boolean;
  /** The point under a finger that is holding or dragging it. */
  active?: { index: number; phase: 'held' | 'dragging' };
}

const FIRST_LOOK = { isDeleting: false, view: 'fit', revealsBest: false } as const;

export const scatterStore = createStore<ScatterState>(() => ({
  drawing: EMPTY_DRAWING,
  fit: leastSquares([]),
  ...FIRST_LOOK,
}));
const { getState, setState } = scatterStore;

export function editDrawing(edit: (drawing: Drawing) => Drawing): void {
  const before = getState();
  const drawing = edit(before.drawing);
  if (drawing === before.drawing) return;
  setState({
    drawing,
    fit: drawing.points === before.drawing.points ? before.fit : leastSquares(drawing.points),
  });
}

export function changeDrawing(
  change: Partial<Pick<Drawing, 'selected' | 'showLine' | 'showResiduals'>>,
): void {
  editDrawing((drawing) => ({ ...drawing, ...change }));
}

export function placePoint(point: Point): void {
  if (getState().drawing.points.length >= MOST_POINTS)
    showNotice(`A plot holds ${MOST_POINTS} points at most. Remove one to add another.`);
  editDrawing((drawing) => addPoint(drawing, point));
}

/** A typed move, which is one undoable edit. */
export function relocatePoint(index: number, change: Partial<Point>): void {
  editDrawing((drawing) => {
    const from = drawing.points[index];
    const to = { ...from, ...change };
    return from && distance(from, to) > 0 ? movePoint(checkpoint(drawing), index, to) : drawing;
  });
}

export function setHandleHeight(index: number, y: number): void {
  editDrawing((drawing) => {
    const from = drawing.handles[index];
    return from.y === y ? drawing : moveHandle(checkpoint(drawing), index, { ...from, y });
  });
}

export function loadScatter(setup: ScatterSetup): void {
  editDrawing((drawing) => loadSetup(drawing, setup));
  setState(FIRST_LOOK);
}
