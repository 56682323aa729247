const {execFileSync} = require('node:child_process');
const {chromium} = require('playwright-core');
const {PREVIEW_URL} = require('../../dev/preview/settings');
const {isolateServerDocuments} = require('./serverDocuments');

const LOAD_TIMEOUT_MS = 240000;
const ACTION_TIMEOUT_MS = 30000;

const findChromium = () =>
  process.env.CHROMIUM_PATH ??
  execFileSync('which', ['chromium'], {encoding: 'utf8'}).trim();

const launchBrowser = () => chromium.launch({executablePath: findChromium()});

const waitForApp = (page) =>
  page.getByRole('tab', {name: 'Devices'}).waitFor({timeout: LOAD_TIMEOUT_MS});

// Runs in the page. The event lets init scripts change the services before the
// app's first render.
const announceServices = () =>
  Object.defineProperty(window, 'services', {
    configurable: true,
    set: (services) => {
      Object.defineProperty(window, 'services', {value: services});
      window.dispatchEvent(
        new window.CustomEvent('servicescreated', {detail: services}),
      );
    },
  });

/**
 * Opens the preview as a fresh install, with server documents of its own unless
 * `usesFirestore`. The default viewport shows the development panel; a phone's
 * does not.
 */
const openApp = async (browser, {usesFirestore, ...contextOptions} = {}) => {
  const page = await browser.newPage({
    viewport: {width: 1000, height: 900},
    timezoneId: 'Europe/Berlin',
    reducedMotion: 'reduce',
    ...contextOptions,
  });
  page.setDefaultTimeout(ACTION_TIMEOUT_MS);
  // Without its socket, Metro cannot reload the page when a file is saved.
  await page.routeWebSocket(/.*/, () => {});
  await page.addInitScript(announceServices);
  if (!usesFirestore) {
    await isolateServerDocuments(page);
  }
  await page.goto(PREVIEW_URL, {timeout: LOAD_TIMEOUT_MS});
  await waitForApp(page);
  return page;
};

const reloadApp = async (page) => {
  await page.reload({timeout: LOAD_TIMEOUT_MS});
  await waitForApp(page);
};

module.exports = {launchBrowser, openApp, reloadApp};
