import { MinusCircleIcon } from 'phosphor-react-native/src/icons/MinusCircle';
import { StarIcon } from 'phosphor-react-native/src/icons/Star';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../components/Button';
import { SegmentedControl } from '../../components/SegmentedControl';
import { Text } from '../../components/Text';
import { TextField } from '../../components/TextField';
import {
  type BackdatedEntry,
  type BackdatedEntryInput,
  type ClockContext,
  createBackdatedEntryInput,
  validateBackdatedEntryInput,
} from '../../domain/backdatedEntry';
import { NOTE_RULE } from '../../domain/note';
import { useServices } from '../../hooks/useServices';
import { useDateFormats } from '../../i18n/dateFormats';
import type { ScreenProps } from '../../navigation/routes';
import { useAppDispatch, useAppSelector } from '../../store/hooks/redux';
import { usePerson } from '../../store/hooks/usePerson';
import { selectBehaviors } from '../../store/slices/boardSetups';
import { selectToday } from '../../store/slices/device';
import { insertBackdatedEntry } from '../../store/thunks/backdatedEntries';
import { FormScreen } from '../common/form/FormScreen';
import { useForm } from '../common/form/useForm';
import { BehaviorField } from '../common/note/BehaviorField';
import { RecentNotes } from '../common/note/RecentNotes';
import { GoalNotice } from './GoalNotice';
import { TimeField } from './TimeField';

export function MissedEntryScreen({ route }: ScreenProps<'MissedEntry'>): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { clock } = useServices();
  const { formatFullDate } = useDateFormats();
  const { personId, localDay } = route.params;
  const person = usePerson(personId);
  const today = useAppSelector(selectToday);
  const behaviors = useAppSelector((state) => selectBehaviors(state, personId));
  const [isSaved, setIsSaved] = useState(false);

  function readClock(): ClockContext {
    return { now: clock.getTimestamp(), timeZone: clock.getTimeZone() };
  }

  const { firstInputRef, input, changeInput, ...form } = useForm({
    operation: 'insertBackdatedEntry',
    initialInput: createBackdatedEntryInput(route.params, readClock()),
    validateInput: (value: BackdatedEntryInput) => validateBackdatedEntryInput(value, readClock()),
    firstField: 'note',
  });

  async function saveAndClose(entry: BackdatedEntry): Promise<void> {
    await dispatch(insertBackdatedEntry(entry));
    setIsSaved(true);
  }

  return (
    <FormScreen
      title={t('missedEntry.title')}
      isDirty={form.isDirty}
      isSaved={isSaved}
      errorMessage={form.errorMessage}
      actions={
        <Button title={t('missedEntry.save')} onPress={() => form.submitForm(saveAndClose)} />
      }
    >
      <View>
        <Text variant="overline" color="textSecondary">
          {formatFullDate(localDay)}
        </Text>
        <Text variant="heading">{person.name}</Text>
      </View>
      <SegmentedControl
        label={t('missedEntry.kind')}
        segments={[
          { value: 'star', title: t('common.kind.star'), icon: StarIcon },
          { value: 'setback', title: t('common.kind.setback'), icon: MinusCircleIcon },
        ]}
        value={input.kind}
        onChange={(kind) => kind !== input.kind && changeInput({ kind, behaviorId: null })}
      />
      <BehaviorField
        behaviors={behaviors.filter((behavior) => behavior.kind === input.kind)}
        value={input.behaviorId}
        onChange={(behaviorId) => changeInput({ behaviorId })}
      />
      <TimeField
        value={input}
        isOptional={localDay < today}
        isInFuture={form.errors.localTime !== undefined}
        onChange={changeInput}
      />
      {input.kind === 'star' && <GoalNotice star={input} clock={readClock()} />}
      <TextField
        ref={firstInputRef}
        label={t('missedEntry.note')}
        rule={NOTE_RULE}
        value={input.note}
        onChangeText={(note) => changeInput({ note })}
        multiline
        submitBehavior="blurAndSubmit"
        returnKeyType="done"
      />
      <RecentNotes
        personId={personId}
        kind={input.kind}
        onSelect={(note) => changeInput({ note })}
      />
    </FormScreen>
  );
}
