import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { Dots, StraightLine } from '@/components/plot/marks';
import { pointDiameter, SquarePlot } from '@/components/plot/SquarePlot';
import { CanvasGrid } from '@/components/shell/CanvasGrid';
import { Figures } from '@/components/shell/Figures';
import { PlotCard } from '@/components/shell/PlotCard';
import { Measured, type Size } from '@/components/ui/Measured';
import { averageError, judgeGuess, shownError } from '@/models/guess';
import { CANVAS } from '@/models/scatter';
import { guessStore } from '@/stores/guess';
import { useDecimals } from '@/stores/settings';
import { formatCount, formatFixed, MISSING } from '@/utils/format';

export function GuessFigures(): ReactNode {
  const { puzzle, guess, isRevealed, history } = useStore(guessStore);
  const decimals = useDecimals();
  const revealed = (value: number): string => (isRevealed ? formatFixed(value, decimals) : MISSING);
  return (
    <Figures
      figures={[
        { name: 'guess', label: 'Your guess', value: formatFixed(guess, 2), tone: 'yellowText' },
        { name: 'r', label: 'True r', value: revealed(puzzle.r), tone: 'tealText' },
        { name: 'error', label: 'Error', value: revealed(shownError(puzzle.r, guess, decimals)) },
        {
          name: 'average-error',
          label: history.length > 1 ? `Average of ${formatCount(history.length)}` : 'Average error',
          value: formatFixed(averageError(history, decimals), decimals),
          tone: 'purpleText',
        },
      ]}
    />
  );
}

function PuzzlePlot({ size }: { size: Size }): ReactNode {
  const { points, r, line } = useStore(guessStore, ({ puzzle }) => puzzle);
  const submitted = useStore(guessStore, ({ isRevealed, guess }) => (isRevealed ? guess : undefined));
  const decimals = useDecimals();
  // A listener gets what the eye would: how the points fall about the centre, but not r itself.
  const agreeing = points.filter(({ x, y }) => x > 50 === y > 50).length;
  const verdict =
    submitted === undefined
      ? `${agreeing} lie in the upper right or lower left quarter.`
      : `r = ${formatFixed(r, decimals)}. ${judgeGuess(r, submitted)}`;
  return (
    <SquarePlot
      name="scatter"
      summary={`Scatterplot of ${points.length} points. ${verdict}`}
      announces
      size={size}
      x={CANVAS}
      y={CANVAS}
    >
      <CanvasGrid />
      <Dots
        testID="mark-points"
        points={points}
        tone="purple"
        diameter={0.85 * pointDiameter(size, points.length)}
      />
      {submitted !== undefined && line && (
        <StraightLine testID="mark-line" line={line} tone="teal" width={3} />
      )}
    </SquarePlot>
  );
}

export function GuessCard(): ReactNode {
  return (
    <PlotCard>
      <Measured>{(size) => <PuzzlePlot size={size} />}</Measured>
    </PlotCard>
  );
}
