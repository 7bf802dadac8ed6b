import { UsersIcon } from 'phosphor-react-native/src/icons/Users';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { shallowEqual } from 'react-redux';

import { Notice } from '../../components/Notice';
import { DEFAULT_GOAL_INPUT, toGoalInput } from '../../domain/goalInput';
import { formatList, formatNames } from '../../i18n/phrases';
import type { ScreenProps } from '../../navigation/routes';
import { useAppDispatch, useAppSelector } from '../../store/hooks/redux';
import { usePeople } from '../../store/hooks/usePerson';
import { selectCurrentGoal } from '../../store/selectors';
import { startGoal } from '../../store/thunks/goals';
import { type Confirmation, GoalForm } from './GoalForm';

export function GoalCreateScreen({ route }: ScreenProps<'GoalCreate'>): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { personIds, template } = route.params;
  const currentGoals = useAppSelector(
    (state) => personIds.flatMap((personId) => selectCurrentGoal(state, personId) ?? []),
    shallowEqual,
  );
  const replacedGoals = currentGoals.filter((goal) => goal.status === 'active');
  const names = usePeople(personIds).map((person) => person.name);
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
      getConfirmation={getConfirmation}
      onSave={(fields) => dispatch(startGoal(personIds, fields))}
    >
      {names.length > 1 && (
        <Notice
          icon={UsersIcon}
          message={t('goalEdit.forPeople', { names: formatNames(t, names) })}
        />
      )}
    </GoalForm>
  );
}
