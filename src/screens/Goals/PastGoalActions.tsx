import { ArrowCounterClockwiseIcon } from 'phosphor-react-native/src/icons/ArrowCounterClockwise';
import { TrashIcon } from 'phosphor-react-native/src/icons/Trash';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionRow } from '../../components/ActionRow';
import { DeleteDialog } from '../../components/overlay/DeleteDialog';
import { Overlay } from '../../components/overlay/Overlay';
import { Sheet } from '../../components/overlay/Sheet';
import { RowGroup } from '../../components/RowGroup';
import type { Goal } from '../../domain/goal';
import type { GoalGroup } from '../../domain/goalHistory';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useAppDispatch } from '../../store/hooks/redux';
import { removeGoals } from '../../store/thunks/goals';
import { PastRewards } from './PastRewards';
import { useGroupDetail } from './useGroupDetail';

interface PastGoalActionsProps {
  group: GoalGroup;
  /** The goals of `group`. */
  goals: Goal[];
  onClose: () => void;
}

export function PastGoalActions({ group, goals, onClose }: PastGoalActionsProps): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const detail = useGroupDetail(group);
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);
  const { latestGoal: goal, goalIds } = group;

  function closeDialog(): void {
    setIsConfirmingDelete(false);
  }

  function handleReuse(): void {
    onClose();
    navigation.navigate('GoalCreate', { personIds: [goal.personId], template: goal });
  }

  return (
    <Overlay onClose={isConfirmingDelete ? closeDialog : onClose}>
      {isConfirmingDelete ? (
        <DeleteDialog
          operation="removeGoals"
          title={t('goals.remove.title', { count: goalIds.length })}
          message={t('goals.remove.message', { title: goal.title })}
          onConfirm={() => dispatch(removeGoals(goal.personId, goalIds)).then(onClose)}
          onCancel={closeDialog}
        />
      ) : (
        <Sheet title={goal.title} subtitle={detail} onClose={onClose}>
          <PastRewards goals={goals} rewardRole="main" />
          <PastRewards goals={goals} rewardRole="milestone" />
          <RowGroup>
            <ActionRow
              icon={ArrowCounterClockwiseIcon}
              title={t('goals.reuse')}
              detail={t('goals.reuseDetail')}
              onPress={handleReuse}
            />
            <ActionRow
              icon={TrashIcon}
              title={t('common.delete')}
              detail={t('goals.remove.detail')}
              onPress={() => setIsConfirmingDelete(true)}
            />
          </RowGroup>
        </Sheet>
      )}
    </Overlay>
  );
}
