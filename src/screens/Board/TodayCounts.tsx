import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../components/Card';
import { Grid } from '../../components/Grid';
import type { Burst } from '../../components/motion/useBurst';
import { StatTile } from '../../components/StatTile';
import { calculateNet, type EntryCounts } from '../../domain/dailyTotal';
import { formatNet } from '../../i18n/phrases';
import { useLayout } from '../../theme/layout';
import { SPACING } from '../../theme/tokens';
import { TodayStar } from './TodayStar';

interface TodayCountsProps {
  counts: EntryCounts;
  hideSetbacks: boolean;
  burst: Burst;
}

/** The setback count and the net are beside the star on a phone, and below it on a tablet. */
export function TodayCounts({ counts, hideSetbacks, burst }: TodayCountsProps): ReactNode {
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

  if (sizeClass === 'expanded') {
    return (
      <View style={styles.stacked}>
        <Card style={styles.starCard}>{star}</Card>
        {!hideSetbacks && (
          <Grid columnCount={2}>
            {setbackTile}
            {netTile}
          </Grid>
        )}
      </View>
    );
  }
  return (
    <View style={styles.sideBySide}>
      {star}
      {!hideSetbacks && (
        <View style={styles.tileColumn}>
          {setbackTile}
          {netTile}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  stacked: { flex: 1, gap: SPACING.lg },
  starCard: { flex: 1, paddingVertical: SPACING.lg },
  sideBySide: { flexGrow: 1, flexDirection: 'row', gap: SPACING.sm },
  tileColumn: { alignSelf: 'center', minWidth: 120, gap: SPACING.sm },
});
