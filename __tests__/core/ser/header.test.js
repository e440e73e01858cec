import { buildHeader, parseHeader, patchHeader } from '../../../src/core/ser/header';
import { buildSerHeader } from '../../support/captureBuilder';

const buildBinaryHeader = options => buildSerHeader(options).toString('latin1');

test('every field is parsed, with dates at full precision', () => {
  const fields = { colorId: 8, endianFlag: 1, width: 640, height: 480, bitDepth: 12 };
  const header = buildSerHeader({ ...fields, frameCount: 300, headerText: '' });
  header.write('Ada', 42);
  header.write('ASI290MM', 82);
  header.write('C11', 122);
  header.writeBigInt64LE(639153450301234561n, 162);
  expect(parseHeader(header.toString('latin1'))).toEqual({
    ...fields,
    fileId: 'LUCAM-RECORDER',
    frameCount: 300,
    observer: 'Ada',
    instrument: 'ASI290MM',
    telescope: 'C11',
    dateTime: '639153450301234561',
    dateTimeUtc: '639153450301234567',
  });
});

test('patching keeps every other byte, including those after a NUL', () => {
  const headerText = 'Scope\0\xbc\x01\xff';
  const fields = { endianFlag: 1, width: 300, height: 9, frameCount: 2 };
  expect(patchHeader(buildBinaryHeader({ headerText }), fields)).toBe(
    buildBinaryHeader({ headerText, ...fields }),
  );
});

test('a built header parses back to its fields', () => {
  const fields = { width: 256, height: 8, observer: 'Ada', dateTimeUtc: '639153450301234567' };
  expect(parseHeader(buildHeader(fields))).toMatchObject({ ...fields, fileId: 'LUCAM-RECORDER' });
});
