import { expect as playwrightExpect } from '@playwright/test';
import { test as baseTest } from 'vitest';
import { launchChromium } from '../../../dev/stack/launchChromium';
import { startJourneyBackend } from './journeyBackend';
import { createPhone } from './phone';

export { DEMO_DRIVER_EMAIL, DEMO_MANAGER_EMAIL } from '../../../dev/demoFleet/demoArea';

const ACTION_TIMEOUT_MS = 40_000;

export const expect = playwrightExpect.configure({ timeout: ACTION_TIMEOUT_MS });

/** A journey has its own backend and browser. With `hasDemoData: false` there are only roads. */
export const test = baseTest.extend({
  hasDemoData: true,
  backend: async ({ hasDemoData }, provide) => {
    const backend = await startJourneyBackend({ hasDemoData });
    await provide(backend);
    await backend.tearDown();
  },
  phone: async ({ backend, task }, provide) => {
    const browser = await launchChromium();
    const page = await browser.newPage({
      viewport: { width: 390, height: 844 },
      timezoneId: 'Pacific/Auckland',
    });
    const pageErrors = [];
    page.setDefaultTimeout(ACTION_TIMEOUT_MS);
    page.on('pageerror', error => pageErrors.push(error.stack));
    await page.goto(`${backend.previewUrl}phone.html`);

    await provide(createPhone(page, backend));

    if (task.result?.state === 'fail') {
      await page.screenshot({ path: `out/failed-journeys/${task.name.replace(/\W+/g, '-')}.png` });
    }
    await browser.close();
    expect(pageErrors).toEqual([]);
  },
});
