import { Buffer } from 'buffer';
import { START_TICKS } from '../../support/captureBuilder';
import { launchWithReview } from '../../support/exportHarness';

const HEADER_SIZE = 178;
const REGION = { x: 5, y: 3, w: 19, h: 11 };

function listKeptIndices(app) {
  const rows = app.getExportBytes('decisions.csv').toString().trim().split('\r\n').slice(1);
  return rows.flatMap((row, index) => (row.split(',')[5] === 'true' ? [index] : []));
}

/** Cuts the pixels and timestamps of the kept frames out of the source, without the app's code. */
function buildExpectedBody(app) {
  const { width, height, bitDepth, frameCount } = app.getSource(app.reviewId);
  const { cropExport, region, includeTimestamps } = app.getReview(app.reviewId);
  const { x, y, w, h } = cropExport ? region : { x: 0, y: 0, w: width, h: height };
  const pixelSize = bitDepth > 8 ? 2 : 1;
  const body = app.getSourceBytes().subarray(HEADER_SIZE);
  const getBytes = (offset, length) => body.subarray(offset, offset + length);
  const keptIndices = listKeptIndices(app);
  const rows = keptIndices.flatMap(index =>
    Array.from({ length: h }, (_, row) =>
      getBytes(((index * height + y + row) * width + x) * pixelSize, w * pixelSize),
    ),
  );
  const trailerOffset = frameCount * height * width * pixelSize;
  const timestamps = keptIndices.map(index => getBytes(trailerOffset + 8 * index, 8));
  return Buffer.concat(includeTimestamps ? [...rows, ...timestamps] : rows);
}

async function exportSer(captureOptions, settings) {
  const app = await launchWithReview(captureOptions, settings);
  await app.buildExport();
  return { app, ser: app.getExportBytes('Selected.ser') };
}

describe('Selected.ser', () => {
  it.each([1, 50, 100])(
    'acceptance check 8: a cropped big-endian export of the top %i percent has the region size, ascending frames, flag 1 and the capture date',
    async keepPercent => {
      const { app, ser } = await exportSer(
        { bitDepth: 16, byteOrder: 'big' },
        { keepPercent, region: REGION, cropExport: true },
      );

      expect({
        endianFlag: ser.readInt32LE(22),
        width: ser.readInt32LE(26),
        height: ser.readInt32LE(30),
        bitDepth: ser.readInt32LE(34),
        frameCount: ser.readInt32LE(38),
        dateTime: ser.readBigInt64LE(162).toString(),
      }).toEqual({
        endianFlag: 1,
        width: REGION.w,
        height: REGION.h,
        bitDepth: 16,
        frameCount: Math.ceil((14 * keepPercent) / 100),
        dateTime: START_TICKS.toString(),
      });
      expect(ser.subarray(HEADER_SIZE).equals(buildExpectedBody(app))).toBe(true);
    },
  );

  it.each([
    ['whole small frames', {}, {}],
    ['whole frames when a region is set without crop', {}, { region: REGION }],
    ['a 12-bit crop', { bitDepth: 12 }, { region: REGION, cropExport: true }],
    ['a capture without timestamps', { timestampStep: null }, {}],
    ['frames with their timestamps left out', {}, { includeTimestamps: false }],
    ['frames whose timestamps descend', { timestampStep: -5n }, {}],
    ['a one-frame capture', { width: 8, height: 8, frameCount: 1 }, {}],
    [
      'many frames in several chunks',
      { width: 9, height: 9, frameCount: 2000 },
      { keepPercent: 70 },
    ],
    ['runs longer than one read', { width: 601, height: 499, frameCount: 6 }, { keepPercent: 80 }],
    [
      'a crop taller than one read',
      { width: 2048, height: 200, bitDepth: 16, frameCount: 2 },
      { keepPercent: 100, region: { x: 2001, y: 7, w: 47, h: 193 }, cropExport: true },
    ],
  ])('holds the original bytes of %s', async (_, captureOptions, settings) => {
    const { app, ser } = await exportSer(captureOptions, settings);
    expect(ser.subarray(HEADER_SIZE).equals(buildExpectedBody(app))).toBe(true);
  });

  it('follows manual decisions', async () => {
    const app = await launchWithReview({}, { keepPercent: 1 });
    const { bestFrameIndex } = app.getReview(app.reviewId);
    const otherIndex = (bestFrameIndex + 1) % 14;
    await app.reviews.toggleFrame(app.reviewId, bestFrameIndex);
    await app.reviews.toggleFrame(app.reviewId, otherIndex);
    await app.buildExport();

    expect(listKeptIndices(app)).toEqual([otherIndex]);
    expect(app.getExportBytes('Selected.ser').subarray(HEADER_SIZE)).toEqual(
      buildExpectedBody(app),
    );
  });

  it('copies the rest of the header byte for byte', async () => {
    const captureOptions = { fileId: 'INDI-RECORDER', headerText: 'Scope\0\xbc\x01\xff' };
    const { app, ser } = await exportSer(captureOptions, { keepPercent: 100 });
    expect(ser.subarray(0, HEADER_SIZE)).toEqual(app.getSourceBytes().subarray(0, HEADER_SIZE));
  });

  it.each([8, 16])('has flag 0 for a little-endian %i-bit source with flag 1', async bitDepth => {
    const { ser } = await exportSer({ bitDepth, endianFlag: 1 });
    expect(ser.readInt32LE(22)).toBe(0);
  });
});
