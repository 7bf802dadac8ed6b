import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../components/Card';
import { GoalProgress } from '../../components/GoalProgress';
import { RewardStrip } from '../../components/RewardStrip';
import { StatusPill } from '../../components/StatusPill';
import { Text } from '../../components/Text';
import type { Goal } from '../../domain/goal';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { layoutStyles, useLayout } from '../../theme/layout';
import { SPACING } from '../../theme/tokens';
import { RestartActions } from '../common/celebration/RestartActions';
import { MAX_TOKEN_SLOT_COUNT, TokenSlots } from './TokenSlots';

const REWARD_EMOJI_SIZES = { compact: 32, regular: 40, expanded: 80 };
const PORTRAIT_TABLET_EMOJI_SIZE = 144;

export function GoalCard({ goal }: { goal: Goal }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { sizeClass, isPortraitTablet, isNarrow, isLargeText } = useLayout();
  const phoneTitleVariant = isNarrow && isLargeText ? 'title' : 'heading';
  const isAchieved = goal.status === 'achieved';
  const hasTokenSlots = goal.targetStars <= MAX_TOKEN_SLOT_COUNT;

  return (
    <Card style={layoutStyles.grow}>
      <View style={styles[sizeClass]}>
        <View style={styles.titleRow}>
          <Text
            role="heading"
            variant={sizeClass === 'expanded' ? 'headline' : phoneTitleVariant}
            style={layoutStyles.shrink}
          >
            {goal.title}
          </Text>
          {isAchieved && <StatusPill status="achieved" />}
        </View>
        {hasTokenSlots && (
          <TokenSlots key={goal.id} slotCount={goal.targetStars} filledCount={goal.progress} />
        )}
        <GoalProgress goal={goal} barHeight={hasTokenSlots ? 16 : 32} />
        {isAchieved && (
          <RestartActions
            goals={[goal]}
            size="small"
            secondaryTitle={t('goals.new')}
            onSecondaryPress={() =>
              navigation.navigate('GoalCreate', { personIds: [goal.personId] })
            }
          />
        )}
        {/* After the progress, so that a long description cannot push the progress out of view. */}
        {!isAchieved && goal.description !== null && (
          <Text variant="caption" color="textSecondary">
            {goal.description}
          </Text>
        )}
      </View>
      <RewardStrip
        goal={goal}
        emojiSize={isPortraitTablet ? PORTRAIT_TABLET_EMOJI_SIZE : REWARD_EMOJI_SIZES[sizeClass]}
        isStacked={isPortraitTablet}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  compact: { gap: SPACING.xs, paddingHorizontal: SPACING.md, paddingVertical: SPACING.sm },
  regular: { gap: SPACING.sm, padding: SPACING.md },
  expanded: { flexGrow: 1, justifyContent: 'center', gap: SPACING.lg, padding: SPACING.xl },
  titleRow: { ...layoutStyles.wrappingRow, justifyContent: 'space-between', rowGap: 0 },
});
