import type { FontRole } from './fonts';

interface TextVariantStyle {
  fontRole: FontRole;
  fontSize: number;
  lineHeight: number;
  /** The upper limit on the system's font scale. */
  maxScale: number;
  letterSpacing?: number;
  textTransform?: 'uppercase';
}

export type TextVariant =
  | 'display'
  | 'headline'
  | 'heading'
  | 'title'
  | 'headerTitle'
  | 'lead'
  | 'body'
  | 'bodyStrong'
  | 'control'
  | 'label'
  | 'caption'
  | 'iconLabel'
  | 'badge'
  | 'overline'
  | 'monospace'
  | 'axis';

export const TEXT_VARIANTS: Record<TextVariant, TextVariantStyle> = {
  display: { fontRole: 'display', fontSize: 40, lineHeight: 44, maxScale: 1, letterSpacing: -1 },
  headline: {
    fontRole: 'display',
    fontSize: 28,
    lineHeight: 34,
    maxScale: 1.15,
    letterSpacing: -0.6,
  },
  heading: {
    fontRole: 'display',
    fontSize: 22,
    lineHeight: 28,
    maxScale: 1.5,
    letterSpacing: -0.4,
  },
  title: { fontRole: 'strong', fontSize: 18, lineHeight: 24, maxScale: 1.5 },
  headerTitle: { fontRole: 'strong', fontSize: 18, lineHeight: 24, maxScale: 1.2 },
  lead: { fontRole: 'regular', fontSize: 18, lineHeight: 26, maxScale: 2 },
  body: { fontRole: 'regular', fontSize: 16, lineHeight: 24, maxScale: 2 },
  bodyStrong: { fontRole: 'strong', fontSize: 16, lineHeight: 24, maxScale: 2 },
  control: { fontRole: 'strong', fontSize: 15, lineHeight: 20, maxScale: 1.5 },
  label: { fontRole: 'strong', fontSize: 14, lineHeight: 20, maxScale: 2 },
  caption: { fontRole: 'regular', fontSize: 14, lineHeight: 20, maxScale: 2 },
  iconLabel: { fontRole: 'strong', fontSize: 12, lineHeight: 16, maxScale: 1.2 },
  badge: {
    fontRole: 'strong',
    fontSize: 12,
    lineHeight: 18,
    maxScale: 1.5,
    letterSpacing: 0.8,
    textTransform: 'uppercase',
  },
  overline: {
    fontRole: 'monospace',
    fontSize: 12,
    lineHeight: 18,
    maxScale: 1.5,
    letterSpacing: 0.7,
    textTransform: 'uppercase',
  },
  monospace: { fontRole: 'monospace', fontSize: 14, lineHeight: 18, maxScale: 1.5 },
  axis: { fontRole: 'monospace', fontSize: 12, lineHeight: 14, maxScale: 1.15 },
};
