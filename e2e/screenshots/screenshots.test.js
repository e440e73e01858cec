import { join } from 'node:path';
import { findControlProblems } from '../support/audit';
import { launchBrowser, openPreview } from '../support/browser';
import { TOURS } from './tours';

const OUTPUT_DIRECTORY = join(__dirname, '../../screenshots');
/** Long enough for previews to load and for the region guidance to settle. */
const SETTLE_DURATION = 700;

const PHONE_INSETS = { top: 47, bottom: 34 };
const TABLET_INSETS = { top: 24, bottom: 20 };
const DEVICES = {
  '390x844': { width: 390, height: 844, insets: PHONE_INSETS },
  '390x844-large-text': { width: 390, height: 844, insets: PHONE_INSETS, fontScale: 1.5 },
  '320x568': { width: 320, height: 568, insets: { top: 20 } },
  '844x390': { width: 844, height: 390, insets: { left: 47, right: 47, bottom: 21 } },
  '820x1180': { width: 820, height: 1180, insets: TABLET_INSETS },
  '1180x820': { width: 1180, height: 820, insets: TABLET_INSETS },
};

let browser;
beforeAll(async () => {
  browser = await launchBrowser();
});
afterAll(() => browser.close());

const cases = Object.keys(DEVICES).flatMap(deviceName =>
  Object.keys(TOURS).map(tourName => [deviceName, tourName]),
);

test.concurrent.each(cases)(
  '%s %s: every control is named and 44 pt, and the console is clean',
  async (deviceName, tourName) => {
    const { runTour, purchase, expectedErrors = [] } = TOURS[tourName];
    const { page, consoleProblems } = await openPreview(browser, {
      ...DEVICES[deviceName],
      purchase,
      deviceScaleFactor: 2,
    });
    const controlProblems = [];
    let screenshotCount = 0;
    await runTour(page, async stateName => {
      await page.waitForTimeout(SETTLE_DURATION);
      const fileName = `${tourName}-${String(++screenshotCount).padStart(2, '0')}-${stateName}.png`;
      await page.screenshot({ path: join(OUTPUT_DIRECTORY, deviceName, fileName) });
      controlProblems.push(...(await findControlProblems(page)));
    });
    await page.close();
    const isExpected = message => expectedErrors.some(error => message.includes(error));
    expect(controlProblems).toEqual([]);
    expect(consoleProblems.filter(message => !isExpected(message))).toEqual([]);
  },
);
