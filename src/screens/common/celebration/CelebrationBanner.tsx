import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ReducedMotionScope } from '../../../components/motion/ReducedMotionScope';
import { formatList } from '../../../i18n/phrases';
import { useAppDispatch } from '../../../store/hooks/redux';
import { usePeople } from '../../../store/hooks/usePerson';
import { restartGoals } from '../../../store/thunks/goals';
import { layoutStyles } from '../../../theme/layout';
import { SPACING } from '../../../theme/tokens';
import { RewardBanner } from './RewardBanner';
import { useCelebration } from './useCelebration';
import { useEarnedMilestones } from './useEarnedMilestones';

function getCommonValue(values: (string | null)[]): string | null {
  const [firstValue = null] = values;
  return values.every((value) => value === firstValue) ? firstValue : null;
}

interface CelebrationBannerProps {
  /** Limits the banner to one person. */
  personId?: string;
  /** `inline` has no margin. The others have the screen's, and `bottomEdge` adds the safe area. */
  placement?: 'inline' | 'aboveFooter' | 'bottomEdge';
}

/**
 * Names everyone who achieved a goal or, if nobody did, everyone who earned a milestone reward. It
 * is for screens other than the Board. Unmounting it dismisses a celebration that has appeared.
 */
export function CelebrationBanner({
  personId,
  placement = 'inline',
}: CelebrationBannerProps): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const celebration = useCelebration(personId);
  const milestones = useEarnedMilestones(personId);
  const isAchieved = celebration.goals.length > 0;
  const { goals } = isAchieved ? celebration : milestones;
  const people = usePeople(goals.map((goal) => goal.personId));
  if (!isFocused || goals.length === 0) return null;

  const names = formatList(
    t,
    people.map((person) => person.name),
  );
  const milestoneReward = getCommonValue(goals.map((goal) => goal.milestoneRewardText));

  return (
    <ReducedMotionScope isReduced={people.every((person) => person.isFeedbackMuted)}>
      <View
        key={goals.at(-1)?.id}
        style={[
          placement !== 'inline' && styles.margins,
          placement === 'bottomEdge' && { paddingBottom: insets.bottom + SPACING.sm },
        ]}
      >
        {isAchieved ? (
          <RewardBanner
            emoji={getCommonValue(goals.map((goal) => goal.rewardEmoji))}
            headline={t('celebration.headline', { name: names })}
            detail={getCommonValue(goals.map((goal) => goal.rewardText ?? goal.title))}
            onRestart={() => dispatch(restartGoals(goals))}
            onDismiss={celebration.dismissCelebration}
          />
        ) : (
          <RewardBanner
            emoji={getCommonValue(goals.map((goal) => goal.milestoneRewardEmoji))}
            headline={
              milestoneReward === null
                ? t('celebration.earned')
                : t('celebration.earnedReward', { reward: milestoneReward })
            }
            detail={names}
            onDismiss={milestones.dismissMilestones}
          />
        )}
      </View>
    </ReducedMotionScope>
  );
}

const styles = StyleSheet.create({
  margins: { ...layoutStyles.readableWidth, paddingHorizontal: SPACING.lg, paddingTop: SPACING.sm },
});
