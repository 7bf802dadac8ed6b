import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionRow } from '../../../components/ActionRow';
import { Button } from '../../../components/Button';
import { CheckMark, type CheckState } from '../../../components/CheckMark';
import { ErrorMessage } from '../../../components/ErrorMessage';
import { Sheet } from '../../../components/overlay/Sheet';
import { RowGroup } from '../../../components/RowGroup';
import { getMembership, getNextMembership, type Membership } from '../../../domain/groupMembership';
import type { Person } from '../../../domain/person';
import { useSubmit } from '../../../hooks/useSubmit';
import { useAppDispatch, useAppSelector } from '../../../store/hooks/redux';
import { selectGroups } from '../../../store/slices/groups';
import { changeMemberships } from '../../../store/thunks/groups';
import { useNames } from '../useNames';

const CHECK_STATES: Record<Membership, CheckState> = { all: true, some: 'mixed', none: false };

interface MembershipSheetProps {
  people: Person[];
  onSaved: (leftGroupIds: string[]) => void;
  onClose: () => void;
}

/** Adds `people` to groups and removes them from groups. An untouched group does not change. */
export function MembershipSheet({ people, onSaved, onClose }: MembershipSheetProps): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const groups = useAppSelector(selectGroups);
  const names = useNames(people);
  const [changes, setChanges] = useState<Record<string, Membership>>({});
  const { submitAction, failureReason } = useSubmit('changeMemberships');

  async function saveChanges(): Promise<void> {
    const personIds = people.map((person) => person.id);
    const joinedGroupIds = Object.keys(changes).filter((groupId) => changes[groupId] === 'all');
    const leftGroupIds = Object.keys(changes).filter((groupId) => changes[groupId] === 'none');
    await dispatch(changeMemberships(personIds, { joinedGroupIds, leftGroupIds }));
    onSaved(leftGroupIds);
  }

  const footer = (
    <>
      {failureReason && <ErrorMessage message={t(`errors.notSaved.${failureReason}`)} />}
      <Button title={t('common.save')} onPress={() => submitAction(saveChanges)} />
    </>
  );

  return (
    <Sheet title={t('selection.changeGroups')} subtitle={names} footer={footer} onClose={onClose}>
      <RowGroup>
        {groups.map((group) => {
          const storedMembership = getMembership(people, group);
          const membership = changes[group.id] ?? storedMembership;
          const nextMembership = getNextMembership(membership, storedMembership);
          return (
            <ActionRow
              key={group.id}
              role="checkbox"
              aria-checked={CHECK_STATES[membership]}
              title={group.name}
              trailing={<CheckMark state={CHECK_STATES[membership]} />}
              onPress={() => setChanges({ ...changes, [group.id]: nextMembership })}
            />
          );
        })}
      </RowGroup>
    </Sheet>
  );
}
