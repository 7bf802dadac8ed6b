import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Field } from '../../components/Field';
import { Grid } from '../../components/Grid';
import { OptionTile } from '../../components/OptionTile';
import { Text } from '../../components/Text';
import type { Weekday } from '../../domain/localDay';
import { useDateFormats } from '../../i18n/dateFormats';
import { useLayout } from '../../theme/layout';

interface WeekdaysFieldProps {
  label: string;
  value: Weekday[];
  isInvalid: boolean;
  onChange: (weekdays: Weekday[]) => void;
}

export function WeekdaysField({
  label,
  value,
  isInvalid,
  onChange,
}: WeekdaysFieldProps): ReactNode {
  const { t } = useTranslation();
  const { formatWeekday, weekdays } = useDateFormats();
  const { isNarrow, isLargeText } = useLayout();

  function getColumnCount(): number {
    if (isNarrow && isLargeText) return 3;
    return isNarrow || isLargeText ? 4 : 5;
  }

  function toggleWeekday(weekday: Weekday): void {
    onChange(
      value.includes(weekday)
        ? value.filter((other) => other !== weekday)
        : [...value, weekday].sort(),
    );
  }

  return (
    <Field
      label={label}
      hint={t('personEdit.options.streakWeekdaysDetail')}
      errorMessage={isInvalid ? t('personEdit.options.streakWeekdaysRequired') : undefined}
    >
      <Grid role="group" aria-label={label} columnCount={getColumnCount()}>
        {weekdays.map((weekday) => (
          <OptionTile
            key={weekday}
            role="checkbox"
            label={formatWeekday(weekday, 'long')}
            isChecked={value.includes(weekday)}
            onPress={() => toggleWeekday(weekday)}
          >
            <Text variant="control">{formatWeekday(weekday, 'short')}</Text>
          </OptionTile>
        ))}
      </Grid>
    </Field>
  );
}
