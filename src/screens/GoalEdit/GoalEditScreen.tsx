import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { type GoalFields, isTargetReached } from '../../domain/goal';
import { toGoalInput } from '../../domain/goalInput';
import type { ScreenProps } from '../../navigation/routes';
import { useAppDispatch, useAppSelector } from '../../store/hooks/redux';
import { selectRewardList } from '../../store/slices/boardSetups';
import { editGoal } from '../../store/thunks/goals';
import type { Confirmation } from '../common/form/useConfirmedSave';
import { GoalForm } from './GoalForm';

export function GoalEditScreen({ route }: ScreenProps<'GoalEdit'>): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { goal } = route.params;
  const rewardList = useAppSelector((state) => selectRewardList(state, goal.personId));

  function getConfirmation({ targetStars }: GoalFields): Confirmation | null {
    if (!isTargetReached({ progress: goal.progress, targetStars })) return null;
    return {
      title: t('goalEdit.achieve.title'),
      message: t('goalEdit.achieve.message', {
        stars: t('common.count.star', { count: goal.progress }),
        target: targetStars,
      }),
      confirmTitle: t('goalEdit.achieve.confirm'),
    };
  }

  return (
    <GoalForm
      title={t('goals.edit')}
      initialInput={toGoalInput(goal)}
      initialRewardList={rewardList}
      getConfirmation={getConfirmation}
      onSave={(fields) => dispatch(editGoal(goal, fields))}
    />
  );
}
