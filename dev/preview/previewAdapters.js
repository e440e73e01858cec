import { Buffer } from 'buffer';
import { viewCapturer } from '../../src/platform/viewCapturer';
import { FakeEntitlements } from '../fakes/FakeEntitlements';
import { FakeSharer } from '../fakes/FakeSharer';
import { MemoryFileStore } from '../fakes/MemoryFileStore';
import { MemoryKeyValueStore } from '../fakes/MemoryKeyValueStore';
import { BrowserDocumentPicker } from './BrowserDocumentPicker';
import { createBrowserPdfViewer } from './BrowserPdfViewer';

const FONT_URLS = import.meta.glob('../../assets/fonts/*.ttf', {
  query: '?url',
  import: 'default',
  eager: true,
});

async function loadFontBase64(fileName) {
  const response = await fetch(FONT_URLS[`../../assets/fonts/${fileName}`]);
  return Buffer.from(await response.arrayBuffer()).toString('base64');
}

function downloadFile({ fileName, mimeType, bytes }) {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([bytes], { type: mimeType }));
  link.download = fileName;
  link.click();
  URL.revokeObjectURL(link.href);
}

export function createPreviewAdapters(purchaseScenario) {
  const fileStore = new MemoryFileStore({ loadFontBase64 });
  return {
    fileStore,
    keyValueStore: new MemoryKeyValueStore(),
    documentPicker: new BrowserDocumentPicker(fileStore),
    sharer: new FakeSharer(fileStore, downloadFile),
    entitlements: new FakeEntitlements(purchaseScenario),
    viewCapturer,
    PdfViewer: createBrowserPdfViewer(fileStore),
  };
}
