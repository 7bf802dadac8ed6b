import { ArchiveIcon } from 'phosphor-react-native/src/icons/Archive';
import { GearSixIcon } from 'phosphor-react-native/src/icons/GearSix';
import { PlusIcon } from 'phosphor-react-native/src/icons/Plus';
import { StarIcon } from 'phosphor-react-native/src/icons/Star';
import { TargetIcon } from 'phosphor-react-native/src/icons/Target';
import { UsersIcon } from 'phosphor-react-native/src/icons/Users';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionRow } from '../../../components/ActionRow';
import { Sheet } from '../../../components/overlay/Sheet';
import { RowGroup } from '../../../components/RowGroup';
import type { Person } from '../../../domain/person';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { useAppSelector } from '../../../store/hooks/redux';
import { selectGroups } from '../../../store/slices/groups';
import { useNames } from '../useNames';

/** The actions that continue in the menu's modal. The others open a screen. */
export type MenuChoice = 'newGroup' | 'memberships' | 'archive';

interface SelectionMenuProps {
  people: Person[];
  onChoose: (choice: MenuChoice) => void;
  onClose: () => void;
}

export function SelectionMenu({ people, onChoose, onClose }: SelectionMenuProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const hasGroups = useAppSelector((state) => selectGroups(state).length > 0);
  const names = useNames(people);

  function openForm(route: 'BehaviorCreate' | 'GoalCreate' | 'PeopleOptions'): void {
    onClose();
    navigation.navigate(route, { personIds: people.map((person) => person.id) });
  }

  return (
    <Sheet
      title={t('common.count.person', { count: people.length })}
      subtitle={names}
      onClose={onClose}
    >
      <RowGroup>
        <ActionRow
          icon={TargetIcon}
          title={t('selection.setGoal')}
          detail={t('selection.setGoalDetail')}
          onPress={() => openForm('GoalCreate')}
        />
        <ActionRow
          icon={StarIcon}
          title={t('selection.addBehavior')}
          detail={t('selection.addBehaviorDetail')}
          onPress={() => openForm('BehaviorCreate')}
        />
        <ActionRow
          icon={GearSixIcon}
          title={t('selection.options')}
          detail={t('selection.optionsDetail')}
          onPress={() => openForm('PeopleOptions')}
        />
      </RowGroup>
      <RowGroup>
        <ActionRow
          icon={PlusIcon}
          title={t('selection.saveAsGroup')}
          detail={t('selection.saveAsGroupDetail')}
          onPress={() => onChoose('newGroup')}
        />
        {hasGroups && (
          <ActionRow
            icon={UsersIcon}
            title={t('selection.changeGroups')}
            detail={t('selection.changeGroupsDetail')}
            onPress={() => onChoose('memberships')}
          />
        )}
      </RowGroup>
      <RowGroup>
        <ActionRow
          icon={ArchiveIcon}
          title={t('people.actions.archive')}
          detail={t('selection.archiveDetail')}
          onPress={() => onChoose('archive')}
        />
      </RowGroup>
    </Sheet>
  );
}
