import type { Point } from '@/stats/regression';

import { roundTo } from '@/utils/numbers';

import gentoo from './gentoo.json';

const zip = (xs: number[], ys: number[]): Point[] => xs.map((x, i) => ({ x, y: ys[i] }));
const along = (count: number, curve: (x: number) => number): Point[] =>
  Array.from({ length: count }, (_, i) => ({ x: 10 * (i + 1), y: curve(10 * (i + 1)) }));

export const VALLEY = along(9, (x) => 10 + (x - 50) ** 2 / 20);
export const CURVE = along(10, (x) => x ** 2 / 100);
export const BLOCK_AND_OUTLIER = zip(
  [10, 10, 10, 20, 20, 20, 30, 30, 30, 90],
  [10, 20, 30, 10, 20, 30, 10, 20, 30, 90],
);
export const TREND_AND_OUTLIER = zip([10, 15, 20, 25, 30, 35, 40, 95], [20, 30, 25, 35, 45, 40, 50, 10]);

export const GENTOO = gentoo;
export const GENTOO_IN_OTHER_UNITS = gentoo.points.map(({ x, y }) => ({ x: roundTo(25 + x / 2, 2), y }));

const ANSCOMBE_XS = [50, 40, 65, 45, 55, 70, 30, 20, 60, 35, 25];

/** Every value is five times the published one, to fill the canvas. */
export const ANSCOMBE = {
  name: 'Anscombe’s quartet',
  source: 'F. J. Anscombe, “Graphs in Statistical Analysis”, The American Statistician, 1973',
  sets: [
    zip(ANSCOMBE_XS, [40.2, 34.75, 37.9, 44.05, 41.65, 49.8, 36.2, 21.3, 54.2, 24.1, 28.4]),
    zip(ANSCOMBE_XS, [45.7, 40.7, 43.7, 43.85, 46.3, 40.5, 30.65, 15.5, 45.65, 36.3, 23.7]),
    zip(ANSCOMBE_XS, [37.3, 33.85, 63.7, 35.55, 39.05, 44.2, 30.4, 26.95, 40.75, 32.1, 28.65]),
    zip(
      [40, 40, 40, 40, 40, 40, 40, 95, 40, 40, 40],
      [32.9, 28.8, 38.55, 44.2, 42.35, 35.2, 26.25, 62.5, 27.8, 39.55, 34.45],
    ),
  ],
};
