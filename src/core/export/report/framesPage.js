import { CONTACT_IMAGE_SIZE } from '../../../constants/exportFiles';
import { exportText } from '../../../i18n/exportText';
import { COLORS } from '../../../theme';
import { computeChartBars, getLowestDetail } from '../../scoring/chart';
import { listFrameIndices } from '../../scoring/selection';
import { listContactFrames } from '../contactFrames';
import { formatFrameRange, groupFrameRanges } from '../frameRanges';
import { drawHeader, drawHeading, drawImagePanel, drawNotice, drawRule } from './pageParts';
import { CONTENT, NOTICE_HEIGHT, PAPER_COLORS, SECTION_GAP, TEXT_STYLES } from './styles';

const text = exportText.report;

const CONTACT_HEIGHT = (CONTENT.width * CONTACT_IMAGE_SIZE.height) / CONTACT_IMAGE_SIZE.width;
const CHART = { height: 52, axisHeight: 14, maxBarCount: 120, minBarHeight: 4, barGap: 1 };

function drawContactImage(canvas, { selection }, contactBitmap, top) {
  const caption = text.formatContactFrames(listContactFrames(selection).map(({ index }) => index));
  const y = drawHeading(canvas, { title: text.contact, caption }, { ...CONTENT, y: top });
  drawImagePanel(canvas, contactBitmap, { y, height: CONTACT_HEIGHT });
  return y + CONTACT_HEIGHT;
}

function drawDetailChart(canvas, { selection, source }, top) {
  const heading = { title: text.chart, caption: text.formatChartKey(getLowestDetail(selection)) };
  const baseline = drawHeading(canvas, heading, { ...CONTENT, y: top }) + CHART.height;
  const frameIndices = listFrameIndices(selection, { filter: 'all', order: 'sequence' });
  const bars = computeChartBars(selection, frameIndices, CHART.maxBarCount);
  const barPitch = (CONTENT.width + CHART.barGap) / bars.length;
  bars.forEach(({ level, keptFraction }, index) => {
    const column = { x: CONTENT.x + index * barPitch, width: barPitch - CHART.barGap };
    const fillBar = (height, color) =>
      canvas.fillRectangle({ ...column, y: baseline - height, height }, color);
    const barHeight = CHART.minBarHeight + level * (CHART.height - CHART.minBarHeight);
    fillBar(barHeight, PAPER_COLORS.droppedFrame);
    if (keptFraction > 0) {
      fillBar(barHeight * keptFraction, COLORS.accent);
    }
  });
  drawRule(canvas, { ...CONTENT, y: baseline });
  const axis = { ...CONTENT, y: baseline + 3 };
  canvas.drawText(text.formatFrame(0), TEXT_STYLES.footnote, axis);
  const lastFrameLabel = text.formatFrame(source.frameCount - 1);
  canvas.drawText(lastFrameLabel, TEXT_STYLES.footnote, { ...axis, align: 'right' });
  return baseline + CHART.axisHeight;
}

function drawKeptFrames(canvas, { keptIndices }, top) {
  const heading = { title: text.keptFrames, caption: text.formatKeptCaption(keptIndices.length) };
  const y = drawHeading(canvas, heading, { ...CONTENT, y: top });
  const ranges = groupFrameRanges(keptIndices);
  const block = canvas.layOutText(
    ranges.map(formatFrameRange).join(', '),
    TEXT_STYLES.body,
    CONTENT.width,
    CONTENT.bottom - y - NOTICE_HEIGHT,
  );
  // The notice replaces the ellipsis, which could cut the last number short.
  canvas.drawTextBlock({ ...block, isTruncated: false }, { x: CONTENT.x, y });
  if (block.isTruncated) {
    const printedRangeCount = block.lines.join(' ').split(' ').length;
    const omittedCount = ranges.slice(printedRangeCount).reduce((sum, { count }) => sum + count, 0);
    drawNotice(canvas, text.formatOmittedFrames(omittedCount), y + block.height);
  }
}

/** Draws page 2. */
export function drawFramesPage(canvas, plan, contactBitmap) {
  const contactBottom = drawContactImage(canvas, plan, contactBitmap, drawHeader(canvas, plan));
  const hasChart = plan.source.frameCount > 1;
  const chartBottom = hasChart
    ? drawDetailChart(canvas, plan, contactBottom + SECTION_GAP)
    : contactBottom;
  drawKeptFrames(canvas, plan, chartBottom + SECTION_GAP);
}
