import { Fragment, type ReactNode } from 'react';
import { Circle, Line, Path, Rect, Svg } from 'react-native-svg';

import { calculateNet } from '../../domain/dailyTotal';
import { useTheme } from '../../theme/theme';
import {
  AXIS_LABEL_HEIGHT,
  type ChartBar,
  type ChartLayout,
  createBarsPath,
  listTicks,
} from './chartLayout';

const CUT_MARK_INSET = 10;
const MIN_RINGED_BAR_WIDTH = 10;

interface ChartPlotProps {
  bars: ChartBar[];
  layout: ChartLayout;
  hasNetMarks: boolean;
  selectedIndex: number | null;
}

/** A slanted gap across a bar whose value is beyond the scale. */
function CutMark({ x, y, barWidth }: { x: number; y: number; barWidth: number }): ReactNode {
  const { colors } = useTheme();
  const halfWidth = barWidth / 2 + 3;
  const ends = { x1: x - halfWidth, y1: y + 2, x2: x + halfWidth, y2: y - 2 };
  return (
    <>
      <Line {...ends} stroke={colors.outline} strokeWidth={6} />
      <Line {...ends} stroke={colors.surface} strokeWidth={3} strokeLinecap="square" />
    </>
  );
}

export function ChartPlot({ bars, layout, hasNetMarks, selectedIndex }: ChartPlotProps): ReactNode {
  const { colors } = useTheme();
  const { width, height, plotLeft, plotTop, plotBottom, slotWidth, barWidth, getX, getY } = layout;
  // On a narrow bar, a ring would hide the net mark.
  const isDense = barWidth < MIN_RINGED_BAR_WIDTH;
  const outline = {
    stroke: colors.outline,
    strokeWidth: Math.max(0.5, Math.min(2, barWidth / 9)),
  };
  const netMarkRadius = Math.max(1.6, Math.min(5, barWidth * 0.4));

  return (
    <Svg width={width} height={height}>
      {selectedIndex !== null && (
        <Rect
          x={getX(selectedIndex) - slotWidth / 2}
          y={plotTop - 4}
          width={slotWidth}
          height={plotBottom - plotTop + 8}
          fill={colors.surfaceAccent}
          stroke={colors.primary}
          strokeWidth={1.5}
        />
      )}
      {listTicks(layout).map((tick) => (
        <Line
          key={tick}
          x1={plotLeft}
          x2={width}
          y1={getY(tick)}
          y2={getY(tick)}
          stroke={colors.divider}
        />
      ))}
      {bars.map(
        ({ markerLabel }, index) =>
          markerLabel !== undefined && (
            <Path
              key={index}
              d={`M${getX(index) - slotWidth / 2} ${AXIS_LABEL_HEIGHT}V${plotBottom}`}
              stroke={colors.primary}
              strokeWidth={isDense ? 1 : 1.5}
            />
          ),
      )}
      <Path
        d={createBarsPath(
          bars.map((bar) => bar.starCount),
          layout,
        )}
        fill={colors.star}
        {...outline}
      />
      <Path
        d={createBarsPath(
          bars.map((bar) => -bar.setbackCount),
          layout,
        )}
        fill={colors.setback}
        {...outline}
      />
      <Line
        x1={plotLeft}
        x2={width}
        y1={getY(0)}
        y2={getY(0)}
        stroke={colors.outline}
        strokeWidth={2}
      />
      {bars.map((bar, index) => {
        const x = getX(index);
        return (
          <Fragment key={index}>
            {bar.starCount > layout.starLimit && (
              <CutMark x={x} y={plotTop + CUT_MARK_INSET} barWidth={barWidth} />
            )}
            {bar.setbackCount > layout.setbackLimit && (
              <CutMark x={x} y={plotBottom - CUT_MARK_INSET} barWidth={barWidth} />
            )}
            {hasNetMarks && bar.starCount + bar.setbackCount > 0 && (
              <Circle
                testID="net-mark"
                cx={x}
                cy={getY(calculateNet(bar))}
                r={netMarkRadius}
                fill={colors.onStar}
                stroke={colors.markRing}
                strokeWidth={isDense ? 0 : netMarkRadius / 3}
              />
            )}
          </Fragment>
        );
      })}
    </Svg>
  );
}
