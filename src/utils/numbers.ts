export type Span = readonly [number, number];

export function clamp(value: number, min: number, max: number): number {
  return Math.min(max, Math.max(min, value));
}

/** The double nearest to a decimal, so that 0.9 is stored as 0.9. Halves go away from zero, and −0 becomes 0. */
export function roundTo(value: number, decimals: number): number {
  // The nudge lifts a half that binary arithmetic left just short, such as 1.005 × 100.
  const scaled = Math.abs(value) * 10 ** decimals * (1 + 4 * Number.EPSILON);
  return (Math.sign(value) * Math.round(scaled)) / 10 ** decimals + 0;
}

export function spanAround(centre: number, reach: number): Span {
  return [centre - reach, centre + reach];
}

export function joinSpans(...spans: Span[]): Span {
  return [Math.min(...spans.map(([low]) => low)), Math.max(...spans.map(([, high]) => high))];
}

export function isWithin(value: number, [low, high]: Span): boolean {
  return value >= low && value <= high;
}

export function evenlySpaced([low, high]: Span, count: number): number[] {
  return Array.from({ length: count }, (_, i) => low + ((high - low) * i) / (count - 1));
}

/** The largest of 1, 2 or 5 times a power of ten that is no more than `limit`. */
export function roundStep(limit: number): number {
  const power = 10 ** Math.floor(Math.log10(limit));
  return power * ([5, 2].find((multiple) => multiple * power <= limit) ?? 1);
}
