import { encodeBmpDataUri } from '../../../src/core/imaging/bmp';
import { createIndices } from '../../../src/utils/math';
import { decodeBmpDataUri } from '../../support/decodeBmp';

function encodeLevels(levels) {
  const rows = levels.map(row => String.fromCharCode(...row));
  return encodeBmpDataUri({ width: levels[0].length, height: levels.length, rows });
}

test.each([1, 2, 3, 4, 255])('an image of width %i decodes to the same gray levels', width => {
  const levels = [createIndices(width), createIndices(width).map(index => 255 - index)];
  expect(decodeBmpDataUri(encodeLevels(levels))).toEqual(levels);
});

test('the header declares an uncompressed 8-bit BMP of the actual length', () => {
  const bytes = Buffer.from(encodeLevels([[1], [2], [3]]).split(',')[1], 'base64');
  expect({
    signature: bytes.toString('latin1', 0, 2),
    fileSize: bytes.readUInt32LE(2),
    bitsPerPixel: bytes.readUInt16LE(28),
    compression: bytes.readUInt32LE(30),
    pixelByteCount: bytes.readUInt32LE(34),
  }).toEqual({
    signature: 'BM',
    fileSize: bytes.length,
    bitsPerPixel: 8,
    compression: 0,
    pixelByteCount: 12,
  });
});
