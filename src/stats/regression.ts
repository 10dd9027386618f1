import { mean, sum } from './summary';

export interface Point {
  x: number;
  y: number;
}

export interface Line {
  slope: number;
  intercept: number;
}

export type Fit =
  | { kind: 'too-few'; centre?: undefined; line?: undefined; r?: undefined }
  | { kind: 'constant-x'; centre: Point; line?: undefined; r?: undefined }
  | { kind: 'constant-y'; centre: Point; line: Line; r?: undefined }
  | { kind: 'full'; centre: Point; line: Line; r: number };

export function leastSquares(points: readonly Point[]): Fit {
  if (points.length < 2) return { kind: 'too-few' };
  const [first] = points;
  const centre = { x: mean(points.map(({ x }) => x)), y: mean(points.map(({ y }) => y)) };
  // The values are compared, because the sum of squares of equal values can round to a little above 0.
  if (points.every(({ x }) => x === first.x)) return { kind: 'constant-x', centre };
  if (points.every(({ y }) => y === first.y)) {
    return { kind: 'constant-y', centre, line: { slope: 0, intercept: first.y } };
  }

  let sxx = 0;
  let syy = 0;
  let sxy = 0;
  for (const { x, y } of points) {
    sxx += (x - centre.x) ** 2;
    syy += (y - centre.y) ** 2;
    sxy += (x - centre.x) * (y - centre.y);
  }
  const slope = sxy / sxx;
  const r = Math.max(-1, Math.min(1, sxy / Math.sqrt(sxx * syy)));
  return { kind: 'full', centre, line: { slope, intercept: centre.y - slope * centre.x }, r };
}

export function lineThrough(a: Point, b: Point): Line {
  const slope = (b.y - a.y) / (b.x - a.x);
  return { slope, intercept: a.y - slope * a.x };
}

export function predict({ slope, intercept }: Line, x: number): number {
  return intercept + slope * x;
}

export function residual(line: Line, { x, y }: Point): number {
  return y - predict(line, x);
}

export function squaredError(line: Line, points: readonly Point[]): number {
  return sum(points.map((point) => residual(line, point) ** 2));
}
