import { Buffer } from 'buffer';
import { splitIntoChunks } from './chunks';
import { createEventEmitter } from './eventEmitter';

// A zlib stream (RFC 1950) without compression is a header, stored blocks (RFC 1951, section
// 3.2.4) and the Adler-32 checksum of the input.

const ZLIB_HEADER = [0x78, 0x01];
const BLOCK_HEADER_SIZE = 5;
const MAX_BLOCK_LENGTH = 0xffff;
const ADLER_MODULUS = 65521;
/** Yielding can cost a display frame, which is longer than one block takes. */
const BLOCKS_PER_PROGRESS_REPORT = 4;

function buildBlock(bytes, isFinal) {
  const header = Buffer.alloc(BLOCK_HEADER_SIZE);
  header.writeUInt8(Number(isFinal), 0);
  header.writeUInt16LE(bytes.length, 1);
  header.writeUInt16LE(MAX_BLOCK_LENGTH - bytes.length, 3);
  return Buffer.concat([header, bytes]);
}

/** The sums of one block stay below 2^53, so they are reduced only at its end. */
function updateAdlerSums({ low, high }, bytes) {
  const length = bytes.length;
  for (let index = 0; index < length; index++) {
    low += bytes[index];
    high += low;
  }
  return { low: low % ADLER_MODULUS, high: high % ADLER_MODULUS };
}

function buildChecksum({ low, high }) {
  const checksum = Buffer.alloc(4);
  checksum.writeUInt16BE(high, 0);
  checksum.writeUInt16BE(low, 2);
  return checksum;
}

async function emitZlibData(stream, input, onProgress) {
  stream.emit('data', Buffer.from(ZLIB_HEADER));
  const blocks = splitIntoChunks(input.length, MAX_BLOCK_LENGTH);
  let adlerSums = { low: 1, high: 0 };
  for (const [index, { offset, length }] of blocks.entries()) {
    if (index % BLOCKS_PER_PROGRESS_REPORT === 0) {
      await onProgress(index / blocks.length);
    }
    const bytes = input.subarray(offset, offset + length);
    adlerSums = updateAdlerSums(adlerSums, bytes);
    stream.emit('data', buildBlock(bytes, index === blocks.length - 1));
  }
  stream.emit('data', buildChecksum(adlerSums));
  stream.emit('end');
}

/**
 * Returns a stream for pngjs's `deflateFactory` that stores its input uncompressed. Unlike the
 * default stream, it awaits `onProgress(fraction)` between blocks, so the caller can yield or cancel.
 */
export function createStoredDeflateStream(onProgress) {
  const stream = createEventEmitter();
  stream.end = input =>
    emitZlibData(stream, input, onProgress).catch(error => stream.emit('error', error));
  return stream;
}
