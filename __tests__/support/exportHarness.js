import { Buffer } from 'buffer';
import { buffer as readStream } from 'node:stream/consumers';
import { PDFDict, PDFDocument, PDFName, decodePDFRawStream } from 'pdf-lib';
import { PNG } from 'pngjs';
import yauzl from 'yauzl';
import { launchServices } from './serviceHarness';

/** Returns the base64 of a small RGBA PNG. `getPixel(index)` gives `[red, green, blue, alpha]`. */
export function buildContactPng(getPixel = index => [index, index, index, 255], options = {}) {
  const png = new PNG({ width: 18, height: 12 });
  for (let index = 0; index < png.width * png.height; index++) {
    png.data.set(getPixel(index), 4 * index);
  }
  return PNG.sync.write(png, options).toString('base64');
}

/** Returns the services with one analyzed review, and functions that export that review. */
export async function launchWithReview(captureOptions = {}, settings = {}) {
  const app = await launchServices();
  const reviewId = await app.createReadyReview(captureOptions, settings);
  const getExportRecord = () => app.storage.getLibrary().latestExport;

  function buildExport(options = {}) {
    const captureContactImage = async () => buildContactPng();
    return app.exports.buildExport(reviewId, { captureContactImage, ...options });
  }

  return {
    ...app,
    reviewId,
    buildExport,
    getExportRecord,
    getSourceBytes: () => app.fileStore.getBytes(app.getSource(reviewId).localPath),
    getExportBytes: name => app.fileStore.getBytes(`exports/${getExportRecord().id}/${name}`),
    listExportEntries: () =>
      [...app.fileStore.directories, ...app.listFiles()].filter(path =>
        path.startsWith('exports/'),
      ),
  };
}

/** Reads a ZIP with yauzl, and returns a Map from each entry's name to its content. */
export async function readZip(zipBytes) {
  const zipFile = await yauzl.fromBufferPromise(zipBytes);
  const entries = new Map();
  for await (const entry of zipFile.eachEntry()) {
    entries.set(entry.fileName, await readStream(await zipFile.openReadStreamPromise(entry)));
  }
  return entries;
}

const readPdfStream = stream => Buffer.from(decodePDFRawStream(stream).decode()).toString('latin1');

function readCharactersByGlyph(font) {
  const characterMap = readPdfStream(font.lookup(PDFName.of('ToUnicode')));
  return new Map(
    Array.from(characterMap.matchAll(/<(\w{4})> <(\w+)>/g), ([, glyph, utf16]) => [
      glyph.toUpperCase(),
      Buffer.from(utf16, 'hex').swap16().toString('utf16le'),
    ]),
  );
}

function readPageLines(page) {
  const { context } = page.doc;
  const fonts = page.node.Resources().lookup(PDFName.of('Font'));
  const content = page.node
    .Contents()
    .asArray()
    .map(reference => readPdfStream(context.lookup(reference)))
    .join('\n');
  const textPattern = /\/(\S+) \S+ Tf[^<]+ (\S+) (\S+) Tm\s+<(\w*)> Tj/g;
  return Array.from(content.matchAll(textPattern), ([, fontName, x, y, glyphs]) => {
    const characters = readCharactersByGlyph(fonts.lookup(PDFName.of(fontName)));
    const text = glyphs.replace(/\w{4}/g, glyph => characters.get(glyph.toUpperCase()));
    return { text, x: Number(x), y: Number(y) };
  });
}

/** Returns the bytes of each embedded font. */
export async function readPdfFonts(pdfBytes) {
  const { context } = await PDFDocument.load(pdfBytes);
  return context
    .enumerateIndirectObjects()
    .flatMap(
      ([, object]) => (object instanceof PDFDict && object.lookup(PDFName.of('FontFile2'))) || [],
    )
    .map(stream => decodePDFRawStream(stream).decode());
}

/** Returns `{ lines, text }` for each page. A line is `{ text, x, y }`, from the bottom left. */
export async function readPdfPages(pdfBytes) {
  const pdfDocument = await PDFDocument.load(pdfBytes);
  return pdfDocument.getPages().map(page => {
    const lines = readPageLines(page);
    return { lines, text: lines.map(line => line.text).join('\n') };
  });
}
