import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';

import { ListCell } from '../../components/ListCell';
import { NonShrinkingView } from '../../components/NonShrinkingView';
import { useBodyStyle } from '../../components/Screen';
import { Text } from '../../components/Text';
import { countRecentStars, sortByLastStar } from '../../domain/recentStars';
import { useDateFormats } from '../../i18n/dateFormats';
import type { RecentStarsReport } from '../../store/thunks/recentStars';
import { layoutStyles } from '../../theme/layout';
import { SPACING } from '../../theme/tokens';
import { RecentStarsRow } from './RecentStarsRow';

/** The least count that fills a bar's height, so that a single star does not. */
const MIN_SCALE_COUNT = 4;

interface RecentStarsListProps {
  report: RecentStarsReport;
  groupName: string;
}

export function RecentStarsList({
  report: { period, rows },
  groupName,
}: RecentStarsListProps): ReactNode {
  const { t } = useTranslation();
  const { formatDateRange } = useDateFormats();
  const bodyStyle = useBodyStyle({ hasFooter: true });
  // The first report fixes the order, so that a star does not move its own button.
  const [orderedIds] = useState(() => sortByLastStar(rows).map((row) => row.personId));

  const rowsByPersonId = new Map(rows.map((row) => [row.personId, row]));
  const orderedRows = orderedIds.flatMap((personId) => rowsByPersonId.get(personId) ?? []);
  const scaleCount = Math.max(MIN_SCALE_COUNT, ...rows.flatMap((row) => row.starCounts));
  const unstarredCount = rows.filter((row) => countRecentStars(row) === 0).length;
  const dates = formatDateRange(period.firstDay, period.lastDay);

  const header = (
    <View style={styles.header}>
      <Text variant="overline" color="textSecondary">
        {t('recentStars.scope', { groupName, dates })}
      </Text>
      <NonShrinkingView>
        <Text role="heading" variant="heading">
          {unstarredCount > 0
            ? t('recentStars.headline', { count: unstarredCount, total: rows.length })
            : t('recentStars.everyoneStarred')}
        </Text>
      </NonShrinkingView>
      <Text variant="overline" color="textSecondary" style={styles.order}>
        {t('recentStars.order')}
      </Text>
    </View>
  );

  return (
    <FlatList
      data={orderedRows}
      keyExtractor={(row) => row.personId}
      style={layoutStyles.fill}
      contentContainerStyle={[bodyStyle, styles.body]}
      ListHeaderComponent={header}
      renderItem={({ item: row, index }) => (
        <ListCell index={index} cellCount={orderedRows.length}>
          <RecentStarsRow row={row} period={period} scaleCount={scaleCount} />
        </ListCell>
      )}
    />
  );
}

const styles = StyleSheet.create({
  body: { paddingHorizontal: SPACING.md },
  header: { gap: SPACING.xs, marginBottom: SPACING.sm },
  order: { marginTop: SPACING.sm },
});
