import type { ReactNode } from 'react';
import { FlatList, View } from 'react-native';

import { XAxis, YAxis } from '@/components/plot/axes';
import { Legend } from '@/components/plot/Legend';
import { Dots, StraightLine } from '@/components/plot/marks';
import { SquarePlot } from '@/components/plot/SquarePlot';
import { Figures } from '@/components/shell/Figures';
import { PlotCard } from '@/components/shell/PlotCard';
import { Measured, type Size } from '@/components/ui/Measured';
import { averageError } from '@/models/guess';
import type { GuessRecord } from '@/services/records';
import { useDecimals } from '@/stores/settings';
import { useLayout } from '@/theme/layout';
import { formatCount, formatCountOf, formatFixed } from '@/utils/format';

import { HeaderRow, RecordRow, useRowHeight } from './guessTable';
import { R_TICKS } from './RevealScale';

const RECENT = 10;
const PERFECT = { slope: 1, intercept: 0 };

function HistoryPlot({ records, size }: { records: GuessRecord[]; size: Size }): ReactNode {
  return (
    <SquarePlot
      name="history"
      summary={`${formatCountOf(records.length, 'guess', 'guesses')} plotted against the true r. Perfect guesses lie on the diagonal.`}
      size={size}
      x={[-1, 1]}
      y={[-1, 1]}
    >
      <YAxis ticks={R_TICKS} />
      <XAxis ticks={R_TICKS} />
      <Dots
        points={records.map(({ trueR, guess }) => ({ x: trueR, y: guess }))}
        tone="purple"
        diameter={records.length > 1000 ? 2 : records.length > 100 ? 5 : 8}
      />
      <StraightLine line={PERFECT} tone="teal" width={1.5} dashed />
    </SquarePlot>
  );
}

export function GuessHistory({ records }: { records: GuessRecord[] }): ReactNode {
  const decimals = useDecimals();
  const { arrangement, gutter, controlsWidth } = useLayout();
  const isPortrait = arrangement === 'portrait';
  const rowHeight = useRowHeight();
  const averageOf = (some: GuessRecord[]): string => formatFixed(averageError(some, decimals), decimals);
  return (
    <View
      className={`flex-1 ${isPortrait ? '' : 'flex-row'}`}
      style={{ paddingHorizontal: gutter, paddingBottom: 8, gap: gutter }}
    >
      <View className="gap-1.5" style={{ flex: 1.3 }}>
        <Figures
          figures={[
            { name: 'count', label: 'Guesses', value: formatCount(records.length) },
            { name: 'average-error', label: 'Average error', value: averageOf(records), tone: 'purpleText' },
            {
              name: 'recent-error',
              label: `Over the last ${Math.min(RECENT, records.length)}`,
              value: averageOf(records.slice(-RECENT)),
              tone: 'yellowText',
            },
          ]}
        />
        <PlotCard>
          <Measured>{(size) => <HistoryPlot records={records} size={size} />}</Measured>
          <Legend
            entries={[
              { label: 'Guess (up) by true r (across)', tone: 'purple', swatch: 'dot' },
              { label: 'Perfect', tone: 'teal', swatch: 'line' },
            ]}
          />
        </PlotCard>
      </View>
      <View
        style={
          isPortrait ? { flex: 1 } : { width: controlsWidth, paddingTop: arrangement === 'short' ? 40 : 0 }
        }
      >
        <HeaderRow title="Date" />
        <FlatList
          tabIndex={0}
          data={[...records].reverse()}
          windowSize={5}
          getItemLayout={(_, index) => ({ length: rowHeight, offset: rowHeight * index, index })}
          renderItem={({ item }) => <RecordRow record={item} />}
        />
      </View>
    </View>
  );
}
