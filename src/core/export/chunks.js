import { KIB } from '../../constants/limits';
import { createIndices } from '../../utils/math';

/**
 * The bytes that an export decodes or encodes at once. Larger chunks need fewer native calls, but
 * their strings are collected later and exceed the memory target; see docs/export.md.
 */
export const CHUNK_SIZE = 90 * KIB;

/** Splits [0, totalLength) into consecutive `{ offset, length }` of at most `maxLength`. */
export function splitIntoChunks(totalLength, maxLength) {
  return createIndices(Math.ceil(totalLength / maxLength)).map(index => {
    const offset = index * maxLength;
    return { offset, length: Math.min(maxLength, totalLength - offset) };
  });
}
