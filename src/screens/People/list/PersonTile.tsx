import { CheckIcon } from 'phosphor-react-native/src/icons/Check';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import { AvatarSymbol } from '../../../components/Avatar';
import { CheckMark } from '../../../components/CheckMark';
import { Icon } from '../../../components/Icon';
import { ReducedMotionScope } from '../../../components/motion/ReducedMotionScope';
import { createStyles } from '../../../theme/createStyles';
import { layoutStyles, useLayout } from '../../../theme/layout';
import { useTheme } from '../../../theme/theme';
import { BORDER_WIDTH, RADIUS, SPACING } from '../../../theme/tokens';
import { PersonStarButton, STAR_BUTTON_SIZES } from '../../common/star/PersonStarButton';
import { type PersonItemProps, PersonPressable } from './PersonPressable';
import { TileText } from './TileText';
import { usePersonFigures } from './usePersonFigures';

const SYMBOL_SIZE = 32;

/** The compact form of `PersonCard`. */
export const PersonTile = memo(function PersonTile(props: PersonItemProps): ReactNode {
  const { person, isSelected } = props;
  const styles = useStyles();
  const { colors } = useTheme();
  const { isLargeText, isNarrow } = useLayout();
  const figures = usePersonFigures(person);
  const { counts, goal, label } = figures;
  // Two columns on a narrow phone leave room for the colour, but not for the avatar.
  const hasSymbol = !isNarrow || isLargeText;

  return (
    <ReducedMotionScope isReduced={person.isFeedbackMuted}>
      <View
        style={[
          styles.tile,
          goal?.status === 'achieved' && styles.achieved,
          isSelected && styles.selected,
        ]}
      >
        <PersonPressable {...props} label={label} style={styles.content}>
          <View
            aria-hidden
            style={[
              styles.colorStrip,
              hasSymbol && styles.symbolStrip,
              { backgroundColor: colors[person.colorKey] },
            ]}
          >
            {hasSymbol && <AvatarSymbol person={person} size={SYMBOL_SIZE} />}
          </View>
          <View style={layoutStyles.fill}>
            <TileText person={person} figures={figures} />
            <View style={[styles.track, goal && styles.goalTrack]}>
              {goal && (
                <View
                  style={[styles.fill, { width: `${(100 * goal.progress) / goal.targetStars}%` }]}
                />
              )}
            </View>
          </View>
          {isSelected === true && (
            <View style={[styles.action, styles.checkedAction]}>
              <Icon glyph={CheckIcon} color="onPrimary" />
            </View>
          )}
          {isSelected === false && (
            <View style={styles.action}>
              <CheckMark state={false} />
            </View>
          )}
        </PersonPressable>
        {isSelected === undefined && (
          <View style={styles.action}>
            <PersonStarButton person={person} starCount={counts.starCount} variant="tile" />
          </View>
        )}
      </View>
    </ReducedMotionScope>
  );
});

const useStyles = createStyles(({ colors }) => ({
  tile: {
    flexDirection: 'row',
    flexGrow: 1,
    borderWidth: BORDER_WIDTH.medium,
    borderRadius: RADIUS.card,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  achieved: { backgroundColor: colors.surfacePositive },
  selected: { backgroundColor: colors.surfaceAccent },
  content: { flex: 1, flexDirection: 'row', minHeight: STAR_BUTTON_SIZES.tile.height },
  colorStrip: {
    ...layoutStyles.centered,
    width: SPACING.sm,
    borderRightWidth: BORDER_WIDTH.medium,
    borderColor: colors.outline,
  },
  symbolStrip: { width: 30 },
  track: { height: 6 },
  goalTrack: { backgroundColor: colors.surfaceMuted },
  fill: { flex: 1, backgroundColor: colors.primary },
  action: {
    ...layoutStyles.centered,
    width: STAR_BUTTON_SIZES.tile.width + BORDER_WIDTH.thin,
    borderLeftWidth: BORDER_WIDTH.thin,
    borderColor: colors.divider,
  },
  checkedAction: { borderColor: colors.primary, backgroundColor: colors.primary },
}));
