import {
  LineCapStyle,
  concatTransformationMatrix,
  drawObject,
  popGraphicsState,
  pushGraphicsState,
  rgb,
} from 'pdf-lib';
import { LINE_HEIGHT_RATIO, appendEllipsis, convertToPrintable, fitText } from './textLayout';

/** The baseline's distance from the top of a line, which centers Inter's capitals in the line. */
const BASELINE_RATIO = 1.06;

function parseColor(hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map(channel => parseInt(channel, 16) / 255);
  return rgb(red, green, blue);
}

/**
 * Draws on one PDF page, in points from its top left corner and with '#RRGGBB' colors.
 * A text style is `{ weight, sizes, color }`, and `weight` is a key of `typefaces`.
 */
export function createCanvas(page, typefaces) {
  const flipY = y => page.getHeight() - y;
  const textBlocks = [];

  /** Returns a block for drawTextBlock. Without `maxHeight`, the block has at most one line. */
  function layOutText(text, { weight, sizes, color }, width, maxHeight = undefined) {
    const typeface = typefaces[weight];
    const singleLineHeight = (sizes[0] + 1) * LINE_HEIGHT_RATIO;
    const options = { typeface, sizes, width, maxHeight: maxHeight ?? singleLineHeight };
    return { ...fitText(convertToPrintable(text, typeface), options), color };
  }

  /** A truncated block ends in an ellipsis. `align` is 'left' or 'right'. */
  function drawTextBlock(block, { x, y, align = 'left' }) {
    const { lines, typeface, size, width, isTruncated } = block;
    textBlocks.push(block);
    lines.forEach((line, lineIndex) => {
      const text =
        isTruncated && lineIndex === lines.length - 1 ? appendEllipsis(line, block) : line;
      page.drawText(text, {
        x: align === 'right' ? x + width - typeface.measureText(text, size) : x,
        y: flipY(y + (lineIndex * LINE_HEIGHT_RATIO + BASELINE_RATIO) * size),
        font: typeface.font,
        size,
        color: parseColor(block.color),
      });
    });
  }

  function drawText(text, style, { width, maxHeight, ...position }) {
    drawTextBlock(layOutText(text, style, width, maxHeight), position);
  }

  function fillRectangle({ x, y, width, height }, color) {
    page.drawRectangle({ x, y: flipY(y + height), width, height, color: parseColor(color) });
  }

  function fillCircle({ x, y, radius }, color) {
    page.drawCircle({ x, y: flipY(y), size: radius, color: parseColor(color) });
  }

  function strokePath(svgPath, { x, y, scale, lineWidth }, color) {
    page.drawSvgPath(svgPath, {
      x,
      y: flipY(y),
      scale,
      borderColor: parseColor(color),
      borderWidth: lineWidth,
      borderLineCap: LineCapStyle.Round,
    });
  }

  /** Centers a gray bitmap in `box` at its own aspect ratio. */
  function drawBitmap({ width, height, pixels }, box) {
    // embedPng would decode, expand to RGB and deflate the image, which takes Hermes many seconds.
    const { context } = page.doc;
    const image = context.stream(pixels, {
      Type: 'XObject',
      Subtype: 'Image',
      Width: width,
      Height: height,
      ColorSpace: 'DeviceGray',
      BitsPerComponent: 8,
    });
    const scale = Math.min(box.width / width, box.height / height);
    const left = box.x + (box.width - width * scale) / 2;
    const bottom = flipY(box.y + (box.height + height * scale) / 2);
    page.pushOperators(
      pushGraphicsState(),
      concatTransformationMatrix(width * scale, 0, 0, height * scale, left, bottom),
      drawObject(page.node.newXObject('Image', context.register(image))),
      popGraphicsState(),
    );
  }

  return {
    layOutText,
    drawTextBlock,
    drawText,
    fillRectangle,
    fillCircle,
    strokePath,
    drawBitmap,
    hasDrawnText: text => textBlocks.some(({ lines }) => lines.some(line => line.includes(text))),
  };
}
