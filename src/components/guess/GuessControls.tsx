import { useDeferredValue, type ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { RunButtons } from '@/components/shell/RunButtons';
import { Button } from '@/components/ui/Button';
import { NumberControl } from '@/components/ui/NumberControl';
import { SteadyView } from '@/components/ui/SteadyView';
import { Txt } from '@/components/ui/Txt';
import { judgeGuess } from '@/models/guess';
import { CORRELATION } from '@/models/parameters';
import { guessStore, nextPuzzle, saveGuesses, setGuess, submitGuess } from '@/stores/guess';
import { formatCountOf } from '@/utils/format';
import { linearTrack } from '@/utils/sliderTrack';

import { HeaderRow, RecordRow } from './guessTable';
import { RevealScale } from './RevealScale';

const RECENT = 3;
const TRACK = linearTrack(CORRELATION.min, CORRELATION.max, 10 ** -CORRELATION.decimals);

function RecentGuesses(): ReactNode {
  // The new row can wait a frame for the reveal.
  const history = useDeferredValue(useStore(guessStore, (state) => state.history));
  if (history.length === 0) return null;
  return (
    <View>
      <HeaderRow title="Latest" />
      {history
        .slice(-RECENT)
        .reverse()
        .map((record, place) => (
          // Changing a row's text costs less than mounting a row.
          <RecordRow key={place} record={record} />
        ))}
    </View>
  );
}

/** The question and its answer swap at every tap, so both stay mounted. */
function Side({ isShown, children }: { isShown: boolean; children: ReactNode }): ReactNode {
  return <SteadyView style={{ display: isShown ? 'flex' : 'none', gap: 8 }}>{children}</SteadyView>;
}

export function GuessControls(): ReactNode {
  const { answer, guess, isRevealed, unsaved, hasFailedToSave } = useStore(guessStore);
  return (
    <>
      {isRevealed && (
        <Txt testID="note-comment" variant="strong" size={15} centred>
          {judgeGuess(answer.trueR, answer.guess)}
        </Txt>
      )}
      <Side isShown={isRevealed}>
        <RevealScale {...answer} />
      </Side>
      <Side isShown={!isRevealed}>
        <Txt variant="heading">How strong is the correlation?</Txt>
        <NumberControl
          name="guess"
          label="Your guess for r"
          symbol="r"
          range={CORRELATION}
          track={TRACK}
          value={guess}
          onSlide={setGuess}
          onChange={setGuess}
        />
        <Txt variant="caption">
          −1 is a perfect downhill line, 0 is no straight-line trend, and 1 is a perfect uphill line.
        </Txt>
      </Side>
      {hasFailedToSave && (
        <Button
          name="retry"
          label={`Save ${formatCountOf(unsaved.length, 'guess', 'guesses')} again`}
          look="quiet"
          onPress={saveGuesses}
        />
      )}
      <RecentGuesses />
    </>
  );
}

export function GuessButtons(): ReactNode {
  const isRevealed = useStore(guessStore, (state) => state.isRevealed);
  return (
    <RunButtons
      buttons={[
        // There is one submit for each plot, so it is not spent on a guess that was mistyped.
        {
          name: 'submit',
          label: 'Submit',
          look: isRevealed ? 'quiet' : 'primary',
          disabled: isRevealed,
          onPress: (typingAccepted) => typingAccepted && submitGuess(),
        },
        {
          name: 'next',
          label: 'Next',
          look: isRevealed ? 'primary' : 'quiet',
          disabled: !isRevealed,
          onPress: nextPuzzle,
        },
      ]}
    />
  );
}
