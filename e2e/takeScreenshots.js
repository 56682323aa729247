// Renders the scenes in e2e/scenes/ to screenshots/, from a running preview.
// An argument selects the scenes whose "<file>/<scene>" name contains it.
const fs = require('node:fs');
const path = require('node:path');
const {launchBrowser, openApp} = require('./support/browser');

const OUTPUT_DIRECTORY = 'screenshots';
const SCENE_DIRECTORY = path.join(__dirname, 'scenes');
const LAYOUT_DELAY_MS = 250;
const PHONES = [
  {width: 320, height: 568, insets: {top: 20, bottom: 0}},
  {width: 390, height: 844, insets: {top: 47, bottom: 34}},
];

const emulatePhone = async (page, session, {width, height, insets}) => {
  await session.send('Emulation.setSafeAreaInsetsOverride', {insets});
  await page.setViewportSize({width, height});
};

/** Saves the current state as `<name>-<width>-<theme>.png` for each variant. */
const captureVariants = async (page, session, name) => {
  for (const phone of PHONES) {
    await emulatePhone(page, session, phone);
    for (const colorScheme of ['dark', 'light']) {
      await page.emulateMedia({colorScheme});
      await page.waitForTimeout(LAYOUT_DELAY_MS);
      const fileName = `${name}-${phone.width}-${colorScheme}.png`;
      await page.screenshot({path: path.join(OUTPUT_DIRECTORY, fileName)});
    }
  }
};

const listScenes = () =>
  fs.readdirSync(SCENE_DIRECTORY).flatMap((fileName) => {
    const flow = path.basename(fileName, '.js');
    return Object.entries(require(path.join(SCENE_DIRECTORY, fileName))).map(
      ([sceneName, play]) => ({flow, name: `${flow}/${sceneName}`, play}),
    );
  });

const renderScene = async (browser, {flow, name, play}) => {
  const {width, height} = PHONES.at(-1);
  const page = await openApp(browser, {viewport: {width, height}});
  const session = await page.context().newCDPSession(page);
  page.on('pageerror', (error) => {
    console.error(`${name}: ${error.stack}`);
    process.exitCode = 1;
  });
  try {
    await play(page, (state) =>
      captureVariants(page, session, `${flow}-${state}`),
    );
    console.log(name);
  } catch (error) {
    console.error(`${name} failed: ${error.message}`);
    await page.screenshot({path: `${OUTPUT_DIRECTORY}/${flow}-failure.png`});
    process.exitCode = 1;
  }
  await page.close();
};

const takeScreenshots = async (nameFilter = '') => {
  const browser = await launchBrowser();
  for (const scene of listScenes()) {
    if (scene.name.includes(nameFilter)) {
      await renderScene(browser, scene);
    }
  }
  await browser.close();
};

takeScreenshots(process.argv[2]);
