import type { StarImage } from './createStarSvg';

const YELLOW = '#ffe50c';
const BLACK = '#0a0a0a';
const PURPLE = '#a78bfa';

const STAR_COLORS = {
  fillColor: YELLOW,
  outlineColor: BLACK,
  shadowColor: BLACK,
  backgroundColor: 'none',
};

// The safe zone of an Android adaptive icon is a 66 dp circle on a 108 dp canvas.
const ADAPTIVE_DIAMETER_FRACTION = 60 / 108;

/** The images, keyed by the base name of their file in `assets/`. */
export const IMAGES: Record<string, StarImage> = {
  icon: { ...STAR_COLORS, backgroundColor: PURPLE, diameterFraction: 0.86 },
  'adaptive-icon-foreground': { ...STAR_COLORS, diameterFraction: ADAPTIVE_DIAMETER_FRACTION },
  // Android reads only the alpha channel of this image, so a shadow would distort the shape.
  'adaptive-icon-monochrome': {
    ...STAR_COLORS,
    fillColor: BLACK,
    shadowColor: 'none',
    diameterFraction: ADAPTIVE_DIAMETER_FRACTION,
  },
  // Android clips the splash image to a 192 dp circle, which is `imageWidth` in app.json.
  splash: { ...STAR_COLORS, diameterFraction: 0.96 },
};
