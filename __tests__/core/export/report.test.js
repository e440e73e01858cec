import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import fontkit from '@pdf-lib/fontkit';
import { planExport } from '../../../src/core/export/exportPlan';
import { REPORT_FONT_FILES, buildReport } from '../../../src/core/export/report/report';
import { CONTENT, PAGE } from '../../../src/core/export/report/styles';
import { createReview } from '../../../src/core/review/review';
import { rankFrames } from '../../../src/core/scoring/ranking';
import { createIndices } from '../../../src/utils/math';
import { START_TICKS } from '../../support/captureBuilder';
import { readPdfFonts, readPdfPages } from '../../support/exportHarness';

const readFont = fileName => readFileSync(join(__dirname, '../../../assets/fonts', fileName));
const bitmap = { width: 2, height: 2, pixels: Uint8Array.of(0, 80, 160, 240) };
const assets = {
  fonts: {
    regular: readFont(REPORT_FONT_FILES.regular),
    semiBold: readFont(REPORT_FONT_FILES.semiBold),
  },
  bestFrameBitmap: bitmap,
  contactBitmap: bitmap,
};

const SOURCE = {
  fileName: 'Moon_223030_R.ser',
  sizeBytes: 6144338,
  width: 640,
  height: 480,
  bitDepth: 16,
  hasTimestamps: true,
  observer: 'A. Observer',
  instrument: 'ASI290MM',
  telescope: '',
  dateTime: `${START_TICKS}`,
  dateTimeUtc: `${START_TICKS}`,
};

function renderReport({ scores = [4, 10, 9, 8, 1, 7], ...changes } = {}) {
  const createdAt = new Date();
  const source = { ...SOURCE, frameCount: scores.length, ...changes.source };
  const review = { ...createReview({ source }), byteOrder: 'big', ...changes.review };
  const plan = planExport({ review, source, ranking: rankFrames(scores), createdAt });
  return buildReport(plan, assets, () => {});
}

const renderPages = async changes => readPdfPages(await renderReport(changes));

const ALTERNATING_SELECTION = {
  scores: createIndices(6000).map(index => 1 + (index % 2)),
  review: { keepPercent: 50 },
};

describe('buildReport', () => {
  describe('of a typical review', () => {
    let pages;
    beforeAll(async () => {
      const region = { x: 8, y: 16, w: 288, h: 240 };
      const review = { name: 'Clavius', notes: 'Steady seeing -> 3x Barlow', keepPercent: 60 };
      pages = await renderPages({ review: { ...review, region, reduceNoise: true } });
    });

    it.each([
      'Clavius\nMoon_223030_R.ser',
      '4\nKept of 6 frames',
      '70%\nLowest detail kept',
      'Frame 1 · rank 1 · kept',
      'Instrument\nASI290MM',
      'Telescope\nNot recorded',
      'Scoring region\n288 × 240 px at x 8, y 16',
      'Reduce noise\nOn',
      'Byte order\nBig-endian',
      'NOTES\nSteady seeing -> 3x Barlow',
    ])('prints %j on page 1', expected => {
      expect(pages[0].text).toContain(expected);
    });

    it('prints the kept frames as ranges on page 2', () => {
      expect(pages[1].text).toContain('\n1–3, 5\n');
    });

    it.each([0, 1])('states the limits of previews and scores on page index %i', pageIndex => {
      expect(pages[pageIndex].text).toMatch(/8-bit and unstretched[^]*only a guide/);
    });

    it('does not point to review.json when all text was printed', () => {
      expect(pages[0].text).not.toContain('review.json');
    });
  });

  it.each([
    ['no notes and one frame', { scores: [1] }],
    ['frames without detail', { scores: [0, 0, 0] }],
    ['2,000 lines of notes', { review: { notes: 'a\n'.repeat(2000) } }],
    ['3,000 alternating frames', ALTERNATING_SELECTION],
    [
      'the widest name, header text and notes',
      {
        review: { name: 'W'.repeat(60), notes: 'W'.repeat(4000) },
        source: {
          fileName: 'W'.repeat(255),
          observer: 'W'.repeat(40),
          instrument: 'W'.repeat(40),
          telescope: 'W\n'.repeat(20),
        },
      },
    ],
  ])('has two pages with only the footer below the content for %s', async (_, changes) => {
    const pages = await renderPages(changes);
    const footerLineCounts = pages.map(
      ({ lines }) => lines.filter(({ y }) => !(y >= PAGE.height - CONTENT.bottom)).length,
    );
    expect(footerLineCounts).toEqual([3, 3]);
  });

  it('points to review.json when the notes do not fit', async () => {
    const [page] = await renderPages({ review: { notes: 'Seeing was poor. '.repeat(235) } });
    expect(page.text).toContain('…\nThe notes continue in review.json');
  });

  it('counts the kept frames that do not fit and points to decisions.csv', async () => {
    const [, page] = await renderPages(ALTERNATING_SELECTION);
    const [, list, omittedCount] = page.text.match(
      /\n(1, 3, [^…]+)… and (\S+) more. decisions.csv/,
    );
    expect(list.match(/\d+/g).length + Number(omittedCount.replace(',', ''))).toBe(3000);
  });

  it('prints Greek and Cyrillic', async () => {
    const [page] = await renderPages({ review: { notes: 'Σελήνη Луна' } });
    expect(page.text).toContain('Σελήνη Луна');
  });

  it('prints a placeholder for a missing character and points to review.json', async () => {
    const [page] = await renderPages({ review: { notes: 'Moon 月 🌕' } });
    expect(page.text).toMatch(/Moon □ □\n[^]*□ stands for a character.*review\.json/);
  });

  it('shapes every character of the font without an error', async () => {
    const { characterSet } = fontkit.create(assets.fonts.regular);
    const [page] = await renderPages({ review: { notes: String.fromCodePoint(...characterSet) } });
    expect(page.text).toContain('ABCDEFG');
  });

  it('embeds the outline of each printed letter intact', async () => {
    const notes = 'Jackdaws love my big sphinx of quartz: é Σ Ж';
    const [subsetBytes] = await readPdfFonts(await renderReport({ review: { notes } }));
    const subset = fontkit.create(subsetBytes);
    const outlines = createIndices(subset.numGlyphs).map(id => subset.getGlyph(id).path.toSVG());
    const expectedGlyphs = fontkit.create(assets.fonts.regular).glyphsForString(notes);
    expect(outlines).toEqual(
      expect.arrayContaining(expectedGlyphs.map(({ path }) => path.toSVG())),
    );
  });

  it('says so when the best frame was dropped', async () => {
    const [page] = await renderPages({ review: { manualDecisions: { kept: [], dropped: [1] } } });
    expect(page.text).toContain('Frame 1 · rank 1 · not kept');
  });

  it.each([
    [[1], false],
    [[1, 2], true],
  ])('draws the detail chart only for several frames: scores %j', async (scores, expected) => {
    const pages = await renderPages({ scores });
    expect(pages[1].text.includes('DETAIL THROUGH THE CAPTURE')).toBe(expected);
  });
});
