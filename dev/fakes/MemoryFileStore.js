import { Buffer } from 'buffer';
import { waitForNextTask } from './waitForNextTask';

const DEFAULT_CAPACITY_BYTES = 8 * 1024 ** 3;
const ROOT_NAMES = ['sources', 'scores', 'exports'];
const MAX_NAME_BYTES = 255;

const getParentPath = path => path.slice(0, Math.max(0, path.lastIndexOf('/')));

function assertValidPath(path) {
  const names = path.split('/');
  if (!ROOT_NAMES.includes(names[0])) {
    throw new RangeError(`path must start with one of ${ROOT_NAMES.join(', ')}, found ${path}`);
  }
  // react-native-fs on Android parses everything before a colon as a URI scheme.
  if (path.includes(':')) {
    throw new Error(`ENOENT: path must not contain a colon, found ${path}`);
  }
  if (names.some(name => Buffer.byteLength(name) > MAX_NAME_BYTES)) {
    throw new Error(`ENAMETOOLONG: a name exceeds ${MAX_NAME_BYTES} bytes, ${path}`);
  }
}

/** FileStore in memory. It rejects every call that Android or iOS rejects. */
export class MemoryFileStore {
  /** Maps a path to its content as a binary string. */
  files = new Map();
  directories = new Set(['']);
  /** Called with `{ name, path, isWrite }` before each operation; throw to fail the operation. */
  onOperation = () => {};
  /** Set below a requested length to simulate a short read. */
  maxReadLength = Infinity;

  constructor({ capacityBytes = DEFAULT_CAPACITY_BYTES, loadFontBase64 } = {}) {
    this.capacityBytes = capacityBytes;
    this.loadFontBase64 = loadFontBase64;
  }

  async makeDirectory(path) {
    await this.startPathOperation('makeDirectory', path, true);
    for (let directory = path; directory !== ''; directory = getParentPath(directory)) {
      if (this.files.has(directory)) {
        throw new Error(`ENOTDIR: not a directory, ${directory}`);
      }
      this.directories.add(directory);
    }
  }

  async listDirectory(path) {
    await this.startPathOperation('listDirectory', path, false);
    this.assertDirectoryExists(path);
    return [...this.directories, ...this.files.keys()]
      .filter(entryPath => entryPath !== '' && getParentPath(entryPath) === path)
      .map(entryPath => entryPath.slice(path.length + 1));
  }

  async exists(path) {
    await this.startPathOperation('exists', path, false);
    return this.files.has(path) || this.directories.has(path);
  }

  async getFileSize(path) {
    await this.startPathOperation('getFileSize', path, false);
    return this.getContent(path).length;
  }

  async readBase64(path, position, length) {
    await this.startPathOperation('readBase64', path, false);
    if (length < 1) {
      throw new RangeError(`length must be at least 1, found ${length}`);
    }
    const end = position + Math.min(length, this.maxReadLength);
    return btoa(this.getContent(path).slice(position, end));
  }

  async writeBase64(path, base64) {
    await this.startPathOperation('writeBase64', path, true);
    this.assertDirectoryExists(getParentPath(path));
    if (this.directories.has(path)) {
      throw new Error(`EISDIR: is a directory, ${path}`);
    }
    this.files.set(path, '');
    this.appendContent(path, atob(base64));
  }

  async appendBase64(path, base64) {
    await this.startPathOperation('appendBase64', path, true);
    this.appendContent(path, atob(base64));
  }

  async remove(path) {
    await this.startPathOperation('remove', path, true);
    for (const entries of [this.files, this.directories]) {
      [...entries.keys()]
        .filter(entryPath => entryPath === path || entryPath.startsWith(`${path}/`))
        .forEach(entryPath => entries.delete(entryPath));
    }
  }

  async hashFile(path) {
    await this.startPathOperation('hashFile', path, false);
    return Buffer.from(await crypto.subtle.digest('SHA-256', this.getBytes(path))).toString('hex');
  }

  async getFreeBytes() {
    await this.startOperation('getFreeBytes', '', false);
    return this.countFreeBytes();
  }

  async readFontBase64(fileName) {
    await this.startOperation('readFontBase64', fileName, false);
    return this.loadFontBase64(fileName);
  }

  /** Not part of FileStore: lets tests and other fakes inspect a file. */
  getBytes(path) {
    return Buffer.from(this.getContent(path), 'latin1');
  }

  async startOperation(name, path, isWrite) {
    await waitForNextTask();
    this.onOperation({ name, path, isWrite });
  }

  async startPathOperation(name, path, isWrite) {
    await this.startOperation(name, path, isWrite);
    assertValidPath(path);
  }

  getContent(path) {
    if (!this.files.has(path)) {
      throw new Error(`ENOENT: no such file, ${path}`);
    }
    return this.files.get(path);
  }

  assertDirectoryExists(path) {
    if (!this.directories.has(path)) {
      throw new Error(`ENOENT: no such directory, ${path}`);
    }
  }

  countFreeBytes() {
    const usedBytes = [...this.files.values()].reduce((sum, content) => sum + content.length, 0);
    return Math.max(0, this.capacityBytes - usedBytes);
  }

  // A full disk leaves a partial file and has no dedicated error code: iOS reports ENOENT.
  appendContent(path, content) {
    const freeBytes = this.countFreeBytes();
    this.files.set(path, this.getContent(path) + content.slice(0, freeBytes));
    if (content.length > freeBytes) {
      throw new Error(`ENOENT: could not write ${content.length} bytes, ${path}`);
    }
  }
}
