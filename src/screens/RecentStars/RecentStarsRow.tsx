import type { TFunction } from 'i18next';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Avatar } from '../../components/Avatar';
import { ReducedMotionScope } from '../../components/motion/ReducedMotionScope';
import { NonShrinkingView } from '../../components/NonShrinkingView';
import { Text } from '../../components/Text';
import type { LocalDay } from '../../domain/localDay';
import type { Period } from '../../domain/period';
import { countDaysSince, type LastStar, type RecentStars } from '../../domain/recentStars';
import { usePerson } from '../../store/hooks/usePerson';
import { layoutStyles, useLayout } from '../../theme/layout';
import { MAX_CONTENT_WIDTH, SPACING } from '../../theme/tokens';
import { PersonStarButton } from '../common/star/PersonStarButton';
import { StarBars } from './StarBars';

interface RecentStarsRowProps {
  row: RecentStars;
  period: Period;
  scaleCount: number;
}

function describeLastStar(t: TFunction, lastStar: LastStar | null, today: LocalDay): string {
  if (!lastStar) return t('recentStars.lastStar.never');
  const dayCount = countDaysSince(lastStar, today);
  if (dayCount === 0) return t('recentStars.lastStar.today');
  if (dayCount === 1) return t('recentStars.lastStar.yesterday');
  return t('recentStars.lastStar.daysAgo', { count: dayCount });
}

/** Each query returns new objects, so an unchanged row is recognised by its values. */
function arePropsEqual(previous: RecentStarsRowProps, next: RecentStarsRowProps): boolean {
  return JSON.stringify(previous) === JSON.stringify(next);
}

export const RecentStarsRow = memo(function RecentStarsRow({
  row,
  period,
  scaleCount,
}: RecentStarsRowProps): ReactNode {
  const { t } = useTranslation();
  const { isLargeText, isNarrow, width } = useLayout();
  const person = usePerson(row.personId);
  const isWide = width >= MAX_CONTENT_WIDTH;
  const isStacked = isLargeText && !isWide;
  const bars = (
    <StarBars
      row={row}
      name={person.name}
      period={period}
      scaleCount={scaleCount}
      hasWeekdays={isWide || isStacked}
    />
  );

  return (
    <ReducedMotionScope isReduced={person.isFeedbackMuted}>
      <View style={styles.row}>
        <View style={layoutStyles.row}>
          {!isNarrow && <Avatar person={person} size={36} />}
          <View accessible style={layoutStyles.fill}>
            <Text variant={isLargeText ? 'bodyStrong' : 'control'}>{person.name}</Text>
            <NonShrinkingView>
              <Text variant="caption" color="textSecondary">
                {describeLastStar(t, row.lastStar, period.lastDay)}
              </Text>
            </NonShrinkingView>
          </View>
          {!isStacked && bars}
          <PersonStarButton person={person} starCount={row.starCounts.at(-1) ?? 0} variant="row" />
        </View>
        {isStacked && bars}
      </View>
    </ReducedMotionScope>
  );
}, arePropsEqual);

const styles = StyleSheet.create({
  row: { gap: SPACING.sm, padding: SPACING.sm },
});
