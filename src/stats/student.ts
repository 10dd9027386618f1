import { solveIncreasing } from './solve';

/** P(|T| < √df · tan θ). For whole degrees of freedom this is a finite sum in cos θ. */
function centralArea(theta: number, df: number): number {
  const cosine = Math.cos(theta);
  const isOdd = df % 2 === 1;
  let total = 0;
  for (let power = isOdd ? 1 : 0, term = isOdd ? cosine : 1; power <= df - 2; power += 2) {
    total += term;
    term *= (cosine * cosine * (power + 1)) / (power + 2);
  }
  const series = Math.sin(theta) * total;
  return isOdd ? (2 / Math.PI) * (theta + series) : series;
}

/** The quantile of Student's t, for whole degrees of freedom. */
export function tQuantile(p: number, df: number): number {
  const theta = solveIncreasing((angle) => centralArea(angle, df), 2 * p - 1, -Math.PI / 2, Math.PI / 2);
  return Math.sqrt(df) * Math.tan(theta);
}
