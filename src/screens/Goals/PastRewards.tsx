import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { PictureRow, ROW_PICTURE_SIZE } from '../../components/PictureRow';
import { getRewardLabel, RewardSymbol } from '../../components/RewardSymbol';
import { RowGroup } from '../../components/RowGroup';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import type { Goal, RewardRole } from '../../domain/goal';
import { countRewardUsages } from '../../domain/rewardLists';

interface PastRewardsProps {
  goals: Goal[];
  rewardRole: RewardRole;
}

/** Lists the distinct rewards of `goals`, each with its number of goals if there are several. */
export function PastRewards({ goals, rewardRole }: PastRewardsProps): ReactNode {
  const { t } = useTranslation();
  const usages = countRewardUsages(goals, rewardRole);
  if (usages.length === 0) return null;

  return (
    <Section title={t(`goals.rewardHeading.${rewardRole}`, { count: usages.length })}>
      <RowGroup>
        {usages.map(({ reward, goalCount }, index) => {
          const countText = goals.length > 1 ? t('common.count.goal', { count: goalCount }) : null;
          const label = [getRewardLabel(reward), countText].filter(Boolean).join(', ');
          return (
            <View key={index} accessible role="group" aria-label={label}>
              <PictureRow
                picture={<RewardSymbol reward={reward} size={ROW_PICTURE_SIZE} />}
                title={reward.text}
              >
                {countText !== null && (
                  <Text variant="monospace" color="textSecondary">
                    {t('goals.repeatCount', { goalCount })}
                  </Text>
                )}
              </PictureRow>
            </View>
          );
        })}
      </RowGroup>
    </Section>
  );
}
