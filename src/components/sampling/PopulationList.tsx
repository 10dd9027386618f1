import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { Bars } from '@/components/plot/histogram';
import { Boxes } from '@/components/plot/marks';
import { Plot } from '@/components/plot/Plot';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { datasetsOf, populationFor, SHAPE_LABELS, type PopulationChoice } from '@/config/populations';
import { PROPORTION } from '@/models/parameters';
import type { Population } from '@/models/population';
import { useLayout } from '@/theme/layout';
import { formatCount, formatFixed } from '@/utils/format';
import { fitToRange } from '@/utils/typedNumber';

const NO_MARGINS = { left: 0, right: 0, top: 0, bottom: 0 };

export function nameOf({ dataset }: Population): string {
  return dataset?.name ?? 'Your own p';
}

export function describeShape({ dataset, kind, mean }: Population): string {
  if (!dataset) return 'Set with the slider';
  const share = kind === 'prop' ? ` · p = ${formatFixed(mean, 3)}` : '';
  return `${SHAPE_LABELS[dataset.shape]}${share} · ${formatCount(dataset.values.length)} ${dataset.members}`;
}

function Thumbnail({ population }: { population: Population }): ReactNode {
  const { scale } = useLayout();
  const shared = {
    name: 'thumbnail',
    summary: 'Histogram',
    size: { width: 60 * scale, height: 36 * scale },
    margins: NO_MARGINS,
  };
  return (
    <View aria-hidden>
      {population.kind === 'mean' ? (
        <Plot {...shared} x={population.binSpan} y={[0, Math.max(...population.counts)]}>
          <Bars bins={population.bins} heights={population.counts} tone="blue" />
        </Plot>
      ) : (
        <Plot {...shared} y={[0, Math.max(population.mean, 1 - population.mean)]}>
          <Boxes boxes={[[0.1, 0, 0.46, 1 - population.mean]]} tone="outline" />
          <Boxes boxes={[[0.54, 0, 0.9, population.mean]]} tone="blue" />
        </Plot>
      )}
    </View>
  );
}

export function PopulationList({
  current,
  onChoose,
}: {
  current: Population;
  onChoose(choice: PopulationChoice): void;
}): ReactNode {
  const choices: PopulationChoice[] = datasetsOf(current.kind).map(({ id }) => ({ datasetId: id, p: null }));
  const own: PopulationChoice[] =
    current.kind === 'prop' ? [{ datasetId: null, p: fitToRange(current.mean, PROPORTION) }] : [];
  return (
    <ScrollView>
      {[...own, ...choices].map((choice) => {
        const population = populationFor(choice);
        const { dataset } = population;
        const isCurrent = dataset === current.dataset;
        return (
          <ListRow
            key={choice.datasetId}
            testID={`choice-population-${choice.datasetId ?? 'custom'}`}
            title={nameOf(population)}
            detail={describeShape(population) + (dataset ? `\n${dataset.source} · ${dataset.licence}` : '')}
            leading={<Thumbnail population={population} />}
            trailing={
              <Icon
                name={isCurrent ? 'checkmark-circle' : 'ellipse-outline'}
                tone={isCurrent ? 'accentText' : 'outline'}
              />
            }
            onPress={() => onChoose(choice)}
          />
        );
      })}
    </ScrollView>
  );
}
