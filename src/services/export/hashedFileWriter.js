import { sha256 } from 'js-sha256';
import { KIB } from '../../constants/limits';
import { splitIntoChunks } from '../../core/export/chunks';
import { convertToBinaryString } from '../../utils/binary';

/** Hermes hashes this many bytes in about 100 ms. */
const CHUNK_SIZE = 256 * KIB;

/** Writes the Uint8Array `content` to a new file and returns its SHA-256 in hexadecimal. */
export async function writeHashedFile(fileStore, path, content, onProgress) {
  const hash = sha256.create();
  await fileStore.writeBase64(path, '');
  for (const { offset, length } of splitIntoChunks(content.length, CHUNK_SIZE)) {
    const chunk = content.subarray(offset, offset + length);
    hash.update(chunk);
    await fileStore.appendBase64(path, btoa(convertToBinaryString(chunk)));
    onProgress((offset + length) / content.length);
  }
  return hash.hex();
}
