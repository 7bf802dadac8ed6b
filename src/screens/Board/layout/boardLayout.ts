/**
 * Divides the Board between its body and its controls. The result depends on the window and the
 * person's behaviours alone, so no entry, toast or celebration can move a button.
 */
import { TOAST_HEIGHT } from '../../../components/Toast';
import type { Behavior } from '../../../domain/behavior';
import { clamp } from '../../../domain/clamp';
import { MIN_TARGET_SIZE, SPACING } from '../../../theme/tokens';
import { type BehaviorGrid, calculateBehaviorGrid, fitsInlineButton } from './behaviorGrid';
import type { BoardMetrics } from './useBoardMetrics';

export const FOOTER_COLUMN_RATIO = 0.5;
export const SETBACK_BUTTON_HEIGHT = 64;
/** The share of a landscape tablet's button row that the setback buttons take. */
export const SETBACK_ROW_RATIO = 0.38;
export const STRIP_STAR_SIZES = { compact: 46, regular: 64, expanded: 96 };
/** The space above the counts strip, below it and below the goal card. */
export const BODY_GAPS = { compact: 4, regular: 6, expanded: 12 };

const STAR_BUTTON_HEIGHTS = { compact: 64, regular: 92, expanded: 120 };
const STAR_BUTTON_HEIGHTS_WITH_BEHAVIORS = { compact: 64, regular: 64, expanded: 96 };
const MAX_INLINE_SETBACK_WIDTH = 96;
const MIN_SETBACK_BUTTON_WIDTH = 112;
const MIN_WIDE_SETBACK_BUTTON_WIDTH = 180;
/** Below this height, the counts, the reward and the tokens no longer fit. */
const MIN_BODY_HEIGHT = 256;
/** The height of the body that the card leaves for the first row of the behaviour buttons in it. */
const GRID_PREVIEW_HEIGHT = 120;
/** Above behaviour buttons, this is the least height that holds a celebration. */
const MIN_GOAL_AREA_HEIGHT = 240;

interface BoardControls {
  behaviors: Behavior[];
  areSetbackNamesHidden: boolean;
  /** The title of Log setback, whose longest word must fit its button. */
  setbackTitle: string;
}

export interface BoardLayout {
  /** The width of the body, without its side padding. */
  bodyWidth: number;
  /** The height of the counts strip and the goal card, or of the celebration that covers them. */
  goalAreaHeight: number;
  /** The height that the counts strip leaves for the goal card. */
  cardHeight: number;
  gap: number;
  starButtonHeight: number;
  isButtonRow: boolean;
  starGrid: BehaviorGrid;
  /** Empty if the setback behaviours are beside Log setback. */
  setbackGrid: BehaviorGrid;
  inlineSetbacks: Behavior[];
  inlineSetbackWidth: number;
  isSetbackButtonNarrow: boolean;
  areGridsInBody: boolean;
}

export function calculateBoardLayout(
  metrics: BoardMetrics,
  { behaviors, areSetbackNamesHidden, setbackTitle }: BoardControls,
): BoardLayout {
  const { width, height, sizeClass, isLandscape, text } = metrics;
  const isFooterBeside = isLandscape && sizeClass === 'compact';
  const isButtonRow = isLandscape && sizeClass === 'expanded';
  const footerWidth = width * (isFooterBeside ? FOOTER_COLUMN_RATIO : 1) - 2 * SPACING.lg;
  const bodyWidth = width * (isFooterBeside ? 1 - FOOTER_COLUMN_RATIO : 1) - 2 * SPACING.lg;
  const stars = behaviors.filter(({ kind }) => kind === 'star');
  const setbacks = behaviors.filter(({ kind }) => kind === 'setback');

  const setbackRowWidth = footerWidth * (isButtonRow ? SETBACK_ROW_RATIO : 1);
  const minSetbackButtonWidth = Math.max(
    MIN_SETBACK_BUTTON_WIDTH,
    text.estimateWordWidth([setbackTitle], 'control') + SPACING.md,
  );
  const spareWidth =
    (setbackRowWidth - minSetbackButtonWidth) / Math.max(setbacks.length, 1) - SPACING.sm;
  const inlineSetbackWidth = clamp(
    spareWidth,
    MIN_TARGET_SIZE,
    areSetbackNamesHidden ? SETBACK_BUTTON_HEIGHT : MAX_INLINE_SETBACK_WIDTH,
  );
  const shownNames = areSetbackNamesHidden ? [] : setbacks.map(({ name }) => name);
  const areSetbacksInline =
    spareWidth >= MIN_TARGET_SIZE && fitsInlineButton(shownNames, inlineSetbackWidth, text);
  const inlineSetbacks = areSetbacksInline ? setbacks : [];
  const gridSetbacks = areSetbacksInline ? [] : setbacks;

  const gap = sizeClass === 'compact' || behaviors.length > 0 ? SPACING.sm : SPACING.md;
  const starButtonHeights =
    stars.length > 0 ? STAR_BUTTON_HEIGHTS_WITH_BEHAVIORS : STAR_BUTTON_HEIGHTS;
  const starButtonHeight = starButtonHeights[sizeClass];
  const buttonsHeight = starButtonHeight + (isButtonRow ? 0 : gap + SETBACK_BUTTON_HEIGHT);
  const freeHeight =
    height - (SPACING.sm + TOAST_HEIGHT + gap + buttonsHeight + metrics.bottomPadding);
  const gridsHeight =
    calculateBehaviorGrid(stars, footerWidth, metrics).height +
    calculateBehaviorGrid(gridSetbacks, footerWidth, metrics).height;
  const areGridsInBody =
    gridsHeight > 0 && freeHeight - gridsHeight < (isFooterBeside ? 0 : MIN_BODY_HEIGHT);
  const gridWidth = areGridsInBody ? bodyWidth : footerWidth;
  const stackedBodyHeight = freeHeight - (areGridsInBody ? 0 : gridsHeight);
  const bodyHeight = isFooterBeside ? height - metrics.bottomPadding : stackedBodyHeight;
  const stripHeight = Math.max(STRIP_STAR_SIZES[sizeClass], 2 * text.getLineHeight('overline'));
  const goalAreaHeight = areGridsInBody
    ? Math.max(bodyHeight - GRID_PREVIEW_HEIGHT, MIN_GOAL_AREA_HEIGHT)
    : bodyHeight;
  const setbackButtonWidth =
    setbackRowWidth - inlineSetbacks.length * (inlineSetbackWidth + SPACING.sm);
  const setbackTitleWidth = text.estimateLabelWidth(setbackTitle, 'title') + 2 * SPACING.md;

  return {
    bodyWidth,
    goalAreaHeight,
    cardHeight: goalAreaHeight - stripHeight - 3 * BODY_GAPS[sizeClass],
    gap,
    starButtonHeight,
    isButtonRow,
    starGrid: calculateBehaviorGrid(stars, gridWidth, metrics),
    setbackGrid: calculateBehaviorGrid(gridSetbacks, gridWidth, metrics),
    inlineSetbacks,
    inlineSetbackWidth,
    isSetbackButtonNarrow:
      setbackButtonWidth < Math.max(MIN_WIDE_SETBACK_BUTTON_WIDTH, setbackTitleWidth),
    areGridsInBody,
  };
}
