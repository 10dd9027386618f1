import uuid from 'react-native-uuid';
import { createStore } from 'zustand/vanilla';

import { makePuzzle, type Puzzle } from '@/models/guess';
import { deviceStorage, reportReadFailure, reportWriteFailure } from '@/services/deviceStorage';
import type { GuessRecord } from '@/services/records';
import { systemRandom } from '@/stats/random';

interface GuessState {
  puzzle: Puzzle;
  guess: number;
  isRevealed: boolean;
  /** The latest guess to be submitted. It outlasts its round, so that Next does not redraw the scale that it hides. */
  answer: { guess: number; trueR: number };
  /** Oldest first, the unsaved ones included. */
  history: GuessRecord[];
  /** Kept in memory until a write succeeds. */
  unsaved: GuessRecord[];
  hasFailedToSave: boolean;
}

const newRound = (): Pick<GuessState, 'puzzle' | 'guess' | 'isRevealed'> => ({
  puzzle: makePuzzle(systemRandom),
  guess: 0,
  isRevealed: false,
});

export const guessStore = createStore<GuessState>(() => ({
  ...newRound(),
  answer: { guess: 0, trueR: 0 },
  history: [],
  unsaved: [],
  hasFailedToSave: false,
}));
const { getState, setState } = guessStore;

function receive(stored: GuessRecord[]): void {
  const unsaved = getState().unsaved.filter(({ id }) => !stored.some((each) => each.id === id));
  setState({
    history: [...stored, ...unsaved],
    unsaved,
    hasFailedToSave: getState().hasFailedToSave && unsaved.length > 0,
  });
}

export function loadGuesses(): void {
  deviceStorage.guesses.list().then(receive, () => reportReadFailure('guesses'));
}

export function saveGuesses(): void {
  deviceStorage.guesses.add(getState().unsaved).then(receive, (error) => {
    setState({ hasFailedToSave: true });
    reportWriteFailure(error);
  });
}

export function setGuess(guess: number): void {
  if (!getState().isRevealed) setState({ guess });
}

export function submitGuess(): void {
  const { puzzle, guess, isRevealed, history, unsaved } = getState();
  if (isRevealed) return;
  const answer = { trueR: puzzle.r, guess };
  const record = {
    id: uuid.v4(),
    ...answer,
    absError: Math.abs(puzzle.r - guess),
    pointCount: puzzle.points.length,
    at: new Date().toISOString(),
  };
  setState({ isRevealed: true, answer, history: [...history, record], unsaved: [...unsaved, record] });
  // Writing a long history takes a moment, so the reveal is painted first.
  requestAnimationFrame(() => setTimeout(saveGuesses));
}

export function nextPuzzle(): void {
  setState(newRound());
}

export async function clearGuesses(): Promise<void> {
  await deviceStorage.guesses.clear();
  setState({ history: [], unsaved: [], hasFailedToSave: false });
}
