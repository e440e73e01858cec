import { buildCapture } from '../__tests__/support/captureBuilder';
import { setUpPreview } from './support/previewPage';
import { dragFinger, getCenter } from './support/touch';
import { analyzeCapture, getControl, importFile, pressButton } from './support/userActions';

const preview = setUpPreview();

const getChart = () => getControl(preview.page, 'slider', 'Detail chart');

beforeEach(async () => {
  await importFile(preview.page, buildCapture({ width: 16, height: 12, frameCount: 1200 }));
  await analyzeCapture(preview.page);
});

test('all 12 cells fit a 390×844 phone above the page controls', async () => {
  const lastCell = await preview.page
    .getByRole('button', { name: /^Frame / })
    .nth(11)
    .boundingBox();
  const nextButton = await getControl(preview.page, 'button', 'Next page').boundingBox();
  expect(lastCell.y + lastCell.height).toBeLessThanOrEqual(nextButton.y);
});

test('a tap on the chart turns to the page under the finger', async () => {
  const { x, y } = getCenter(await getChart().boundingBox());
  await preview.page.touchscreen.tap(x + 1, y);
  await preview.page.getByText(/Page (?!1 )/).waitFor();
  expect(await getChart().getAttribute('aria-valuetext')).toBe('Page 51 of 100');
});

test('a drag to the end of the chart turns to the last page', async () => {
  const chart = await getChart().boundingBox();
  await dragFinger(preview.page, getCenter(chart), chart.width / 2 + 24, 0);
  await preview.page.getByText('Page 100 of 100').waitFor();
  expect(await getControl(preview.page, 'button', 'Next page').isDisabled()).toBe(true);
});

test('a long press on a card opens its menu', async () => {
  await pressButton(preview.page, 'Back');
  await getControl(preview.page, 'button', 'Open Moon').click({ delay: 800 });
  expect(await preview.page.getByRole('dialog').innerText()).toContain('Duplicate');
});

test('a tap outside a sheet closes it', async () => {
  const { page } = preview;
  await pressButton(page, 'More actions for Moon');
  await page.getByRole('dialog').waitFor();
  await page.touchscreen.tap(100, 200);
  await getChart().waitFor();
  expect(await page.getByRole('dialog').count()).toBe(0);
});
