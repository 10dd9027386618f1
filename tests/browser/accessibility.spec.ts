import { AxeBuilder } from '@axe-core/playwright';

import format1 from '../fixtures/storedFormat1.json';
import { expect, test } from '../support/browserApp';

const STORED = { ...format1, settings: {} };
// A screen is checked on opening, and again after each group of taps.
const TOURS = {
  '/': [],
  '/saved': [['action-rename'], ['action-cancel', 'action-delete']],
  '/settings': [['action-reset-guesses']],
  '/means': [
    ['action-population'],
    ['action-cancel', 'action-draw-10', 'action-n-up'],
    ['action-confirm', 'action-save', 'action-confirm'],
  ],
  '/proportions': [['action-presets'], ['choice-preset-rare-event', 'action-draw-10', 'action-answer']],
  '/correlation': [['action-offer', 'action-next-point'], ['action-load']],
  '/regression': [['action-offer', 'choice-view-yours'], ['choice-view-residuals']],
  '/guess': [['action-submit']],
  '/guess/history': [],
  '/coverage': [['choice-kind-prop', 'action-simulate-100', 'action-older'], ['choice-view-running']],
  '/power': [['choice-kind-prop', 'action-simulate'], ['choice-view-by-n']],
};

async function expectAccessible(page) {
  await page.waitForFunction(
    () =>
      !document.querySelector(':active') &&
      document.getAnimations().every(({ playState }) => playState === 'finished'),
  );
  const { violations } = await new AxeBuilder({ page })
    .withTags(['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'])
    .analyze();
  expect(
    violations.map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 200)} ${nodes[0].failureSummary}`),
  ).toEqual([]);
  const small = await page
    .locator('button, input, [role=switch], [role=radio], [role=tab]')
    .filter({ visible: true })
    .evaluateAll((controls) =>
      controls
        .filter(({ offsetWidth, offsetHeight }) => Math.min(offsetWidth, offsetHeight) < 44)
        .map(({ ariaLabel }) => ariaLabel),
    );
  expect(small).toEqual([]);
}

for (const colorScheme of ['light', 'dark']) {
  for (const [path, tour] of Object.entries(TOURS)) {
    test(`${path} meets WCAG AA in the ${colorScheme} theme`, async ({ app, page }) => {
      await page.emulateMedia({ colorScheme });
      await app.open(path, STORED);
      for (const taps of [[], ...tour]) {
        for (const testID of taps) await app.get(testID).first().tap();
        await expectAccessible(page);
      }
    });
  }
}

async function tabTo(page, testID) {
  for (let presses = 0; presses < 60; presses++) {
    if (await page.evaluate((id) => document.activeElement.dataset.testid === id, testID)) return;
    await page.keyboard.press('Tab');
  }
  throw new Error(`Tab never reached ${testID}`);
}

async function keyTo(page, testID, key = 'Enter') {
  await tabTo(page, testID);
  await page.keyboard.press(key);
}

test('a simulation runs by keyboard alone, and its result is announced', async ({ app, page }) => {
  await app.open('/');
  await keyTo(page, 'action-open-means');
  await keyTo(page, 'slider-n', 'ArrowRight');
  await keyTo(page, 'toggle-overlay', 'Space');
  await keyTo(page, 'action-draw-10', 'Space');
  await expect(app.get('toggle-overlay')).toBeChecked();
  await expect(page.getByRole('status')).toContainText('10 samples of size 6');
  await expect(app.get('action-draw-10')).toBeFocused();
});

test('a sheet takes the focus on its Close button, and a tap above it closes it', async ({ app, page }) => {
  await app.open('/means');
  await keyTo(page, 'action-population');
  await expect(app.get('action-cancel')).toBeFocused();
  await page.touchscreen.tap(100, 10);
  await expect(app.get('action-cancel')).toHaveCount(0);
});

test('points are added, selected, moved and removed by keyboard alone', async ({ app, page }) => {
  const retype = async (name, text) => {
    await keyTo(page, `field-${name}`, 'ControlOrMeta+A');
    // The field selects its text on a timer, which must not fire between two of these instant keys.
    await page.evaluate(() => new Promise((resolve) => setTimeout(resolve)));
    await page.keyboard.type(text);
  };
  await app.open('/regression');
  await keyTo(page, 'action-add-point');
  await retype('x', '60');
  await keyTo(page, 'action-add-point');
  await keyTo(page, 'action-previous-point');
  await retype('y', '80');
  await tabTo(page, 'action-remove-point');
  await app.expectStats({ n: '2', slope: '3.000' });
  await page.keyboard.press('Enter');
  await app.expectStats({ n: '1' });
});
