import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type ViewProps } from 'react-native';
import { GestureDetector, useTapGesture } from 'react-native-gesture-handler';

import { getKindCount } from '../../domain/dailyTotal';
import { ENTRY_KINDS } from '../../domain/entry';
import { useMeasuredSize } from '../../hooks/useMeasuredSize';
import { layoutStyles, useLayout } from '../../theme/layout';
import { Text } from '../Text';
import { ChartLabels } from './ChartLabels';
import { type ChartBar, createChartLayout } from './chartLayout';
import { ChartLegend } from './ChartLegend';
import { ChartPlot } from './ChartPlot';

const MAX_SHORT_CHART_BAR_COUNT = 30;

interface BarChartProps {
  bars: ChartBar[];
  /** The role and the text alternative. */
  accessibilityProps: ViewProps;
  hasNetMarks?: boolean;
  /** Whether a bar far above all others is shortened. */
  canCutOutlier?: boolean;
  selectedIndex: number | null;
  /** Called with the index of the bar nearest to a tap. */
  onSelect: (index: number) => void;
}

/** Stars above the axis and setbacks below it, on one scale. */
export function BarChart({
  bars,
  accessibilityProps,
  hasNetMarks = false,
  canCutOutlier,
  selectedIndex,
  onSelect,
}: BarChartProps): ReactNode {
  const { t } = useTranslation();
  const isTall = useLayout().sizeClass === 'expanded' || bars.length > MAX_SHORT_CHART_BAR_COUNT;
  const height = isTall ? 260 : 184;
  const [{ width }, handleLayout] = useMeasuredSize();
  const layout = createChartLayout(bars, width, height, canCutOutlier);
  const tapGesture = useTapGesture({
    testID: 'chart-tap',
    runOnJS: true,
    onActivate: ({ x }) => onSelect(layout.getIndex(x)),
  });

  const cutBarAmounts = ENTRY_KINDS.flatMap((kind) => {
    const count = Math.max(...bars.map((bar) => getKindCount(bar, kind)));
    return count > layout[`${kind}Limit`] ? [t(`common.count.${kind}`, { count })] : [];
  });

  return (
    <View style={layoutStyles.stack}>
      <GestureDetector gesture={tapGesture}>
        <View {...accessibilityProps} onLayout={handleLayout} style={{ height }}>
          {width > 0 && (
            <View aria-hidden style={layoutStyles.overlay}>
              <ChartPlot
                bars={bars}
                layout={layout}
                hasNetMarks={hasNetMarks}
                selectedIndex={selectedIndex}
              />
              <ChartLabels bars={bars} layout={layout} />
            </View>
          )}
        </View>
      </GestureDetector>
      <ChartLegend hasNetMarks={hasNetMarks} />
      {cutBarAmounts.map((amount) => (
        <Text key={amount} variant="caption" color="textSecondary" isCentered>
          {t('history.chart.cutBar', { amount })}
        </Text>
      ))}
    </View>
  );
}
