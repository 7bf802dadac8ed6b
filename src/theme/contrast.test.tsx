import { COLOR_KEYS } from '../domain/person';
import type { ColorRole } from './palettes/palette';
import { createTheme } from './theme';

const MIN_GRAPHIC_RATIO = 3;

const SURFACES: ColorRole[] = [
  'background',
  'surface',
  'surfaceMuted',
  'surfacePositive',
  'surfaceAccent',
];

type Usage = [foreground: ColorRole, surfaces: readonly ColorRole[]];

const TEXT_USAGES: Usage[] = [
  ['text', SURFACES],
  ['textSecondary', SURFACES],
  ['onHeader', ['header']],
  ['onPerson', COLOR_KEYS],
  ['onPrimary', ['primary']],
  ['onStar', ['star']],
  ['onCelebration', ['celebration']],
  ['onDestructive', ['destructive']],
  ['onToast', ['toast']],
];

const OUTLINE_USAGES: Usage[] = [
  ['outline', [...SURFACES, 'celebration']],
  ['thinStarBar', ['surface']],
  ['thinSetbackBar', ['surface']],
  ['error', ['background', 'surface']],
  // A focused input, a chart's selection and goal lines, and the fill of a track.
  ['primary', ['background', 'surface', 'surfaceMuted', 'surfaceAccent']],
];

/** Shapes with a light and a dark colour. On each surface, one of the two forms the boundary. */
const TWO_COLOR_SHAPES: [shape: string, colors: ColorRole[], surfaces: ColorRole[]][] = [
  ['a star', ['onStar', 'star'], ['background', 'surface', 'header']],
  ['a net mark', ['onStar', 'markRing'], ['surface', 'surfaceAccent', 'star', 'setback']],
  ['a button in the header', ['outline', 'surface'], ['header']],
];

/** The WCAG 2 relative luminance of `color`, which has the form #rrggbb. */
function calculateLuminance(color: string) {
  if (!/^#[0-9a-f]{6}$/i.test(color)) throw new Error(`Expected #rrggbb, received ${color}`);

  function readLinearChannel(offset: number) {
    const value = parseInt(color.slice(offset, offset + 2), 16) / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  }
  return (
    0.2126 * readLinearChannel(1) + 0.7152 * readLinearChannel(3) + 0.0722 * readLinearChannel(5)
  );
}

function calculateContrast(firstColor: string, secondColor: string) {
  const luminances = [firstColor, secondColor].map(calculateLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

test.each([
  ['#000000', '#ffffff', 21],
  ['#ffffff', '#767676', 4.54],
  ['#0000ff', '#ffffff', 8.59],
])('the contrast of %s and %s is %d:1', (firstColor, secondColor, expectedRatio) => {
  expect(calculateContrast(firstColor, secondColor)).toBeCloseTo(expectedRatio);
});

describe.each([
  ['standard', 'light', 4.5],
  ['standard', 'dark', 4.5],
  ['soft', 'light', 4.5],
  ['soft', 'dark', 4.5],
  ['highContrast', 'light', 7],
  ['highContrast', 'dark', 7],
] as const)('the %s %s palette', (palette, colorScheme, minTextRatio) => {
  const { colors } = createTheme({ palette, colorScheme, font: 'standard' });

  /** Returns the `surfaces` on which none of `foregrounds` reaches `minRatio`. */
  function findLowContrastSurfaces(
    foregrounds: ColorRole[],
    surfaces: readonly ColorRole[],
    minRatio: number,
  ) {
    return surfaces.filter((surface) =>
      foregrounds.every((role) => calculateContrast(colors[role], colors[surface]) < minRatio),
    );
  }

  test.each(TEXT_USAGES)(`has ${minTextRatio}:1 for text in %s`, (foreground, surfaces) => {
    expect(findLowContrastSurfaces([foreground], surfaces, minTextRatio)).toEqual([]);
  });

  test.each(OUTLINE_USAGES)('has 3:1 for an outline in %s', (foreground, surfaces) => {
    expect(findLowContrastSurfaces([foreground], surfaces, MIN_GRAPHIC_RATIO)).toEqual([]);
  });

  test.each(TWO_COLOR_SHAPES)('has 3:1 for the boundary of %s', (_shape, shapeColors, surfaces) => {
    expect(findLowContrastSurfaces(shapeColors, surfaces, MIN_GRAPHIC_RATIO)).toEqual([]);
  });

  test.each(COLOR_KEYS)('has 3:1 for the boundary of an avatar in %s', (colorKey) => {
    expect(findLowContrastSurfaces(['onPerson', colorKey], SURFACES, MIN_GRAPHIC_RATIO)).toEqual(
      [],
    );
  });
});

test.each(['standard', 'soft', 'highContrast'] as const)(
  'the celebration is a dark fill in the %s dark palette',
  (palette) => {
    const { colors } = createTheme({ palette, colorScheme: 'dark', font: 'standard' });

    expect(calculateLuminance(colors.celebration)).toBeLessThan(0.05);
  },
);
