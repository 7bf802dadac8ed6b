import type { Behavior } from '../../../domain/behavior';
import type { TextMetrics } from '../../../theme/textMetrics';
import { SPACING } from '../../../theme/tokens';
import type { TextVariant } from '../../../theme/typography';
import type { BoardMetrics } from './useBoardMetrics';

const EMOJI_SIZES = { compact: 22, regular: 30, expanded: 44 };
const MIN_BUTTON_WIDTH = 88;
/** The borders and padding of a button. */
const INSET = { horizontal: 8, vertical: 12 };

export interface BehaviorGrid {
  behaviors: Behavior[];
  columnCount: number;
  emojiSize: number;
  textVariant: TextVariant;
  /** An estimate, which includes the gap after each row. */
  height: number;
}

/** Returns the fewest rows of equal columns in which the longest word fits its button. */
export function calculateBehaviorGrid(
  behaviors: Behavior[],
  width: number,
  { sizeClass, text }: BoardMetrics,
): BehaviorGrid {
  const names = behaviors.map((behavior) => behavior.name);
  const textVariant = sizeClass === 'expanded' ? 'control' : 'label';
  const emojiSize = EMOJI_SIZES[sizeClass];
  const wordWidth = text.estimateWordWidth(names, textVariant) + INSET.horizontal;
  const minPitch = Math.max(MIN_BUTTON_WIDTH, wordWidth) + SPACING.sm;
  const maxColumnCount = Math.max(1, Math.floor((width + SPACING.sm) / minPitch));
  const rowCount = Math.ceil(behaviors.length / maxColumnCount);
  const columnCount = rowCount === 0 ? 1 : Math.ceil(behaviors.length / rowCount);

  const textWidth = (width + SPACING.sm) / columnCount - SPACING.sm - INSET.horizontal;
  const textHeights = names.map((name) => text.estimateHeight(name, textVariant, textWidth));
  const rowHeight = emojiSize * 1.25 + Math.max(0, ...textHeights) + INSET.vertical + SPACING.sm;
  return { behaviors, columnCount, emojiSize, textVariant, height: rowCount * rowHeight };
}

/** Whether each of `names` fits two lines of a button of `width` beside Log setback. */
export function fitsInlineButton(names: string[], width: number, text: TextMetrics): boolean {
  const textWidth = width - INSET.horizontal;
  const maxHeight = 2 * text.getLineHeight('iconLabel');
  return (
    text.estimateWordWidth(names, 'iconLabel') <= textWidth &&
    names.every((name) => text.estimateHeight(name, 'iconLabel', textWidth) <= maxHeight)
  );
}
