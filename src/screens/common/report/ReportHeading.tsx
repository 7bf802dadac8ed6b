import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Emoji, Text } from '../../../components/Text';
import type { Period } from '../../../domain/period';
import { useDateFormats } from '../../../i18n/dateFormats';
import { layoutStyles } from '../../../theme/layout';
import { SPACING } from '../../../theme/tokens';

interface ReportHeadingProps extends PropsWithChildren {
  title: string;
  emoji?: string | null;
  period: Period;
  /** Follows the dates. */
  recordedDayCount?: number;
}

/** The dates and the subject of a report, with `children` below them. */
export function ReportHeading({
  title,
  emoji,
  period,
  recordedDayCount,
  children,
}: ReportHeadingProps): ReactNode {
  const { t } = useTranslation();
  const dates = useDateFormats().formatDateRange(period.firstDay, period.lastDay);
  return (
    <View style={styles.heading}>
      <Text selectable variant="overline" color="textSecondary">
        {recordedDayCount === undefined
          ? dates
          : t('patterns.datesAndRecordedDays', { dates, count: recordedDayCount })}
      </Text>
      <View style={layoutStyles.row}>
        {emoji ? <Emoji emoji={emoji} size={28} /> : null}
        <Text selectable role="heading" variant="headline" style={layoutStyles.fill}>
          {title}
        </Text>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ heading: { gap: SPACING.xs } });
