import './globalBuffer';
import JSZip from 'jszip';
import { CHUNK_SIZE, splitIntoChunks } from '../../core/export/chunks';
import { createEventEmitter } from '../../core/export/eventEmitter';
import { readBase64Range } from '../captureReader';

const MILLISECONDS_PER_MINUTE = 60 * 1000;

// Without streamFiles, jszip holds each whole entry in memory.
const ZIP_OPTIONS = { type: 'binarystring', compression: 'STORE', streamFiles: true };

/** Returns a readable stream for jszip. `started` resolves when jszip is ready for its data. */
function createEntryStream() {
  const stream = createEventEmitter();
  // jszip pauses an entry only before its turn, when nothing is emitted anyway.
  stream.pause = () => {};
  stream.started = new Promise(resolve => {
    stream.resume = resolve;
  });
  return stream;
}

/** ZIP dates are local time, and jszip writes the UTC fields of a Date. */
const shiftToLocalTime = date =>
  new Date(date.getTime() - date.getTimezoneOffset() * MILLISECONDS_PER_MINUTE);

async function readChunkBase64(fileStore, path, { offset, length }) {
  try {
    return await readBase64Range(fileStore, path, offset, length);
  } catch (error) {
    // The missing file is one that this export wrote, so the user's capture is not at fault.
    throw error.code === 'sourceMissing' ? error.cause : error;
  }
}

/**
 * Archives `files`, each `{ name, bytes }` in `directory`, and returns the ZIP's size. A chunk is
 * read only after the one before it was written, so memory use is independent of the file sizes.
 */
export async function writeZip(fileStore, zipPath, { directory, files, date }, onProgress) {
  const zip = new JSZip();
  const entries = files.map(file => ({ ...file, stream: createEntryStream() }));
  for (const { name, stream } of entries) {
    zip.file(name, stream, { binary: true, date: shiftToLocalTime(date) });
  }
  await fileStore.writeBase64(zipPath, '');

  const pendingChunks = [];
  const finished = new Promise((resolve, reject) => {
    zip
      .generateInternalStream(ZIP_OPTIONS)
      .on('data', chunk => pendingChunks.push(chunk))
      .on('error', reject)
      .on('end', resolve)
      .resume();
  });

  let zipBytes = 0;
  function appendPendingChunks(encodeBase64) {
    const content = pendingChunks.splice(0).join('');
    zipBytes += content.length;
    return fileStore.appendBase64(zipPath, encodeBase64(content));
  }

  // Between an entry's headers, jszip's output is its input, whose base64 is already known.
  function archiveChunk(stream, base64) {
    const input = atob(base64);
    stream.emit('data', input);
    return appendPendingChunks(output => (output === input ? base64 : btoa(output)));
  }

  const totalBytes = files.reduce((sum, file) => sum + file.bytes, 0);
  let archivedBytes = 0;
  for (const { name, bytes, stream } of entries) {
    await Promise.race([stream.started, finished]);
    for (const chunk of splitIntoChunks(bytes, CHUNK_SIZE)) {
      await archiveChunk(stream, await readChunkBase64(fileStore, `${directory}/${name}`, chunk));
      archivedBytes += chunk.length;
      onProgress(archivedBytes / totalBytes);
    }
    stream.emit('end');
  }
  await finished;
  await appendPendingChunks(btoa);
  return zipBytes;
}
