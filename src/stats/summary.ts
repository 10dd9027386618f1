export function sum(values: readonly number[]): number {
  let total = 0;
  for (let i = 0; i < values.length; i++) total += values[i];
  return total;
}

export function mean(values: readonly number[]): number {
  return sum(values) / values.length;
}

/** A count, a mean, and the sums of squared and cubed deviations: all that a summary needs. */
export interface Moments {
  count: number;
  mean: number;
  squares: number;
  cubes: number;
}

export const NO_MOMENTS: Moments = { count: 0, mean: 0, squares: 0, cubes: 0 };

/** Adds values by Welford's update, so that a tally never has to keep them. */
export function momentsOf(values: readonly number[], earlier: Moments = NO_MOMENTS): Moments {
  let { count, mean: centre, squares, cubes } = earlier;
  for (let i = 0; i < values.length; i++) {
    const gap = values[i] - centre;
    const shift = gap / ++count;
    const added = gap * shift * (count - 1);
    centre += shift;
    cubes += shift * (added * (count - 2) - 3 * squares);
    squares += added;
  }
  return { count, mean: centre, squares, cubes };
}

/** Divisor N. */
export function populationSd({ count, squares }: Moments): number {
  return Math.sqrt(squares / count);
}

/** Divisor n − 1, so it is NaN for fewer than two values. */
export function sampleSd({ count, squares }: Moments): number {
  return count < 2 ? NaN : Math.sqrt(squares / (count - 1));
}

/** The third standardised moment. It is NaN for fewer than three values, and for values with no spread. */
export function skewness(moments: Moments): number {
  return moments.count < 3 ? NaN : moments.cubes / moments.count / populationSd(moments) ** 3;
}

export function bernoulliSd(p: number): number {
  return Math.sqrt(p * (1 - p));
}

export function standardError(sd: number, n: number): number {
  return sd / Math.sqrt(n);
}
