import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MarkerBadge } from '../../components/chart/ChartLabels';
import { Text } from '../../components/Text';
import { TextButton } from '../../components/TextButton';
import type { GoalChange } from '../../domain/goalHistory';
import type { LocalDay } from '../../domain/localDay';
import { useDateFormats } from '../../i18n/dateFormats';
import { layoutStyles } from '../../theme/layout';

const COLLAPSED_CHANGE_COUNT = 3;

interface GoalChangeLegendProps {
  goalChanges: GoalChange[];
  selectedDay: LocalDay | undefined;
}

/** Names the chart's numbered lines: the latest few and the selected day's, or all on request. */
export function GoalChangeLegend({ goalChanges, selectedDay }: GoalChangeLegendProps): ReactNode {
  const { t } = useTranslation();
  const { formatShortDate } = useDateFormats();
  const [isExpanded, setIsExpanded] = useState(false);
  const firstListedIndex = isExpanded ? 0 : goalChanges.length - COLLAPSED_CHANGE_COUNT;

  return (
    <>
      {goalChanges.map(
        ({ localDay, goal }, index) =>
          (index >= firstListedIndex || localDay === selectedDay) && (
            <View key={localDay} style={layoutStyles.row}>
              <MarkerBadge text={String(index + 1)} />
              <Text variant="caption" color="textSecondary" style={layoutStyles.fill}>
                {t('history.chart.goalChange', {
                  date: formatShortDate(localDay),
                  title: goal.title,
                  stars: t('common.count.star', { count: goal.targetStars }),
                })}
              </Text>
            </View>
          ),
      )}
      {firstListedIndex > 0 && (
        <TextButton
          title={t('history.chart.showAllGoalChanges', { count: goalChanges.length })}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </>
  );
}
