import { test as base, expect } from '@playwright/test';

/** Drives the web build as a person with a touchscreen would. */
async function driveApp(page) {
  const cdp = await page.context().newCDPSession(page);
  // Playwright's touchscreen only taps, so holds and drags go through the DevTools protocol.
  const touch = (type, point) =>
    cdp.send('Input.dispatchTouchEvent', { type, touchPoints: point ? [point] : [] });
  const get = (testID) => page.getByTestId(testID);

  const app = {
    get,
    async open(path, stored = {}) {
      await page.addInitScript((values) => {
        for (const [key, value] of Object.entries(values))
          localStorage[key] ??= typeof value === 'string' ? value : JSON.stringify(value);
      }, stored);
      await page.goto(path);
      await page.getByRole('main').waitFor();
    },
    async tap(...testIDs) {
      for (const testID of testIDs) await get(testID).tap();
    },
    async type(name, text) {
      await get(`field-${name}`).fill(String(text));
      await page.keyboard.press('Enter');
    },
    async expectStats(stats) {
      for (const [name, text] of Object.entries(stats)) await expect(get(`stat-${name}`)).toHaveText(text);
    },
    number: async (name) =>
      Number((await get(`stat-${name}`).innerText()).replace('−', '-').replace(/[,%]/g, '')),
    stored: (key) => page.evaluate((name) => JSON.parse(localStorage.getItem(name)), key),

    /** The place that lies a share of the way across and down an element. */
    async within(testID, across, down = 0.5) {
      const { x, y, width, height } = await get(testID).boundingBox();
      return { x: x + width * across, y: y + height * down };
    },
    async onCanvas(x, y, [dx, dy] = [0, 0]) {
      const at = await app.within('plot-scatter', x / 100, 1 - y / 100);
      return { x: at.x + dx, y: at.y + dy };
    },
    async tapCanvas(x, y, offset) {
      const at = await app.onCanvas(x, y, offset);
      await page.touchscreen.tap(at.x, at.y);
    },
    down: (at) => touch('touchStart', at),
    async move(from, to, steps = 6) {
      for (let step = 1; step <= steps; step++) {
        await touch('touchMove', {
          x: from.x + ((to.x - from.x) * step) / steps,
          y: from.y + ((to.y - from.y) * step) / steps,
        });
      }
    },
    up: () => touch('touchEnd'),
    async drag(from, to) {
      await app.down(from);
      await app.move(from, to);
      // The finger comes to rest first, or the browser would spend the next tap on stopping a fling.
      await page.waitForTimeout(150);
      await app.up();
    },
  };
  return app;
}

/** Every test also fails on an uncaught error, or on any request that leaves the app's origin. */
export const test = base.extend({
  app: async ({ page, baseURL }, provide) => {
    const faults = [];
    page.on('pageerror', (error) => faults.push(error.message));
    page.on(
      'request',
      (request) =>
        /^(data|blob):/.test(request.url()) ||
        request.url().startsWith(`${baseURL}/`) ||
        faults.push(request.url()),
    );
    await provide(await driveApp(page));
    expect(faults).toEqual([]);
  },
});

export { expect };
