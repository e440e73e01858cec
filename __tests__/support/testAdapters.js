import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { FakeDocumentPicker } from '../../dev/fakes/FakeDocumentPicker';
import { FakeEntitlements } from '../../dev/fakes/FakeEntitlements';
import { FakeSharer } from '../../dev/fakes/FakeSharer';
import { MemoryFileStore } from '../../dev/fakes/MemoryFileStore';
import { MemoryKeyValueStore } from '../../dev/fakes/MemoryKeyValueStore';

const loadFontBase64 = fileName =>
  readFile(join(__dirname, '../../assets/fonts', fileName), 'base64');

export function createTestAdapters({ purchase = 'unlocked' } = {}) {
  const fileStore = new MemoryFileStore({ loadFontBase64 });
  return {
    fileStore,
    keyValueStore: new MemoryKeyValueStore(),
    documentPicker: new FakeDocumentPicker(fileStore),
    sharer: new FakeSharer(fileStore),
    entitlements: new FakeEntitlements(purchase),
  };
}
