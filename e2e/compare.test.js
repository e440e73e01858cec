import { buildCapture } from '../__tests__/support/captureBuilder';
import { setUpPreview } from './support/previewPage';
import { dragFinger, getCenter, pinchFingers, waitForPaint } from './support/touch';
import { analyzeCapture, getControl, importFile, pressButton } from './support/userActions';

const preview = setUpPreview();

const getPane = name => getControl(preview.page, 'img', name);

/** Returns the frame's position and width relative to its pane, in whole points. */
async function getFramePlacement(paneName) {
  await waitForPaint(preview.page);
  const pane = await getPane(paneName).boundingBox();
  const frame = await getPane(paneName).getByTestId('frame-image').last().boundingBox();
  const [x, y, width] = [frame.x - pane.x, frame.y - pane.y, frame.width].map(Math.round);
  return { x, y, width };
}

const getPaneCenter = async name => getCenter(await getPane(name).boundingBox());

beforeEach(async () => {
  await importFile(preview.page, buildCapture({ width: 200, height: 150 }));
  await analyzeCapture(preview.page);
  await pressButton(preview.page, 'Compare');
});

test('a pinch on the chosen frame zooms both panes alike', async () => {
  const initial = await getFramePlacement('Best frame');
  await pinchFingers(preview.page, await getPaneCenter('Chosen frame'), 80, 320);
  const best = await getFramePlacement('Best frame');
  expect(best.width).toBeGreaterThan(initial.width * 1.5);
  expect(await getFramePlacement('Chosen frame')).toEqual(best);
});

test('a drag on the best frame pans both panes alike', async () => {
  const initial = await getFramePlacement('Chosen frame');
  await dragFinger(preview.page, await getPaneCenter('Best frame'), -80, 0);
  const chosen = await getFramePlacement('Chosen frame');
  expect(chosen.x).toBeLessThan(initial.x - 40);
  expect(await getFramePlacement('Best frame')).toEqual(chosen);
});

test('a double tap shows the whole frame in both panes', async () => {
  const { x, y } = await getPaneCenter('Chosen frame');
  await getFramePlacement('Chosen frame');
  await preview.page.mouse.dblclick(x, y);
  const paneWidth = Math.round((await getPane('Best frame').boundingBox()).width);
  expect(await getFramePlacement('Best frame')).toMatchObject({ x: 0, width: paneWidth });
});

test('stepping to the next frame keeps the zoom', async () => {
  await pinchFingers(preview.page, await getPaneCenter('Chosen frame'), 80, 200);
  const zoomed = await getFramePlacement('Chosen frame');
  await pressButton(preview.page, 'Next frame');
  await preview.page.getByText('Rank 3 of 14').waitFor();
  expect(await getFramePlacement('Chosen frame')).toEqual(zoomed);
});

test('resizing the window keeps the zoom', async () => {
  await pinchFingers(preview.page, await getPaneCenter('Chosen frame'), 80, 200);
  const zoomed = await getFramePlacement('Chosen frame');
  await preview.page.setViewportSize({ width: 844, height: 390 });
  await preview.page.getByText('Both move together').waitFor({ state: 'detached' });
  expect((await getFramePlacement('Chosen frame')).width).toBe(zoomed.width);
});
