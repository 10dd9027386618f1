/** Where an increasing function reaches `target`, by bisection to the last bit that matters. */
export function solveIncreasing(f: (x: number) => number, target: number, low: number, high: number): number {
  for (let halvings = 0; halvings < 64; halvings++) {
    const middle = (low + high) / 2;
    if (f(middle) < target) low = middle;
    else high = middle;
  }
  return (low + high) / 2;
}
