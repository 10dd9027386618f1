import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { App } from '@/app/App';

export const wait = (ms) => act(() => jest.advanceTimersByTimeAsync(ms));

/** A browser shows text wherever it is, but a phone needs it inside a Text. */
const looseText = (node) =>
  (node.children ?? []).flatMap((child) =>
    typeof child !== 'string' ? looseText(child) : node.type === 'Text' ? [] : [child],
  );

/** Jest lays nothing out, so each plot is told its size. */
export async function settle() {
  await wait(50);
  for (const view of screen.queryAllByTestId('measured')) {
    fireEvent(view, 'layout', { nativeEvent: { layout: { width: 360, height: 420 } } });
  }
  expect([screen.toJSON()].flat().flatMap(looseText)).toEqual([]);
}

export async function press(...testIDs) {
  for (const testID of testIDs) {
    fireEvent.press(screen.getByTestId(testID));
    await settle();
  }
}

export async function launch(module) {
  render(<App />);
  await screen.findByTestId('action-open-means');
  if (module) await press(`action-open-${module}`);
}

/** Types without leaving the field, as on a phone, where tapping a button does not blur it. */
export const type = (name, text) => fireEvent.changeText(screen.getByTestId(`field-${name}`), text);

export const stat = (name) => screen.getByTestId(`stat-${name}`);

/** Sends one responder event to the scatterplot, at canvas coordinates. */
export async function touchCanvas(phase, x, y) {
  const { width, marginLeft, marginTop } = screen.getByTestId('plot-scatter').props.style;
  const [locationX, locationY] = [marginLeft + (width * x) / 100, marginTop + width * (1 - y / 100)];
  const finger = { identifier: 1, locationX, locationY, pageX: locationX + 30, pageY: locationY + 120 };
  await act(
    async () =>
      void screen.getByTestId('touch-surface').props[`onResponder${phase}`]({
        nativeEvent: { ...finger, touches: phase === 'End' ? [] : [finger] },
      }),
  );
  await settle();
}
