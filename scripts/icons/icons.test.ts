import { readFileSync } from 'node:fs';
import path from 'node:path';

const PNG_COLOR_TYPES = { 2: 'RGB', 6: 'RGBA' };

function readPngHeader(fileName) {
  const file = readFileSync(path.join(__dirname, '../../assets', fileName));
  return {
    width: file.readUInt32BE(16),
    height: file.readUInt32BE(20),
    colorType: PNG_COLOR_TYPES[file.readUInt8(25)],
  };
}

test('icon.png is 1024 px square with no alpha channel, as the App Store requires', () => {
  expect(readPngHeader('icon.png')).toEqual({ width: 1024, height: 1024, colorType: 'RGB' });
});

test.each(['adaptive-icon-foreground.png', 'adaptive-icon-monochrome.png', 'splash.png'])(
  '%s is 1024 px square with an alpha channel',
  (fileName) => {
    expect(readPngHeader(fileName)).toEqual({ width: 1024, height: 1024, colorType: 'RGBA' });
  },
);
