import { launchBrowser, openPreview } from './browser';

/**
 * Gives each test in the file a fresh preview, as `preview.page`, and fails a test during which the
 * page logged a warning or an error.
 */
export function setUpPreview(options) {
  const preview = {};
  let browser;
  beforeAll(async () => {
    browser = await launchBrowser();
  });
  beforeEach(async () => {
    Object.assign(preview, await openPreview(browser, options));
  });
  afterEach(async () => {
    await preview.page.close();
    expect(preview.consoleProblems).toEqual([]);
  });
  afterAll(() => browser.close());
  return preview;
}
