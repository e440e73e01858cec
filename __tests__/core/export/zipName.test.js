import { Buffer } from 'buffer';
import fc from 'fast-check';
import { getZipName } from '../../../src/core/export/zipName';

describe('getZipName', () => {
  it.each([
    ['Clavius, red filter', 'Clavius, red filter.zip'],
    ['Mönd 100% #1 月 🌕', 'Mönd 100% #1 月 🌕.zip'],
    ['Jupiter 22:30 <IR/UV>?', 'Jupiter 22_30 _IR_UV__.zip'],
    ['../../sources', '_.._sources.zip'],
    ['.hidden', 'hidden.zip'],
    ['-r', 'r.zip'],
    ['two\nlines', 'two_lines.zip'],
    ['half \uD83C', 'half _.zip'],
    ['half \uDC00\uDC00', 'half __.zip'],
    ['moon\u202Egnp', 'moon_gnp.zip'],
  ])('converts %j to %j', (reviewName, expected) => {
    expect(getZipName(reviewName)).toBe(expected);
  });

  it.each(['CON', 'nul.txt', '...', '???'])('replaces the unusable name %j', reviewName => {
    expect(getZipName(reviewName)).toBe('Craterlet export.zip');
  });

  it('returns one visible path segment of at most 255 bytes for any name', () => {
    const codeUnits = fc.array(fc.oneof(fc.nat(0x7f), fc.nat(0xffff)), { maxLength: 60 });
    fc.assert(
      fc.property(codeUnits, units => {
        const zipName = getZipName(String.fromCharCode(...units));
        expect(zipName).toMatch(/^(?!\.)[^/\\:*?"<>|\n]+\.zip$/);
        expect(zipName.isWellFormed()).toBe(true);
        expect(Buffer.byteLength(zipName)).toBeLessThanOrEqual(255);
      }),
    );
  });
});
