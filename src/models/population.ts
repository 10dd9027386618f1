import { binEdge, binsReaching, countInBins, type Bins } from '@/stats/bins';
import { bernoulliSd, mean, momentsOf, populationSd, skewness } from '@/stats/summary';
import type { Span } from '@/utils/numbers';

export interface PopulationDataset {
  id: string;
  name: string;
  shape: 'left' | 'right' | 'symmetric' | 'binary';
  unit: string;
  /** What each value describes, in the plural. */
  members: string;
  values: number[];
  source: string;
  licence: string;
  /** The precision that the values were measured to. */
  step: number;
  binStart: number;
  binWidth: number;
}

interface Summary {
  mean: number;
  sd: number;
  skew: number;
  extent: Span;
  step: number;
}

export interface MeasuredPopulation extends Summary {
  kind: 'mean';
  dataset: PopulationDataset;
  bins: Bins;
  counts: number[];
  binSpan: Span;
}

/** Zeros and ones, so its mean is p. */
export interface BinaryPopulation extends Summary {
  kind: 'prop';
  dataset?: PopulationDataset;
}

export type Population = MeasuredPopulation | BinaryPopulation;

export function binaryPopulation(p: number): BinaryPopulation {
  const sd = bernoulliSd(p);
  return { kind: 'prop', mean: p, sd, skew: (1 - 2 * p) / sd, extent: [0, 1], step: 1 };
}

export function describePopulation(dataset: PopulationDataset): Population {
  const { values, step } = dataset;
  if (dataset.shape === 'binary') return { ...binaryPopulation(mean(values)), dataset };

  const moments = momentsOf(values);
  const extent: Span = [Math.min(...values), Math.max(...values)];
  const bins = binsReaching(dataset.binStart, dataset.binWidth, extent[1]);
  return {
    kind: 'mean',
    dataset,
    mean: moments.mean,
    sd: populationSd(moments),
    skew: skewness(moments),
    extent,
    step,
    bins,
    counts: countInBins(bins, values),
    binSpan: [bins.start, binEdge(bins, bins.count)],
  };
}
