import { buildCapture } from '../__tests__/support/captureBuilder';
import { setUpPreview } from './support/previewPage';
import { doubleTap, waitForPaint } from './support/touch';
import {
  analyzeCapture,
  chooseOption,
  fillField,
  getControl,
  importFile,
  pressButton,
  waitForContactSheet,
} from './support/userActions';

const preview = setUpPreview();

beforeAll(() => preview.page.clock.install());

beforeEach(async () => {
  await importFile(preview.page, buildCapture());
  await analyzeCapture(preview.page);
});

test('a double tap on Compare does not reach the keep toggle that replaces it', async () => {
  const { page } = preview;
  await doubleTap(page, getControl(page, 'button', 'Compare'));
  await pressButton(page, 'Back');
  await waitForContactSheet(page);
  expect(await page.getByText('Manual').count()).toBe(0);
});

test('a double tap on Save and rescore leaves its confirmation open', async () => {
  const { page } = preview;
  await pressButton(page, 'Settings');
  await fillField(page, 'Keep percent', 50);
  await doubleTap(page, getControl(page, 'button', 'Save and rescore'));
  await waitForPaint(page);
  expect(await getControl(page, 'button', 'Rescore').isVisible()).toBe(true);
});

test('a double tap under Kept only drops one frame', async () => {
  const { page } = preview;
  await chooseOption(page, 'Kept only');
  await doubleTap(page, page.getByRole('checkbox').first());
  await chooseOption(page, 'All');
  await page.getByText('Manual').first().waitFor();
  expect(await page.getByText('Manual').count()).toBe(1);
});
