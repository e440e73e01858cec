import { getFullRegion } from '../../src/core/region/region';
import { PREVIEW_CACHE_BYTES, getPreviewKey } from '../../src/services/previewService';
import { createIndices } from '../../src/utils/math';
import { buildCapture } from '../support/captureBuilder';
import { decodeBmpDataUri } from '../support/decodeBmp';
import { launchServices } from '../support/serviceHarness';

let app;
beforeEach(async () => {
  app = await launchServices();
});

/** Returns a request for frame 0. A pixel's value is 100 × frameIndex + 10 × y + x. */
async function createRequest(captureOptions = { width: 10, height: 10, frameCount: 2 }) {
  const getPixel = ({ x, y, frameIndex }) => 100 * frameIndex + 10 * y + x;
  const reviewId = await app.importBytes(buildCapture({ getPixel, ...captureOptions }));
  const source = app.getSource(reviewId);
  return { source, byteOrder: null, frameIndex: 0, region: getFullRegion(source), maxSide: 2048 };
}

test('a preview shows the region of the frame, scaled to maxSide', async () => {
  const region = { x: 2, y: 1, w: 8, h: 8 };
  const request = { ...(await createRequest()), frameIndex: 1, region, maxSide: 2 };
  expect(decodeBmpDataUri(await app.previews.loadPreviewUri(request))).toEqual([
    [134, 138],
    [174, 178],
  ]);
});

test('concurrent and later requests for one image share one read', async () => {
  const request = await createRequest();
  const readBase64 = jest.spyOn(app.fileStore, 'readBase64');
  await Promise.all([request, { ...request }].map(app.previews.loadPreviewUri));
  await app.previews.loadPreviewUri(request);
  expect(readBase64).toHaveBeenCalledTimes(1);
});

test.each([
  { frameIndex: 1 },
  { byteOrder: 'big' },
  { maxSide: 5 },
  { region: { x: 1, y: 0, w: 9, h: 10 } },
  { source: { id: 'other' } },
])('a request with %j has its own cache key', async changes => {
  const request = await createRequest();
  expect(getPreviewKey({ ...request, ...changes })).not.toBe(getPreviewKey(request));
});

test('a failed preview is read again on the next request', async () => {
  const request = await createRequest();
  app.fileStore.maxReadLength = 1;
  await expect(app.previews.loadPreviewUri(request)).rejects.toThrow('shortRead');
  app.fileStore.maxReadLength = Infinity;
  expect(decodeBmpDataUri(await app.previews.loadPreviewUri(request))).toHaveLength(10);
});

test('the cache evicts the oldest images to stay within its byte bound', async () => {
  const request = await createRequest({ width: 1024, height: 1024, frameCount: 1 });
  const requests = createIndices(26).map(x => ({
    ...request,
    region: { x, y: 0, w: 990, h: 1024 },
  }));
  for (const nextRequest of requests) {
    await app.previews.loadPreviewUri(nextRequest);
  }
  const sizes = requests.map(cached => app.previews.getCachedPreviewUri(cached)?.length ?? 0);
  expect([sizes[0] > 0, sizes.at(-1) > 0]).toEqual([false, true]);
  expect(sizes.reduce((sum, size) => sum + size)).toBeLessThanOrEqual(PREVIEW_CACHE_BYTES);
});
