import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { EntryKind } from '../../domain/entry';
import type { Trend } from '../../domain/statistics/behaviorStatistics';
import { createStyles } from '../../theme/createStyles';
import { BORDER_WIDTH } from '../../theme/tokens';

const CHART_HEIGHT = 28;
/** Leaves some fill visible inside the outline. */
const MIN_BAR_HEIGHT = 4;
/** Keeps the bars of a rare behaviour short. */
const MIN_SCALE_LIMIT = 2;

interface TrendChartProps {
  kind: EntryKind;
  trend: Trend;
}

/** The period before and then this one, on one scale. The row's text states the same change. */
export function TrendChart({ kind, trend }: TrendChartProps): ReactNode {
  const styles = useStyles();
  const averages = [...trend.previous, ...trend.current].map((average) => average ?? 0);
  const scaleLimit = Math.max(MIN_SCALE_LIMIT, ...averages);

  function renderBar(average: number | null, index: number): ReactNode {
    if (average === null) return <View key={index} style={[styles.slot, styles.untracked]} />;
    if (average === 0) return <View key={index} style={[styles.slot, styles.zero]} />;
    const height = Math.max(MIN_BAR_HEIGHT, (average / scaleLimit) * CHART_HEIGHT);
    return <View key={index} style={[styles.slot, styles.bar, styles[kind], { height }]} />;
  }

  return (
    <View aria-hidden style={styles.chart}>
      <View style={[styles.period, styles.previous]}>{trend.previous.map(renderBar)}</View>
      <View style={styles.period}>{trend.current.map(renderBar)}</View>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  chart: { flexDirection: 'row', gap: 6, height: CHART_HEIGHT },
  period: { flexDirection: 'row', alignItems: 'flex-end', gap: 2 },
  previous: { opacity: 0.6 },
  slot: { width: 7 },
  untracked: { height: BORDER_WIDTH.thin, backgroundColor: colors.divider },
  zero: { height: BORDER_WIDTH.medium, backgroundColor: colors.outline },
  bar: { borderWidth: BORDER_WIDTH.thin, borderColor: colors.outline },
  star: { backgroundColor: colors.star },
  setback: { backgroundColor: colors.setback },
}));
