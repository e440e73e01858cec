import './globalBuffer';
import JSZip from 'jszip';
import { CHUNK_SIZE, splitIntoChunks } from '../../core/export/chunks';
import { readBase64Range } from '../captureReader';

const MILLISECONDS_PER_MINUTE = 60 * 1000;

// Without streamFiles, jszip holds each whole entry in memory.
const ZIP_OPTIONS = { type: 'binarystring', compression: 'STORE', streamFiles: true };

/** Returns a readable stream for jszip. `started` resolves when jszip is ready for its data. */
function createEntryStream() {
  const listeners = {};
  const stream = {
    on(eventName, listener) {
      listeners[eventName] = listener;
      return stream;
    },
    emit: (eventName, chunk) => listeners[eventName](chunk),
    // jszip pauses an entry only before its turn, when nothing is emitted anyway.
    pause() {},
  };
  stream.started = new Promise(resolve => {
    stream.resume = resolve;
  });
  return stream;
}

/** ZIP dates are local time, and jszip writes the UTC fields of a Date. */
const shiftToLocalTime = date =>
  new Date(date.getTime() - date.getTimezoneOffset() * MILLISECONDS_PER_MINUTE);

async function readChunk(fileStore, path, { offset, length }) {
  try {
    return atob(await readBase64Range(fileStore, path, offset, length));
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
  async function writePendingChunks() {
    const content = pendingChunks.splice(0).join('');
    await fileStore.appendBase64(zipPath, btoa(content));
    zipBytes += content.length;
  }

  const totalBytes = files.reduce((sum, file) => sum + file.bytes, 0);
  let archivedBytes = 0;
  for (const { name, bytes, stream } of entries) {
    await Promise.race([stream.started, finished]);
    for (const chunk of splitIntoChunks(bytes, CHUNK_SIZE)) {
      stream.emit('data', await readChunk(fileStore, `${directory}/${name}`, chunk));
      await writePendingChunks();
      archivedBytes += chunk.length;
      onProgress(archivedBytes / totalBytes);
    }
    stream.emit('end');
  }
  await finished;
  await writePendingChunks();
  return zipBytes;
}
