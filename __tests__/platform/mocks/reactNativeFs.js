// Mock of @dr.pogodin/react-native-fs over a temporary directory. Where Android and iOS differ,
// it takes the behavior that is more likely to expose a defect in an adapter.
import { createHash } from 'node:crypto';
import fs from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

const containerPath = join(tmpdir(), `craterlet-container-${process.pid}`);
const androidAssetsPath = join(containerPath, 'android-assets');

export const DocumentDirectoryPath = join(containerPath, 'Documents');
export const CachesDirectoryPath = join(containerPath, 'Caches');
export const TemporaryDirectoryPath = join(containerPath, 'tmp/');
export const MainBundlePath = join(containerPath, 'Craterlet.app');

// Android parses everything before a colon as a URI scheme and then finds no content provider.
function assertNoUriScheme(path) {
  if (path.includes(':')) {
    throw new Error(`ENOENT: No content provider, open '${path}'`);
  }
}

export const mkdir = jest.fn(async path => {
  await fs.mkdir(path, { recursive: true });
});

export const readdir = path => fs.readdir(path);

export async function readDir(path) {
  const entries = await fs.readdir(path, { withFileTypes: true });
  return entries.map(entry => ({
    name: entry.name,
    path: join(path, entry.name),
    isDirectory: () => entry.isDirectory(),
  }));
}

export const exists = path =>
  fs.access(path).then(
    () => true,
    () => false,
  );

export const stat = path => fs.stat(path);

export const readFile = (path, encoding = 'utf8') => fs.readFile(path, encoding);

export const readFileAssets = (path, encoding) => readFile(join(androidAssetsPath, path), encoding);

// iOS reads to the end of the file when length is 0.
export async function read(path, length, position, encoding = 'utf8') {
  assertNoUriScheme(path);
  const bytes = await fs.readFile(path);
  return bytes.subarray(position, length > 0 ? position + length : undefined).toString(encoding);
}

export async function writeFile(path, content, encoding = 'utf8') {
  assertNoUriScheme(path);
  await fs.writeFile(path, content, encoding);
}

// Both platforms create a missing file.
export async function appendFile(path, content, encoding = 'utf8') {
  assertNoUriScheme(path);
  await fs.appendFile(path, content, encoding);
}

// iOS does not replace an existing destination.
export async function moveFile(sourcePath, destinationPath) {
  await fs.link(sourcePath, destinationPath);
  await fs.unlink(sourcePath);
}

// Both platforms reject a missing path.
export const unlink = path => fs.rm(path, { recursive: true });

export async function hash(path, algorithm) {
  const bytes = await fs.readFile(path);
  return createHash(algorithm).update(bytes).digest('hex');
}

export const getFSInfo = async () => ({ totalSpace: 64e9, freeSpace: 5e9, freeSpaceEx: 1e9 });

/** Not part of the library: creates the empty directories of a new installation. */
export async function createContainer() {
  for (const path of [DocumentDirectoryPath, CachesDirectoryPath, TemporaryDirectoryPath]) {
    await fs.mkdir(path, { recursive: true });
  }
}

/** Not part of the library: deletes every file of the app. */
export const removeContainer = () => fs.rm(containerPath, { recursive: true, force: true });

/** Not part of the library: writes a file and its parent directories. */
export async function createFile(path, content) {
  await fs.mkdir(join(path, '..'), { recursive: true });
  await fs.writeFile(path, content);
}

/** Not part of the library: adds a file to the APK's assets. */
export const createAndroidAsset = (path, content) =>
  createFile(join(androidAssetsPath, path), content);
