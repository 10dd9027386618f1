import * as fc from 'fast-check';

import { judgeGuess, makePuzzle, shownError } from '@/models/guess';
import {
  describeFit,
  EMPTY_DRAWING,
  loadSetup,
  pushOnR,
  selectNeighbour,
  snapTap,
  undo,
} from '@/models/scatter';
import { beginTouch, draggedTo, endTouch, holdTouch, moveTouch } from '@/models/scatterTouch';
import { seededRandom } from '@/stats/random';
import { leastSquares } from '@/stats/regression';
import { mean } from '@/stats/summary';

import { pointsOf } from '../support/helpers';

describe('touching the canvas, at three points to the unit', () => {
  const points = pointsOf([45, 45]);
  const press = (x, y) => beginTouch({ x, y }, 1 / 3, points, []);

  test.each([
    [11.2, 8.9, 10, 10],
    [12.6, 10.2, 13, 10],
    [-1.5, 99, 0, 100],
  ])('a tap at (%d, %d) lands on (%d, %d)', (x, y, ...landed) => {
    expect(Object.values(snapTap({ x, y }))).toEqual(landed);
  });

  test('a tap selects within 12 pt and adds beyond that', () => {
    expect(endTouch(press(48, 45), points, false)).toEqual({ action: 'select', index: 0 });
    expect(endTouch(press(45, 51), points, false)).toEqual({ action: 'add', at: { x: 45, y: 51 } });
  });

  test('a tap on the axis labels adds nothing', () => {
    expect(endTouch(press(-8, 50), points, false)).toEqual({ action: 'none' });
  });

  test('a hold removes within 22 pt, even with a trembling finger', () => {
    expect(endTouch(moveTouch(holdTouch(press(45, 51)), { x: 46, y: 51 }), points, false)).toEqual({
      action: 'remove',
      index: 0,
    });
  });

  test('a hold and then a drag neither removes nor jumps', () => {
    const touch = moveTouch(holdTouch(press(49, 45)), { x: 59, y: 45 });
    expect(draggedTo(touch.grabbed.from, touch.start, { x: 59, y: 45 })).toEqual({ x: 55, y: 45 });
    expect(endTouch(touch, points, false)).toEqual({ action: 'none' });
  });

  test('delete mode removes on a tap and never adds', () => {
    expect(endTouch(press(46, 45), points, true)).toEqual({ action: 'remove', index: 0 });
    expect(endTouch(press(80, 80), points, true)).toEqual({ action: 'none' });
  });
});

test('undoing a load brings back the points and the switches', () => {
  const before = { ...EMPTY_DRAWING, points: pointsOf([1, 2]), showResiduals: true };
  expect(undo(loadSetup(before, { points: [], showLine: false, showResiduals: false }))).toEqual(before);
});

test('the selection steps through the points from left to right, and back', () => {
  const drawing = { ...EMPTY_DRAWING, points: pointsOf([30, 1], [10, 1], [20, 1]) };
  const walk = (...directions) =>
    directions.reduce((current, direction) => selectNeighbour(current, direction), drawing).selected;
  expect([walk(1), walk(1, 1), walk(1, 1, 1, 1), walk(-1), walk(1, 1, -1)]).toEqual([1, 2, 1, 0, 1]);
});

test('a point pushes r by its quarter', () => {
  const centre = { x: 0.1 + 0.2, y: 50 };
  expect(pointsOf([9, 60], [0, 40], [9, 40], [0.3, 90]).map((point) => pushOnR(point, centre))).toEqual([
    1, 1, -1, 0,
  ]);
});

test.each([
  [1, /^Perfect positive/],
  [-0.8, /^Strong negative/],
  [0.5, /^Moderate/],
  [0.2, /^Weak/],
  [-0.01, /no linear/],
])('r = %d in words', (r, words) => {
  expect(describeFit({ kind: 'full', r })).toMatch(words);
});

describe('Guess r', () => {
  test('a puzzle has 20 to 100 points, none on an edge, and their own r', () => {
    fc.assert(
      fc.property(fc.integer(), (seed) => {
        const { points, r } = makePuzzle(seededRandom(seed));
        expect(points.length >= 20 && points.length <= 100).toBe(true);
        expect(points.every(({ x, y }) => Math.min(x, y) > 2 && Math.max(x, y) < 98)).toBe(true);
        expect(r).toBe(leastSquares(points).r);
      }),
    );
  });

  test('r is spread evenly, and both axes share a scale', () => {
    const random = seededRandom(2);
    const puzzles = Array.from({ length: 2000 }, () => makePuzzle(random));
    expect(Math.abs(mean(puzzles.map(({ r }) => r)))).toBeLessThan(0.04);
    expect(Math.abs(mean(puzzles.map(({ r }) => Math.abs(r))) - 0.5)).toBeLessThan(0.03);
    // With equal spreads the slope equals r.
    expect(mean(puzzles.map(({ r, line }) => Math.abs(line.slope - r)))).toBeLessThan(0.05);
  });

  test('the error agrees with the r that is shown', () => {
    expect(shownError(0.125, 0.5, 2)).toBeCloseTo(0.37, 12);
  });

  test.each([
    [0.5, 0.53, /close/],
    [0.5, -0.3, /Wrong sign/],
    [-0.3, -0.8, /Too strong/],
    [-0.8, -0.3, /Too weak/],
    [0.6, 0, /Too weak/],
  ])('r = %d guessed as %d', (r, guess, comment) => expect(judgeGuess(r, guess)).toMatch(comment));
});
