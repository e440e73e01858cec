import fontkit from '@pdf-lib/fontkit';
import { PDFDocument } from 'pdf-lib';
import { exportText } from '../../../i18n/exportText';
import { createCanvas } from './canvas';
import { drawFramesPage } from './framesPage';
import { drawFooter } from './pageParts';
import { PAGE } from './styles';
import { drawSummaryPage } from './summaryPage';
import { embedTypeface } from './typeface';

export const REPORT_FONT_FILES = { regular: 'Inter-Regular.ttf', semiBold: 'Inter-SemiBold.ttf' };

async function createDocument({ review, createdAt }) {
  const pdfDocument = await PDFDocument.create();
  pdfDocument.registerFontkit(fontkit);
  pdfDocument.setTitle(review.name);
  pdfDocument.setCreator(exportText.appName);
  pdfDocument.setLanguage(exportText.language);
  pdfDocument.setCreationDate(createdAt);
  return pdfDocument;
}

/**
 * Returns the bytes of report.pdf. `fonts` has the bytes of each of REPORT_FONT_FILES.
 * `onProgress(fraction)` is awaited between stages, so that the caller can yield or cancel.
 */
export async function buildReport(plan, { fonts, bestFrameBitmap, contactBitmap }, onProgress) {
  const pdfDocument = await createDocument(plan);
  const pageDrawers = [
    canvas => drawSummaryPage(canvas, plan, bestFrameBitmap),
    canvas => drawFramesPage(canvas, plan, contactBitmap),
  ];
  const stageCount = Object.keys(fonts).length + pageDrawers.length + 1;
  let completedStageCount = 0;
  const completeStage = () => onProgress(++completedStageCount / stageCount);

  const typefaces = {};
  for (const [weight, fontBytes] of Object.entries(fonts)) {
    typefaces[weight] = await embedTypeface(pdfDocument, fontBytes);
    await completeStage();
  }
  for (const [pageIndex, drawPage] of pageDrawers.entries()) {
    const canvas = createCanvas(pdfDocument.addPage([PAGE.width, PAGE.height]), typefaces);
    drawPage(canvas);
    drawFooter(canvas, pageIndex + 1, pageDrawers.length);
    await completeStage();
  }
  return pdfDocument.save();
}
