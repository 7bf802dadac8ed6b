import { ArchiveIcon } from 'phosphor-react-native/src/icons/Archive';
import { ArrowCounterClockwiseIcon } from 'phosphor-react-native/src/icons/ArrowCounterClockwise';
import { ArrowDownIcon } from 'phosphor-react-native/src/icons/ArrowDown';
import { ArrowUpIcon } from 'phosphor-react-native/src/icons/ArrowUp';
import { PencilSimpleIcon } from 'phosphor-react-native/src/icons/PencilSimple';
import { TrashIcon } from 'phosphor-react-native/src/icons/Trash';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionRow } from '../../components/ActionRow';
import { Avatar } from '../../components/Avatar';
import { Button } from '../../components/Button';
import { Grid } from '../../components/Grid';
import { DeleteDialog } from '../../components/overlay/DeleteDialog';
import { Overlay } from '../../components/overlay/Overlay';
import { Sheet } from '../../components/overlay/Sheet';
import { RowGroup } from '../../components/RowGroup';
import type { Goal } from '../../domain/goal';
import type { Person } from '../../domain/person';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useAppDispatch, useAppSelector } from '../../store/hooks/redux';
import { useQuery } from '../../store/hooks/useQuery';
import { selectCurrentGoal } from '../../store/selectors';
import { restartGoals } from '../../store/thunks/goals';
import { archivePeople, movePerson, removePerson } from '../../store/thunks/people';
import { loadPersonRecordCounts } from '../../store/thunks/recordCounts';
import { useLayout } from '../../theme/layout';

interface PersonActionsProps {
  person: Person;
  /** The active people, in list order. */
  people: Person[];
  onClose: () => void;
}

/** The sheet that a long press on a card opens. */
export function PersonActions({ person, people, onClose }: PersonActionsProps): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const { isNarrow, isLargeText } = useLayout();
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);
  const { id: personId, name } = person;
  const { data: recordCounts } = useQuery(loadPersonRecordCounts, personId);

  const goal = useAppSelector((state) => selectCurrentGoal(state, personId));
  const position = people.indexOf(person) + 1;
  const records = recordCounts
    ? t('people.actions.records', {
        entries: t('common.count.entry', { count: recordCounts.entryCount }),
        goals: t('common.count.goal', { count: recordCounts.goalCount }),
      })
    : t('people.actions.uncountedRecords');

  function handleRestart(achievedGoal: Goal): void {
    onClose();
    void dispatch(restartGoals([achievedGoal]));
  }

  function handleEdit(): void {
    onClose();
    navigation.navigate('PersonEdit', { personId });
  }

  function handleArchive(): void {
    onClose();
    void dispatch(archivePeople([personId]));
  }

  return (
    <Overlay onClose={onClose}>
      {isConfirmingDelete ? (
        <DeleteDialog
          operation="removePerson"
          title={t('people.actions.deleteTitle', { name })}
          message={t('people.actions.deleteMessage', { name, records })}
          onConfirm={() => dispatch(removePerson(personId)).then(onClose)}
          onCancel={onClose}
        />
      ) : (
        <Sheet
          title={name}
          subtitle={t('people.actions.position', { position, total: people.length })}
          leading={<Avatar person={person} size={48} />}
          onClose={onClose}
        >
          {people.length > 1 && (
            <Grid columnCount={isNarrow && isLargeText ? 1 : 2}>
              <Button
                title={t('people.actions.moveUp')}
                icon={ArrowUpIcon}
                variant="secondary"
                size="small"
                disabled={position === 1}
                onPress={() =>
                  dispatch(
                    movePerson(
                      personId,
                      -1,
                      people.map(({ id }) => id),
                    ),
                  )
                }
              />
              <Button
                title={t('people.actions.moveDown')}
                icon={ArrowDownIcon}
                variant="secondary"
                size="small"
                disabled={position === people.length}
                onPress={() =>
                  dispatch(
                    movePerson(
                      personId,
                      1,
                      people.map(({ id }) => id),
                    ),
                  )
                }
              />
            </Grid>
          )}
          <RowGroup>
            {goal?.status === 'achieved' && (
              <ActionRow
                icon={ArrowCounterClockwiseIcon}
                title={t('goals.startAgain')}
                detail={goal.title}
                onPress={() => handleRestart(goal)}
              />
            )}
            <ActionRow
              icon={PencilSimpleIcon}
              title={t('people.actions.edit')}
              detail={t('people.actions.editDetail')}
              onPress={handleEdit}
            />
            <ActionRow
              icon={ArchiveIcon}
              title={t('people.actions.archive')}
              detail={t('people.actions.archiveDetail', { name })}
              onPress={handleArchive}
            />
            <ActionRow
              icon={TrashIcon}
              title={t('common.delete')}
              detail={t('people.actions.deleteDetail', { name, records })}
              onPress={() => setIsConfirmingDelete(true)}
            />
          </RowGroup>
        </Sheet>
      )}
    </Overlay>
  );
}
