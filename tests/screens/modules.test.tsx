import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo, Modal, Platform } from 'react-native';

import { DEFAULT_PROPORTIONS } from '@/config/populations';
import { guessStore } from '@/stores/guess';
import { samplingStores } from '@/stores/sampling';
import { isDragInProgress } from '@/stores/scatterTouch';

import { launch, press, settle, stat, touchCanvas, type, wait } from '../support/nativeApp';

const HIDDEN = { includeHiddenElements: true };

// Lets the last test’s dialog fade out, which the next one would wait for on iOS.
beforeEach(() => jest.advanceTimersByTime(400));

test('CLT means draws, tells the story of one draw, and announces the result', async () => {
  await launch('means');
  await press('action-draw-1000', 'action-draw-1');
  expect(stat('count')).toHaveTextContent('1,001');
  expect(screen.getByTestId('mark-story', HIDDEN)).toBeTruthy();
  await wait(2000);
  expect(screen.queryByTestId('mark-story', HIDDEN)).toBeNull();
  expect(AccessibilityInfo.announceForAccessibilityWithOptions).toHaveBeenCalledWith(
    expect.stringContaining('1,001 samples of size 5'),
    { queue: true },
  );
});

test('the slider asks once, on release, and Cancel restores n', async () => {
  samplingStores.cltProp.getState().draw(10);
  await launch('proportions');
  const slider = screen.getByTestId('slider-n', HIDDEN);
  fireEvent(slider, 'valueChange', 0);
  expect(screen.queryByTestId('action-confirm')).toBeNull();
  fireEvent(slider, 'slidingComplete', 0);
  await press('action-cancel');
  expect(screen.getByTestId('field-n')).toHaveDisplayValue('20');
  expect(stat('count')).toHaveTextContent('10');
});

test('touching a thumb without moving it changes nothing', async () => {
  samplingStores.cltProp.getState().draw(10);
  await launch('proportions');
  fireEvent(screen.getByTestId('slider-p', HIDDEN), 'slidingComplete', 0);
  expect(screen.queryByTestId('action-confirm')).toBeNull();
});

test('two overlays raised by one tap are shown one after the other', async () => {
  samplingStores.cltMean.getState().draw(10);
  await launch('means');
  type('n', '30');
  await press('action-save');
  expect(screen.UNSAFE_getAllByType(Modal)).toHaveLength(1);
  await press('action-confirm');
  await wait(400);
  expect(screen.getByTestId('field-name')).toBeTruthy();
  expect(screen.getByTestId('field-n', HIDDEN)).toHaveDisplayValue('30');
});

test('a typed n and a step of p in one tap are both applied', async () => {
  samplingStores.cltProp.getState().load({ ...DEFAULT_PROPORTIONS, n: 20, p: 0.5 });
  samplingStores.cltProp.getState().draw(10);
  await launch('proportions');
  type('n', '80');
  await press('action-p-up', 'action-confirm');
  expect(screen.getByTestId('field-n')).toHaveDisplayValue('80');
  expect(screen.getByTestId('field-p')).toHaveDisplayValue('0.51');
});

test('a complaint does not come back with the value that it was about', async () => {
  await launch('coverage');
  type('n', 'abc');
  fireEvent(screen.getByTestId('field-n'), 'submitEditing');
  expect(screen.getByTestId('problem-n')).toBeTruthy();
  await press('action-n-up', 'action-n-down');
  expect(screen.queryByTestId('problem-n')).toBeNull();
});

test('Simulate 1 gives its verdict once the bar has grown', async () => {
  await launch('coverage');
  await press('action-simulate-1');
  expect(screen.getByTestId('interval-caption')).not.toHaveTextContent(/captures|misses/);
  await wait(1500);
  expect(screen.getByTestId('interval-caption')).toHaveTextContent(/Margin .* (captures|misses) μ/);
  await press('action-reset');
});

test('a plot squeezed flat by the keyboard still draws', async () => {
  await launch('proportions');

  fireEvent(screen.getByTestId('measured'), 'layout', {
    nativeEvent: { layout: { width: 360, height: 60 } },
  });
  fireEvent.press(screen.getByTestId('action-draw-1'));
  expect(screen.getByTestId('mark-story', HIDDEN)).toBeTruthy();
});

test('a run button or a stepper applies text that is still being typed', async () => {
  await launch('power');
  type('n', '35');
  await press('action-n-up');
  expect(stat('power')).toHaveTextContent('0.639');
  type('n', '25');
  await press('action-simulate');
  expect(stat('power')).toHaveTextContent('0.509');
  expect(stat('count')).toHaveTextContent('100');
});

test('a mean gets a keypad with a minus key', async () => {
  await launch('coverage');
  expect(screen.getByTestId('field-mu').props.keyboardType).toBe(
    Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric',
  );
  type('mu', '−4,5');
  await press('action-simulate-100', 'action-simulate-1');
  expect(screen.getByLabelText(/101 intervals: .* captured μ = −4.5/)).toBeTruthy();
});

test('points are added, dragged and saved, in a dialog that allows landscape', async () => {
  await launch('regression');
  for (const at of [10, 20, 30])
    for (const phase of ['Grant', 'End']) await touchCanvas(phase, at + 0.8, at - 0.8);
  expect(stat('r')).toHaveTextContent('1.000');

  await touchCanvas('Grant', 30, 30);
  await touchCanvas('Move', 30, 50);
  expect(isDragInProgress()).toBe(true);
  await touchCanvas('End', 30, 50);
  expect(stat('slope')).toHaveTextContent('2.000');

  await press('action-save');
  expect(screen.UNSAFE_getByType(Modal).props.supportedOrientations).toContain('landscape');
  type('name', 'Three');
  await press('action-confirm', 'action-back', 'tab-saved');
  expect(screen.getByText(/3 points/)).toBeTruthy();
});

test('a guess that cannot be saved stays on screen, and a retry stores it', async () => {
  await launch('guess');
  AsyncStorage.fails = (call) => call === 'setItem';
  type('guess', '0.5');
  await press('action-submit');
  expect(screen.getByText("Couldn't save; try again")).toBeTruthy();
  expect(stat('guess')).toHaveTextContent('0.50');
  AsyncStorage.fails = () => false;
  await press('action-retry', 'action-history');
  expect(JSON.parse(AsyncStorage.items.get('guesses'))).toEqual([expect.objectContaining({ guess: 0.5 })]);
  expect(screen.getAllByTestId('guess-record')).toHaveLength(1);
});

test('a crash is caught, with a way back to Home', async () => {
  const logged = jest.spyOn(console, 'error').mockImplementation(() => undefined);
  await launch('guess');
  const { puzzle } = guessStore.getState();
  act(() => guessStore.setState({ puzzle: null }));
  await settle();
  expect(screen.getByText('Something went wrong')).toBeTruthy();
  await press('action-home');
  expect(screen.getByText('See statistics happen')).toBeTruthy();
  act(() => guessStore.setState({ puzzle }));
  logged.mockRestore();
});
