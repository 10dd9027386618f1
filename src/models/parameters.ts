import * as v from 'valibot';

import { fitToRange, type NumberRange } from '@/utils/typedNumber';

export const SAMPLE_SIZE: NumberRange = { min: 2, max: 500, decimals: 0 };
export const PROPORTION: NumberRange = { min: 0.01, max: 0.99, decimals: 2 };
export const MEAN: NumberRange = { min: -1_000_000, max: 1_000_000, decimals: 4 };
export const SIGMA: NumberRange = { min: 0.01, max: 100_000, decimals: 4 };
export const COORDINATE: NumberRange = { min: 0, max: 100, decimals: 2 };
export const CORRELATION: NumberRange = { min: -1, max: 1, decimals: 2 };

export const KINDS = ['mean', 'prop'] as const;
export type Kind = (typeof KINDS)[number];

export const PARAMETER_SYMBOLS: Record<Kind, string> = { mean: 'μ', prop: 'p' };

/** Accepts exactly the values that a control for this range can produce. */
export function numberIn(range: NumberRange): v.GenericSchema<number> {
  return v.pipe(
    v.number(),
    v.check((value) => fitToRange(value, range) === value),
  );
}

/** Whether applying `change` would alter anything. */
export function alters<T extends object>(current: T, change: Partial<T>): boolean {
  return (Object.keys(change) as (keyof T)[]).some((key) => change[key] !== current[key]);
}
