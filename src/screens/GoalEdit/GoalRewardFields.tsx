import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { RewardRole } from '../../domain/goal';
import type { GoalInput } from '../../domain/goalInput';
import type { Reward } from '../../domain/reward';
import type { RewardInput } from '../../domain/rewardInput';
import { RewardFields } from '../common/form/RewardFields';
import { SavedRewardsField } from './SavedRewardsField';

const FIELD_NAMES = {
  main: { text: 'rewardText', emoji: 'rewardEmoji' },
  milestone: { text: 'milestoneRewardText', emoji: 'milestoneRewardEmoji' },
} as const satisfies Record<RewardRole, Record<keyof RewardInput, keyof GoalInput>>;

interface GoalRewardFieldsProps {
  rewardRole: RewardRole;
  rewardList: Reward[];
  initialInput: GoalInput;
  input: GoalInput;
  requiredMessage?: string;
  onChange: (changes: Partial<GoalInput>) => void;
}

/** The saved rewards, the text and the emoji for one of a goal's two rewards. */
export function GoalRewardFields({
  rewardRole,
  rewardList,
  initialInput,
  input,
  requiredMessage,
  onChange,
}: GoalRewardFieldsProps): ReactNode {
  const { t } = useTranslation();
  const fieldNames = FIELD_NAMES[rewardRole];

  function readReward(goalInput: GoalInput): RewardInput {
    return { text: goalInput[fieldNames.text], emoji: goalInput[fieldNames.emoji] };
  }

  function changeReward({ text, emoji }: RewardInput): void {
    onChange({ [fieldNames.text]: text, [fieldNames.emoji]: emoji });
  }

  return (
    <>
      <SavedRewardsField
        label={t(`rewards.choose.${rewardRole}`)}
        rewardList={rewardList}
        initialValue={readReward(initialInput)}
        value={readReward(input)}
        onChange={changeReward}
      />
      <RewardFields
        textLabel={t(`goalEdit.rewardText.${rewardRole}`)}
        emojiLabel={t(`goalEdit.rewardEmoji.${rewardRole}`)}
        value={readReward(input)}
        requiredMessage={requiredMessage}
        onChange={changeReward}
      />
    </>
  );
}
