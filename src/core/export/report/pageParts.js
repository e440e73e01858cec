import { exportText } from '../../../i18n/exportText';
import { COLORS } from '../../../theme';
import { MARK } from '../../../theme/mark';
import { CONTENT, HEADING_HEIGHT, PAGE, PAPER_COLORS, SECTION_GAP, TEXT_STYLES } from './styles';
import { PLACEHOLDER } from './textLayout';

const text = exportText.report;

const MARK_SIDE = 24;
const BRAND_TOP = 22;
const TITLE_TOP = 54;
const TITLE_HEIGHT = 35;
const HEADER_HEIGHT = 116;
const ACCENT_BAR_HEIGHT = 2;
const FOOTER_TOP = CONTENT.bottom + 12;
const FOOTER_LINE_HEIGHT = 11;

function drawMark(canvas, x, y) {
  const scale = MARK_SIDE / MARK.size;
  const fillCircle = ({ cx, cy, r }, color) =>
    canvas.fillCircle({ x: x + cx * scale, y: y + cy * scale, radius: r * scale }, color);
  const bracketsPosition = { x, y, scale, lineWidth: MARK.bracketsWidth };
  canvas.strokePath(MARK.bracketsPath, bracketsPosition, COLORS.accent);
  fillCircle(MARK.disc, MARK.discColor);
  MARK.craters.forEach(crater => fillCircle(crater, MARK.craterColor));
}

export function drawRule(canvas, { x, y, width }) {
  canvas.fillRectangle({ x, y, width, height: 0.5 }, PAPER_COLORS.rule);
}

/** Returns the y at which the page's content starts. */
export function drawHeader(canvas, { review, source, createdAt }) {
  const band = { x: 0, y: 0, width: PAGE.width, height: HEADER_HEIGHT };
  canvas.fillRectangle(band, COLORS.background);
  canvas.fillRectangle({ ...band, y: HEADER_HEIGHT, height: ACCENT_BAR_HEIGHT }, COLORS.accent);

  drawMark(canvas, CONTENT.x, BRAND_TOP);
  const brandPosition = { ...CONTENT, x: CONTENT.x + MARK_SIDE + 8, y: BRAND_TOP + 3 };
  canvas.drawText(exportText.appName, TEXT_STYLES.brand, brandPosition);
  const datePosition = { ...CONTENT, y: BRAND_TOP + 6, align: 'right' };
  canvas.drawText(text.formatByline(createdAt), TEXT_STYLES.headerDetail, datePosition);

  const title = canvas.layOutText(review.name, TEXT_STYLES.title, CONTENT.width, TITLE_HEIGHT);
  canvas.drawTextBlock(title, { x: CONTENT.x, y: TITLE_TOP + TITLE_HEIGHT - title.height });
  const subtitle = review.isSample ? text.formatSampleName(source.fileName) : source.fileName;
  canvas.drawText(subtitle, TEXT_STYLES.headerDetail, { ...CONTENT, y: TITLE_TOP + TITLE_HEIGHT });
  return HEADER_HEIGHT + ACCENT_BAR_HEIGHT + SECTION_GAP;
}

/** Draws `title` with an optional `caption` at the right, and returns the y below them. */
export function drawHeading(canvas, { title, caption }, { x, y, width }) {
  canvas.fillRectangle({ x, y: y + 1, width: 2, height: 9 }, COLORS.accent);
  canvas.drawText(title.toUpperCase(), TEXT_STYLES.heading, { x: x + 7, y, width });
  if (caption) {
    canvas.drawText(caption, TEXT_STYLES.label, { x, y: y - 0.5, width, align: 'right' });
  }
  return y + HEADING_HEIGHT;
}

/** Draws the line, NOTICE_HEIGHT high, that says where truncated content continues. */
export function drawNotice(canvas, notice, y) {
  canvas.drawText(notice, TEXT_STYLES.notice, { ...CONTENT, y: y + 3 });
}

export function drawImagePanel(canvas, bitmap, { y, height }) {
  const box = { ...CONTENT, y, height };
  canvas.fillRectangle(box, COLORS.frameBackground);
  canvas.drawBitmap(bitmap, box);
}

/** Call it last: it explains the placeholder if the page has one. */
export function drawFooter(canvas, pageNumber, pageCount) {
  const lines = [text.previewNotice, text.scoreNotice];
  if (canvas.hasDrawnText(PLACEHOLDER)) {
    lines.push(text.formatPlaceholderNotice(PLACEHOLDER));
  }
  drawRule(canvas, { ...CONTENT, y: FOOTER_TOP });
  const y = FOOTER_TOP + 6;
  lines.forEach((line, index) =>
    canvas.drawText(line, TEXT_STYLES.footnote, { ...CONTENT, y: y + index * FOOTER_LINE_HEIGHT }),
  );
  const pageLabel = text.formatPageNumber(pageNumber, pageCount);
  canvas.drawText(pageLabel, TEXT_STYLES.footnote, { ...CONTENT, y, align: 'right' });
}
