import * as v from 'valibot';

import { numberIn, PROPORTION, SAMPLE_SIZE, type Kind } from '@/models/parameters';
import {
  binaryPopulation,
  describePopulation,
  type Population,
  type PopulationDataset,
} from '@/models/population';

import bundled from './populations.json';

export const DATASETS = bundled as PopulationDataset[];

export const SHAPE_LABELS: Record<PopulationDataset['shape'], string> = {
  left: 'Left-skewed',
  right: 'Right-skewed',
  symmetric: 'Roughly symmetric',
  binary: 'Yes or no',
};

export function datasetsOf(kind: Kind): PopulationDataset[] {
  return DATASETS.filter(({ shape }) => (shape === 'binary') === (kind === 'prop'));
}

const datasetIdOf = (kind: Kind): v.GenericSchema<string> => v.picklist(datasetsOf(kind).map(({ id }) => id));
const shared = {
  n: numberIn(SAMPLE_SIZE),
  overlay: v.optional(v.boolean(), false),
  zoom: v.optional(v.boolean(), false),
};
const absent = v.optional(v.null(), null);

export const meansParamsSchema = v.object({ ...shared, datasetId: datasetIdOf('mean'), p: absent });
export const proportionsParamsSchema = v.union([
  v.object({ ...shared, datasetId: datasetIdOf('prop'), p: absent }),
  v.object({ ...shared, datasetId: absent, p: numberIn(PROPORTION) }),
]);

/** A population is a dataset or a chosen p, never both. */
export type PopulationChoice = { datasetId: string; p: null } | { datasetId: null; p: number };
export type SamplingParams = PopulationChoice & { n: number; overlay: boolean; zoom: boolean };

export const DEFAULT_MEANS = v.parse(meansParamsSchema, { datasetId: 'seattle-rainfall', n: 5 });
export const DEFAULT_PROPORTIONS = v.parse(proportionsParamsSchema, { p: 0.5, n: 20 });

const described = new Map<string, Population>();

/** A dataset always gives the same object, so populations can be compared by identity. */
export function populationFor({ datasetId, p }: PopulationChoice): Population {
  if (datasetId === null) return binaryPopulation(p);
  const population =
    described.get(datasetId) ?? describePopulation(DATASETS.find(({ id }) => id === datasetId)!);
  described.set(datasetId, population);
  return population;
}
