import { useEffect, type ReactNode } from 'react';
import { useStore } from 'zustand';

import { GuessButtons, GuessControls } from '@/components/guess/GuessControls';
import { GuessHistory } from '@/components/guess/GuessHistory';
import { GuessCard, GuessFigures } from '@/components/guess/GuessStage';
import { ScreenHeader } from '@/components/shell/ScreenHeader';
import { SimulationFrame } from '@/components/shell/SimulationFrame';
import { useRoutes } from '@/components/shell/useRoutes';
import { IconButton } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { guessStore, loadGuesses } from '@/stores/guess';
import { useLayout } from '@/theme/layout';

export function GuessScreen(): ReactNode {
  const { open } = useRoutes();
  useEffect(loadGuesses, []);
  return (
    <SimulationFrame
      title="Guess r"
      headerActions={
        <IconButton
          name="history"
          label="Guess History"
          icon="time-outline"
          onPress={() => open('guessHistory')}
        />
      }
      controls={<GuessControls />}
      runButtons={<GuessButtons />}
    >
      <GuessFigures />
      <GuessCard />
    </SimulationFrame>
  );
}

export function GuessHistoryScreen(): ReactNode {
  const history = useStore(guessStore, (state) => state.history);
  const { open } = useRoutes();
  const { arrangement } = useLayout();
  useEffect(loadGuesses, []);
  return (
    <>
      <ScreenHeader title="Guess History" overlaid={arrangement === 'short' && history.length > 0} />
      {history.length > 0 ? (
        <GuessHistory records={history} />
      ) : (
        <EmptyState
          icon="locate-outline"
          title="No guesses yet"
          advice="Each guess that you submit is listed here."
          action={{ name: 'open-guess', label: 'Play Guess r', onPress: () => open('guess') }}
        />
      )}
    </>
  );
}
