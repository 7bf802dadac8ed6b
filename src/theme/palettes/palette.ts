import type { ColorKey } from '../../domain/person';

export type ColorScheme = 'light' | 'dark';

/** A fill `x` carries the foreground `onX`. Every `ColorKey` carries `onPerson`. */
export type ColorRole =
  | ColorKey
  | 'onPerson'
  | 'background'
  | 'surface'
  | 'surfaceMuted'
  | 'surfacePositive'
  | 'surfaceAccent'
  | 'text'
  | 'textSecondary'
  | 'outline'
  | 'divider'
  | 'header'
  | 'onHeader'
  | 'primary'
  | 'onPrimary'
  | 'star'
  | 'onStar'
  | 'celebration'
  | 'onCelebration'
  | 'setback'
  | 'thinStarBar'
  | 'thinSetbackBar'
  | 'markRing'
  | 'destructive'
  | 'onDestructive'
  | 'toast'
  | 'onToast'
  | 'error'
  | 'shadow'
  | 'scrim';

export type Palette = Record<ColorRole, string>;
