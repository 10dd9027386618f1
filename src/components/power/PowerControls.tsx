import { useMemo, type ReactNode } from 'react';
import { useStore } from 'zustand';

import {
  KindControl,
  ProportionControl,
  SampleSizeControl,
  sigmaField,
} from '@/components/shell/parameterControls';
import { RunButtons } from '@/components/shell/RunButtons';
import { Note } from '@/components/ui/Note';
import { NumberControl } from '@/components/ui/NumberControl';
import { FieldRow } from '@/components/ui/NumberFields';
import { Segmented } from '@/components/ui/Segmented';
import { MEAN, PARAMETER_SYMBOLS, PROPORTION } from '@/models/parameters';
import { ALPHAS, type PowerParams } from '@/models/power';
import { ALTERNATIVE_SIGNS, powerConditions, trueMeanTrack } from '@/models/powerView';
import { useLessonControl } from '@/stores/lessons';
import { changePower, powerStore, resetTests, runTests, slidePower } from '@/stores/power';
import { useLayout } from '@/theme/layout';
import { formatFixed } from '@/utils/format';

const ALPHA_OPTIONS = ALPHAS.map((value) => ({ value, label: formatFixed(value, 2) }));
const ALTERNATIVES = [
  { value: '<', id: 'less' },
  { value: '!=', id: 'two-sided' },
  { value: '>', id: 'greater' },
] as const;

/** Each control watches one parameter, so that a drag redraws only its own. */
function useParam<Key extends keyof PowerParams>(
  key: Key,
): {
  value: PowerParams[Key];
  onChange(value: PowerParams[Key]): void;
  onSlide(value: PowerParams[Key]): void;
} {
  const value = useStore(powerStore, ({ analysis }) => analysis.params[key]);
  return useMemo(
    () => ({
      value,
      onChange: (next) => changePower({ [key]: next }),
      onSlide: (next) => slidePower({ [key]: next }),
    }),
    [key, value],
  );
}

function NullMean(): ReactNode {
  const mu0 = useParam('mu0');
  const sigma = useParam('sigma');
  return (
    <FieldRow
      title="Under H₀"
      fields={[
        { name: 'null', label: 'Mean under H₀, μ₀', symbol: 'μ₀', range: MEAN, ...mu0 },
        sigmaField(sigma.value, sigma.onChange),
      ]}
    />
  );
}

function NullProportion(): ReactNode {
  const p0 = useParam('p0');
  return (
    <FieldRow
      title="Under H₀"
      fields={[{ name: 'null', label: 'Proportion under H₀, p₀', symbol: 'p₀', range: PROPORTION, ...p0 }]}
    />
  );
}

function TrueMean(): ReactNode {
  const mu0 = useParam('mu0').value;
  const sigma = useParam('sigma').value;
  const muTrue = useParam('muTrue');
  return (
    <NumberControl
      name="true"
      label="True mean μ"
      symbol={'true\nμ'}
      range={MEAN}
      track={trueMeanTrack({ mu0, sigma })}
      {...muTrue}
    />
  );
}

function TrueProportion(): ReactNode {
  return <ProportionControl name="true" symbol={'true\np'} {...useParam('pTrue')} />;
}

export function PowerControls(): ReactNode {
  const kind = useParam('kind');
  const n = useParam('n');
  const alt = useParam('alt');
  const alpha = useParam('alpha');
  // Where the controls scroll, the two sliders lead them.
  const isScrolling = useLayout().arrangement !== 'landscape';
  const isMean = kind.value === 'mean';
  const sampleSize = <SampleSizeControl {...n} />;
  const trueValue = isMean ? <TrueMean /> : <TrueProportion />;
  const isAlphaFirst = useLessonControl('errors') === 'alpha' && isScrolling;
  const significance = (
    <Segmented name="alpha" label="Significance level α" symbol="α" options={ALPHA_OPTIONS} {...alpha} />
  );
  const symbol = PARAMETER_SYMBOLS[kind.value];
  return (
    <>
      {isAlphaFirst && significance}
      {isScrolling && sampleSize}
      {isScrolling && trueValue}
      <KindControl {...kind} />
      {isMean ? <NullMean /> : <NullProportion />}
      {!isScrolling && trueValue}
      {!isScrolling && sampleSize}
      <Segmented
        name="alt"
        label="Alternative"
        symbol="H₁"
        options={ALTERNATIVES.map(({ value, id }) => ({
          value,
          id,
          label: `${symbol} ${ALTERNATIVE_SIGNS[value]} ${symbol}₀`,
        }))}
        {...alt}
      />
      {!isAlphaFirst && significance}
    </>
  );
}

export function PowerNotes(): ReactNode {
  const failed = useStore(powerStore, ({ analysis }) => powerConditions(analysis.params));
  return failed && <Note name="conditions">{`${failed}: trust the exact rate`}</Note>;
}

export function PowerButtons(): ReactNode {
  return (
    <RunButtons
      buttons={[
        { name: 'simulate', label: 'Simulate tests', onPress: runTests },
        { name: 'reset', label: 'Reset', look: 'quiet', onPress: resetTests },
      ]}
    />
  );
}
