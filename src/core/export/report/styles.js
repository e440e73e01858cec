import { COLORS } from '../../../theme';

// Lengths are points on an A4 page.
export const PAGE = { width: 595.28, height: 841.89 };
export const CONTENT = { x: 40, width: PAGE.width - 80, bottom: PAGE.height - 66 };
export const SECTION_GAP = 16;
export const HEADING_HEIGHT = 17;
export const NOTICE_HEIGHT = 14;

// Below the app's dark header the page is white, so that it prints well.
export const PAPER_COLORS = {
  text: COLORS.surface,
  mutedText: '#5B6270',
  accentText: '#94590A',
  rule: '#D9DCE3',
  tile: '#F4F5F7',
  droppedFrame: '#C3C8D1',
};

const createStyle = (weight, sizes, color) => ({ weight, sizes, color });

/** Text takes the first of its style's sizes at which it fits. */
export const TEXT_STYLES = {
  brand: createStyle('semiBold', [13], COLORS.textPrimary),
  title: createStyle('semiBold', [22, 18, 15, 12], COLORS.textPrimary),
  headerDetail: createStyle('regular', [9, 8], COLORS.textSecondary),
  heading: createStyle('semiBold', [8], PAPER_COLORS.text),
  statistic: createStyle('semiBold', [16], PAPER_COLORS.text),
  label: createStyle('regular', [8.5], PAPER_COLORS.mutedText),
  value: createStyle('regular', [8.5], PAPER_COLORS.text),
  body: createStyle('regular', [10, 9, 8, 7], PAPER_COLORS.text),
  notice: createStyle('semiBold', [8], PAPER_COLORS.accentText),
  footnote: createStyle('regular', [7.5], PAPER_COLORS.mutedText),
};
