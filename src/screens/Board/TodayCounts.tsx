import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Burst } from '../../components/motion/useBurst';
import { StatTile } from '../../components/StatTile';
import { calculateNet, type EntryCounts } from '../../domain/dailyTotal';
import { formatNet } from '../../i18n/phrases';
import { useLayout } from '../../theme/layout';
import { SPACING } from '../../theme/tokens';
import { TodayStar } from './TodayStar';

interface TodayCountsProps {
  counts: EntryCounts;
  areSetbacksHidden: boolean;
  burst: Burst;
}

/** The counts of a Board without a goal. The setback count and the net are beside the star. */
export function TodayCounts({ counts, areSetbacksHidden, burst }: TodayCountsProps): ReactNode {
  const { t } = useTranslation();
  const { sizeClass } = useLayout();

  const star = <TodayStar starCount={counts.starCount} burst={burst} />;
  const setbackTile = (
    <StatTile
      label={t('common.kindPlural.setback')}
      value={String(counts.setbackCount)}
      size={sizeClass}
    />
  );
  const netTile = (
    <StatTile
      label={t('common.net')}
      value={formatNet(counts)}
      fill={calculateNet(counts) > 0 ? 'surfacePositive' : 'surface'}
      size={sizeClass}
    />
  );

  return (
    <View style={styles.sideBySide}>
      {star}
      {!areSetbacksHidden && (
        <View style={[styles.tileColumn, sizeClass === 'expanded' && styles.wideTileColumn]}>
          {setbackTile}
          {netTile}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  sideBySide: { flexGrow: 1, paddingVertical: SPACING.xs, flexDirection: 'row', gap: SPACING.sm },
  tileColumn: { alignSelf: 'center', minWidth: 120, gap: SPACING.sm },
  wideTileColumn: { width: '30%', gap: SPACING.lg },
});
