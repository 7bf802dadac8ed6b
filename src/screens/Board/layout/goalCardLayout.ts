/** Sizes the parts of the goal card. The picture shrinks first, and then the description goes. */
import { clamp } from '../../../domain/clamp';
import { type Goal, isLongTarget, listGoalRewards } from '../../../domain/goal';
import { getSegmentSize, listProgressStops } from '../../../domain/goalSegments';
import type { Reward } from '../../../domain/reward';
import { BORDER_WIDTH, MIN_TARGET_SIZE, SPACING } from '../../../theme/tokens';
import type { TextVariant } from '../../../theme/typography';
import type { BoardLayout } from './boardLayout';
import { fitSlotArea, type SlotArea } from './slotGrid';
import { calculateTrackLayout, type TrackLayout } from './trackLayout';
import type { BoardMetrics } from './useBoardMetrics';

const SIZES = {
  compact: { padding: 8, gap: 4, maxSlotSize: 72, maxPictureSize: 140, trackEndSize: 48 },
  regular: { padding: 12, gap: 6, maxSlotSize: 96, maxPictureSize: 180, trackEndSize: 48 },
  expanded: { padding: 20, gap: 12, maxSlotSize: 160, maxPictureSize: 320, trackEndSize: 72 },
};
const MIN_PICTURE_SIZE = 44;
const MIN_PICTURE_SIZE_WITH_DESCRIPTION = 64;
const MIN_STACKED_PICTURE_SIZE = 104;
const MAX_STACKED_PICTURE_RATIO = 0.7;
const MIN_TEXT_WIDTH = 104;
const MIN_SLOT_AREA_HEIGHT = 48;
const MIN_TWO_ROW_TRACK_CARD_HEIGHT = 350;
/** The largest share of the flexible height that the slots take below a reward. */
const SLOT_HEIGHT_RATIO = 0.48;
const REWARD_COLUMN_RATIO = 0.4;
const MAX_SHORT_TEXT_LENGTH = 28;
/** A reward text may exceed its area up to this height before the slots leave the viewport. */
const MAX_OVERFLOWING_TEXT_HEIGHT = 96;

interface RewardLayout {
  pictureSize: number;
  /** The picture is above the text instead of beside it. */
  isStacked: boolean;
  textVariant: TextVariant;
}

export interface GoalCardLayout {
  padding: number;
  gap: number;
  /** Null unless the reward is a column beside the slots. */
  rewardColumnWidth: number | null;
  reward: RewardLayout;
  slotArea: SlotArea;
  titleVariant: TextVariant;
  showsDescription: boolean;
  /** Null for a goal whose slots show its whole target. */
  track: TrackLayout | null;
}

interface GoalCardContent {
  goal: Goal;
  reward: Reward | null;
  hasRestartActions: boolean;
}

interface Size {
  width: number;
  height: number;
}

function isLongText(text: string | null): boolean {
  return (text?.length ?? 0) > MAX_SHORT_TEXT_LENGTH;
}

/** `area` excludes the section's padding. */
function calculateRewardLayout(
  rewardText: string | null,
  area: Size,
  { sizeClass, text }: BoardMetrics,
): RewardLayout {
  const { maxPictureSize } = SIZES[sizeClass];
  const largeVariant = sizeClass === 'expanded' ? 'display' : 'heading';
  const smallVariant = sizeClass === 'expanded' ? 'heading' : 'control';
  const estimateTextHeight = (variant: TextVariant, width: number): number =>
    text.getLineHeight('overline') + text.estimateHeight(rewardText, variant, width);

  const stackedVariant = isLongText(rewardText) ? smallVariant : largeVariant;
  const stackedSize = Math.min(
    area.height - estimateTextHeight(stackedVariant, area.width) - SPACING.md,
    area.width * MAX_STACKED_PICTURE_RATIO,
    maxPictureSize,
  );
  if (stackedSize >= MIN_STACKED_PICTURE_SIZE) {
    return { pictureSize: stackedSize, isStacked: true, textVariant: stackedVariant };
  }

  const rowWidth = area.width - SPACING.lg - MIN_TARGET_SIZE;
  const textWidth = Math.max(
    text.estimateWidth(rewardText ?? '', stackedVariant) / 2,
    text.estimateWordWidth([rewardText ?? ''], stackedVariant),
    MIN_TEXT_WIDTH,
  );
  const besideSize = Math.min(area.height, rowWidth - textWidth);
  const pictureSize = clamp(besideSize, MIN_PICTURE_SIZE, maxPictureSize);
  const fitsHeight = (variant: TextVariant, minHeight: number): boolean =>
    estimateTextHeight(variant, rowWidth - pictureSize) <=
    Math.max(area.height, minHeight) + SPACING.xs;
  const fallbackVariant = fitsHeight(smallVariant, MAX_OVERFLOWING_TEXT_HEIGHT)
    ? smallVariant
    : 'iconLabel';
  const textVariant = fitsHeight(stackedVariant, pictureSize) ? stackedVariant : fallbackVariant;
  return { pictureSize, isStacked: false, textVariant };
}

