import { documentPicker } from './documentPicker';
import { createEntitlements } from './entitlements';
import { fileStore } from './fileStore';
import { keyValueStore } from './keyValueStore';
import { PdfViewer } from './PdfViewer';
import { sharer } from './sharer';
import NativeBilling from './specs/NativeBilling';
import { viewCapturer } from './viewCapturer';

/** Returns the adapters that App needs on Android and iOS. */
export function createPlatformAdapters() {
  return {
    fileStore,
    keyValueStore,
    documentPicker,
    sharer,
    entitlements: createEntitlements(NativeBilling),
    viewCapturer,
    PdfViewer,
  };
}
