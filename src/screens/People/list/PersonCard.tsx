import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Avatar } from '../../../components/Avatar';
import { Card } from '../../../components/Card';
import { CheckMark } from '../../../components/CheckMark';
import { GoalProgress } from '../../../components/GoalProgress';
import { ReducedMotionScope } from '../../../components/motion/ReducedMotionScope';
import { StatusPill } from '../../../components/StatusPill';
import { Text } from '../../../components/Text';
import { createStyles } from '../../../theme/createStyles';
import { layoutStyles, useLayout } from '../../../theme/layout';
import { useTextMetrics } from '../../../theme/textMetrics';
import { BORDER_WIDTH, SPACING } from '../../../theme/tokens';
import { PersonStarButton, STAR_BUTTON_SIZES } from '../../common/star/PersonStarButton';
import { getNameLayout } from './nameLayout';
import { type PersonItemProps, PersonPressable } from './PersonPressable';
import { usePersonFigures } from './usePersonFigures';

/** The width of the borders, paddings, avatar and star button around the name. */
const FRAME_WIDTH =
  2 * (BORDER_WIDTH.thick + 2 * SPACING.md + STAR_BUTTON_SIZES.card.width) - SPACING.xs;

export const PersonCard = memo(function PersonCard({
  width,
  ...props
}: PersonItemProps): ReactNode {
  const { person, isSelected } = props;
  const { t } = useTranslation();
  const styles = useStyles();
  const { isLargeText, isNarrow } = useLayout();
  const { counts, goal, scoreText, streakText, label } = usePersonFigures(person);
  const isSelecting = isSelected !== undefined;

  const isConstrained = isNarrow || isLargeText;
  const { variant, isStacked: isNameStacked } = getNameLayout(person.name, {
    width: width - FRAME_WIDTH,
    text: useTextMetrics(),
    variants: ['heading', 'title'],
  });
  const areFiguresStacked = isNameStacked || isLargeText;
  const name = <Text variant={variant}>{person.name}</Text>;
  const figures = (
    <Text variant="caption" color="textSecondary">
      <Text variant="label">{scoreText}</Text>
      {isConstrained ? '\n' : t('common.separator')}
      {streakText}
    </Text>
  );

  return (
    <ReducedMotionScope isReduced={person.isFeedbackMuted}>
      <Card style={[layoutStyles.grow, isSelected && styles.selected]}>
        <PersonPressable {...props} label={label} style={styles.content}>
          <View style={styles.topRow}>
            <Avatar person={person} size={STAR_BUTTON_SIZES.card.height} />
            <View style={styles.nameColumn}>
              {!isNameStacked && name}
              {!areFiguresStacked && figures}
            </View>
            <View style={styles.actionSlot}>{isSelecting && <CheckMark state={isSelected} />}</View>
          </View>
          {isNameStacked && name}
          {areFiguresStacked && figures}
          {goal && (
            <View aria-hidden style={styles.goalRow}>
              <View style={styles.progress}>
                <GoalProgress goal={goal} barHeight={12} />
              </View>
              {goal.status === 'achieved' && <StatusPill status="achieved" />}
            </View>
          )}
        </PersonPressable>
        {/* A sibling of the card's button, because screen readers cannot reach a nested one. */}
        {!isSelecting && (
          <View style={styles.starButton}>
            <PersonStarButton person={person} starCount={counts.starCount} variant="card" />
          </View>
        )}
      </Card>
    </ReducedMotionScope>
  );
});

const useStyles = createStyles(({ colors }) => ({
  selected: { backgroundColor: colors.surfaceAccent },
  content: { flexGrow: 1, gap: SPACING.sm, padding: SPACING.md },
  topRow: { flexDirection: 'row', gap: SPACING.md },
  // As tall as the pill, so that achieving the goal does not move the cards below.
  goalRow: { ...layoutStyles.wrappingRow, alignContent: 'center', minHeight: SPACING.xxl },
  progress: { flexGrow: 1, flexShrink: 1, minWidth: '50%' },
  nameColumn: { flex: 1, justifyContent: 'center' },
  actionSlot: { ...layoutStyles.centered, ...STAR_BUTTON_SIZES.card, marginLeft: -SPACING.xs },
  starButton: { position: 'absolute', top: SPACING.md, right: SPACING.md },
}));
