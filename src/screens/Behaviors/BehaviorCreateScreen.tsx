import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { shallowEqual } from 'react-redux';

import { Button } from '../../components/Button';
import { Field } from '../../components/Field';
import { SegmentedControl } from '../../components/SegmentedControl';
import {
  type BehaviorConflict,
  findBehaviorConflict,
  hasRoomForBehavior,
} from '../../domain/behavior';
import { ENTRY_KINDS } from '../../domain/entry';
import {
  type NewBehaviorFields,
  type NewBehaviorInput,
  validateNewBehaviorInput,
} from '../../domain/newBehaviorInput';
import { formatList } from '../../i18n/phrases';
import type { ScreenProps } from '../../navigation/routes';
import { useAppDispatch, useAppSelector } from '../../store/hooks/redux';
import { usePeople } from '../../store/hooks/usePerson';
import { selectBehaviors } from '../../store/slices/boardSetups';
import { addBehavior } from '../../store/thunks/behaviors';
import { FormScreen } from '../common/form/FormScreen';
import { PeopleNotice } from '../common/form/PeopleNotice';
import { SaveDialog } from '../common/form/SaveDialog';
import { type Confirmation, useConfirmedSave } from '../common/form/useConfirmedSave';
import { useForm } from '../common/form/useForm';
import { BehaviorFormFields } from './BehaviorFormFields';

const CONFLICTS: BehaviorConflict[] = ['full', 'duplicate'];

export function BehaviorCreateScreen({ route }: ScreenProps<'BehaviorCreate'>): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { personIds, kind } = route.params;
  const people = usePeople(personIds);
  const storedLists = useAppSelector(
    (state) => people.map((person) => selectBehaviors(state, person.id)),
    shallowEqual,
  );
  // Read once, or the saved behaviour would be its own duplicate until the screen has closed.
  const [behaviorLists] = useState(storedLists);
  const { firstInputRef, input, changeInput, ...form } = useForm({
    operation: 'addBehavior',
    initialInput: { name: '', emoji: '', kind: kind ?? 'star' },
    validateInput: (nextInput: NewBehaviorInput) =>
      validateNewBehaviorInput(nextInput, behaviorLists),
    firstField: 'name',
  });

  function describeConflict(conflict: BehaviorConflict, names: string[]): string {
    return t(`behaviors.conflict.${conflict}`, {
      count: names.length,
      names: formatList(t, names),
    });
  }

  function getConfirmation(fields: NewBehaviorFields): Confirmation | null {
    const conflicts = behaviorLists.map((behaviors) => findBehaviorConflict(behaviors, fields));
    const count = conflicts.filter((conflict) => conflict === null).length;
    if (count === people.length) return null;
    const sentences = CONFLICTS.flatMap((conflict) => {
      const skippedPeople = people.filter((_person, index) => conflicts[index] === conflict);
      const names = skippedPeople.map((person) => person.name);
      return names.length > 0 ? describeConflict(conflict, names) : [];
    });
    return {
      title: t('behaviors.conflict.title', { count }),
      message: sentences.join('\n\n'),
      confirmTitle: t('behaviors.conflict.confirm'),
    };
  }

  const { isSaved, pendingSave, requestSave } = useConfirmedSave(getConfirmation, (fields) =>
    dispatch(addBehavior(personIds, fields)),
  );
  const namesWithoutRoom = people
    .filter((_person, index) => !hasRoomForBehavior(behaviorLists[index] ?? [], input.kind))
    .map((person) => person.name);
  const noRoomMessage =
    namesWithoutRoom.length > 0 ? describeConflict('full', namesWithoutRoom) : undefined;

  return (
    <FormScreen
      title={t('behaviors.add')}
      isDirty={form.isDirty}
      isSaved={isSaved}
      errorMessage={form.errorMessage}
      actions={<Button title={t('common.save')} onPress={() => form.submitForm(requestSave)} />}
    >
      <PeopleNotice personIds={personIds} />
      {kind === undefined && (
        <Field
          label={t('behaviors.kind')}
          hint={form.errors.kind ? undefined : noRoomMessage}
          errorMessage={form.errors.kind && noRoomMessage}
        >
          <SegmentedControl
            label={t('behaviors.kind')}
            segments={ENTRY_KINDS.map((value) => ({
              value,
              title: t(`behaviors.section.${value}`),
            }))}
            value={input.kind}
            onChange={(value) => changeInput({ kind: value })}
          />
        </Field>
      )}
      <BehaviorFormFields
        kind={input.kind}
        input={input}
        nameInputRef={firstInputRef}
        hasTriedToSave={form.hasTriedToSave}
        isNameDuplicate={form.errors.name === 'duplicate'}
        onChange={changeInput}
      />
      {pendingSave && <SaveDialog operation="addBehavior" pendingSave={pendingSave} />}
    </FormScreen>
  );
}
