const fs = require('node:fs/promises');
const {launchBrowser, openApp} = require('./support/browser');
const {loadSampleData} = require('./support/sampleData');
const {signIn} = require('./support/signIn');
const {press} = require('./support/userActions');

const DEVICE_COUNT = 60;

let browser;
let page;

const shareFile = async (formatLabel) => {
  await press(page, formatLabel, 'radio');
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    press(page, `Share ${formatLabel}`),
  ]);
  return fs.readFile(await download.path(), 'utf8');
};

beforeAll(async () => {
  browser = await launchBrowser();
  page = await openApp(browser, {locale: 'de-DE'});
  await loadSampleData(page, {
    deviceCount: DEVICE_COUNT,
    entryCount: DEVICE_COUNT,
  });
  await signIn(page);
  await press(page, 'More');
  await press(page, 'Export all devices');
});

afterAll(() => browser.close());

test('a German phone shares CSV with semicolons and decimal commas', async () => {
  const text = await shareFile('CSV');
  expect(text).toMatch(/^\uFEFFName;Serial;/);
  expect(text).toContain('Müllerstraße 1;PX-2700-00002;Verified;;52,50002;');
});

test('the report has a record for each luminaire and fits the width of A4', async () => {
  const reportPage = await browser.newPage({
    viewport: {width: 698, height: 1026},
  });
  await reportPage.setContent(await shareFile('PDF'));
  const {records, overflowPx} = await reportPage
    .locator('html')
    .evaluate((root) => ({
      records: [...root.querySelectorAll('article')].map(
        ({innerText}) => innerText,
      ),
      overflowPx: root.scrollWidth - root.clientWidth,
    }));
  expect(records.filter((text) => text.includes('PX-2700-'))).toHaveLength(
    DEVICE_COUNT,
  );
  expect(overflowPx).toBe(0);
});
