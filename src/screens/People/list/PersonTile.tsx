import { CheckIcon } from 'phosphor-react-native/src/icons/Check';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import { AvatarSymbol } from '../../../components/Avatar';
import { CheckMark } from '../../../components/CheckMark';
import { Icon } from '../../../components/Icon';
import { ReducedMotionScope } from '../../../components/motion/ReducedMotionScope';
import { Text } from '../../../components/Text';
import { createStyles } from '../../../theme/createStyles';
import { layoutStyles, useLayout } from '../../../theme/layout';
import { useTextMetrics } from '../../../theme/textMetrics';
import { useTheme } from '../../../theme/theme';
import { BORDER_WIDTH, RADIUS, SPACING } from '../../../theme/tokens';
import { PersonStarButton, STAR_BUTTON_SIZES } from '../../common/star/PersonStarButton';
import { getNameLayout, type NameLayout } from './nameLayout';
import { type PersonItemProps, PersonPressable } from './PersonPressable';
import { TileFigures } from './TileFigures';
import { usePersonFigures } from './usePersonFigures';

const SYMBOL_SIZE = 32;
const STRIP_WIDTHS = { plain: SPACING.sm, withSymbol: 30 };
const ACTION_WIDTH = STAR_BUTTON_SIZES.tile.width + BORDER_WIDTH.thin;
const TEXT_PADDING = { paddingLeft: 6, paddingRight: 2 };
/** The width of everything but the text and the colour strip. */
const FRAME_WIDTH =
  2 * BORDER_WIDTH.medium + TEXT_PADDING.paddingLeft + TEXT_PADDING.paddingRight + ACTION_WIDTH;

/** A name with a long word displaces the avatar or, if that is not enough, gets its own row. */
function useTileLayout(name: string, width: number): NameLayout & { hasSymbol: boolean } {
  const { isLargeText, isNarrow } = useLayout();
  const text = useTextMetrics();
  const getLayout = (stripWidth: number): NameLayout =>
    getNameLayout(name, {
      width: width - stripWidth - FRAME_WIDTH,
      text,
      variants: isLargeText ? ['bodyStrong', 'control'] : ['control', 'iconLabel'],
    });
  const plainLayout = getLayout(STRIP_WIDTHS.plain);
  const symbolLayout = getLayout(STRIP_WIDTHS.withSymbol);
  // Two columns on a narrow phone leave room for the colour, but not for the avatar.
  const hasSymbol = (!isNarrow || isLargeText) && symbolLayout.isStacked === plainLayout.isStacked;
  return { ...(hasSymbol ? symbolLayout : plainLayout), hasSymbol };
}

/** The compact form of `PersonCard`. */
export const PersonTile = memo(function PersonTile({
  width,
  ...props
}: PersonItemProps): ReactNode {
  const { person, isSelected } = props;
  const styles = useStyles();
  const { colors } = useTheme();
  const { isLargeText } = useLayout();
  const figures = usePersonFigures(person);
  const { counts, goal, label } = figures;
  const { variant, isStacked, hasSymbol } = useTileLayout(person.name, width);
  const name = <Text variant={variant}>{person.name}</Text>;

  return (
    <ReducedMotionScope isReduced={person.isFeedbackMuted}>
      <View
        style={[
          styles.tile,
          goal?.status === 'achieved' && styles.achieved,
          isSelected && styles.selected,
        ]}
      >
        <PersonPressable {...props} label={label} style={styles.row}>
          <View
            aria-hidden
            style={[
              styles.strip,
              hasSymbol && styles.symbolStrip,
              { backgroundColor: colors[person.colorKey] },
            ]}
          >
            {hasSymbol && <AvatarSymbol person={person} size={SYMBOL_SIZE} />}
          </View>
          <View style={layoutStyles.fill}>
            {isStacked && <View style={[styles.text, styles.stackedName]}>{name}</View>}
            <View style={[styles.row, isStacked && styles.stackedRow]}>
              <View style={layoutStyles.fill}>
                <View style={[styles.text, isLargeText && styles.largeText]}>
                  {!isStacked && name}
                  <TileFigures person={person} figures={figures} />
                </View>
                <View style={[styles.track, goal && styles.goalTrack]}>
                  {goal && (
                    <View
                      style={[
                        styles.fill,
                        { width: `${(100 * goal.progress) / goal.targetStars}%` },
                      ]}
                    />
                  )}
                </View>
              </View>
              <View style={[styles.action, isSelected && styles.checkedAction]}>
                {isSelected === true && <Icon glyph={CheckIcon} color="onPrimary" />}
                {isSelected === false && <CheckMark state={false} />}
              </View>
            </View>
          </View>
        </PersonPressable>
        {/* A sibling of the tile's button, because screen readers cannot reach a nested one. */}
        {isSelected === undefined && (
          <View style={[styles.starButton, !isStacked && styles.centeredStarButton]}>
            <PersonStarButton person={person} starCount={counts.starCount} variant="tile" />
          </View>
        )}
      </View>
    </ReducedMotionScope>
  );
});

const useStyles = createStyles(({ colors }) => ({
  tile: {
    flexGrow: 1,
    borderWidth: BORDER_WIDTH.medium,
    borderRadius: RADIUS.card,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  achieved: { backgroundColor: colors.surfacePositive },
  selected: { backgroundColor: colors.surfaceAccent },
  row: { flexGrow: 1, flexDirection: 'row', minHeight: STAR_BUTTON_SIZES.tile.height },
  strip: {
    ...layoutStyles.centered,
    width: STRIP_WIDTHS.plain,
    borderRightWidth: BORDER_WIDTH.medium,
    borderColor: colors.outline,
  },
  symbolStrip: { width: STRIP_WIDTHS.withSymbol },
  // Three lines fit in the star button's height, so figures that wrap do not move the tiles below.
  text: { ...TEXT_PADDING, flexGrow: 1, justifyContent: 'center' },
  largeText: { paddingVertical: SPACING.xs },
  stackedName: {
    paddingVertical: 1,
    borderBottomWidth: BORDER_WIDTH.thin,
    borderColor: colors.divider,
  },
  stackedRow: { flexGrow: 0 },
  track: { height: SPACING.xs },
  goalTrack: { backgroundColor: colors.surfaceMuted },
  fill: { flex: 1, backgroundColor: colors.primary },
  action: {
    ...layoutStyles.centered,
    width: ACTION_WIDTH,
    borderLeftWidth: BORDER_WIDTH.thin,
    borderColor: colors.divider,
  },
  checkedAction: { borderColor: colors.primary, backgroundColor: colors.primary },
  starButton: { position: 'absolute', right: 0, bottom: 0 },
  centeredStarButton: { top: 0, justifyContent: 'center' },
}));
