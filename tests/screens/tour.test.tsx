import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { LESSONS } from '@/config/lessons';
import { MODULES } from '@/config/modules';

import { launch, press, wait } from '../support/nativeApp';

const TAPS = {
  cltMean: ['action-draw-10', 'toggle-zoom'],
  cltProp: ['action-draw-10', 'toggle-zoom'],
  correlation: ['action-next-point', 'toggle-residuals'],
  regression: ['action-next-point', 'choice-view-residuals', 'choice-view-yours'],
  coverage: ['action-simulate-10', 'action-older', 'choice-view-running'],
  errors: ['action-simulate', 'choice-view-by-value', 'choice-view-by-n'],
};

test.each(Object.keys(LESSONS))('every lesson and view of %s renders without a warning', async (module) => {
  const logs = ['error', 'warn'].map((level) => jest.spyOn(console, level));
  await launch(MODULES[module].path);
  for (const { id, answer } of LESSONS[module]) {
    await press('action-presets', `choice-preset-${id}`, 'action-answer', ...TAPS[module]);
    expect(screen.getByTestId('lesson-answer')).toHaveTextContent(answer);
    await wait(400);
  }
  for (const log of logs) expect(log).not.toHaveBeenCalled();
});

test('a screen reader meets each tab as a control', async () => {
  await launch();
  await press('tab-settings');
  const role = Platform.OS === 'ios' ? 'button' : 'tab';
  expect(screen.getByRole(role, { name: 'Settings', selected: true })).toBeTruthy();
  expect(screen.getByRole(role, { name: 'Home', selected: false })).toBeTruthy();
});
