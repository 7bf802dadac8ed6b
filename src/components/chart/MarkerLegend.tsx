import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { ChartMarker } from '../../domain/chartMarkers';
import type { LocalDay } from '../../domain/localDay';
import { useDateFormats } from '../../i18n/dateFormats';
import { layoutStyles } from '../../theme/layout';
import { useTextMetrics } from '../../theme/textMetrics';
import { Text } from '../Text';
import { TextButton } from '../TextButton';
import { MarkerBadge } from './MarkerBadge';

const COLLAPSED_MARKER_COUNT = 3;
/** Hiding a single marker would save no space, because the button takes its row. */
const MIN_HIDDEN_MARKER_COUNT = 2;

interface MarkerLegendProps {
  markers: ChartMarker[];
  selectedDay: LocalDay | undefined;
}

function MarkerRow({ marker }: { marker: ChartMarker }): ReactNode {
  const { t } = useTranslation();
  const { number, localDay, startedGoal, dayEvents } = marker;
  const date = useDateFormats().formatShortDate(localDay);
  const lineHeight = useTextMetrics().getLineHeight('caption');

  return (
    <View style={styles.row}>
      <View style={[layoutStyles.centered, { minHeight: lineHeight }]}>
        <MarkerBadge text={String(number)} />
      </View>
      <View style={layoutStyles.fill}>
        {dayEvents.map(({ id, text }) => (
          <Text key={id} variant="caption" color="textSecondary">
            {t('history.chart.event', { date, text })}
          </Text>
        ))}
        {startedGoal && (
          <Text variant="caption" color="textSecondary">
            {t('history.chart.goalChange', {
              date,
              title: startedGoal.title,
              count: startedGoal.targetStars,
            })}
          </Text>
        )}
      </View>
    </View>
  );
}

/** Names the chart's numbered lines: the latest few and the selected day's, or all on request. */
export function MarkerLegend({ markers, selectedDay }: MarkerLegendProps): ReactNode {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const earlierCount = markers.length - COLLAPSED_MARKER_COUNT;
  const firstListedIndex = isExpanded || earlierCount < MIN_HIDDEN_MARKER_COUNT ? 0 : earlierCount;

  return (
    <>
      {markers
        .filter((marker, index) => index >= firstListedIndex || marker.localDay === selectedDay)
        .map((marker) => (
          <MarkerRow key={marker.localDay} marker={marker} />
        ))}
      {firstListedIndex > 0 && (
        <TextButton
          title={t('history.chart.showAllMarkers', { markerCount: markers.length })}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ row: { ...layoutStyles.row, alignItems: 'flex-start' } });
