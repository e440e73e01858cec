import { FRAMES_PER_PAGE } from '../../constants/limits';
import { SPACING } from '../../theme';
import { clamp } from '../../utils/math';

export const CELL_GAP = SPACING.sm;

const COLUMN_COUNTS = [2, 3, 4, 6];
/** The caption "#5999 100%" needs this width at the default text size. */
const MIN_CELL_WIDTH = 82;
const MIN_PICTURE_HEIGHT = 60;
const MIN_CAPTION_HEIGHT = 24;
/** Captions grow to this height when the pictures leave room. */
const MAX_CAPTION_HEIGHT = 34;

/**
 * Returns the cell's lengths for the column count that shows the largest pictures in
 * `width` × `height`. If a whole page cannot fit, it returns a compact layout that scrolls.
 */
export function computeGridLayout({ width, height, aspectRatio, fontScale }) {
  const layouts = COLUMN_COUNTS.map(columnCount => {
    const rowCount = FRAMES_PER_PAGE / columnCount;
    const cellWidth = Math.floor((width - CELL_GAP * (columnCount - 1)) / columnCount);
    const rowHeight = Math.floor((height - CELL_GAP * (rowCount - 1)) / rowCount);
    const availableHeight = rowHeight - MIN_CAPTION_HEIGHT * fontScale;
    const naturalHeight = Math.max(MIN_PICTURE_HEIGHT, cellWidth / aspectRatio);
    const doesFit = availableHeight >= MIN_PICTURE_HEIGHT;
    const pictureHeight = doesFit
      ? Math.min(availableHeight, naturalHeight)
      : clamp(naturalHeight, MIN_PICTURE_HEIGHT, Math.max(cellWidth, MIN_PICTURE_HEIGHT));
    const pictureWidth = Math.min(cellWidth, pictureHeight * aspectRatio);
    const captionHeight = clamp(rowHeight - pictureHeight, MIN_CAPTION_HEIGHT, MAX_CAPTION_HEIGHT);
    return { cellWidth, pictureHeight, captionHeight, pictureWidth, doesFit };
  });
  const legible = layouts.filter(({ cellWidth }) => cellWidth >= MIN_CELL_WIDTH * fontScale);
  const fitting = legible.filter(({ doesFit }) => doesFit);
  fitting.sort((first, second) => second.pictureWidth - first.pictureWidth);
  const { cellWidth, pictureHeight, captionHeight } = fitting[0] ?? legible.at(-1) ?? layouts[0];
  return { cellWidth: Math.max(0, cellWidth), pictureHeight, captionHeight };
}
