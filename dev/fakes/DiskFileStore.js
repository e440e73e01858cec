import { Buffer } from 'node:buffer';
import { createHash } from 'node:crypto';
import fs from 'node:fs';
import { join } from 'node:path';
import { waitForNextTask } from './waitForNextTask';

const HASH_CHUNK_SIZE = 256 * 1024;

/** FileStore over a directory, for Node. Like the phone's, it opens the file on every call. */
export class DiskFileStore {
  /** The total that readBase64 has returned. */
  readByteCount = 0;
  /** Reused, so that the store's own garbage does not count as the app's memory. */
  readBuffer = Buffer.alloc(0);

  constructor({ rootDirectory, fontDirectory }) {
    this.rootDirectory = rootDirectory;
    this.fontDirectory = fontDirectory;
  }

  async makeDirectory(path) {
    fs.mkdirSync(await this.startOperation(path), { recursive: true });
  }

  async listDirectory(path) {
    return fs.readdirSync(await this.startOperation(path));
  }

  async exists(path) {
    return fs.existsSync(await this.startOperation(path));
  }

  async getFileSize(path) {
    return fs.statSync(await this.startOperation(path)).size;
  }

  async readBase64(path, position, length) {
    const descriptor = fs.openSync(await this.startOperation(path));
    try {
      if (this.readBuffer.length < length) {
        this.readBuffer = Buffer.alloc(length);
      }
      const byteCount = fs.readSync(descriptor, this.readBuffer, 0, length, position);
      this.readByteCount += byteCount;
      return this.readBuffer.toString('base64', 0, byteCount);
    } finally {
      fs.closeSync(descriptor);
    }
  }

  async writeBase64(path, base64) {
    fs.writeFileSync(await this.startOperation(path), base64, 'base64');
  }

  async appendBase64(path, base64) {
    fs.appendFileSync(await this.startOperation(path), base64, 'base64');
  }

  async remove(path) {
    await fs.promises.rm(this.resolvePath(path), { recursive: true, force: true });
  }

  /** Reads through one buffer, because the phone's native hash uses no JavaScript memory. */
  async hashFile(path) {
    const hash = createHash('sha256');
    const buffer = Buffer.alloc(HASH_CHUNK_SIZE);
    const file = await fs.promises.open(this.resolvePath(path));
    try {
      let bytesRead;
      do {
        ({ bytesRead } = await file.read(buffer));
        hash.update(buffer.subarray(0, bytesRead));
      } while (bytesRead > 0);
      return hash.digest('hex');
    } finally {
      await file.close();
    }
  }

  async getFreeBytes() {
    const { bavail, bsize } = fs.statfsSync(await this.startOperation(''));
    return bavail * bsize;
  }

  readFontBase64(fileName) {
    return fs.promises.readFile(join(this.fontDirectory, fileName), 'base64');
  }

  /** Not part of FileStore: returns the absolute path. */
  resolvePath(path) {
    return join(this.rootDirectory, path);
  }

  async startOperation(path) {
    await waitForNextTask();
    return this.resolvePath(path);
  }
}
