import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '../../components/Text';
import { getWeekday } from '../../domain/localDay';
import { listDays, type Period } from '../../domain/period';
import { countRecentStars, type RecentStars } from '../../domain/recentStars';
import { useDateFormats } from '../../i18n/dateFormats';
import { createStyles } from '../../theme/createStyles';
import { layoutStyles, useLayout } from '../../theme/layout';
import { BORDER_WIDTH, SPACING } from '../../theme/tokens';

const PLOT_HEIGHT = 28;
const MIN_BAR_HEIGHT = 5;

interface StarBarsProps {
  row: RecentStars;
  /** The person's name, for the screen-reader label. */
  name: string;
  period: Period;
  /** The count at which a bar has the full height. */
  scaleCount: number;
  /** Widens the bars and puts a weekday below each. */
  hasWeekdays: boolean;
}

/** One bar for each day of `period`, and their total. */
export function StarBars({ row, name, period, scaleCount, hasWeekdays }: StarBarsProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatWeekday } = useDateFormats();
  const { isLargeText, isNarrow } = useLayout();
  const count = countRecentStars(row);
  const days = listDays(period).map((localDay, index) => ({
    weekday: getWeekday(localDay),
    starCount: row.starCounts[index] ?? 0,
  }));
  const dayFacts = days
    .filter(({ starCount }) => starCount > 0)
    .map(({ weekday, starCount }) =>
      t('recentStars.dayCount', { weekday: formatWeekday(weekday, 'long'), starCount }),
    );
  const label = [t('recentStars.total', { name, count }), ...dayFacts].join(', ');

  return (
    <View accessible role="img" aria-label={label} style={styles.chart}>
      {days.map(({ weekday, starCount }) => (
        <View key={weekday} style={hasWeekdays ? styles.wideColumn : { width: isNarrow ? 6 : 7 }}>
          <View style={styles.plot}>
            <View
              style={
                starCount > 0
                  ? [
                      styles.bar,
                      { height: Math.max(MIN_BAR_HEIGHT, (PLOT_HEIGHT * starCount) / scaleCount) },
                    ]
                  : styles.emptyBar
              }
            />
          </View>
          {hasWeekdays && (
            <Text variant="axis" color="textSecondary" isCentered>
              {formatWeekday(weekday, 'narrow')}
            </Text>
          )}
        </View>
      ))}
      <Text variant="control" style={[styles.total, isLargeText && styles.largeTotal]}>
        {t('common.number', { value: count })}
      </Text>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  chart: { ...layoutStyles.row, gap: 2 },
  wideColumn: { gap: 2, width: SPACING.xxl, marginRight: 2 },
  plot: { justifyContent: 'flex-end', height: PLOT_HEIGHT },
  bar: { borderWidth: BORDER_WIDTH.thin, borderColor: colors.onStar, backgroundColor: colors.star },
  emptyBar: { height: BORDER_WIDTH.medium, backgroundColor: colors.divider },
  total: { minWidth: SPACING.xl, textAlign: 'right' },
  largeTotal: { minWidth: SPACING.xxxl },
}));