export function calculateGoalCardLayout(
  { goal, reward, hasRestartActions }: GoalCardContent,
  { bodyWidth, cardHeight }: BoardLayout,
  metrics: BoardMetrics,
): GoalCardLayout {
  const { sizeClass, isLandscape, text } = metrics;
  const { padding, gap, maxSlotSize, trackEndSize } = SIZES[sizeClass];
  const innerWidth = bodyWidth - 2 * BORDER_WIDTH.thick;
  const innerHeight = cardHeight - 2 * BORDER_WIDTH.thick;
  const hasReward = listGoalRewards(goal).length > 0;
  const isRewardAbove = hasReward && !(sizeClass === 'expanded' && isLandscape);
  const rewardColumnWidth = hasReward && !isRewardAbove ? innerWidth * REWARD_COLUMN_RATIO : null;
  const width = innerWidth - (rewardColumnWidth ?? 0) - 2 * padding;

  const track = isLongTarget(goal.targetStars)
    ? calculateTrackLayout({
        stops: listProgressStops(goal),
        width,
        endSize: trackEndSize,
        allowsTwoRows: cardHeight >= MIN_TWO_ROW_TRACK_CARD_HEIGHT && !hasRestartActions,
      })
    : null;
  const phoneTitleVariant = sizeClass === 'compact' || isLongText(goal.title) ? 'control' : 'title';
  const titleVariant = sizeClass === 'expanded' ? 'heading' : phoneTitleVariant;
  // Above a track, the title shares its row with the count.
  const titleHeight = text.estimateHeight(goal.title, titleVariant, width * (track ? 0.6 : 1));
  const progressHeight = track?.height ?? text.getLineHeight('monospace');
  const actionsHeight = hasRestartActions ? MIN_TARGET_SIZE + gap + SPACING.sm : 0;
  const flexibleHeight =
    innerHeight - 2 * (padding + gap) - titleHeight - progressHeight - actionsHeight;

  const descriptionHeight = text.estimateHeight(goal.description, 'caption', width);
  const slotShare = isRewardAbove ? SLOT_HEIGHT_RATIO : 1;
  const rewardInset = isRewardAbove ? 2 * padding + BORDER_WIDTH.medium : 0;
  const fitSlots = (height: number): SlotArea =>
    fitSlotArea(getSegmentSize(goal), {
      width,
      height: Math.max(height, MIN_SLOT_AREA_HEIGHT),
      maxSlotSize: maxSlotSize * (hasReward ? 1 : 2),
    });
  const sharedSlotArea = fitSlots(flexibleHeight * slotShare);
  const spareHeight = isRewardAbove
    ? flexibleHeight - sharedSlotArea.height - rewardInset - MIN_PICTURE_SIZE_WITH_DESCRIPTION
    : flexibleHeight / 2;
  const showsDescription =
    goal.description !== null && !hasRestartActions && descriptionHeight <= spareHeight;
  const contentHeight = flexibleHeight - (showsDescription ? descriptionHeight : 0);
  const slotArea = isRewardAbove ? sharedSlotArea : fitSlots(contentHeight);

  const rewardArea = {
    width: (rewardColumnWidth ?? innerWidth) - 2 * padding,
    height: isRewardAbove
      ? contentHeight - slotArea.height - rewardInset
      : innerHeight - 2 * padding,
  };
  return {
    padding,
    gap,
    rewardColumnWidth,
    reward: calculateRewardLayout(reward?.text ?? null, rewardArea, metrics),
    slotArea,
    titleVariant,
    showsDescription,
    track,
  };
}
