import { buildCapture } from '../__tests__/support/captureBuilder';
import { setUpPreview } from './support/previewPage';
import { dragFinger, getCenter, offsetPoint, pinchFingers, waitForPaint } from './support/touch';
import {
  analyzeCapture,
  fillRegion,
  getControl,
  importFile,
  pressButton,
  readRegion,
} from './support/userActions';

const OUTLINE_WIDTH = 2;
const START_REGION = { x: 100, y: 100, w: 200, h: 160 };

const preview = setUpPreview();

async function getOutline() {
  await waitForPaint(preview.page);
  return preview.page.getByTestId('region-outline').boundingBox();
}

/** Opens the editor on `region`, and returns its outline and the points per frame pixel. */
async function openEditor(region, side = 400) {
  const { page } = preview;
  await importFile(page, buildCapture({ width: side, height: side, frameCount: 2 }));
  await analyzeCapture(page);
  await pressButton(page, 'Settings');
  await fillRegion(page, region);
  const outline = await getOutline();
  return { page, outline, scale: (outline.width - 2 * OUTLINE_WIDTH) / region.w };
}

test('typing in the fields moves the outline', async () => {
  const { page, outline, scale } = await openEditor(START_REGION);
  await fillRegion(page, { ...START_REGION, x: 150 });
  expect((await getOutline()).x - outline.x).toBeCloseTo(50 * scale, 0);
});

test('dragging inside the region moves it', async () => {
  const { page, outline, scale } = await openEditor(START_REGION);
  await dragFinger(page, getCenter(outline), 40 * scale, -60 * scale);
  expect(await readRegion(page)).toEqual({ ...START_REGION, x: 140, y: 40 });
});

test('dragging a corner handle resizes two edges', async () => {
  const { page, outline, scale } = await openEditor(START_REGION);
  await dragFinger(page, outline, -50 * scale, 30 * scale);
  expect(await readRegion(page)).toEqual({ x: 50, y: 130, w: 250, h: 130 });
});

test('dragging a handle past the frame stops at its edge', async () => {
  const { page, outline } = await openEditor(START_REGION);
  await dragFinger(page, offsetPoint(outline, outline.width, outline.height / 2), 110, 0);
  expect(await readRegion(page)).toEqual({ ...START_REGION, w: 300 });
});

test('an 8×8 region in the corner can still be moved', async () => {
  const { page, outline, scale } = await openEditor({ x: 0, y: 0, w: 8, h: 8 });
  await dragFinger(page, getCenter(outline), 100 * scale, 50 * scale);
  expect(await readRegion(page)).toEqual({ x: 100, y: 50, w: 8, h: 8 });
});

test('a vertical drag on the picture does not scroll the screen', async () => {
  const { page, outline } = await openEditor(START_REGION);
  const editor = getControl(page, 'img', 'Region editor');
  const boxBefore = await editor.boundingBox();
  await dragFinger(page, getCenter(outline), 0, -120);
  expect(await editor.boundingBox()).toEqual(boxBefore);
});

test('a pinch zooms the picture and leaves the region alone', async () => {
  const { page, outline } = await openEditor(START_REGION);
  await pinchFingers(page, getCenter(outline), 60, 240);
  expect((await getOutline()).width).toBeGreaterThan(outline.width * 1.5);
  expect(await readRegion(page)).toEqual(START_REGION);
});

test('zoomed in, an edge moves by one pixel of a 2048×2048 frame', async () => {
  const region = { x: 1000, y: 1000, w: 8, h: 8 };
  const { page } = await openEditor(region, 2048);
  await pressButton(page, 'Zoom to region');
  const outline = await getOutline();
  await dragFinger(page, offsetPoint(outline, outline.width, outline.height / 2), 24, 0);
  expect(await readRegion(page)).toEqual({ ...region, w: 9 });
});

test('a region typed outside the zoomed view is brought into view', async () => {
  const { page } = await openEditor({ x: 300, y: 300, w: 20, h: 20 });
  await pressButton(page, 'Zoom to region');
  await fillRegion(page, { x: 0, y: 0, w: 20, h: 20 });
  const editor = await getControl(page, 'img', 'Region editor').boundingBox();
  expect((await getOutline()).x).toBeGreaterThan(editor.x);
});

test('rotating the device keeps the zoom', async () => {
  const { page } = await openEditor({ x: 200, y: 200, w: 20, h: 20 });
  await pressButton(page, 'Zoom to region');
  const zoomedWidth = (await getOutline()).width;
  await page.setViewportSize({ width: 1180, height: 820 });
  await page.waitForFunction(
    () => document.querySelector('[aria-label="Region editor"]').clientWidth > 400,
  );
  expect((await getOutline()).width).toBeCloseTo(zoomedWidth, 0);
});
