import { alignGlyphs } from './glyphAlignment';

// Substitutions would change what the user typed, such as "->" into an arrow. pdf-lib ignores
// glyph positioning, so computing it would only take time.
const DISABLED_FEATURES = ['calt', 'ccmp', 'frac', 'numr', 'dnom', 'kern', 'mark', 'mkmk'];

/** Embeds the glyphs that get used, and returns `{ font, hasGlyph, measureText }`. */
export async function embedTypeface(pdfDocument, fontBytes) {
  const features = Object.fromEntries(DISABLED_FEATURES.map(feature => [feature, false]));
  const font = await pdfDocument.embedFont(alignGlyphs(fontBytes), { subset: true, features });
  const codePoints = new Set(font.getCharacterSet());
  const unitWidths = new Map();

  // Each call into the font runs its whole shaping engine, so a character is measured once.
  function measureText(text, size) {
    let unitWidth = 0;
    for (const character of text) {
      if (!unitWidths.has(character)) {
        unitWidths.set(character, font.widthOfTextAtSize(character, 1));
      }
      unitWidth += unitWidths.get(character);
    }
    return unitWidth * size;
  }

  return { font, measureText, hasGlyph: character => codePoints.has(character.codePointAt(0)) };
}
