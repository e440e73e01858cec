import { useState } from 'react';
import { getPreviewKey } from '../services/previewService';
import { useServices } from './useAppState';
import { useLatestResult } from './useLatestResult';

export const THUMBNAIL_SIDE = 320;
export const PICTURE_SIDE = 768;

/**
 * Returns `{ image, isStale, error }` for a preview request. `image` is `{ key, uri }`: null at
 * first, and the previous image (with `isStale` set) while a new request loads.
 */
export function usePreview(request) {
  const { previews } = useServices();
  const key = getPreviewKey(request);
  const [image, setImage] = useState(null);
  const isStale = image?.key !== key;
  const cachedUri = isStale ? previews.getCachedPreviewUri(request) : undefined;
  if (cachedUri) {
    setImage({ key, uri: cachedUri });
  }
  const { error } = useLatestResult(isStale ? key : null, async () =>
    setImage({ key, uri: await previews.loadPreviewUri(request) }),
  );
  return { image, isStale, error };
}
