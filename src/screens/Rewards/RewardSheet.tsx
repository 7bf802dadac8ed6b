import { GiftIcon } from 'phosphor-react-native/src/icons/Gift';
import { PencilSimpleIcon } from 'phosphor-react-native/src/icons/PencilSimple';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { ErrorMessage } from '../../components/ErrorMessage';
import { Notice } from '../../components/Notice';
import { Overlay } from '../../components/overlay/Overlay';
import { Sheet } from '../../components/overlay/Sheet';
import { getGoalReward, type Goal, type RewardRole } from '../../domain/goal';
import { isSameReward, listOfferedRewards, type Reward } from '../../domain/reward';
import { useSubmit } from '../../hooks/useSubmit';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useAppDispatch, useAppSelector } from '../../store/hooks/redux';
import { selectRewardList } from '../../store/slices/boardSetups';
import { changeGoalReward } from '../../store/thunks/goals';
import { RewardGrid } from './RewardGrid';

interface RewardSheetProps {
  /** Must be active. */
  goal: Goal;
  role: RewardRole;
  onClose: () => void;
}

/** One tap on a picture replaces the goal's reward in `role` and closes the sheet. */
export function RewardSheet({ goal, role, onClose }: RewardSheetProps): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const rewardList = useAppSelector((state) => selectRewardList(state, goal.personId));
  const { submitAction, failureReason } = useSubmit('changeGoalReward');
  const currentReward = getGoalReward(goal, role);
  const rewards = listOfferedRewards(rewardList, currentReward);
  const title = t(`rewards.choose.${role}`);

  async function selectReward(reward: Reward): Promise<void> {
    if (!currentReward || !isSameReward(reward, currentReward)) {
      await dispatch(changeGoalReward(goal, role, reward));
    }
    onClose();
  }

  function openRewardList(): void {
    onClose();
    navigation.navigate('RewardList', { personId: goal.personId });
  }

  const footer = (
    <>
      {failureReason && <ErrorMessage message={t(`errors.notSaved.${failureReason}`)} />}
      <Button
        title={t('rewards.editList')}
        icon={PencilSimpleIcon}
        variant="secondary"
        size="small"
        onPress={openRewardList}
      />
    </>
  );

  return (
    <Overlay onClose={onClose}>
      <Sheet title={title} footer={footer} onClose={onClose}>
        {rewards.length > 0 && (
          <RewardGrid
            label={title}
            rewards={rewards}
            currentReward={currentReward}
            onSelect={(reward) => submitAction(() => selectReward(reward))}
          />
        )}
        {rewards.length < 2 && <Notice icon={GiftIcon} message={t('rewards.addHint')} />}
      </Sheet>
    </Overlay>
  );
}
