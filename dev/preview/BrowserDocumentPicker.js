import { Buffer } from 'buffer';

const COPY_CHUNK_SIZE = 3 * 1024 * 1024;

/** DocumentPicker over a file input. */
export class BrowserDocumentPicker {
  input = null;

  constructor(fileStore) {
    this.fileStore = fileStore;
  }

  pickDocument() {
    this.input = Object.assign(document.createElement('input'), { type: 'file', hidden: true });
    document.body.append(this.input);
    return new Promise(resolve => {
      this.input.addEventListener('cancel', () => resolve(null));
      this.input.addEventListener('change', ({ target: { files } }) =>
        resolve(files.length === 0 ? null : { name: files[0].name, sizeBytes: files[0].size }),
      );
      this.input.click();
    });
  }

  async copyDocument({ sizeBytes }, destinationPath) {
    await this.fileStore.writeBase64(destinationPath, '');
    for (let offset = 0; offset < sizeBytes; offset += COPY_CHUNK_SIZE) {
      const chunk = await this.input.files[0].slice(offset, offset + COPY_CHUNK_SIZE).arrayBuffer();
      await this.fileStore.appendBase64(destinationPath, Buffer.from(chunk).toString('base64'));
    }
  }

  async removeTemporaryCopies() {
    this.input?.remove();
  }
}
