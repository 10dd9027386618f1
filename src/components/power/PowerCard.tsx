import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { Legend, type LegendEntry } from '@/components/plot/Legend';
import { headingHeight, PlotHeading } from '@/components/plot/PlotHeading';
import { PlotCard } from '@/components/shell/PlotCard';
import { Measured, type Size } from '@/components/ui/Measured';
import { SteadyView } from '@/components/ui/SteadyView';
import { Txt } from '@/components/ui/Txt';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import { ViewTabs } from '@/components/ui/ViewTabs';
import { PREDICT_FIRST } from '@/config/lessons';
import { PARAMETER_SYMBOLS } from '@/models/parameters';
import { TARGET_POWER } from '@/models/power';
import { describeNeededN, describeResult } from '@/models/powerView';
import { chanceRange } from '@/stats/binomial';
import { useAwaitsPrediction } from '@/stores/lessons';
import { powerStore, toggleArea, type Area } from '@/stores/power';
import { useDecimals } from '@/stores/settings';
import { useLayout } from '@/theme/layout';
import type { Hue } from '@/theme/palette';
import { formatCount, formatFixed } from '@/utils/format';

import { Distributions } from './Distributions';
import { PowerCurve } from './PowerCurve';

const VIEWS = [
  { value: 'distributions', label: 'Distributions', brief: 'Distributions' },
  { value: 'by-value', label: 'Power by true value', brief: 'By true value' },
  { value: 'by-n', label: 'Power by n', brief: 'Power by n' },
] as const;

const AREAS: { area: Area; hue: Hue; name: string; meaning: string }[] = [
  { area: 'alpha', hue: 'red', name: 'α · Type I', meaning: 'Type I: a false alarm' },
  { area: 'beta', hue: 'yellow', name: 'β · Type II', meaning: 'Type II: a missed effect' },
  { area: 'power', hue: 'purple', name: 'Power', meaning: 'Power: effect found' },
];

function Heading({ title, width }: { title: string; width: number }): ReactNode {
  const neededN = useStore(powerStore, ({ analysis }) => describeNeededN(analysis));
  return <PlotHeading title={title} width={width} detail={useAwaitsPrediction('errors') ? '' : neededN} />;
}

function CurrentView({ size: { width, height } }: { size: Size }): ReactNode {
  const view = useStore(powerStore, (state) => state.view);
  const kind = useStore(powerStore, ({ analysis }) => analysis.params.kind);
  const { plotFont, isCompact } = useLayout();
  const size = { width, height: height - headingHeight(plotFont) };
  const statistic =
    kind === 'mean' ? (isCompact ? 'x̄' : 'the sample mean') : isCompact ? 'p̂' : 'the sample proportion';
  const titles = {
    distributions: `Where ${statistic} can land`,
    'by-value': `Power by true ${PARAMETER_SYMBOLS[kind]}`,
    'by-n': 'Power by n',
  };
  return (
    <>
      <Heading title={titles[view]} width={width} />
      {view === 'distributions' ? (
        <Distributions size={size} />
      ) : (
        <PowerCurve size={size} by={view === 'by-n' ? 'n' : 'value'} />
      )}
    </>
  );
}

function Tally(): ReactNode {
  const { total, rejected } = useStore(powerStore, ({ tally }) => tally);
  const exactRate = useStore(powerStore, ({ analysis, tally }) => (tally.total > 0 ? analysis.exactRate : 0));
  const size = useLayout().isCompact ? 11.5 : 13;
  const [low, high] = total > 0 ? chanceRange(total, exactRate).map((rate) => formatCount(rate * total)) : [];
  const outcome =
    total > 0
      ? `: ${formatCount(rejected)} rejected · usually ${low === high ? low : `${low} to ${high}`}`
      : ' so far';
  useAnnouncement(total > 0 ? `${formatCount(total)} tests${outcome}` : undefined);
  return (
    <Txt testID="test-tally" variant="caption" size={size} centred tight style={{ marginTop: 4 }}>
      <Txt testID="stat-count" variant="caption" size={size} tight>
        {formatCount(total)}
      </Txt>
      {` tests${outcome}`}
    </Txt>
  );
}

function Sentence(): ReactNode {
  const decimals = useDecimals();
  const { isCompact, plotFont } = useLayout();
  const sentence = useStore(powerStore, ({ analysis }) => describeResult(analysis, decimals));
  const isPredicting = useAwaitsPrediction('errors');
  // Room for the longest sentence, so that the plot holds still during a drag.
  const hasCaveat = useStore(powerStore, ({ analysis }) => analysis.params.kind === 'prop');
  return (
    <SteadyView
      className="justify-center"
      style={{ minHeight: (isCompact || hasCaveat ? 3 : 2.2) * plotFont }}
    >
      <Txt testID="note-result" size={isCompact ? 12 : 14} centred tight>
        {isPredicting ? PREDICT_FIRST : sentence}
      </Txt>
    </SteadyView>
  );
}

function PowerLegend(): ReactNode {
  const view = useStore(powerStore, (state) => state.view);
  const shown = useStore(powerStore, (state) => state.shown);
  const isNullTrue = useStore(powerStore, ({ analysis }) => analysis.situation === 'null-true');
  const { isCompact, arrangement } = useLayout();
  const entries: LegendEntry[] =
    view === 'distributions'
      ? AREAS.filter(({ area }) => area === 'alpha' || !isNullTrue).map(({ area, hue, name, meaning }) => ({
          label: isCompact ? name : meaning,
          tone: hue,
          toggle: { name: area, isOn: shown[area], onPress: () => toggleArea(area) },
        }))
      : [
          { label: 'This test', tone: 'yellow', swatch: 'dot' },
          { label: `Power ${formatFixed(TARGET_POWER, 2)}`, tone: 'teal', swatch: 'line' },
          { label: 'α', tone: 'red', swatch: 'line' },
        ];
  return <Legend upright={arrangement === 'short'} entries={entries} />;
}

export function PowerCard(): ReactNode {
  const view = useStore(powerStore, (state) => state.view);
  const { isCompact } = useLayout();
  const options = VIEWS.map(({ value, label, brief }) => ({ value, label: isCompact ? brief : label }));
  return (
    <PlotCard
      sideWidth={100}
      foot={
        <SteadyView>
          <PowerLegend />
          <ViewTabs
            name="view"
            label="View"
            options={options}
            value={view}
            onChange={(next) => powerStore.setState({ view: next })}
          />
        </SteadyView>
      }
    >
      <Measured>{(size) => <CurrentView size={size} />}</Measured>
      <Tally />
      <Sentence />
    </PlotCard>
  );
}
