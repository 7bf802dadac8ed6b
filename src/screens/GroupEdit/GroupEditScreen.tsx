import { TrashIcon } from 'phosphor-react-native/src/icons/Trash';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { DeleteDialog } from '../../components/overlay/DeleteDialog';
import { Overlay } from '../../components/overlay/Overlay';
import { RowGroup } from '../../components/RowGroup';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import { filterMembers, type GroupFields, validateGroupInput } from '../../domain/groupMembership';
import type { PersonGroup } from '../../domain/personGroup';
import { useToggleSet } from '../../hooks/useToggleSet';
import type { ScreenProps } from '../../navigation/routes';
import { useAppDispatch, useAppSelector } from '../../store/hooks/redux';
import { selectGroups } from '../../store/slices/groups';
import { selectActivePeople, selectArchivedPeople } from '../../store/slices/people';
import { editGroup, removeGroup } from '../../store/thunks/groups';
import { layoutStyles } from '../../theme/layout';
import { SPACING } from '../../theme/tokens';
import { FormScreen } from '../common/form/FormScreen';
import { useForm } from '../common/form/useForm';
import { GroupNameField } from '../common/group/GroupNameField';
import { MemberRow } from './MemberRow';

/** Returns the group as it was when the screen opened. It outlives the group's deletion. */
function useInitialGroup(groupId: string): PersonGroup {
  const groups = useAppSelector(selectGroups);
  const [group] = useState(groups.find(({ id }) => id === groupId));
  if (!group) throw new Error(`The store has no group with id ${groupId}`);
  return group;
}

export function GroupEditScreen({ route }: ScreenProps<'GroupEdit'>): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const group = useInitialGroup(route.params.groupId);
  const people = useAppSelector(selectActivePeople);
  const archivedCount = filterMembers(useAppSelector(selectArchivedPeople), group).length;
  const initialMembers = filterMembers(people, group);
  const initialIds = initialMembers.map((person) => person.id);
  const { items: personIds, toggleItem } = useToggleSet(initialIds);
  const [isFinished, setIsFinished] = useState(false);
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);
  const form = useForm({
    operation: 'editGroup',
    initialInput: { name: group.name },
    validateInput: validateGroupInput,
    firstField: 'name',
  });

  const haveMembersChanged =
    personIds.length !== initialIds.length || personIds.some((id) => !initialIds.includes(id));
  const listedPeople = [...initialMembers, ...people.filter(({ id }) => !initialIds.includes(id))];
  const closeDialog = (): void => setIsConfirmingDelete(false);

  async function saveGroup({ name }: GroupFields): Promise<void> {
    await dispatch(editGroup({ id: group.id, name, personIds }));
    setIsFinished(true);
  }

  async function deleteGroup(): Promise<void> {
    await dispatch(removeGroup(group.id));
    closeDialog();
    setIsFinished(true);
  }

  const actions = (
    <View style={styles.actions}>
      <IconButton
        icon={TrashIcon}
        label={t('groups.delete')}
        isRaised
        onPress={() => setIsConfirmingDelete(true)}
      />
      <Button
        title={t('groups.save')}
        onPress={() => form.submitForm(saveGroup)}
        style={layoutStyles.fill}
      />
    </View>
  );

  return (
    <FormScreen
      title={t('groups.edit')}
      isDirty={form.isDirty || haveMembersChanged}
      isSaved={isFinished}
      errorMessage={form.errorMessage}
      actions={actions}
    >
      <GroupNameField form={form} />
      <Section title={t('groups.members', { count: personIds.length })}>
        {archivedCount > 0 && (
          <Text variant="caption" color="textSecondary">
            {t('groups.archivedMembers', { count: archivedCount })}
          </Text>
        )}
        {listedPeople.length > 0 && (
          <RowGroup>
            {listedPeople.map((person) => (
              <MemberRow
                key={person.id}
                person={person}
                isMember={personIds.includes(person.id)}
                onToggle={toggleItem}
              />
            ))}
          </RowGroup>
        )}
      </Section>
      {isConfirmingDelete && (
        <Overlay onClose={closeDialog}>
          <DeleteDialog
            operation="removeGroup"
            title={t('groups.deleteTitle', { name: group.name })}
            message={t('groups.deleteMessage')}
            onConfirm={deleteGroup}
            onCancel={closeDialog}
          />
        </Overlay>
      )}
    </FormScreen>
  );
}

const styles = StyleSheet.create({ actions: { flexDirection: 'row', gap: SPACING.md } });
