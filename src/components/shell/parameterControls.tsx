import type { ReactNode } from 'react';

import { NumberControl, type NumberControlProps } from '@/components/ui/NumberControl';
import type { NumberFieldSpec } from '@/components/ui/NumberFields';
import { Segmented } from '@/components/ui/Segmented';
import { PROPORTION, SAMPLE_SIZE, SIGMA, type Kind } from '@/models/parameters';
import { linearTrack, logTrack } from '@/utils/sliderTrack';

type Binding = Pick<NumberControlProps, 'value' | 'onChange' | 'onSlide'>;

const SIZE_TRACK = logTrack(SAMPLE_SIZE.min, SAMPLE_SIZE.max);
const PROPORTION_TRACK = linearTrack(PROPORTION.min, PROPORTION.max, 10 ** -PROPORTION.decimals);
const KIND_OPTIONS = [
  { value: 'mean', label: 'Mean' },
  { value: 'prop', label: 'Proportion' },
] as const;

export function SampleSizeControl(binding: Binding): ReactNode {
  return (
    <NumberControl
      name="n"
      label="Sample size n"
      symbol="n"
      range={SAMPLE_SIZE}
      track={SIZE_TRACK}
      {...binding}
    />
  );
}

export function ProportionControl(binding: Binding & { name?: string; symbol?: string }): ReactNode {
  return (
    <NumberControl
      name="p"
      label="True proportion p"
      symbol="p"
      range={PROPORTION}
      track={PROPORTION_TRACK}
      {...binding}
    />
  );
}

export function KindControl(binding: { value: Kind; onChange(kind: Kind): void }): ReactNode {
  return <Segmented name="kind" label="Kind of parameter" options={KIND_OPTIONS} {...binding} />;
}

export function sigmaField(value: number, onChange: (sigma: number) => void): NumberFieldSpec {
  return { name: 'sigma', label: 'Population SD σ', symbol: 'σ', range: SIGMA, value, onChange };
}
