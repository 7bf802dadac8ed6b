import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Field } from '../../components/Field';
import { OptionTile } from '../../components/OptionTile';
import { getRewardLabel } from '../../components/RewardSymbol';
import { Emoji, Text } from '../../components/Text';
import { isSameReward, listOfferedRewards, type Reward } from '../../domain/reward';
import { type RewardInput, toRewardInput, validateRewardInput } from '../../domain/rewardInput';
import { layoutStyles } from '../../theme/layout';
import { SPACING } from '../../theme/tokens';

interface SavedRewardsFieldProps {
  label: string;
  rewardList: Reward[];
  /** The goal's reward when the form opened, which is always offered. */
  initialValue: RewardInput;
  value: RewardInput;
  onChange: (value: RewardInput) => void;
}

/** Fills in a reward with one tap. Renders nothing if there is no other reward to choose. */
export function SavedRewardsField({
  label,
  rewardList,
  initialValue,
  value,
  onChange,
}: SavedRewardsFieldProps): ReactNode {
  const initialReward = validateRewardInput(initialValue).fields;
  const enteredReward = validateRewardInput(value).fields;
  const rewards = listOfferedRewards(rewardList, initialReward);
  if (rewards.length <= (initialReward ? 1 : 0)) return null;

  return (
    <Field label={label}>
      <View role="radiogroup" aria-label={label} style={layoutStyles.wrappingRow}>
        {rewards.map((reward, index) => (
          <OptionTile
            key={index}
            label={getRewardLabel(reward)}
            isChecked={enteredReward !== null && isSameReward(reward, enteredReward)}
            onPress={() => onChange(toRewardInput(reward))}
            style={styles.tile}
          >
            <View style={styles.content}>
              {reward.emoji !== null && (
                <View>
                  <Emoji emoji={reward.emoji} size={22} />
                </View>
              )}
              {reward.text !== null && (
                <Text variant="control" style={layoutStyles.shrink}>
                  {reward.text}
                </Text>
              )}
            </View>
          </OptionTile>
        ))}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 0, maxWidth: '100%' },
  content: {
    ...layoutStyles.row,
    maxWidth: '100%',
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
  },
});
