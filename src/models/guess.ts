import { normalSample, type Random } from '@/stats/random';
import { leastSquares, type Line, type Point } from '@/stats/regression';
import { mean } from '@/stats/summary';
import { roundTo } from '@/utils/numbers';

import { COORDINATE } from './parameters';

const FEWEST_POINTS = 20;
const MOST_POINTS = 100;
const CENTRE = (COORDINATE.min + COORDINATE.max) / 2;
const REACH = 46;

export interface Puzzle {
  points: Point[];
  /** The correlation of these points, not the ρ that they were drawn with. */
  r: number;
  line?: Line;
}

export function makePuzzle(random: Random): Puzzle {
  const rho = 2 * random.next() - 1;
  const count = FEWEST_POINTS + Math.floor(random.next() * (MOST_POINTS - FEWEST_POINTS + 1));
  const xs = normalSample(random, count);
  const ys = normalSample(random, count).map((z, i) => rho * xs[i] + Math.sqrt(1 - rho * rho) * z);

  // One scale for both axes: stretching one alone would make the cloud look tighter or looser than it is.
  const scale = REACH / (Math.max(...xs.map(Math.abs), ...ys.map(Math.abs)) || 1);
  const place = (value: number): number => roundTo(CENTRE + scale * value, COORDINATE.decimals);
  const points = xs.map((x, i) => ({ x: place(x), y: place(ys[i]) }));
  const { r = 0, line } = leastSquares(points);
  return { points, r, line };
}

/** Measured from r as it is shown, so that the figures on screen subtract correctly. */
export function shownError(trueR: number, guess: number, decimals: number): number {
  return Math.abs(roundTo(trueR, decimals) - guess);
}

export function averageError(records: readonly { trueR: number; guess: number }[], decimals: number): number {
  return mean(records.map(({ trueR, guess }) => shownError(trueR, guess, decimals)));
}

export function judgeGuess(trueR: number, guess: number): string {
  if (Math.abs(trueR - guess) <= 0.05) return 'Very close. You have a good eye.';
  if (trueR * guess < 0) return `Wrong sign: this cloud slopes ${trueR > 0 ? 'up' : 'down'}.`;
  return Math.abs(guess) > Math.abs(trueR)
    ? 'Too strong: the cloud is looser than that.'
    : 'Too weak: the cloud is tighter than that.';
}
