import { parseCapture, validateFileSize } from '../../../src/core/ser/validation';
import { buildSerHeader } from '../../support/captureBuilder';

function parseWithExactLength(fields) {
  const header = { width: 16, height: 16, bitDepth: 8, frameCount: 2, ...fields };
  const pixelCount = header.width * header.height * header.frameCount;
  const sizeBytes = 178 + pixelCount * (header.bitDepth > 8 ? 2 : 1);
  return parseCapture(buildSerHeader(header).toString('latin1'), sizeBytes);
}

const matchError = (code, details) => expect.objectContaining({ code, details });

test.each([
  { width: 8 },
  { width: 2048 },
  { height: 8 },
  { height: 2048 },
  { bitDepth: 1 },
  { bitDepth: 9 },
  { bitDepth: 16 },
  { frameCount: 1 },
  { frameCount: 6000 },
  { fileId: 'OTHER-PROGRAM' },
])('a header with %j is accepted', fields => {
  expect(parseWithExactLength(fields)).toMatchObject(fields);
});

test.each([
  [{ width: 7 }, 'unsupportedFrameSize'],
  [{ width: 2049 }, 'unsupportedFrameSize'],
  [{ height: 7 }, 'unsupportedFrameSize'],
  [{ height: 2049 }, 'unsupportedFrameSize'],
  [{ bitDepth: 0 }, 'unsupportedDepth'],
  [{ bitDepth: 17 }, 'unsupportedDepth'],
  [{ frameCount: -1 }, 'noFrames'],
  [{ frameCount: 0 }, 'noFrames'],
  [{ frameCount: 6001 }, 'tooManyFrames'],
  [{ colorId: 100 }, 'unsupportedColor'],
  [{ colorId: 8, fileId: 'OTHER-PROGRAM' }, 'unsupportedColor'],
])('a header with %j is refused as %s, with the value', (fields, code) => {
  const [[name, value]] = Object.entries(fields);
  expect(() => parseWithExactLength(fields)).toThrow(
    matchError(code, expect.objectContaining({ [name]: value })),
  );
});

test('an unknown FileID with an impossible header is not a SER file', () => {
  expect(() => parseWithExactLength({ fileId: 'RIFF', colorId: 1819436136 })).toThrow(
    matchError('notSer', {}),
  );
});

test('a length mismatch reports both valid lengths and the actual one', () => {
  const header = buildSerHeader({ width: 10, height: 10, frameCount: 3 }).toString('latin1');
  expect(() => parseCapture(header, 477)).toThrow(
    matchError('lengthMismatch', { sizeWithoutTrailer: 478, sizeWithTrailer: 502, sizeBytes: 477 }),
  );
});

test.each([178, 268435456])('a file size of %i bytes is accepted', sizeBytes => {
  expect(() => validateFileSize(sizeBytes)).not.toThrow();
});

test.each([
  [177, 'fileTooShort'],
  [268435457, 'fileTooLarge'],
])('a file size of %i bytes is refused as %s', (sizeBytes, code) => {
  expect(() => validateFileSize(sizeBytes)).toThrow(matchError(code, { sizeBytes }));
});
