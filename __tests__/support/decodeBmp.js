/** Decodes an 8-bit BMP data URI into rows of gray levels, from the top down. */
export function decodeBmpDataUri(uri) {
  const bytes = Buffer.from(uri.replace('data:image/bmp;base64,', ''), 'base64');
  const pixelOffset = bytes.readUInt32LE(10);
  const paletteOffset = 14 + bytes.readUInt32LE(14);
  const width = bytes.readInt32LE(18);
  const height = bytes.readInt32LE(22);
  const stride = Math.ceil(width / 4) * 4;
  return Array.from({ length: height }, (_, y) => {
    const start = pixelOffset + (height - 1 - y) * stride;
    return [...bytes.subarray(start, start + width)].map(index => bytes[paletteOffset + 4 * index]);
  });
}
