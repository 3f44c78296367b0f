const path = require('node:path');
const { expect, test: baseTest } = require('@playwright/test');
const { listInaccessibleControls, scaleText } = require('./pageScripts');

const OUTPUT_DIRECTORY = path.join(__dirname, '../../screenshots');
const COLOR_SCHEME_DELAY_MS = 100;
const LAYOUT_DELAY_MS = 250;
const LARGE_PHONE = { width: 390, height: 844, insets: { top: 47, bottom: 34 } };
const SMALL_PHONE = { width: 320, height: 568, insets: { top: 20, bottom: 0 } };
const VARIANTS = [
  { name: '320-dark', phone: SMALL_PHONE, colorScheme: 'dark' },
  { name: '320-light', phone: SMALL_PHONE, colorScheme: 'light' },
  { name: '390-dark', phone: LARGE_PHONE, colorScheme: 'dark' },
  { name: '390-light', phone: LARGE_PHONE, colorScheme: 'light' },
  { name: '390-large-text', phone: LARGE_PHONE, colorScheme: 'light', textScale: 2 },
];

function createDriver(page, devTools) {
  const findVisible = (locator) => locator.filter({ visible: true }).last();
  const findText = (text) => findVisible(page.getByText(text));
  const findField = (label) => findVisible(page.getByLabel(label, { exact: true }));

  async function applyVariant({ phone: { width, height, insets }, colorScheme, textScale = 1 }) {
    // Chromium drops the change event if a resize makes the page read the media query first.
    await page.emulateMedia({ colorScheme });
    await page.waitForTimeout(COLOR_SCHEME_DELAY_MS);
    await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets });
    await page.setViewportSize({ width, height });
    if (textScale !== 1) await page.evaluate(scaleText, textScale);
    await page.waitForTimeout(LAYOUT_DELAY_MS);
  }

  const app = {
    page,
    tapControl: (name, role = 'button') =>
      findVisible(page.getByRole(role, { name, exact: typeof name === 'string' })).click(),
    tapText: (text) => findText(text).click(),
    tapFirstText: (text) => page.getByText(text).filter({ visible: true }).first().click(),
    openTab: (name) => app.tapControl(new RegExp(`^${name}`), 'tab'),
    fillField: (label, text) => findField(label).fill(text),
    waitForText: (text) => expect(findText(text)).toBeVisible(),

    /** Calls a method of dev/devController.js. */
    callController: (methodName, ...args) =>
      page.evaluate(
        ([name, values]) => globalThis.devController[name](...values),
        [methodName, args],
      ),

    /** Makes the sample source leave every request unanswered, until the next `setFault`. */
    stallRequests: () => app.callController('setFault', 'stall'),

    async openPage() {
      await applyVariant(VARIANTS[3]);
      await page.goto('/');
      await app.waitForText('Dev menu');
      await app.callController('hideBar');
    },

    async completeOnboarding() {
      await app.openPage();
      await app.tapControl('Continue');
      await page.waitForFunction(() =>
        Object.keys(localStorage).some((key) => key.endsWith('/snapshot')),
      );
    },

    async typeBarcode(code) {
      await app.tapControl('Type code');
      await app.fillField('Barcode digits', code);
      await app.tapControl('Check for recalls');
    },

    /** Waits for `text`, and saves the screen in each variant with that text in view. */
    async captureScreen(name, text) {
      await app.waitForText(text);
      for (const variant of VARIANTS) {
        await applyVariant(variant);
        await findText(text).scrollIntoViewIfNeeded();
        const imagePath = path.join(OUTPUT_DIRECTORY, variant.name, `${name}.png`);
        await page.screenshot({ path: imagePath, animations: 'disabled' });
        if (variant.textScale) await page.evaluate(scaleText, 1);
        else expect.soft(await page.evaluate(listInaccessibleControls), imagePath).toEqual([]);
      }
    },
  };
  return app;
}

/** A test whose `app` fails on a console error or a request to another host. */
const test = baseTest.extend({
  async app({ page, baseURL }, runTest) {
    const problems = [];
    page.on('console', (message) => message.type() === 'error' && problems.push(message.text()));
    page.on('pageerror', (error) => problems.push(error.message));
    await page.route(
      (url) => url.origin !== baseURL,
      (route) => {
        problems.push(`Request to ${route.request().url()}`);
        return route.abort();
      },
    );
    await runTest({ ...createDriver(page, await page.context().newCDPSession(page)), problems });
    expect(problems).toEqual([]);
  },
});

module.exports = { test };
