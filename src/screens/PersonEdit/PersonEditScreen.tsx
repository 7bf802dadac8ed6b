import { CheckCircleIcon } from 'phosphor-react-native/src/icons/CheckCircle';
import { UsersIcon } from 'phosphor-react-native/src/icons/Users';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { EmojiField } from '../../components/EmojiField';
import { Notice } from '../../components/Notice';
import { TextField } from '../../components/TextField';
import {
  createPersonInput,
  NAME_RULE,
  type PersonFields,
  toPersonInput,
  validatePersonInput,
} from '../../domain/person';
import { pickOptions } from '../../domain/personOptions';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import type { ScreenProps } from '../../navigation/routes';
import { useAppDispatch, useAppSelector } from '../../store/hooks/redux';
import { selectGroups } from '../../store/slices/groups';
import { selectActivePeople } from '../../store/slices/people';
import { addPerson, editPeople } from '../../store/thunks/people';
import { layoutStyles, useLayout } from '../../theme/layout';
import { SPACING } from '../../theme/tokens';
import { FormScreen } from '../common/form/FormScreen';
import { useForm } from '../common/form/useForm';
import { AvatarPreview } from './AvatarPreview';
import { ColorField } from './ColorField';
import { PersonOptions } from './PersonOptions';

const AVATAR_PRESETS = ['🦊', '🐢', '🦖', '🐙', '🦄', '🚂', '🚀', '⚽', '🌈', '🎨'];

export function PersonEditScreen({ route }: ScreenProps<'PersonEdit'>): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { isNarrow, isLargeText } = useLayout();
  const people = useAppSelector(selectActivePeople);
  const person = people.find(({ id }) => id === route.params?.personId);
  const group = useAppSelector(selectGroups).find(({ id }) => id === route.params?.groupId);
  const groupIds = group ? [group.id] : [];
  const [isSaved, setIsSaved] = useState(false);
  const [addedName, setAddedName] = useState<string | null>(null);
  const { firstInputRef, input, changeInput, ...form } = useForm({
    operation: 'savePerson',
    initialInput: person ? toPersonInput(person) : createPersonInput(people),
    validateInput: validatePersonInput,
    firstField: 'name',
  });
  const addedMessage = addedName === null ? null : t('personEdit.added', { name: addedName });
  const isEmptyAfterAdding = addedMessage !== null && !form.isDirty;
  useAnnouncement(addedMessage);

  async function saveAndClose(fields: PersonFields): Promise<void> {
    if (person) await dispatch(editPeople([person.id], fields));
    else await dispatch(addPerson(fields, groupIds));
    setIsSaved(true);
  }

  async function saveAndReset(fields: PersonFields): Promise<void> {
    await dispatch(addPerson(fields, groupIds));
    setAddedName(fields.name);
    form.resetInput({ ...createPersonInput([...people, fields]), ...pickOptions(input) });
    firstInputRef.current?.focus();
  }

  function handleSave(): void {
    if (isEmptyAfterAdding) setIsSaved(true);
    else form.submitForm(saveAndClose);
  }

  const actions = (
    <>
      {isEmptyAfterAdding && <Notice icon={CheckCircleIcon} message={addedMessage} />}
      <View style={styles.buttons}>
        {!person && (
          <Button
            title={t('personEdit.saveAndAddAnother')}
            variant="secondary"
            size="small"
            onPress={() => form.submitForm(saveAndReset)}
            style={layoutStyles.shrink}
          />
        )}
        <Button
          title={t('common.save')}
          size={!person && isNarrow && isLargeText ? 'small' : undefined}
          onPress={handleSave}
          style={styles.saveButton}
        />
      </View>
    </>
  );

  return (
    <FormScreen
      title={t(person ? 'personEdit.editTitle' : 'people.add')}
      isDirty={form.isDirty}
      isSaved={isSaved}
      errorMessage={form.errorMessage}
      actions={actions}
    >
      {group && !person && (
        <Notice icon={UsersIcon} message={t('personEdit.joinsGroup', { group: group.name })} />
      )}
      <AvatarPreview input={input} errors={form.errors} />
      <TextField
        ref={firstInputRef}
        label={t('personEdit.name')}
        rule={NAME_RULE}
        value={input.name}
        onChangeText={(name) => changeInput({ name })}
        requiredMessage={form.hasTriedToSave ? t('personEdit.nameRequired') : undefined}
        autoCapitalize="words"
        autoCorrect={false}
        returnKeyType="done"
      />
      <ColorField value={input.colorKey} onChange={(colorKey) => changeInput({ colorKey })} />
      <EmojiField
        label={t('personEdit.avatar')}
        presets={AVATAR_PRESETS}
        value={input.avatarEmoji}
        onChange={(avatarEmoji) => changeInput({ avatarEmoji })}
      />
      <PersonOptions input={input} errors={form.errors} onChange={changeInput} />
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: SPACING.md },
  saveButton: { flexGrow: 1, minWidth: '38%' },
});
