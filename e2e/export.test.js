import { PNG } from 'pngjs';
import { buildCapture } from '../__tests__/support/captureBuilder';
import { readZip } from '../__tests__/support/exportHarness';
import { setUpPreview } from './support/previewPage';
import {
  analyzeCapture,
  importFile,
  openSample,
  pressButton,
  shareFile,
} from './support/userActions';

const preview = setUpPreview({ purchase: 'locked', deviceScaleFactor: 3 });

async function buyAndBuildExport() {
  await pressButton(preview.page, 'Export');
  await pressButton(preview.page, 'Build export');
  await pressButton(preview.page, /^Unlock ·/);
}

test('a newcomer goes from the sample, through the purchase, to a ZIP of its best frames', async () => {
  await openSample(preview.page);
  await buyAndBuildExport();
  const { fileName, bytes } = await shareFile(preview.page, 'Share ZIP');
  expect(fileName).toBe('Synthetic Moon.zip');
  expect((await readZip(bytes)).get('Selected.ser')).toHaveLength(178 + 18 * (256 * 256 * 2 + 8));
});

test('contact.png shows the six best frames, in rank order and unstretched', async () => {
  // Detail rises with the frame index, and a flat center identifies each frame.
  const getPixel = ({ x, y, frameIndex }) => (y < 8 ? (x % 2) * frameIndex : 10 * frameIndex);
  await importFile(preview.page, buildCapture({ width: 40, height: 40, frameCount: 20, getPixel }));
  await analyzeCapture(preview.page);
  await buyAndBuildExport();
  const { width, height, data } = PNG.sync.read(
    (await shareFile(preview.page, 'Share contact.png')).bytes,
  );
  const cellLevels = [180, 480].flatMap(y => [150, 450, 750].map(x => data[4 * (y * width + x)]));
  expect({ width, height }).toEqual({ width: 900, height: 600 });
  expect(cellLevels).toEqual([190, 180, 170, 160, 150, 140]);
});
