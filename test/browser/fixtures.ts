import { test as baseTest, expect } from '@playwright/test';
import { TODAY } from '../unit/records';
import { AppDriver } from './AppDriver';

export { expect };

export const test = baseTest.extend({
  /** The browser's clock starts here and keeps running. `null` uses the real time. */
  startTime: [`${TODAY}T18:00:00+09:00`, { option: true }],
  /** Matches the browser's own reports of requests that a test makes fail on purpose. */
  expectedConsoleError: [null, { option: true }],

  /** Attaches a driver to a page. Any console error or warning on it fails the test. */
  async attachDriver({ startTime, expectedConsoleError }, provide) {
    const messages = [];
    await provide(async (page) => {
      page.on('pageerror', (error) => messages.push(error.stack));
      page.on('console', (message) => {
        const isProblem = ['error', 'warning'].includes(message.type());
        if (isProblem && !expectedConsoleError?.test(message.text())) messages.push(message.text());
      });
      if (startTime) await page.clock.install({ time: startTime });
      return new AppDriver(page);
    });
    expect(messages).toEqual([]);
  },

  async app({ page, attachDriver }, provide) {
    await provide(await attachDriver(page));
  },

  async secondApp({ browser, attachDriver }, provide) {
    const context = await browser.newContext();
    await provide(await attachDriver(await context.newPage()));
    await context.close();
  },
});
