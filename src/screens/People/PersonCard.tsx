import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { GestureDetector, useLongPressGesture } from 'react-native-gesture-handler';

import { Avatar } from '../../components/Avatar';
import { Card } from '../../components/Card';
import { GoalProgress } from '../../components/GoalProgress';
import { ReducedMotionScope } from '../../components/motion/ReducedMotionScope';
import { Pressable, type PressableProps } from '../../components/Pressable';
import { StatusPill } from '../../components/StatusPill';
import { Text } from '../../components/Text';
import { NAME_RULE, type Person } from '../../domain/person';
import { countNormalizedGraphemes } from '../../domain/text';
import { describeGoal, formatNet } from '../../i18n/phrases';
import { useAppSelector } from '../../store/hooks/redux';
import { selectCurrentGoal, selectCurrentStreak, selectTodayCounts } from '../../store/selectors';
import { createStyles } from '../../theme/createStyles';
import { layoutStyles, useLayout } from '../../theme/layout';
import { SPACING } from '../../theme/tokens';
import { CardStarButton, STAR_BUTTON_SIZE } from './CardStarButton';
import { SelectionMark } from './SelectionMark';

/** The longest name that fits beside the avatar as a heading, without a break inside a word. */
const MAX_HEADING_NAME_LENGTHS = { regular: 11, constrained: 6 };

interface PersonCardProps {
  person: Person;
  /** Undefined outside selection mode. */
  isSelected?: boolean;
  onPress: (personId: string) => void;
  onLongPress: (personId: string) => void;
}

/** Subscribes to its own person's figures, so that a star re-renders no other card. */
export const PersonCard = memo(function PersonCard({
  person,
  isSelected,
  onPress,
  onLongPress,
}: PersonCardProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { isLargeText, isNarrow } = useLayout();
  const counts = useAppSelector((state) => selectTodayCounts(state, person.id));
  const streak = useAppSelector((state) => selectCurrentStreak(state, person.id));
  const goal = useAppSelector((state) => selectCurrentGoal(state, person.id));
  const isSelecting = isSelected !== undefined;
  const longPressGesture = useLongPressGesture({
    testID: `long-press-${person.id}`,
    enabled: !isSelecting,
    runOnJS: true,
    onActivate: () => onLongPress(person.id),
  });

  const scoreText = person.hideSetbacks
    ? t('common.count.star', { count: counts.starCount })
    : t('common.netValue', { net: formatNet(counts) });
  const streakText = streak > 0 ? t('people.streak', { count: streak }) : t('people.noStreak');
  const label = [person.name, scoreText, streakText, ...(goal ? [describeGoal(t, goal)] : [])].join(
    ', ',
  );
  const accessibilityProps: Partial<PressableProps> = isSelecting
    ? { role: 'checkbox', 'aria-checked': isSelected }
    : {
        accessibilityHint: t('people.cardHint'),
        accessibilityActions: [{ name: 'longpress', label: t('people.actions.open') }],
        onAccessibilityAction: () => onLongPress(person.id),
      };

  const isConstrained = isNarrow || isLargeText;
  const isNameLong =
    countNormalizedGraphemes(person.name, NAME_RULE) >
    MAX_HEADING_NAME_LENGTHS[isConstrained ? 'constrained' : 'regular'];
  const isNameStacked = isNameLong && isLargeText;
  const name = <Text variant={isNameLong ? 'title' : 'heading'}>{person.name}</Text>;
  const figures = (
    <Text variant="caption" color="textSecondary">
      <Text variant="label">{scoreText}</Text>
      {isConstrained ? '\n' : t('common.separator')}
      {streakText}
    </Text>
  );

  return (
    <ReducedMotionScope isReduced={person.isFeedbackMuted}>
      <Card style={[styles.card, isSelected && styles.selected]}>
        <GestureDetector gesture={longPressGesture}>
          <Pressable
            {...accessibilityProps}
            label={label}
            onPress={() => onPress(person.id)}
            // With a long-press handler, Pressable does not report the release as a press.
            onLongPress={isSelecting ? undefined : () => undefined}
            style={styles.content}
          >
            <View style={styles.topRow}>
              <Avatar person={person} size={STAR_BUTTON_SIZE} />
              <View style={styles.nameColumn}>
                {!isNameStacked && name}
                {!isLargeText && figures}
              </View>
              <View style={styles.actionSlot}>
                {isSelecting && <SelectionMark isSelected={isSelected} />}
              </View>
            </View>
            {isNameStacked && name}
            {isLargeText && figures}
            {goal && (
              <View aria-hidden style={styles.goalRow}>
                <View style={styles.progress}>
                  <GoalProgress goal={goal} barHeight={12} />
                </View>
                {goal.status === 'achieved' && <StatusPill status="achieved" />}
              </View>
            )}
          </Pressable>
        </GestureDetector>
        {/* A sibling of the card's button, because screen readers cannot reach a nested one. */}
        {!isSelecting && (
          <View style={styles.starButton}>
            <CardStarButton person={person} starCount={counts.starCount} />
          </View>
        )}
      </Card>
    </ReducedMotionScope>
  );
});

const useStyles = createStyles(({ colors }) => ({
  card: { flexGrow: 1 },
  selected: { backgroundColor: colors.surfaceAccent },
  content: { flexGrow: 1, gap: SPACING.sm, padding: SPACING.md },
  topRow: { flexDirection: 'row', gap: SPACING.md },
  // As tall as the pill, so that achieving the goal does not move the cards below.
  goalRow: { ...layoutStyles.wrappingRow, minHeight: SPACING.xxl },
  progress: { flexGrow: 1, minWidth: '50%' },
  nameColumn: { flex: 1, justifyContent: 'center' },
  actionSlot: {
    ...layoutStyles.centered,
    width: STAR_BUTTON_SIZE,
    height: STAR_BUTTON_SIZE,
    marginLeft: -SPACING.xs,
  },
  starButton: { position: 'absolute', top: SPACING.md, right: SPACING.md },
}));
