import * as v from 'valibot';

import { meansParamsSchema, proportionsParamsSchema } from '@/config/populations';
import { coverageParamsSchema } from '@/models/coverage';
import { nameProblem } from '@/models/names';
import { COORDINATE, CORRELATION } from '@/models/parameters';
import { powerParamsSchema } from '@/models/power';
import { MOST_POINTS } from '@/models/scatter';
import type { Point } from '@/stats/regression';
import type { NumberRange } from '@/utils/typedNumber';

const isBetween = (value: unknown, { min, max }: NumberRange): boolean =>
  typeof value === 'number' && value >= min && value <= max;

const id = v.pipe(v.string(), v.nonEmpty());
const name = v.pipe(
  v.string(),
  v.check((text) => !nameProblem(text)),
);
const isoDate = v.pipe(
  v.string(),
  v.check((text) => !Number.isNaN(Date.parse(text))),
);
const correlation = v.custom<number>((value) => isBetween(value, CORRELATION));
// One plain check for the whole list: a full store holds 60,000 points, and a schema for each is slow.
const points = v.custom<Point[]>(
  (list) =>
    Array.isArray(list) &&
    list.length <= MOST_POINTS &&
    list.every((point) => isBetween(point?.x, COORDINATE) && isBetween(point?.y, COORDINATE)),
);

export const plotSchema = v.object({
  id,
  name,
  points,
  showLine: v.boolean(),
  showResiduals: v.boolean(),
  createdAt: isoDate,
  updatedAt: isoDate,
});

const presetFields = { id, name, createdAt: isoDate };
export const presetSchema = v.variant('module', [
  v.object({ ...presetFields, module: v.literal('cltMean'), params: meansParamsSchema }),
  v.object({ ...presetFields, module: v.literal('cltProp'), params: proportionsParamsSchema }),
  v.object({ ...presetFields, module: v.literal('coverage'), params: coverageParamsSchema }),
  v.object({ ...presetFields, module: v.literal('errors'), params: powerParamsSchema }),
]);

export const guessSchema = v.object({
  id,
  trueR: correlation,
  guess: correlation,
  absError: v.number(),
  pointCount: v.pipe(v.number(), v.integer()),
  at: isoDate,
});

// A bad field falls back alone, and the others keep their values.
export const settingsSchema = v.object({
  theme: v.fallback(v.picklist(['system', 'light', 'dark']), 'system'),
  animSpeed: v.fallback(v.picklist(['slow', 'normal', 'fast']), 'normal'),
  decimals: v.fallback(v.picklist([2, 3, 4]), 3),
});

export type ScatterPlot = v.InferOutput<typeof plotSchema>;
export type Preset = v.InferOutput<typeof presetSchema>;
export type GuessRecord = v.InferOutput<typeof guessSchema>;
export type Settings = v.InferOutput<typeof settingsSchema>;

export const DEFAULT_SETTINGS: Settings = v.getFallbacks(settingsSchema);
