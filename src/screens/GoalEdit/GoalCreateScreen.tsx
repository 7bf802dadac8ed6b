import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { shallowEqual } from 'react-redux';

import { DEFAULT_GOAL_INPUT, toGoalInput } from '../../domain/goalInput';
import { listSharedRewards } from '../../domain/rewardLists';
import { formatList } from '../../i18n/phrases';
import type { ScreenProps } from '../../navigation/routes';
import { useAppDispatch, useAppSelector } from '../../store/hooks/redux';
import { usePeople } from '../../store/hooks/usePerson';
import { selectCurrentGoal } from '../../store/selectors';
import { selectRewardList } from '../../store/slices/boardSetups';
import { startGoal } from '../../store/thunks/goals';
import { PeopleNotice } from '../common/form/PeopleNotice';
import type { Confirmation } from '../common/form/useConfirmedSave';
import { GoalForm } from './GoalForm';

export function GoalCreateScreen({ route }: ScreenProps<'GoalCreate'>): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { personIds, template } = route.params;
  const currentGoals = useAppSelector(
    (state) => personIds.flatMap((personId) => selectCurrentGoal(state, personId) ?? []),
    shallowEqual,
  );
  const replacedGoals = currentGoals.filter((goal) => goal.status === 'active');
  const rewardLists = useAppSelector(
    (state) => personIds.map((personId) => selectRewardList(state, personId)),
    shallowEqual,
  );
  const replacedNames = usePeople(replacedGoals.map((goal) => goal.personId)).map(
    (person) => person.name,
  );

  function getConfirmation(): Confirmation | null {
    const [firstGoal] = replacedGoals;
    if (!firstGoal) return null;
    const count = replacedGoals.length;
    return {
      title: t('goalEdit.replace.title', { count }),
      message: t('goalEdit.replace.message', {
        count,
        names: formatList(t, replacedNames),
        title: firstGoal.title,
      }),
      confirmTitle: t('goalEdit.replace.confirm'),
    };
  }

  return (
    <GoalForm
      title={t('goals.new')}
      initialInput={template ? toGoalInput(template) : DEFAULT_GOAL_INPUT}
      initialRewardList={listSharedRewards(rewardLists)}
      getConfirmation={getConfirmation}
      onSave={(fields) => dispatch(startGoal(personIds, fields))}
    >
      <PeopleNotice personIds={personIds} />
    </GoalForm>
  );
}
