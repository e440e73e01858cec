// File bytes reach JavaScript as base64. The app holds them as binary strings (one character per
// byte), because atob, btoa and slice are native while a loop over bytes is interpreted.

const MAX_ARGUMENT_COUNT = 8192;

/** Decodes only bytes [offset, offset + length) of `base64`, as a binary string. */
export function sliceBase64(base64, offset, length) {
  const skippedByteCount = offset % 3;
  const start = ((offset - skippedByteCount) / 3) * 4;
  const end = Math.ceil((offset + length) / 3) * 4;
  return atob(base64.slice(start, end)).slice(skippedByteCount, skippedByteCount + length);
}

export function getBase64ByteLength(base64) {
  const paddingLength = base64.endsWith('==') ? 2 : Number(base64.endsWith('='));
  return (base64.length / 4) * 3 - paddingLength;
}

export function convertToBytes(binaryString) {
  const length = binaryString.length;
  const bytes = new Uint8Array(length);
  for (let index = 0; index < length; index++) {
    bytes[index] = binaryString.charCodeAt(index);
  }
  return bytes;
}

export function convertToBinaryString(bytes) {
  let binaryString = '';
  for (let offset = 0; offset < bytes.length; offset += MAX_ARGUMENT_COUNT) {
    const chunk = bytes.subarray(offset, offset + MAX_ARGUMENT_COUNT);
    binaryString += String.fromCharCode.apply(null, chunk);
  }
  return binaryString;
}
