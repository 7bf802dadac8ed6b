import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createStyles } from '../../theme/createStyles';
import { layoutStyles } from '../../theme/layout';
import { RADIUS, SPACING } from '../../theme/tokens';
import { Text } from '../Text';
import {
  AXIS_LABEL_HEIGHT,
  type ChartBar,
  type ChartLayout,
  estimateLabelWidth,
  listTicks,
} from './chartLayout';

/** Fits two digits at the largest font scale. */
const BADGE_WIDTH = 17;

interface ChartLabelsProps {
  bars: ChartBar[];
  layout: ChartLayout;
}

interface PositionedLabel {
  text: string;
  left: number;
  width: number;
}

/**
 * Centres each text on its bar plus `offsetX`, inside the chart. Where two labels would overlap,
 * keeps the later one.
 */
function positionLabels(
  texts: (string | undefined)[],
  layout: ChartLayout,
  offsetX: number,
  getWidth: (text: string) => number,
): PositionedLabel[] {
  return texts.reduceRight<PositionedLabel[]>((labels, text, index) => {
    if (text === undefined) return labels;
    const width = getWidth(text);
    const left = Math.max(
      0,
      Math.min(layout.width - width, layout.getX(index) + offsetX - width / 2),
    );
    const isOverlapping = left + width > (labels[0]?.left ?? Infinity);
    return isOverlapping ? labels : [{ text, left, width }, ...labels];
  }, []);
}

/** The text of a chart, outside the SVG so that it uses the app's fonts and font scale. */
export function ChartLabels({ bars, layout }: ChartLabelsProps): ReactNode {
  const styles = useStyles();
  const axisLabels = positionLabels(
    bars.map((bar) => bar.axisLabel),
    layout,
    0,
    estimateLabelWidth,
  );
  const markerLabels = positionLabels(
    bars.map((bar) => bar.markerLabel),
    layout,
    -layout.slotWidth / 2,
    () => BADGE_WIDTH,
  );

  return (
    <>
      {listTicks(layout).map((tick) => (
        <View
          key={tick}
          style={[
            styles.label,
            styles.tick,
            { top: layout.getY(tick) - AXIS_LABEL_HEIGHT / 2, width: layout.plotLeft },
          ]}
        >
          <Text variant="axis" color="textSecondary">
            {Math.abs(tick)}
          </Text>
        </View>
      ))}
      {axisLabels.map(({ text, left, width }) => (
        <View key={left} style={[styles.label, { bottom: 0, left, width }]}>
          <Text variant="axis" color="textSecondary" numberOfLines={1}>
            {text}
          </Text>
        </View>
      ))}
      {markerLabels.map(({ text, left, width }) => (
        <View key={left} style={[styles.label, { top: 0, left, width }]}>
          <MarkerBadge text={text} />
        </View>
      ))}
    </>
  );
}

/** The label at the top of a vertical line, and its key under the chart. */
export function MarkerBadge({ text }: { text: string }): ReactNode {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.badge}>
      <Text variant="axis" color="onPrimary">
        {text}
      </Text>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  label: { ...layoutStyles.centered, position: 'absolute', height: AXIS_LABEL_HEIGHT },
  tick: { left: 0, alignItems: 'flex-end', paddingRight: SPACING.xs },
  badge: {
    ...layoutStyles.centered,
    width: BADGE_WIDTH,
    height: AXIS_LABEL_HEIGHT,
    borderRadius: RADIUS.control,
    backgroundColor: colors.primary,
  },
}));
