import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Grid } from '../../components/Grid';
import { StatTile } from '../../components/StatTile';
import { Text } from '../../components/Text';
import type { DailyTotal } from '../../domain/dailyTotal';
import { WEEKDAYS } from '../../domain/localDay';
import {
  calculateBestStreak,
  calculateCurrentStreak,
  type StreakOptions,
} from '../../domain/streak';
import { useDateFormats } from '../../i18n/dateFormats';
import { formatList } from '../../i18n/phrases';
import { layoutStyles, useLayout } from '../../theme/layout';

interface StreaksProps extends StreakOptions {
  /** All of the person's history, whatever the selected period. */
  dailyTotals: DailyTotal[];
}

export const Streaks = memo(function Streaks({ dailyTotals, ...options }: StreaksProps): ReactNode {
  const { t } = useTranslation();
  const { formatWeekday } = useDateFormats();
  const { isLargeText } = useLayout();
  const skippedWeekdays = WEEKDAYS.filter((weekday) => !options.streakWeekdays.includes(weekday));
  const weekdays = formatList(
    t,
    skippedWeekdays.map((weekday) => formatWeekday(weekday, 'long')),
  );

  return (
    <View style={layoutStyles.stack}>
      <Grid columnCount={isLargeText ? 1 : 2}>
        <StatTile
          label={t('history.currentStreak')}
          value={t('common.count.day', { count: calculateCurrentStreak(dailyTotals, options) })}
          fill="surfacePositive"
        />
        <StatTile
          label={t('history.bestStreak')}
          value={t('common.count.day', { count: calculateBestStreak(dailyTotals, options) })}
          fill="surfaceAccent"
        />
      </Grid>
      <Text variant="caption" color="textSecondary">
        {skippedWeekdays.length > 0
          ? t('history.streakRuleWithSkips', { weekdays })
          : t('history.streakRule')}
      </Text>
    </View>
  );
});
