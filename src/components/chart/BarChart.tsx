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
import { type ChartBar, createChartLayout, type NetDisplay } from './chartLayout';
import { ChartLegend } from './ChartLegend';
import { ChartPlot } from './ChartPlot';

const MAX_SHORT_CHART_BAR_COUNT = 30;
const PLOT_HEIGHTS = { short: 136, tall: 200 };

interface BarChartProps {
  bars: ChartBar[];
  /** The role and the text alternative. */
  accessibilityProps: ViewProps;
  /** Without it, the chart shows no net. */
  netDisplay?: NetDisplay;
  /** Whether a bar far above all others is shortened. */
  canCutOutlier?: boolean;
  /** Draws setbacks above the axis, for a chart that has no stars. */
  isInverted?: boolean;
  selectedIndex: number | null;
  /** Called with the index of the bar nearest to a tap. */
  onSelect: (index: number) => void;
}

/** Stars above the axis and setbacks below it, on one scale. */
export function BarChart({
  bars,
  accessibilityProps,
  netDisplay,
  canCutOutlier,
  isInverted,
  selectedIndex,
  onSelect,
}: BarChartProps): ReactNode {
  const { t } = useTranslation();
  const isTall = useLayout().sizeClass === 'expanded' || bars.length > MAX_SHORT_CHART_BAR_COUNT;
  const plotHeight = isTall ? PLOT_HEIGHTS.tall : PLOT_HEIGHTS.short;
  const [{ width }, handleLayout] = useMeasuredSize();
  const layout = createChartLayout(bars, { width, plotHeight, canCutOutlier, isInverted });
  const tapGesture = useTapGesture({
    testID: 'chart-tap',
    runOnJS: true,
    onActivate: ({ x }) => onSelect(layout.getIndex(x)),
  });

  const cutBarMessages = ENTRY_KINDS.flatMap((kind) => {
    const count = Math.max(...bars.map((bar) => getKindCount(bar, kind)));
    return count > layout.limits[kind] ? [t(`history.chart.cutBar.${kind}`, { total: count })] : [];
  });

  return (
    <View style={layoutStyles.stack}>
      <GestureDetector gesture={tapGesture}>
        <View {...accessibilityProps} onLayout={handleLayout} style={{ height: layout.height }}>
          {width > 0 && (
            <View aria-hidden style={layoutStyles.overlay}>
              <ChartPlot
                bars={bars}
                layout={layout}
                netDisplay={netDisplay}
                selectedIndex={selectedIndex}
              />
              <ChartLabels layout={layout} />
            </View>
          )}
        </View>
      </GestureDetector>
      <ChartLegend layout={layout} netDisplay={netDisplay} />
      {cutBarMessages.map((message) => (
        <Text key={message} variant="caption" color="textSecondary" isCentered>
          {message}
        </Text>
      ))}
    </View>
  );
}
