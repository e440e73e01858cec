import { launchBrowser, openPreview } from './browser';

/**
 * Gives each test in the file a fresh install of the app, in `preview.page`, and fails a test during
 * which the page logged a warning or an error. The page is reused, because loading it is slow.
 */
export function setUpPreview(options) {
  const preview = {};
  let browser;
  let viewportSize;
  beforeAll(async () => {
    browser = await launchBrowser();
    Object.assign(preview, await openPreview(browser, options));
    viewportSize = preview.page.viewportSize();
  });
  afterEach(async () => {
    await preview.page.setViewportSize(viewportSize);
    await preview.page.evaluate(() => window.preview.launchApp());
    expect(preview.consoleProblems.splice(0)).toEqual([]);
  });
  afterAll(() => browser.close());
  return preview;
}
