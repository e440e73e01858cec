import { exportText } from '../../../i18n/exportText';
import { listCaptureFacts, listSettings, listStatistics } from './facts';
import { drawHeader, drawHeading, drawImagePanel, drawNotice, drawRule } from './pageParts';
import {
  CONTENT,
  HEADING_HEIGHT,
  NOTICE_HEIGHT,
  PAPER_COLORS,
  SECTION_GAP,
  TEXT_STYLES,
} from './styles';

const text = exportText.report;

const TILE = { height: 46, gap: 8, padding: 10 };
const TABLE_GAP = 24;
const TABLE_WIDTH = (CONTENT.width - TABLE_GAP) / 2;
const LABEL_WIDTH = 76;
const ROW_PADDING = 2;
const MAX_VALUE_HEIGHT = 36;
const MIN_IMAGE_HEIGHT = 170;

function drawStatistics(canvas, statistics, y) {
  const width = (CONTENT.width + TILE.gap) / statistics.length - TILE.gap;
  statistics.forEach(([label, value], index) => {
    const x = CONTENT.x + index * (width + TILE.gap);
    canvas.fillRectangle({ x, y, width, height: TILE.height }, PAPER_COLORS.tile);
    const textColumn = { x: x + TILE.padding, width: width - 2 * TILE.padding };
    canvas.drawText(value, TEXT_STYLES.statistic, { ...textColumn, y: y + 5 });
    canvas.drawText(label, TEXT_STYLES.label, { ...textColumn, y: y + 27 });
  });
  return y + TILE.height;
}

function layOutTable(canvas, title, facts) {
  const valueWidth = TABLE_WIDTH - LABEL_WIDTH;
  const rows = facts.map(([label, value]) => {
    const valueBlock = canvas.layOutText(value, TEXT_STYLES.value, valueWidth, MAX_VALUE_HEIGHT);
    return { label, valueBlock, height: valueBlock.height + 2 * ROW_PADDING };
  });
  return { title, rows, height: rows.reduce((sum, row) => sum + row.height, HEADING_HEIGHT) };
}

function drawTable(canvas, { title, rows }, x, top) {
  let y = drawHeading(canvas, { title }, { x, y: top, width: TABLE_WIDTH });
  for (const { label, valueBlock, height } of rows) {
    drawRule(canvas, { x, y, width: TABLE_WIDTH });
    canvas.drawText(label, TEXT_STYLES.label, { x, y: y + ROW_PADDING, width: LABEL_WIDTH });
    canvas.drawTextBlock(valueBlock, { x: x + LABEL_WIDTH, y: y + ROW_PADDING });
    y += height;
  }
}

/** Returns `{ block, height }`; the height includes the notice under truncated notes. */
function layOutNotes(canvas, notes, maxHeight) {
  const [content, style] = notes ? [notes, TEXT_STYLES.body] : [text.noNotes, TEXT_STYLES.label];
  const block = canvas.layOutText(content, style, CONTENT.width, maxHeight - NOTICE_HEIGHT);
  return { block, height: block.height + (block.isTruncated ? NOTICE_HEIGHT : 0) };
}

function drawNotes(canvas, { block }, top) {
  const y = drawHeading(canvas, { title: text.notes }, { ...CONTENT, y: top });
  canvas.drawTextBlock(block, { x: CONTENT.x, y });
  if (block.isTruncated) {
    drawNotice(canvas, text.notesTruncated, y + block.height);
  }
}

/** Draws page 1. The best frame takes the height that the tables and the notes leave. */
export function drawSummaryPage(canvas, plan, bestFrameBitmap) {
  const { review, selection, bestFrameIndex } = plan;
  const statisticsBottom = drawStatistics(canvas, listStatistics(plan), drawHeader(canvas, plan));
  const caption = text.formatBestFrame(bestFrameIndex, selection.keepFlags[bestFrameIndex] === 1);
  const imageTop = drawHeading(
    canvas,
    { title: text.bestFrame, caption },
    { ...CONTENT, y: statisticsBottom + SECTION_GAP },
  );

  const tables = [
    layOutTable(canvas, text.capture, listCaptureFacts(plan)),
    layOutTable(canvas, text.settings, listSettings(plan)),
  ];
  const tablesHeight = Math.max(...tables.map(table => table.height));
  const sharedHeight = CONTENT.bottom - imageTop - tablesHeight - 2 * SECTION_GAP - HEADING_HEIGHT;
  const notes = layOutNotes(canvas, review.notes.trim(), sharedHeight - MIN_IMAGE_HEIGHT);
  const imageHeight = sharedHeight - notes.height;

  drawImagePanel(canvas, bestFrameBitmap, { y: imageTop, height: imageHeight });
  const tablesTop = imageTop + imageHeight + SECTION_GAP;
  tables.forEach((table, index) =>
    drawTable(canvas, table, CONTENT.x + index * (TABLE_WIDTH + TABLE_GAP), tablesTop),
  );
  drawNotes(canvas, notes, tablesTop + tablesHeight + SECTION_GAP);
}
