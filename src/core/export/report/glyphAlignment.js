// A TrueType file starts with a directory of tables. `glyf` holds the glyphs' outlines, and `loca`
// holds each glyph's offset in `glyf`: as a uint32, or as a uint16 that stores half the offset.

const TABLE_COUNT_OFFSET = 4;
const DIRECTORY_OFFSET = 12;
const RECORD = { size: 16, tableOffset: 8, tableLength: 12 };
const HEAD_LOCA_FORMAT_OFFSET = 50;
const SHORT_LOCA_FORMAT = 0;
const LONG_OFFSET_SIZE = 4;

const roundUp = (value, multiple) => Math.ceil(value / multiple) * multiple;

function readDirectory(view) {
  const tables = {};
  for (let index = 0; index < view.getUint16(TABLE_COUNT_OFFSET); index++) {
    const recordOffset = DIRECTORY_OFFSET + index * RECORD.size;
    const tag = String.fromCharCode(
      ...[0, 1, 2, 3].map(byte => view.getUint8(recordOffset + byte)),
    );
    tables[tag] = {
      recordOffset,
      offset: view.getUint32(recordOffset + RECORD.tableOffset),
      length: view.getUint32(recordOffset + RECORD.tableLength),
    };
  }
  return tables;
}

/**
 * Returns the font with each glyph padded to an even length. @pdf-lib/fontkit 1.1.1 halves the
 * offsets of a small subset without padding, so a glyph of odd length corrupts those after it.
 */
export function alignGlyphs(fontBytes) {
  const view = new DataView(fontBytes.buffer, fontBytes.byteOffset, fontBytes.length);
  const { head, loca, glyf } = readDirectory(view);
  if (view.getInt16(head.offset + HEAD_LOCA_FORMAT_OFFSET) === SHORT_LOCA_FORMAT) {
    return fontBytes;
  }

  // The padded table is appended, so that no other table moves.
  const glyphCount = loca.length / LONG_OFFSET_SIZE - 1;
  const tableOffset = roundUp(fontBytes.length, 4);
  const alignedBytes = new Uint8Array(tableOffset + glyf.length + glyphCount);
  const alignedView = new DataView(alignedBytes.buffer);
  alignedBytes.set(fontBytes);
  let tableLength = 0;
  for (let glyphIndex = 0; glyphIndex < glyphCount; glyphIndex++) {
    const entryOffset = loca.offset + glyphIndex * LONG_OFFSET_SIZE;
    const start = glyf.offset + view.getUint32(entryOffset);
    const end = glyf.offset + view.getUint32(entryOffset + LONG_OFFSET_SIZE);
    alignedBytes.copyWithin(tableOffset + tableLength, start, end);
    tableLength += roundUp(end - start, 2);
    alignedView.setUint32(entryOffset + LONG_OFFSET_SIZE, tableLength);
  }
  alignedView.setUint32(glyf.recordOffset + RECORD.tableOffset, tableOffset);
  alignedView.setUint32(glyf.recordOffset + RECORD.tableLength, tableLength);
  return alignedBytes;
}
