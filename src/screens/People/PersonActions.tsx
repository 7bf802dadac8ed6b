import { ArchiveIcon } from 'phosphor-react-native/src/icons/Archive';
import { ArrowCounterClockwiseIcon } from 'phosphor-react-native/src/icons/ArrowCounterClockwise';
import { ArrowDownIcon } from 'phosphor-react-native/src/icons/ArrowDown';
import { ArrowUpIcon } from 'phosphor-react-native/src/icons/ArrowUp';
import { PencilSimpleIcon } from 'phosphor-react-native/src/icons/PencilSimple';
import { StarIcon } from 'phosphor-react-native/src/icons/Star';
import { TrashIcon } from 'phosphor-react-native/src/icons/Trash';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionRow } from '../../components/ActionRow';
import { Avatar } from '../../components/Avatar';
import { Button } from '../../components/Button';
import { Grid } from '../../components/Grid';
import { Overlay } from '../../components/overlay/Overlay';
import { Sheet } from '../../components/overlay/Sheet';
import { RowGroup } from '../../components/RowGroup';
import type { Goal } from '../../domain/goal';
import type { Person } from '../../domain/person';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useAppDispatch, useAppSelector } from '../../store/hooks/redux';
import { selectCurrentGoal } from '../../store/selectors';
import { restartGoals } from '../../store/thunks/goals';
import { archivePeople, movePerson } from '../../store/thunks/people';
import { useLayout } from '../../theme/layout';
import { DeletePersonDialog } from '../common/person/DeletePersonDialog';

interface PersonActionsProps {
  person: Person;
  /** The people on the list, after its group or search. Move up and Move down act on these. */
  shownPeople: Person[];
  onClose: () => void;
}

/** The sheet that a long press on a card opens. */
export function PersonActions({ person, shownPeople, onClose }: PersonActionsProps): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const { isNarrow, isLargeText } = useLayout();
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);
  const { id: personId, name } = person;

  const goal = useAppSelector((state) => selectCurrentGoal(state, personId));
  const shownIds = shownPeople.map(({ id }) => id);
  const position = shownIds.indexOf(personId) + 1;

  function handleRestart(achievedGoal: Goal): void {
    onClose();
    void dispatch(restartGoals([achievedGoal]));
  }

  function openScreen(route: 'Behaviors' | 'PersonEdit'): void {
    onClose();
    navigation.navigate(route, { personId });
  }

  function handleArchive(): void {
    onClose();
    void dispatch(archivePeople([personId]));
  }

  return (
    <Overlay onClose={onClose}>
      {isConfirmingDelete ? (
        <DeletePersonDialog person={person} onClose={onClose} />
      ) : (
        <Sheet
          title={name}
          subtitle={t('people.actions.position', { position, total: shownPeople.length })}
          leading={<Avatar person={person} size={48} />}
          onClose={onClose}
        >
          {shownPeople.length > 1 && (
            <Grid columnCount={isNarrow && isLargeText ? 1 : 2}>
              <Button
                title={t('people.actions.moveUp')}
                icon={ArrowUpIcon}
                variant="secondary"
                size="small"
                disabled={position === 1}
                onPress={() => dispatch(movePerson(personId, -1, shownIds))}
              />
              <Button
                title={t('people.actions.moveDown')}
                icon={ArrowDownIcon}
                variant="secondary"
                size="small"
                disabled={position === shownPeople.length}
                onPress={() => dispatch(movePerson(personId, 1, shownIds))}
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
              onPress={() => openScreen('PersonEdit')}
            />
            <ActionRow
              icon={StarIcon}
              title={t('people.actions.behaviors')}
              detail={t('people.actions.behaviorsDetail')}
              onPress={() => openScreen('Behaviors')}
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
              detail={t('people.actions.deleteDetail', { name })}
              onPress={() => setIsConfirmingDelete(true)}
            />
          </RowGroup>
        </Sheet>
      )}
    </Overlay>
  );
}
