import { solveIncreasing } from './solve';

export interface Normal {
  mean: number;
  sd: number;
}

const ROOT_TWO_PI = Math.sqrt(2 * Math.PI);
// Past this z the series would cancel digits, and the continued fraction has converged.
const SERIES_LIMIT = 3;
const FRACTION_DEPTH = 60;

function standardDensity(z: number): number {
  return Math.exp((-z * z) / 2) / ROOT_TWO_PI;
}

export function normalDensity(x: number, { mean, sd }: Normal): number {
  return standardDensity((x - mean) / sd) / sd;
}

/** P(Z > z) for z ≥ 0, accurate relative to its own size however small it is. */
function upperTail(z: number): number {
  if (z === Infinity) return 0;
  if (z < SERIES_LIMIT) {
    let total = z;
    for (let term = z, odd = 3; term > total * 1e-17; odd += 2) {
      term *= (z * z) / odd;
      total += term;
    }
    return 0.5 - standardDensity(z) * total;
  }
  let fraction = z;
  for (let k = FRACTION_DEPTH; k > 0; k--) fraction = z + k / fraction;
  return standardDensity(z) / fraction;
}

export function normalCdf(z: number): number {
  return z < 0 ? upperTail(-z) : 1 - upperTail(z);
}

export function normalQuantile(p: number): number {
  return p > 0.5 ? -normalQuantile(1 - p) : solveIncreasing(normalCdf, p, -40, 0);
}
