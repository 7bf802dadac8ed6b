import { clamp } from '../../../domain/clamp';
import type { Goal } from '../../../domain/goal';
import { getTokenSlotRange } from '../../../domain/goalSegments';
import { BORDER_WIDTH, SPACING } from '../../../theme/tokens';
import type { TextVariant } from '../../../theme/typography';
import type { BoardLayout } from './boardLayout';
import { fitSlotArea, type SlotArea } from './slotGrid';
import type { BoardMetrics } from './useBoardMetrics';

const SIZES = {
  compact: { gap: 8, actionsHeight: 64, maxSlotSize: 48, maxPictureSize: 140 },
  regular: { gap: 10, actionsHeight: 88, maxSlotSize: 60, maxPictureSize: 180 },
  expanded: { gap: 16, actionsHeight: 96, maxSlotSize: 110, maxPictureSize: 340 },
};
/** The width of the picture with its avatar and stars, as a multiple of the picture's size. */
export const PICTURE_AREA_RATIO = 1.6;
const BESIDE_PICTURE_RATIO = 0.26;
const MAX_WIDTH = 900;
const MIN_PICTURE_SIZE = 56;
const MIN_STACKED_PICTURE_SIZE = 96;
const MIN_SLOT_AREA_HEIGHT = 44;
const SLOT_HEIGHT_RATIO = 0.2;
const ROW_INSET = 2 * (SPACING.sm + BORDER_WIDTH.thick);

export interface CelebrationLayout {
  width: number;
  gap: number;
  pictureSize: number;
  /** The picture is above the text instead of beside it. */
  isStacked: boolean;
  headlineVariant: TextVariant;
  rewardVariant: TextVariant;
  captionVariant: TextVariant;
  slotArea: SlotArea;
}

interface CelebrationContent {
  goal: Goal;
  headline: string;
  caption: string;
}

export function calculateCelebrationLayout(
  { goal, headline, caption }: CelebrationContent,
  { bodyWidth, goalAreaHeight }: BoardLayout,
  { sizeClass, isLandscape, text }: BoardMetrics,
): CelebrationLayout {
  const { gap, actionsHeight, maxSlotSize, maxPictureSize } = SIZES[sizeClass];
  const width = Math.min(bodyWidth, MAX_WIDTH);
  const slotArea = fitSlotArea(getTokenSlotRange(goal).slotCount, {
    width: width - ROW_INSET,
    height: Math.max(goalAreaHeight * SLOT_HEIGHT_RATIO, MIN_SLOT_AREA_HEIGHT),
    maxSlotSize,
  });
  const captionVariant = sizeClass === 'compact' ? 'axis' : 'overline';
  const rowHeight =
    slotArea.height + text.estimateHeight(caption, captionVariant, slotArea.width) + ROW_INSET;
  const freeHeight = goalAreaHeight - actionsHeight - rowHeight - 3 * gap;

  const isHeadlineShort = text.estimateWidth(headline, 'display') <= width;
  const headlineVariant = isHeadlineShort ? 'display' : 'headline';
  const textHeight =
    text.estimateHeight(headline, headlineVariant, width) +
    text.estimateHeight(goal.rewardText, 'title', width - SPACING.xxxl);
  const stackedSize = freeHeight - textHeight - 2 * gap - SPACING.sm;

  const isTablet = sizeClass === 'expanded';
  const sizes = { width, gap, slotArea, captionVariant } as const;
  if (stackedSize >= MIN_STACKED_PICTURE_SIZE && !(isTablet && isLandscape)) {
    const pictureSize = Math.min(stackedSize, maxPictureSize);
    return { ...sizes, pictureSize, isStacked: true, headlineVariant, rewardVariant: 'title' };
  }

  const pictureSize = clamp(freeHeight - gap, MIN_PICTURE_SIZE, width * BESIDE_PICTURE_RATIO);
  const besideSizes = { ...sizes, pictureSize, isStacked: false };
  if (isTablet) return { ...besideSizes, headlineVariant, rewardVariant: 'title' };

  const textWidth = width - pictureSize * PICTURE_AREA_RATIO - SPACING.md;
  const fitsHeading =
    text.estimateHeight(headline, 'heading', textWidth) + text.getLineHeight('control') <=
    Math.max(freeHeight, pictureSize);
  return {
    ...besideSizes,
    headlineVariant: fitsHeading ? 'heading' : 'headerTitle',
    rewardVariant: 'control',
  };
}
