/** Sharer that records each shared file as `{ fileName, mimeType, bytes }`. */
export class FakeSharer {
  sharedFiles = [];

  constructor(fileStore, onShare = () => {}) {
    this.fileStore = fileStore;
    this.onShare = onShare;
  }

  async shareFile({ path, mimeType }) {
    const fileName = path.split('/').pop();
    const sharedFile = { fileName, mimeType, bytes: this.fileStore.getBytes(path) };
    this.sharedFiles.push(sharedFile);
    this.onShare(sharedFile);
  }
}
