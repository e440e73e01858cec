import fc from 'fast-check';
import {
  convertToBinaryString,
  convertToBytes,
  getBase64ByteLength,
  sliceBase64,
} from '../../src/utils/binary';
import { assertProperty } from '../support/assertProperty';

const encodeBase64 = bytes => Buffer.from(bytes).toString('base64');

test('sliceBase64 decodes any byte range, whatever its alignment', () => {
  assertProperty(fc.uint8Array({ minLength: 1 }), fc.nat(), fc.nat(), (bytes, first, second) => {
    const offset = first % bytes.length;
    const length = 1 + (second % (bytes.length - offset));
    expect(sliceBase64(encodeBase64(bytes), offset, length)).toBe(
      Buffer.from(bytes).toString('latin1', offset, offset + length),
    );
  });
});

test.each([0, 1, 2, 3, 4])('getBase64ByteLength counts %i bytes without the padding', length => {
  expect(getBase64ByteLength(encodeBase64(new Uint8Array(length)))).toBe(length);
});

test('bytes survive a round trip that exceeds the argument limit of a call', () => {
  const bytes = new Uint8Array(300000).map((_, index) => index % 257);
  expect(Buffer.compare(convertToBytes(convertToBinaryString(bytes)), bytes)).toBe(0);
});
