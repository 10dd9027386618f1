import * as fc from 'fast-check';

import { COORDINATE } from '@/models/parameters';
import { leastSquares, residual, squaredError } from '@/stats/regression';
import { sum } from '@/stats/summary';
import { formatEquation, formatFixed } from '@/utils/format';

import r from '../fixtures/rValues.json';
import { expectClose, pointsOf, valueIn } from '../support/helpers';

const SEVEN = pointsOf([10, 20], [15, 30], [20, 25], [25, 35], [30, 45], [35, 40], [40, 50]);
const curve = (count, f) =>
  Array.from({ length: count }, (_, i) => ({ x: 10 * (i + 1), y: f(10 * (i + 1)) }));

test.each(r.regression)('$name agrees with R', ({ x, y, slope, intercept, sse, r: correlation }) => {
  const points = x.map((each, i) => ({ x: each, y: y[i] }));
  const fit = leastSquares(points);
  expectClose(fit.r, correlation);
  expectClose(fit.line.slope, slope);
  expectClose(fit.line.intercept, intercept);
  expectClose(squaredError(fit.line, points), sse);
});

test('fewer than two points have no fit', () => {
  expect(leastSquares(pointsOf([1, 1]))).toEqual({ kind: 'too-few' });
});

test('constant x has no line, although its Sxx rounds above 0', () => {
  const fit = leastSquares(pointsOf([10.7, 10], [10.7, 20], [10.7, 40]));
  expect([fit.kind, fit.line, fit.r]).toEqual(['constant-x', undefined, undefined]);
});

test('constant y has a flat line and no r', () => {
  const fit = leastSquares(pointsOf([10, 40], [20, 40], [30, 40]));
  expect([fit.line, fit.r]).toEqual([{ slope: 0, intercept: 40 }, undefined]);
});

test('r never passes 1', () => {
  expect(leastSquares(pointsOf([10, 1.3], [20, 2.3], [30, 3.3])).r).toBe(1);
});

test('an equation has one sign between its terms', () => {
  expect(formatEquation(leastSquares(pointsOf([20, 10], [30, 30])).line, 0)).toBe('ŷ = −30 + 2x');
  expect(formatEquation({ intercept: 5, slope: -2 }, 2)).toBe('ŷ = 5.00 − 2.00x');
});

test('a symmetric curve shows r = 0.000, with no minus sign', () => {
  expect(formatFixed(leastSquares(curve(9, (x) => 10 + (x - 50) ** 2 / 20)).r, 3)).toBe('0.000');
});

test.each([
  [SEVEN, 0.9286, 0.9286, 11.7857],
  [[...SEVEN, { x: 95, y: 10 }], -0.3534, -0.1767, 37.8383],
  [curve(10, (x) => x ** 2 / 100), 0.9746, 1.1, -22],
])('worked example %#', (points, correlation, slope, intercept) => {
  const fit = leastSquares(points);
  expect(fit.r).toBeCloseTo(correlation, 4);
  expect(fit.line.slope).toBeCloseTo(slope, 4);
  expect(fit.line.intercept).toBeCloseTo(intercept, 4);
});

test('the fit has residuals that add to 0, and no nudged line beats it', () => {
  const point = fc.record({ x: valueIn(COORDINATE), y: valueIn(COORDINATE) });
  fc.assert(
    fc.property(
      fc.array(point, { minLength: 2, maxLength: 200 }),
      fc.constantFrom(-0.1, 0.1),
      (points, nudge) => {
        const { line, r: correlation = 0 } = leastSquares(points);
        fc.pre(line !== undefined);
        expect(Math.abs(correlation)).toBeLessThanOrEqual(1);
        expect(sum(points.map((each) => residual(line, each)))).toBeCloseTo(0, 6);
        expect(squaredError({ ...line, slope: line.slope + nudge }, points)).toBeGreaterThan(
          squaredError(line, points),
        );
      },
    ),
  );
});
