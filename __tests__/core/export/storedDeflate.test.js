import { Buffer } from 'buffer';
import { inflateSync } from 'node:zlib';
import { createStoredDeflateStream } from '../../../src/core/export/storedDeflate';

function deflateBytes(input, onProgress = () => {}) {
  const chunks = [];
  return new Promise((resolve, reject) =>
    createStoredDeflateStream(onProgress)
      .on('data', chunk => chunks.push(chunk))
      .on('end', () => resolve(Buffer.concat(chunks)))
      .on('error', reject)
      .end(input),
  );
}

test.each([1, 65535, 65536, 300000])(
  'zlib restores %i bytes and accepts the checksum',
  async length => {
    const input = Buffer.alloc(length).map((_, index) => 255 - (index % 7));
    expect(inflateSync(await deflateBytes(input)).equals(input)).toBe(true);
  },
);

test('a long input reports progress between its blocks', async () => {
  const onProgress = jest.fn();
  await deflateBytes(Buffer.alloc(8 * 65535), onProgress);
  expect(onProgress.mock.calls).toEqual([[0], [0.5]]);
});
