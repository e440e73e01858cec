import { Buffer } from 'buffer';

/** DocumentPicker that returns `nextDocument` once, and otherwise behaves as a cancelled picker. */
export class FakeDocumentPicker {
  /** `{ name, bytes, sizeBytes }`; sizeBytes defaults to the length of bytes and may be null. */
  nextDocument = null;
  copyCount = 0;
  hasTemporaryCopies = false;

  constructor(fileStore) {
    this.fileStore = fileStore;
  }

  async pickDocument() {
    const pickedDocument = this.nextDocument;
    this.nextDocument = null;
    this.hasTemporaryCopies = pickedDocument !== null;
    return pickedDocument && { sizeBytes: pickedDocument.bytes.length, ...pickedDocument };
  }

  async copyDocument({ bytes }, destinationPath) {
    this.copyCount += 1;
    await this.fileStore.writeBase64(destinationPath, Buffer.from(bytes).toString('base64'));
  }

  async removeTemporaryCopies() {
    this.hasTemporaryCopies = false;
  }
}
