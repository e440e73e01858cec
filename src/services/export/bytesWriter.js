import { CHUNK_SIZE, splitIntoChunks } from '../../core/export/chunks';
import { convertToBinaryString } from '../../utils/binary';

/** Writes the Uint8Array `content` to a new file, and yields to the event loop after each chunk. */
export async function writeBytes(fileStore, path, content, onProgress = () => {}) {
  await fileStore.writeBase64(path, '');
  for (const { offset, length } of splitIntoChunks(content.length, CHUNK_SIZE)) {
    const chunk = content.subarray(offset, offset + length);
    await fileStore.appendBase64(path, btoa(convertToBinaryString(chunk)));
    onProgress((offset + length) / content.length);
  }
}
