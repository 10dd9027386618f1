import type { Kind } from '@/models/parameters';

export const WORDING: Record<Kind, { statistic: string; plural: string; theory: string; heading: string }> = {
  mean: { statistic: 'x̄', plural: 'means', theory: 'σ/√n', heading: 'Means of all samples' },
  prop: { statistic: 'p̂', plural: 'p̂', theory: '√(p(1−p)/n)', heading: 'p̂ of all samples' },
};
