import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { Text } from '../../components/Text';
import {
  type OptionChanges,
  type SharedOptionsInput,
  toSharedOptionsInput,
  validateSharedOptionsInput,
} from '../../domain/personOptions';
import type { ScreenProps } from '../../navigation/routes';
import { useAppDispatch } from '../../store/hooks/redux';
import { usePeople } from '../../store/hooks/usePerson';
import { editPeople } from '../../store/thunks/people';
import { FormScreen } from '../common/form/FormScreen';
import { PeopleNotice } from '../common/form/PeopleNotice';
import { useForm } from '../common/form/useForm';
import { SharedOptions } from './SharedOptions';

export function PeopleOptionsScreen({ route }: ScreenProps<'PeopleOptions'>): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { personIds } = route.params;
  // Read once, so that the save does not replace the controls while the screen closes.
  const [people] = useState(usePeople(personIds));
  const initialInput = toSharedOptionsInput(people);
  const [isSaved, setIsSaved] = useState(false);
  const form = useForm({
    operation: 'editPeople',
    initialInput,
    validateInput: (input: SharedOptionsInput) => validateSharedOptionsInput(input, initialInput),
  });

  async function saveAndClose(changes: OptionChanges): Promise<void> {
    await dispatch(editPeople(personIds, changes));
    setIsSaved(true);
  }

  return (
    <FormScreen
      title={t('personEdit.options.title')}
      isDirty={form.isDirty}
      isSaved={isSaved}
      errorMessage={form.errorMessage}
      actions={<Button title={t('common.save')} onPress={() => form.submitForm(saveAndClose)} />}
    >
      <PeopleNotice personIds={personIds} />
      {people.length > 1 && <Text color="textSecondary">{t('peopleOptions.intro')}</Text>}
      <SharedOptions
        people={people}
        initialInput={initialInput}
        input={form.input}
        errors={form.errors}
        onChange={form.changeInput}
      />
    </FormScreen>
  );
}
