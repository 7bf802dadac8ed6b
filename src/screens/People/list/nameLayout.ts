import type { TextMetrics } from '../../../theme/textMetrics';
import type { TextVariant } from '../../../theme/typography';

interface NameSpace {
  /** The width beside the star button. */
  width: number;
  text: TextMetrics;
  /** The variant of a name that fits on one line, and of any other name. */
  variants: [regular: TextVariant, small: TextVariant];
}

export interface NameLayout {
  variant: TextVariant;
  /** The name needs its own row, or a word would break. */
  isStacked: boolean;
}

/** Chooses the variant and position with which `name` breaks between words only. */
export function getNameLayout(name: string, { width, text, variants }: NameSpace): NameLayout {
  const [regularVariant, smallVariant] = variants;
  const fitsOneLine = text.estimateLabelWidth(name, regularVariant) <= width;
  const variant = fitsOneLine ? regularVariant : smallVariant;
  return { variant, isStacked: text.estimateWordWidth([name], variant) > width };
}
