import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { StarBurst } from '../../components/motion/StarBurst';
import type { Burst } from '../../components/motion/useBurst';
import { StarCounter } from '../../components/StarCounter';
import { StatTile } from '../../components/StatTile';
import { Text } from '../../components/Text';
import { calculateNet, type EntryCounts } from '../../domain/dailyTotal';
import { useMeasuredSize } from '../../hooks/useMeasuredSize';
import { formatNet } from '../../i18n/phrases';
import { layoutStyles, useLayout } from '../../theme/layout';
import { SPACING } from '../../theme/tokens';

const MIN_STAR_SIZE = 84;
const MAX_STAR_SIZE = 380;
/** The share of the available width that the star takes; its burst takes the rest. */
const STAR_WIDTH_RATIO = 0.78;
const BURST_RADIUS_RATIO = 0.6;

interface TodayCountsProps {
  counts: EntryCounts;
  hideSetbacks: boolean;
  burst: Burst;
}

/** The star takes the space that the goal card leaves, so it shrinks first on a short screen. */
export function TodayCounts({ counts, hideSetbacks, burst }: TodayCountsProps): ReactNode {
  const { t } = useTranslation();
  const { sizeClass } = useLayout();
  const [{ width, height }, handleLayout] = useMeasuredSize();
  const starSize = Math.max(
    MIN_STAR_SIZE,
    Math.min(width * STAR_WIDTH_RATIO, height, MAX_STAR_SIZE),
  );
  const isExpanded = sizeClass === 'expanded';
  const isCompact = sizeClass === 'compact';

  return (
    <View style={isExpanded ? styles.stacked : styles.sideBySide}>
      <View
        accessible
        role="img"
        aria-label={`${t('board.starsToday')}: ${counts.starCount}`}
        style={[styles.starColumn, isExpanded && { maxHeight: Math.max(width, MIN_STAR_SIZE) }]}
      >
        <View
          onLayout={handleLayout}
          style={[styles.starArea, { maxHeight: Math.max(width, MIN_STAR_SIZE) }]}
        >
          <View style={layoutStyles.overlay}>
            <StarBurst burst={burst} radius={starSize * BURST_RADIUS_RATIO}>
              <StarCounter count={counts.starCount} size={starSize} />
            </StarBurst>
          </View>
        </View>
        <Text variant="overline" color="textSecondary" isCentered>
          {t('board.starsToday')}
        </Text>
      </View>
      {!hideSetbacks && (
        <View style={isExpanded ? styles.tileRow : styles.tileColumn}>
          <StatTile
            label={t('common.kindPlural.setback')}
            value={String(counts.setbackCount)}
            isCompact={isCompact}
          />
          <StatTile
            label={t('common.net')}
            value={formatNet(counts)}
            fill={calculateNet(counts) > 0 ? 'surfacePositive' : 'surface'}
            isCompact={isCompact}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  sideBySide: { flexGrow: 1, flexDirection: 'row', gap: SPACING.sm },
  stacked: { flex: 1, justifyContent: 'center', gap: SPACING.lg },
  starColumn: { flex: 1, justifyContent: 'center' },
  starArea: { flexGrow: 1, minHeight: MIN_STAR_SIZE },
  tileColumn: { alignSelf: 'center', minWidth: 120, gap: SPACING.sm },
  tileRow: { flexDirection: 'row', gap: SPACING.md },
});
