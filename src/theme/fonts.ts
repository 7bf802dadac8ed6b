import { Anybody_700Bold } from '@expo-google-fonts/anybody/700Bold';
import { AtkinsonHyperlegible_400Regular } from '@expo-google-fonts/atkinson-hyperlegible/400Regular';
import { AtkinsonHyperlegible_700Bold } from '@expo-google-fonts/atkinson-hyperlegible/700Bold';
import { DMMono_400Regular } from '@expo-google-fonts/dm-mono/400Regular';
import { InstrumentSans_400Regular } from '@expo-google-fonts/instrument-sans/400Regular';
import { InstrumentSans_600SemiBold } from '@expo-google-fonts/instrument-sans/600SemiBold';
import { Lexend_400Regular } from '@expo-google-fonts/lexend/400Regular';
import { Lexend_600SemiBold } from '@expo-google-fonts/lexend/600SemiBold';

import type { FontChoice } from '../domain/settings';

/** One family name for each weight, because Android ignores `fontWeight` for loaded fonts. */
export const FONT_ASSETS = {
  Anybody_700Bold,
  AtkinsonHyperlegible_400Regular,
  AtkinsonHyperlegible_700Bold,
  DMMono_400Regular,
  InstrumentSans_400Regular,
  InstrumentSans_600SemiBold,
  Lexend_400Regular,
  Lexend_600SemiBold,
};

type FontFamily = keyof typeof FONT_ASSETS;

/**
 * Each font's ascent plus descent, as a multiple of its size. iOS clips the top of a shorter line,
 * such as the accent of "É".
 */
export const MIN_LINE_HEIGHT_RATIOS: Record<FontFamily, number> = {
  Anybody_700Bold: 1.035,
  AtkinsonHyperlegible_400Regular: 1.24,
  AtkinsonHyperlegible_700Bold: 1.24,
  DMMono_400Regular: 1.302,
  InstrumentSans_400Regular: 1.22,
  InstrumentSans_600SemiBold: 1.22,
  Lexend_400Regular: 1.25,
  Lexend_600SemiBold: 1.25,
};

export type FontRole = 'display' | 'regular' | 'strong' | 'monospace';
export type FontFamilies = Record<FontRole, FontFamily>;

export const FONT_FAMILIES: Record<FontChoice, FontFamilies> = {
  standard: {
    display: 'Anybody_700Bold',
    regular: 'InstrumentSans_400Regular',
    strong: 'InstrumentSans_600SemiBold',
    monospace: 'DMMono_400Regular',
  },
  lexend: {
    display: 'Lexend_600SemiBold',
    regular: 'Lexend_400Regular',
    strong: 'Lexend_600SemiBold',
    monospace: 'Lexend_400Regular',
  },
  atkinson: {
    display: 'AtkinsonHyperlegible_700Bold',
    regular: 'AtkinsonHyperlegible_400Regular',
    strong: 'AtkinsonHyperlegible_700Bold',
    monospace: 'AtkinsonHyperlegible_400Regular',
  },
};
