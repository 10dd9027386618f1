import * as fc from 'fast-check';

/** Relative, so that tiny tail areas are held to as many digits as large values. */
export function expectClose(actual, expected, tolerance = 1e-9) {
  expect(Math.abs(actual - expected)).toBeLessThanOrEqual(tolerance * Math.abs(expected) + 1e-300);
}

export const pointsOf = (...pairs) => pairs.map(([x, y]) => ({ x, y }));

/** Any value that a control for this range can produce. */
export const valueIn = ({ min, max, decimals }) =>
  fc
    .integer({ min: Math.round(min * 10 ** decimals), max: Math.round(max * 10 ** decimals) })
    .map((units) => units / 10 ** decimals);

export function expectNoNaN(value) {
  JSON.stringify(value, (key, each) => {
    if (Number.isNaN(each)) throw new Error(`"${key}" is NaN`);
    return key === 'dataset' ? undefined : each;
  });
}
