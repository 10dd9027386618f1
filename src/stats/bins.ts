/** `count` equal bins, the first beginning at `start`. */
export interface Bins {
  start: number;
  width: number;
  count: number;
}

export function binsReaching(start: number, width: number, max: number): Bins {
  return { start, width, count: Math.floor((max - start) / width) + 1 };
}

/**
 * Bins for a statistic that moves in multiples of `step`. Each holds the same number of possible values and
 * its edges fall midway between them, so no bar is tall or short merely because of where its edges lie.
 */
export function latticeBins(min: number, max: number, step: number, widest: number): Bins {
  const width = step * Math.max(1, Math.floor(widest / step));
  return binsReaching((Math.ceil(min / step - 0.5) - 0.5) * step, width, max);
}

/** The same, but laid from `max` downwards, so that the bin that overhangs is at the low end. */
export function latticeBinsFromTop(min: number, max: number, step: number, widest: number): Bins {
  const mirrored = latticeBins(-max, -min, step, widest);
  return { ...mirrored, start: -binEdge(mirrored, mirrored.count) };
}

export function binEdge({ start, width }: Bins, index: number): number {
  return start + index * width;
}

export function binIndex({ start, width, count }: Bins, value: number): number {
  // The bounds only absorb rounding: bins are built to span every possible value.
  return Math.max(0, Math.min(count - 1, Math.floor((value - start) / width)));
}

export function countInBins(bins: Bins, values: readonly number[], earlier?: readonly number[]): number[] {
  const counts = earlier ? earlier.slice() : new Array<number>(bins.count).fill(0);
  for (let i = 0; i < values.length; i++) counts[binIndex(bins, values[i])]++;
  return counts;
}
