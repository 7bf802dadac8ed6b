import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Field } from '../../components/Field';
import { SegmentedControl } from '../../components/SegmentedControl';
import type { NewEntry } from '../../domain/entry';
import { layoutStyles } from '../../theme/layout';
import { TimeSteppers } from './TimeSteppers';

type EntryTime = Pick<NewEntry, 'isTimeKnown' | 'localTime'>;

interface TimeFieldProps {
  value: EntryTime;
  /** Whether "Time not known" is offered. */
  isOptional: boolean;
  isInFuture: boolean;
  onChange: (changes: Partial<EntryTime>) => void;
}

export function TimeField({ value, isOptional, isInFuture, onChange }: TimeFieldProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Field
      label={t('missedEntry.time')}
      hint={value.isTimeKnown ? undefined : t('missedEntry.timeNotKnownHint')}
      errorMessage={isInFuture ? t('missedEntry.inFuture') : undefined}
    >
      <View style={layoutStyles.stack}>
        {isOptional && (
          <SegmentedControl
            label={t('missedEntry.time')}
            segments={[
              { value: 'unknown', title: t('missedEntry.timeNotKnown') },
              { value: 'known', title: t('missedEntry.setTime') },
            ]}
            value={value.isTimeKnown ? 'known' : 'unknown'}
            onChange={(choice) => onChange({ isTimeKnown: choice === 'known' })}
          />
        )}
        {value.isTimeKnown && (
          <TimeSteppers
            value={value.localTime}
            isInvalid={isInFuture}
            onChange={(localTime) => onChange({ localTime })}
          />
        )}
      </View>
    </Field>
  );
}
