import { CaretRightIcon } from 'phosphor-react-native/src/icons/CaretRight';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionRow } from '../../../components/ActionRow';
import { Icon } from '../../../components/Icon';
import { Overlay } from '../../../components/overlay/Overlay';
import { Sheet } from '../../../components/overlay/Sheet';
import { RowGroup } from '../../../components/RowGroup';
import { filterMembers } from '../../../domain/groupMembership';
import type { PersonGroup } from '../../../domain/personGroup';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { useAppSelector } from '../../../store/hooks/redux';
import { selectGroups } from '../../../store/slices/groups';
import { selectActivePeople } from '../../../store/slices/people';

/** Leads to the edit screen of every group, including those that have no chip. */
export function GroupListSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const groups = useAppSelector(selectGroups);
  const people = useAppSelector(selectActivePeople);

  function describeMembers(group: PersonGroup): string {
    const count = filterMembers(people, group).length;
    return count > 0 ? t('common.count.person', { count }) : t('groups.noActiveMember');
  }

  function openGroup(groupId: string): void {
    onClose();
    navigation.navigate('GroupEdit', { groupId });
  }

  return (
    <Overlay onClose={onClose}>
      <Sheet title={t('groups.title')} subtitle={t('groups.listDetail')} onClose={onClose}>
        <RowGroup>
          {groups.map((group) => (
            <ActionRow
              key={group.id}
              title={group.name}
              detail={describeMembers(group)}
              trailing={<Icon glyph={CaretRightIcon} size={20} />}
              onPress={() => openGroup(group.id)}
            />
          ))}
        </RowGroup>
      </Sheet>
    </Overlay>
  );
}
