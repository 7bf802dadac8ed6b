import { useTranslation } from 'react-i18next';

import { BOOLEAN_OPTIONS, type OptionsInput } from '../../domain/personOptions';
import { useDateFormats } from '../../i18n/dateFormats';

/** Returns the options that differ from the defaults, "Quiet · Mon, Tue", or null if none does. */
export function useOptionsSummary(input: OptionsInput): string | null {
  const { t } = useTranslation();
  const { formatWeekday, weekdays } = useDateFormats();
  const countedDays = weekdays.filter((weekday) => input.streakWeekdays.includes(weekday));

  const facts: string[] = BOOLEAN_OPTIONS.filter((option) => input[option]).map((option) =>
    t(`personEdit.options.${option}`),
  );
  if (countedDays.length > 0 && countedDays.length < weekdays.length) {
    facts.push(countedDays.map((weekday) => formatWeekday(weekday, 'short')).join(', '));
  }
  if (input.tokenEmoji.trim() !== '') facts.push(t('personEdit.options.ownToken'));
  return facts.length > 0 ? facts.join(t('common.separator')) : null;
}
