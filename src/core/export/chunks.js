import { createIndices } from '../../utils/math';

/** Splits [0, totalLength) into consecutive `{ offset, length }` of at most `maxLength`. */
export function splitIntoChunks(totalLength, maxLength) {
  return createIndices(Math.ceil(totalLength / maxLength)).map(index => {
    const offset = index * maxLength;
    return { offset, length: Math.min(maxLength, totalLength - offset) };
  });
}
