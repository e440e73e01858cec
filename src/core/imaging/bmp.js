import { convertToBinaryString } from '../../utils/binary';
import { createIndices } from '../../utils/math';

const FILE_HEADER_SIZE = 14;
const INFO_HEADER_SIZE = 40;
const GRAY_PALETTE = createIndices(256)
  .map(level => String.fromCharCode(level, level, level, 0))
  .join('');
const PIXEL_OFFSET = FILE_HEADER_SIZE + INFO_HEADER_SIZE + GRAY_PALETTE.length;

function buildBmpHeader(width, height, pixelByteCount) {
  const view = new DataView(new ArrayBuffer(FILE_HEADER_SIZE + INFO_HEADER_SIZE));
  view.setUint16(0, 0x4d42, true); // "BM"
  view.setUint32(2, PIXEL_OFFSET + pixelByteCount, true);
  view.setUint32(10, PIXEL_OFFSET, true);
  view.setUint32(14, INFO_HEADER_SIZE, true);
  view.setInt32(18, width, true);
  view.setInt32(22, height, true);
  view.setUint16(26, 1, true); // Plane count
  view.setUint16(28, 8, true); // Bits per pixel
  view.setUint32(34, pixelByteCount, true);
  view.setUint32(46, 256, true); // Palette size
  return convertToBinaryString(new Uint8Array(view.buffer));
}

/** Encodes a gray image for <Image>. Unlike PNG, BMP needs no checksum pass over the pixels. */
export function encodeBmpDataUri({ width, height, rows }) {
  // BMP stores rows from the bottom up, each padded to a multiple of 4 bytes.
  const padding = '\0'.repeat((4 - (width % 4)) % 4);
  const pixels = [...rows].reverse().join(padding) + padding;
  const header = buildBmpHeader(width, height, pixels.length);
  return `data:image/bmp;base64,${btoa(header + GRAY_PALETTE + pixels)}`;
}
