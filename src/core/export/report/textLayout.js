// A typeface is `{ hasGlyph(character), measureText(text, size) }`.

export const PLACEHOLDER = '□';
export const LINE_HEIGHT_RATIO = 1.4;
const ELLIPSIS = '…';

const LINE_BREAKS = /\r\n?|[\v\f\u0085\u2028\u2029]/g;
// Soft hyphens, zero-width characters, direction marks and variation selectors have no shape.
const INVISIBLE_CHARACTERS = /[\u00AD\u200B-\u200F\u2060\uFEFF]|[\uFE00-\uFE0F]/g;

/** Returns `text` with only line feeds and characters that `typeface` can draw. */
export function convertToPrintable(text, typeface) {
  // The report does not position combining marks, so accented letters must be precomposed.
  const normalizedText = text
    .normalize('NFC')
    .replace(LINE_BREAKS, '\n')
    .replace(/\t/g, ' ')
    .replace(INVISIBLE_CHARACTERS, '');
  const isPrintable = character =>
    character === '\n' || (character >= ' ' && typeface.hasGlyph(character));
  return Array.from(normalizedText, character =>
    isPrintable(character) ? character : PLACEHOLDER,
  ).join('');
}

/** Breaks at spaces, and inside a word only when the word is wider than a line. */
function wrapParagraph(paragraph, { typeface, size, width }) {
  const lines = [];
  let line = '';
  let lineWidth = 0;
  for (const character of paragraph) {
    const characterWidth = typeface.measureText(character, size);
    while (character !== ' ' && line !== '' && lineWidth + characterWidth > width) {
      const breakIndex = line.lastIndexOf(' ') + 1 || line.length;
      lines.push(line.slice(0, breakIndex).trimEnd());
      line = line.slice(breakIndex);
      lineWidth = typeface.measureText(line, size);
    }
    line += character;
    lineWidth += characterWidth;
  }
  return [...lines, line.trimEnd()];
}

export function appendEllipsis(line, { typeface, size, width }) {
  const characters = Array.from(line);
  while (typeface.measureText(characters.join('') + ELLIPSIS, size) > width) {
    characters.pop();
  }
  return characters.join('') + ELLIPSIS;
}

/**
 * Wraps printable `text` at the first of the descending `sizes` at which it fits `width` by
 * `maxHeight`. If none fits, the lines past `maxHeight` are dropped and `isTruncated` is true.
 */
export function fitText(text, { typeface, sizes, width, maxHeight }) {
  const [size, ...smallerSizes] = sizes;
  const lineHeight = size * LINE_HEIGHT_RATIO;
  const allLines = text
    .split('\n')
    .flatMap(paragraph => wrapParagraph(paragraph, { typeface, size, width }));
  const lines = allLines.slice(0, Math.floor(maxHeight / lineHeight));
  const isTruncated = lines.length < allLines.length;
  if (isTruncated && smallerSizes.length > 0) {
    return fitText(text, { typeface, sizes: smallerSizes, width, maxHeight });
  }
  return { lines, typeface, size, width, height: lines.length * lineHeight, isTruncated };
}
