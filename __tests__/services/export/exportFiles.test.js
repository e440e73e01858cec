import { createHash } from 'node:crypto';
import { PNG } from 'pngjs';
import { launchWithReview, readPdfPages, readZip } from '../../support/exportHarness';

const FILE_NAMES = [
  'Selected.ser',
  'best_frame.png',
  'contact.png',
  'report.pdf',
  'decisions.csv',
  'review.json',
  'README.txt',
  'SHA256SUMS.txt',
];
const REGION = { x: 5, y: 3, w: 19, h: 71 };
const NOTES = 'He said "Σελήνη" \\ 月 🌕\n'.repeat(150);

const computeSha256 = bytes => createHash('sha256').update(bytes).digest('hex');
const listGrayLevels = png => [...png.data].filter((_, offset) => offset % 4 === 0);

describe('a built export', () => {
  const progressEvents = [];
  let app;
  let zipEntries;

  beforeAll(async () => {
    app = await launchWithReview(
      { height: 80, bitDepth: 12, byteOrder: 'big' },
      { keepPercent: 50, region: REGION, cropExport: true, reduceNoise: true },
    );
    await app.reviews.saveNotes(app.reviewId, NOTES);
    await app.reviews.toggleFrame(app.reviewId, app.getReview(app.reviewId).bestFrameIndex);
    await app.buildExport({ onProgress: event => progressEvents.push(event) });
    await app.exports.shareZip(app.reviewId);
    zipEntries = await readZip(app.sharer.sharedFiles[0].bytes);
  });

  it('acceptance check 10: the ZIP contains all 8 files, and every hash in SHA256SUMS.txt matches', () => {
    const expectedLines = FILE_NAMES.slice(0, -1).map(
      name => `${computeSha256(zipEntries.get(name))}  ${name}\n`,
    );
    expect([...zipEntries.keys()]).toEqual(FILE_NAMES);
    expect(zipEntries.get('SHA256SUMS.txt').toString()).toBe(expectedLines.join(''));
  });

  it('records the real sizes and hashes', () => {
    expect(app.getExportRecord()).toMatchObject({
      reviewId: app.reviewId,
      zipBytes: app.sharer.sharedFiles[0].bytes.length,
      files: FILE_NAMES.map(name => {
        const content = app.getExportBytes(name);
        return { name, bytes: content.length, sha256: computeSha256(content) };
      }),
    });
  });

  it('has the dropped rank 1 frame in best_frame.png, cropped and unstretched', () => {
    const { width, height } = app.getSource(app.reviewId);
    const firstRow = app.getReview(app.reviewId).bestFrameIndex * height + REGION.y;
    const sourceBytes = app.getSourceBytes();
    const expectedLevels = Array.from({ length: REGION.w * REGION.h }, (_, index) => {
      const row = firstRow + Math.floor(index / REGION.w);
      const offset = 178 + 2 * (row * width + REGION.x + (index % REGION.w));
      return Math.round((sourceBytes.readUInt16BE(offset) * 255) / 4095);
    });

    const png = PNG.sync.read(zipEntries.get('best_frame.png'));
    expect(png).toMatchObject({ width: REGION.w, height: REGION.h, colorType: 0 });
    expect(listGrayLevels(png)).toEqual(expectedLevels);
  });

  it('has the captured grid in contact.png as a gray image', () => {
    const png = PNG.sync.read(zipEntries.get('contact.png'));
    expect(png).toMatchObject({ width: 18, height: 12, colorType: 0 });
    expect(listGrayLevels(png).slice(0, 4)).toEqual([0, 1, 2, 3]);
  });

  it('has two pages in report.pdf', async () => {
    expect(await readPdfPages(zipEntries.get('report.pdf'))).toHaveLength(2);
  });

  it('has the settings, the decisions and the whole notes in review.json', () => {
    const { bestFrameIndex } = app.getReview(app.reviewId);
    expect(JSON.parse(zipEntries.get('review.json'))).toMatchObject({
      notice: expect.stringContaining('not a backup'),
      review: { name: 'Moon', notes: NOTES },
      settings: {
        byteOrder: 'big',
        keepPercent: 50,
        region: REGION,
        reduceNoise: true,
        cropExport: true,
        includeTimestamps: true,
      },
      selection: { keptCount: 6, bestFrameIndex, manuallyDropped: [bestFrameIndex] },
    });
  });

  it.each([...FILE_NAMES, 'big-endian, as confirmed', 'endian flag is 1', 'FFmpeg'])(
    'mentions %j in README.txt',
    expected => {
      expect(zipEntries.get('README.txt').toString()).toContain(expected);
    },
  );

  it('reports the five steps in order', () => {
    const steps = progressEvents.map(event => event.step);
    expect(steps.filter((step, index) => step !== steps[index - 1])).toEqual([
      'frames',
      'previews',
      'report',
      'checksums',
      'archive',
    ]);
  });

  it('reports a fraction that rises from 0 to 1', () => {
    const fractions = progressEvents.map(event => event.fraction);
    expect(fractions).toEqual([...fractions].sort((first, second) => first - second));
    expect([fractions[0], fractions.at(-1)]).toEqual([0, 1]);
  });
});

describe('the ZIP', () => {
  it('holds a file larger than one read unchanged', async () => {
    const app = await launchWithReview(
      { width: 601, height: 499, frameCount: 6 },
      { keepPercent: 100 },
    );
    await app.buildExport();
    const zipEntries = await readZip(app.fileStore.getBytes(app.getExportRecord().zipPath));
    expect(zipEntries.get('Selected.ser').equals(app.getSourceBytes())).toBe(true);
  });
});
