export const THEME_CHOICES = ['light', 'dark', 'system'] as const;
export type ThemeChoice = (typeof THEME_CHOICES)[number];

export const PALETTE_CHOICES = ['standard', 'soft', 'highContrast'] as const;
export type PaletteChoice = (typeof PALETTE_CHOICES)[number];

export const FONT_CHOICES = ['standard', 'lexend', 'atkinson'] as const;
export type FontChoice = (typeof FONT_CHOICES)[number];

export const CUES = ['star', 'setback', 'celebration'] as const;
export type Cue = (typeof CUES)[number];

export const MAX_VOLUME = 100;

export interface Settings {
  starVolume: number;
  setbackVolume: number;
  celebrationVolume: number;
  theme: ThemeChoice;
  palette: PaletteChoice;
  font: FontChoice;
  reduceMotion: boolean;
}

export const DEFAULT_SETTINGS: Settings = {
  starVolume: 80,
  setbackVolume: 30,
  celebrationVolume: 80,
  theme: 'system',
  palette: 'standard',
  font: 'standard',
  reduceMotion: false,
};

export function getVolumeKey(cue: Cue): `${Cue}Volume` {
  return `${cue}Volume`;
}
