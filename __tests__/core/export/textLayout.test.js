import fc from 'fast-check';
import {
  appendEllipsis,
  convertToPrintable,
  fitText,
} from '../../../src/core/export/report/textLayout';

/** A monospaced typeface in which a character is `size` wide, with Latin-1 glyphs only. */
const typeface = {
  hasGlyph: character => character.codePointAt(0) < 256,
  measureText: (text, size) => text.length * size,
};

const wrapText = (text, width) =>
  fitText(text, { typeface, sizes: [1], width, maxHeight: Infinity }).lines;

describe('convertToPrintable', () => {
  it.each([
    ['a missing character with one placeholder', 'a月🌕b', 'a□□b'],
    ['a control character with a placeholder', 'a\0b', 'a□b'],
    ['a combining accent with the accented letter', 'e\u0301', 'é'],
    ['each kind of line break with a line feed', 'a\r\nb\rc\u2028d', 'a\nb\nc\nd'],
    ['a tab with a space', 'a\tb', 'a b'],
    ['an invisible character with nothing', 'a\u200D\uFE0Fb', 'ab'],
  ])('replaces %s', (_, text, expected) => {
    expect(convertToPrintable(text, typeface)).toBe(expected);
  });
});

describe('fitText', () => {
  it('breaks lines at spaces', () => {
    expect(wrapText('one two three', 7)).toEqual(['one two', 'three']);
  });

  it('breaks a word that is wider than a line', () => {
    expect(wrapText('a bcdefghij', 4)).toEqual(['a', 'bcde', 'fghi', 'j']);
  });

  it('keeps empty lines', () => {
    expect(wrapText('a\n\nb', 4)).toEqual(['a', '', 'b']);
  });

  it('keeps every visible character within the width for any text', () => {
    const texts = fc.string({ unit: fc.constantFrom('a', 'b', 'c', ' ', '\n'), maxLength: 80 });
    fc.assert(
      fc.property(texts, fc.integer({ min: 1, max: 12 }), (text, width) => {
        const lines = wrapText(text, width);
        expect(lines.join('').replace(/\s/g, '')).toBe(text.replace(/\s/g, ''));
        expect(lines.filter(line => line.length > width)).toEqual([]);
      }),
    );
  });

  it('takes the largest size at which the text fits', () => {
    const block = fitText('abcd', { typeface, sizes: [4, 2, 1], width: 8, maxHeight: 6 });
    expect(block).toMatchObject({ lines: ['abcd'], size: 2, isTruncated: false });
  });

  it('truncates at the smallest size when no size fits', () => {
    const block = fitText('a\nb\nc', { typeface, sizes: [2, 1], width: 8, maxHeight: 3 });
    expect(block).toMatchObject({ lines: ['a', 'b'], size: 1, isTruncated: true });
  });
});

describe('appendEllipsis', () => {
  it('shortens the line until the ellipsis fits', () => {
    expect(appendEllipsis('abcd', { typeface, size: 1, width: 4 })).toBe('abc…');
  });
});
