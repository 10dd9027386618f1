/** How far through the stretch from `start` to `end` the progress is, eased at both ends. */
export function phaseOf(progress: number, start: number, end: number): number {
  'worklet';
  const t = Math.min(1, Math.max(0, (progress - start) / (end - start)));
  return t * t * (3 - 2 * t);
}
