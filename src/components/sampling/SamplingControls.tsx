import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { ProportionControl, SampleSizeControl } from '@/components/shell/parameterControls';
import { RunButtons } from '@/components/shell/RunButtons';
import { Note } from '@/components/ui/Note';
import { Toggle, ToggleRow } from '@/components/ui/Toggle';
import { failedConditions } from '@/models/conditions';
import { MOST_SAMPLES } from '@/models/sampling';
import { useLessonControl } from '@/stores/lessons';
import type { SamplingState, SamplingStore } from '@/stores/sampling';
import { useLayout } from '@/theme/layout';
import { formatCount } from '@/utils/format';
import { roundTo } from '@/utils/numbers';

import { Comparison } from './Comparison';
import { PopulationPicker } from './PopulationPicker';

const BATCHES = [1, 10, 1000];
const isFull = ({ run }: SamplingState): boolean => run.moments.count >= MOST_SAMPLES;

export function SamplingControls({ store }: { store: SamplingStore }): ReactNode {
  const params = useStore(store, (state) => state.params);
  const pending = useStore(store, (state) => state.pending);
  const population = useStore(store, ({ run }) => run.plan.population);
  const { request, preview, show } = store.getState();
  // While the question is open, the controls show the value that it asks about.
  const { n, p, overlay, zoom } = { ...params, ...pending };
  const lessonControl = useLessonControl(population.kind === 'mean' ? 'cltMean' : 'cltProp');
  const isSizeFirst = useLayout().arrangement !== 'landscape' && lessonControl === 'n';
  const sampleSize = (
    <SampleSizeControl
      value={n}
      onSlide={(next) => preview({ n: next })}
      onChange={(next) => request({ n: next })}
    />
  );
  return (
    <>
      {isSizeFirst && sampleSize}
      {population.kind === 'mean' && <PopulationPicker store={store} />}
      {population.kind === 'prop' && (
        <ProportionControl
          value={p ?? roundTo(population.mean, 3)}
          onSlide={(next) => preview({ datasetId: null, p: next })}
          onChange={(next) => request({ datasetId: null, p: next })}
        />
      )}
      {!isSizeFirst && sampleSize}
      <ToggleRow>
        <Toggle
          name="overlay"
          label="Normal overlay"
          value={overlay}
          onChange={(next) => show({ overlay: next })}
        />
        <Toggle name="zoom" label="Zoom" value={zoom} onChange={(next) => show({ zoom: next })} />
      </ToggleRow>
      {population.kind === 'prop' && <PopulationPicker store={store} />}
      <Comparison store={store} />
    </>
  );
}

export function SamplingNotes({ store }: { store: SamplingStore }): ReactNode {
  const { population, n } = useStore(store, ({ run }) => run.plan);
  const failed = population.kind === 'prop' && failedConditions(n, population.mean);
  return (
    <>
      {failed && <Note name="conditions">{`${failed}: p̂ may not be close to normal`}</Note>}
      {useStore(store, isFull) && (
        <Note name="limit">{`That is the limit of ${formatCount(MOST_SAMPLES)} samples. Tap Reset to draw more.`}</Note>
      )}
    </>
  );
}

export function SamplingButtons({ store }: { store: SamplingStore }): ReactNode {
  const disabled = useStore(store, isFull);
  const { draw, reset } = store.getState();
  return (
    <RunButtons
      verb="Draw"
      buttons={[
        ...BATCHES.map((size) => ({
          name: `draw-${size}`,
          label: `Draw ${formatCount(size)}`,
          disabled,
          onPress: () => draw(size),
        })),
        { name: 'reset', label: 'Reset', look: 'quiet', onPress: reset },
      ]}
    />
  );
}
