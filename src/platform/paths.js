import { CachesDirectoryPath, DocumentDirectoryPath } from '@dr.pogodin/react-native-fs';

// android/app/src/main/res/xml/shared_file_paths.xml repeats the locations of sources and exports.
const BASE_DIRECTORY_BY_ROOT = new Map([
  ['sources', DocumentDirectoryPath],
  ['scores', DocumentDirectoryPath],
  ['exports', CachesDirectoryPath],
]);

/** Converts a FileStore path to an absolute path. */
export function resolvePath(path) {
  const [root] = path.split('/');
  if (!BASE_DIRECTORY_BY_ROOT.has(root)) {
    const roots = [...BASE_DIRECTORY_BY_ROOT.keys()].join(', ');
    throw new RangeError(`path must start with one of ${roots}, found ${path}`);
  }
  return `${BASE_DIRECTORY_BY_ROOT.get(root)}/${path}`;
}

/** Percent-encodes each segment of a path. Unlike encodeURI, it also encodes '#' and '?'. */
export function encodePath(absolutePath) {
  return absolutePath.split('/').map(encodeURIComponent).join('/');
}
