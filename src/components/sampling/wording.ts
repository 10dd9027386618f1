import type { Kind } from '@/models/parameters';

export const WORDING: Record<
  Kind,
  { statistic: string; plural: string; parameter: string; theory: string; heading: string }
> = {
  mean: { statistic: 'x̄', plural: 'means', parameter: 'μ', theory: 'σ/√n', heading: 'Means of all samples' },
  prop: { statistic: 'p̂', plural: 'p̂', parameter: 'p', theory: '√(p(1−p)/n)', heading: 'p̂ of all samples' },
};
