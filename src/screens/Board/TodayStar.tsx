import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { StarBurst } from '../../components/motion/StarBurst';
import type { Burst } from '../../components/motion/useBurst';
import { StarCounter } from '../../components/StarCounter';
import { Text } from '../../components/Text';
import { clamp } from '../../domain/clamp';
import { useMeasuredSize } from '../../hooks/useMeasuredSize';
import { layoutStyles } from '../../theme/layout';

const MIN_STAR_SIZE = 84;
const MAX_STAR_SIZE = 380;
/** The share of the available width that the star takes; its burst takes the rest. */
const STAR_WIDTH_RATIO = 0.74;
const BURST_RADIUS_RATIO = 0.6;

interface TodayStarProps {
  starCount: number;
  burst: Burst;
}

/** The star takes the space that the rest of the body leaves, so it shrinks first on a short screen. */
export function TodayStar({ starCount, burst }: TodayStarProps): ReactNode {
  const { t } = useTranslation();
  const [{ width, height }, handleLayout] = useMeasuredSize();
  const maxHeight = clamp(width * STAR_WIDTH_RATIO, MIN_STAR_SIZE, MAX_STAR_SIZE);
  const starSize = clamp(height, MIN_STAR_SIZE, maxHeight);

  return (
    <View
      accessible
      role="img"
      aria-label={t('board.figureLabel', { title: t('board.starsToday'), value: starCount })}
      style={styles.column}
    >
      <View onLayout={handleLayout} style={[styles.starArea, { maxHeight }]}>
        <View style={layoutStyles.overlay}>
          <StarBurst burst={burst} radius={starSize * BURST_RADIUS_RATIO}>
            <StarCounter count={starCount} size={starSize} />
          </StarBurst>
        </View>
      </View>
      <Text variant="overline" color="textSecondary" isCentered>
        {t('board.starsToday')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1, justifyContent: 'center' },
  starArea: { flexGrow: 1, minHeight: MIN_STAR_SIZE },
});
