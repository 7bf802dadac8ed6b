import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FadeIn } from '../../components/motion/FadeIn';
import { StarBurst } from '../../components/motion/StarBurst';
import type { Burst } from '../../components/motion/useBurst';
import { StarCounter } from '../../components/StarCounter';
import { Text } from '../../components/Text';
import type { EntryCounts } from '../../domain/dailyTotal';
import { formatNet } from '../../i18n/phrases';
import { createStyles } from '../../theme/createStyles';
import { layoutStyles, useLayout } from '../../theme/layout';
import { BORDER_WIDTH, SPACING } from '../../theme/tokens';
import { STRIP_STAR_SIZES } from './layout/boardLayout';

const BURST_RADIUS_RATIO = 0.68;

function Caption({ children }: { children: string }): ReactNode {
  const styles = useStyles();
  const { isLargeText, isNarrow, sizeClass } = useLayout();
  // Three captions share one row on a phone, which limits their growth.
  const variant = isLargeText && sizeClass !== 'expanded' ? 'axis' : 'overline';
  return (
    <Text
      variant={variant}
      color="textSecondary"
      style={[styles.caption, isNarrow && styles.narrowCaption]}
    >
      {children}
    </Text>
  );
}

function Figure({ title, value }: { title: string; value: string }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { sizeClass } = useLayout();
  return (
    <View
      accessible
      role="group"
      aria-label={t('board.figureLabel', { title, value })}
      style={styles.figure}
    >
      <Caption>{title}</Caption>
      <FadeIn key={value}>
        <Text variant={sizeClass === 'compact' ? 'control' : 'title'}>{value}</Text>
      </FadeIn>
    </View>
  );
}

interface CountsStripProps {
  counts: EntryCounts;
  areSetbacksHidden: boolean;
  burst: Burst;
}

/** Today's counts in one row, above a goal. */
export function CountsStrip({ counts, areSetbacksHidden, burst }: CountsStripProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const starSize = STRIP_STAR_SIZES[useLayout().sizeClass];
  const title = t('board.starsToday');

  return (
    <View style={styles.strip}>
      <View
        accessible
        role="img"
        aria-label={t('board.figureLabel', { title, value: counts.starCount })}
        style={styles.stars}
      >
        <StarBurst burst={burst} radius={starSize * BURST_RADIUS_RATIO}>
          <StarCounter count={counts.starCount} size={starSize} />
        </StarBurst>
        <Caption>{title}</Caption>
      </View>
      {!areSetbacksHidden && (
        <>
          <Figure title={t('common.kindPlural.setback')} value={String(counts.setbackCount)} />
          <Figure title={t('common.net')} value={formatNet(counts)} />
        </>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  // The burst's particles are drawn over the card that follows.
  strip: { ...layoutStyles.row, zIndex: 1 },
  stars: { ...layoutStyles.row, flex: 1 },
  caption: { flexShrink: 1, textTransform: 'uppercase' },
  narrowCaption: { letterSpacing: -0.5 },
  figure: {
    paddingLeft: SPACING.sm,
    borderLeftWidth: BORDER_WIDTH.thin,
    borderColor: colors.divider,
  },
}));
