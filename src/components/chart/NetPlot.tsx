import type { ReactNode } from 'react';
import { Circle, G, Path } from 'react-native-svg';

import { clamp } from '../../domain/clamp';
import { calculateNet } from '../../domain/dailyTotal';
import { useTheme } from '../../theme/theme';
import type { ChartBar, ChartLayout } from './chartLayout';
import { createLinePath } from './chartPaths';

interface NetPlotProps {
  bars: ChartBar[];
  layout: ChartLayout;
}

interface NetMarksProps extends NetPlotProps {
  hasMark: (bar: ChartBar) => boolean;
}

/** A dark dot in a light ring, so that one of the two contrasts with any bar or surface. */
export function NetMarks({ bars, layout, hasMark }: NetMarksProps): ReactNode {
  const { colors } = useTheme();
  const radius = clamp(layout.barWidth * 0.45, 2.5, 5);
  return bars.map(
    (bar, index) =>
      hasMark(bar) && (
        <Circle
          key={index}
          testID="net-mark"
          cx={layout.getX(index)}
          cy={layout.getY(calculateNet(bar))}
          r={radius}
          fill={colors.onStar}
          stroke={colors.markRing}
          strokeWidth={Math.max(1, radius / 3)}
        />
      ),
  );
}

/** The line through each bar's `averageNet`, over a wider one that separates it from the bars. */
export function NetLine({ bars, layout }: NetPlotProps): ReactNode {
  const { colors } = useTheme();
  const path = createLinePath(
    bars.map((bar) => bar.averageNet),
    layout,
  );
  return (
    <G fill="none" strokeLinecap="round" strokeLinejoin="round">
      <Path d={path} stroke={colors.surface} strokeWidth={5.5} />
      <Path d={path} stroke={colors.text} strokeWidth={2.5} />
    </G>
  );
}
