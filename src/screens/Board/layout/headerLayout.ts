import type { TextMetrics } from '../../../theme/textMetrics';
import { MIN_TARGET_SIZE } from '../../../theme/tokens';
import type { TextVariant } from '../../../theme/typography';

/** The width that the back button, the links and the padding take. */
const CONTROLS_WIDTH = 200;
const AVATAR_WIDTH = 36;
/** From the largest to the smallest. */
const NAME_VARIANTS = ['headline', 'heading', 'headerTitle', 'control', 'iconLabel'] as const;

interface HeaderLayout {
  nameVariant: TextVariant;
  /** The number of lines that leave the header's height unchanged. */
  maxLineCount: number;
  hasAvatar: boolean;
}

/** Returns the largest text in which `name` fits beside the avatar, or else the smallest without it. */
export function calculateHeaderLayout(
  name: string,
  width: number,
  text: TextMetrics,
): HeaderLayout {
  const nameWidth = width - CONTROLS_WIDTH - AVATAR_WIDTH;
  const getMaxLineCount = (variant: TextVariant): number =>
    Math.floor(MIN_TARGET_SIZE / text.getLineHeight(variant));
  const fittingVariant = NAME_VARIANTS.find(
    (variant) =>
      text.estimateWordWidth([name], variant) <= nameWidth &&
      text.estimateLabelWidth(name, variant) <= nameWidth * getMaxLineCount(variant),
  );
  const nameVariant = fittingVariant ?? 'iconLabel';
  return {
    nameVariant,
    maxLineCount: getMaxLineCount(nameVariant),
    hasAvatar: fittingVariant !== undefined,
  };
}
