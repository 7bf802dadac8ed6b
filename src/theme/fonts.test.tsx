import { globSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { MIN_LINE_HEIGHT_RATIOS } from './fonts';

const FONT_DIRECTORY = path.join(__dirname, '../../node_modules/@expo-google-fonts');

/** Returns (ascender − descender) / unitsPerEm from the `hhea` and `head` tables of the font. */
function readLineHeightRatio(fontFamily: string) {
  const [fontPath] = globSync(`${FONT_DIRECTORY}/*/*/${fontFamily}.ttf`);
  const font = readFileSync(fontPath);
  // The first occurrence of a tag is its record in the table directory.
  const getTableOffset = (tag: string) => font.readUInt32BE(font.indexOf(tag) + 8);
  const ascender = font.readInt16BE(getTableOffset('hhea') + 4);
  const descender = font.readInt16BE(getTableOffset('hhea') + 6);
  return (ascender - descender) / font.readUInt16BE(getTableOffset('head') + 18);
}

test.each(Object.entries(MIN_LINE_HEIGHT_RATIOS))(
  'the line height ratio of %s is that of its file',
  (fontFamily, ratio) => {
    expect(ratio).toBeCloseTo(readLineHeightRatio(fontFamily), 3);
  },
);
