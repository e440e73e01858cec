import { LRUCache } from 'lru-cache';
import pLimit from 'p-limit';
import { MIB } from '../constants/limits';
import { encodeBmpDataUri } from '../core/imaging/bmp';
import { computePreviewSize, createPreviewRowConverter } from '../core/imaging/preview';
import { getPixelFormat } from '../core/review/review';
import { computeSampleOffsets } from '../core/ser/pixels';
import { readRegionRows } from './captureReader';

/** Holds the four 2048×2048 frames that Compare uses (5.4 MiB each) and several pages. */
export const PREVIEW_CACHE_BYTES = 32 * MIB;

/** A page requests 12 images at once; rendering them in turn lets touches through in between. */
const RENDER_CONCURRENCY = 2;

// A request is `{ source, byteOrder, frameIndex, region, maxSide }`.

export function getPreviewKey({ source, byteOrder, frameIndex, region, maxSide }) {
  const { width, height } = computePreviewSize(region, maxSide);
  const { x, y, w, h } = region;
  return [source.id, byteOrder, frameIndex, x, y, w, h, width, height].join();
}

export function createPreviewService(fileStore) {
  const cachedUris = new LRUCache({
    maxSize: PREVIEW_CACHE_BYTES,
    sizeCalculation: uri => uri.length,
  });
  const pendingUris = new Map();
  const enqueue = pLimit(RENDER_CONCURRENCY);

  /** Returns the gray image `{ width, height, rows }`, unstretched. */
  async function readGrayImage(request) {
    const { source, frameIndex, region, maxSide } = request;
    const { width, height } = computePreviewSize(region, maxSide);
    const rows = await readRegionRows(fileStore, source, {
      frameIndex,
      region,
      rowOffsets: computeSampleOffsets(region.h, height),
      convertRow: createPreviewRowConverter(getPixelFormat(source, request), region.w, width),
    });
    return { width, height, rows };
  }

  async function renderUri(request, key) {
    try {
      const uri = encodeBmpDataUri(await readGrayImage(request));
      cachedUris.set(key, uri);
      return uri;
    } finally {
      pendingUris.delete(key);
    }
  }

  /** Returns a data URI for <Image>. Concurrent requests for one image share one read. */
  async function loadPreviewUri(request) {
    const key = getPreviewKey(request);
    if (!cachedUris.has(key) && !pendingUris.has(key)) {
      pendingUris.set(key, enqueue(renderUri, request, key));
    }
    return cachedUris.get(key) ?? pendingUris.get(key);
  }

  return {
    readGrayImage,
    loadPreviewUri,
    getCachedPreviewUri: request => cachedUris.get(getPreviewKey(request)),
  };
}
