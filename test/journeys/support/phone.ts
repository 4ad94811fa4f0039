import { once } from 'node:events';
import { expect } from '@playwright/test';

const SCREENSHOT_DIRECTORY = process.env.SCREENSHOT_DIR;
const ANIMATION_SETTLE_MS = 900;
const MAP_IDLE_TIMEOUT_MS = 6000;

/** Drives the app in `page` as a user does. Locators skip the stack's hidden screens. */
export function createPhone(page, backend) {
  const selectVisible = locator => locator.filter({ visible: true });
  const getByText = (text, options?) => selectVisible(page.getByText(text, options));
  const getByLabel = (label, options?) => selectVisible(page.getByLabel(label, options));
  const getByRole = (role, options?) => selectVisible(page.getByRole(role, options));
  const pressButton = name => getByRole('button', { name, exact: true }).click();

  return {
    page,
    getByText,
    getByLabel,
    getByRole,
    pressButton,
    async signIn(email) {
      const nextMail = once(backend.mailCatcher.events, 'mail');
      await getByRole('textbox', { name: 'E-mail address' }).fill(email);
      await pressButton('Send code');
      const [{ code }] = await nextMail;
      await getByRole('textbox', { name: 'One-time code' }).fill(code);
    },
    getDeviceState: () => page.evaluate(() => window.preview.device.getState()),
    setDeviceState: patch => page.evaluate(state => window.preview.device.setState(state), patch),
    /** Does nothing unless SCREENSHOT_DIR is set. */
    async saveScreenshot(name) {
      if (!SCREENSHOT_DIRECTORY) {
        return;
      }
      await page.waitForTimeout(ANIMATION_SETTLE_MS);
      // A map that follows a moving vehicle never becomes idle.
      await expect(selectVisible(page.locator('[data-map-busy]')))
        .toHaveCount(0, { timeout: MAP_IDLE_TIMEOUT_MS })
        .catch(() => undefined);
      await page.screenshot({ path: `${SCREENSHOT_DIRECTORY}/${name}.png` });
    },
  };
}
