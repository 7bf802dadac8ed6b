import type { ReactNode } from 'react';
import { Line, Path, Rect, Svg } from 'react-native-svg';

import { getKindCount } from '../../domain/dailyTotal';
import { ENTRY_KINDS, type EntryKind } from '../../domain/entry';
import { useTheme } from '../../theme/theme';
import { getBarPaint } from './barPaint';
import type { ChartBar, ChartLayout, NetDisplay } from './chartLayout';
import { createBarsPath } from './chartPaths';
import { BADGE_SIZE } from './labelLayout';
import { NetLine, NetMarks } from './NetPlot';

const CUT_MARK_INSET = 10;
const SELECTION_OUTSET = 4;
const SIGNS: Record<EntryKind, number> = { star: 1, setback: -1 };

interface ChartPlotProps {
  bars: ChartBar[];
  layout: ChartLayout;
  netDisplay: NetDisplay | undefined;
  selectedIndex: number | null;
}

interface KindProps extends Pick<ChartPlotProps, 'bars' | 'layout'> {
  kind: EntryKind;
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

function KindBars({ kind, bars, layout }: KindProps): ReactNode {
  const { colors } = useTheme();
  const values = bars.map((bar) => SIGNS[kind] * getKindCount(bar, kind));
  return (
    <Path d={createBarsPath(values, layout)} {...getBarPaint(kind, layout.barWidth, colors)} />
  );
}

function CutMarks({ kind, bars, layout }: KindProps): ReactNode {
  const { limits, barWidth, getX, getY } = layout;
  const barEndY = getY(SIGNS[kind] * limits[kind]);
  const y = barEndY + Math.sign(getY(0) - barEndY) * CUT_MARK_INSET;
  return bars.map(
    (bar, index) =>
      getKindCount(bar, kind) > limits[kind] && (
        <CutMark key={index} x={getX(index)} y={y} barWidth={barWidth} />
      ),
  );
}

export function ChartPlot({ bars, layout, netDisplay, selectedIndex }: ChartPlotProps): ReactNode {
  const { colors } = useTheme();
  const { width, height, plotLeft, plotTop, plotBottom, slotWidth, getX, getY } = layout;
  const kinds = ENTRY_KINDS.filter((kind) => layout.limits[kind] > 0);

  function hasMark({ starCount, setbackCount, hasZeroMark = false }: ChartBar): boolean {
    return starCount + setbackCount === 0 ? hasZeroMark : netDisplay === 'marks';
  }

  return (
    <Svg width={width} height={height}>
      {selectedIndex !== null && (
        <Rect
          x={getX(selectedIndex) - slotWidth / 2}
          y={plotTop - SELECTION_OUTSET}
          width={slotWidth}
          height={plotBottom - plotTop + 2 * SELECTION_OUTSET}
          fill={colors.surfaceAccent}
          stroke={colors.primary}
          strokeWidth={1.5}
        />
      )}
      {layout.ticks.map((tick) => (
        <Path key={tick} d={`M${plotLeft} ${getY(tick)}H${width}`} stroke={colors.divider} />
      ))}
      {kinds.map((kind) => (
        <KindBars key={kind} kind={kind} bars={bars} layout={layout} />
      ))}
      <Path d={`M${plotLeft} ${getY(0)}H${width}`} stroke={colors.outline} strokeWidth={2} />
      {layout.badges.map(({ text, x, top }) => (
        <Path
          key={text}
          d={`M${x} ${top + BADGE_SIZE}V${plotBottom}`}
          stroke={colors.primary}
          strokeWidth={1.5}
        />
      ))}
      <NetMarks bars={bars} layout={layout} hasMark={hasMark} />
      {netDisplay === 'line' && <NetLine bars={bars} layout={layout} />}
      {kinds.map((kind) => (
        <CutMarks key={kind} kind={kind} bars={bars} layout={layout} />
      ))}
    </Svg>
  );
}
