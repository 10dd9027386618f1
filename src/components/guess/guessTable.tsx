import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Txt } from '@/components/ui/Txt';
import { shownError } from '@/models/guess';
import type { GuessRecord } from '@/services/records';
import { useDecimals } from '@/stores/settings';
import { useLayout } from '@/theme/layout';
import { formatDate, formatFixed } from '@/utils/format';

export function useRowHeight(): number {
  return Math.round(2.8 * useLayout().plotFont);
}

function Row({ cells, isHeader }: { cells: string[]; isHeader?: boolean }): ReactNode {
  const height = useRowHeight();
  return (
    <View
      testID={isHeader ? undefined : 'guess-record'}
      className="flex-row items-center border-b border-surface"
      style={{ height }}
    >
      {cells.map((cell, index) => (
        <Txt
          key={index}
          size={12.5}
          tone={isHeader || index === 0 ? 'muted' : 'text'}
          tight
          numberOfLines={1}
          style={index === 0 ? { flex: 1.7 } : { flex: 1, textAlign: 'right' }}
        >
          {cell}
        </Txt>
      ))}
    </View>
  );
}

export function HeaderRow({ title }: { title: string }): ReactNode {
  return <Row isHeader cells={[title, 'Guess', 'True r', 'Error']} />;
}

export function RecordRow({ record: { at, guess, trueR } }: { record: GuessRecord }): ReactNode {
  const decimals = useDecimals();
  return (
    <Row
      cells={[
        formatDate(at),
        formatFixed(guess, 2),
        formatFixed(trueR, decimals),
        formatFixed(shownError(trueR, guess, decimals), decimals),
      ]}
    />
  );
}
