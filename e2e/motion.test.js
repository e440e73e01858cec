import { buildCapture } from '../__tests__/support/captureBuilder';
import { setUpPreview } from './support/previewPage';
import {
  analyzeCapture,
  fillRegion,
  getControl,
  importFile,
  pressButton,
} from './support/userActions';

const preview = setUpPreview({ reducedMotion: 'no-preference' });

function waitForFrameWidth(page, minWidth, maxWidth) {
  return page.waitForFunction(
    range => {
      const image = document.querySelector(
        '[aria-label="Region editor"] [data-testid=frame-image]',
      );
      const width = image?.getBoundingClientRect().width;
      return width >= range.minWidth && width <= range.maxWidth && width;
    },
    { minWidth, maxWidth },
  );
}

test('a preset zooms the editor out to the whole frame', async () => {
  const { page } = preview;
  await importFile(page, buildCapture({ width: 400, height: 400, frameCount: 2 }));
  await analyzeCapture(page);
  await pressButton(page, 'Settings');
  await fillRegion(page, { x: 190, y: 190, w: 20, h: 20 });
  await pressButton(page, 'Zoom to region');
  await waitForFrameWidth(page, 5000, 10000);
  await pressButton(page, 'Center');
  const editor = await getControl(page, 'img', 'Region editor').boundingBox();
  const frameWidth = await (await waitForFrameWidth(page, 0, editor.width)).jsonValue();
  expect(frameWidth).toBeLessThanOrEqual(editor.width);
});
