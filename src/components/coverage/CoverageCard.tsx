import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { Legend } from '@/components/plot/Legend';
import { PlotCard } from '@/components/shell/PlotCard';
import { useStory } from '@/components/shell/useStory';
import { Measured } from '@/components/ui/Measured';
import { SteadyView } from '@/components/ui/SteadyView';
import { Txt } from '@/components/ui/Txt';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import { ViewTabs } from '@/components/ui/ViewTabs';
import { PREDICT_FIRST } from '@/config/lessons';
import { SHOWN_INTERVALS } from '@/models/coverage';
import { coverageStore } from '@/stores/coverage';
import { useAwaitsPrediction } from '@/stores/lessons';
import { useDecimals } from '@/stores/settings';
import { useLayout } from '@/theme/layout';

import { IntervalStack } from './IntervalStack';
import { STORY_MS } from './intervalStory';
import { RunningCoverage } from './RunningCoverage';
import { describeInterval, describeMethod } from './wording';

const VIEWS = [
  { value: 'intervals', label: `Last ${SHOWN_INTERVALS} intervals` },
  { value: 'running', label: 'Running coverage' },
] as const;

/** The working of the chosen interval, or of a lone new one, and otherwise what the method promises. */
function Caption(): ReactNode {
  const { run, level, inspected } = useStore(coverageStore);
  const decimals = useDecimals();
  const { plotFont, isCompact } = useLayout();
  const estimate = run.recent[inspected ?? (run.lastBatch === 1 ? 0 : -1)];
  const isGrowing = useStory(run, STORY_MS) > 0 && inspected === undefined;
  const [formula, verdict] = estimate ? describeInterval(run, estimate, level, decimals) : [];
  // The verdict waits for the bar, in a line that is kept for it.
  const working = formula && `${formula}\n${isGrowing ? '…' : verdict}`;
  const caption =
    working ??
    `${describeMethod(run.setup, level, decimals)}${run.total > 0 ? ' Tap a bar for its working.' : ''}`;
  const isPredicting = useAwaitsPrediction('coverage');
  useAnnouncement(inspected === undefined ? undefined : working);
  return (
    <SteadyView className="justify-center" style={{ minHeight: (isCompact ? 3.1 : 3.5) * plotFont }}>
      <Txt
        testID="interval-caption"
        size={isCompact ? 12 : 14}
        tone={working ? 'text' : 'muted'}
        centred
        tight
      >
        {isPredicting ? PREDICT_FIRST : caption}
      </Txt>
    </SteadyView>
  );
}

export function CoverageCard(): ReactNode {
  const view = useStore(coverageStore, (state) => state.view);
  return (
    <PlotCard
      sideWidth={88}
      foot={
        <ViewTabs
          name="view"
          label="View"
          options={VIEWS}
          value={view}
          onChange={(next) => coverageStore.setState({ view: next })}
        />
      }
    >
      <Measured>
        {(size) => (view === 'intervals' ? <IntervalStack size={size} /> : <RunningCoverage size={size} />)}
      </Measured>
      {view === 'intervals' ? (
        <Caption />
      ) : (
        <Legend
          lines={2}
          entries={[
            { label: 'Captured, by number of intervals', tone: 'purple', swatch: 'line' },
            { label: 'Long run, with 95% chance band', tone: 'teal' },
            { label: 'Nominal', tone: 'text', swatch: 'dash' },
          ]}
        />
      )}
    </PlotCard>
  );
}
