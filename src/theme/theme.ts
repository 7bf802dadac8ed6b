import { createContext, use } from 'react';

import { DEFAULT_SETTINGS, type FontChoice, type PaletteChoice } from '../domain/settings';
import { FONT_FAMILIES, type FontFamilies } from './fonts';
import { HIGH_CONTRAST_PALETTES } from './palettes/highContrast';
import type { ColorScheme, Palette } from './palettes/palette';
import { SOFT_PALETTES } from './palettes/soft';
import { STANDARD_PALETTES } from './palettes/standard';

export interface ThemeOptions {
  colorScheme: ColorScheme;
  palette: PaletteChoice;
  font: FontChoice;
}

export interface Theme extends ThemeOptions {
  colors: Palette;
  fontFamilies: FontFamilies;
  boxShadow: string;
}

const PALETTES: Record<PaletteChoice, Record<ColorScheme, Palette>> = {
  standard: STANDARD_PALETTES,
  soft: SOFT_PALETTES,
  highContrast: HIGH_CONTRAST_PALETTES,
};

const SHADOW_OFFSETS: Record<ColorScheme, string> = { light: '3px 3px', dark: '0px 5px' };

export function createTheme(options: ThemeOptions): Theme {
  const colors = PALETTES[options.palette][options.colorScheme];
  return {
    ...options,
    colors,
    fontFamilies: FONT_FAMILIES[options.font],
    boxShadow: `${SHADOW_OFFSETS[options.colorScheme]} 0px ${colors.shadow}`,
  };
}

export const ThemeContext = createContext(
  createTheme({
    colorScheme: 'light',
    palette: DEFAULT_SETTINGS.palette,
    font: DEFAULT_SETTINGS.font,
  }),
);

export function useTheme(): Theme {
  return use(ThemeContext);
}
