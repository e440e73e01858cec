import { sha256 } from 'js-sha256';
import { EXPORT_FILES } from '../../constants/exportFiles';
import { buildDecisionsCsv } from '../../core/export/decisionsCsv';
import { convertToLuma, decodePng, encodeGrayPng } from '../../core/export/grayBitmap';
import { buildManifest } from '../../core/export/manifest';
import { REPORT_FONT_FILES, buildReport } from '../../core/export/report/report';
import { buildReviewJson } from '../../core/export/reviewJson';
import { parseTrailer } from '../../core/ser/timestamps';
import { exportText } from '../../i18n/exportText';
import { convertToBytes } from '../../utils/binary';
import { readBinaryTrailer } from '../captureReader';
import { readFullBestFrame, readReportBestFrame } from './bestFrameReader';
import { writeBytes } from './bytesWriter';
import { writeSelectedSer } from './serWriter';
import { addYield } from './taskRunner';

const decodeBase64 = base64 => convertToBytes(atob(base64));

/** Writes the eight files into `directory`, and returns `{ name, bytes, sha256 }` for each. */
export async function writeExportFiles(
  { fileStore, previews },
  { plan, directory, contactPngBase64, runTask },
) {
  const getPath = ({ name }) => `${directory}/${name}`;

  async function writeFile(file, content, onProgress) {
    await writeBytes(fileStore, getPath(file), content, onProgress);
    return { name: file.name, bytes: content.length };
  }

  async function writeTextFile(file, text) {
    const content = new TextEncoder().encode(text);
    return { ...(await writeFile(file, content)), sha256: sha256(content) };
  }

  // js-sha256 takes 0.4 s per MiB on Hermes, so the large files get the native hash.
  async function addNativeHash(file) {
    return { ...file, sha256: await fileStore.hashFile(getPath(file)) };
  }

  async function writeFrames(timestamps) {
    await runTask('copyFrames', onProgress =>
      writeSelectedSer(fileStore, getPath(EXPORT_FILES.ser), { plan, timestamps }, onProgress),
    );
    return { name: EXPORT_FILES.ser.name, bytes: plan.outputSize };
  }

  async function writeBestFrame() {
    const bitmap = await runTask('readBestFrame', onProgress =>
      readFullBestFrame(previews, plan, onProgress),
    );
    const png = await runTask('encodeBestFrame', onProgress =>
      encodeGrayPng(bitmap, addYield(onProgress)),
    );
    return runTask('writeBestFrame', onProgress =>
      writeFile(EXPORT_FILES.bestFrame, png, onProgress),
    );
  }

  async function decodeContact() {
    const image = await runTask('decodeContact', onProgress =>
      decodePng(decodeBase64(contactPngBase64), addYield(onProgress)),
    );
    return runTask('convertContact', () => convertToLuma(image));
  }

  async function drawReport(contactBitmap, onProgress) {
    const fonts = {};
    for (const [weight, fileName] of Object.entries(REPORT_FONT_FILES)) {
      fonts[weight] = decodeBase64(await fileStore.readFontBase64(fileName));
    }
    const bestFrameBitmap = await readReportBestFrame(previews, plan);
    return buildReport(plan, { fonts, bestFrameBitmap, contactBitmap }, addYield(onProgress));
  }

  const timestamps = parseTrailer(await readBinaryTrailer(fileStore, plan.source));
  const serFile = await writeFrames(timestamps);
  const bestFrameFile = await writeBestFrame();
  const contactBitmap = await decodeContact();
  const contactFile = await runTask('writeContact', async onProgress =>
    writeFile(EXPORT_FILES.contact, await encodeGrayPng(contactBitmap, addYield(onProgress))),
  );
  const reportFile = await runTask('writeReport', async onProgress =>
    writeFile(EXPORT_FILES.report, await drawReport(contactBitmap, onProgress)),
  );
  const textFiles = await runTask('writeText', async () => [
    await writeTextFile(EXPORT_FILES.decisions, buildDecisionsCsv(plan.selection, timestamps)),
    await writeTextFile(EXPORT_FILES.review, buildReviewJson(plan)),
    await writeTextFile(EXPORT_FILES.readme, exportText.formatReadme(plan)),
  ]);
  return runTask('writeManifest', async () => {
    const binaryFiles = [serFile, bestFrameFile, contactFile, reportFile];
    const files = [...(await Promise.all(binaryFiles.map(addNativeHash))), ...textFiles];
    return [...files, await writeTextFile(EXPORT_FILES.manifest, buildManifest(files))];
  });
}
