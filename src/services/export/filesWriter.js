import { EXPORT_FILES } from '../../constants/exportFiles';
import { MAX_SIDE } from '../../constants/limits';
import { buildDecisionsCsv } from '../../core/export/decisionsCsv';
import { REPORT_IMAGE_MAX_SIDE } from '../../core/export/estimates';
import { convertToGrayBitmap, decodePngAsGray, encodeGrayPng } from '../../core/export/grayBitmap';
import { buildManifest } from '../../core/export/manifest';
import { REPORT_FONT_FILES, buildReport } from '../../core/export/report/report';
import { buildReviewJson } from '../../core/export/reviewJson';
import { parseTrailer } from '../../core/ser/timestamps';
import { exportText } from '../../i18n/exportText';
import { convertToBytes } from '../../utils/binary';
import { readBinaryTrailer } from '../captureReader';
import { writeHashedFile } from './hashedFileWriter';
import { writeSelectedSer } from './serWriter';
import { yieldToEventLoop } from './taskRunner';

const decodeBase64 = base64 => convertToBytes(atob(base64));

/** Writes the eight files into `directory`, and returns `{ name, bytes, sha256 }` for each. */
export async function writeExportFiles(
  { fileStore, previews },
  { plan, directory, contactPngBase64, runTask },
) {
  const { review, source } = plan;
  const serPath = `${directory}/${EXPORT_FILES.ser.name}`;

  async function writeFile({ name }, content, onProgress = () => {}) {
    const sha256 = await writeHashedFile(fileStore, `${directory}/${name}`, content, onProgress);
    return { name, bytes: content.length, sha256 };
  }

  function writeTextFile(file, text, onProgress) {
    return writeFile(file, new TextEncoder().encode(text), onProgress);
  }

  async function readBestFrame(maxSide) {
    const grayImage = await previews.readGrayImage({
      source,
      byteOrder: review.byteOrder,
      frameIndex: plan.bestFrameIndex,
      region: plan.outputRegion,
      maxSide,
    });
    return convertToGrayBitmap(grayImage);
  }

  async function writeBestFrame() {
    const bitmap = await runTask('readBestFrame', () => readBestFrame(MAX_SIDE));
    const png = await runTask('encodeBestFrame', () => encodeGrayPng(bitmap));
    return runTask('writeBestFrame', onProgress =>
      writeFile(EXPORT_FILES.bestFrame, png, onProgress),
    );
  }

  async function drawReport(contactBitmap, onProgress) {
    const fonts = {};
    for (const [weight, fileName] of Object.entries(REPORT_FONT_FILES)) {
      fonts[weight] = decodeBase64(await fileStore.readFontBase64(fileName));
    }
    const bestFrameBitmap = await readBestFrame(REPORT_IMAGE_MAX_SIDE);
    return buildReport(plan, { fonts, bestFrameBitmap, contactBitmap }, fraction => {
      onProgress(fraction);
      return yieldToEventLoop();
    });
  }

  const timestamps = parseTrailer(await readBinaryTrailer(fileStore, source));
  await runTask('copyFrames', onProgress =>
    writeSelectedSer(fileStore, serPath, { plan, timestamps }, onProgress),
  );

  const bestFrameFile = await writeBestFrame();
  const contactBitmap = await runTask('decodeContact', () =>
    decodePngAsGray(decodeBase64(contactPngBase64)),
  );
  const contactFile = await runTask('writeContact', onProgress =>
    writeFile(EXPORT_FILES.contact, encodeGrayPng(contactBitmap), onProgress),
  );

  const pdf = await runTask('drawReport', onProgress => drawReport(contactBitmap, onProgress));
  const reportFile = await runTask('writeReport', onProgress =>
    writeFile(EXPORT_FILES.report, pdf, onProgress),
  );
  const textFiles = await runTask('writeText', async onProgress => [
    await writeTextFile(
      EXPORT_FILES.decisions,
      buildDecisionsCsv(plan.selection, timestamps),
      onProgress,
    ),
    await writeTextFile(EXPORT_FILES.review, buildReviewJson(plan)),
    await writeTextFile(EXPORT_FILES.readme, exportText.formatReadme(plan)),
  ]);

  return runTask('writeManifest', async () => {
    const sha256 = await fileStore.hashFile(serPath);
    const serFile = { name: EXPORT_FILES.ser.name, bytes: plan.outputSize, sha256 };
    const files = [serFile, bestFrameFile, contactFile, reportFile, ...textFiles];
    return [...files, await writeTextFile(EXPORT_FILES.manifest, buildManifest(files))];
  });
}
