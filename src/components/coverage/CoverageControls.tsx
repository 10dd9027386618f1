import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import {
  KindControl,
  ProportionControl,
  SampleSizeControl,
  sigmaField,
} from '@/components/shell/parameterControls';
import { RunButtons } from '@/components/shell/RunButtons';
import { IconButton } from '@/components/ui/Button';
import { Note } from '@/components/ui/Note';
import { FieldRow } from '@/components/ui/NumberFields';
import { Segmented } from '@/components/ui/Segmented';
import { Txt } from '@/components/ui/Txt';
import { failedConditions } from '@/models/conditions';
import { LEVELS } from '@/models/coverage';
import { MEAN } from '@/models/parameters';
import {
  changeCoverage,
  coverageStore,
  inspectInterval,
  resetCoverage,
  simulateCoverage,
} from '@/stores/coverage';
import { useLayout } from '@/theme/layout';
import { formatCount } from '@/utils/format';

const BATCHES = [1, 10, 100];
const LEVEL_OPTIONS = LEVELS.map((value) => ({ value, id: String(value * 100), label: `${value * 100}%` }));
const setN = (n: number): void => changeCoverage({ n });
const setP = (p: number): void => changeCoverage({ p });

/** Steps through the stack without touching it. */
function Inspector(): ReactNode {
  const isEmpty = useStore(coverageStore, ({ run }) => run.total === 0);
  const step = (by: number): void => inspectInterval((coverageStore.getState().inspected ?? -by) + by);
  return (
    <View className="flex-row items-center gap-1.5">
      <Txt style={{ flex: 1 }}>Inspect an interval</Txt>
      <IconButton
        name="newer"
        label="Inspect a newer interval"
        icon="chevron-up"
        filled
        disabled={isEmpty}
        onPress={() => step(-1)}
      />
      <IconButton
        name="older"
        label="Inspect an older interval"
        icon="chevron-down"
        filled
        disabled={isEmpty}
        onPress={() => step(1)}
      />
    </View>
  );
}

export function CoverageControls(): ReactNode {
  const { kind, mu, sigma, p, n } = useStore(coverageStore, ({ run }) => run.setup);
  const level = useStore(coverageStore, (state) => state.level);
  const { isCompact } = useLayout();
  return (
    <>
      {!isCompact && <Txt>Confidence level</Txt>}
      <Segmented
        name="level"
        label="Confidence level"
        options={LEVEL_OPTIONS}
        value={level}
        onChange={(next) => coverageStore.setState({ level: next })}
      />
      <SampleSizeControl value={n} onSlide={setN} onChange={setN} />
      <KindControl value={kind} onChange={(next) => changeCoverage({ kind: next })} />
      {kind === 'mean' ? (
        <FieldRow
          title="Population"
          fields={[
            {
              name: 'mu',
              label: 'True mean μ',
              symbol: 'μ',
              range: MEAN,
              value: mu,
              onChange: (next) => changeCoverage({ mu: next }),
            },
            sigmaField(sigma, (next) => changeCoverage({ sigma: next })),
          ]}
        />
      ) : (
        <ProportionControl value={p} onSlide={setP} onChange={setP} />
      )}
      <Inspector />
    </>
  );
}

export function CoverageNotes(): ReactNode {
  const { kind, n, p } = useStore(coverageStore, ({ run }) => run.setup);
  const zeroWidth = useStore(coverageStore, ({ run }) => run.zeroWidth);
  const failed = kind === 'prop' && failedConditions(n, p);
  return (
    <>
      {failed && <Note name="conditions">{`${failed}: coverage may be off`}</Note>}
      {zeroWidth > 0 && (
        <Note name="zero-width">{`${formatCount(zeroWidth)} of zero width: when p̂ is 0 or 1, its SE is 0. They count as misses.`}</Note>
      )}
    </>
  );
}

export function CoverageButtons(): ReactNode {
  return (
    <RunButtons
      verb="Simulate"
      buttons={[
        ...BATCHES.map((size) => ({
          name: `simulate-${size}`,
          label: `Simulate ${size}`,
          onPress: () => simulateCoverage(size),
        })),
        { name: 'reset', label: 'Reset', look: 'quiet', onPress: () => resetCoverage() },
      ]}
    />
  );
}
